package job

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"sitehour/server/internal/model"
)

const (
	relayBatchSize = 500
	// reconciliationDelay is how long a message that Redis has lost waits to be enqueued again.
	// Enqueueing one that Redis still holds is a harmless task id conflict.
	reconciliationDelay = 30 * time.Second
	// maxRetryCount outlasts the outbox's own limit on a message's age, which ends the retries.
	maxRetryCount   = 10_000
	deliveryTimeout = 2 * time.Minute
)

// relayMessages enqueues the messages that are new or overdue. Each is claimed by one replica.
func (r *Runner) relayMessages(ctx context.Context, client *asynq.Client) error {
	db := r.DB.WithContext(ctx)
	now := db.NowFunc()
	var messageIDs []uuid.UUID
	err := db.Raw(`
		UPDATE outbox_messages SET enqueued_at = ? WHERE id IN (
			SELECT id FROM outbox_messages
			WHERE finished_at IS NULL AND (enqueued_at IS NULL OR enqueued_at < ?)
			ORDER BY enqueued_at NULLS FIRST, created_at LIMIT ? FOR UPDATE SKIP LOCKED)
		RETURNING id`, now, now.Add(-reconciliationDelay), relayBatchSize).Scan(&messageIDs).Error
	if err != nil {
		return err
	}

	for index, messageID := range messageIDs {
		_, err := client.EnqueueContext(ctx, asynq.NewTask(deliverTaskType, []byte(messageID.String())),
			asynq.Queue(r.QueueName), asynq.TaskID(messageID.String()), asynq.MaxRetry(maxRetryCount), asynq.Timeout(deliveryTimeout))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			releaseErr := db.Model(&model.OutboxMessage{}).Where("id IN ?", messageIDs[index:]).Update("enqueued_at", nil).Error
			return errors.Join(err, releaseErr)
		}
	}
	return nil
}
