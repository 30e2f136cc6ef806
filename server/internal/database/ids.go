package database

import (
	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
)

// ToIDArray returns ids as one uuid[] parameter. With `= ANY (?)`, lists of any length share a
// prepared statement, which they do not with `IN ?`.
func ToIDArray(ids []uuid.UUID) pq.StringArray {
	array := make(pq.StringArray, len(ids))
	for index, id := range ids {
		array[index] = id.String()
	}
	return array
}

// FindEmployeeIDs returns, as one uuid[] parameter, the ids of the firm's employees whose
// foldedColumns match text as in SearchFolded. A query that filters a large table by them belongs in
// RunWithCustomPlans.
func FindEmployeeIDs(db *gorm.DB, firmID uuid.UUID, text string, foldedColumns ...string) (pq.StringArray, error) {
	var ids pq.StringArray
	err := db.Table("employees").Select("coalesce(array_agg(id), '{}')").Where("firm_id = ?", firmID).
		Scopes(SearchFolded(&text, foldedColumns...)).Row().Scan(&ids)
	return ids, err
}
