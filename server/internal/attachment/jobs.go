package attachment

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/model"
	"sitehour/server/internal/outbox"
	"sitehour/server/internal/platform"
)

// pendingUploadTimeout is far above the deadline of a request.
const pendingUploadTimeout = time.Hour

// fileRemoval removes the file of a deleted attachment, whose id is the payload, after the commit.
const fileRemoval outbox.Kind[uuid.UUID] = "remove_attachment_file"

// RegisterJobs adds the package's background work to registry.
func RegisterJobs(registry *outbox.Registry, dependencies *platform.Dependencies) {
	handler := &Handler{dependencies}
	fileRemoval.Handle(registry, func(_ context.Context, id uuid.UUID) error {
		return removeFile(handler.FileDirectory, id)
	})
	registry.Schedule("discard_interrupted_uploads", time.Hour, func(ctx context.Context) error {
		return handler.discardPendingUploads(ctx, gorm.Expr("created_at < ?", handler.Now().Add(-pendingUploadTimeout)))
	})
}

// discardPendingUploads removes the pending uploads that match condition, and their files.
func (h *Handler) discardPendingUploads(ctx context.Context, condition clause.Expr) error {
	return h.Transact(ctx, func(tx *gorm.DB) error {
		var uploads []model.PendingUpload
		if err := tx.Clauses(clause.Returning{}).Where(condition).Delete(&uploads).Error; err != nil {
			return err
		}
		for _, pending := range uploads {
			if err := removeFile(h.FileDirectory, pending.ID); err != nil {
				return err
			}
		}
		return nil
	})
}
