package live

import (
	"context"
	"encoding/json"
	"errors"
	"os"
	"strings"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	// minPublishInterval turns any rate of changes into at most 50 Redis commands a second.
	minPublishInterval = 20 * time.Millisecond
	retryDelay         = 500 * time.Millisecond
	// idleTimeout of silence is followed by a ping, and a second one by a new connection.
	idleTimeout = 5 * time.Second
)

// batch is a message on the Redis channel, after the id of the replica that sent it.
type batch struct {
	Changes []Change `json:",omitempty"`
	HasGap  bool     `json:",omitempty"`
}

// Run exchanges changes with the other replicas through Redis until ctx ends. Redis pub/sub stores
// nothing, so every interruption on either side reaches the subscriptions as a gap.
func (h *Hub) Run(ctx context.Context, redisURL string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return errors.New("REDIS_URL is not a Redis URL")
	}
	client := redis.NewClient(options)
	defer func() { _ = client.Close() }()

	var group sync.WaitGroup
	group.Go(func() { h.publishBatches(ctx, client) })
	group.Go(func() { h.maintainSubscription(ctx, client) })
	<-ctx.Done()
	h.dispatchUpdate(Update{IsShutdown: true}, everyone)
	group.Wait()
	return nil
}

func (h *Hub) publishBatches(ctx context.Context, client *redis.Client) {
	wasFailing := false
	for {
		select {
		case <-ctx.Done():
			return
		case <-h.outgoing.signal:
		}
		delay := minPublishInterval
		err := h.publishBatch(ctx, client)
		if err != nil {
			h.outgoing.markGap()
			delay = retryDelay
		}
		if err != nil && !wasFailing && ctx.Err() == nil {
			h.logger.WarnContext(ctx, "live updates cannot be published to other replicas", "error", err)
		}
		wasFailing = err != nil
		sleepUnlessCancelled(ctx, delay)
	}
}

func (h *Hub) publishBatch(ctx context.Context, client *redis.Client) error {
	var outgoing batch
	outgoing.Changes, outgoing.HasGap = h.outgoing.dequeueAll()
	encoded, err := json.Marshal(outgoing)
	if err != nil {
		return err
	}
	return client.Publish(ctx, h.channel, h.replicaID.String()+" "+string(encoded)).Err()
}

// maintainSubscription logs only the first of consecutive failures, so that an outage does not flood the log.
func (h *Hub) maintainSubscription(ctx context.Context, client *redis.Client) {
	wasFailing := false
	for ctx.Err() == nil {
		wasSubscribed, err := h.receiveBatches(ctx, client)
		if (wasSubscribed || !wasFailing) && ctx.Err() == nil {
			h.logger.WarnContext(ctx, "live updates from other replicas are interrupted", "error", err)
		}
		wasFailing = true
		sleepUnlessCancelled(ctx, retryDelay)
	}
}

// receiveBatches subscribes on a new connection, and returns when that fails.
func (h *Hub) receiveBatches(ctx context.Context, client *redis.Client) (wasSubscribed bool, err error) {
	subscription := client.Subscribe(ctx, h.channel)
	closeSubscription := func() { _ = subscription.Close() }
	defer closeSubscription()
	// ReceiveTimeout does not return when ctx ends.
	stopWatching := context.AfterFunc(ctx, closeSubscription)
	defer stopWatching()

	for isPingPending := false; err == nil; {
		var received any
		received, err = subscription.ReceiveTimeout(ctx, idleTimeout)
		isPingPending = errors.Is(err, os.ErrDeadlineExceeded) && !isPingPending
		if isPingPending {
			err = subscription.Ping(ctx)
		}
		switch received := received.(type) {
		case *redis.Subscription:
			wasSubscribed = true
			h.dispatchUpdate(Update{HasGap: true}, everyone)
		case *redis.Message:
			err = h.dispatchBatch(received.Payload)
		}
	}
	return wasSubscribed, err
}

func (h *Hub) dispatchBatch(payload string) error {
	replicaID, encoded, _ := strings.Cut(payload, " ")
	if replicaID == h.replicaID.String() {
		return nil
	}
	var incoming batch
	if err := json.Unmarshal([]byte(encoded), &incoming); err != nil {
		return err
	}
	if incoming.HasGap {
		h.dispatchUpdate(Update{HasGap: true}, everyone)
	}
	h.dispatchChanges(incoming.Changes)
	return nil
}

func sleepUnlessCancelled(ctx context.Context, duration time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
}
