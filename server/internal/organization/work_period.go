package organization

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/problem"
)

const minutesPerDay = 24 * 60

var workPeriods = resource{
	name:  "work period",
	table: "work_periods",
	ownCondition: `work_periods.id IN (SELECT work_period_id FROM assignments WHERE employee_id = @employee
		UNION ALL SELECT default_work_period_id FROM employees WHERE id = @employee)`,
	topics: []string{"work-periods", "assignments", "employees"},
	referencingTables: map[string]string{
		"assignments_work_period_fkey":       "assignments",
		"employees_default_work_period_fkey": "employees",
	},
}

var workPeriodOrder = pagination.Order[model.WorkPeriod]{
	Columns: []string{"sort_name", "id"},
	GetKey:  func(row *model.WorkPeriod) []any { return []any{&row.SortName, &row.ID} },
}

// ListWorkPeriods returns a page of the work periods that the caller may read.
func (h *Handler) ListWorkPeriods(ctx context.Context, request api.ListWorkPeriodsRequestObject) (api.ListWorkPeriodsResponseObject, error) {
	params := request.Params
	query := workPeriods.queryReadable(h.DB.WithContext(ctx), access.GetCaller(ctx)).Scopes(
		database.Search(params.Search, "name"),
		database.WhereSet("lower(name) = lower(?)", params.Name))
	page, err := pagination.Fetch(query, workPeriodOrder, params.Limit, params.Cursor)
	return api.ListWorkPeriods200JSONResponse{Items: pagination.MapRows(page.Rows, convertWorkPeriod), NextCursor: page.NextCursor}, err
}

// GetWorkPeriod returns one work period.
func (h *Handler) GetWorkPeriod(ctx context.Context, request api.GetWorkPeriodRequestObject) (api.GetWorkPeriodResponseObject, error) {
	period, err := findRow[model.WorkPeriod](workPeriods.queryReadable(h.DB.WithContext(ctx), access.GetCaller(ctx)), workPeriods, request.ID)
	return api.GetWorkPeriod200JSONResponse(convertWorkPeriod(period)), err
}

// CreateWorkPeriod adds a work period.
func (h *Handler) CreateWorkPeriod(ctx context.Context, request api.CreateWorkPeriodRequestObject) (api.CreateWorkPeriodResponseObject, error) {
	body := request.Body
	period := model.WorkPeriod{
		ID: model.NewID(), FirmID: access.GetCaller(ctx).FirmID, Name: body.Name,
		Weekdays: slices.Sorted(slices.Values(body.Weekdays)), StartTime: body.StartTime, EndTime: body.EndTime,
		BreakMinutes: optional.ValueOr(body.BreakMinutes, 0), DailyTargetHours: body.DailyTargetHours,
	}
	if err := checkBreakLength(period); err != nil {
		return nil, err
	}
	err := h.writeResource(ctx, workPeriods, func(tx *gorm.DB, _ *access.Caller) error {
		return tx.Create(&period).Error
	})
	return api.CreateWorkPeriod201JSONResponse(convertWorkPeriod(period)), err
}

// UpdateWorkPeriod changes a work period.
func (h *Handler) UpdateWorkPeriod(ctx context.Context, request api.UpdateWorkPeriodRequestObject) (api.UpdateWorkPeriodResponseObject, error) {
	body := request.Body
	var period model.WorkPeriod
	err := h.writeResource(ctx, workPeriods, func(tx *gorm.DB, caller *access.Caller) (err error) {
		if period, err = lockRow[model.WorkPeriod](tx, caller, workPeriods, request.ID); err != nil {
			return err
		}
		optional.Apply(&period.Name, body.Name)
		optional.Apply(&period.StartTime, body.StartTime)
		optional.Apply(&period.EndTime, body.EndTime)
		optional.Apply(&period.BreakMinutes, body.BreakMinutes)
		optional.Apply(&period.DailyTargetHours, body.DailyTargetHours)
		if body.Weekdays != nil {
			period.Weekdays = slices.Sorted(slices.Values(*body.Weekdays))
		}
		if err := checkBreakLength(period); err != nil {
			return err
		}
		return updateRow(tx, &period)
	})
	return api.UpdateWorkPeriod200JSONResponse(convertWorkPeriod(period)), err
}

// DeleteWorkPeriod deletes a work period that nothing uses.
func (h *Handler) DeleteWorkPeriod(ctx context.Context, request api.DeleteWorkPeriodRequestObject) (api.DeleteWorkPeriodResponseObject, error) {
	return api.DeleteWorkPeriod204Response{}, h.deleteUnused(ctx, workPeriods, &model.WorkPeriod{}, request.ID)
}

func checkBreakLength(period model.WorkPeriod) error {
	shiftMinutes := period.EndTime.Minutes() - period.StartTime.Minutes()
	if shiftMinutes <= 0 {
		shiftMinutes += minutesPerDay
	}
	if period.BreakMinutes >= shiftMinutes {
		return problem.Unprocessable("break_too_long", "breakMinutes is %d, expected less than the shift's %d minutes",
			period.BreakMinutes, shiftMinutes).WithField("breakMinutes")
	}
	return nil
}

func convertWorkPeriod(period model.WorkPeriod) api.WorkPeriod {
	return api.WorkPeriod{
		ID: period.ID, FirmID: period.FirmID, Name: period.Name, Weekdays: period.Weekdays,
		StartTime: period.StartTime, EndTime: period.EndTime,
		BreakMinutes: period.BreakMinutes, DailyTargetHours: period.DailyTargetHours,
	}
}
