package task

import (
	"context"
	"math"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/pagination"
)

type projectRow struct {
	ID       uuid.UUID
	Name     string
	Code     string
	SortName string
	IsClosed bool
}

var projectOrder = pagination.Order[projectRow]{
	Columns: []string{"project.is_closed", "project.sort_name", "project.id"},
	GetKey:  func(row *projectRow) []any { return []any{&row.IsClosed, &row.SortName, &row.ID} },
}

// taskCountSQL is the number of tasks in a row of task_counts.
const taskCountSQL = "(todo + in_progress + blocked + done)"

// ListTaskProgress returns a page of projects with the counts of their tasks.
func (h *Handler) ListTaskProgress(ctx context.Context, request api.ListTaskProgressRequestObject) (api.ListTaskProgressResponseObject, error) {
	caller, db, filter := access.GetCaller(ctx), h.DB.WithContext(ctx), request.Params
	query := withProjects(db, caller).Select("id, name, code, sort_name, is_closed").Scopes(
		database.WhereSet("project.id = ?", filter.ProjectID),
		database.SearchFolded(filter.Search, "project.folded_text"),
	)
	if filter.ProjectID == nil {
		// OFFSET 0 makes PostgreSQL look for one row per project, not group those of every firm.
		query = query.Where("EXISTS (SELECT FROM task_counts WHERE project_id = project.id AND " + taskCountSQL + " > 0 OFFSET 0)")
	}
	page, err := pagination.Fetch(query, projectOrder, filter.Limit, filter.Cursor)
	if err != nil {
		return nil, err
	}
	items, err := loadProgress(db, caller, page.Rows)
	if err != nil {
		return nil, err
	}
	totals, err := loadTotals(db, caller, filter.ProjectID)
	return api.ListTaskProgress200JSONResponse{Items: items, NextCursor: page.NextCursor, Totals: totals}, err
}

func loadTotals(db *gorm.DB, caller *access.Caller, projectID *uuid.UUID) (api.TaskTotals, error) {
	selectProjects := func(columns string) *gorm.DB {
		return withProjects(db, caller).Select(columns).Scopes(database.WhereSet("project.id = ?", projectID))
	}
	overdueCount := selectProjects("sum((SELECT count(*) FROM tasks WHERE project_id = project.id AND " + overdueCondition + "))")
	var totals api.TaskTotals
	err := db.Table("task_counts").Where("project_id = ANY (ARRAY(?))", selectProjects("id")).
		Select(`coalesce(sum(todo + in_progress + blocked), 0) AS open_count, coalesce(sum(done), 0) AS done_count,
			coalesce((?), 0)::bigint AS overdue_count`, overdueCount).Scan(&totals).Error
	return totals, err
}

// selectAssigneeCounts has a row for each assignee, or nobody, with tasks on one of projectIDs.
// project_number is the project's position in projectIDs, from 1. OFFSET 0 makes PostgreSQL read a
// project's overdue tasks once, not once per assignee.
func selectAssigneeCounts(db *gorm.DB, caller *access.Caller, projectIDs []uuid.UUID) *gorm.DB {
	return withProjects(db, caller).
		Select(`project_number, counts.assignee_id, assignee.full_name, todo, in_progress, blocked, done,
			percent_sum, overdue_count`).
		Joins("JOIN unnest(?::uuid[]) WITH ORDINALITY AS page (id, project_number) ON page.id = project.id", database.ToIDArray(projectIDs)).
		Joins(`CROSS JOIN LATERAL (
			SELECT ARRAY(SELECT assignee_id FROM tasks WHERE project_id = project.id AND ` + overdueCondition + `) AS assignee_ids OFFSET 0) AS overdue
			CROSS JOIN LATERAL (
				SELECT *, cardinality(array_positions(overdue.assignee_ids, assignee_id)) AS overdue_count
				FROM task_counts WHERE project_id = project.id AND ` + taskCountSQL + ` > 0 OFFSET 0) AS counts
			LEFT JOIN employees assignee ON assignee.id = counts.assignee_id`).
		Order("project_number, assignee.sort_name NULLS LAST, assignee.id")
}

// loadProgress scans the rows itself, since a page has hundreds and GORM would take twice as long.
func loadProgress(db *gorm.DB, caller *access.Caller, projects []projectRow) ([]api.TaskProjectProgress, error) {
	items := pagination.MapRows(projects, func(project projectRow) api.TaskProjectProgress {
		return api.TaskProjectProgress{ProjectID: project.ID, ProjectName: project.Name, ProjectCode: project.Code, Assignees: []api.TaskAssigneeProgress{}}
	})
	rows, err := selectAssigneeCounts(db, caller, pagination.MapRows(projects, func(project projectRow) uuid.UUID { return project.ID })).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var row countsRow
	for rows.Next() {
		err := rows.Scan(&row.projectNumber, &row.assigneeID, &row.assigneeName,
			&row.todo, &row.inProgress, &row.blocked, &row.done, &row.percentSum, &row.overdueCount)
		if err != nil {
			return nil, err
		}
		row.addTo(&items[row.projectNumber-1])
	}
	return items, rows.Err()
}

// countsRow is a row of selectAssigneeCounts.
type countsRow struct {
	projectNumber                   int64
	assigneeID                      *uuid.UUID
	assigneeName                    *string
	todo, inProgress, blocked, done int64
	percentSum, overdueCount        int64
}

func (r countsRow) addTo(progress *api.TaskProjectProgress) {
	taskCount := r.todo + r.inProgress + r.blocked + r.done
	progress.StatusCounts.Todo += int(r.todo)
	progress.StatusCounts.InProgress += int(r.inProgress)
	progress.StatusCounts.Blocked += int(r.blocked)
	progress.StatusCounts.Done += int(r.done)
	progress.OverdueCount += int(r.overdueCount)
	progress.Assignees = append(progress.Assignees, api.TaskAssigneeProgress{
		AssigneeID: r.assigneeID, AssigneeName: r.assigneeName,
		TaskCount: int(taskCount), OverdueCount: int(r.overdueCount),
		AveragePercent: math.Round(float64(100*r.percentSum)/float64(taskCount)) / 100,
	})
}
