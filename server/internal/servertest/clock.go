package servertest

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
)

// AddShift stores a shift without breaks on Firm.Project, with its events, bypassing the API. The
// times are in the firm's zone. An end that is not after start is on the next day, and an empty
// end leaves the shift open. Its events are at the work location and carry flags.
func (f *Firm) AddShift(person *Person, workDate calendar.Date, start, end calendar.TimeOfDay, flags ...string) model.Shift {
	f.Server.t.Helper()
	zone, err := calendar.LoadZone(f.TimeZone)
	require.NoError(f.Server.t, err)

	startedAt := workDate.At(start, zone).UTC()
	shift := model.Shift{
		ID: uuid.New(), FirmID: f.ID, EmployeeID: person.ID, ProjectID: f.Project.ID, TimeZone: f.TimeZone,
		WorkDate: workDate, StartedAt: startedAt, LastEventAt: startedAt, EventCount: 1, Flags: append([]string{}, flags...),
	}
	clockIn := model.ClockEvent{
		ID: shift.ID, FirmID: f.ID, EmployeeID: person.ID, ShiftID: shift.ID, Type: model.ClockIn, At: startedAt,
		ProjectID: f.Project.ID, Latitude: f.WorkLocation.Latitude, Longitude: f.WorkLocation.Longitude,
		DistanceM: new(0), Flags: shift.Flags, SyncedAt: startedAt,
	}
	events := []model.ClockEvent{clockIn}

	if end != "" {
		endDate := workDate
		if end <= start {
			endDate = workDate.AddDays(1)
		}
		endedAt := endDate.At(end, zone).UTC()
		shift.EndedAt, shift.LastEventAt, shift.EventCount = &endedAt, endedAt, 2
		shift.WorkedSeconds = int(endedAt.Sub(startedAt) / time.Second)
		clockOut := clockIn
		clockOut.ID, clockOut.Sequence, clockOut.Type, clockOut.At = uuid.New(), 1, model.ClockOut, endedAt
		events = append(events, clockOut)
	}
	f.Server.Insert(&shift, &events)
	return shift
}
