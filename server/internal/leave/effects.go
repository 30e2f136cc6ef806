package leave

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/notification"
)

// recordChange writes the audit row and announces the change. Managers read the change history, so
// changes must not hold the kind, note or comment.
func recordChange(tx *gorm.DB, caller *access.Caller, leave model.LeaveRequest, action string, changes audit.Changes) error {
	ownerIDs := []uuid.UUID{leave.EmployeeID}
	live.Announce(tx, live.Change{
		FirmID: caller.FirmID, Topics: []string{"leave-requests"},
		EmployeeIDs: ownerIDs, ApproversOf: ownerIDs, Permissions: []api.Permission{api.PermissionReadFirmRecords},
	})
	return audit.Record(tx, caller, audit.Event{
		EmployeeID: leave.EmployeeID, Entity: audit.EntityLeaveRequest, EntityID: leave.ID, Action: action, Changes: changes,
	})
}

func createNotifications(tx *gorm.DB, caller *access.Caller, leave model.LeaveRequest, kind notification.Kind, recipientIDs []uuid.UUID) error {
	return notification.Create(tx, caller.FirmID, notification.Event{
		Kind: kind, RecipientIDs: recipientIDs, ActorID: &caller.EmployeeID, SubjectID: &leave.ID,
	})
}

// notifyOfCancellation tells the owner of what HR cancels, and the deciders of approved leave that
// its owner cancels. leave has the status from before the cancellation.
func notifyOfCancellation(tx *gorm.DB, caller *access.Caller, leave model.LeaveRequest) (err error) {
	recipientIDs := []uuid.UUID{leave.EmployeeID}
	if leave.EmployeeID == caller.EmployeeID && leave.Status == model.LeaveApproved {
		if recipientIDs, err = notification.FindDeciders(tx, leave.EmployeeID); err != nil {
			return err
		}
	}
	return createNotifications(tx, caller, leave, notification.KindLeaveCancelled, recipientIDs)
}
