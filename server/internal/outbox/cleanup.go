package outbox

import (
	"context"
	"time"

	"sitehour/server/internal/model"
)

const (
	finishedRetention = 24 * time.Hour
	// maxMessageAge ends the retries of a message that keeps failing.
	maxMessageAge = 7 * 24 * time.Hour
)

func (r *Registry) deleteOldMessages(ctx context.Context) error {
	now := r.db.NowFunc()
	return r.db.WithContext(ctx).
		Where("finished_at < ? OR (created_at < ? AND enqueued_at IS NOT NULL)", now.Add(-finishedRetention), now.Add(-maxMessageAge)).
		Delete(&model.OutboxMessage{}).Error
}
