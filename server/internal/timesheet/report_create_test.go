package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func (f fixture) postReport(weekStart calendar.Date) *servertest.Response {
	return f.Employee.Post("/time-reports", servertest.JSON{"weekStart": weekStart})
}

func (f fixture) addDraft(weekStart calendar.Date) api.TimeReport {
	return servertest.Decode[api.TimeReport](f.postReport(weekStart), http.StatusCreated)
}

func TestACreatedReportIsAnEmptyDraftWithAnAuditRow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	draft := f.addDraft(thisWeek)

	assert.Equal(t, api.TimeReportStatusDraft, draft.Status)
	assert.Zero(t, draft.TotalHours)
	assert.Equal(t, 1, f.Server.CountRows("audit_events", "entity_id = ? AND action = 'created'", draft.ID))
}

func TestCreatingAWeeksReportAgainChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submitted := f.AddReport(f.Employee, lastWeek, 8*hours.One)
	tablesBefore := f.Server.DumpTables()

	replayed := servertest.Decode[api.TimeReport](f.postReport(lastWeek), http.StatusOK)

	assert.Equal(t, submitted, replayed)
	assert.Equal(t, tablesBefore, f.Server.DumpTables())
}

func TestAnEntryJoinsTheCreatedReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.addDraft(thisWeek)

	entry := f.addEntry(today, 8*hours.One)

	assert.Equal(t, draft.ID, entry.ReportID)
	assert.Equal(t, 8*hours.One, f.getReport(draft.ID).TotalHours)
}

func TestAReportStartsOnAMonday(t *testing.T) {
	t.Parallel()

	newFixture(t).postReport(today).ExpectFieldError("weekStart", "week_start_not_monday")
}

func TestAReportOfAFutureWeekIsRefused(t *testing.T) {
	t.Parallel()

	newFixture(t).postReport(thisWeek.AddDays(7)).ExpectFieldError("weekStart", "date_too_far_ahead")
}

func TestACreatedReportCannotBeSubmittedEmpty(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postSubmit(f.addDraft(thisWeek).ID).ExpectProblem(http.StatusUnprocessableEntity, "report_empty")
}

func TestAnEmptyDraftChangesNoListOrTotal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	readResponses := func() (bodies []string) {
		for _, path := range []string{
			"/approvals/summary", "/approvals/waiting", "/approvals/decided", "/payroll-summary?from=2027-01-01&to=2027-01-31",
			"/projects/" + f.Project.ID.String() + "/performance", "/unbilled-hours", "/employees/" + f.Employee.ID.String() + "/deactivation-preview",
		} {
			bodies = append(bodies, string(f.Owner.Get(path).Expect(http.StatusOK).Body))
		}
		return bodies
	}
	before := readResponses()

	f.addDraft(lastWeek)

	assert.Equal(t, before, readResponses())
}

func TestAWeekWithAnEmptyDraftIsStillReminded(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addDraft(lastWeek)

	f.Approver.Post("/reminders", servertest.JSON{"weekStart": lastWeek}).Expect(http.StatusOK)

	assert.Equal(t, 1, f.Server.CountRows("notifications", "recipient_id = ?", f.Employee.ID))
}
