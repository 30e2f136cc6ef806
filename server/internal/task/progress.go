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

type projectRow struct {
	ID       uuid.UUID
	Name     string
	Code     string
	SortName string
	IsClosed bool
}

// countsRow counts the tasks that one assignee, or nobody, has on one project.
type countsRow struct {
	ProjectID    uuid.UUID
	AssigneeID   *uuid.UUID
	AssigneeName *string
	api.TaskStatusCounts
	TaskCount      int
	OverdueCount   int
	AveragePercent float64
}

var projectOrder = pagination.Order[projectRow]{
	Columns: []string{"project.is_closed", "project.sort_name", "project.id"},
	GetKey:  func(row *projectRow) []any { return []any{&row.IsClosed, &row.SortName, &row.ID} },
}

// ListTaskProgress returns a page of projects with the counts of their tasks.
func (h *Handler) ListTaskProgress(ctx context.Context, request api.ListTaskProgressRequestObject) (api.ListTaskProgressResponseObject, error) {
	caller, db, filter := access.GetCaller(ctx), h.DB.WithContext(ctx), request.Params
	query := withProjects(db, caller).Select("project.*").Scopes(
		database.WhereSet("project.id = ?", filter.ProjectID),
		database.SearchFolded(filter.Search, "project.folded_text"),
	)
	if filter.ProjectID == nil {
		// OFFSET 0 makes PostgreSQL look for one task per project, not group all of the firm's.
		query = query.Where("EXISTS (SELECT FROM tasks WHERE project_id = project.id OFFSET 0)")
	}
	page, err := pagination.Fetch(query, projectOrder, filter.Limit, filter.Cursor)
	if err != nil {
		return nil, err
	}
	countsByProject, err := loadCounts(db, caller, pagination.MapRows(page.Rows, func(row projectRow) uuid.UUID { return row.ID }))
	if err != nil {
		return nil, err
	}

	response := api.ListTaskProgress200JSONResponse{
		Items:      pagination.MapRows(page.Rows, func(row projectRow) api.TaskProjectProgress { return sumCounts(row, countsByProject[row.ID]) }),
		NextCursor: page.NextCursor,
	}
	response.Totals, err = loadTotals(db, caller, filter.ProjectID)
	return response, err
}

// loadTotals counts per project, so that each count reads a small partial index and no task row.
func loadTotals(db *gorm.DB, caller *access.Caller, projectID *uuid.UUID) (api.TaskTotals, error) {
	var totals api.TaskTotals
	err := withProjects(db, caller).Scopes(database.WhereSet("project.id = ?", projectID)).
		Joins(`CROSS JOIN LATERAL (
			SELECT count(*) AS open_count, count(*) FILTER (WHERE tasks.due_date < project.today) AS overdue_count
			FROM tasks WHERE project_id = project.id AND status <> 'done') AS open_tasks`).
		Joins("CROSS JOIN LATERAL (SELECT count(*) AS done_count FROM tasks WHERE project_id = project.id AND status = 'done') AS done_tasks").
		Select(`coalesce(sum(open_count), 0)::bigint AS open_count, coalesce(sum(overdue_count), 0)::bigint AS overdue_count,
			coalesce(sum(done_count), 0)::bigint AS done_count`).Scan(&totals).Error
	return totals, err
}

// loadCounts has LIMIT 1 to make PostgreSQL look each assignee up, not scan employees per project.
func loadCounts(db *gorm.DB, caller *access.Caller, projectIDs []uuid.UUID) (map[uuid.UUID][]countsRow, error) {
	var rows []countsRow
	err := withProjects(db, caller).Select("project.id AS project_id, counts.*, assignee.full_name AS assignee_name").
		Joins(`CROSS JOIN LATERAL (
			SELECT assignee_id, count(*) AS task_count, round(avg(percent), 2)::float8 AS average_percent,
				count(*) FILTER (WHERE status = 'todo') AS todo, count(*) FILTER (WHERE status = 'in_progress') AS in_progress,
				count(*) FILTER (WHERE status = 'blocked') AS blocked, count(*) FILTER (WHERE status = 'done') AS done,
				count(*) FILTER (WHERE `+overdueCondition+`) AS overdue_count
			FROM tasks WHERE project_id = project.id GROUP BY assignee_id) AS counts
			LEFT JOIN LATERAL (SELECT id, full_name, sort_name FROM employees WHERE id = counts.assignee_id LIMIT 1) AS assignee ON true`).
		Where("project.id IN ?", projectIDs).Order("assignee.sort_name NULLS LAST, assignee.id").Scan(&rows).Error
	countsByProject := map[uuid.UUID][]countsRow{}
	for _, row := range rows {
		countsByProject[row.ProjectID] = append(countsByProject[row.ProjectID], row)
	}
	return countsByProject, err
}

func sumCounts(project projectRow, rows []countsRow) api.TaskProjectProgress {
	progress := api.TaskProjectProgress{
		ProjectID: project.ID, ProjectName: project.Name, ProjectCode: project.Code, Assignees: []api.TaskAssigneeProgress{},
	}
	for _, row := range rows {
		progress.StatusCounts.Todo += row.Todo
		progress.StatusCounts.InProgress += row.InProgress
		progress.StatusCounts.Blocked += row.Blocked
		progress.StatusCounts.Done += row.Done
		progress.OverdueCount += row.OverdueCount
		progress.Assignees = append(progress.Assignees, api.TaskAssigneeProgress{
			AssigneeID: optional.ToNullable(row.AssigneeID), AssigneeName: optional.ToNullable(row.AssigneeName),
			TaskCount: row.TaskCount, OverdueCount: row.OverdueCount, AveragePercent: row.AveragePercent,
		})
	}
	return progress
}
