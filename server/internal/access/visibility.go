package access

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
)

// ReadableTimeRecords is a scope for a table with firm_id and employee_id, such as clock events,
// entries, reports and leave. Managers and HR read the firm's rows, an approver their own and
// their people's, and everyone else their own.
func (c *Caller) ReadableTimeRecords(table string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		db = db.Where(table+".firm_id = ?", c.FirmID)
		switch {
		case c.Can(api.PermissionReadFirmRecords):
			return db
		case c.IsApprover:
			return db.Where(table+".employee_id IN (SELECT id FROM employees WHERE id = ? OR approver_id = ?)",
				c.EmployeeID, c.EmployeeID)
		default:
			return db.Where(table+".employee_id = ?", c.EmployeeID)
		}
	}
}

// DecidableTimeRecords is the scope of the rows for which CanDecideFor holds.
func (c *Caller) DecidableTimeRecords(table string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		db = db.Where(table+".firm_id = ? AND "+table+".employee_id <> ?", c.FirmID, c.EmployeeID)
		if c.IsManager {
			return db
		}
		return db.Where(table+".employee_id IN (SELECT id FROM employees WHERE approver_id = ?)", c.EmployeeID)
	}
}

// CanDecideFor reports whether the caller may decide the reports and leave of a colleague whose
// approver is approverID. Nobody decides their own.
func (c *Caller) CanDecideFor(employeeID uuid.UUID, approverID *uuid.UUID) bool {
	isTheirApprover := approverID != nil && *approverID == c.EmployeeID
	return employeeID != c.EmployeeID && (c.IsManager || isTheirApprover)
}
