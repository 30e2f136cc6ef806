package approval

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/model"
)

// insertBatchSize keeps a statement below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 5000

// deleteOutdatedWarningsSQL consumes the firm's invalidations. It also removes the rows of earlier
// versions, which include those of every report that was decided since.
const deleteOutdatedWarningsSQL = `
	WITH invalidations AS (
		DELETE FROM report_warning_invalidations WHERE firm_id = @firmID RETURNING employee_id
	)
	DELETE FROM report_warnings USING time_reports
	WHERE time_reports.id = report_warnings.report_id AND time_reports.firm_id = @firmID AND (
		time_reports.version <> report_warnings.version
		OR time_reports.employee_id IN (SELECT employee_id FROM invalidations)
		OR EXISTS (SELECT FROM invalidations WHERE employee_id IS NULL))`

func selectUnevaluatedReports(db *gorm.DB, firmID uuid.UUID) *gorm.DB {
	return db.Model(&model.TimeReport{}).
		Where("firm_id = ? AND status = 'submitted'", firmID).
		Where("NOT EXISTS (SELECT FROM report_warnings WHERE report_id = time_reports.id AND version = time_reports.version)")
}

// refreshWarnings brings report_warnings up to date for the firm's submitted reports. It runs one
// query when nothing changed.
func (h *Handler) refreshWarnings(ctx context.Context, firmID uuid.UUID) error {
	db := h.DB.WithContext(ctx)
	var isOutdated bool
	err := db.Raw("SELECT EXISTS (SELECT FROM report_warning_invalidations WHERE firm_id = ?) OR EXISTS (?)",
		firmID, selectUnevaluatedReports(db, firmID)).Scan(&isOutdated).Error
	if err != nil || !isOutdated {
		return err
	}

	return h.Transact(ctx, func(tx *gorm.DB) error {
		// One refresh per firm at a time, or a slow one could store what a later one has outdated.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "report_warnings:"+firmID.String()).Error; err != nil {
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
		// A report that was rejected and submitted again since the deletion above still has a row.
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(slices.Collect(maps.Values(warningsByID)), insertBatchSize).Error
	})
}
