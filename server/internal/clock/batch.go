package clock

import (
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/project"
)

// upload is one event of a request. ShiftID and ProjectID are uuid.Nil where the request has none.
type upload struct {
	model.ClockEvent
	// status is empty until the event is decided.
	status api.ClockEventResultStatus
	code   string
}

// decide rejects the event with code, or accepts it when code is "".
func (u *upload) decide(code string) {
	u.status, u.code = api.ClockEventResultStatusCreated, code
	if code != "" {
		u.status = api.ClockEventResultStatusRejected
	}
}

// batch decides one employee's uploaded events without touching the database.
type batch struct {
	now      time.Time
	projects project.Eligibilities
	// shifts holds the employee's stored shifts that the events can name or overlap, then new ones.
	shifts []*model.Shift
	// geofences is keyed by shift id.
	geofences map[uuid.UUID]*project.Geofence
	// storedIDs maps the ids in use, by an event or a shift, to whether they are the employee's events.
	storedIDs map[uuid.UUID]bool

	changedShifts []*model.Shift
	createdEvents []model.ClockEvent
}

func newBatch(state clockState, employeeID uuid.UUID, now time.Time) *batch {
	created := &batch{now: now, projects: state.projects, geofences: map[uuid.UUID]*project.Geofence{}, storedIDs: map[uuid.UUID]bool{}}
	for _, related := range state.shifts {
		isOwn := related.EmployeeID == employeeID
		created.storedIDs[related.ID] = false
		for _, eventID := range related.EventIDs {
			created.storedIDs[eventID] = isOwn
		}
		if isOwn {
			created.shifts = append(created.shifts, &related.Shift)
			created.geofences[related.ID] = related.Geofence
		}
	}
	return created
}

// apply decides every one of uploads, whose ids are distinct.
func (b *batch) apply(uploads []*upload) error {
	for _, event := range uploads {
		b.checkUpload(event)
	}
	ordered := slices.Clone(uploads)
	slices.SortStableFunc(ordered, func(first, second *upload) int { return first.At.Compare(second.At) })

	for index, event := range ordered {
		switch {
		case event.status != "":
		case event.Type == model.ClockIn:
			if err := b.startShift(event, ordered[index+1:]); err != nil {
				return err
			}
		default:
			b.continueShift(event)
		}
	}
	return nil
}

// checkUpload decides the events whose result does not depend on any other.
func (b *batch) checkUpload(event *upload) {
	isOwnEvent, isStored := b.storedIDs[event.ID]
	switch {
	case isOwnEvent:
		event.status = api.ClockEventResultStatusDuplicate
	case isStored:
		event.decide(codeIDConflict)
	case event.At.After(b.now.Add(maxTimeAhead)):
		event.decide(codeEventInFuture)
	case (event.Latitude == nil) != (event.Longitude == nil):
		event.decide(codeInvalidPosition)
	case event.Type == model.ClockIn && event.ProjectID == uuid.Nil:
		event.decide(codeProjectRequired)
	}
}

// startShift decides a clock-in. It first tries the shift with its events among following, since an
// earlier shift that arrives late is acceptable only if it ends before the next one starts.
func (b *batch) startShift(clockIn *upload, following []*upload) error {
	shift, err := b.newShift(clockIn)
	if refusal, ok := errors.AsType[*problem.Error](err); ok {
		clockIn.decide(refusal.Code)
		return nil
	}
	if err != nil {
		return err
	}

	trial := *shift
	var members []*upload
	for _, event := range following {
		if trial.EndedAt != nil {
			break
		}
		if event.status == "" && event.Type != model.ClockIn && (event.ShiftID == shift.ID || event.ShiftID == uuid.Nil) {
			advanceShift(&trial, event.Type, event.At)
			members = append(members, event)
		}
	}
	if code := b.checkOverlap(&trial); code != "" {
		clockIn.decide(code)
		return nil
	}

	b.shifts = append(b.shifts, shift)
	b.record(shift, clockIn)
	for _, event := range members {
		b.advance(shift, event)
	}
	return nil
}

// newShift returns the shift that clockIn would open, or a *problem.Error when it is not eligible.
func (b *batch) newShift(clockIn *upload) (*model.Shift, error) {
	eligibility, err := b.projects.Find(clockIn.ProjectID)
	if err != nil {
		return nil, err
	}
	workDate, err := eligibility.GetWorkDate(clockIn.At)
	if err != nil {
		return nil, err
	}
	for _, other := range b.shifts {
		if isProjectSwitch := other.EndedAt != nil && other.EndedAt.Equal(clockIn.At); isProjectSwitch {
			workDate = other.WorkDate
		}
	}
	b.geofences[clockIn.ID] = eligibility.Geofence
	return &model.Shift{
		ID: clockIn.ID, FirmID: clockIn.FirmID, EmployeeID: clockIn.EmployeeID, ProjectID: clockIn.ProjectID,
		TimeZone: eligibility.TimeZone, WorkDate: workDate, StartedAt: clockIn.At, LastEventAt: clockIn.At,
	}, eligibility.CheckInstant(clockIn.At, workDate)
}

func (b *batch) checkOverlap(shift *model.Shift) string {
	index := slices.IndexFunc(b.shifts, func(other *model.Shift) bool { return isOverlapping(shift, other) })
	switch {
	case index < 0:
		return ""
	case b.shifts[index].EndedAt == nil:
		return codeShiftAlreadyOpen
	default:
		return codeShiftOverlap
	}
}

// continueShift decides a break or a clock-out for the shift that it names, else for the open one.
func (b *batch) continueShift(event *upload) {
	index := slices.IndexFunc(b.shifts, func(shift *model.Shift) bool {
		return shift.ID == event.ShiftID || (event.ShiftID == uuid.Nil && shift.EndedAt == nil)
	})
	if index < 0 {
		event.decide(codeShiftNotFound)
		return
	}
	b.advance(b.shifts[index], event)
}

func (b *batch) advance(shift *model.Shift, event *upload) {
	if code := advanceShift(shift, event.Type, event.At); code != "" {
		event.decide(code)
		return
	}
	b.record(shift, event)
}

// record accepts event as the next one of shift.
func (b *batch) record(shift *model.Shift, event *upload) {
	event.decide("")
	event.ShiftID, event.ProjectID, event.Sequence = shift.ID, shift.ProjectID, shift.EventCount
	flagEvent(&event.ClockEvent, b.geofences[shift.ID])
	b.createdEvents = append(b.createdEvents, event.ClockEvent)

	shift.EventCount++
	shift.Flags = mergeFlags(shift.Flags, event.Flags...)
	if !slices.Contains(b.changedShifts, shift) {
		b.changedShifts = append(b.changedShifts, shift)
	}
}
