package model

import (
	"time"

	"github.com/google/uuid"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
)

// Values of Project.Status.
const (
	ProjectPlanned = "planned"
	ProjectActive  = "active"
	ProjectOnHold  = "on_hold"
	ProjectClosed  = "closed"
)

// Project is work done for one client. Its time zone is its location's, else the firm's.
type Project struct {
	ID                  uuid.UUID
	FirmID              uuid.UUID
	Code                string
	Name                string
	SortName            string `gorm:"->"`
	ClientCompanyID     uuid.UUID
	WorkLocationID      *uuid.UUID
	StartDate           calendar.Date
	EndDate             *calendar.Date
	BudgetHours         *hours.Amount
	Status              string
	PurchaseOrderNumber *string
}

// ProjectInactivePeriod is an interval in which a project's status was not active. EndedAt is nil
// while that is still so.
type ProjectInactivePeriod struct {
	ProjectID uuid.UUID
	StartedAt time.Time
	EndedAt   *time.Time
}

// Assignment places an employee on a project for an inclusive range of dates.
type Assignment struct {
	ID           uuid.UUID
	FirmID       uuid.UUID
	ProjectID    uuid.UUID
	EmployeeID   uuid.UUID
	StartDate    calendar.Date
	EndDate      *calendar.Date
	Role         string
	WorkPeriodID uuid.UUID
	// HourlyRate is a decimal number in the firm's currency.
	HourlyRate *string
}
