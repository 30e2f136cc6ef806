package payroll_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/servertest"
)

const (
	lastWeek = "from=2027-01-04&to=2027-01-10"
	monday   = servertest.LastWeek
)

func getPage(firm *servertest.Firm, query string) api.PayrollPage {
	return servertest.Decode[api.PayrollPage](firm.HR.Get("/payroll-summary?"+query), http.StatusOK)
}

func listNames(page api.PayrollPage) []string {
	return pagination.MapRows(page.Items, func(row api.PayrollRow) string { return row.EmployeeName })
}

// getEmployeeRow returns the row of the firm's Employee.
func getEmployeeRow(t *testing.T, firm *servertest.Firm, dates string) api.PayrollRow {
	t.Helper()
	rows := getPage(firm, dates+"&search="+url.QueryEscape(firm.Employee.EmployeeNo)).Items
	require.Len(t, rows, 1)
	return rows[0]
}

func addHoliday(firm *servertest.Firm, date calendar.Date) {
	firm.Server.Insert(&model.Holiday{ID: model.NewID(), FirmID: firm.ID, Date: date, Name: "Epiphany"})
}

func deactivateEmployee(firm *servertest.Firm, lastDay calendar.Date) {
	firm.Server.Exec("UPDATE employees SET active = false, deactivated_on = ? WHERE id = ?", lastDay, firm.Employee.ID)
}

func TestHoursAreSplitByTheStatusOfTheirWeek(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.ApproveReport(firm.AddReport(firm.Employee, "2026-12-21", 8*hours.One, hours.Quarter))
	firm.RejectReport(firm.AddReport(firm.Employee, "2026-12-28", 2*hours.One), "Wrong project")
	firm.AddReport(firm.Employee, monday, 4*hours.One)
	firm.AddEntry(firm.Employee, firm.Project, servertest.Today, hours.One)

	row := getEmployeeRow(t, firm, "from=2026-12-01&to=2027-01-31")

	assert.Equal(t, 8*hours.One+hours.Quarter, row.ApprovedHours)
	assert.Equal(t, 4*hours.One, row.PendingHours)
	assert.Equal(t, 3*hours.One, row.UnsubmittedHours)
}

func TestAMonthThatEndsMidWeekTakesOnlyItsOwnDays(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddReport(firm.Employee, "2026-12-28", hours.One, hours.One, hours.One, hours.One, 7*hours.One)

	assert.Equal(t, 4*hours.One, getEmployeeRow(t, firm, "from=2026-12-01&to=2026-12-31").PendingHours)
	assert.Equal(t, 7*hours.One, getEmployeeRow(t, firm, "from=2027-01-01&to=2027-01-31").PendingHours)
}

func TestAShortDayDoesNotOffsetHoursAboveTarget(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddReport(firm.Employee, monday, 10*hours.One, 6*hours.One, 8*hours.One+hours.Quarter)

	assert.Equal(t, 2*hours.One+hours.Quarter, getEmployeeRow(t, firm, lastWeek).AboveTargetHours)
}

func TestProjectsOfOneDayShareItsTarget(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	secondProject := firm.AddProject("HB-110")
	firm.Assign(firm.Employee, secondProject)
	firm.AddEntry(firm.Employee, firm.Project, monday, 5*hours.One)
	firm.AddEntry(firm.Employee, secondProject, monday, 5*hours.One)

	assert.Equal(t, 2*hours.One, getEmployeeRow(t, firm, lastWeek).AboveTargetHours)
}

func TestAnHourCountsInOneKindOfExtraHours(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	wednesday, friday, saturday, sunday := monday.AddDays(2), monday.AddDays(4), monday.AddDays(5), monday.AddDays(6)
	for date, amount := range map[calendar.Date]hours.Amount{wednesday: 9, friday: 1, saturday: 2, sunday: 4} {
		firm.AddEntry(firm.Employee, firm.Project, date, amount*hours.One)
	}
	addHoliday(firm, wednesday)
	addHoliday(firm, sunday)
	firm.AddLeave(firm.Employee, model.LeaveApproved, friday, friday)

	row := getEmployeeRow(t, firm, lastWeek)

	assert.Equal(t, 13*hours.One, row.HolidayHours)
	assert.Equal(t, 3*hours.One, row.NonWorkingDayHours)
	assert.Zero(t, row.AboveTargetHours)
}

func TestALocalHolidayCountsOnlyHoursAtItsLocation(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	remoteProject := firm.AddProject("HB-110")
	firm.Server.Exec("UPDATE projects SET work_location_id = NULL WHERE id = ?", remoteProject.ID)
	firm.Assign(firm.Employee, remoteProject)
	firm.Server.Insert(&model.Holiday{ID: model.NewID(), FirmID: firm.ID, Date: monday, Name: "Site day", WorkLocationID: &firm.WorkLocation.ID})
	firm.AddEntry(firm.Employee, firm.Project, monday, 3*hours.One)
	firm.AddEntry(firm.Employee, remoteProject, monday, 8*hours.One)

	row := getEmployeeRow(t, firm, lastWeek)

	assert.Equal(t, 3*hours.One, row.HolidayHours)
	assert.Zero(t, row.AboveTargetHours)
}

func TestHolidaysAndLeaveHaveNoTarget(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	addHoliday(firm, monday)
	firm.AddLeave(firm.Employee, model.LeaveApproved, monday.AddDays(1), monday.AddDays(1))

	assert.Equal(t, 24*hours.One, getEmployeeRow(t, firm, lastWeek).TargetHours)
}

func TestLeaveCountsApprovedWorkingDaysOfThePeriodByKind(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	addHoliday(firm, "2027-01-06")
	firm.AddLeave(firm.Employee, model.LeaveApproved, "2026-12-28", "2027-01-10")
	firm.AddLeave(firm.Employee, model.LeavePending, "2027-01-25", "2027-01-26")
	sick := firm.AddLeave(firm.Employee, model.LeaveApproved, "2027-01-11", "2027-01-12")
	other := firm.AddLeave(firm.Employee, model.LeaveApproved, "2027-01-13", "2027-01-13")
	firm.Server.Exec("UPDATE leave_requests SET kind = 'sick' WHERE id = ?", sick.ID)
	firm.Server.Exec("UPDATE leave_requests SET kind = 'other' WHERE id = ?", other.ID)

	row := getEmployeeRow(t, firm, "from=2027-01-01&to=2027-01-31")

	assert.Equal(t, api.PayrollLeaveDays{Vacation: 5, Sick: 2, Other: 1}, row.LeaveDays)
}

func TestALeaverKeepsUnsubmittedHoursAndATargetUntilTheLastDay(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddEntry(firm.Employee, firm.Project, monday, 8*hours.One)
	deactivateEmployee(firm, monday.AddDays(1))

	row := getEmployeeRow(t, firm, lastWeek)

	assert.Equal(t, 8*hours.One, row.UnsubmittedHours)
	assert.Equal(t, 16*hours.One, row.TargetHours)
	assert.Equal(t, monday.AddDays(1), *row.DeactivatedOn)
}

func TestPeopleNotEmployedInThePeriodAreLeftOut(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	deactivateEmployee(firm, monday.AddDays(-1))
	firm.Server.Exec("UPDATE employees SET hire_date = ? WHERE id = ?", servertest.ThisWeek, firm.Colleague.ID)

	assert.Equal(t, []string{"Ana Ribeiro", "Helen Brandt", "Marta Keller", "Priya Nair"}, listNames(getPage(firm, lastWeek)))
}

func TestHoursDatedAfterTheLastDayAreStillListed(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddEntry(firm.Employee, firm.Project, monday, 8*hours.One)
	deactivateEmployee(firm, monday.AddDays(-1))

	assert.Equal(t, 8*hours.One, getEmployeeRow(t, firm, lastWeek).UnsubmittedHours)
}

func TestPagesListEachEmployeeOfTheFirmOnce(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	otherFirm := firm.Server.NewFirm()
	otherFirm.AddEntry(otherFirm.Employee, otherFirm.Project, monday, hours.One)

	first := getPage(firm, lastWeek+"&limit=4")
	second := getPage(firm, lastWeek+"&limit=4&cursor="+*first.NextCursor)

	assert.Equal(t, []string{"Ana Ribeiro", "Elena Rossi", "Helen Brandt", "Jonas Okafor"}, listNames(first))
	assert.Equal(t, []string{"Marta Keller", "Priya Nair"}, listNames(second))
}

func TestSearchIgnoresCaseAndAccents(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddPerson("Linh Nguyễn")

	assert.Equal(t, []string{"Linh Nguyễn"}, listNames(getPage(firm, lastWeek+"&search=NGUYEN")))
	assert.Empty(t, getPage(firm, lastWeek+"&search=nobody").Items)
}

func TestAPeriodHasOneTo366Days(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	for _, path := range []string{"/payroll-summary?", "/payroll-summary/export?format=csv&"} {
		firm.HR.Get(path + "from=2026-01-01&to=2026-01-01").Expect(http.StatusOK)
		firm.HR.Get(path + "from=2026-01-01&to=2027-01-01").Expect(http.StatusOK)
		firm.HR.Get(path+"from=2026-01-01&to=2027-01-02").ExpectProblem(http.StatusUnprocessableEntity, "payroll_range_too_long")
		firm.HR.Get(path+"from=2026-01-02&to=2026-01-01").ExpectProblem(http.StatusUnprocessableEntity, "payroll_end_before_start")
	}
}

func TestDaysBetweenDeactivationAndReactivationHaveNoTarget(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	deactivateEmployee(firm, "2027-01-05")

	firm.HR.Patch("/employees/"+firm.Employee.ID.String(), servertest.JSON{"active": true}).Expect(http.StatusOK)

	// 4 and 5 January, and from today, Thursday 14 January.
	assert.Equal(t, 4*8*hours.One, getEmployeeRow(t, firm, "from=2027-01-04&to=2027-01-17").TargetHours)
}

func TestReactivationOnTheSameDayLosesNoTarget(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	deactivateEmployee(firm, servertest.Today)

	firm.HR.Patch("/employees/"+firm.Employee.ID.String(), servertest.JSON{"active": true}).Expect(http.StatusOK)

	assert.Equal(t, 5*8*hours.One, getEmployeeRow(t, firm, "from=2027-01-11&to=2027-01-17").TargetHours)
}
