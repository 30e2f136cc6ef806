package task

import (
	"github.com/google/uuid"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
)

const donePercent = 100

func checkUpdate(caller *access.Caller, task model.Task, body *api.UpdateTaskJSONRequestBody) error {
	if !caller.Can(api.PermissionManageTasks) {
		if !isSameID(task.AssigneeID, &caller.EmployeeID) {
			return problem.Forbidden("only its assignee and managers may change task %s", task.ID)
		}
		if hasManagerField(body) {
			return problem.Forbidden("the assignee of task %s may change only status and percent", task.ID)
		}
	}
	if task.Status == model.TaskDone && body.Status == nil && optional.ValueOr(body.Percent, donePercent) != donePercent {
		return problem.Conflict("task_done", "percent %d needs another status, since task %s is done", *body.Percent, task.ID).WithField("percent")
	}
	return nil
}

func hasManagerField(body *api.UpdateTaskJSONRequestBody) bool {
	return body.ProjectID != nil || body.Title != nil || body.Description != nil ||
		body.AssigneeID.IsSpecified() || body.DueDate.IsSpecified() || body.EstimateHours.IsSpecified()
}

// applyFields returns task with the fields that body has.
func applyFields(task model.Task, body *api.UpdateTaskJSONRequestBody) model.Task {
	optional.Apply(&task.ProjectID, body.ProjectID)
	optional.ApplyNullable(&task.AssigneeID, body.AssigneeID)
	optional.Apply(&task.Title, body.Title)
	optional.Apply(&task.Description, body.Description)
	optional.ApplyNullable(&task.DueDate, body.DueDate)
	optional.ApplyNullable(&task.EstimateHours, body.EstimateHours)
	optional.Apply(&task.Percent, body.Percent)
	optional.Apply(&task.Status, (*string)(body.Status))
	if task.Status == model.TaskDone {
		task.Percent = donePercent
	}
	return task
}

func isSameID(first, second *uuid.UUID) bool {
	return optional.ValueOr(first, uuid.Nil) == optional.ValueOr(second, uuid.Nil)
}
