package workcalendar

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
)

// NonWorkingReason says why a date is not a working day. It is empty for a working day.
type NonWorkingReason string

// The reasons in order of precedence, so that ReasonLeave marks exactly the working days that
// leave replaces.
const (
	ReasonNotEmployed       NonWorkingReason = "not_employed"
	ReasonHoliday           NonWorkingReason = "holiday"
	ReasonOutsideWorkPeriod NonWorkingReason = "outside_work_period"
	ReasonLeave             NonWorkingReason = "leave"
)

// usualShiftCount is a capacity that keeps the scratch slices of GetDay off the heap.
const usualShiftCount = 4

// Shift is one occurrence of an assignment's work period. It belongs to the date of its start.
type Shift struct {
	Date       calendar.Date
	Assignment *Assignment
}

// GetStart returns the instant at which the shift starts.
func (s Shift) GetStart() time.Time {
	return s.Date.At(s.Assignment.WorkPeriod.StartTime, s.Assignment.Zone)
}

// GetEnd returns the instant at which the shift ends.
func (s Shift) GetEnd() time.Time {
	period, endDate := s.Assignment.WorkPeriod, s.Date
	if period.IsOvernight() {
		endDate = endDate.AddDays(1)
	}
	return endDate.At(period.EndTime, s.Assignment.Zone)
}

// Day is one date of one employee.
type Day struct {
	Date             calendar.Date
	NonWorkingReason NonWorkingReason
	// Shifts are those to be worked, by start time. A working day of an unassigned employee has none.
	Shifts      []Shift
	TargetHours hours.Amount
	// Holiday is the firm's or that of an assignment's location. The date is still a working day
	// when a shift at another location remains.
	Holiday *Holiday
	// Leave is the approved leave that covers the date, a weekend or holiday included.
	Leave *Leave
}

// IsWorkingDay reports whether the employee is expected to work.
func (d Day) IsWorkingDay() bool {
	return d.NonWorkingReason == ""
}

// GetDay returns the employee's date.
func (s *Schedule) GetDay(date calendar.Date) Day {
	day := Day{Date: date}
	if !s.isEmployedOn(date) {
		day.NonWorkingReason = ReasonNotEmployed
		return day
	}
	holidays := s.Holidays[date]
	day.Holiday = findHoliday(holidays, nil)
	day.Leave = s.findApprovedLeave(date)

	weekday := int32(date.Weekday()) //nolint:gosec // The value is 1 to 7.
	shifts := make([]Shift, 0, usualShiftCount)
	periods := make([]*WorkPeriod, 0, usualShiftCount)
	isAssigned := false
	for index := range s.Assignments {
		assignment := &s.Assignments[index]
		if !date.IsWithin(assignment.StartDate, assignment.LastShiftDate) {
			continue
		}
		isAssigned = true
		if holiday := findHoliday(holidays, assignment.WorkLocationID); holiday != nil {
			day.Holiday = holiday
		} else if slices.Contains(assignment.WorkPeriod.Weekdays, weekday) {
			shifts = append(shifts, Shift{Date: date, Assignment: assignment})
			periods = append(periods, assignment.WorkPeriod)
		}
	}
	if !isAssigned && day.Holiday == nil && s.DefaultWorkPeriod != nil && slices.Contains(s.DefaultWorkPeriod.Weekdays, weekday) {
		periods = append(periods, s.DefaultWorkPeriod)
	}

	switch {
	case len(periods) == 0 && day.Holiday != nil:
		day.NonWorkingReason = ReasonHoliday
	case len(periods) == 0:
		day.NonWorkingReason = ReasonOutsideWorkPeriod
	case day.Leave != nil:
		day.NonWorkingReason = ReasonLeave
	default:
		day.Shifts, day.TargetHours = append([]Shift(nil), shifts...), sumTargetHours(periods)
	}
	return day
}

// ListDays returns the days from from to to, both inclusive.
func (s *Schedule) ListDays(from, to calendar.Date) []Day {
	return s.GetDays(calendar.ListDates(from, to))
}

// GetDays returns a day per date. It spares listing the same dates again for each employee.
func (s *Schedule) GetDays(dates []calendar.Date) []Day {
	days := make([]Day, len(dates))
	for index, date := range dates {
		days[index] = s.GetDay(date)
	}
	return days
}

// GetNonWorkingReason is the day's reason for hours on projectID: on a working day, a holiday at
// that project's location counts too.
func (s *Schedule) GetNonWorkingReason(date calendar.Date, projectID uuid.UUID) NonWorkingReason {
	day := s.GetDay(date)
	hasProjectHoliday := slices.ContainsFunc(s.Assignments, func(assignment Assignment) bool {
		return assignment.ProjectID == projectID && findHoliday(s.Holidays[date], assignment.WorkLocationID) != nil
	})
	if day.IsWorkingDay() && hasProjectHoliday {
		return ReasonHoliday
	}
	return day.NonWorkingReason
}

func (s *Schedule) isEmployedOn(date calendar.Date) bool {
	isInactive := slices.ContainsFunc(s.InactivePeriods, func(period InactivePeriod) bool {
		return date > period.DeactivatedOn && date < period.ReactivatedOn
	})
	return !isInactive && date.IsWithin(s.HireDate, s.DeactivatedOn)
}

func (s *Schedule) findApprovedLeave(date calendar.Date) *Leave {
	for index := range s.Leave {
		if leave := &s.Leave[index]; leave.Status == model.LeaveApproved && date.IsWithin(leave.StartDate, &leave.EndDate) {
			return leave
		}
	}
	return nil
}

// sumTargetHours adds the targets of periods, which are ordered by start time. Overlapping periods
// count once, with their largest target: two projects in one day shift make 8 h, not 16 h.
func sumTargetHours(periods []*WorkPeriod) hours.Amount {
	var total, groupTarget hours.Amount
	groupEndMinutes := 0
	for _, period := range periods {
		if period.StartTime.Minutes() >= groupEndMinutes {
			total, groupTarget = total+groupTarget, 0
		}
		groupTarget = max(groupTarget, period.DailyTargetHours)
		groupEndMinutes = max(groupEndMinutes, period.getEndMinutes())
	}
	return total + groupTarget
}
