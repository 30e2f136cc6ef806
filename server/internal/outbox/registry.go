package outbox

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/model"
)

// ErrPermanent marks a handler's error as one that a retry cannot fix.
var ErrPermanent = errors.New("permanent failure")

// PeriodicJob runs on every replica, at start and then at Interval, so it must be idempotent.
type PeriodicJob struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Registry holds the background work of every feature.
type Registry struct {
	db           *gorm.DB
	handlers     map[string]func(ctx context.Context, payload []byte) error
	PeriodicJobs []PeriodicJob
}

// NewRegistry returns a registry for the messages in db.
func NewRegistry(db *gorm.DB) *Registry {
	registry := &Registry{db: db, handlers: map[string]func(context.Context, []byte) error{}}
	registry.Schedule("delete_old_outbox_messages", time.Hour, registry.deleteOldMessages)
	return registry
}

// Handle registers the handler of the kind's messages.
func (k Kind[Payload]) Handle(registry *Registry, handler func(ctx context.Context, payload Payload) error) {
	registry.handlers[string(k)] = func(ctx context.Context, encoded []byte) error {
		var payload Payload
		if err := json.Unmarshal(encoded, &payload); err != nil {
			return fmt.Errorf("%w: decode payload of %s: %w", ErrPermanent, k, err)
		}
		return handler(ctx, payload)
	}
}

// Schedule registers a periodic job.
func (r *Registry) Schedule(name string, interval time.Duration, run func(ctx context.Context) error) {
	r.PeriodicJobs = append(r.PeriodicJobs, PeriodicJob{Name: name, Interval: interval, Run: run})
}

// Deliver runs the handler of the message with messageID, unless the message is finished or gone.
// Success and ErrPermanent finish the message; any other error leaves it for a retry.
func (r *Registry) Deliver(ctx context.Context, messageID uuid.UUID) error {
	db := r.db.WithContext(ctx)
	var message model.OutboxMessage
	err := db.Where("id = ? AND finished_at IS NULL", messageID).Take(&message).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	handler, ok := r.handlers[message.Kind]
	if !ok {
		return fmt.Errorf("no handler is registered for outbox kind %q", message.Kind)
	}

	handlerErr := handler(ctx, []byte(message.Payload))
	if handlerErr != nil && !errors.Is(handlerErr, ErrPermanent) {
		return handlerErr
	}
	// The payload is dropped so that a finished message holds nothing about a person.
	finished := map[string]any{"finished_at": db.NowFunc(), "failed": handlerErr != nil, "payload": "{}"}
	return errors.Join(handlerErr, db.Model(&message).Updates(finished).Error)
}
