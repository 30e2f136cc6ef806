package approval

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/workcalendar"
)

// MissingReport is an active employee's week that has a working day and is not submitted.
type MissingReport struct {
	EmployeeID    uuid.UUID
	EmployeeName  string
	SortName      string
	IsOtherPeople bool
	WeekStart     calendar.Date
	// ReportID is nil when the employee has entered nothing.
	ReportID    *uuid.UUID
	IsRejected  bool
	TotalHours  hours.Amount
	TargetHours hours.Amount `gorm:"-"`
}

func (r MissingReport) toAPI() api.MissingReport {
	return api.MissingReport{
		EmployeeID:   r.EmployeeID,
		EmployeeName: r.EmployeeName,
		WeekStart:    r.WeekStart,
		IsOwnPeople:  !r.IsOtherPeople,
		ReportID:     r.ReportID,
		IsRejected:   r.IsRejected,
		TotalHours:   r.TotalHours,
		TargetHours:  r.TargetHours,
	}
}

var missingOrder = pagination.Order[MissingReport]{
	Columns: []string{"is_other_people", "sort_name", "employee_id"},
	GetKey:  func(row *MissingReport) []any { return []any{&row.IsOtherPeople, &row.SortName, &row.EmployeeID} },
}

// FindMissingReports returns all of the firm's missing reports for the week of weekStart, a Monday.
// With a decider, it returns those that ListMissingReports shows to that caller.
func FindMissingReports(db *gorm.DB, firmID uuid.UUID, weekStart calendar.Date, decider *access.Caller) ([]MissingReport, error) {
	var unsubmitted []MissingReport
	if err := selectUnsubmitted(db, firmID, weekStart, decider).Find(&unsubmitted).Error; err != nil {
		return nil, err
	}
	return filterByWorkingDays(db, firmID, weekStart, unsubmitted)
}

// ListMissingReports returns a page of the people who still have to submit a week.
func (h *Handler) ListMissingReports(ctx context.Context, request api.ListMissingReportsRequestObject) (api.ListMissingReportsResponseObject, error) {
	caller, db := access.GetCaller(ctx), h.DB.WithContext(ctx)
	weekStart := caller.FirmDate(h.Now()).WeekStart().AddDays(-7)
	if request.Params.WeekStart != nil {
		weekStart = request.Params.WeekStart.WeekStart()
	}
	page, err := pagination.FetchFiltered(selectUnsubmitted(db, caller.FirmID, weekStart, caller), missingOrder, request.Params.Limit, request.Params.Cursor,
		func(unsubmitted []MissingReport) ([]MissingReport, error) {
			return filterByWorkingDays(db, caller.FirmID, weekStart, unsubmitted)
		})
	return api.ListMissingReports200JSONResponse{Items: pagination.MapRows(page.Rows, MissingReport.toAPI), NextCursor: page.NextCursor}, err
}

func selectUnsubmitted(db *gorm.DB, firmID uuid.UUID, weekStart calendar.Date, decider *access.Caller) *gorm.DB {
	var deciderID uuid.UUID
	if decider != nil {
		deciderID = decider.EmployeeID
	}
	query := db.Table(`(?) AS unsubmitted`, db.Table("employees").
		Select(`employees.firm_id, employees.id AS employee_id, full_name AS employee_name, sort_name,
			approver_id IS DISTINCT FROM ? AS is_other_people, CAST(? AS date) AS week_start, time_reports.id AS report_id,
			status IS NOT DISTINCT FROM 'rejected' AS is_rejected, coalesce(total_hours, 0) AS total_hours`, deciderID, weekStart).
		Joins(`LEFT JOIN time_reports ON time_reports.firm_id = employees.firm_id AND time_reports.employee_id = employees.id
			AND time_reports.week_start = ?`, weekStart).
		Where("employees.firm_id = ? AND active AND hire_date <= ?", firmID, weekStart.WeekEnd()).
		Where("coalesce(status, 'draft') IN ('draft', 'rejected')"))
	if decider != nil {
		query = query.Scopes(decider.DecidableTimeRecords("unsubmitted"))
	}
	return query
}

// filterByWorkingDays drops the employees without a working day, and sets the others' TargetHours.
func filterByWorkingDays(db *gorm.DB, firmID uuid.UUID, weekStart calendar.Date, unsubmitted []MissingReport) ([]MissingReport, error) {
	employeeIDs := pagination.MapRows(unsubmitted, func(report MissingReport) uuid.UUID { return report.EmployeeID })
	weekEnd := weekStart.WeekEnd()
	schedules, err := workcalendar.Load(db, firmID, employeeIDs, weekStart, weekEnd)
	if err != nil {
		return nil, err
	}
	dates := calendar.ListDates(weekStart, weekEnd)
	var missing []MissingReport
	for _, report := range unsubmitted {
		days := schedules[report.EmployeeID].GetDays(dates)
		if !slices.ContainsFunc(days, workcalendar.Day.IsWorkingDay) {
			continue
		}
		for _, day := range days {
			report.TargetHours += day.TargetHours
		}
		missing = append(missing, report)
	}
	return missing, nil
}
