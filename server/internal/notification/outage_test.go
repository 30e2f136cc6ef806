package notification_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/job"
	"sitehour/server/internal/servertest"
)

const inviteeEmail = "sam@example.com"

// outageFixture is a server with its job runner and hub, whose Redis, relay and mail can fail.
type outageFixture struct {
	*servertest.Firm
	relay *servertest.PushRelay
	redis *servertest.RedisProxy
}

func newOutageFixture(t *testing.T) outageFixture {
	firm, relay := newFirmWithPhone(t)
	server, redis := firm.Server, servertest.StartRedisProxy(t, servertest.NewRedisURL(t))
	runner := job.Runner{DB: server.DB, Registry: server.Registry, Logger: server.Logger, RedisURL: redis.URL, QueueName: server.DatabaseURL}
	stopped := make(chan error)
	go func() { stopped <- runner.Run(t.Context()) }()
	go func() { stopped <- server.Hub.Run(t.Context(), redis.URL) }()
	t.Cleanup(func() { assert.NoError(t, errors.Join(<-stopped, <-stopped)) })
	return outageFixture{Firm: firm, relay: relay, redis: redis}
}

func (f outageFixture) approveAndInvite() {
	approveLastWeek(f.Firm)
	f.HR.Post("/employees", servertest.JSON{
		"fullName": "Sam Carter", "employeeNo": "E-900", "email": inviteeEmail, "hireDate": servertest.Today, "roles": []string{"employee"},
	}).Expect(http.StatusCreated)
}

func (f outageFixture) assertDeliveredOnce(t *testing.T) {
	isFinished := func() bool { return f.Server.CountRows("outbox_messages", "finished_at IS NULL") == 0 }
	require.Eventually(t, isFinished, 30*time.Second, 20*time.Millisecond)
	assert.Len(t, f.relay.GetDelivered(), 1)
	assert.Len(t, f.Server.Mailbox.GetMessages(inviteeEmail), 1)
}

func TestApprovalAndInviteAreDeliveredAfterRedisRecovers(t *testing.T) {
	t.Parallel()
	fixture := newOutageFixture(t)
	fixture.redis.SetPartitioned(true)
	fixture.approveAndInvite()
	fixture.Server.WaitForLog("relay_outbox")
	require.Empty(t, fixture.relay.GetDelivered())

	fixture.redis.SetPartitioned(false)

	fixture.assertDeliveredOnce(t)
}

func TestApprovalAndInviteAreDeliveredAfterMailAndRelayRecover(t *testing.T) {
	t.Parallel()
	fixture := newOutageFixture(t)
	fixture.relay.SetStatus(http.StatusBadGateway)
	fixture.Server.Mailbox.SetFailure(errors.New("SMTP connection refused"))
	fixture.approveAndInvite()
	fixture.Server.WaitForLog("status 502")
	fixture.Server.WaitForLog("SMTP connection refused")

	fixture.relay.SetStatus(http.StatusOK)
	fixture.Server.Mailbox.SetFailure(nil)

	fixture.assertDeliveredOnce(t)
}
