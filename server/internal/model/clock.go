package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"sitehour/server/internal/calendar"
)

// Values of ClockEvent.Type.
const (
	ClockIn         = "in"
	ClockBreakStart = "break_start"
	ClockBreakEnd   = "break_end"
	ClockOut        = "out"
)

// Values of ClockEvent.Flags and Shift.Flags. FlagCorrected is set on shifts alone.
const (
	FlagNoLocation      = "no_location"
	FlagOutsideLocation = "outside_location"
	FlagMockLocation    = "mock_location"
	FlagClockSkew       = "clock_skew"
	FlagCorrected       = "corrected"
)

// Shift is the result of one clock-in's events, with its latest correction applied. EndedAt is nil
// and WorkedSeconds is 0 while it is open.
type Shift struct {
	ID             uuid.UUID
	FirmID         uuid.UUID
	EmployeeID     uuid.UUID
	ProjectID      uuid.UUID
	TimeZone       string
	WorkDate       calendar.Date
	StartedAt      time.Time
	EndedAt        *time.Time
	BreakStartedAt *time.Time
	BreakSeconds   int
	WorkedSeconds  int
	LastEventAt    time.Time
	EventCount     int
	// Flags is the union of the events' flags, and FlagCorrected.
	Flags pq.StringArray `gorm:"type:text[]"`
}

// ClockEvent is one tap. The device makes its ID. Sequence is its index within the shift.
type ClockEvent struct {
	ID         uuid.UUID
	FirmID     uuid.UUID
	EmployeeID uuid.UUID
	ShiftID    uuid.UUID
	Sequence   int
	Type       string
	At         time.Time
	ProjectID  uuid.UUID
	Latitude   *float64
	Longitude  *float64
	// DistanceM is the distance to the project's work location, when both positions are known.
	DistanceM *int
	Flags     pq.StringArray `gorm:"type:text[]"`
	SyncedAt  time.Time
}

// ShiftCorrection states a shift's real times. Sequence is its index among the shift's corrections.
type ShiftCorrection struct {
	ID           uuid.UUID
	FirmID       uuid.UUID
	EmployeeID   uuid.UUID
	ShiftID      uuid.UUID
	Sequence     int
	ProjectID    uuid.UUID
	StartedAt    time.Time
	EndedAt      time.Time
	BreakMinutes int
	Reason       string
	CreatedAt    time.Time
}
