// Package live tells connected apps which data changed, so that they refetch it.
package live

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
)

// Change names the resources that a transaction changed and who receives it. The audience is the
// union of EmployeeIDs, the approvers of ApproversOf, and the holders of any of Permissions.
type Change struct {
	FirmID uuid.UUID
	// Topics are resource names as in the routes, such as "time-reports".
	Topics      []string
	EmployeeIDs []uuid.UUID
	ApproversOf []uuid.UUID
	Permissions []api.Permission
}

type changesKey struct{}

// CollectChanges returns a context in which Announce appends to changes.
func CollectChanges(ctx context.Context, changes *[]Change) context.Context {
	return context.WithValue(ctx, changesKey{}, changes)
}

// Announce publishes change once tx, a transaction of platform.Dependencies.Transact, commits.
// It runs no query.
func Announce(tx *gorm.DB, change Change) {
	if changes, ok := tx.Statement.Context.Value(changesKey{}).(*[]Change); ok {
		*changes = append(*changes, change)
	}
}
