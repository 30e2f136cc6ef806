package assignment

import (
	"slices"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/workcalendar"
)

// comparedDayCount covers a week, after which work periods repeat, and a day on each side for
// overnight shifts.
const comparedDayCount = 9

// findFirstOverlap returns the date of the first planned shift that shares time with a shift of other.
func findFirstOverlap(planned, other *workcalendar.Assignment) (calendar.Date, bool) {
	from := max(planned.StartDate, other.StartDate).AddDays(-1)
	otherShifts := listShifts(other, from)
	for _, shift := range listShifts(planned, from) {
		overlapsShift := func(otherShift workcalendar.Shift) bool {
			return shift.GetStart().Before(otherShift.GetEnd()) && otherShift.GetStart().Before(shift.GetEnd())
		}
		if slices.ContainsFunc(otherShifts, overlapsShift) {
			return shift.Date, true
		}
	}
	return "", false
}

func listShifts(assignment *workcalendar.Assignment, from calendar.Date) []workcalendar.Shift {
	var shifts []workcalendar.Shift
	for dayIndex := range comparedDayCount {
		date := from.AddDays(dayIndex)
		if date.IsWithin(assignment.StartDate, assignment.LastShiftDate) && slices.Contains(assignment.WorkPeriod.Weekdays, int32(date.Weekday())) {
			shifts = append(shifts, workcalendar.Shift{Date: date, Assignment: assignment})
		}
	}
	return shifts
}
