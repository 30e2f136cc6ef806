package model

import (
	"time"

	"github.com/google/uuid"
)

// OutboxMessage is a side effect that a transaction has requested. Payload is JSON.
type OutboxMessage struct {
	ID         uuid.UUID
	Kind       string
	Payload    string
	CreatedAt  time.Time
	EnqueuedAt *time.Time
	FinishedAt *time.Time
	Failed     bool
}
