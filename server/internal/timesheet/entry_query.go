package timesheet

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
)

const entryResource = "time entry"

// entryRow is an entry with the names that a screen shows.
type entryRow struct {
	model.TimeEntry
	ProjectCode string
	ProjectName string
}

func (r entryRow) toAPI() api.TimeEntry {
	return api.TimeEntry{
		ID:          r.ID,
		EmployeeID:  r.EmployeeID,
		ProjectID:   r.ProjectID,
		ProjectCode: r.ProjectCode,
		ProjectName: r.ProjectName,
		ReportID:    r.ReportID,
		WorkDate:    r.WorkDate,
		Hours:       r.Hours,
		Description: r.Description,
		Billable:    r.Billable,
		CreatedAt:   r.CreatedAt,
	}
}

var entryOrder = pagination.Order[entryRow]{
	Columns: []string{"entry.work_date", "entry.created_at", "entry.id"},
	GetKey:  func(row *entryRow) []any { return []any{&row.WorkDate, &row.CreatedAt, &row.ID} },
}

// ListTimeEntries returns a page of the entries that the caller may read.
func (h *Handler) ListTimeEntries(ctx context.Context, request api.ListTimeEntriesRequestObject) (api.ListTimeEntriesResponseObject, error) {
	filter := request.Params
	query := selectEntries(h.DB.WithContext(ctx), "time_entries").Scopes(
		access.GetCaller(ctx).ReadableTimeRecords("entry"),
		database.WhereSet("entry.employee_id = ?", filter.EmployeeID),
		database.WhereSet("entry.project_id = ?", filter.ProjectID),
		database.WhereSet("entry.report_id = ?", filter.ReportID),
		database.WhereSet("entry.work_date = ?", filter.WorkDate),
		// The subqueries hide the dates from the planner, so that PostgreSQL reuses one plan.
		database.WhereSet("entry.work_date >= (SELECT ?::date)", filter.From),
		database.WhereSet("entry.work_date <= (SELECT ?::date)", filter.To),
		database.WhereSet("entry.billable = ?", filter.Billable),
		database.Search(filter.Search, "entry.description"),
	)
	page, err := pagination.Fetch(query, entryOrder, filter.Limit, filter.Cursor)
	return api.ListTimeEntries200JSONResponse{Items: pagination.MapRows(page.Rows, entryRow.toAPI), NextCursor: page.NextCursor}, err
}

// GetTimeEntry returns an entry that the caller may read.
func (h *Handler) GetTimeEntry(ctx context.Context, request api.GetTimeEntryRequestObject) (api.GetTimeEntryResponseObject, error) {
	var row entryRow
	err := selectEntries(h.DB.WithContext(ctx), "time_entries").Scopes(access.GetCaller(ctx).ReadableTimeRecords("entry")).
		Where("entry.id = ?", request.ID).Take(&row).Error
	return api.GetTimeEntry200JSONResponse{TimeEntryJSONResponse: api.TimeEntryJSONResponse(row.toAPI())},
		database.MapNotFound(err, entryResource, request.ID)
}

// selectEntries reads entryRows from time_entries or deleted_time_entries, under the alias entry.
func selectEntries(db *gorm.DB, table string) *gorm.DB {
	return db.Table(table + " entry").
		Select("entry.*, project.code AS project_code, project.name AS project_name").
		Joins("JOIN projects project ON project.id = entry.project_id")
}

// findOwnEntry returns the caller's entry with id or, once it is deleted, its last state.
func findOwnEntry(db *gorm.DB, caller *access.Caller, id uuid.UUID) (row entryRow, isDeleted bool, err error) {
	isOwn := gorm.Expr("entry.id = ? AND entry.employee_id = ?", id, caller.EmployeeID)
	err = selectEntries(db, "time_entries").Where(isOwn).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		isDeleted = true
		err = selectEntries(db, "deleted_time_entries").Where(isOwn).Take(&row).Error
	}
	return row, isDeleted, database.MapNotFound(err, entryResource, id)
}

// selectOtherHours is a scalar subquery: the sum of the employee's other entries on the same date.
func selectOtherHours(entry model.TimeEntry) clause.Expr {
	return gorm.Expr("(SELECT coalesce(sum(hours), 0) FROM time_entries WHERE employee_id = ? AND work_date = ? AND id <> ?)",
		entry.EmployeeID, entry.WorkDate, entry.ID)
}
