package job_test

import (
	"context"
	"errors"
	"slices"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/job"
	"sitehour/server/internal/outbox"
	"sitehour/server/internal/servertest"
)

const (
	testKind     outbox.Kind[string] = "test"
	waitTimeout                      = 30 * time.Second
	pollInterval                     = 20 * time.Millisecond
)

func startRunner(t *testing.T, server *servertest.Server, redisURL string, handler func(context.Context, string) error) {
	registry := outbox.NewRegistry(server.DB)
	testKind.Handle(registry, handler)
	runner := job.Runner{DB: server.DB, Registry: registry, Logger: server.Logger, RedisURL: redisURL, QueueName: server.DatabaseURL}
	stopped := make(chan error)
	go func() { stopped <- runner.Run(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, <-stopped) })
}

func handleSuccessfully(context.Context, string) error { return nil }

func waitUntilFinished(t *testing.T, server *servertest.Server) {
	isFinished := func() bool { return server.CountRows("outbox_messages", "finished_at IS NULL") == 0 }
	require.Eventually(t, isFinished, waitTimeout, pollInterval)
}

func TestTwoReplicasDeliverEachMessageOnce(t *testing.T) {
	t.Parallel()
	server, redisURL := servertest.New(t), servertest.NewRedisURL(t)
	var deliveryCount atomic.Int64
	for range 2 {
		startRunner(t, server, redisURL, func(context.Context, string) error { deliveryCount.Add(1); return nil })
	}

	require.NoError(t, testKind.Add(server.DB, slices.Repeat([]string{"payload"}, 20)...))

	waitUntilFinished(t, server)
	assert.EqualValues(t, 20, deliveryCount.Load())
}

func TestFailedDeliveryIsRetried(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	var attemptCount atomic.Int64
	startRunner(t, server, servertest.NewRedisURL(t), func(context.Context, string) error {
		if attemptCount.Add(1) == 1 {
			return errors.New("connection refused")
		}
		return nil
	})

	require.NoError(t, testKind.Add(server.DB, "payload"))

	waitUntilFinished(t, server)
	assert.EqualValues(t, 2, attemptCount.Load())
}

func TestPermanentFailureFinishesTheMessage(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	startRunner(t, server, servertest.NewRedisURL(t), func(context.Context, string) error { return outbox.ErrPermanent })

	require.NoError(t, testKind.Add(server.DB, "payload"))

	waitUntilFinished(t, server)
	assert.Equal(t, 1, server.CountRows("outbox_messages", "failed"))
}

func TestMessageThatRedisLostIsEnqueuedAgain(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	require.NoError(t, testKind.Add(server.DB, "payload"))
	server.Exec("UPDATE outbox_messages SET enqueued_at = ?", server.Now().Add(-time.Minute))

	startRunner(t, server, servertest.NewRedisURL(t), handleSuccessfully)

	waitUntilFinished(t, server)
}

func TestMessageIsDeliveredAfterRedisRecovers(t *testing.T) {
	t.Parallel()
	server, redis := servertest.New(t), miniredis.RunT(t)
	redis.SetError("ERR unavailable")
	startRunner(t, server, "redis://"+redis.Addr(), handleSuccessfully)
	require.NoError(t, testKind.Add(server.DB, "payload"))
	require.Eventually(t, func() bool { return strings.Contains(server.GetLog(), "relay_outbox") }, waitTimeout, pollInterval)

	redis.SetError("")

	waitUntilFinished(t, server)
}

func TestDeliveredMessagesAreDeletedAfterADay(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	testKind.Handle(server.Registry, handleSuccessfully)
	require.NoError(t, testKind.Add(server.DB, "payload"))
	server.DeliverOutbox()

	server.Advance(25 * time.Hour)
	server.RunPeriodicJobs()

	assert.Zero(t, server.CountRows("outbox_messages", "true"))
}
