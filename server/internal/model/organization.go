package model

import (
	"github.com/google/uuid"
	"github.com/lib/pq"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
)

// ClientCompany is an organization at which the firm places people.
type ClientCompany struct {
	ID       uuid.UUID
	FirmID   uuid.UUID
	Name     string
	SortName string `gorm:"->"`
	TaxID    *string
	Notes    *string
	Active   bool
}

// WorkLocation is a client's site. A nil TimeZone means the firm's.
type WorkLocation struct {
	ID              uuid.UUID
	FirmID          uuid.UUID
	ClientCompanyID uuid.UUID
	Name            string
	SortName        string `gorm:"->"`
	Latitude        *float64
	Longitude       *float64
	RadiusM         int
	TimeZone        *string
}

// WorkPeriod is a weekly shift pattern. It runs overnight when EndTime is not after StartTime.
type WorkPeriod struct {
	ID               uuid.UUID
	FirmID           uuid.UUID
	Name             string
	SortName         string        `gorm:"->"`
	Weekdays         pq.Int32Array `gorm:"type:integer[]"`
	StartTime        calendar.TimeOfDay
	EndTime          calendar.TimeOfDay
	BreakMinutes     int
	DailyTargetHours hours.Amount
}

// Holiday is a day off at one location, or in the whole firm when WorkLocationID is nil.
type Holiday struct {
	ID             uuid.UUID
	FirmID         uuid.UUID
	Date           calendar.Date
	Name           string
	WorkLocationID *uuid.UUID
}
