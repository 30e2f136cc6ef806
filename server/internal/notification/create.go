// Package notification stores, lists and pushes notifications.
package notification

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/api"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
)

// Kind says what happened, and to which type of row Event.SubjectID refers.
type Kind string

// Kinds whose subject is a time report.
const (
	KindReportSubmitted Kind = "report_submitted"
	KindReportApproved  Kind = "report_approved"
	KindReportRejected  Kind = "report_rejected"
)

// Kinds whose subject is a leave request.
const (
	KindLeaveRequested Kind = "leave_requested"
	KindLeaveApproved  Kind = "leave_approved"
	KindLeaveRejected  Kind = "leave_rejected"
)

// Kinds whose subject is a task.
const (
	KindTaskAssigned  Kind = "task_assigned"
	KindTaskCommented Kind = "task_commented"
)

// Kinds whose subject is a project.
const (
	KindAssignmentChanged Kind = "assignment_changed"
	KindBudgetWarning     Kind = "budget_warning"
	KindBudgetExceeded    Kind = "budget_exceeded"
)

// Kinds whose subject is a client timesheet.
const (
	KindTimesheetSigned   Kind = "timesheet_signed"
	KindTimesheetDisputed Kind = "timesheet_disputed"
)

// KindDeletionRequested has a deletion request as its subject.
const KindDeletionRequested Kind = "deletion_requested"

// Event is something that RecipientIDs should know. The actor is never notified.
type Event struct {
	Kind         Kind
	RecipientIDs []uuid.UUID
	ActorID      *uuid.UUID
	SubjectID    *uuid.UUID
	// DeduplicationKey, when set, notifies each recipient at most once.
	DeduplicationKey *string
}

// Create stores the events' notifications in tx, the transaction of their cause.
func Create(tx *gorm.DB, firmID uuid.UUID, events ...Event) error {
	var rows []model.Notification
	var recipientIDs []uuid.UUID
	for _, event := range events {
		for _, recipientID := range event.RecipientIDs {
			if event.ActorID != nil && *event.ActorID == recipientID {
				continue
			}
			recipientIDs = append(recipientIDs, recipientID)
			rows = append(rows, model.Notification{
				ID: model.NewID(), FirmID: firmID, RecipientID: recipientID, ActorID: event.ActorID,
				Kind: string(event.Kind), SubjectID: event.SubjectID, DeduplicationKey: event.DeduplicationKey,
			})
		}
	}
	if len(rows) == 0 {
		return nil
	}
	live.Announce(tx, live.Change{FirmID: firmID, Topics: []string{"notifications"}, EmployeeIDs: recipientIDs})
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&rows).Error
}

// FindRoleHolders returns the ids of the firm's active employees who hold role.
func FindRoleHolders(db *gorm.DB, firmID uuid.UUID, role api.Role) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := db.Model(&model.Employee{}).Where("firm_id = ? AND active AND ? = ANY (roles)", firmID, role).Pluck("id", &ids).Error
	return ids, err
}

// FindDeciders returns who is told of an employee's report or leave request: the approver or,
// without one, the other managers. The result is empty when nobody could decide it.
func FindDeciders(db *gorm.DB, employeeID uuid.UUID) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := db.Raw(`
		SELECT approver_id FROM employees WHERE id = @id AND approver_id IS NOT NULL
		UNION ALL
		SELECT manager.id FROM employees owner JOIN employees manager USING (firm_id)
		WHERE owner.id = @id AND owner.approver_id IS NULL
			AND manager.id <> owner.id AND manager.active AND 'manager' = ANY (manager.roles)`,
		map[string]any{"id": employeeID}).Scan(&ids).Error
	return ids, err
}
