package model

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
)

// ClientTimesheet is a snapshot of one client's approved hours. TotalAmount is a decimal number in
// Currency, and leaves out UnratedHours.
type ClientTimesheet struct {
	ID              uuid.UUID
	FirmID          uuid.UUID
	SequenceNumber  int
	ClientCompanyID uuid.UUID
	ProjectID       *uuid.UUID
	FromDate        calendar.Date
	ToDate          calendar.Date
	Status          api.ClientTimesheetStatus
	FirmName        string
	ClientName      string
	ClientTaxID     *string
	Currency        string
	LineCount       int
	TotalHours      hours.Amount
	UnratedHours    hours.Amount
	TotalAmount     string
	CreatedAt       time.Time
}

// GetNumber returns the number that people see, such as "TS-0042".
func (t ClientTimesheet) GetNumber() string {
	return fmt.Sprintf("TS-%04d", t.SequenceNumber)
}

// ClientTimesheetProject is a project as it was when the timesheet was created.
type ClientTimesheetProject struct {
	TimesheetID         uuid.UUID
	ProjectID           uuid.UUID
	Code                string
	Name                string
	PurchaseOrderNumber *string
}

// ClientTimesheetEvent records that an employee, or a contact of the client, set Status.
type ClientTimesheetEvent struct {
	ID           uuid.UUID
	TimesheetID  uuid.UUID
	Status       api.ClientTimesheetStatus
	EmployeeID   *uuid.UUID
	ContactEmail *string
	SignerName   *string
	// Comment is a dispute's reason or an invoice's number.
	Comment   *string
	CreatedAt time.Time
}

// SignOffLink lets one contact of the client read and answer a timesheet.
type SignOffLink struct {
	ID              uuid.UUID
	TimesheetID     uuid.UUID
	ContactEmail    string
	Language        api.Language
	IncludesAmounts bool
	TokenHash       []byte
	Delivery        api.SignOffDelivery
	ExpiresAt       time.Time
	CreatedAt       time.Time
}
