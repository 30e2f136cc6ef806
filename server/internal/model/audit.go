package model

import (
	"time"

	"github.com/google/uuid"
)

// AuditEvent records that ActorID changed a row that belongs to EmployeeID.
type AuditEvent struct {
	ID         uuid.UUID
	FirmID     uuid.UUID
	ActorID    uuid.UUID
	EmployeeID uuid.UUID
	Entity     string
	EntityID   uuid.UUID
	Action     string
	Changes    map[string]AuditChange `gorm:"serializer:json"`
	CreatedAt  time.Time
}

// AuditChange is one field's value before and after. Both are nil for a personal field.
type AuditChange struct {
	From any `json:"from,omitempty"`
	To   any `json:"to,omitempty"`
}
