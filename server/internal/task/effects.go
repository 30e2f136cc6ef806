package task

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/notification"
)

// announceChange tells everyone who may read any of versions, which are states of one task.
func announceChange(tx *gorm.DB, topics []string, versions ...model.Task) error {
	var projectIDs, readerIDs []uuid.UUID
	for _, version := range versions {
		projectIDs = append(projectIDs, version.ProjectID)
	}
	if err := tx.Table("assignments").Where("project_id IN ?", projectIDs).Distinct().Pluck("employee_id", &readerIDs).Error; err != nil {
		return err
	}
	for _, version := range versions {
		if version.AssigneeID != nil {
			readerIDs = append(readerIDs, *version.AssigneeID)
		}
	}
	live.Announce(tx, live.Change{
		FirmID: versions[0].FirmID, Topics: topics, EmployeeIDs: readerIDs, Permissions: []api.Permission{api.PermissionManageTasks},
	})
	return nil
}

func notifyAssignee(tx *gorm.DB, caller *access.Caller, task model.Task) error {
	if task.AssigneeID == nil {
		return nil
	}
	return createNotifications(tx, caller, task, notification.KindTaskAssigned, []uuid.UUID{*task.AssigneeID})
}

// notifyParticipants notifies the task's assignee, creator and commenters. The text names the task,
// so those who can no longer read it are left out.
func notifyParticipants(tx *gorm.DB, caller *access.Caller, task model.Task) error {
	var recipientIDs []uuid.UUID
	err := tx.Table("employees").
		Where("id IN (SELECT author_id FROM task_comments WHERE task_id = ? UNION VALUES (?::uuid), (?::uuid))", task.ID, task.AssigneeID, task.CreatedBy).
		Where("id = ? OR 'manager' = ANY (roles) OR id IN (SELECT employee_id FROM assignments WHERE project_id = ?)", task.AssigneeID, task.ProjectID).
		Pluck("id", &recipientIDs).Error
	if err != nil {
		return err
	}
	return createNotifications(tx, caller, task, notification.KindTaskCommented, recipientIDs)
}

func createNotifications(tx *gorm.DB, caller *access.Caller, task model.Task, kind notification.Kind, recipientIDs []uuid.UUID) error {
	return notification.Create(tx, caller.FirmID, notification.Event{
		Kind: kind, RecipientIDs: recipientIDs, ActorID: &caller.EmployeeID, SubjectID: &task.ID,
	})
}
