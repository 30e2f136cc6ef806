package approval

import (
	"context"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/timesheet"
)

var decidedOrder = pagination.Order[timesheet.ReportRow]{
	Columns:    []string{"time_reports.decided_at", "time_reports.id"},
	Descending: true,
	GetKey:     func(row *timesheet.ReportRow) []any { return []any{&row.DecidedAt, &row.ID} },
}

// ListDecidedReports returns a page of approved and rejected reports, newest decision first.
func (h *Handler) ListDecidedReports(ctx context.Context, request api.ListDecidedReportsRequestObject) (api.ListDecidedReportsResponseObject, error) {
	caller, db := access.GetCaller(ctx), h.DB.WithContext(ctx)
	params := request.Params
	search := timesheet.PeopleSearch{
		FirmID: caller.FirmID, Text: params.Search, FoldedColumns: []string{"sort_name", "folded_number"},
		Condition: "time_reports.employee_id = ANY (@ids) OR time_reports.decided_by = ANY (@ids)",
	}
	page, err := search.FetchReports(db, func(reports *gorm.DB) (pagination.Page[timesheet.ReportRow], error) {
		query := reports.Where("time_reports.decided_at IS NOT NULL").Scopes(caller.DecidableTimeRecords("time_reports"))
		return pagination.Fetch(query, decidedOrder, params.Limit, params.Cursor)
	})
	return api.ListDecidedReports200JSONResponse{Items: pagination.MapRows(page.Rows, timesheet.ReportRow.ToAPI), NextCursor: page.NextCursor}, err
}
