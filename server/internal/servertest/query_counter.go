package servertest

import (
	"context"
	"sync/atomic"
	"time"

	"gorm.io/gorm/logger"
)

// queryCounter counts statements through GORM's logger, which sees each of them once.
type queryCounter struct {
	logger.Interface
	count *atomic.Int64
}

func (q queryCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	q.count.Add(1)
}
