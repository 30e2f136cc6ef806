package project

import (
	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
)

const (
	paceWeekCount = 4
	paceDayCount  = 7 * paceWeekCount
	// maxForecastDayCount is about ten years. A later date tells a manager nothing.
	maxForecastDayCount = 3653
)

// forecastBudget projects, from today, the day on which the budget runs out at the pace of the
// last complete weeks. Pending hours count as spent.
func forecastBudget(row performanceRow, today calendar.Date) api.ProjectForecast {
	if row.BudgetHours == nil || row.Status == model.ProjectClosed {
		return api.ProjectForecast{Status: api.ProjectForecastStatusNone}
	}
	remainingHours := *row.BudgetHours - row.UsedHours - row.PendingHours
	if remainingHours <= 0 {
		return api.ProjectForecast{Status: api.ProjectForecastStatusExhausted}
	}
	currentWeekStart := today.WeekStart()
	paceStart := currentWeekStart.AddDays(-paceDayCount)
	if len(row.Weeks) == 0 || row.Weeks[0].WeekStart > paceStart {
		return api.ProjectForecast{Status: api.ProjectForecastStatusInsufficientHistory}
	}

	var paceHours hours.Amount
	for _, week := range row.Weeks {
		if week.WeekStart >= paceStart && week.WeekStart < currentWeekStart {
			paceHours += week.UsedHours + week.PendingHours
		}
	}
	if remainingHours*paceDayCount > paceHours*maxForecastDayCount {
		return api.ProjectForecast{Status: api.ProjectForecastStatusNone}
	}
	remainingDayCount := int(remainingHours * paceDayCount / paceHours)
	return api.ProjectForecast{
		Status:         api.ProjectForecastStatusProjected,
		ExhaustionDate: new(today.AddDays(remainingDayCount)),
		WeeklyHours:    new(paceHours / paceWeekCount),
	}
}
