package approval_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestBulkSkipsAndNamesAReportDecidedMeanwhile(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	decided, waiting := addCleanReport(firm, firm.Employee), addCleanReport(firm, firm.Colleague)
	reject(firm.Approver, decided, "Check Monday").Expect(http.StatusOK)

	results := approveInBulk(firm.Manager, decided, waiting)

	assert.Equal(t, []string{"report_already_decided", "approved"}, describeResults(results))
	assert.Equal(t, firm.Employee.FullName, *results[0].EmployeeName)
	assert.Equal(t, projectTotals{UsedHours: fullDay}, getProjectTotals(t, firm))
}

func TestBulkSkipsAReportChangedMeanwhile(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	displayed := addCleanReport(firm, firm.Employee)
	firm.RejectReport(displayed, "Check Monday")
	firm.SubmitReport(firm.Employee, displayed.ID)

	assert.Equal(t, []string{"report_changed"}, describeResults(approveInBulk(firm.Manager, displayed)))
}

func TestBulkRefusesTheCallersOwnReport(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)

	results := approveInBulk(firm.Manager, addCleanReport(firm, firm.Manager), addCleanReport(firm, firm.Employee))

	assert.Equal(t, []string{"own_report", "approved"}, describeResults(results))
}

func TestBulkCountsARepeatedIDOnce(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	report := addCleanReport(firm, firm.Employee)

	results := approveInBulk(firm.Manager, report, report)

	assert.Equal(t, []string{"approved", "report_already_decided"}, describeResults(results))
	assert.Equal(t, projectTotals{UsedHours: fullDay}, getProjectTotals(t, firm))
}

func TestBulkDoesNotNameAReportThatTheCallerCannotRead(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	otherFirm := firm.Server.NewFirm()

	results := approveInBulk(firm.Approver, addCleanReport(firm, firm.Colleague), addCleanReport(otherFirm, otherFirm.Employee))

	assert.Equal(t, []string{"not_found", "not_found"}, describeResults(results))
	assert.True(t, results[0].EmployeeName == nil && results[1].EmployeeName == nil)
}

func TestBulkSkipsACleanReportThatGainedAWarning(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addCleanReport(firm, firm.Colleague)
	addCleanReport(firm, firm.Employee)
	displayed := getSummary(firm.Manager).Others.CleanReports
	firm.AddShift(firm.Employee, monday, "17:00", "17:10", model.FlagOutsideLocation)

	assert.Equal(t, []string{"approved", "report_has_warnings"}, describeResults(postBulk(firm.Manager, displayed)))
}

func TestBulkApprovesASelectedReportWithWarnings(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	unclocked := firm.AddReport(firm.Employee, monday, fullDay)

	assert.Equal(t, []string{"approved"}, describeResults(approveInBulk(firm.Manager, unclocked)))
}

func TestBulkRefusesMoreThan500Reports(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)

	response := firm.Manager.Post("/approvals/bulk", servertest.JSON{"reports": slices.Repeat([]api.BulkApprovalItem{{ID: firm.ID}}, 501)})

	response.ExpectFieldError("reports", "too_many")
}

func TestBulkRunsNoQueryPerReport(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	for index := range 6 {
		addCleanReport(firm, addAssignedPerson(firm, fmt.Sprintf("Person %d", index)))
	}
	items := getSummary(firm.Manager).Others.CleanReports

	oneReportCount := firm.Server.CountQueries(func() { postBulk(firm.Manager, items[:1]) })
	fiveReportCount := firm.Server.CountQueries(func() { postBulk(firm.Manager, items[1:]) })

	assert.Equal(t, oneReportCount, fiveReportCount)
}
