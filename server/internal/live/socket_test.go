package live_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/live"
	"sitehour/server/internal/servertest"
)

func TestApprovalReachesTheEmployeeAsTopicsAlone(t *testing.T) {
	t.Parallel()
	firm := newFixture(t)
	report := firm.AddReport(firm.Employee, servertest.LastWeek, 8*hours.One)
	socket := firm.openSocket(firm.Employee)

	firm.ApproveReport(report)

	var message map[string]any
	require.NoError(t, socket.ReadJSON(&message))
	assert.Equal(t, "changed", message["type"])
	assert.Contains(t, message["topics"], "notifications")
	assert.Len(t, message, 2)
}

func TestSubmissionReachesThoseWhoMayReadIt(t *testing.T) {
	t.Parallel()
	firm := newFixture(t)
	sockets := map[*servertest.Person]*servertest.Socket{}
	for _, person := range []*servertest.Person{firm.Employee, firm.Approver, firm.Manager, firm.HR} {
		sockets[person] = firm.openSocket(person)
	}

	firm.AddReport(firm.Employee, servertest.LastWeek, 8*hours.One)

	for person, socket := range sockets {
		assert.Contains(t, firm.drainTopics(person, socket), "time-reports", person.FullName)
	}
}

func TestSubmissionReachesNobodyElse(t *testing.T) {
	t.Parallel()
	firm := newFixture(t)
	sockets := map[*servertest.Person]*servertest.Socket{}
	for _, person := range []*servertest.Person{firm.Employee, firm.Approver, firm.Server.NewFirm().Owner} {
		sockets[person] = firm.openSocket(person)
	}

	firm.AddReport(firm.Colleague, servertest.LastWeek, 8*hours.One)

	for person, socket := range sockets {
		assert.Empty(t, firm.drainTopics(person, socket), person.FullName)
	}
}

func TestRemovedRoleAppliesToAnOpenSocket(t *testing.T) {
	t.Parallel()
	firm := newFixture(t)
	socket := firm.openSocket(firm.Manager)
	firm.HR.Patch("/employees/"+firm.Manager.ID.String(), servertest.JSON{"roles": []string{"employee"}}).Expect(http.StatusOK)
	firm.drainTopics(firm.Manager, socket)

	firm.AddReport(firm.Employee, servertest.LastWeek, 8*hours.One)

	assert.Empty(t, firm.drainTopics(firm.Manager, socket))
}

func TestNewApproverReceivesTheirPeoplesChanges(t *testing.T) {
	t.Parallel()
	firm := newFixture(t)
	socket := firm.openSocket(firm.Approver)
	firm.HR.Patch("/employees/"+firm.Colleague.ID.String(), servertest.JSON{"approverId": firm.Approver.ID}).Expect(http.StatusOK)
	firm.drainTopics(firm.Approver, socket)

	firm.AddReport(firm.Colleague, servertest.LastWeek, 8*hours.One)

	assert.Contains(t, firm.drainTopics(firm.Approver, socket), "time-reports")
}

func TestBurstOfChangesIsCoalescedAndRunsNoQuery(t *testing.T) {
	t.Parallel()
	firm := newFixture(t)
	socket := firm.openSocket(firm.Approver)
	var topics []string

	queryCount := firm.Server.CountQueries(func() {
		for range 1000 {
			firm.Server.Hub.Publish([]live.Change{{FirmID: firm.ID, Topics: []string{"shifts"}, ApproversOf: []uuid.UUID{firm.Employee.ID}}})
		}
		topics = firm.drainTopics(firm.Approver, socket)
	})

	assert.Zero(t, queryCount)
	assert.NotEmpty(t, topics)
	assert.Less(t, len(topics), 100)
}

func TestInvalidTokenClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := servertest.DialSocket(t, newFixture(t).address)

	socket.Send(servertest.JSON{"type": "authenticate", "accessToken": "invalid"})

	assert.Equal(t, closeUnauthenticated, socket.ReceiveCloseCode())
}

func TestAccountWithoutAProfileIsRefused(t *testing.T) {
	t.Parallel()
	firm := newFixture(t)
	firm.Server.Exec("UPDATE employees SET account_id = NULL WHERE id = ?", firm.Colleague.ID)
	socket := servertest.DialSocket(t, firm.address)

	socket.Send(servertest.JSON{"type": "authenticate", "accessToken": firm.Colleague.GetAccessToken()})

	assert.Equal(t, 4403, socket.ReceiveCloseCode())
}

func TestOversizedMessageClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := servertest.DialSocket(t, newFixture(t).address)

	socket.Send(servertest.JSON{"type": "authenticate", "accessToken": strings.Repeat("a", 3000)})

	assert.Equal(t, websocket.CloseMessageTooBig, socket.ReceiveCloseCode())
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	t.Parallel()
	firm := newFixture(t)
	socket := firm.openSocket(firm.Employee)
	otherSocket := servertest.OpenSocket(t, firm.address, firm.Server.SignIn(firm.Employee).GetAccessToken())

	firm.Employee.Post("/auth/logout", nil).Expect(http.StatusNoContent)

	assert.Equal(t, closeUnauthenticated, socket.ReceiveCloseCode())
	assert.Equal(t, []string{"me"}, firm.drainTopics(firm.Employee, otherSocket))
}

func TestDeactivationClosesTheSocket(t *testing.T) {
	t.Parallel()
	firm := newFixture(t)
	socket := firm.openSocket(firm.Employee)

	firm.HR.Patch("/employees/"+firm.Employee.ID.String(), servertest.JSON{"active": false}).Expect(http.StatusOK)

	assert.Equal(t, closeUnauthenticated, socket.ReceiveCloseCode())
}

func TestSessionThatEndedUnannouncedIsFoundByAPing(t *testing.T) {
	t.Parallel()
	firm := newFixture(t)
	socket := firm.openSocket(firm.Employee)
	firm.Server.Exec("DELETE FROM sessions WHERE id = ?", firm.Employee.SessionID)
	firm.Server.Advance(5 * time.Minute)

	socket.Send(servertest.JSON{"type": "ping"})

	assert.Equal(t, closeUnauthenticated, socket.ReceiveCloseCode())
}

func TestSocketOutlivesItsAccessToken(t *testing.T) {
	t.Parallel()
	firm := newFixture(t)
	socket := firm.openSocket(firm.Employee)
	firm.Server.Advance(time.Hour)

	socket.Send(servertest.JSON{"type": "ping"})

	assert.Equal(t, "pong", socket.Receive().Type)
}

func TestTokenIsNotLogged(t *testing.T) {
	t.Parallel()
	firm := newFixture(t)

	firm.openSocket(firm.Employee)

	assert.Contains(t, firm.Server.GetLog(), `"route":"/live"`)
	assert.NotContains(t, firm.Server.GetLog(), firm.Employee.GetAccessToken())
}

func TestPlainRequestIsRefused(t *testing.T) {
	t.Parallel()

	refusal := servertest.Decode[api.Problem](servertest.New(t).SignedOut().Get("/live"), http.StatusUpgradeRequired)

	assert.Equal(t, "malformed_request", refusal.Code)
}
