package employee

import (
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/auth"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
)

// Update is a change to a stored employee that keeps their address and active flag.
type Update struct {
	Before, After model.Employee
}

// StoreAll adds and invites the active employees of created, and applies updates, in a number of
// statements that does not grow with each employee. The caller holds LockFirm and has checked the
// approvers and that an HR administrator remains.
func StoreAll(tx *gorm.DB, caller *access.Caller, created []model.Employee, updates []Update) error {
	if len(created)+len(updates) == 0 {
		return nil
	}
	accounts, err := auth.CreateAccounts(tx, caller.Language, pagination.MapRows(created, func(row model.Employee) string { return row.Email })...)
	if err != nil {
		return err
	}
	rows := slices.Clone(created)
	var events []audit.Event
	var accountIDs []uuid.UUID
	for index, account := range accounts {
		rows[index].AccountID = &account.ID
		accountIDs = append(accountIDs, account.ID)
		events = append(events, newCreationEvent(rows[index]))
	}
	var reassigned []model.Employee
	for _, update := range updates {
		changes := ListChanges(update.Before, update.After)
		if _, hasNewApprover := changes["approverId"]; hasNewApprover {
			reassigned = append(reassigned, update.After)
		}
		rows = append(rows, update.After)
		events = append(events, newEmployeeEvent(update.After.ID, audit.ActionUpdated, changes))
	}

	if err := upsertEmployees(tx, caller.FirmID, rows); err != nil {
		return err
	}
	if len(accountIDs) > 0 {
		if err := auth.SendInvites(tx, accountIDs...); err != nil {
			return err
		}
	}
	if err := notifyNewApprovers(tx, caller, reassigned...); err != nil {
		return err
	}
	announce(tx, caller, "employees", "me")
	return audit.Record(tx, caller, events...)
}

// upsertEmployees is one statement, so that employees may swap numbers and name an approver of a
// later row. Its order is the order in which employees are locked.
func upsertEmployees(tx *gorm.DB, firmID uuid.UUID, employees []model.Employee) error {
	encoded, err := json.Marshal(employees)
	if err != nil {
		return err
	}
	err = tx.Exec(`
		INSERT INTO employees (id, firm_id, account_id, full_name, employee_no, email, phone, hire_date, roles,
			default_work_period_id, approver_id, active, anonymized)
		SELECT "ID", ?, "AccountID", "FullName", "EmployeeNo", "Email", "Phone", "HireDate", "Roles",
			"DefaultWorkPeriodID", "ApproverID", true, false
		FROM json_to_recordset(?::json) AS source ("ID" uuid, "AccountID" uuid, "FullName" text, "EmployeeNo" text, "Email" text,
			"Phone" text, "HireDate" date, "Roles" text[], "DefaultWorkPeriodID" uuid, "ApproverID" uuid)
		ORDER BY "ID"
		ON CONFLICT (id) DO UPDATE SET full_name = excluded.full_name, employee_no = excluded.employee_no, phone = excluded.phone,
			hire_date = excluded.hire_date, roles = excluded.roles, default_work_period_id = excluded.default_work_period_id,
			approver_id = excluded.approver_id`, firmID, string(encoded)).Error
	return mapWriteError(err, model.Employee{})
}
