package model

import (
	"github.com/google/uuid"
	"github.com/lib/pq"

	"sitehour/server/internal/calendar"
)

// Employee is a person in a firm. AccountID is nil once the person is anonymized.
type Employee struct {
	ID                  uuid.UUID
	FirmID              uuid.UUID
	AccountID           *uuid.UUID
	FullName            string
	SortName            string `gorm:"->"`
	EmployeeNo          string
	Email               string
	Phone               *string
	HireDate            calendar.Date
	Roles               pq.StringArray `gorm:"type:text[]"`
	DefaultWorkPeriodID *uuid.UUID
	ApproverID          *uuid.UUID
	Active              bool
	// DeactivatedOn is the last day of an inactive employee, in the firm's time zone.
	DeactivatedOn *calendar.Date
	Anonymized    bool
}
