package organization

import (
	"database/sql"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
)

const assignedProjects = `projects JOIN assignments ON assignments.project_id = projects.id
	WHERE assignments.employee_id = @employee`

// ownConditionsByTable select the rows that an employee's own assignments use.
var ownConditionsByTable = map[string]string{
	"client_companies": "client_companies.id IN (SELECT client_company_id FROM " + assignedProjects + ")",
	"work_locations":   "work_locations.id IN (SELECT work_location_id FROM " + assignedProjects + ")",
	"work_periods": `work_periods.id IN (SELECT work_period_id FROM assignments WHERE employee_id = @employee
		UNION ALL SELECT default_work_period_id FROM employees WHERE id = @employee)`,
	"holidays": `(holidays.work_location_id IS NULL
		OR holidays.work_location_id IN (SELECT work_location_id FROM ` + assignedProjects + "))",
}

// queryReadable starts a query for the rows of table that the caller may read.
func queryReadable(db *gorm.DB, caller *access.Caller, table string) *gorm.DB {
	db = db.Table(table).Where(table+".firm_id = ?", caller.FirmID)
	if caller.Can(api.PermissionReadFirmRecords) {
		return db
	}
	return db.Where(ownConditionsByTable[table], sql.Named("employee", caller.EmployeeID))
}
