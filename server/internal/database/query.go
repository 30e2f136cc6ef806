package database

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ForUpdate locks the selected rows against other writers, without blocking foreign key checks.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}}

// FindInFirm returns the row of T with id in the firm, or a 404 that names resource.
func FindInFirm[T any](db *gorm.DB, resource string, firmID, id uuid.UUID) (T, error) {
	var row T
	err := db.Where("firm_id = ? AND id = ?", firmID, id).Take(&row).Error
	return row, MapNotFound(err, resource, id)
}

// WhereSet is a scope that adds condition, which has one placeholder, unless value is nil.
func WhereSet[T any](condition string, value *T) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		if value == nil {
			return db
		}
		return db.Where(condition, *value)
	}
}

// Search is a scope for rows whose columns contain every word of text, ignoring case and accents.
// The columns are SQL and must not come from a request.
func Search(text *string, columns ...string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		if text == nil {
			return db
		}
		condition := "strpos(fold_text(concat_ws(' ', " + strings.Join(columns, ", ") + ")), fold_text(?)) > 0"
		for word := range strings.FieldsSeq(*text) {
			db = db.Where(condition, word)
		}
		return db
	}
}
