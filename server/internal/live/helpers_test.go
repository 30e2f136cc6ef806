package live_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/live"
	"sitehour/server/internal/servertest"
)

const (
	closeUnauthenticated = 4401
	markerTopic          = "marker"
)

type fixture struct {
	*servertest.Firm
	t       testing.TB
	address string
}

func newFixture(t testing.TB) fixture {
	firm := servertest.New(t).NewFirm()
	return fixture{Firm: firm, t: t, address: firm.Server.Listen()}
}

func (f fixture) openSocket(person *servertest.Person) *servertest.Socket {
	return servertest.OpenSocket(f.t, f.address, person.GetAccessToken())
}

// drainTopics returns every topic that the person's socket has been sent so far.
func (f fixture) drainTopics(person *servertest.Person, socket *servertest.Socket) []string {
	f.Server.Hub.Publish([]live.Change{{FirmID: person.FirmID, Topics: []string{markerTopic}, EmployeeIDs: []uuid.UUID{person.ID}}})
	topics := socket.ReceiveUntil(markerTopic)
	return topics[:len(topics)-1]
}

func runHub(t testing.TB, server *servertest.Server, redisURL string) context.CancelFunc {
	ctx, stop := context.WithCancel(t.Context())
	stopped := make(chan error)
	go func() { stopped <- server.Hub.Run(ctx, redisURL) }()
	t.Cleanup(func() { assert.NoError(t, <-stopped) })
	return stop
}

// runSubscribedHub returns once the hub has subscribed, which socket sees as a gap.
func runSubscribedHub(t testing.TB, server *servertest.Server, redisURL string, socket *servertest.Socket) {
	runHub(t, server, redisURL)
	require.Equal(t, "ready", socket.Receive().Type)
}
