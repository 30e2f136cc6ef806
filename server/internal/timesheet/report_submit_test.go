package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func TestSubmissionIsStoredAndAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	report := f.AddReport(f.Employee, thisWeek, 8*hours.One)

	stored := f.getReport(report.ID)
	assert.Equal(t, api.TimeReportStatusSubmitted, stored.Status)
	assert.Equal(t, f.Server.Now(), *stored.SubmittedAt)
	assert.Equal(t, 1, f.Server.CountRows("audit_events", "entity_id = ? AND action = 'submitted'", report.ID))
}

func TestOnlySubmittedHoursArePending(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addEntry(today, 3*hours.One)

	f.AddReport(f.Employee, lastWeek, 8*hours.One, 2*hours.One)

	assert.Equal(t, 1, f.Server.CountRows("project_totals", "pending_hours = 10 AND used_hours = 0"))
}

func TestSubmissionNotifiesTheApproverAlone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	report := f.AddReport(f.Employee, thisWeek, 8*hours.One)

	assert.Equal(t, 1, f.Server.CountRows("notifications", "subject_id = ?", report.ID))
	assert.Equal(t, 1, f.Server.CountRows("notifications", "kind = 'report_submitted' AND recipient_id = ?", f.Approver.ID))
}

func TestReportWithoutEntriesCannotBeSubmitted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.addEntry(today, hours.One)
	f.deleteEntry(entry).Expect(http.StatusNoContent)

	f.postSubmit(entry.ReportID).ExpectProblem(http.StatusUnprocessableEntity, "report_empty")
}

func TestResubmissionClearsTheRejection(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.addEntry(today, hours.One)
	f.Server.Exec("UPDATE time_reports SET status = 'rejected', decided_by = ?, decided_at = ?, comment = 'Wrong project'", f.Approver.ID, f.Server.Now())

	f.SubmitReport(f.Employee, entry.ReportID)

	assert.Equal(t, 1, f.Server.CountRows("time_reports", "status = 'submitted' AND num_nulls(decided_by, decided_at, comment) = 3"))
}

func TestSubmitAcceptsAnEmptyJSONBody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Employee.Post("/time-reports/"+f.addEntry(today, hours.One).ReportID.String()+"/submit", servertest.JSON{}).Expect(http.StatusOK)
}

func getMyApprover(person *servertest.Person) api.MyApprover {
	return servertest.Decode[api.MyApprover](person.Get("/me/approver"), http.StatusOK)
}

func TestMyApproverIsNamed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	approver := getMyApprover(f.Employee)

	assert.True(t, approver.HasDecider)
	assert.Equal(t, "Priya Nair", *approver.ApproverName)
}

func TestOnlyManagerHasNoDecider(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Server.Exec("UPDATE employees SET active = false WHERE id = ?", f.Manager.ID)

	assert.False(t, getMyApprover(f.Owner).HasDecider)
	assert.True(t, getMyApprover(f.Colleague).HasDecider)
}
