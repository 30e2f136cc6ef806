package clock

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/pagination"
)

// An event's shift and sequence break ties, so that events with equal times keep their order.
var eventOrder = pagination.Order[listedEvent]{
	Columns: []string{"shifts.work_date", "shifts.started_at", "shifts.last_event_at", "shifts.id", "clock_events.sequence"},
	GetKey: func(row *listedEvent) []any {
		return []any{&row.Event.WorkDate, &row.ShiftStartedAt, &row.ShiftLastEventAt, &row.Event.ShiftID, &row.Event.Sequence}
	},
}

var shiftOrder = pagination.Order[namedShift]{
	Columns:    []string{"shifts.work_date", "shifts.started_at", "shifts.id"},
	Descending: true,
	GetKey:     func(row *namedShift) []any { return []any{&row.WorkDate, &row.StartedAt, &row.ID} },
}

type listedEvent struct {
	Event            datedEvent `gorm:"embedded"`
	ShiftStartedAt   time.Time
	ShiftLastEventAt time.Time
}

// filterShifts is the scope of the readable shifts that match the filters which are not nil.
func filterShifts(caller *access.Caller, employeeID *uuid.UUID, from, to *calendar.Date) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		db = database.WhereSet("shifts.employee_id = ?", employeeID)(db)
		db = database.WhereSet("shifts.work_date >= ?", from)(db)
		db = database.WhereSet("shifts.work_date <= ?", to)(db)
		return caller.ReadableTimeRecords("shifts")(db)
	}
}

// ListClockEvents returns one page of the events that the caller may read.
func (h *Handler) ListClockEvents(ctx context.Context, request api.ListClockEventsRequestObject) (api.ListClockEventsResponseObject, error) {
	caller, params := access.GetCaller(ctx), request.Params
	query := h.DB.WithContext(ctx).Table("clock_events").
		Select(`clock_events.*, shifts.work_date, shifts.flags AS shift_flags,
			shifts.started_at AS shift_started_at, shifts.last_event_at AS shift_last_event_at`).
		Joins("JOIN shifts ON shifts.id = clock_events.shift_id").
		Scopes(
			filterShifts(caller, params.EmployeeID, params.From, params.To),
			database.WhereSet("clock_events.project_id = ?", params.ProjectID),
			database.WhereSet("shifts.work_date = ?", params.WorkDate),
			database.WhereSet("clock_events.type = ?", params.Type),
		)
	page, err := pagination.Fetch(query, eventOrder, params.Limit, params.Cursor)
	items := pagination.MapRows(page.Rows, func(row listedEvent) api.ClockEvent { return toAPIEvent(row.Event, caller.EmployeeID) })
	return api.ListClockEvents200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

// ListShifts returns one page of an employee's shifts, by default the caller's.
func (h *Handler) ListShifts(ctx context.Context, request api.ListShiftsRequestObject) (api.ListShiftsResponseObject, error) {
	caller, params, db := access.GetCaller(ctx), request.Params, h.DB.WithContext(ctx)
	employeeID := optional.ValueOr(params.EmployeeID, caller.EmployeeID)
	query := selectNamedShifts(db).Scopes(filterShifts(caller, &employeeID, params.From, params.To))
	page, err := pagination.Fetch(query, shiftOrder, params.Limit, params.Cursor)
	if err != nil {
		return nil, err
	}
	items, err := loadShiftDetails(db, caller.EmployeeID, page.Rows)
	return api.ListShifts200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}
