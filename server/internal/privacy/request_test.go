package privacy_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/servertest"
)

func TestRequestNotifiesHRAlone(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)

	firm.RequestDeletion(firm.Employee)

	assert.Equal(t, []string{"Jonas Okafor asked for their personal data to be deleted."}, firm.HR.ListNotificationBodies())
	assert.Empty(t, firm.Manager.ListNotifications())
}

func TestSecondRequestReturnsTheOpenOne(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	first := firm.RequestDeletion(firm.Employee)

	second := servertest.Decode[api.DeletionRequest](firm.Employee.Post("/deletion-requests", nil), http.StatusOK)

	assert.Equal(t, first.ID, second.ID)
	assert.Len(t, firm.HR.ListNotifications(), 1)
}

func TestOnlyHRListsOthersRequests(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)

	firm.RequestDeletion(firm.Employee)

	assert.Len(t, listRequests(firm.Employee, ""), 1)
	assert.Len(t, listRequests(firm.HR, "?status=open"), 1)
	assert.Empty(t, listRequests(firm.Manager, ""))
	assert.Empty(t, listRequests(firm.Approver, ""))
}

func TestAdminSummaryCountsOpenRequests(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.RequestDeletion(firm.Employee)
	firm.Erase(firm.Colleague)

	summary := servertest.Decode[api.AdminSummary](firm.HR.Get("/admin-summary"), http.StatusOK)

	assert.Equal(t, 1, summary.OpenDeletionRequestCount)
}

func TestDeclinedEmployeeKeepsTheirDataAndMayAskAgain(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	request := firm.RequestDeletion(firm.Employee)

	declined := servertest.Decode[api.DeletionRequest](postDecision(firm.HR, request, "decline"), http.StatusOK)

	assert.Equal(t, api.DeletionRequestStatusDeclined, declined.Status)
	assert.Equal(t, "Jonas Okafor", declined.EmployeeName)
	assert.NotEqual(t, request.ID, firm.RequestDeletion(firm.Employee).ID)
}

func TestOneOfTwoSimultaneousDecisionsSucceeds(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	request := firm.RequestDeletion(firm.Employee)

	var statuses [2]int
	var group sync.WaitGroup
	group.Go(func() { statuses[0] = postDecision(firm.HR, request, "approve").Status })
	group.Go(func() { statuses[1] = postDecision(firm.Owner, request, "decline").Status })
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestLastHRAdministratorIsNotErased(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.Erase(firm.Owner)
	request := firm.RequestDeletion(firm.HR)
	require.True(t, request.IsLastHrAdministrator)

	postDecision(firm.HR, request, "approve").ExpectProblem(http.StatusConflict, "last_hr_administrator")

	assert.Len(t, listRequests(firm.HR, "?status=open"), 1)
}

func TestHRErasesADeactivatedEmployeeOnTheirBehalf(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	path := "/employees/" + firm.Employee.ID.String()
	firm.HR.Patch(path, servertest.JSON{"active": false}).Expect(http.StatusOK)

	request := servertest.Decode[api.DeletionRequest](firm.HR.Post(path+"/deletion-requests", nil), http.StatusCreated)
	postDecision(firm.HR, request, "approve").Expect(http.StatusOK)

	firm.HR.Post(path+"/deletion-requests", nil).ExpectProblem(http.StatusConflict, "employee_anonymized")
}

func TestRequestsAreFilteredByNameAndByDateInTheFirmsZone(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.Employee.Post("/deletion-requests", nil).Expect(http.StatusCreated)
	firm.Server.Exec("UPDATE deletion_requests SET created_at = '2027-01-13T23:30:00Z'")

	for query, expectedCount := range map[string]int{
		"search=okafor": 1, "search=nobody": 0, "from=2027-01-14&to=2027-01-14": 1, "from=2027-01-15": 0, "to=2027-01-13": 0,
	} {
		assert.Len(t, listRequests(firm.HR, "?"+query), expectedCount, query)
	}
}
