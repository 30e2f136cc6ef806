package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func (f fixture) addRejectedReport() api.TimeReport {
	return f.RejectReport(f.AddReport(f.Employee, lastWeek, 8*hours.One), "Monday is missing")
}

func (f fixture) patchReport(report api.TimeReport, body servertest.JSON) *servertest.Response {
	return f.Manager.Patch("/time-reports/"+report.ID.String(), body)
}

func TestCorrectingARejectionChangesOnlyItsCommentAndVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.addRejectedReport()

	f.patchReport(expected, servertest.JSON{"comment": "Tuesday is missing"}).Expect(http.StatusOK)

	expected.Comment = new("Tuesday is missing")
	expected.Version++
	assert.Equal(t, []api.TimeReport{expected}, listReports(f.Employee, "").Items)
}

func TestARepeatedCorrectionIsAuditedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	report := f.addRejectedReport()

	for range 2 {
		f.patchReport(report, servertest.JSON{"comment": "Tuesday is missing"}).Expect(http.StatusOK)
	}

	assert.Equal(t, 1, f.Server.CountRows("audit_events", "action = 'corrected' AND changes -> 'comment' ->> 'from' = 'Monday is missing'"))
}

func TestAResubmittedReportTakesNoComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	report := f.SubmitReport(f.Employee, f.addRejectedReport().ID)

	f.patchReport(report, servertest.JSON{"comment": "Tuesday is missing"}).ExpectProblem(http.StatusConflict, "report_not_rejected")
}

func TestPatchCannotChangeTheStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.patchReport(f.addRejectedReport(), servertest.JSON{"status": "approved"}).ExpectFieldError("status", "unknown_field")
}
