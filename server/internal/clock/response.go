package clock

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
)

// datedEvent is an event with what it takes from its shift.
type datedEvent struct {
	model.ClockEvent
	WorkDate   calendar.Date
	ShiftFlags pq.StringArray `gorm:"type:text[]"`
}

func toAPIFlags(flags []string) []api.ClockFlag {
	return pagination.MapRows(flags, func(flag string) api.ClockFlag { return api.ClockFlag(flag) })
}

func toAPIEvent(event datedEvent, viewerID uuid.UUID) api.ClockEvent {
	if event.EmployeeID != viewerID {
		event.Latitude, event.Longitude = nil, nil
	}
	if slices.Contains(event.ShiftFlags, model.FlagCorrected) {
		event.Flags = mergeFlags(event.Flags, model.FlagCorrected)
	}
	return api.ClockEvent{
		ID: event.ID, EmployeeID: event.EmployeeID, ShiftID: event.ShiftID, Type: api.ClockEventType(event.Type),
		At: event.At, ProjectID: event.ProjectID, WorkDate: event.WorkDate,
		Latitude: event.Latitude, Longitude: event.Longitude,
		DistanceM: event.DistanceM, NoLocation: slices.Contains(event.Flags, model.FlagNoLocation),
		Flags: toAPIFlags(event.Flags), SyncedAt: event.SyncedAt,
	}
}

func toAPICorrection(correction model.ShiftCorrection) api.ShiftCorrection {
	return api.ShiftCorrection{
		ID: correction.ID, ShiftID: correction.ShiftID, ProjectID: correction.ProjectID,
		StartedAt: correction.StartedAt, EndedAt: correction.EndedAt, BreakMinutes: correction.BreakMinutes,
		Reason: correction.Reason, CreatedAt: correction.CreatedAt,
	}
}

func toAPIShift(shift namedShift) api.Shift {
	return api.Shift{
		ID: shift.ID, EmployeeID: shift.EmployeeID, ProjectID: shift.ProjectID, ProjectCode: shift.ProjectCode,
		ProjectName: shift.ProjectName, WorkLocationName: shift.WorkLocationName,
		TimeZone: shift.TimeZone, WorkDate: shift.WorkDate, StartedAt: shift.StartedAt,
		EndedAt: shift.EndedAt, BreakStartedAt: shift.BreakStartedAt,
		BreakSeconds: shift.BreakSeconds, WorkedSeconds: shift.WorkedSeconds,
		ClockedHours: hours.FromDuration(time.Duration(shift.WorkedSeconds) * time.Second),
		Flags:        toAPIFlags(shift.Flags), Events: []api.ClockEvent{}, Corrections: []api.ShiftCorrection{},
	}
}
