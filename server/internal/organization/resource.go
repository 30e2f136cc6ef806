package organization

import (
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
)

const assignedProjects = `projects JOIN assignments ON assignments.project_id = projects.id
	WHERE assignments.employee_id = @employee`

// resource describes one of the package's tables to the code that they share.
type resource struct {
	name  string
	table string
	// ownCondition selects the rows that the assignments of @employee use.
	ownCondition string
	// topics are the routes whose responses change with the resource.
	topics []string
	// referencingTables maps each foreign key that refers to the resource to its table.
	referencingTables map[string]string
}

// queryReadable starts a query for the rows that the caller may read.
func (r resource) queryReadable(db *gorm.DB, caller *access.Caller) *gorm.DB {
	db = db.Table(r.table).Where(r.table+".firm_id = ?", caller.FirmID)
	if caller.Can(api.PermissionReadFirmRecords) {
		return db
	}
	return db.Where(r.ownCondition, sql.Named("employee", caller.EmployeeID))
}

// findRow returns the row of query with id, or a 404.
func findRow[Row any](query *gorm.DB, target resource, id uuid.UUID) (Row, error) {
	var row Row
	err := query.Where(target.table+".id = ?", id).Take(&row).Error
	return row, database.MapNotFound(err, target.name, id)
}
