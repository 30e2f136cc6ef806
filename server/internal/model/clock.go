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
// and WorkedSeconds is 0 while it is open. The JSON names here and in ClockEvent are the columns,
// because the write path exchanges these rows with PostgreSQL as JSON.
type Shift struct {
	ID             uuid.UUID     `json:"id"`
	FirmID         uuid.UUID     `json:"firm_id"`
	EmployeeID     uuid.UUID     `json:"employee_id"`
	ProjectID      uuid.UUID     `json:"project_id"`
	TimeZone       string        `json:"time_zone"`
	WorkDate       calendar.Date `json:"work_date"`
	StartedAt      time.Time     `json:"started_at"`
	EndedAt        *time.Time    `json:"ended_at"`
	BreakStartedAt *time.Time    `json:"break_started_at"`
	BreakSeconds   int           `json:"break_seconds"`
	WorkedSeconds  int           `json:"worked_seconds"`
	LastEventAt    time.Time     `json:"last_event_at"`
	EventCount     int           `json:"event_count"`
	// Flags is the union of the events' flags, and FlagCorrected.
	Flags pq.StringArray `json:"flags" gorm:"type:text[]"`
}

// ClockEvent is one tap. The device makes its ID. Sequence is its index within the shift.
type ClockEvent struct {
	ID         uuid.UUID `json:"id"`
	FirmID     uuid.UUID `json:"firm_id"`
	EmployeeID uuid.UUID `json:"employee_id"`
	ShiftID    uuid.UUID `json:"shift_id"`
	Sequence   int       `json:"sequence"`
	Type       string    `json:"type"`
	At         time.Time `json:"at"`
	ProjectID  uuid.UUID `json:"project_id"`
	Latitude   *float64  `json:"latitude"`
	Longitude  *float64  `json:"longitude"`
	// DistanceM is the distance to the project's work location, when both positions are known.
	DistanceM *int           `json:"distance_m"`
	Flags     pq.StringArray `json:"flags" gorm:"type:text[]"`
	SyncedAt  time.Time      `json:"synced_at"`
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
