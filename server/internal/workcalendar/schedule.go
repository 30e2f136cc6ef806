// Package workcalendar is the one place that says when employees work: their scheduled shifts,
// holidays, leave and target hours per date. The app's offline twin is src/utils/workCalendar.ts,
// and both are tested with testdata/days.json.
package workcalendar

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
)

const minutesPerDay = 24 * 60

// Schedule holds what decides one employee's days. It answers only for the dates it was loaded for.
type Schedule struct {
	HireDate calendar.Date
	// DeactivatedOn is the last day of an inactive employee.
	DeactivatedOn *calendar.Date
	// InactivePeriods are the earlier breaks in the employment.
	InactivePeriods []InactivePeriod
	// DefaultWorkPeriod applies on dates that no assignment covers.
	DefaultWorkPeriod *WorkPeriod
	// Assignments are ordered by their work period's start time.
	Assignments []Assignment
	// Holidays are all of the firm's, those of other locations included.
	Holidays HolidaysByDate
	// Leave holds pending and approved requests. Only approved ones change a day.
	Leave []Leave
}

// InactivePeriod holds the dates between DeactivatedOn and ReactivatedOn, both exclusive.
type InactivePeriod struct {
	DeactivatedOn calendar.Date `json:"deactivated_on"`
	ReactivatedOn calendar.Date `json:"reactivated_on"`
}

// WorkPeriod is a weekly shift pattern.
type WorkPeriod struct {
	ID               uuid.UUID
	Name             string
	Weekdays         pq.Int32Array `gorm:"type:integer[]"`
	StartTime        calendar.TimeOfDay
	EndTime          calendar.TimeOfDay
	BreakMinutes     int
	DailyTargetHours hours.Amount
}

// IsOvernight reports whether a shift ends on the date after its start.
func (p *WorkPeriod) IsOvernight() bool {
	return p.EndTime <= p.StartTime
}

// getEndMinutes counts from the midnight before the shift's start.
func (p *WorkPeriod) getEndMinutes() int {
	if p.IsOvernight() {
		return p.EndTime.Minutes() + minutesPerDay
	}
	return p.EndTime.Minutes()
}

// Assignment is an assignment with its project, client, location and work period.
type Assignment struct {
	EmployeeID uuid.UUID
	StartDate  calendar.Date
	// LastShiftDate is the earliest of EndDate, the project's end date and the date on which the
	// project was closed or put on hold. It is nil when there is none of them.
	LastShiftDate  *calendar.Date
	ProjectID      uuid.UUID
	WorkLocationID *uuid.UUID
	WorkPeriodID   uuid.UUID
	WorkPeriod     *WorkPeriod `gorm:"-"`

	// LoadForShifts and LoadInFull set these. TimeZone is the location's, else the firm's.
	ID          uuid.UUID
	ProjectCode string
	ProjectName string
	TimeZone    string
	Zone        *time.Location `gorm:"-"`

	// Only LoadInFull sets these.
	EndDate           *calendar.Date
	Role              string
	ProjectStatus     string
	ClientCompanyName string
	WorkLocationName  *string
	Latitude          *float64
	Longitude         *float64
	RadiusM           *int
}

// Holiday is a day off at one location, or in the whole firm when WorkLocationID is nil.
type Holiday struct {
	Date           calendar.Date
	Name           string
	WorkLocationID *uuid.UUID
}

// AppliesTo reports whether the holiday holds at workLocationID, which is nil for no location.
func (h *Holiday) AppliesTo(workLocationID *uuid.UUID) bool {
	return h.WorkLocationID == nil || (workLocationID != nil && *h.WorkLocationID == *workLocationID)
}

// HolidaysByDate indexes a firm's holidays.
type HolidaysByDate map[calendar.Date][]Holiday

// IndexHolidays groups holidays by date and keeps their order.
func IndexHolidays(holidays []Holiday) HolidaysByDate {
	index := HolidaysByDate{}
	for _, holiday := range holidays {
		index[holiday.Date] = append(index[holiday.Date], holiday)
	}
	return index
}

// findHoliday returns the first of one date's holidays that holds at workLocationID, or nil.
func findHoliday(holidays []Holiday, workLocationID *uuid.UUID) *Holiday {
	for index := range holidays {
		if holiday := &holidays[index]; holiday.AppliesTo(workLocationID) {
			return holiday
		}
	}
	return nil
}

// Leave is an absence. Kind is private: see package leave for who may read it.
type Leave struct {
	ID         uuid.UUID
	EmployeeID uuid.UUID
	Kind       string
	Status     string
	StartDate  calendar.Date
	EndDate    calendar.Date
}
