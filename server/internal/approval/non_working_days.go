package approval

import (
	"context"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/clock"
	"sitehour/server/internal/model"
	"sitehour/server/internal/timesheet"
)

// ListReportNonWorkingDays returns the days behind a report's non_working_day warning. It is apart
// from the report itself, since reading a week should not load the work calendar.
func (h *Handler) ListReportNonWorkingDays(
	ctx context.Context, request api.ListReportNonWorkingDaysRequestObject,
) (api.ListReportNonWorkingDaysResponseObject, error) {
	caller, db := access.GetCaller(ctx), h.DB.WithContext(ctx)
	report, err := timesheet.FindReport(db, caller, request.ID)
	if err != nil {
		return nil, err
	}
	week, err := loadWeek(db, caller.FirmID, report.WeekStart, []model.TimeReport{report.TimeReport})
	if err != nil {
		return nil, err
	}
	days := []api.ReportNonWorkingDay{}
	for dayIndex := range 7 {
		key := clock.DayKey{EmployeeID: report.EmployeeID, WorkDate: report.WeekStart.AddDays(dayIndex)}
		if reason := week.findNonWorkingReason(key); reason != "" {
			days = append(days, api.ReportNonWorkingDay{Date: key.WorkDate, Reason: api.ReportNonWorkingDayReason(reason)})
		}
	}
	return api.ListReportNonWorkingDays200JSONResponse{Days: days}, nil
}
