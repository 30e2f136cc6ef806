package leave

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
)

type requestRow struct {
	model.LeaveRequest
	EmployeeName  string
	ApproverID    *uuid.UUID
	DecidedByName *string
	HasDecider    bool
}

// selectReadable reads the requestRows that the caller may read.
func selectReadable(db *gorm.DB, caller *access.Caller) *gorm.DB {
	return db.Table("leave_requests").
		Select(`leave_requests.*, owner.full_name AS employee_name, owner.approver_id,
			(SELECT full_name FROM employees WHERE id = leave_requests.decided_by) AS decided_by_name,
			owner.approver_id IS NOT NULL OR owner.id <> ANY (ARRAY(
				SELECT id FROM employees WHERE firm_id = ? AND active AND 'manager' = ANY (roles))) AS has_decider`, caller.FirmID).
		Joins("JOIN employees owner ON owner.id = leave_requests.employee_id").
		Scopes(caller.ReadableTimeRecords("leave_requests"))
}

func findRow(db *gorm.DB, caller *access.Caller, id uuid.UUID) (requestRow, error) {
	var row requestRow
	err := selectReadable(db, caller).Where("leave_requests.id = ?", id).Take(&row).Error
	return row, database.MapNotFound(err, "leave request", id)
}

// lockRow locks the owner's employees row, on which all writes to one person's leave serialize,
// and then reads the request.
func lockRow(tx *gorm.DB, caller *access.Caller, id uuid.UUID) (requestRow, error) {
	var owners []model.Employee
	err := tx.Clauses(database.ForUpdate).Select("id").
		Where("id = (SELECT employee_id FROM leave_requests WHERE firm_id = ? AND id = ?)", caller.FirmID, id).Find(&owners).Error
	if err != nil {
		return requestRow{}, err
	}
	return findRow(tx, caller, id)
}
