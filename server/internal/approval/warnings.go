package approval

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/clock"
	"sitehour/server/internal/database"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/timesheet"
	"sitehour/server/internal/workcalendar"
)

// reportWarning is a row of report_warnings: what deserves a look in one Version of a report.
type reportWarning struct {
	ReportID          uuid.UUID `gorm:"primaryKey"`
	FirmID            uuid.UUID
	EmployeeID        uuid.UUID
	WeekStart         calendar.Date
	Version           int
	TotalHours        hours.Amount
	Codes             pq.StringArray `gorm:"type:text[]"`
	OverClockedHours  hours.Amount
	UnderClockedHours hours.Amount
}

// evaluateWarnings returns the current warnings of reports by report id. It runs a fixed number of
// queries per distinct week.
func evaluateWarnings(db *gorm.DB, firmID uuid.UUID, reports []model.TimeReport) (map[uuid.UUID]reportWarning, error) {
	reportsByWeek := map[calendar.Date][]model.TimeReport{}
	for _, report := range reports {
		reportsByWeek[report.WeekStart] = append(reportsByWeek[report.WeekStart], report)
	}
	warningsByID := make(map[uuid.UUID]reportWarning, len(reports))
	for weekStart, weekReports := range reportsByWeek {
		week, err := loadWeek(db, firmID, weekStart, weekReports)
		if err != nil {
			return nil, err
		}
		for _, report := range weekReports {
			warningsByID[report.ID] = week.findWarnings(report)
		}
	}
	return warningsByID, nil
}

type entryRow struct {
	EmployeeID uuid.UUID
	ProjectID  uuid.UUID
	WorkDate   calendar.Date
	Hours      hours.Amount
}

// weekRecords holds what the warnings of one week's reports depend on.
type weekRecords struct {
	dates     []calendar.Date
	entries   map[clock.DayKey][]entryRow
	clockDays map[clock.DayKey]clock.Day
	schedules workcalendar.Schedules
}

func loadWeek(db *gorm.DB, firmID uuid.UUID, weekStart calendar.Date, reports []model.TimeReport) (weekRecords, error) {
	week := weekRecords{dates: calendar.ListDates(weekStart, weekStart.WeekEnd()), entries: map[clock.DayKey][]entryRow{}}
	var reportIDs, employeeIDs []uuid.UUID
	for _, report := range reports {
		reportIDs, employeeIDs = append(reportIDs, report.ID), append(employeeIDs, report.EmployeeID)
	}

	var entries []entryRow
	err := db.Model(&model.TimeEntry{}).Where("report_id = ANY (?)", database.ToIDArray(reportIDs)).Find(&entries).Error
	if err != nil {
		return week, err
	}
	for _, entry := range entries {
		key := clock.DayKey{EmployeeID: entry.EmployeeID, WorkDate: entry.WorkDate}
		week.entries[key] = append(week.entries[key], entry)
	}
	if week.clockDays, err = clock.LoadDays(db, employeeIDs, weekStart, weekStart.WeekEnd()); err != nil {
		return week, err
	}
	week.schedules, err = workcalendar.Load(db, firmID, employeeIDs, weekStart, weekStart.WeekEnd())
	return week, err
}

func (w weekRecords) findWarnings(report model.TimeReport) reportWarning {
	codes := []string{}
	var overClocked, underClocked time.Duration
	for _, date := range w.dates {
		key := clock.DayKey{EmployeeID: report.EmployeeID, WorkDate: date}
		var entered hours.Amount
		for _, entry := range w.entries[key] {
			entered += entry.Hours
		}
		if w.findNonWorkingReason(key) != "" {
			codes = append(codes, string(api.ReportWarningNonWorkingDay))
		}

		clockDay := w.clockDays[key]
		// Each clock flag is a warning of the same name.
		codes = append(codes, clockDay.Flags...)
		if clockDay.HasOpenShift {
			codes = append(codes, string(api.ReportWarningOpenShift))
		}
		if !timesheet.HasDeviation(entered, clockDay.ClockedTime) {
			continue
		}
		if difference := entered.Duration() - clockDay.ClockedTime; difference > 0 {
			codes, overClocked = append(codes, string(api.ReportWarningOverClocked)), overClocked+difference
		} else {
			codes, underClocked = append(codes, string(api.ReportWarningUnderClocked)), underClocked-difference
		}
	}
	slices.Sort(codes)
	return reportWarning{
		ReportID: report.ID, FirmID: report.FirmID, EmployeeID: report.EmployeeID, WeekStart: report.WeekStart,
		Version: report.Version, TotalHours: report.TotalHours, Codes: slices.Compact(codes),
		OverClockedHours: hours.FromDuration(overClocked), UnderClockedHours: hours.FromDuration(underClocked),
	}
}

// findNonWorkingReason says why an entry of that day is on a non-working day. It is empty if none is.
func (w weekRecords) findNonWorkingReason(key clock.DayKey) workcalendar.NonWorkingReason {
	for _, entry := range w.entries[key] {
		if reason := w.schedules[key.EmployeeID].GetNonWorkingReason(key.WorkDate, entry.ProjectID); reason != "" {
			return reason
		}
	}
	return ""
}
