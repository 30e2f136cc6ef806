package approval_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/servertest"
)

const (
	monday  = servertest.LastWeek
	fullDay = 8 * hours.One
)

func newFirm(t *testing.T) *servertest.Firm {
	t.Helper()
	return servertest.New(t).NewFirm()
}

// addCleanReport submits 8 h on Monday, with a shift of the same length.
func addCleanReport(firm *servertest.Firm, person *servertest.Person) api.TimeReport {
	firm.AddShift(person, monday, "08:00", "16:00")
	return firm.AddReport(person, monday, fullDay)
}

func addAssignedPerson(firm *servertest.Firm, fullName string) *servertest.Person {
	person := firm.AddPerson(fullName)
	firm.Assign(person, firm.Project)
	return person
}

func setApprover(firm *servertest.Firm, person, approver *servertest.Person) {
	firm.Server.Exec("UPDATE employees SET approver_id = ? WHERE id = ?", approver.ID, person.ID)
}

func approve(decider *servertest.Person, report api.TimeReport) *servertest.Response {
	return decider.Post("/time-reports/"+report.ID.String()+"/approve", servertest.JSON{"version": report.Version})
}

func reject(decider *servertest.Person, report api.TimeReport, comment string) *servertest.Response {
	return decider.Post("/time-reports/"+report.ID.String()+"/reject", servertest.JSON{"version": report.Version, "comment": comment})
}

func postBulk(decider *servertest.Person, items []api.BulkApprovalItem) []api.BulkApprovalResult {
	response := decider.Post("/approvals/bulk", servertest.JSON{"reports": items})
	return servertest.Decode[api.ApproveTimeReports200JSONResponse](response, http.StatusOK).Results
}

func approveInBulk(decider *servertest.Person, reports ...api.TimeReport) []api.BulkApprovalResult {
	return postBulk(decider, pagination.MapRows(reports, func(report api.TimeReport) api.BulkApprovalItem {
		return api.BulkApprovalItem{ID: report.ID, Version: report.Version}
	}))
}

// describeResults returns "approved" or the code of each result.
func describeResults(results []api.BulkApprovalResult) []string {
	return pagination.MapRows(results, func(result api.BulkApprovalResult) string {
		if result.Code == nil {
			return string(result.Status)
		}
		return *result.Code
	})
}

func listWaiting(decider *servertest.Person) []api.WaitingReport {
	return servertest.Decode[api.WaitingReportPage](decider.Get("/approvals/waiting"), http.StatusOK).Items
}

func getWaitingNames(reports []api.WaitingReport) []string {
	return pagination.MapRows(reports, func(report api.WaitingReport) string { return report.EmployeeName })
}

func getSummary(decider *servertest.Person) api.ApprovalSummary {
	return servertest.Decode[api.ApprovalSummary](decider.Get("/approvals/summary"), http.StatusOK)
}

type projectTotals struct {
	UsedHours    hours.Amount
	PendingHours hours.Amount
}

func getProjectTotals(t *testing.T, firm *servertest.Firm) projectTotals {
	t.Helper()
	var totals projectTotals
	require.NoError(t, firm.Server.DB.Table("project_totals").Where("project_id = ?", firm.Project.ID).Take(&totals).Error)
	return totals
}
