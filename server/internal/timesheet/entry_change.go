package timesheet

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/project"
)

// UpdateTimeEntry edits or moves one of the caller's entries, once per mutationId.
func (h *Handler) UpdateTimeEntry(ctx context.Context, request api.UpdateTimeEntryRequestObject) (api.UpdateTimeEntryResponseObject, error) {
	caller := access.GetCaller(ctx)
	var row entryRow
	err := h.Transact(ctx, func(tx *gorm.DB) (err error) {
		var isDeleted bool
		if row, isDeleted, err = lockOwnEntry(tx, caller, request.ID); err != nil {
			return err
		}
		if isReplay, err := recordMutation(tx, request.ID, request.Body.MutationID); err != nil || isReplay {
			return err
		}
		if isDeleted {
			return problem.NotFound(entryResource, request.ID)
		}
		if err := updateEntry(tx, caller, row.TimeEntry, applyUpdate(row.TimeEntry, request.Body), h.Now()); err != nil {
			return err
		}
		row, _, err = findOwnEntry(tx, caller, request.ID)
		return err
	})
	return api.UpdateTimeEntry200JSONResponse{TimeEntryJSONResponse: api.TimeEntryJSONResponse(row.toAPI())}, err
}

// DeleteTimeEntry deletes one of the caller's entries. Deleting it again changes nothing.
func (h *Handler) DeleteTimeEntry(ctx context.Context, request api.DeleteTimeEntryRequestObject) (api.DeleteTimeEntryResponseObject, error) {
	caller := access.GetCaller(ctx)
	return api.DeleteTimeEntry204Response{}, h.Transact(ctx, func(tx *gorm.DB) error {
		row, isDeleted, err := lockOwnEntry(tx, caller, request.ID)
		if err != nil || isDeleted {
			return err
		}
		entry := row.TimeEntry
		if _, err := lockOpenReports(tx, caller, entry.WorkDate.WeekStart()); err != nil {
			return err
		}
		if err := tx.Delete(&entry).Error; err != nil {
			return err
		}
		if err := tx.Create(new(model.DeletedTimeEntry(entry))).Error; err != nil {
			return err
		}
		if err := refreshReportTotals(tx, entry.ReportID); err != nil {
			return err
		}
		return recordEntryChange(tx, caller, entry.ID, audit.ActionDeleted, describeChanges(&entry, nil))
	})
}

func applyUpdate(entry model.TimeEntry, update *api.TimeEntryUpdate) model.TimeEntry {
	optional.Apply(&entry.ProjectID, update.ProjectID)
	optional.Apply(&entry.WorkDate, update.WorkDate)
	optional.Apply(&entry.Hours, update.Hours)
	optional.Apply(&entry.Description, update.Description)
	optional.Apply(&entry.Billable, update.Billable)
	return entry
}

func updateEntry(tx *gorm.DB, caller *access.Caller, before, after model.TimeEntry, now time.Time) error {
	sourceWeek, targetWeek := before.WorkDate.WeekStart(), after.WorkDate.WeekStart()
	if targetWeek != sourceWeek {
		if _, err := ensureReport(tx, caller, targetWeek); err != nil {
			return err
		}
	}
	reports, err := lockOpenReports(tx, caller, sourceWeek, targetWeek)
	if err != nil {
		return err
	}
	changes := describeChanges(&before, &after)
	if len(changes) == 0 {
		return nil
	}

	if addsHours(before, after) {
		var eligibilities project.Eligibilities
		var otherHours hours.Amount
		err := tx.Raw("SELECT ?, ?", project.SelectEligibilities(caller, after.ProjectID), selectOtherHours(after)).
			Row().Scan(&eligibilities, &otherHours)
		if err != nil {
			return err
		}
		if err := checkNewHours(after, eligibilities, otherHours, now); err != nil {
			return err
		}
	}

	targetIndex := slices.IndexFunc(reports, func(report model.TimeReport) bool { return report.WeekStart == targetWeek })
	after.ReportID = reports[targetIndex].ID
	if err := tx.Select("project_id", "report_id", "work_date", "hours", "description", "billable").Updates(&after).Error; err != nil {
		return err
	}
	if err := refreshReportTotals(tx, before.ReportID, after.ReportID); err != nil {
		return err
	}
	return recordEntryChange(tx, caller, after.ID, audit.ActionUpdated, changes)
}

// lockOwnEntry is findOwnEntry under the lock that serializes the caller's edits and deletions.
func lockOwnEntry(tx *gorm.DB, caller *access.Caller, id uuid.UUID) (row entryRow, isDeleted bool, err error) {
	if err := lockEmployee(tx, caller.EmployeeID); err != nil {
		return row, false, err
	}
	return findOwnEntry(tx, caller, id)
}

func lockEmployee(tx *gorm.DB, employeeID uuid.UUID) error {
	return tx.Clauses(database.ForUpdate).Select("id").Where("id = ?", employeeID).Take(&model.Employee{}).Error
}

// recordMutation stores mutationID and reports whether it was stored before. A refused edit rolls
// the row back, so that it can be sent again.
func recordMutation(tx *gorm.DB, entryID uuid.UUID, mutationID *uuid.UUID) (isReplay bool, err error) {
	if mutationID == nil {
		return false, nil
	}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.TimeEntryMutation{EntryID: entryID, MutationID: *mutationID})
	return result.RowsAffected == 0, result.Error
}

// lockOpenReports locks the caller's reports of weekStarts, and refuses a submitted or approved one.
func lockOpenReports(tx *gorm.DB, caller *access.Caller, weekStarts ...calendar.Date) ([]model.TimeReport, error) {
	var reports []model.TimeReport
	err := tx.Clauses(database.ForUpdate).Where("employee_id = ? AND week_start IN ?", caller.EmployeeID, weekStarts).
		Order("id").Find(&reports).Error
	if err != nil {
		return nil, err
	}
	for _, report := range reports {
		if err := checkUnlocked(report); err != nil {
			return nil, err
		}
	}
	return reports, nil
}

func refreshReportTotals(tx *gorm.DB, reportIDs ...uuid.UUID) error {
	return tx.Exec(`
		UPDATE time_reports
		SET version = version + 1, total_hours = (SELECT coalesce(sum(hours), 0) FROM time_entries WHERE report_id = time_reports.id)
		WHERE id IN ?`, reportIDs).Error
}
