package project

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/pagination"
)

// projectRow is a project with the names and totals that a response shows.
type projectRow struct {
	model.Project
	ClientCompanyName string
	WorkLocationName  *string
	UsedHours         hours.Amount
	PendingHours      hours.Amount
}

var orderByName = pagination.Order[projectRow]{
	Columns: []string{"projects.sort_name", "projects.id"},
	GetKey:  func(row *projectRow) []any { return []any{&row.SortName, &row.ID} },
}

// ListProjects returns a page of the projects that the caller may read.
func (h *Handler) ListProjects(ctx context.Context, request api.ListProjectsRequestObject) (api.ListProjectsResponseObject, error) {
	caller, params := access.GetCaller(ctx), request.Params
	query := selectReadable(h.DB.WithContext(ctx), caller).Scopes(
		database.WhereSet("lower(projects.code) = lower(?)", params.Code),
		database.WhereSet("lower(projects.name) = lower(?)", params.Name),
		database.WhereSet("coalesce(projects.end_date, 'infinity') >= ?", params.From),
		database.WhereSet("projects.start_date <= ?", params.To),
		database.WhereSet("projects.status = ?", params.Status),
		database.WhereSet("projects.client_company_id = ?", params.ClientCompanyID),
		database.WhereSet("projects.work_location_id = ?", params.WorkLocationID),
		database.Search(params.Search, "projects.name", "projects.code", "client_companies.name"),
	)
	page, err := pagination.Fetch(query, orderByName, params.Limit, params.Cursor)
	includesUsage := canReadUsage(caller)
	items := pagination.MapRows(page.Rows, func(row projectRow) api.Project { return row.toAPI(includesUsage) })
	return api.ListProjects200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

// GetProject returns one project that the caller may read.
func (h *Handler) GetProject(ctx context.Context, request api.GetProjectRequestObject) (api.GetProjectResponseObject, error) {
	result, err := findReadable(h.DB.WithContext(ctx), access.GetCaller(ctx), request.ID)
	return api.GetProject200JSONResponse{ProjectResultJSONResponse: result}, err
}

func selectReadable(db *gorm.DB, caller *access.Caller) *gorm.DB {
	query := db.Table("projects").
		Select(`projects.*, client_companies.name AS client_company_name, work_locations.name AS work_location_name,
			coalesce(project_totals.used_hours, 0) AS used_hours, coalesce(project_totals.pending_hours, 0) AS pending_hours`).
		Joins(`JOIN client_companies ON client_companies.id = projects.client_company_id
			LEFT JOIN work_locations ON work_locations.id = projects.work_location_id
			LEFT JOIN project_totals ON project_totals.project_id = projects.id`).
		Where("projects.firm_id = ?", caller.FirmID)
	if caller.Can(api.PermissionReadFirmRecords) {
		return query
	}
	return query.Where("projects.id IN (SELECT project_id FROM assignments WHERE employee_id = ?)", caller.EmployeeID)
}

func findReadable(db *gorm.DB, caller *access.Caller, id uuid.UUID) (api.ProjectResultJSONResponse, error) {
	var row projectRow
	err := selectReadable(db, caller).Where("projects.id = ?", id).Take(&row).Error
	return api.ProjectResultJSONResponse(row.toAPI(canReadUsage(caller))), database.MapNotFound(err, "project", id)
}

// canReadUsage is false for an employee, since a project's totals reveal their colleagues' hours.
func canReadUsage(caller *access.Caller) bool {
	return caller.Can(api.PermissionReadFirmRecords)
}

func (r projectRow) toAPI(includesUsage bool) api.Project {
	result := api.Project{
		ID: r.ID, FirmID: r.FirmID, Code: r.Code, Name: r.Name, Status: api.ProjectStatus(r.Status),
		ClientCompanyID: r.ClientCompanyID, ClientCompanyName: r.ClientCompanyName,
		WorkLocationID: r.WorkLocationID, WorkLocationName: r.WorkLocationName,
		StartDate: r.StartDate, EndDate: r.EndDate,
		BudgetHours: r.BudgetHours, PurchaseOrderNumber: r.PurchaseOrderNumber,
	}
	if includesUsage {
		current := usage{budget: r.BudgetHours, used: r.UsedHours}
		result.UsedHours, result.PendingHours = new(r.UsedHours), new(r.PendingHours)
		result.UsagePercent, result.UsageLevel = optional.ToNullable(current.getPercent()), new(current.getLevel())
	}
	return result
}
