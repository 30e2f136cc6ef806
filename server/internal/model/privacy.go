package model

import (
	"time"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
)

// DeletionRequest asks HR to erase the personal data of EmployeeID.
type DeletionRequest struct {
	ID         uuid.UUID
	FirmID     uuid.UUID
	EmployeeID uuid.UUID
	Status     api.DeletionRequestStatus
	CreatedAt  time.Time
	DecidedBy  *uuid.UUID
	DecidedAt  *time.Time
}
