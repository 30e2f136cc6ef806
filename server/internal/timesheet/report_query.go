package timesheet

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
)

const reportResource = "time report"

// ReportRow is a report with its owner's name and approver, and the name of whoever decided it.
type ReportRow struct {
	model.TimeReport
	EmployeeName  string
	ApproverID    *uuid.UUID
	DecidedByName *string
}

// ToAPI returns the report as the contract describes it.
func (r ReportRow) ToAPI() api.TimeReport {
	return api.TimeReport{
		ID:            r.ID,
		EmployeeID:    r.EmployeeID,
		EmployeeName:  r.EmployeeName,
		WeekStart:     r.WeekStart,
		Status:        api.TimeReportStatus(r.Status),
		Version:       r.Version,
		TotalHours:    r.TotalHours,
		SubmittedAt:   r.SubmittedAt,
		DecidedBy:     r.DecidedBy,
		DecidedByName: r.DecidedByName,
		DecidedAt:     r.DecidedAt,
		Comment:       r.Comment,
	}
}

// SelectReports reads ReportRows from time_reports, joined to employees as owner and decider. The
// caller adds the visibility scope.
func SelectReports(db *gorm.DB) *gorm.DB {
	return db.Table("time_reports").
		Select("time_reports.*, owner.full_name AS employee_name, owner.approver_id, decider.full_name AS decided_by_name").
		Joins("JOIN employees owner ON owner.id = time_reports.employee_id").
		Joins("LEFT JOIN employees decider ON decider.id = time_reports.decided_by")
}

// FindReport returns a report that the caller may read, or a 404. db may carry database.ForUpdate.
func FindReport(db *gorm.DB, caller *access.Caller, id uuid.UUID) (ReportRow, error) {
	var row ReportRow
	err := SelectReports(db).Scopes(caller.ReadableTimeRecords("time_reports")).Where("time_reports.id = ?", id).Take(&row).Error
	return row, database.MapNotFound(err, reportResource, id)
}

var reportOrder = pagination.Order[ReportRow]{
	Columns:    []string{"time_reports.week_start", "time_reports.id"},
	Descending: true,
	GetKey:     func(row *ReportRow) []any { return []any{&row.WeekStart, &row.ID} },
}

// ListTimeReports returns a page of the reports that the caller may read.
func (h *Handler) ListTimeReports(ctx context.Context, request api.ListTimeReportsRequestObject) (api.ListTimeReportsResponseObject, error) {
	filter := request.Params
	if filter.From != nil {
		filter.From = new(filter.From.WeekStart())
	}
	caller := access.GetCaller(ctx)
	search := PeopleSearch{
		FirmID: caller.FirmID, Text: filter.Search, FoldedColumns: []string{"sort_name"}, Condition: "time_reports.employee_id = ANY (@ids)",
	}
	page, err := search.FetchReports(h.DB.WithContext(ctx), func(reports *gorm.DB) (pagination.Page[ReportRow], error) {
		query := reports.Scopes(
			caller.ReadableTimeRecords("time_reports"),
			database.WhereSet("time_reports.employee_id = ?", filter.EmployeeID),
			database.WhereSet("time_reports.status = ?", filter.Status),
			database.WhereSet("time_reports.decided_by = ?", filter.DecidedBy),
			database.WhereSet("time_reports.week_start = ?", filter.WeekStart),
			database.WhereSet("time_reports.week_start >= ?", filter.From),
			database.WhereSet("time_reports.week_start <= ?", filter.To),
		)
		return pagination.Fetch(query, reportOrder, filter.Limit, filter.Cursor)
	})
	return api.ListTimeReports200JSONResponse{Items: pagination.MapRows(page.Rows, ReportRow.ToAPI), NextCursor: page.NextCursor}, err
}
