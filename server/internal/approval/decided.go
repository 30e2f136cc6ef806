package approval

import (
	"context"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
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
	query := timesheet.SelectReports(db).Where("time_reports.decided_at IS NOT NULL").Scopes(caller.DecidableTimeRecords("time_reports"))
	if request.Params.Search != nil {
		// People are matched first, since each has a report for every week of employment.
		var personIDs []uuid.UUID
		err := db.Model(&model.Employee{}).Where("firm_id = ?", caller.FirmID).
			Scopes(database.Search(request.Params.Search, "full_name", "employee_no")).Pluck("id", &personIDs).Error
		if err != nil {
			return nil, err
		}
		query = query.Where("time_reports.employee_id = ANY (?) OR time_reports.decided_by = ANY (?)", pq.Array(personIDs), pq.Array(personIDs))
	}
	page, err := pagination.Fetch(query, decidedOrder, request.Params.Limit, request.Params.Cursor)
	return api.ListDecidedReports200JSONResponse{Items: pagination.MapRows(page.Rows, timesheet.ReportRow.ToAPI), NextCursor: page.NextCursor}, err
}
