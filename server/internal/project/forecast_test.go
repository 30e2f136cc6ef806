package project_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

// The four complete weeks before servertest.Today begin on 14 December.

func TestForecastUsesTheLastFourCompleteWeeksAndPendingHours(t *testing.T) {
	firm := newFirm(t)
	addApprovedWeek(firm, firm.Employee, "2026-12-07", 20*hours.One)
	addApprovedWeek(firm, firm.Employee, "2026-12-14", 16*hours.One)
	addSubmittedWeek(firm, firm.Employee, servertest.LastWeek, 12*hours.One)
	addSubmittedWeek(firm, firm.Employee, servertest.ThisWeek, 10*hours.One)

	forecast := getPerformance(firm).Forecast

	// 28 h in 28 days, and 42 h are left.
	assert.Equal(t, api.ProjectForecastStatusProjected, forecast.Status)
	assert.Equal(t, 7*hours.One, *forecast.WeeklyHours)
	assert.Equal(t, servertest.Today.AddDays(42), *forecast.ExhaustionDate)
}

func TestThreeWeeksOfHistoryGiveNoForecast(t *testing.T) {
	firm := newFirm(t)
	addApprovedWeek(firm, firm.Employee, "2026-12-21", 40*hours.One)

	forecast := getPerformance(firm).Forecast

	assert.Equal(t, api.ProjectForecastStatusInsufficientHistory, forecast.Status)
	assert.Nil(t, forecast.ExhaustionDate)
}

func TestPendingHoursCanExhaustTheBudget(t *testing.T) {
	firm := newFirm(t)
	addSubmittedWeek(firm, firm.Employee, servertest.LastWeek, 100*hours.One)

	assert.Equal(t, api.ProjectForecastStatusExhausted, getPerformance(firm).Forecast.Status)
}

func TestIdleProjectHasNoForecast(t *testing.T) {
	firm := newFirm(t)
	addApprovedWeek(firm, firm.Employee, "2026-12-07", 20*hours.One)

	assert.Equal(t, api.ProjectForecastStatusNone, getPerformance(firm).Forecast.Status)
}

func TestClosedProjectHasNoForecast(t *testing.T) {
	firm := newFirm(t)
	addApprovedWeek(firm, firm.Employee, "2026-12-14", 20*hours.One)

	updateProject(firm, firm.Project.ID, servertest.JSON{"status": "closed"})

	assert.Equal(t, api.ProjectForecastStatusNone, getPerformance(firm).Forecast.Status)
}
