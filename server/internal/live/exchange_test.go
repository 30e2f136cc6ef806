package live_test

import (
	"net/http"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

// replicaPair has requests on firm's server, and the Employee's socket on another replica.
type replicaPair struct {
	firm                            *servertest.Firm
	socket                          *servertest.Socket
	publisherProxy, subscriberProxy *servertest.RedisProxy
}

func newReplicaPair(t *testing.T) replicaPair {
	firm, redisURL := servertest.New(t).NewFirm(), servertest.NewRedisURL(t)
	replica := servertest.NewReplica(t, firm.Server.DatabaseURL)
	pair := replicaPair{
		firm:            firm,
		socket:          servertest.OpenSocket(t, replica.Listen(), firm.Employee.GetAccessToken()),
		publisherProxy:  servertest.StartRedisProxy(t, redisURL),
		subscriberProxy: servertest.StartRedisProxy(t, redisURL),
	}
	runSubscribedHub(t, replica, pair.subscriberProxy.URL, pair.socket)
	return pair
}

func TestChangeReachesASocketOnAnotherReplica(t *testing.T) {
	t.Parallel()
	pair := newReplicaPair(t)
	runHub(t, pair.firm.Server, pair.publisherProxy.URL)

	pair.firm.AddEntry(pair.firm.Employee, pair.firm.Project, servertest.Today, hours.One)

	assert.Contains(t, pair.socket.Receive().Topics, "time-entries")
}

func TestSignOutClosesASocketOnAnotherReplica(t *testing.T) {
	t.Parallel()
	pair := newReplicaPair(t)
	runHub(t, pair.firm.Server, pair.publisherProxy.URL)

	pair.firm.Employee.Post("/auth/logout", nil).Expect(http.StatusNoContent)

	assert.Equal(t, closeUnauthenticated, pair.socket.ReceiveCloseCode())
}

func TestLostSubscriptionIsReportedAsAGap(t *testing.T) {
	t.Parallel()
	pair := newReplicaPair(t)

	pair.subscriberProxy.SetPartitioned(true)
	pair.subscriberProxy.SetPartitioned(false)

	assert.Equal(t, "ready", pair.socket.Receive().Type)
}

func TestSignOutDuringAnOutageClosesTheSocketAfterRecovery(t *testing.T) {
	t.Parallel()
	pair := newReplicaPair(t)
	pair.publisherProxy.SetPartitioned(true)
	pair.firm.Employee.Post("/auth/logout", nil).Expect(http.StatusNoContent)
	runHub(t, pair.firm.Server, pair.publisherProxy.URL)
	pair.firm.Server.WaitForLog("cannot be published")

	pair.publisherProxy.SetPartitioned(false)

	assert.Equal(t, closeUnauthenticated, pair.socket.ReceiveCloseCode())
}

func TestOwnReplicaIsServedWithoutRedis(t *testing.T) {
	t.Parallel()
	firm, proxy := newFixture(t), servertest.StartRedisProxy(t, servertest.NewRedisURL(t))
	proxy.SetPartitioned(true)
	runHub(t, firm.Server, proxy.URL)
	socket := firm.openSocket(firm.Employee)

	firm.AddEntry(firm.Employee, firm.Project, servertest.Today, hours.One)

	assert.Contains(t, socket.Receive().Topics, "time-entries")
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	firm := newFixture(t)
	socket := firm.openSocket(firm.Employee)
	stop := runHub(t, firm.Server, servertest.NewRedisURL(t))

	stop()

	assert.Equal(t, websocket.CloseServiceRestart, socket.ReceiveCloseCode())
}
