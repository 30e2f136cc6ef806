package leave

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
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

func queryReadable(db *gorm.DB, caller *access.Caller) *gorm.DB {
	// Every request has an owner. As an outer join, PostgreSQL omits it from a count that does not use it.
	return db.Table("leave_requests").
		Joins("LEFT JOIN employees owner ON owner.id = leave_requests.employee_id").
		Scopes(caller.ReadableTimeRecords("leave_requests"))
}

// selectRow adds the columns of requestRow to a query of queryReadable.
func selectRow(query *gorm.DB, caller *access.Caller) *gorm.DB {
	return query.Select(`leave_requests.*, owner.full_name AS employee_name, owner.approver_id,
		(SELECT full_name FROM employees WHERE id = leave_requests.decided_by) AS decided_by_name,
		owner.approver_id IS NOT NULL OR owner.id <> ANY (ARRAY(
			SELECT id FROM employees WHERE firm_id = ? AND active AND 'manager' = ANY (roles))) AS has_decider`, caller.FirmID)
}

func queryList(db *gorm.DB, caller *access.Caller, filter api.ListLeaveRequestsParams) *gorm.DB {
	query := queryReadable(db, caller).Scopes(
		database.WhereSet("leave_requests.employee_id = ?", filter.EmployeeID),
		database.WhereSet("leave_requests.status = ?", filter.Status),
		database.WhereSet("leave_requests.decided_by = ?", filter.DecidedBy),
		database.WhereSet("leave_requests.end_date >= ?", filter.From),
		database.WhereSet("leave_requests.start_date <= ?", filter.To),
		database.SearchFolded(filter.Search, "owner.sort_name"),
	)
	if filter.Kind != nil {
		query = query.Where("leave_requests.kind = ?", *filter.Kind).Scopes(whereKindIsReadable(caller))
	}
	if filter.Decidable != nil && *filter.Decidable {
		query = query.Where("leave_requests.status = ?", model.LeavePending).Scopes(caller.DecidableTimeRecords("leave_requests"))
	}
	return query
}

// whereKindIsReadable is the scope of the readable rows whose kind removePrivateFields keeps. Whoever
// reads a colleague's request without being HR may decide it while it is pending.
func whereKindIsReadable(caller *access.Caller) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		if caller.IsHR {
			return db
		}
		return db.Where("leave_requests.employee_id = ? OR leave_requests.status = ?", caller.EmployeeID, model.LeavePending)
	}
}

func findRow(db *gorm.DB, caller *access.Caller, id uuid.UUID) (requestRow, error) {
	var row requestRow
	err := selectRow(queryReadable(db, caller), caller).Where("leave_requests.id = ?", id).Take(&row).Error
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
