package timesheet

import (
	"context"
	"strings"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/clock"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/pagination"
)

// GetTimeReport returns a report with everything that its approver checks.
func (h *Handler) GetTimeReport(ctx context.Context, request api.GetTimeReportRequestObject) (api.GetTimeReportResponseObject, error) {
	caller, db := access.GetCaller(ctx), h.DB.WithContext(ctx)
	// The report is read first: its version may be older than the entries shown, but never newer.
	row, err := FindReport(db, caller, request.ID)
	if err != nil {
		return nil, err
	}
	var entries []entryRow
	err = selectEntries(db, "time_entries").Where("entry.report_id = ?", row.ID).
		Order(strings.Join(entryOrder.Columns, ", ")).Find(&entries).Error
	if err != nil {
		return nil, err
	}
	shifts, err := clock.LoadShifts(db, caller.EmployeeID, row.EmployeeID, row.WeekStart, row.WeekStart.WeekEnd())
	if err != nil {
		return nil, err
	}

	report := row.ToAPI()
	return api.GetTimeReport200JSONResponse{
		ID:            report.ID,
		EmployeeID:    report.EmployeeID,
		EmployeeName:  report.EmployeeName,
		WeekStart:     report.WeekStart,
		Status:        report.Status,
		Version:       report.Version,
		TotalHours:    report.TotalHours,
		SubmittedAt:   report.SubmittedAt,
		DecidedBy:     report.DecidedBy,
		DecidedByName: report.DecidedByName,
		DecidedAt:     report.DecidedAt,
		Comment:       report.Comment,
		CanDecide:     caller.CanDecideFor(row.EmployeeID, row.ApproverID),
		Entries:       pagination.MapRows(entries, entryRow.toAPI),
		Shifts:        shifts,
		ClockEvents:   clock.CollectEvents(shifts),
		Days:          summarizeDays(row.WeekStart, entries, shifts),
	}, nil
}

func summarizeDays(weekStart calendar.Date, entries []entryRow, shifts []api.Shift) []api.TimeReportDay {
	enteredByDate := map[calendar.Date]hours.Amount{}
	for _, entry := range entries {
		enteredByDate[entry.WorkDate] += entry.Hours
	}
	clockedByDate := clock.SumClockedTime(shifts)

	days := make([]api.TimeReportDay, 7)
	for index := range days {
		date := weekStart.AddDays(index)
		days[index] = api.TimeReportDay{
			Date:             date,
			EnteredHours:     enteredByDate[date],
			ClockedHours:     hours.FromDuration(clockedByDate[date]),
			DeviationWarning: HasDeviation(enteredByDate[date], clockedByDate[date]),
		}
	}
	return days
}
