package payroll

import (
	"github.com/google/uuid"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/workcalendar"
)

// summarizeEmployee returns the row of person, whose schedule and records are those of dates.
func summarizeEmployee(person employeeRow, dates []calendar.Date, schedule *workcalendar.Schedule, records timeRecords) api.PayrollRow {
	row := api.PayrollRow{
		EmployeeID: person.ID, EmployeeName: person.FullName, EmployeeNo: person.EmployeeNo,
		DeactivatedOn: schedule.DeactivatedOn,
	}
	days := schedule.GetDays(dates)
	statuses := records.listStatuses(len(days))
	workingDayHours := make([]hours.Amount, len(days))
	for _, group := range records.entryGroups {
		for index, dayIndex := range group.DayIndexes {
			amount := hours.Amount(group.Hundredths[index])
			addHoursByStatus(&row, statuses[dayIndex], amount)
			switch getNonWorkingReason(schedule, days[dayIndex], group.ProjectID) {
			case "":
				workingDayHours[dayIndex] += amount
			case workcalendar.ReasonHoliday:
				row.HolidayHours += amount
			default:
				row.NonWorkingDayHours += amount
			}
		}
	}
	for dayIndex, day := range days {
		row.TargetHours += day.TargetHours
		row.AboveTargetHours += max(workingDayHours[dayIndex]-day.TargetHours, 0)
		if day.NonWorkingReason == workcalendar.ReasonLeave {
			addLeaveDay(&row.LeaveDays, api.LeaveKind(day.Leave.Kind))
		}
	}
	return row
}

// getNonWorkingReason avoids computing day again for each entry: the project matters only on a
// date that is a holiday somewhere.
func getNonWorkingReason(schedule *workcalendar.Schedule, day workcalendar.Day, projectID uuid.UUID) workcalendar.NonWorkingReason {
	if len(schedule.Holidays[day.Date]) == 0 {
		return day.NonWorkingReason
	}
	return schedule.GetNonWorkingReason(day.Date, projectID)
}

func addHoursByStatus(row *api.PayrollRow, status string, amount hours.Amount) {
	switch status {
	case model.ReportApproved:
		row.ApprovedHours += amount
	case model.ReportSubmitted:
		row.PendingHours += amount
	default:
		row.UnsubmittedHours += amount
	}
}

func addLeaveDay(leaveDays *api.PayrollLeaveDays, kind api.LeaveKind) {
	switch kind {
	case api.LeaveKindVacation:
		leaveDays.Vacation++
	case api.LeaveKindSick:
		leaveDays.Sick++
	case api.LeaveKindOther:
		leaveDays.Other++
	}
}
