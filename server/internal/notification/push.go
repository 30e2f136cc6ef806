package notification

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/push"
)

// RegisterPushToken ties the phone's token to the caller's session.
func (h *Handler) RegisterPushToken(ctx context.Context, request api.RegisterPushTokenRequestObject) (api.RegisterPushTokenResponseObject, error) {
	return api.RegisterPushToken204Response{}, h.PushGateway.Register(ctx, model.PushToken{
		Token: request.Body.Token, SessionID: access.GetCaller(ctx).SessionID,
		Platform: string(request.Body.Platform), AppID: request.Body.AppID,
	})
}

// pushNotification sends nothing when the notification was read or deleted in the meantime.
func (h *Handler) pushNotification(ctx context.Context, notificationID uuid.UUID) error {
	db := h.DB.WithContext(ctx)
	var row notificationRow
	var account model.Account
	err := selectNotificationRows(db).Where("notifications.id = ? AND read_at IS NULL", notificationID).Take(&row).Error
	if err == nil {
		err = db.Select("language").Where("id = (SELECT account_id FROM employees WHERE id = ?)", row.RecipientID).Take(&account).Error
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}

	data := map[string]string{"id": row.ID.String(), "recipientId": row.RecipientID.String(), "kind": string(row.Kind)}
	if row.SubjectID != nil {
		data["subjectId"] = row.SubjectID.String()
	}
	if row.WeekStart != nil {
		data["weekStart"] = string(*row.WeekStart)
	}
	return h.PushGateway.Send(ctx, row.RecipientID, push.Message{
		ID: row.ID, Title: row.formatTitle(account.Language), Body: row.formatBody(account.Language), Data: data,
	})
}
