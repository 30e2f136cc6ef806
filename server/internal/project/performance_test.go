package project_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func TestPerformanceSeparatesUsedFromPendingHours(t *testing.T) {
	firm := newFirm(t)
	addApprovedWeek(firm, firm.Employee, "2026-12-28", 10*hours.One)
	addApprovedWeek(firm, firm.Colleague, servertest.LastWeek, 32*hours.One)
	addSubmittedWeek(firm, firm.Employee, servertest.LastWeek, 7*hours.One+hours.Half)
	firm.AddEntry(firm.Employee, firm.Project, servertest.Today, 8*hours.One)

	performance := getPerformance(firm)

	assert.Equal(t, 42*hours.One, performance.UsedHours)
	assert.Equal(t, 7*hours.One+hours.Half, performance.PendingHours)
	assert.Equal(t, []api.ProjectWeekHours{
		{WeekStart: "2026-12-28", UsedHours: 10 * hours.One},
		{WeekStart: servertest.LastWeek, UsedHours: 32 * hours.One, PendingHours: 7*hours.One + hours.Half},
	}, performance.Weeks)
	assert.Equal(t, []api.ProjectEmployeeHours{
		{EmployeeID: firm.Colleague.ID, EmployeeName: "Elena Rossi", UsedHours: 32 * hours.One},
		{EmployeeID: firm.Employee.ID, EmployeeName: "Jonas Okafor", UsedHours: 10 * hours.One, PendingHours: 7*hours.One + hours.Half},
	}, performance.Employees)
}

func TestRejectedHoursLeaveThePerformance(t *testing.T) {
	firm := newFirm(t)

	firm.RejectReport(addSubmittedWeek(firm, firm.Employee, servertest.LastWeek, 40*hours.One), "Wrong project")

	performance := getPerformance(firm)
	assert.Zero(t, performance.UsedHours+performance.PendingHours)
	assert.Empty(t, performance.Weeks)
	assert.Empty(t, performance.Employees)
}

func TestReportCountsTowardEachOfItsProjects(t *testing.T) {
	firm := newFirm(t)
	other := firm.AddProject("HB-110")
	firm.Assign(firm.Employee, other)
	firm.AddEntry(firm.Employee, other, servertest.LastWeek.AddDays(6), 3*hours.One)

	addApprovedWeek(firm, firm.Employee, servertest.LastWeek, 5*hours.One)

	items := listProjects(firm.Manager, "").Items
	assert.Equal(t, []hours.Amount{3 * hours.One, 5 * hours.One}, []hours.Amount{*items[0].UsedHours, *items[1].UsedHours})
}

func TestUsageLevelIsJudgedBeforeRounding(t *testing.T) {
	firm := newFirm(t)
	firm.Server.Exec("INSERT INTO project_totals VALUES (?, 0, 500, 0)", firm.Project.ID)

	for _, sample := range []struct {
		used, budget    string
		expectedPercent float64
		expectedLevel   api.ProjectUsageLevel
	}{
		{"79.75", "100", 79.75, api.ProjectUsageLevelNormal},
		{"80", "100", 80, api.ProjectUsageLevelWarning},
		{"100", "100", 100, api.ProjectUsageLevelWarning},
		{"100.25", "100", 100.25, api.ProjectUsageLevelExceeded},
		{"79999.75", "100000", 80, api.ProjectUsageLevelNormal},
		{"100000.25", "100000", 100, api.ProjectUsageLevelExceeded},
	} {
		firm.Server.Exec("UPDATE project_totals SET used_hours = ?", sample.used)
		firm.Server.Exec("UPDATE projects SET budget_hours = ?", sample.budget)

		performance := getPerformance(firm)

		assert.Equal(t, sample.expectedLevel, performance.UsageLevel, sample.used)
		assert.Equal(t, sample.expectedPercent, *performance.UsagePercent, sample.used)
	}
}

func TestProjectWithoutABudgetShowsHoursAlone(t *testing.T) {
	firm := newFirm(t)
	updateProject(firm, firm.Project.ID, servertest.JSON{"budgetHours": nil})
	addApprovedWeek(firm, firm.Employee, servertest.LastWeek, 120*hours.One)

	performance := getPerformance(firm)

	assert.Nil(t, performance.UsagePercent)
	assert.Equal(t, api.ProjectUsageLevelNormal, performance.UsageLevel)
	assert.Equal(t, api.ProjectForecastStatusNone, performance.Forecast.Status)
}

func TestBillableShareIsThatOfTheApprovedHours(t *testing.T) {
	firm := newFirm(t)
	training := servertest.NewEntryBody(firm.Project, servertest.LastWeek.AddDays(4), 2*hours.One)
	training["billable"] = false
	firm.Employee.Post("/time-entries", training).Expect(http.StatusCreated)
	addApprovedWeek(firm, firm.Employee, servertest.LastWeek, 6*hours.One)
	addSubmittedWeek(firm, firm.Colleague, servertest.LastWeek, 40*hours.One)

	performance := getPerformance(firm)

	assert.Equal(t, 6*hours.One, performance.BillableHours)
	assert.Equal(t, 75.0, *performance.BillablePercent)
}

func TestWeekCountKeepsTheLatestWeeks(t *testing.T) {
	firm := newFirm(t)
	firm.Server.Exec("INSERT INTO project_week_totals SELECT ?, date '2027-01-04' - 7 * age, 8, 0 FROM generate_series(0, 39) age", firm.Project.ID)

	response := firm.Manager.Get(getPath(firm.Project.ID) + "/performance?weekCount=8")

	weeks := servertest.Decode[api.ProjectPerformance](response, http.StatusOK).Weeks
	assert.Len(t, weeks, 8)
	assert.Equal(t, servertest.LastWeek, weeks[7].WeekStart)
}
