package timesheet

import (
	"time"

	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/project"
)

const (
	maxDailyHours = 24 * hours.One
	// deviationTolerance is the largest difference between entered and clocked time without a warning.
	deviationTolerance = 30 * time.Minute
)

// HasDeviation reports whether a day's entries differ from its clocked time by more than 0.5 h.
func HasDeviation(entered hours.Amount, clocked time.Duration) bool {
	return (entered.Duration() - clocked).Abs() > deviationTolerance
}

func checkUnlocked(report model.TimeReport) error {
	if report.IsLocked() {
		return problem.Conflict("report_locked", "the report of the week %s is %s", report.WeekStart, report.Status)
	}
	return nil
}

// checkNewHours holds the rules for adding hours to a project and date. otherHours is the sum of
// the employee's other entries on that date.
func checkNewHours(entry model.TimeEntry, eligibilities project.Eligibilities, otherHours hours.Amount, now time.Time) error {
	eligibility, err := eligibilities.Find(entry.ProjectID)
	if err != nil {
		return err
	}
	if err := eligibility.CheckDate(entry.WorkDate); err != nil {
		return err
	}
	today, err := eligibility.GetWorkDate(now)
	if err != nil {
		return err
	}
	if entry.WorkDate > today.WeekEnd() {
		return problem.Unprocessable("date_too_far_ahead", "workDate %s is after %s, the Sunday of the current week",
			entry.WorkDate, today.WeekEnd()).WithField("workDate")
	}
	if total := otherHours + entry.Hours; total > maxDailyHours {
		return problem.Unprocessable("daily_hours_exceeded", "hours %s bring %s to %s h; the limit is %s h",
			entry.Hours, entry.WorkDate, total, maxDailyHours).WithField("hours")
	}
	return nil
}

// addsHours reports whether an edit puts hours where they were not. Any other edit stays allowed
// after the project closed or the assignment ended.
func addsHours(before, after model.TimeEntry) bool {
	return after.ProjectID != before.ProjectID || after.WorkDate != before.WorkDate || after.Hours > before.Hours
}
