package approval_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func TestApprovalRecordsWhoDecidedAndWhen(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	report := addCleanReport(firm, firm.Employee)

	approved := servertest.Decode[api.TimeReport](approve(firm.Approver, report), http.StatusOK)

	assert.Equal(t, api.TimeReportStatusApproved, approved.Status)
	assert.Equal(t, firm.Approver.FullName, *approved.DecidedByName)
	assert.True(t, firm.Server.Now().Equal(*approved.DecidedAt))
}

func TestApprovingTwiceCountsOnce(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	report := addCleanReport(firm, firm.Employee)
	firm.ApproveReport(report)

	approve(firm.Manager, report).ExpectProblem(http.StatusConflict, "report_already_decided")

	assert.Equal(t, projectTotals{UsedHours: fullDay}, getProjectTotals(t, firm))
}

func TestApprovedReportIsLocked(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.ApproveReport(addCleanReport(firm, firm.Employee))

	response := firm.Employee.Post("/time-entries", servertest.NewEntryBody(firm.Project, monday, hours.One))

	response.ExpectProblem(http.StatusConflict, "report_locked")
}

func TestRejectionKeepsItsCommentAndReleasesPendingHours(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)

	rejected := firm.RejectReport(addCleanReport(firm, firm.Employee), " Monday belongs on INT-01 ")

	assert.Equal(t, api.TimeReportStatusRejected, rejected.Status)
	assert.Equal(t, "Monday belongs on INT-01", *rejected.Comment)
	assert.Equal(t, projectTotals{}, getProjectTotals(t, firm))
}

func TestRejectionNeedsAComment(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)

	response := reject(firm.Manager, addCleanReport(firm, firm.Employee), " \n ")

	response.Expect(http.StatusUnprocessableEntity).ExpectFieldError("comment", "too_short")
}

func TestResubmissionCountsOnlyItsOwnHours(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	report := firm.RejectReport(addCleanReport(firm, firm.Employee), "Add Tuesday")
	firm.AddEntry(firm.Employee, firm.Project, monday.AddDays(1), 2*hours.One)

	firm.ApproveReport(firm.SubmitReport(firm.Employee, report.ID))

	assert.Equal(t, projectTotals{UsedHours: 10 * hours.One}, getProjectTotals(t, firm))
}

func TestDecisionOnAnEarlierSubmissionIsRefused(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	displayed := addCleanReport(firm, firm.Employee)
	firm.RejectReport(displayed, "Check Monday")
	firm.SubmitReport(firm.Employee, displayed.ID)

	approve(firm.Approver, displayed).ExpectProblem(http.StatusConflict, "report_changed")
}

func TestDraftCannotBeDecided(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	entry := firm.AddEntry(firm.Employee, firm.Project, monday, fullDay)

	approve(firm.Manager, api.TimeReport{ID: entry.ReportID, Version: 1}).ExpectProblem(http.StatusConflict, "report_not_submitted")
}

func TestNobodyDecidesTheirOwnReport(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	report := addCleanReport(firm, firm.Owner)

	approve(firm.Owner, report).ExpectProblem(http.StatusForbidden, "own_report")
	reject(firm.Owner, report, "Mine").ExpectProblem(http.StatusForbidden, "own_report")
}

func TestApproverCannotDecideForOtherPeople(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)

	approve(firm.Approver, addCleanReport(firm, firm.Colleague)).ExpectProblem(http.StatusNotFound, "not_found")
}

func TestApproverInHRCannotDecideEveryReportThatTheyRead(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	setApprover(firm, firm.Colleague, firm.HR)

	approve(firm.HR, addCleanReport(firm, firm.Employee)).ExpectProblem(http.StatusForbidden, "forbidden")
}

func TestDecisionIsAuditedAndNotifiesTheOwner(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	approved := firm.ApproveReport(addCleanReport(firm, firm.Employee))
	rejected := firm.RejectReport(addCleanReport(firm, firm.Colleague), "Check Monday")

	for _, report := range []api.TimeReport{approved, rejected} {
		assert.Equal(t, 1, firm.Server.CountRows("audit_events", "entity_id = ? AND action = ? AND actor_id = ?",
			report.ID, report.Status, firm.Manager.ID))
		assert.Equal(t, 1, firm.Server.CountRows("notifications", "subject_id = ? AND kind = ? AND recipient_id = ?",
			report.ID, "report_"+report.Status, report.EmployeeID))
	}
}
