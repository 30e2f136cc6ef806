package assignment

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/pagination"
)

// assignmentRow is an assignment with the names that a response shows.
type assignmentRow struct {
	model.Assignment
	ProjectName      string
	ProjectCode      string
	EmployeeName     string
	EmployeeSortName string
	WorkPeriodName   string
}

var orderByEmployee = pagination.Order[assignmentRow]{
	Columns: []string{"employees.sort_name", "assignments.start_date", "assignments.id"},
	GetKey:  func(row *assignmentRow) []any { return []any{&row.EmployeeSortName, &row.StartDate, &row.ID} },
}

// ListAssignments returns a page of the assignments that the caller may read.
func (h *Handler) ListAssignments(ctx context.Context, request api.ListAssignmentsRequestObject) (api.ListAssignmentsResponseObject, error) {
	caller, params := access.GetCaller(ctx), request.Params
	query := selectReadable(h.DB.WithContext(ctx), caller).Scopes(
		database.WhereSet("assignments.project_id = ?", params.ProjectID),
		database.WhereSet("assignments.employee_id = ?", params.EmployeeID),
		database.WhereSet("assignments.work_period_id = ?", params.WorkPeriodID),
		database.WhereSet("lower(assignments.role) = lower(?)", params.Role),
		database.WhereSet("least(assignments.end_date, projects.end_date, 'infinity') >= ?", params.From),
		database.WhereSet("assignments.start_date <= ?", params.To),
		database.Search(params.Search, "employees.full_name", "assignments.role", "projects.name", "projects.code"),
	)
	page, err := pagination.Fetch(query, orderByEmployee, params.Limit, params.Cursor)
	return api.ListAssignments200JSONResponse{Items: convertRows(caller, page.Rows), NextCursor: page.NextCursor}, err
}

// GetAssignment returns one assignment that the caller may read.
func (h *Handler) GetAssignment(ctx context.Context, request api.GetAssignmentRequestObject) (api.GetAssignmentResponseObject, error) {
	result, err := findReadable(h.DB.WithContext(ctx), access.GetCaller(ctx), request.ID)
	return api.GetAssignment200JSONResponse{AssignmentResultJSONResponse: result}, err
}

func selectReadable(db *gorm.DB, caller *access.Caller) *gorm.DB {
	query := db.Table("assignments").
		Select(`assignments.*, projects.name AS project_name, projects.code AS project_code,
			employees.full_name AS employee_name, employees.sort_name AS employee_sort_name, work_periods.name AS work_period_name`).
		Joins(`JOIN employees ON employees.firm_id = assignments.firm_id AND employees.id = assignments.employee_id
			JOIN projects ON projects.id = assignments.project_id
			JOIN work_periods ON work_periods.id = assignments.work_period_id`).
		Where("assignments.firm_id = ?", caller.FirmID)
	if caller.Can(api.PermissionReadFirmRecords) {
		return query
	}
	return query.Where("assignments.employee_id = ?", caller.EmployeeID)
}

func findReadable(db *gorm.DB, caller *access.Caller, id uuid.UUID) (api.AssignmentResultJSONResponse, error) {
	var row assignmentRow
	err := selectReadable(db, caller).Where("assignments.id = ?", id).Take(&row).Error
	return api.AssignmentResultJSONResponse(row.toAPI(caller)), database.MapNotFound(err, "assignment", id)
}

func convertRows(caller *access.Caller, rows []assignmentRow) []api.Assignment {
	return pagination.MapRows(rows, func(row assignmentRow) api.Assignment { return row.toAPI(caller) })
}

func (r assignmentRow) toAPI(caller *access.Caller) api.Assignment {
	result := api.Assignment{
		ID: r.ID, ProjectID: r.ProjectID, ProjectName: r.ProjectName, ProjectCode: r.ProjectCode,
		EmployeeID: r.EmployeeID, EmployeeName: r.EmployeeName, StartDate: r.StartDate, EndDate: r.EndDate,
		Role: r.Role, WorkPeriodID: r.WorkPeriodID, WorkPeriodName: r.WorkPeriodName,
	}
	if caller.Can(api.PermissionManageBilling) {
		result.HourlyRate = optional.ToNullable(r.HourlyRate)
	}
	return result
}
