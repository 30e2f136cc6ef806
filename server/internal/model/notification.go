package model

import (
	"time"

	"github.com/google/uuid"
)

// Notification tells RecipientID about the row SubjectID, whose table follows from Kind.
type Notification struct {
	ID               uuid.UUID
	FirmID           uuid.UUID
	RecipientID      uuid.UUID
	ActorID          *uuid.UUID
	Kind             string
	SubjectID        *uuid.UUID
	DeduplicationKey *string
	CreatedAt        time.Time
	ReadAt           *time.Time
}
