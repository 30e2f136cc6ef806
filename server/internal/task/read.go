package task

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/pagination"
)

var taskOrder = pagination.Order[taskRow]{
	Columns: []string{"tasks.sort_key", "tasks.id"},
	GetKey:  func(row *taskRow) []any { return []any{&row.SortKey, &row.ID} },
}

// lastOpenSortKey is the greatest sort_key of an open task, and below that of every done one.
const lastOpenSortKey = "1000000"

// ListTasks returns a page of the tasks that the caller may read.
func (h *Handler) ListTasks(ctx context.Context, request api.ListTasksRequestObject) (api.ListTasksResponseObject, error) {
	page, err := fetchTasks(h.DB.WithContext(ctx), access.GetCaller(ctx), request.Params)
	return api.ListTasks200JSONResponse{Items: pagination.MapRows(page.Rows, taskRow.toAPI), NextCursor: page.NextCursor}, err
}

func fetchTasks(db *gorm.DB, caller *access.Caller, filter api.ListTasksParams) (pagination.Page[taskRow], error) {
	if filter.Search == nil {
		return pagination.Fetch(selectFiltered(db, caller, filter), taskOrder, filter.Limit, filter.Cursor)
	}
	words, err := loadSearchWords(db, caller.FirmID, *filter.Search)
	if err != nil {
		return pagination.Page[taskRow]{}, err
	}
	return database.RunWithCustomPlans(db, func(tx *gorm.DB) (pagination.Page[taskRow], error) {
		return pagination.Fetch(selectFiltered(tx, caller, filter).Scopes(whereMatching(words)), taskOrder, filter.Limit, filter.Cursor)
	})
}

// selectFiltered applies every filter but the search. The bounds on sort_key change no result: they
// keep an index scan from reading the done tasks for a list of open ones, and the reverse.
func selectFiltered(db *gorm.DB, caller *access.Caller, filter api.ListTasksParams) *gorm.DB {
	query := selectReadable(db, caller).Scopes(
		database.WhereSet("tasks.project_id = ?", filter.ProjectID),
		database.WhereSet("tasks.assignee_id = ?", filter.AssigneeID),
		database.WhereSet("(tasks.assignee_id IS NULL) = ?", filter.Unassigned),
		database.WhereSet("tasks.status = ?", filter.Status),
		database.WhereSet("(tasks.status <> 'done') = ?", filter.Open),
		database.WhereSet("("+overdueCondition+" IS TRUE) = ?", filter.Overdue),
		database.WhereSet("tasks.due_date >= ?", filter.From),
		database.WhereSet("tasks.due_date <= ?", filter.To),
	)
	switch {
	case optional.ValueOr(filter.Status, "") == api.TaskStatusDone || !optional.ValueOr(filter.Open, true):
		return query.Where("tasks.sort_key > " + lastOpenSortKey)
	case filter.Status != nil || filter.Open != nil || optional.ValueOr(filter.Overdue, false):
		return query.Where("tasks.sort_key <= " + lastOpenSortKey)
	default:
		return query
	}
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
