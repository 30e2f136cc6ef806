package notification

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
)

// ListNotificationPreferences returns a switch for each kind that the caller can receive.
func (h *Handler) ListNotificationPreferences(ctx context.Context, _ api.ListNotificationPreferencesRequestObject) (api.ListNotificationPreferencesResponseObject, error) {
	caller := access.GetCaller(ctx)
	var mutedKinds []Kind
	err := h.DB.WithContext(ctx).Model(&model.MutedNotificationKind{}).Where("employee_id = ?", caller.EmployeeID).Pluck("kind", &mutedKinds).Error

	var preferences []api.NotificationPreference
	for _, audience := range kindAudiences {
		if caller.Can(audience.permission) {
			preferences = append(preferences, api.NotificationPreference{
				Kind: api.NotificationKind(audience.kind), Enabled: !slices.Contains(mutedKinds, audience.kind),
			})
		}
	}
	return api.ListNotificationPreferences200JSONResponse{Preferences: preferences}, err
}

// UpdateNotificationPreference switches one kind on or off.
func (h *Handler) UpdateNotificationPreference(ctx context.Context, request api.UpdateNotificationPreferenceRequestObject) (api.UpdateNotificationPreferenceResponseObject, error) {
	caller := access.GetCaller(ctx)
	muted := model.MutedNotificationKind{EmployeeID: caller.EmployeeID, Kind: string(request.Body.Kind)}
	return api.UpdateNotificationPreference200JSONResponse(*request.Body), h.Transact(ctx, func(tx *gorm.DB) error {
		live.Announce(tx, live.Change{
			FirmID: caller.FirmID, Topics: []string{"notification-preferences"}, EmployeeIDs: []uuid.UUID{caller.EmployeeID},
		})
		if request.Body.Enabled {
			return tx.Where("employee_id = ? AND kind = ?", muted.EmployeeID, muted.Kind).Delete(&muted).Error
		}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&muted).Error
	})
}
