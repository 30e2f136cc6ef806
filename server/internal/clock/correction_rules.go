package clock

import (
	"time"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/project"
)

// maxCorrectedDuration is a whole day, on the night that daylight saving time ends.
const maxCorrectedDuration = 25 * time.Hour

func checkCorrectedTimes(correction model.ShiftCorrection, now time.Time) error {
	duration := correction.EndedAt.Sub(correction.StartedAt)
	endedAt := correction.EndedAt.Format(time.RFC3339)
	switch {
	case duration <= 0:
		return problem.Unprocessable("end_not_after_start", "endedAt %s is not after startedAt", endedAt).WithField("endedAt")
	case duration > maxCorrectedDuration:
		return problem.Unprocessable("shift_too_long", "endedAt %s is over %s after startedAt", endedAt, maxCorrectedDuration).WithField("endedAt")
	case time.Duration(correction.BreakMinutes)*time.Minute > duration:
		return problem.Unprocessable("breaks_exceed_shift", "breakMinutes %d exceeds the shift's %s", correction.BreakMinutes, duration).WithField("breakMinutes")
	case correction.EndedAt.After(now.Add(maxTimeAhead)):
		return problem.Unprocessable(codeEventInFuture, "endedAt %s is over %s ahead", endedAt, maxTimeAhead).WithField("endedAt")
	}
	return nil
}

// applyCorrection returns the shift that correction makes of original, which is nil for an added
// shift. Eligibility is checked only when the project or the date is new.
func applyCorrection(original *model.Shift, correction model.ShiftCorrection, eligibility *project.Eligibility) (*model.Shift, error) {
	shift := model.Shift{ID: correction.ShiftID, FirmID: correction.FirmID, EmployeeID: correction.EmployeeID}
	if original != nil {
		shift = *original
	}
	if original == nil || original.ProjectID != correction.ProjectID {
		shift.ProjectID, shift.TimeZone = correction.ProjectID, eligibility.TimeZone
	}
	zone, err := calendar.LoadZone(shift.TimeZone)
	if err != nil {
		return nil, err
	}
	// A work date that was inherited in a project switch stays while the start keeps its date.
	startDate := calendar.DateOf(correction.StartedAt, zone)
	if original == nil || shift.TimeZone != original.TimeZone || startDate != calendar.DateOf(original.StartedAt, zone) {
		shift.WorkDate = startDate
	}

	shift.StartedAt, shift.LastEventAt = correction.StartedAt, correction.EndedAt
	shift.BreakStartedAt, shift.BreakSeconds = nil, correction.BreakMinutes*60
	shift.Flags = mergeFlags(shift.Flags, model.FlagCorrected)
	endShift(&shift, correction.EndedAt)

	if original != nil && original.ProjectID == shift.ProjectID && original.WorkDate == shift.WorkDate {
		return &shift, nil
	}
	return &shift, eligibility.CheckInstant(shift.StartedAt, shift.WorkDate)
}

// listAffectedWeeks returns the Mondays of the weeks that must be editable for original to become
// corrected. There is none for ending an open shift, which is always allowed.
func listAffectedWeeks(original, corrected *model.Shift) []calendar.Date {
	if original == nil {
		return []calendar.Date{corrected.WorkDate.WeekStart()}
	}
	// Devices keep milliseconds, so an unchanged start can come back without its microseconds.
	keepsStart := original.StartedAt.Sub(corrected.StartedAt).Abs() < time.Millisecond
	if original.EndedAt == nil && keepsStart && original.ProjectID == corrected.ProjectID {
		return nil
	}
	return []calendar.Date{original.WorkDate.WeekStart(), corrected.WorkDate.WeekStart()}
}
