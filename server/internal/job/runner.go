// Package job runs background work: it relays outbox messages to asynq, delivers them with
// retries, and runs the periodic jobs.
package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"sitehour/server/internal/outbox"
)

const (
	deliverTaskType = "outbox:deliver"
	workerCount     = 4
	pollInterval    = 250 * time.Millisecond
	shutdownTimeout = 10 * time.Second
	maxRetryDelay   = 5 * time.Minute
)

// Runner is one replica's share of the background work.
type Runner struct {
	DB       *gorm.DB
	Registry *outbox.Registry
	Logger   *slog.Logger
	RedisURL string
	// QueueName separates installations that share a Redis server.
	QueueName string
}

// Run works until ctx ends. An unreachable Redis delays messages and is not an error.
func (r *Runner) Run(ctx context.Context) error {
	redisOptions, err := asynq.ParseRedisURI(r.RedisURL)
	if err != nil {
		return errors.New("REDIS_URL is not a Redis URL")
	}
	client := asynq.NewClient(redisOptions)
	defer func() { _ = client.Close() }()

	workers := asynq.NewServer(redisOptions, asynq.Config{
		Concurrency:              workerCount,
		Queues:                   map[string]int{r.QueueName: 1},
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc:           getRetryDelay,
		ShutdownTimeout:          shutdownTimeout,
		Logger:                   asynqLogger{r.Logger},
		LogLevel:                 asynq.WarnLevel,
	})
	if err := workers.Start(asynq.HandlerFunc(r.deliverTask)); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer workers.Shutdown()

	relay := func(ctx context.Context) error { return r.relayMessages(ctx, client) }
	jobs := append([]outbox.PeriodicJob{{Name: "relay_outbox", Interval: pollInterval, Run: relay}}, r.Registry.PeriodicJobs...)
	var group sync.WaitGroup
	for _, job := range jobs {
		group.Go(func() { r.repeatJob(ctx, job) })
	}
	group.Wait()
	return nil
}

func (r *Runner) deliverTask(ctx context.Context, task *asynq.Task) error {
	messageID, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return asynq.RevokeTask
	}
	err = r.Registry.Deliver(ctx, messageID)
	if err != nil {
		r.Logger.WarnContext(ctx, "outbox delivery failed", "message_id", messageID, "error", err)
	}
	if errors.Is(err, outbox.ErrPermanent) {
		return asynq.RevokeTask
	}
	return err
}

func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	const maxDoublingCount = 10
	return min(time.Second<<min(retryCount, maxDoublingCount), maxRetryDelay)
}

// repeatJob logs only the first of consecutive failures, so that an outage does not flood the log.
func (r *Runner) repeatJob(ctx context.Context, job outbox.PeriodicJob) {
	ticker := time.NewTicker(job.Interval)
	defer ticker.Stop()
	wasFailing := false
	for {
		err := job.Run(ctx)
		if err != nil && !wasFailing && ctx.Err() == nil {
			r.Logger.ErrorContext(ctx, "periodic job failed", "job", job.Name, "error", err)
		}
		wasFailing = err != nil
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}
