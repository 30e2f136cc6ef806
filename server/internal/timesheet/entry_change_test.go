package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestEditChangesOnlyTheFieldsSent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.addEntry(today, 8*hours.One)

	edited := servertest.Decode[api.TimeEntry](f.patchEntry(expected, servertest.JSON{"billable": false}), http.StatusOK)

	expected.Billable = false
	assert.Equal(t, expected, edited)
}

func TestEveryChangeRaisesTheReportVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.addEntry(today, hours.One)

	f.addEntry(today, hours.One)
	f.patchEntry(entry, servertest.JSON{"description": "Loop checks"}).Expect(http.StatusOK)
	f.deleteEntry(entry).Expect(http.StatusNoContent)

	assert.Equal(t, 5, f.SubmitReport(f.Employee, entry.ReportID).Version)
}

func TestMoveToAnotherWeekMovesTheHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.addEntry(today, 8*hours.One)

	moved := servertest.Decode[api.TimeEntry](f.patchEntry(entry, servertest.JSON{"workDate": lastWeek, "hours": 6}), http.StatusOK)

	assert.Zero(t, f.getReport(entry.ReportID).TotalHours)
	assert.Equal(t, lastWeek, f.getReport(moved.ReportID).WeekStart)
	assert.Equal(t, 6*hours.One, f.getReport(moved.ReportID).TotalHours)
}

func TestDeletionLowersTheTotal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.addEntry(today, 8*hours.One)
	f.addEntry(today, hours.One)

	f.deleteEntry(entry).Expect(http.StatusNoContent)

	assert.Equal(t, hours.One, f.getReport(entry.ReportID).TotalHours)
}

func TestEditDoesNotCountItsOwnPreviousHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.patchEntry(f.addEntry(today, 20*hours.One), servertest.JSON{"hours": 24}).Expect(http.StatusOK)
}

func TestRefusedEditChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.addEntry(today, 8*hours.One)
	f.addEntry(today, 8*hours.One)
	f.addEntry(thisWeek, 20*hours.One)
	f.AddReport(f.Employee, lastWeek, hours.One)
	unassignedProject := f.AddProject("HB-110")
	before := f.Server.DumpTables()

	for _, edit := range []struct {
		body   servertest.JSON
		status int
		code   string
	}{
		{servertest.JSON{"hours": 16.25}, http.StatusUnprocessableEntity, "daily_hours_exceeded"},
		{servertest.JSON{"workDate": thisWeek}, http.StatusUnprocessableEntity, "daily_hours_exceeded"},
		{servertest.JSON{"workDate": thisWeek.AddDays(7)}, http.StatusUnprocessableEntity, "date_too_far_ahead"},
		{servertest.JSON{"workDate": "2026-01-04"}, http.StatusUnprocessableEntity, "not_assigned"},
		{servertest.JSON{"projectId": unassignedProject.ID}, http.StatusUnprocessableEntity, "not_assigned"},
		{servertest.JSON{"workDate": lastWeek}, http.StatusConflict, "report_locked"},
	} {
		f.patchEntry(entry, edit.body).ExpectProblem(edit.status, edit.code)
	}

	assert.Equal(t, before, f.Server.DumpTables())
}

func TestEntryOnClosedProjectCanBeReducedDeletedAndSubmitted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	reduced, deleted := f.addEntry(today, 8*hours.One), f.addEntry(today, hours.One)
	f.closeProject()

	f.patchEntry(reduced, servertest.JSON{"projectId": f.Project.ID, "workDate": today, "hours": 6, "description": "Handover"}).Expect(http.StatusOK)
	f.deleteEntry(deleted).Expect(http.StatusNoContent)

	assert.Equal(t, 6*hours.One, f.SubmitReport(f.Employee, reduced.ReportID).TotalHours)
}

func TestEntryOnClosedProjectCannotGrowOrMove(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.addEntry(today, 8*hours.One)
	f.closeProject()

	f.patchEntry(entry, servertest.JSON{"hours": 8.25}).ExpectProblem(http.StatusUnprocessableEntity, "project_not_active")
	f.patchEntry(entry, servertest.JSON{"workDate": thisWeek}).ExpectProblem(http.StatusUnprocessableEntity, "project_not_active")
}

func TestLockedWeekRefusesEveryChange(t *testing.T) {
	t.Parallel()
	for _, status := range []string{model.ReportSubmitted, model.ReportApproved} {
		t.Run(status, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			entry := f.addEntry(lastWeek, 8*hours.One)
			f.setReportStatus(entry.ReportID, status)

			f.postEntry(f.newBody(lastWeek, hours.One)).ExpectProblem(http.StatusConflict, "report_locked")
			f.patchEntry(entry, servertest.JSON{"hours": 1}).ExpectProblem(http.StatusConflict, "report_locked")
			f.patchEntry(entry, servertest.JSON{"workDate": today}).ExpectProblem(http.StatusConflict, "report_locked")
			f.deleteEntry(entry).ExpectProblem(http.StatusConflict, "report_locked")
			f.postSubmit(entry.ReportID).ExpectProblem(http.StatusConflict, "report_locked")
		})
	}
}

func TestRejectedWeekIsEditableAndStaysRejected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.addEntry(today, 8*hours.One)
	f.setReportStatus(entry.ReportID, model.ReportRejected)

	f.addEntry(today, hours.One)
	f.patchEntry(entry, servertest.JSON{"hours": 6}).Expect(http.StatusOK)

	assert.Equal(t, api.TimeReportStatusRejected, f.getReport(entry.ReportID).Status)
}

func TestEachChangeWritesItsAuditRow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.addEntry(today, 8*hours.One)
	f.patchEntry(entry, servertest.JSON{"hours": 7.5}).Expect(http.StatusOK)
	f.deleteEntry(entry).Expect(http.StatusNoContent)

	var events []model.AuditEvent
	require.NoError(t, f.Server.DB.Where("entity_id = ? AND actor_id = ?", entry.ID, f.Employee.ID).Order("id").Find(&events).Error)

	require.Len(t, events, 3)
	assert.Equal(t, []string{"created", "updated", "deleted"}, []string{events[0].Action, events[1].Action, events[2].Action})
	assert.Equal(t, model.AuditChange{To: 8.0}, events[0].Changes["hours"])
	assert.Equal(t, map[string]model.AuditChange{"hours": {From: 8.0, To: 7.5}}, events[1].Changes)
	assert.Equal(t, model.AuditChange{From: 7.5}, events[2].Changes["hours"])
}
