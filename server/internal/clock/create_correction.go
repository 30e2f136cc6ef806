package clock

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
)

// CreateShiftCorrection corrects or adds one of the caller's shifts.
func (h *Handler) CreateShiftCorrection(ctx context.Context, request api.CreateShiftCorrectionRequestObject) (api.CreateShiftCorrectionResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	correction := model.ShiftCorrection{
		ID: body.ID, FirmID: caller.FirmID, EmployeeID: caller.EmployeeID, ShiftID: optional.ValueOr(body.ShiftID, body.ID),
		ProjectID: body.ProjectID, StartedAt: normalizeInstant(body.StartedAt), EndedAt: normalizeInstant(body.EndedAt),
		BreakMinutes: body.BreakMinutes, Reason: body.Reason, CreatedAt: h.Now(),
	}

	var replayed []model.ShiftCorrection
	write := func(tx *gorm.DB) error {
		// Read first: a copy that is stored after this changes the version, and the next attempt finds it.
		state, err := loadState(tx, caller, stateFilter{
			since: correction.StartedAt, ids: []uuid.UUID{correction.ShiftID}, projectIDs: []uuid.UUID{body.ProjectID},
		})
		if err != nil {
			return err
		}
		err = tx.Where("id = ? AND employee_id = ?", body.ID, caller.EmployeeID).Find(&replayed).Error
		if err != nil || len(replayed) > 0 {
			return err
		}
		return correctShift(tx, caller, state, correction, body.ShiftID == nil)
	}
	err := retryWhileStale(func() error { return h.Transact(ctx, write) })
	if len(replayed) > 0 {
		return api.CreateShiftCorrection200JSONResponse(toAPICorrection(replayed[0])), err
	}
	return api.CreateShiftCorrection201JSONResponse(toAPICorrection(correction)), err
}

func correctShift(tx *gorm.DB, caller *access.Caller, state clockState, correction model.ShiftCorrection, isAdded bool) error {
	eligibility, err := state.projects.Find(correction.ProjectID)
	if err != nil {
		return err
	}
	if err := checkCorrectedTimes(correction, correction.CreatedAt); err != nil {
		return err
	}
	original, others, err := findCorrectedShift(state.shifts, correction, isAdded)
	if err != nil {
		return err
	}
	corrected, err := applyCorrection(original, correction, eligibility)
	if err != nil {
		return err
	}
	if err := checkWeeksEditable(tx, caller.EmployeeID, listAffectedWeeks(original, corrected)); err != nil {
		return err
	}
	for _, other := range others {
		if isOverlapping(corrected, other) {
			return problem.Conflict(codeShiftOverlap, "startedAt and endedAt overlap shift %s", other.ID)
		}
	}
	if err := saveState(tx, caller, state, []*model.Shift{corrected}); err != nil {
		return err
	}
	for _, change := range listLiveChanges(caller) {
		live.Announce(tx, change)
	}
	return saveCorrection(tx, caller, correction, original, corrected)
}

// findCorrectedShift returns the shift that correction names, nil when it adds one, and the
// employee's other shifts that it can overlap.
func findCorrectedShift(related []relatedShift, correction model.ShiftCorrection, isAdded bool) (original *model.Shift, others []*model.Shift, err error) {
	for _, row := range related {
		switch {
		case isAdded && (row.ID == correction.ShiftID || slices.Contains(row.EventIDs, correction.ShiftID)):
			return nil, nil, errIDConflict
		case row.EmployeeID != correction.EmployeeID:
		case row.ID == correction.ShiftID:
			original = &row.Shift
		default:
			others = append(others, &row.Shift)
		}
	}
	if original == nil && !isAdded {
		return nil, nil, problem.NotFound("shift", correction.ShiftID)
	}
	return original, others, nil
}

// checkWeeksEditable locks the weeks' reports, so that none is submitted before tx ends.
func checkWeeksEditable(tx *gorm.DB, employeeID uuid.UUID, weekStarts []calendar.Date) error {
	if len(weekStarts) == 0 {
		return nil
	}
	var reports []model.TimeReport
	err := tx.Clauses(database.ForUpdate).Where("employee_id = ? AND week_start IN ?", employeeID, weekStarts).
		Order("id").Find(&reports).Error
	for _, report := range reports {
		if report.IsLocked() {
			return problem.Conflict("report_locked", "the report of the week of %s is %s", report.WeekStart, report.Status)
		}
	}
	return err
}

func saveCorrection(tx *gorm.DB, caller *access.Caller, correction model.ShiftCorrection, original, corrected *model.Shift) error {
	var correctionCount int64
	if err := tx.Model(&model.ShiftCorrection{}).Where("shift_id = ?", corrected.ID).Count(&correctionCount).Error; err != nil {
		return err
	}
	correction.Sequence = int(correctionCount)
	if err := tx.Create(&correction).Error; err != nil {
		return mapIDConflict(err)
	}

	event := audit.Event{
		EmployeeID: caller.EmployeeID, Entity: audit.EntityShift, EntityID: corrected.ID,
		Action: audit.ActionCorrected, Changes: audit.Changes{},
	}
	if original == nil {
		event.Action = audit.ActionCreated
	}
	before := describeShift(original)
	for field, value := range describeShift(corrected) {
		event.Changes.Add(field, before[field], value)
	}
	return audit.Record(tx, caller, event)
}

// describeShift returns the audited fields of shift, none for nil.
func describeShift(shift *model.Shift) map[string]any {
	if shift == nil {
		return nil
	}
	fields := map[string]any{
		"projectId": shift.ProjectID, "workDate": shift.WorkDate, "startedAt": shift.StartedAt.UTC(),
		"breakMinutes": shift.BreakSeconds / 60,
	}
	if shift.EndedAt != nil {
		fields["endedAt"] = shift.EndedAt.UTC()
	}
	return fields
}
