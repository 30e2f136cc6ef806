package timesheet

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

// CreateTimeReport creates the caller's empty draft for a week, or returns the week's report.
func (h *Handler) CreateTimeReport(ctx context.Context, request api.CreateTimeReportRequestObject) (api.CreateTimeReportResponseObject, error) {
	caller, weekStart := access.GetCaller(ctx), request.Body.WeekStart
	if err := checkWeekStart(weekStart, caller.FirmDate(h.Now())); err != nil {
		return nil, err
	}
	var row ReportRow
	var isCreated bool
	err := h.Transact(ctx, func(tx *gorm.DB) (err error) {
		if isCreated, err = ensureReport(tx, caller, weekStart); err != nil {
			return err
		}
		err = SelectReports(tx).Where("time_reports.employee_id = ? AND week_start = ?", caller.EmployeeID, weekStart).Take(&row).Error
		if err != nil || !isCreated {
			return err
		}
		live.Announce(tx, newWeekChange(caller))
		return audit.Record(tx, caller, audit.Event{
			EmployeeID: caller.EmployeeID, Entity: audit.EntityTimeReport, EntityID: row.ID, Action: audit.ActionCreated,
		})
	})
	if isCreated {
		return api.CreateTimeReport201JSONResponse(row.ToAPI()), err
	}
	return api.CreateTimeReport200JSONResponse{TimeReportJSONResponse: api.TimeReportJSONResponse(row.ToAPI())}, err
}

func checkWeekStart(weekStart, today calendar.Date) error {
	if weekStart != weekStart.WeekStart() {
		return problem.Unprocessable("week_start_not_monday", "weekStart %s is not a Monday", weekStart).WithField("weekStart")
	}
	if weekStart > today {
		return problem.Unprocessable("date_too_far_ahead", "weekStart %s is after %s, the Monday of the current week",
			weekStart, today.WeekStart()).WithField("weekStart")
	}
	return nil
}

// ensureReport inserts an empty draft unless the caller has a report for weekStart. Its version is 1,
// since a concurrent CreateTimeEntry takes version 0 to mean that there is no report.
func ensureReport(tx *gorm.DB, caller *access.Caller, weekStart calendar.Date) (isCreated bool, err error) {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.TimeReport{
		ID: model.NewID(), FirmID: caller.FirmID, EmployeeID: caller.EmployeeID, WeekStart: weekStart, Status: model.ReportDraft, Version: 1,
	})
	return result.RowsAffected > 0, result.Error
}
