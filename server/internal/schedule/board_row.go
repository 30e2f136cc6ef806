package schedule

import (
	"slices"
	"time"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/workcalendar"
)

// buildBoardRow takes the dates of the week and one day on each side.
func buildBoardRow(employee employeeRow, schedule *workcalendar.Schedule, dates []calendar.Date) api.ScheduleBoardRow {
	days := schedule.GetDays(dates)
	weekDays := days[1 : len(days)-1]
	overlappingShifts := findOverlappingShifts(days)
	return api.ScheduleBoardRow{
		EmployeeID:  employee.ID,
		FullName:    employee.FullName,
		WorkingNow:  employee.WorkingNow,
		Assignments: listWeekAssignments(schedule, weekDays[0].Date, weekDays[len(weekDays)-1].Date),
		Days: pagination.MapRows(weekDays, func(day workcalendar.Day) api.ScheduleBoardDay {
			return convertDay(day, overlappingShifts)
		}),
	}
}

// findOverlappingShifts compares instants, so it sees a night that runs into the next morning's
// shift, and shifts in different time zones. A shift may start at the instant that another ends.
func findOverlappingShifts(days []workcalendar.Day) []workcalendar.Shift {
	type interval struct {
		shift      workcalendar.Shift
		start, end time.Time
	}
	intervals := make([]interval, 0, 2*len(days))
	var overlapping []workcalendar.Shift
	for _, day := range days {
		for _, shift := range day.Shifts {
			current := interval{shift: shift, start: shift.GetStart(), end: shift.GetEnd()}
			for _, other := range intervals {
				if current.start.Before(other.end) && other.start.Before(current.end) {
					overlapping = append(overlapping, current.shift, other.shift)
				}
			}
			intervals = append(intervals, current)
		}
	}
	return overlapping
}

func listWeekAssignments(schedule *workcalendar.Schedule, weekStart, weekEnd calendar.Date) []api.ScheduleBoardAssignment {
	assignments := []api.ScheduleBoardAssignment{}
	for _, assignment := range schedule.Assignments {
		firstDate := max(assignment.StartDate, weekStart)
		if firstDate > weekEnd || !firstDate.IsWithin(assignment.StartDate, assignment.LastShiftDate) {
			continue
		}
		assignments = append(assignments, api.ScheduleBoardAssignment{
			ID: assignment.ID, ProjectCode: assignment.ProjectCode, ProjectName: assignment.ProjectName,
			StartDate: assignment.StartDate, LastShiftDate: assignment.LastShiftDate,
			StartTime: assignment.WorkPeriod.StartTime, EndTime: assignment.WorkPeriod.EndTime,
		})
	}
	return assignments
}

func convertDay(day workcalendar.Day, overlappingShifts []workcalendar.Shift) api.ScheduleBoardDay {
	status := api.ScheduleBoardDayStatusWorking
	if !day.IsWorkingDay() {
		status = api.ScheduleBoardDayStatus(day.NonWorkingReason)
	}
	var holidayName *string
	if day.Holiday != nil {
		holidayName = &day.Holiday.Name
	}
	shifts := pagination.MapRows(day.Shifts, func(shift workcalendar.Shift) api.ScheduleBoardShift {
		return api.ScheduleBoardShift{AssignmentID: shift.Assignment.ID, Overlapping: slices.Contains(overlappingShifts, shift)}
	})
	return api.ScheduleBoardDay{Date: day.Date, Status: status, HolidayName: holidayName, Shifts: shifts}
}
