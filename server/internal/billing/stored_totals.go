package billing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/database"
)

const deleteOutdatedTotalsSQL = `
	WITH invalidations AS (
		DELETE FROM unbilled_total_invalidations WHERE project_id IN (SELECT id FROM projects WHERE firm_id = ?) RETURNING project_id
	)
	DELETE FROM unbilled_totals WHERE project_id IN (SELECT project_id FROM invalidations)`

func selectOutdatedProjects(db *gorm.DB, firmID uuid.UUID) *gorm.DB {
	return db.Table("projects").Select("id").Where("firm_id = ?", firmID).Where(`
		NOT EXISTS (SELECT FROM unbilled_totals WHERE project_id = projects.id)
		OR EXISTS (SELECT FROM unbilled_total_invalidations WHERE project_id = projects.id)`)
}

// refreshUnbilledTotals brings unbilled_totals up to date for the firm's projects. It runs one query
// when nothing changed.
func (h *Handler) refreshUnbilledTotals(ctx context.Context, caller *access.Caller) error {
	db := h.DB.WithContext(ctx)
	var isOutdated bool
	err := db.Raw("SELECT EXISTS (?)", selectOutdatedProjects(db, caller.FirmID)).Scan(&isOutdated).Error
	if err != nil || !isOutdated {
		return err
	}

	return h.Transact(ctx, func(tx *gorm.DB) error {
		// One refresh per firm at a time, or a slow one could store what a later one has outdated.
		if err := database.LockKey(tx, "unbilled_totals:"+caller.FirmID.String()); err != nil {
			return err
		}
		if err := tx.Exec(deleteOutdatedTotalsSQL, caller.FirmID).Error; err != nil {
			return err
		}
		lines := queryUnbilledLines(tx, caller.FirmID, caller.FirmCurrency).Where("entry.project_id = outdated.id")
		// A project that changed since the deletion above keeps its row and its invalidation.
		return tx.Exec(`
			INSERT INTO unbilled_totals (project_id, line_count, total_hours, unrated_hours, total_amount, first_date, last_date)
			SELECT outdated.id, total.* FROM (?) outdated CROSS JOIN LATERAL (
				SELECT `+buildTotalColumns(caller.FirmCurrency)+`, min(work_date), max(work_date) FROM (?) line) total
			ON CONFLICT DO NOTHING`, selectOutdatedProjects(tx, caller.FirmID), lines).Error
	})
}
