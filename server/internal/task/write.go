package task

import (
	"context"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
)

// CreateTask stores a task and notifies its assignee.
func (h *Handler) CreateTask(ctx context.Context, request api.CreateTaskRequestObject) (api.CreateTaskResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	task := applyFields(
		model.Task{ID: model.NewID(), FirmID: caller.FirmID, Status: model.TaskTodo, CreatedBy: &caller.EmployeeID},
		&api.UpdateTaskJSONRequestBody{
			ProjectID: &body.ProjectID, AssigneeID: body.AssigneeID, Title: &body.Title, Description: body.Description,
			DueDate: body.DueDate, EstimateHours: body.EstimateHours, Percent: body.Percent, Status: body.Status,
		})
	if err := h.Transact(ctx, func(tx *gorm.DB) error { return insertTask(tx, caller, task) }); err != nil {
		return nil, err
	}
	result, err := h.loadResult(ctx, task.ID)
	return api.CreateTask201JSONResponse{TaskResultJSONResponse: result}, err
}

// UpdateTask changes the fields that the request has.
func (h *Handler) UpdateTask(ctx context.Context, request api.UpdateTaskRequestObject) (api.UpdateTaskResponseObject, error) {
	caller := access.GetCaller(ctx)
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		if caller.Can(api.PermissionManageTasks) {
			if err := lockAssignee(tx, caller, optional.ToPointer(request.Body.AssigneeID)); err != nil {
				return err
			}
		}
		stored, err := lockTask(tx, caller, request.ID)
		if err != nil {
			return err
		}
		if err := checkUpdate(caller, stored, request.Body); err != nil {
			return err
		}
		return saveTask(tx, caller, stored, applyFields(stored, request.Body))
	})
	if err != nil {
		return nil, err
	}
	result, err := h.loadResult(ctx, request.ID)
	return api.UpdateTask200JSONResponse{TaskResultJSONResponse: result}, err
}

// DeleteTask removes a task with its comments and notifications.
func (h *Handler) DeleteTask(ctx context.Context, request api.DeleteTaskRequestObject) (api.DeleteTaskResponseObject, error) {
	caller := access.GetCaller(ctx)
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		task, err := lockTask(tx, caller, request.ID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&task).Error; err != nil {
			return err
		}
		if err := tx.Where("subject_id = ?", task.ID).Delete(&model.Notification{}).Error; err != nil {
			return err
		}
		return announceChange(tx, []string{"tasks", "notifications"}, task)
	})
	return api.DeleteTask204Response{}, err
}

func insertTask(tx *gorm.DB, caller *access.Caller, task model.Task) error {
	if err := lockAssignee(tx, caller, task.AssigneeID); err != nil {
		return err
	}
	if err := checkProjectAndAssignee(tx, caller, task); err != nil {
		return err
	}
	if err := tx.Create(&task).Error; err != nil {
		return err
	}
	if err := notifyAssignee(tx, caller, task); err != nil {
		return err
	}
	return announceChange(tx, []string{"tasks"}, task)
}

// saveTask replaces stored, which must be locked, with updated.
func saveTask(tx *gorm.DB, caller *access.Caller, stored, updated model.Task) error {
	isReassigned := !isSameID(stored.AssigneeID, updated.AssigneeID)
	var err error
	switch {
	case isReassigned || updated.ProjectID != stored.ProjectID:
		err = checkProjectAndAssignee(tx, caller, updated)
	case stored.Status == model.TaskDone && updated.Status != model.TaskDone:
		err = clearInactiveAssignee(tx, &updated)
	}
	if err != nil {
		return err
	}
	if err := tx.Select("*").Updates(&updated).Error; err != nil {
		return err
	}
	if isReassigned {
		if err := notifyAssignee(tx, caller, updated); err != nil {
			return err
		}
	}
	return announceChange(tx, []string{"tasks"}, stored, updated)
}
