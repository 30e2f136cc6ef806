package billing

import (
	"context"

	"github.com/google/uuid"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/pagination"
)

type unbilledRow struct {
	ClientCompanyID     uuid.UUID
	Name, SortName      string
	TotalHours          hours.Amount
	UnratedHours        hours.Amount
	TotalAmount         string
	FirstDate, LastDate calendar.Date
}

var unbilledOrder = pagination.Order[unbilledRow]{
	Columns: []string{"client.sort_name", "client.id"},
	GetKey:  func(row *unbilledRow) []any { return []any{&row.SortName, &row.ClientCompanyID} },
}

// ListUnbilledHours returns, per client, the approved billable hours that are on no timesheet.
func (h *Handler) ListUnbilledHours(ctx context.Context, request api.ListUnbilledHoursRequestObject) (api.ListUnbilledHoursResponseObject, error) {
	caller, db := access.GetCaller(ctx), h.DB.WithContext(ctx)
	if err := h.refreshUnbilledTotals(ctx, caller); err != nil {
		return nil, err
	}
	totals := db.Table("unbilled_totals").Joins("JOIN projects ON projects.id = project_id").
		Select(`client_company_id, min(first_date) AS first_date, max(last_date) AS last_date, sum(total_hours) AS total_hours,
			sum(unrated_hours) AS unrated_hours, round(sum(total_amount), ?) AS total_amount`, getDecimalCount(caller.FirmCurrency)).
		Where("firm_id = ? AND line_count > 0", caller.FirmID).Group("client_company_id")
	query := db.Table("(?) total", totals).
		Joins("JOIN client_companies client ON client.id = total.client_company_id").
		Select("total.*, client.name, client.sort_name")
	page, err := pagination.Fetch(query, unbilledOrder, request.Params.Limit, request.Params.Cursor)
	items := pagination.MapRows(page.Rows, func(row unbilledRow) api.UnbilledHours {
		return api.UnbilledHours{
			ClientCompanyID: row.ClientCompanyID, ClientName: row.Name, Hours: row.TotalHours, UnratedHours: row.UnratedHours,
			Amount: row.TotalAmount, FirstDate: row.FirstDate, LastDate: row.LastDate,
		}
	})
	return api.ListUnbilledHours200JSONResponse{Items: items, NextCursor: page.NextCursor, Currency: caller.FirmCurrency}, err
}
