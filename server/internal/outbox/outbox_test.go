package outbox_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sitehour/server/internal/model"
	"sitehour/server/internal/outbox"
	"sitehour/server/internal/servertest"
)

const testKind outbox.Kind[string] = "test"

// newServerWithMessage stores one message, whose handler records its payload and returns handlerErr.
func newServerWithMessage(t *testing.T, handlerErr error) (server *servertest.Server, payloads *[]string) {
	server, payloads = servertest.New(t), &[]string{}
	testKind.Handle(server.Registry, func(_ context.Context, payload string) error {
		*payloads = append(*payloads, payload)
		return handlerErr
	})
	require.NoError(t, testKind.Add(server.DB, "payload"))
	return server, payloads
}

func TestADeliveredMessageIsNotDeliveredAgain(t *testing.T) {
	t.Parallel()
	server, payloads := newServerWithMessage(t, nil)
	var message model.OutboxMessage
	require.NoError(t, server.DB.Take(&message).Error)

	require.NoError(t, server.Registry.Deliver(t.Context(), message.ID))
	require.NoError(t, server.Registry.Deliver(t.Context(), message.ID))

	assert.Equal(t, []string{"payload"}, *payloads)
}

func TestAFinishedMessageKeepsNoPayload(t *testing.T) {
	t.Parallel()
	server, _ := newServerWithMessage(t, nil)

	server.DeliverOutbox()

	assert.Equal(t, 1, server.CountRows("outbox_messages", "payload = '{}'"))
}

func TestAFailedMessageIsDeliveredAgain(t *testing.T) {
	t.Parallel()
	server, payloads := newServerWithMessage(t, errors.New("timeout"))

	server.DeliverOutbox()
	server.DeliverOutbox()

	assert.Len(t, *payloads, 2)
}

func TestAPermanentFailureFinishesTheMessage(t *testing.T) {
	t.Parallel()
	server, _ := newServerWithMessage(t, outbox.ErrPermanent)

	server.DeliverOutbox()

	assert.Equal(t, 1, server.CountRows("outbox_messages", "failed AND finished_at IS NOT NULL"))
}

func TestARolledBackTransactionLeavesNoMessage(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	err := server.Transact(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, testKind.Add(tx, "payload"))
		return assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	assert.Zero(t, server.CountRows("outbox_messages", "true"))
}

func TestCleanupDeletesOnlyFinishedMessages(t *testing.T) {
	t.Parallel()
	server, _ := newServerWithMessage(t, nil)
	server.DeliverOutbox()
	require.NoError(t, testKind.Add(server.DB, "undelivered"))
	server.Advance(25 * time.Hour)

	server.RunPeriodicJobs()

	assert.Zero(t, server.CountRows("outbox_messages", "finished_at IS NOT NULL"))
	assert.Equal(t, 1, server.CountRows("outbox_messages", "finished_at IS NULL"))
}
