package model

import (
	"time"

	"github.com/google/uuid"

	"sitehour/server/internal/calendar"
)

// Values of LeaveRequest.Status.
const (
	LeavePending   = "pending"
	LeaveApproved  = "approved"
	LeaveRejected  = "rejected"
	LeaveCancelled = "cancelled"
)

// LeaveRequest is an absence for an inclusive range of dates.
type LeaveRequest struct {
	ID         uuid.UUID
	FirmID     uuid.UUID
	EmployeeID uuid.UUID
	Kind       string
	StartDate  calendar.Date
	EndDate    calendar.Date
	Note       *string
	Status     string
	DecidedBy  *uuid.UUID
	DecidedAt  *time.Time
	Comment    *string
	CreatedAt  time.Time
}
