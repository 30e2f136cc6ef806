package approval

import (
	"context"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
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
	query := timesheet.SelectReports(h.DB.WithContext(ctx)).Where("time_reports.decided_at IS NOT NULL").Scopes(
		access.GetCaller(ctx).DecidableTimeRecords("time_reports"),
		database.Search(request.Params.Search, "owner.full_name", "owner.employee_no", "decider.full_name"),
	)
	page, err := pagination.Fetch(query, decidedOrder, request.Params.Limit, request.Params.Cursor)
	return api.ListDecidedReports200JSONResponse{Items: pagination.MapRows(page.Rows, timesheet.ReportRow.ToAPI), NextCursor: page.NextCursor}, err
}
