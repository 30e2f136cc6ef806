package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestFirstEntryCreatesTheDraftReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	entry := f.addEntry(today, 7*hours.One+hours.Half)

	report := f.getReport(entry.ReportID)
	assert.Equal(t, api.TimeReportStatusDraft, report.Status)
	assert.Equal(t, thisWeek, report.WeekStart)
	assert.Equal(t, 7*hours.One+hours.Half, report.TotalHours)
	assert.Equal(t, []api.TimeEntry{entry}, report.Entries)
}

func TestWeekAcrossNewYearHasOneReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	previous := f.addEntry("2026-12-27", hours.One)
	monday := f.addEntry("2026-12-28", hours.One)
	sunday := f.addEntry("2027-01-03", 2*hours.One)

	assert.NotEqual(t, previous.ReportID, monday.ReportID)
	assert.Equal(t, monday.ReportID, sunday.ReportID)
	assert.Equal(t, calendar.Date("2026-12-28"), f.getReport(sunday.ReportID).WeekStart)
	assert.Equal(t, 3*hours.One, f.getReport(sunday.ReportID).TotalHours)
}

func TestEntryIsBillableUnlessSentOtherwise(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := f.newBody(today, hours.One)
	body["billable"] = false

	f.postEntry(body).Expect(http.StatusCreated)
	f.addEntry(today, 2*hours.One)

	assert.Equal(t, 1, f.Server.CountRows("time_entries", "hours = 1 AND NOT billable"))
	assert.Equal(t, 1, f.Server.CountRows("time_entries", "hours = 2 AND billable"))
}

func TestClosedProjectRefusesEntriesAndCreatesNoReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.closeProject()

	f.postEntry(f.newBody(today, hours.One)).ExpectProblem(http.StatusUnprocessableEntity, "project_not_active")

	assert.Empty(t, listReports(f.Employee, "").Items)
}

func TestAssignmentMustCoverTheDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Server.Exec("UPDATE assignments SET end_date = ?", thisWeek)

	f.postEntry(f.newBody(thisWeek, hours.One)).Expect(http.StatusCreated)
	f.postEntry(f.newBody(thisWeek.AddDays(1), hours.One)).ExpectProblem(http.StatusUnprocessableEntity, "not_assigned")
}

func TestAnotherFirmsProjectIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	foreignProject := f.Server.NewFirm().Project

	f.postEntry(servertest.NewEntryBody(foreignProject, today, hours.One)).ExpectProblem(http.StatusNotFound, "not_found")
	f.patchEntry(f.addEntry(today, hours.One), servertest.JSON{"projectId": foreignProject.ID}).ExpectProblem(http.StatusNotFound, "not_found")
}

func TestNonWorkingDaysAcceptEntries(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.AddLeave(f.Employee, model.LeaveApproved, today, today)

	f.postEntry(f.newBody(today, hours.One)).Expect(http.StatusCreated)
	f.postEntry(f.newBody(today.WeekEnd(), hours.One)).Expect(http.StatusCreated)
}

func TestCreatingAnEntryTakesThreeStatements(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	statementCount := f.Server.CountQueries(func() { f.addEntry(today, hours.One) })

	assert.Equal(t, 3, statementCount, "the caller, the snapshot and the write")
}
