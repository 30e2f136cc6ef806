package schedule_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/servertest"
)

func getBoard(firm *servertest.Firm, query string) api.ScheduleBoard {
	return servertest.Decode[api.ScheduleBoard](firm.Manager.Get("/schedule-board?"+query), http.StatusOK)
}

func getEmployeeRow(t *testing.T, firm *servertest.Firm) api.ScheduleBoardRow {
	t.Helper()
	rows := getBoard(firm, "search=jonas").Items
	require.Len(t, rows, 1)
	return rows[0]
}

func listNames(board api.ScheduleBoard) []string {
	return pagination.MapRows(board.Items, func(row api.ScheduleBoardRow) string { return row.FullName })
}

func listStatuses(row api.ScheduleBoardRow) []string {
	return pagination.MapRows(row.Days, func(day api.ScheduleBoardDay) string { return string(day.Status) })
}

func listOverlaps(day api.ScheduleBoardDay) []bool {
	return pagination.MapRows(day.Shifts, func(shift api.ScheduleBoardShift) bool { return shift.Overlapping })
}

// assignWeeklyShift gives firm.Employee a second project with one shift a week.
func assignWeeklyShift(firm *servertest.Firm, weekday int32, start, end calendar.TimeOfDay) model.Project {
	period := model.WorkPeriod{
		ID: uuid.New(), FirmID: firm.ID, Name: "Extra shift", Weekdays: []int32{weekday}, StartTime: start, EndTime: end, DailyTargetHours: hours.One,
	}
	firm.Server.Insert(&period)
	project := firm.AddProject("HB-110")
	firm.Server.Exec("UPDATE assignments SET work_period_id = ? WHERE id = ?", period.ID, firm.Assign(firm.Employee, project).ID)
	return project
}

func addOpenShift(firm *servertest.Firm, person *servertest.Person, date calendar.Date) {
	shift := firm.AddShift(person, date, "08:00", "09:00")
	firm.Server.Exec("UPDATE shifts SET ended_at = NULL WHERE id = ?", shift.ID)
}

func TestTheBoardPagesThroughEmployeesByName(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	first := getBoard(firm, "limit=4")
	second := getBoard(firm, "limit=4&cursor="+*first.NextCursor)

	assert.Equal(t, []string{"Ana Ribeiro", "Elena Rossi", "Helen Brandt", "Jonas Okafor"}, listNames(first))
	assert.Equal(t, []string{"Marta Keller", "Priya Nair"}, listNames(second))
}

func TestARowShowsShiftsHolidaysLeaveAndDaysOff(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	addHoliday(firm, "2027-01-12", "Site closure", &firm.WorkLocation.ID)
	firm.AddLeave(firm.Employee, model.LeavePending, "2027-01-13", "2027-01-13")
	firm.AddLeave(firm.Employee, model.LeaveApproved, "2027-01-15", "2027-01-18")

	row := getEmployeeRow(t, firm)

	assert.Equal(t, []string{"working", "holiday", "working", "working", "leave", "outside_work_period", "outside_work_period"}, listStatuses(row))
	assert.Equal(t, []api.ScheduleBoardShift{{AssignmentID: row.Assignments[0].ID}}, row.Days[0].Shifts)
	assert.Equal(t, "Site closure", *row.Days[1].HolidayName)
}

func TestTheBoardHoldsNoKindOrNoteOfLeave(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddLeave(firm.Employee, model.LeaveApproved, servertest.Today, servertest.Today)

	assert.NotRegexp(t, "vacation|Family", string(firm.Manager.Get("/schedule-board").Expect(http.StatusOK).Body))
}

func TestOverlappingShiftsAreMarkedOnTheirDayOnly(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	assignWeeklyShift(firm, 1, "16:00", "20:00")

	days := getEmployeeRow(t, firm).Days

	assert.Equal(t, []bool{true, true}, listOverlaps(days[0]))
	assert.Equal(t, []bool{false}, listOverlaps(days[1]))
}

func TestAShiftThatStartsAsAnotherEndsDoesNotOverlap(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	assignWeeklyShift(firm, 1, "17:00", "20:00")

	assert.Equal(t, []bool{false, false}, listOverlaps(getEmployeeRow(t, firm).Days[0]))
}

func TestASundayNightOverlapsTheMondayOfTheNextWeek(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	assignWeeklyShift(firm, 7, "22:00", "09:00")

	days := getEmployeeRow(t, firm).Days

	assert.Equal(t, []bool{true}, listOverlaps(days[0]))
	assert.Equal(t, []bool{true}, listOverlaps(days[6]))
}

func TestOverlapsAreJudgedAcrossTimeZones(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	project := assignWeeklyShift(firm, 1, "18:00", "20:00") // 09:00 to 11:00 in Berlin.
	firm.Server.Exec("UPDATE projects SET work_location_id = ? WHERE id = ?", addLocation(firm, "Australia/Brisbane").ID, project.ID)

	assert.Equal(t, []bool{true, true}, listOverlaps(getEmployeeRow(t, firm).Days[0]))
}

func TestTheProjectAndClientFiltersKeepAssignedEmployees(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	project := assignWeeklyShift(firm, 6, "08:00", "12:00")
	client := model.ClientCompany{ID: uuid.New(), FirmID: firm.ID, Name: "Halden Ports", Active: true}
	firm.Server.Insert(&client)
	firm.Server.Exec("UPDATE projects SET client_company_id = ?, work_location_id = NULL WHERE id = ?", client.ID, project.ID)

	assert.Equal(t, []string{"Jonas Okafor"}, listNames(getBoard(firm, "projectId="+project.ID.String())))
	assert.Equal(t, []string{"Jonas Okafor"}, listNames(getBoard(firm, "clientCompanyId="+client.ID.String())))
}

func TestUnassignedMeansNoAssignmentInThatWeek(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Server.Exec("UPDATE assignments SET end_date = '2027-01-10' WHERE employee_id = ?", firm.Employee.ID)
	firm.Server.Exec("UPDATE assignments SET end_date = '2027-01-11' WHERE employee_id = ?", firm.Colleague.ID)

	board := getBoard(firm, "unassigned=true")

	assert.Equal(t, []string{"Jonas Okafor"}, listNames(board))
	assert.Empty(t, board.Items[0].Assignments)
	assert.Equal(t, api.ScheduleBoardCounts{Everyone: 6, Unassigned: 1}, board.Counts)
}

func TestPeopleOfAClosedProjectAreUnassignedFromThenOn(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Server.Exec("UPDATE projects SET status = 'closed'")
	firm.Server.Exec("INSERT INTO project_inactive_periods (project_id, started_at) VALUES (?, '2027-01-08T12:00:00Z')", firm.Project.ID)

	assert.Equal(t, 0, getBoard(firm, "weekStart=2027-01-04").Counts.Unassigned)
	assert.Equal(t, 6, getBoard(firm, "weekStart=2027-01-11").Counts.Unassigned)
}

func TestWorkingNowOmitsEndedAndForgottenShifts(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	addOpenShift(firm, firm.Employee, servertest.Today)
	addOpenShift(firm, firm.Colleague, servertest.Today.AddDays(-1))
	firm.AddShift(firm.Approver, servertest.Today, "08:00", "09:00")

	board := getBoard(firm, "workingNow=true")

	assert.Equal(t, []string{"Jonas Okafor"}, listNames(board))
	assert.Equal(t, 1, board.Counts.WorkingNow)
}

func TestALeaverStaysOnTheBoardUntilTheirLastWeek(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Server.Exec("UPDATE employees SET active = false, deactivated_on = '2027-01-11' WHERE id = ?", firm.Employee.ID)

	assert.Equal(t, []string{"working", "not_employed"}, listStatuses(getEmployeeRow(t, firm))[:2])
	assert.NotContains(t, listNames(getBoard(firm, "weekStart=2027-01-18")), "Jonas Okafor")
}

func TestAWeekStartThatIsNoMondayIsRefused(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	firm.Manager.Get("/schedule-board?weekStart=2027-01-12").ExpectFieldError("weekStart", "invalid_value")
}

func TestTheBoardsQueryCountDoesNotDependOnItsRows(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	oneRow := firm.Server.CountQueries(func() { getBoard(firm, "limit=1") })
	sixRows := firm.Server.CountQueries(func() { getBoard(firm, "limit=6") })

	assert.Equal(t, oneRow, sixRows)
}
