package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func TestDeviationWarnsBeyondHalfAnHour(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	report := f.AddReport(f.Employee, lastWeek, 8*hours.One, 8*hours.One, 8*hours.One, 8*hours.One, 8*hours.One)
	for index, end := range []calendar.TimeOfDay{"16:30", "15:30", "16:31", "15:29"} {
		f.AddShift(f.Employee, lastWeek.AddDays(index), "08:00", end)
	}
	f.AddShift(f.Employee, lastWeek.AddDays(5), "08:00", "10:00")

	assert.Equal(t, []api.TimeReportDay{
		{Date: "2027-01-04", EnteredHours: 800, ClockedHours: 850},
		{Date: "2027-01-05", EnteredHours: 800, ClockedHours: 750},
		{Date: "2027-01-06", EnteredHours: 800, ClockedHours: 852, DeviationWarning: true},
		{Date: "2027-01-07", EnteredHours: 800, ClockedHours: 748, DeviationWarning: true},
		{Date: "2027-01-08", EnteredHours: 800, DeviationWarning: true},
		{Date: "2027-01-09", ClockedHours: 200, DeviationWarning: true},
		{Date: "2027-01-10"},
	}, f.getReport(report.ID).Days)
}

func TestSundayNightShiftBelongsWhollyToItsWeek(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Server.SetNow("2027-02-09T10:00:00Z")
	f.AddShift(f.Employee, "2027-02-07", "22:00", "06:00")

	week := f.getReport(f.addEntry("2027-02-07", 8*hours.One).ReportID)
	nextWeek := f.getReport(f.addEntry("2027-02-08", hours.One).ReportID)

	assert.Equal(t, 8*hours.One, week.Days[6].ClockedHours)
	assert.Len(t, week.ClockEvents, 2)
	assert.Empty(t, nextWeek.ClockEvents)
}

func TestOnlyTheOwnerSeesCoordinatesInAReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.AddShift(f.Employee, today, "08:00", "10:00")
	entry := f.addEntry(today, 2*hours.One)

	managerView := servertest.Decode[api.TimeReportDetail](f.Manager.Get("/time-reports/"+entry.ReportID.String()), http.StatusOK)

	assert.NotNil(t, f.getReport(entry.ReportID).ClockEvents[0].Latitude)
	assert.NotContains(t, string(f.Manager.Get("/time-reports/"+entry.ReportID.String()).Body), `"latitude":48`)
	assert.NotNil(t, managerView.ClockEvents[0].DistanceM)
}

func TestCanDecideIsTrueForApproverAndManager(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := "/time-reports/" + f.AddReport(f.Employee, lastWeek, hours.One).ID.String()

	for person, expected := range map[*servertest.Person]bool{f.Employee: false, f.HR: false, f.Approver: true, f.Manager: true} {
		assert.Equal(t, expected, servertest.Decode[api.TimeReportDetail](person.Get(path), http.StatusOK).CanDecide, person.FullName)
	}
}

func TestListsHoldOnlyReadableRows(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, person := range []*servertest.Person{f.Employee, f.Colleague, f.Approver} {
		f.AddEntry(person, f.Project, today, hours.One)
	}

	for person, expectedCount := range map[*servertest.Person]int{f.Employee: 1, f.Approver: 2, f.Manager: 3, f.HR: 3, f.Server.NewFirm().Owner: 0} {
		assert.Len(t, listEntries(person, "").Items, expectedCount, person.FullName)
		assert.Len(t, listReports(person, "").Items, expectedCount, person.FullName)
	}
	assert.Empty(t, listEntries(f.Colleague, "employeeId="+f.Employee.ID.String()).Items)
}

func TestEntryDateFiltersAreInclusive(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addEntry(lastWeek.AddDays(-1), hours.One)
	sunday, monday := f.addEntry(lastWeek.WeekEnd(), hours.One), f.addEntry(lastWeek, hours.One)
	f.addEntry(thisWeek, hours.One)

	assert.Equal(t, []api.TimeEntry{monday, sunday}, listEntries(f.Employee, "from=2027-01-04&to=2027-01-10").Items)
}

func TestEntryPagesNeitherRepeatNorSkip(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := []api.TimeEntry{f.addEntry(today, hours.One), f.addEntry(today, hours.One), f.addEntry(today, hours.One)}

	first := listEntries(f.Employee, "limit=2")
	second := listEntries(f.Employee, "limit=2&cursor="+*first.NextCursor)

	assert.ElementsMatch(t, expected, append(first.Items, second.Items...))
	assert.Nil(t, second.NextCursor)
}

func TestReportsAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addEntry(lastWeek, hours.One)
	f.addEntry(thisWeek, hours.One)

	first := listReports(f.Employee, "limit=1")
	second := listReports(f.Employee, "limit=1&cursor="+*first.NextCursor)

	assert.Equal(t, []calendar.Date{thisWeek, lastWeek}, []calendar.Date{first.Items[0].WeekStart, second.Items[0].WeekStart})
}

func TestReportFiltersSelectOneWeek(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submitted := f.AddReport(f.Employee, lastWeek, hours.One)
	f.AddEntry(f.Colleague, f.Project, today, hours.One)

	for _, query := range []string{"status=submitted", "weekStart=2027-01-04", "from=2027-01-06&to=2027-01-07", "search=okafor"} {
		require.Equal(t, []api.TimeReport{submitted}, listReports(f.Manager, query).Items, query)
	}
}

func TestReadingAWeekOfEntriesTakesTwoStatements(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.AddReport(f.Employee, lastWeek, hours.One, hours.One, hours.One)

	statementCount := f.Server.CountQueries(func() { listEntries(f.Employee, "from=2027-01-04&to=2027-01-10") })

	assert.Equal(t, 2, statementCount, "the caller and the entries")
}
