package task

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/problem"
)

type assigneeRow struct {
	ID       uuid.UUID
	FullName string
	SortName string
}

var assigneeOrder = pagination.Order[assigneeRow]{
	Columns: []string{"sort_name", "id"},
	GetKey:  func(row *assigneeRow) []any { return []any{&row.SortName, &row.ID} },
}

// ListTaskAssignees returns a page of the people to whom a project's tasks can be assigned.
func (h *Handler) ListTaskAssignees(ctx context.Context, request api.ListTaskAssigneesRequestObject) (api.ListTaskAssigneesResponseObject, error) {
	filter := request.Params
	query := queryAssignable(h.DB.WithContext(ctx), access.GetCaller(ctx), filter.ProjectID).
		Select("id, full_name, sort_name").Scopes(database.SearchFolded(filter.Search, "sort_name"))
	page, err := pagination.Fetch(query, assigneeOrder, filter.Limit, filter.Cursor)
	items := pagination.MapRows(page.Rows, func(row assigneeRow) api.TaskAssignee {
		return api.TaskAssignee{ID: row.ID, FullName: row.FullName}
	})
	return api.ListTaskAssignees200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func queryAssignable(db *gorm.DB, caller *access.Caller, projectID uuid.UUID) *gorm.DB {
	employeeIDs := withProjects(db, caller).Select("assignments.employee_id").
		Joins("JOIN assignments ON assignments.project_id = project.id").
		Where("project.id = ? AND (assignments.end_date IS NULL OR assignments.end_date >= project.today)", projectID)
	return db.Table("employees").Where("active AND id IN (?)", employeeIDs)
}

// lockAssignee delays the employee's deactivation, which unassigns their tasks, until tx ends.
// Like deactivation, call it before locking a task. A nil id locks nothing.
func lockAssignee(tx *gorm.DB, caller *access.Caller, id *uuid.UUID) error {
	if id == nil {
		return nil
	}
	_, err := database.FindInFirm[model.Employee](tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}), "employee", caller.FirmID, *id)
	return err
}

// checkProjectAndAssignee refuses another firm's project, and an assignee who is not on the project.
func checkProjectAndAssignee(tx *gorm.DB, caller *access.Caller, task model.Task) error {
	projectLock := clause.Locking{Strength: "KEY SHARE"}
	if _, err := database.FindInFirm[model.Project](tx.Clauses(projectLock), "project", caller.FirmID, task.ProjectID); err != nil {
		return err
	}
	if task.AssigneeID == nil {
		return nil
	}
	var matchCount int64
	if err := queryAssignable(tx, caller, task.ProjectID).Where("id = ?", task.AssigneeID).Count(&matchCount).Error; err != nil {
		return err
	}
	if matchCount == 0 {
		return problem.Unprocessable("task_assignee_not_on_project",
			"assigneeId %s is inactive or has no current or future assignment to project %s", task.AssigneeID, task.ProjectID).WithField("assigneeId")
	}
	return nil
}

// clearInactiveAssignee unassigns a reopened task whose assignee was deactivated while it was done.
func clearInactiveAssignee(tx *gorm.DB, task *model.Task) error {
	var inactiveCount int64
	err := tx.Model(&model.Employee{}).Where("id = ? AND NOT active", task.AssigneeID).Count(&inactiveCount).Error
	if inactiveCount > 0 {
		task.AssigneeID = nil
	}
	return err
}
