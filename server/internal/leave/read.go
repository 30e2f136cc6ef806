package leave

import (
	"context"

	"github.com/google/uuid"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/workcalendar"
)

// GetLeaveRequest returns one request that the caller may read.
func (h *Handler) GetLeaveRequest(ctx context.Context, request api.GetLeaveRequestRequestObject) (api.GetLeaveRequestResponseObject, error) {
	response, err := h.loadResponse(ctx, request.ID)
	return api.GetLeaveRequest200JSONResponse{LeaveRequestJSONResponse: response}, err
}

func (h *Handler) loadResponse(ctx context.Context, id uuid.UUID) (api.LeaveRequestJSONResponse, error) {
	row, err := findRow(h.DB.WithContext(ctx), access.GetCaller(ctx), id)
	if err != nil {
		return api.LeaveRequestJSONResponse{}, err
	}
	items, err := h.convertRows(ctx, []requestRow{row})
	if err != nil {
		return api.LeaveRequestJSONResponse{}, err
	}
	return api.LeaveRequestJSONResponse(items[0]), nil
}

// convertRows is the only way from rows to responses, so that no route skips removePrivateFields.
func (h *Handler) convertRows(ctx context.Context, rows []requestRow) ([]api.LeaveRequest, error) {
	if len(rows) == 0 {
		return []api.LeaveRequest{}, nil
	}
	caller := access.GetCaller(ctx)
	from, to := rows[0].StartDate, rows[0].EndDate
	for _, row := range rows {
		from, to = min(from, row.StartDate), max(to, row.EndDate)
	}
	employeeIDs := pagination.MapRows(rows, func(row requestRow) uuid.UUID { return row.EmployeeID })
	schedules, err := workcalendar.Load(h.DB.WithContext(ctx), caller.FirmID, employeeIDs, from, to)
	if err != nil {
		return nil, err
	}

	return pagination.MapRows(rows, func(row requestRow) api.LeaveRequest {
		row = removePrivateFields(caller, row)
		var kind *api.LeaveKind
		if row.Kind != "" {
			kind = new(api.LeaveKind(row.Kind))
		}
		return api.LeaveRequest{
			ID:              row.ID,
			EmployeeID:      row.EmployeeID,
			EmployeeName:    row.EmployeeName,
			Kind:            kind,
			StartDate:       row.StartDate,
			EndDate:         row.EndDate,
			WorkingDayCount: countWorkingDays(schedules[row.EmployeeID], row.StartDate, row.EndDate),
			Note:            row.Note,
			Status:          api.LeaveStatus(row.Status),
			DecidedBy:       row.DecidedBy,
			DecidedByName:   row.DecidedByName,
			DecidedAt:       row.DecidedAt,
			Comment:         row.Comment,
			CreatedAt:       row.CreatedAt,
			HasDecider:      row.HasDecider,
			CanDecide:       checkDecision(caller, row) == nil,
			CanCancel:       checkCancellation(caller, row, caller.FirmDate(h.Now())) == nil,
		}
	}), nil
}

func countWorkingDays(schedule *workcalendar.Schedule, from, to calendar.Date) int {
	dayCount := 0
	for _, day := range schedule.ListDays(from, to) {
		if day.IsWorkingDay() || day.NonWorkingReason == workcalendar.ReasonLeave {
			dayCount++
		}
	}
	return dayCount
}
