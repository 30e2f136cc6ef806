package task

import (
	"context"

	"github.com/google/uuid"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/pagination"
)

var taskOrder = pagination.Order[taskRow]{
	Columns: []string{"tasks.sort_key", "tasks.id"},
	GetKey:  func(row *taskRow) []any { return []any{&row.SortKey, &row.ID} },
}

// ListTasks returns a page of the tasks that the caller may read.
func (h *Handler) ListTasks(ctx context.Context, request api.ListTasksRequestObject) (api.ListTasksResponseObject, error) {
	filter := request.Params
	query := selectReadable(h.DB.WithContext(ctx), access.GetCaller(ctx)).Scopes(
		database.WhereSet("tasks.project_id = ?", filter.ProjectID),
		database.WhereSet("tasks.assignee_id = ?", filter.AssigneeID),
		database.WhereSet("(tasks.assignee_id IS NULL) = ?", filter.Unassigned),
		database.WhereSet("tasks.status = ?", filter.Status),
		database.WhereSet("(tasks.status <> 'done') = ?", filter.Open),
		database.WhereSet("("+overdueCondition+" IS TRUE) = ?", filter.Overdue),
		database.WhereSet("tasks.due_date >= ?", filter.From),
		database.WhereSet("tasks.due_date <= ?", filter.To),
		database.SearchFolded(filter.Search, "tasks.folded_title", "project.folded_text", "assignee.sort_name"),
	)
	page, err := pagination.Fetch(query, taskOrder, filter.Limit, filter.Cursor)
	return api.ListTasks200JSONResponse{Items: pagination.MapRows(page.Rows, taskRow.toAPI), NextCursor: page.NextCursor}, err
}

// GetTask returns one task that the caller may read.
func (h *Handler) GetTask(ctx context.Context, request api.GetTaskRequestObject) (api.GetTaskResponseObject, error) {
	result, err := h.loadResult(ctx, request.ID)
	return api.GetTask200JSONResponse{TaskResultJSONResponse: result}, err
}

func (h *Handler) loadResult(ctx context.Context, id uuid.UUID) (api.TaskResultJSONResponse, error) {
	row, err := findRow(h.DB.WithContext(ctx), access.GetCaller(ctx), id)
	return api.TaskResultJSONResponse(row.toAPI()), err
}
