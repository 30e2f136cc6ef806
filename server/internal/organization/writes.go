package organization

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/live"
	"sitehour/server/internal/problem"
)

// announce tells the whole firm, since everyone's schedule shows these resources.
func (r resource) announce(tx *gorm.DB, caller *access.Caller) {
	live.Announce(tx, live.Change{
		FirmID: caller.FirmID, Topics: r.topics, Permissions: []api.Permission{api.PermissionTrackTime},
	})
}

// writeResource runs work in a transaction that announces the change.
func (h *Handler) writeResource(ctx context.Context, target resource, work func(tx *gorm.DB, caller *access.Caller) error) error {
	caller := access.GetCaller(ctx)
	return h.Transact(ctx, func(tx *gorm.DB) error {
		target.announce(tx, caller)
		return work(tx, caller)
	})
}

// deleteUnused deletes the row of emptyModel's table with id, or says what still refers to it.
func (h *Handler) deleteUnused(ctx context.Context, target resource, emptyModel any, id uuid.UUID) error {
	return h.writeResource(ctx, target, func(tx *gorm.DB, caller *access.Caller) error {
		result := tx.Where("firm_id = ? AND id = ?", caller.FirmID, id).Delete(emptyModel)
		if result.Error == nil && result.RowsAffected == 0 {
			return problem.NotFound(target.name, id)
		}
		refusals := map[string]error{}
		for constraint, table := range target.referencingTables {
			refusals[constraint] = target.newInUseError(id, table)
		}
		err := database.MapConstraint(result.Error, refusals)
		if database.IsForeignKeyViolation(err) {
			return problem.Conflict("in_use", "%s %s is in use", target.name, id)
		}
		return err
	})
}

func (r resource) newInUseError(id uuid.UUID, table string) *problem.Error {
	return problem.Conflict("in_use_by_"+table, "%s %s is in use by %s", r.name, id, table)
}

// lockRow returns the row of T with id in the caller's firm, locked for a change.
func lockRow[T any](tx *gorm.DB, caller *access.Caller, target resource, id uuid.UUID) (T, error) {
	return database.FindInFirm[T](tx.Clauses(database.ForUpdate), target.name, caller.FirmID, id)
}

// updateRow stores every field of row, zero values included.
func updateRow(tx *gorm.DB, row any) error {
	return tx.Model(row).Select("*").Omit("id", "firm_id").Updates(row).Error
}
