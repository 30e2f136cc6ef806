package approval

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
)

// deleteOutdatedWarningsSQL consumes the firm's invalidations. Each names an employee, a week or a
// project, or none of them for the whole firm.
const deleteOutdatedWarningsSQL = `
	WITH invalidations AS (
		DELETE FROM report_warning_invalidations WHERE firm_id = @firmID RETURNING *
	)
	DELETE FROM report_warnings WHERE firm_id = @firmID AND (
		employee_id IN (SELECT employee_id FROM invalidations)
		OR week_start IN (SELECT week_start FROM invalidations)
		OR employee_id IN (SELECT employee_id FROM assignments WHERE project_id IN (SELECT project_id FROM invalidations))
		OR EXISTS (SELECT FROM invalidations WHERE (employee_id, week_start, project_id) IS NULL))`

func selectUnevaluatedReports(db *gorm.DB, firmID uuid.UUID) *gorm.DB {
	return db.Model(&model.TimeReport{}).
		Where("firm_id = ? AND status = 'submitted'", firmID).
		Where("NOT EXISTS (SELECT FROM report_warnings WHERE report_id = time_reports.id)")
}

// refreshWarnings brings report_warnings up to date for the firm's submitted reports. It runs one
// query when nothing changed.
func (h *Handler) refreshWarnings(ctx context.Context, firmID uuid.UUID) error {
	db := h.DB.WithContext(ctx)
	var isOutdated bool
	err := db.Raw("SELECT EXISTS (SELECT FROM report_warning_invalidations WHERE firm_id = ?)", firmID).Scan(&isOutdated).Error
	if err != nil || !isOutdated {
		return err
	}

	return h.Transact(ctx, func(tx *gorm.DB) error {
		// One refresh per firm at a time, or a slow one could store what a later one has outdated.
		if err := database.LockKey(tx, "report_warnings:"+firmID.String()); err != nil {
			return err
		}
		if err := tx.Exec(deleteOutdatedWarningsSQL, map[string]any{"firmID": firmID}).Error; err != nil {
			return err
		}
		var reports []model.TimeReport
		if err := selectUnevaluatedReports(tx, firmID).Find(&reports).Error; err != nil || len(reports) == 0 {
			return err
		}
		warningsByID, err := evaluateWarnings(tx, firmID, reports)
		if err != nil {
			return err
		}
		return tx.Create(slices.Collect(maps.Values(warningsByID))).Error
	})
}
