package privacy

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/outbox"
	"sitehour/server/internal/platform"
)

const (
	repeatInterval = 10 * time.Minute
	repeatWindow   = 24 * time.Hour
)

// RegisterJobs adds the repetition of recent erasures to registry.
func RegisterJobs(registry *outbox.Registry, dependencies *platform.Dependencies) {
	handler := &Handler{Dependencies: dependencies}
	registry.Schedule("repeat_recent_erasures", repeatInterval, handler.repeatRecentErasures)
}

// repeatRecentErasures covers a request that was authenticated before an erasure and committed
// after it, such as a clock event with coordinates.
func (h *Handler) repeatRecentErasures(ctx context.Context) error {
	var employeeIDs []uuid.UUID
	err := h.DB.WithContext(ctx).Model(&model.DeletionRequest{}).
		Where("status = ? AND decided_at > ?", api.DeletionRequestStatusDone, h.Now().Add(-repeatWindow)).Pluck("employee_id", &employeeIDs).Error
	if err != nil {
		return err
	}
	for _, employeeID := range employeeIDs {
		err := h.Transact(ctx, func(tx *gorm.DB) error {
			if err := tx.Clauses(database.ForUpdate).Where("id = ?", employeeID).Take(&model.Employee{}).Error; err != nil {
				return err
			}
			return eraseOwnedData(tx, employeeID)
		})
		if err != nil {
			return err
		}
	}
	return nil
}
