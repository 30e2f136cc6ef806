package project

import (
	"context"
	"fmt"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
)

const defaultWeekCount = 26

// performanceSQL reads stored totals alone, so its cost does not grow with the entries. The limit
// is a literal because PostgreSQL plans the statement anew on every call when it is a parameter.
// LIMIT 1 keeps the lookup of a few employees from becoming a scan of all of them.
const performanceSQL = `
	SELECT projects.status, projects.budget_hours,
		coalesce(totals.used_hours, 0) AS used_hours,
		coalesce(totals.pending_hours, 0) AS pending_hours,
		coalesce(totals.billable_hours, 0) AS billable_hours,
		(SELECT coalesce(json_agg(weeks ORDER BY "weekStart"), '[]') FROM (
			SELECT week_start AS "weekStart", used_hours AS "usedHours", pending_hours AS "pendingHours"
			FROM project_week_totals WHERE project_id = projects.id AND (used_hours > 0 OR pending_hours > 0)
			ORDER BY week_start DESC LIMIT %d) weeks) AS weeks,
		(SELECT coalesce(json_agg(people), '[]') FROM (
			SELECT employee_id AS "employeeId", full_name AS "employeeName", used_hours AS "usedHours", pending_hours AS "pendingHours"
			FROM project_employee_totals, LATERAL (SELECT full_name, sort_name FROM employees WHERE id = employee_id LIMIT 1) employee
			WHERE project_id = projects.id AND (used_hours > 0 OR pending_hours > 0)
			ORDER BY used_hours DESC, pending_hours DESC, sort_name) people) AS employees
	FROM projects LEFT JOIN project_totals totals ON totals.project_id = projects.id
	WHERE projects.firm_id = ? AND projects.id = ?`

type performanceRow struct {
	Status        string
	BudgetHours   *hours.Amount
	UsedHours     hours.Amount
	PendingHours  hours.Amount
	BillableHours hours.Amount
	Weeks         []api.ProjectWeekHours     `gorm:"serializer:json"`
	Employees     []api.ProjectEmployeeHours `gorm:"serializer:json"`
}

// GetProjectPerformance returns a project's hours against its budget, by week and by employee.
func (h *Handler) GetProjectPerformance(ctx context.Context, request api.GetProjectPerformanceRequestObject) (api.GetProjectPerformanceResponseObject, error) {
	caller := access.GetCaller(ctx)
	weekCount := optional.ValueOr(request.Params.WeekCount, defaultWeekCount)
	var row performanceRow
	result := h.DB.WithContext(ctx).Raw(fmt.Sprintf(performanceSQL, weekCount), caller.FirmID, request.ID).Find(&row)
	if result.Error != nil {
		return nil, result.Error
	}
	if result.RowsAffected == 0 {
		return nil, problem.NotFound("project", request.ID)
	}

	current := usage{budget: row.BudgetHours, used: row.UsedHours}
	return api.GetProjectPerformance200JSONResponse{
		BudgetHours: row.BudgetHours, UsedHours: row.UsedHours, PendingHours: row.PendingHours,
		UsagePercent: current.getPercent(), UsageLevel: current.getLevel(),
		BillableHours: row.BillableHours, BillablePercent: calculatePercent(row.BillableHours, row.UsedHours),
		Forecast: forecastBudget(row, caller.FirmDate(h.Now())), Weeks: row.Weeks, Employees: row.Employees,
	}, nil
}
