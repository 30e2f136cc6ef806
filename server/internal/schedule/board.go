package schedule

import (
	"context"

	"github.com/google/uuid"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/workcalendar"
)

// GetScheduleBoard returns a page of employees with their days of one week.
func (h *Handler) GetScheduleBoard(ctx context.Context, request api.GetScheduleBoardRequestObject) (api.GetScheduleBoardResponseObject, error) {
	caller, db, filter := access.GetCaller(ctx), h.DB.WithContext(ctx), request.Params
	weekStart := optional.ValueOr(filter.WeekStart, caller.FirmDate(h.Now()).WeekStart())
	if weekStart != weekStart.WeekStart() {
		return nil, problem.InvalidField("weekStart", "invalid_value", "weekStart %s is not a Monday", weekStart)
	}
	query := boardQuery{db: db, firmID: caller.FirmID, weekStart: weekStart, now: h.Now(), filter: filter}

	page, err := pagination.Fetch(query.selectEmployees().Select("id, full_name, sort_name, working_now").Scopes(
		database.WhereSet("working_now = ?", filter.WorkingNow),
		database.WhereSet("unassigned = ?", filter.Unassigned),
	), employeeOrder, filter.Limit, filter.Cursor)
	if err != nil {
		return nil, err
	}
	counts, err := query.countEmployees()
	if err != nil {
		return nil, err
	}
	// A shift of the day before or after the week can overlap one inside it.
	dates := calendar.ListDates(weekStart.AddDays(-1), weekStart.AddDays(7))
	employeeIDs := pagination.MapRows(page.Rows, func(row employeeRow) uuid.UUID { return row.ID })
	schedules, err := workcalendar.LoadForShifts(db, caller.FirmID, employeeIDs, dates[0], dates[len(dates)-1])
	if err != nil {
		return nil, err
	}

	items := pagination.MapRows(page.Rows, func(row employeeRow) api.ScheduleBoardRow {
		return buildBoardRow(row, schedules[row.ID], dates)
	})
	return api.GetScheduleBoard200JSONResponse{WeekStart: weekStart, Counts: counts, Items: items, NextCursor: page.NextCursor}, nil
}
