package organization

import (
	"context"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
)

const summaryQuery = `
	SELECT
		(SELECT count(*) FROM employees WHERE firm_id = @firm AND active) AS employee_count,
		(SELECT count(*) FROM employees JOIN accounts ON accounts.id = account_id
			WHERE firm_id = @firm AND active AND password_hash IS NULL) AS invited_employee_count,
		(SELECT count(*) FROM client_companies WHERE firm_id = @firm AND active) AS client_company_count,
		(SELECT count(*) FROM work_locations WHERE firm_id = @firm) AS work_location_count,
		(SELECT count(*) FROM work_periods WHERE firm_id = @firm) AS work_period_count,
		(SELECT count(*) FROM holidays WHERE firm_id = @firm AND extract(year FROM date) = @year) AS holiday_count,
		(SELECT count(*) FROM projects WHERE firm_id = @firm) AS project_count,
		(SELECT count(*) FROM assignments JOIN projects ON projects.id = project_id
			WHERE projects.firm_id = @firm) AS assignment_count,
		(SELECT count(*) FROM deletion_requests WHERE firm_id = @firm AND status = 'open') AS open_deletion_request_count`

// GetAdminSummary counts the firm's records with one query.
func (h *Handler) GetAdminSummary(ctx context.Context, _ api.GetAdminSummaryRequestObject) (api.GetAdminSummaryResponseObject, error) {
	caller := access.GetCaller(ctx)
	arguments := map[string]any{"firm": caller.FirmID, "year": h.Now().In(caller.FirmZone).Year()}
	var summary api.AdminSummary
	err := h.DB.WithContext(ctx).Raw(summaryQuery, arguments).Scan(&summary).Error
	return api.GetAdminSummary200JSONResponse(summary), err
}
