package task

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
)

// overdueCondition needs the table of withProjects.
const overdueCondition = "(tasks.status <> 'done' AND tasks.due_date < project.today)"

// foldedProjectText is what a search matches in the table projects.
const foldedProjectText = "projects.sort_name || ' ' || fold_text(projects.code)"

type taskRow struct {
	model.Task
	SortKey      int64
	ProjectName  string
	ProjectCode  string
	TimeZone     string
	AssigneeName *string
	Overdue      bool
}

// withProjects starts a query on "project": the firm's projects with their time zone and today's
// date there.
func withProjects(db *gorm.DB, caller *access.Caller) *gorm.DB {
	return db.Table(`(
		SELECT projects.id, projects.name, projects.code, projects.sort_name, projects.status = 'closed' AS is_closed,
			`+foldedProjectText+` AS folded_text,
			zone.name AS time_zone, (?::timestamptz AT TIME ZONE zone.name)::date AS today
		FROM projects LEFT JOIN work_locations ON work_locations.id = projects.work_location_id,
			LATERAL (SELECT coalesce(work_locations.time_zone, ?)) AS zone (name)
		WHERE projects.firm_id = ?) AS project`, db.NowFunc(), caller.FirmZone.String(), caller.FirmID)
}

// whereReadable is a scope for a query that includes the table tasks.
func whereReadable(caller *access.Caller) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		db = db.Where("tasks.firm_id = ?", caller.FirmID)
		if caller.Can(api.PermissionManageTasks) {
			return db
		}
		return db.Where("tasks.assignee_id = ? OR tasks.project_id = ANY (ARRAY(SELECT project_id FROM assignments WHERE employee_id = ?))",
			caller.EmployeeID, caller.EmployeeID)
	}
}

func selectReadable(db *gorm.DB, caller *access.Caller) *gorm.DB {
	return withProjects(db, caller).
		Select(`tasks.id, tasks.project_id, tasks.assignee_id, tasks.title, tasks.description, tasks.due_date, tasks.estimate_hours,
			tasks.percent, tasks.status, tasks.updated_at, tasks.sort_key, project.name AS project_name, project.code AS project_code, project.time_zone,
			assignee.full_name AS assignee_name, ` + overdueCondition + " IS TRUE AS overdue").
		Joins("JOIN tasks ON tasks.project_id = project.id LEFT JOIN employees assignee ON assignee.id = tasks.assignee_id").
		Scopes(whereReadable(caller))
}

func findRow(db *gorm.DB, caller *access.Caller, id uuid.UUID) (taskRow, error) {
	var row taskRow
	err := selectReadable(db, caller).Where("tasks.id = ?", id).Take(&row).Error
	return row, database.MapNotFound(err, "task", id)
}

// lockTask returns a readable task, which no other transaction changes until tx ends.
func lockTask(tx *gorm.DB, caller *access.Caller, id uuid.UUID) (model.Task, error) {
	var task model.Task
	err := tx.Clauses(database.ForUpdate).Scopes(whereReadable(caller)).Where("tasks.id = ?", id).Take(&task).Error
	return task, database.MapNotFound(err, "task", id)
}

func (r taskRow) toAPI() api.Task {
	return api.Task{
		ID: r.ID, ProjectID: r.ProjectID, ProjectName: r.ProjectName, ProjectCode: r.ProjectCode, TimeZone: r.TimeZone,
		AssigneeID: r.AssigneeID, AssigneeName: r.AssigneeName,
		Title: r.Title, Description: r.Description,
		DueDate: r.DueDate, EstimateHours: r.EstimateHours,
		Percent: r.Percent, Status: api.TaskStatus(r.Status), Overdue: r.Overdue, UpdatedAt: r.UpdatedAt,
	}
}
