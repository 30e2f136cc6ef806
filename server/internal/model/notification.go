package model

import (
	"time"

	"github.com/google/uuid"

	"sitehour/server/internal/calendar"
)

// Notification tells RecipientID about the row SubjectID, whose table follows from Kind.
type Notification struct {
	ID               uuid.UUID
	FirmID           uuid.UUID
	RecipientID      uuid.UUID
	ActorID          *uuid.UUID
	Kind             string
	SubjectID        *uuid.UUID
	WeekStart        *calendar.Date
	ReportCount      *int
	DeduplicationKey *string
	CreatedAt        time.Time
	ReadAt           *time.Time
}

// MutedNotificationKind is a kind of notification that an employee has switched off.
type MutedNotificationKind struct {
	EmployeeID uuid.UUID
	Kind       string
}

// PushToken is the APNs or FCM token of the phone that holds a session.
type PushToken struct {
	Token     string
	SessionID uuid.UUID
	Platform  string
	// AppID is the iOS bundle identifier or the Android package name.
	AppID string
}
