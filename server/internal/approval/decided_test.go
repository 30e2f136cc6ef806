package approval_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/servertest"
)

// addDecidedReports has the Approver approve the Employee's report, and then the Manager reject
// the Colleague's. The HR administrator's report stays submitted.
func addDecidedReports(firm *servertest.Firm) (approved, rejected api.TimeReport) {
	addCleanReport(firm, firm.HR)
	approved = servertest.Decode[api.TimeReport](approve(firm.Approver, addCleanReport(firm, firm.Employee)), http.StatusOK)
	firm.Server.Advance(time.Minute)
	return approved, firm.RejectReport(addCleanReport(firm, firm.Colleague), "Check Monday")
}

func getDecidedPage(decider *servertest.Person, query string) api.TimeReportPage {
	return servertest.Decode[api.TimeReportPage](decider.Get("/approvals/decided"+query), http.StatusOK)
}

func TestDecidedReportsArePagedNewestDecisionFirst(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	approved, rejected := addDecidedReports(firm)

	first := getDecidedPage(firm.Owner, "?limit=1")
	second := getDecidedPage(firm.Owner, "?cursor="+*first.NextCursor)

	assert.Equal(t, []api.TimeReport{rejected}, first.Items)
	assert.Equal(t, []api.TimeReport{approved}, second.Items)
}

func TestDecidedReportsAreFoundByEmployeeOrDecider(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	approved, rejected := addDecidedReports(firm)

	assert.Equal(t, []api.TimeReport{approved}, getDecidedPage(firm.Owner, "?search=okafor").Items)
	assert.Equal(t, []api.TimeReport{rejected}, getDecidedPage(firm.Owner, "?search=marta").Items)
}

func TestApproverFindsOnlyTheirOwnPeoplesDecidedReports(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	approved, _ := addDecidedReports(firm)

	assert.Equal(t, []api.TimeReport{approved}, getDecidedPage(firm.Approver, "").Items)
	assert.Empty(t, getDecidedPage(firm.Approver, "?search=marta").Items)
}
