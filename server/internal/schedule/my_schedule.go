package schedule

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/workcalendar"
)

// One person's whole history is small, and with it no week is missing from the phone.
const (
	earliestDate calendar.Date = "0001-01-01"
	latestDate   calendar.Date = "9999-12-31"
)

// GetMySchedule returns what decides the caller's working days.
func (h *Handler) GetMySchedule(ctx context.Context, _ api.GetMyScheduleRequestObject) (api.GetMyScheduleResponseObject, error) {
	caller := access.GetCaller(ctx)
	schedules, err := workcalendar.LoadInFull(h.DB.WithContext(ctx), caller.FirmID, []uuid.UUID{caller.EmployeeID}, earliestDate, latestDate)
	if err != nil {
		return nil, err
	}
	schedule := schedules[caller.EmployeeID]

	var defaultWorkPeriod *api.ScheduleWorkPeriod
	if schedule.DefaultWorkPeriod != nil {
		defaultWorkPeriod = new(convertWorkPeriod(schedule.DefaultWorkPeriod))
	}
	return api.GetMySchedule200JSONResponse{
		TimeZone:          caller.FirmZone.String(),
		HireDate:          schedule.HireDate,
		DefaultWorkPeriod: defaultWorkPeriod,
		Assignments:       pagination.MapRows(schedule.Assignments, convertAssignment),
		Holidays:          pagination.MapRows(listOwnHolidays(schedule), convertHoliday),
		Leave:             pagination.MapRows(schedule.Leave, convertLeave),
	}, nil
}

// listOwnHolidays leaves out the holidays of locations to which the employee was never assigned.
func listOwnHolidays(schedule *workcalendar.Schedule) []workcalendar.Holiday {
	var holidays []workcalendar.Holiday
	for _, date := range slices.Sorted(maps.Keys(schedule.Holidays)) {
		for _, holiday := range schedule.Holidays[date] {
			appliesToAssignment := slices.ContainsFunc(schedule.Assignments, func(assignment workcalendar.Assignment) bool {
				return holiday.AppliesTo(assignment.WorkLocationID)
			})
			if holiday.WorkLocationID == nil || appliesToAssignment {
				holidays = append(holidays, holiday)
			}
		}
	}
	return holidays
}

func convertWorkPeriod(period *workcalendar.WorkPeriod) api.ScheduleWorkPeriod {
	return api.ScheduleWorkPeriod{
		ID: period.ID, Name: period.Name, Weekdays: period.Weekdays, StartTime: period.StartTime, EndTime: period.EndTime,
		BreakMinutes: period.BreakMinutes, DailyTargetHours: period.DailyTargetHours,
	}
}

func convertAssignment(assignment workcalendar.Assignment) api.ScheduleAssignment {
	return api.ScheduleAssignment{
		ID:                assignment.ID,
		StartDate:         assignment.StartDate,
		EndDate:           assignment.EndDate,
		LastShiftDate:     assignment.LastShiftDate,
		Role:              assignment.Role,
		ProjectID:         assignment.ProjectID,
		ProjectCode:       assignment.ProjectCode,
		ProjectName:       assignment.ProjectName,
		ProjectStatus:     api.ScheduleAssignmentProjectStatus(assignment.ProjectStatus),
		ClientCompanyName: assignment.ClientCompanyName,
		WorkLocationID:    assignment.WorkLocationID,
		WorkLocationName:  assignment.WorkLocationName,
		Latitude:          assignment.Latitude,
		Longitude:         assignment.Longitude,
		RadiusM:           assignment.RadiusM,
		TimeZone:          assignment.TimeZone,
		WorkPeriod:        convertWorkPeriod(assignment.WorkPeriod),
	}
}

func convertHoliday(holiday workcalendar.Holiday) api.ScheduleHoliday {
	return api.ScheduleHoliday{Date: holiday.Date, Name: holiday.Name, WorkLocationID: holiday.WorkLocationID}
}

func convertLeave(leave workcalendar.Leave) api.ScheduleLeave {
	return api.ScheduleLeave{
		ID: leave.ID, Kind: api.LeaveKind(leave.Kind), Status: api.LeaveStatus(leave.Status),
		StartDate: leave.StartDate, EndDate: leave.EndDate,
	}
}
