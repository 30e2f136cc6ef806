package privacy

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/attachment"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/auth"
	"sitehour/server/internal/clock"
	"sitehour/server/internal/employee"
	"sitehour/server/internal/i18n"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
)

// topicsWithNames are the resources whose responses embed employees' names.
var topicsWithNames = []string{
	"employees", "assignments", "projects", "time-reports", "clock-events", "leave-requests", "tasks", "task-comments",
	"client-timesheets", "notifications", "attachments",
}

// eraseEmployee deactivates owner, who must come from employee.Lock, and removes their personal data.
func eraseEmployee(tx *gorm.DB, caller *access.Caller, owner model.Employee) error {
	if err := employee.Deactivate(tx, caller, owner); err != nil {
		return err
	}
	var anonymizedCount int64
	if err := tx.Model(&model.Employee{}).Where("firm_id = ? AND anonymized", owner.FirmID).Count(&anonymizedCount).Error; err != nil {
		return err
	}
	anonymizedName := i18n.FormatAnonymizedName(anonymizedCount + 1)
	err := tx.Model(&model.Employee{}).Where("id = ?", owner.ID).Updates(map[string]any{
		"full_name": anonymizedName, "employee_no": "", "email": "", "phone": nil, "account_id": nil, "anonymized": true,
	}).Error
	if err != nil {
		return err
	}
	if err := auth.DeleteAccount(tx, *owner.AccountID); err != nil {
		return err
	}
	if err := eraseSignOffContact(tx, owner, anonymizedName); err != nil {
		return err
	}
	if err := eraseOwnedData(tx, owner.ID); err != nil {
		return err
	}
	live.Announce(tx, live.Change{FirmID: owner.FirmID, Topics: topicsWithNames, Permissions: []api.Permission{api.PermissionTrackTime}})
	return audit.Record(tx, caller, audit.Event{
		EmployeeID: owner.ID, Entity: audit.EntityEmployee, EntityID: owner.ID, Action: audit.ActionAnonymized,
	})
}

// eraseOwnedData removes the personal data that the employee's own requests store. It is
// idempotent, and needs the lock of the employee's row.
func eraseOwnedData(tx *gorm.DB, employeeID uuid.UUID) error {
	for _, statement := range []string{
		"UPDATE leave_requests SET note = NULL WHERE employee_id = ? AND note IS NOT NULL",
		"DELETE FROM notifications WHERE recipient_id = ?",
		"DELETE FROM muted_notification_kinds WHERE employee_id = ?",
	} {
		if err := tx.Exec(statement, employeeID).Error; err != nil {
			return err
		}
	}
	if err := attachment.DeleteByEmployee(tx, employeeID); err != nil {
		return err
	}
	return clock.EraseCoordinates(tx, employeeID)
}

// eraseSignOffContact covers the client timesheets that were mailed to the employee's own address.
func eraseSignOffContact(tx *gorm.DB, owner model.Employee, anonymizedName string) error {
	return tx.Exec(`
		WITH timesheets AS (SELECT id FROM client_timesheets WHERE firm_id = @firm),
		links AS (
			DELETE FROM sign_off_links WHERE timesheet_id IN (TABLE timesheets) AND contact_email = @email RETURNING id),
		messages AS (
			DELETE FROM outbox_messages WHERE finished_at IS NULL AND payload ->> 'linkId' IN (SELECT id::text FROM links))
		UPDATE client_timesheet_events SET contact_email = '', signer_name = @name
		WHERE timesheet_id IN (TABLE timesheets) AND contact_email = @email`,
		map[string]any{"firm": owner.FirmID, "email": owner.Email, "name": anonymizedName}).Error
}
