package approval_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/servertest"
)

// addMixedReports submits, for the Manager's own people and for others, one report of each kind.
func addMixedReports(firm *servertest.Firm) (expectedOrder []string) {
	ownWarned, ownClean := addAssignedPerson(firm, "Zoe Warned"), addAssignedPerson(firm, "Yusuf Clean")
	setApprover(firm, ownWarned, firm.Manager)
	setApprover(firm, ownClean, firm.Manager)
	addCleanReport(firm, firm.Colleague)
	addCleanReport(firm, ownClean)
	firm.AddReport(firm.Employee, monday, fullDay)
	firm.AddReport(ownWarned, monday, fullDay)
	return []string{ownWarned.FullName, ownClean.FullName, firm.Employee.FullName, firm.Colleague.FullName}
}

func TestInboxListsOwnPeopleFirstAndWarningsBeforeCleanReports(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	expectedOrder := addMixedReports(firm)

	assert.Equal(t, expectedOrder, getWaitingNames(listWaiting(firm.Manager)))
}

func TestInboxPagesKeepTheOrder(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	expectedOrder := addMixedReports(firm)

	first := servertest.Decode[api.WaitingReportPage](firm.Manager.Get("/approvals/waiting?limit=1"), http.StatusOK)
	rest := servertest.Decode[api.WaitingReportPage](firm.Manager.Get("/approvals/waiting?cursor="+*first.NextCursor), http.StatusOK)

	assert.Equal(t, expectedOrder, getWaitingNames(append(first.Items, rest.Items...)))
}

func TestSummaryNamesTheCleanReportsOfEachGroup(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addMixedReports(firm)
	reports := listWaiting(firm.Manager)
	newGroup := func(clean api.WaitingReport) api.ApprovalGroup {
		item := api.BulkApprovalItem{ID: clean.ID, Version: clean.Version, RequireNoWarnings: new(true)}
		return api.ApprovalGroup{WaitingCount: 2, CleanReports: []api.BulkApprovalItem{item}, CleanHours: fullDay}
	}

	assert.Equal(t, api.ApprovalSummary{OwnPeople: newGroup(reports[1]), Others: newGroup(reports[3])}, getSummary(firm.Manager))
}

func TestInboxOmitsOwnDraftAndDecidedReports(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addCleanReport(firm, firm.Manager)
	firm.AddEntry(firm.Employee, firm.Project, monday, fullDay)
	firm.ApproveReport(addCleanReport(firm, firm.Colleague))

	assert.Empty(t, listWaiting(firm.Manager))
}

func TestApproverSeesOnlyTheirOwnPeople(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addMixedReports(firm)

	assert.Equal(t, []string{firm.Employee.FullName}, getWaitingNames(listWaiting(firm.Approver)))
}

func TestNewApproverGetsTheReportsThatAreAlreadyWaiting(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	report := addCleanReport(firm, firm.Employee)

	setApprover(firm, firm.Employee, firm.Colleague)

	assert.Equal(t, []string{firm.Employee.FullName}, getWaitingNames(listWaiting(firm.Colleague)))
	approve(firm.Approver, report).Expect(http.StatusForbidden)
	approve(firm.Colleague, report).Expect(http.StatusOK)
}
