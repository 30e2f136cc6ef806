package notification

import (
	"context"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
)

var notificationOrder = pagination.Order[notificationRow]{
	Columns:    []string{"notifications.created_at", "notifications.id"},
	Descending: true,
	GetKey:     func(row *notificationRow) []any { return []any{&row.CreatedAt, &row.ID} },
}

// ListNotifications returns a page of the caller's notifications.
func (h *Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	caller := access.GetCaller(ctx)
	// The subquery hides the id from the planner, which would otherwise plan all the joins for each call.
	query := selectNotificationRows(h.DB.WithContext(ctx)).Where("recipient_id = (SELECT ?::uuid)", caller.EmployeeID).Scopes(
		database.WhereSet("(read_at IS NULL) = ?", request.Params.Unread),
		database.WhereSet("notifications.kind = ?", request.Params.Kind))
	page, err := pagination.Fetch(query, notificationOrder, request.Params.Limit, request.Params.Cursor)
	items := pagination.MapRows(page.Rows, func(row notificationRow) api.Notification { return row.toAPI(caller.Language) })
	return api.ListNotifications200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

// GetUnreadNotificationCount returns the number on the bell.
func (h *Handler) GetUnreadNotificationCount(ctx context.Context, _ api.GetUnreadNotificationCountRequestObject) (api.GetUnreadNotificationCountResponseObject, error) {
	var count int64
	err := selectUnread(h.DB.WithContext(ctx), access.GetCaller(ctx)).Count(&count).Error
	return api.GetUnreadNotificationCount200JSONResponse{UnreadCount: int(count)}, err
}

// MarkNotificationRead marks one of the caller's notifications as read.
func (h *Handler) MarkNotificationRead(ctx context.Context, request api.MarkNotificationReadRequestObject) (api.MarkNotificationReadResponseObject, error) {
	caller := access.GetCaller(ctx)
	var row notificationRow
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		if err := selectUnread(tx, caller).Where("id = ?", request.ID).Update("read_at", h.Now()).Error; err != nil {
			return err
		}
		announceChange(tx, caller.FirmID, caller.EmployeeID)
		err := selectNotificationRows(tx).Where("notifications.id = ? AND recipient_id = ?", request.ID, caller.EmployeeID).Take(&row).Error
		return database.MapNotFound(err, "notification", request.ID)
	})
	if err != nil {
		return nil, err
	}
	return api.MarkNotificationRead200JSONResponse(row.toAPI(caller.Language)), nil
}

// MarkAllNotificationsRead marks all of the caller's notifications as read.
func (h *Handler) MarkAllNotificationsRead(ctx context.Context, _ api.MarkAllNotificationsReadRequestObject) (api.MarkAllNotificationsReadResponseObject, error) {
	caller := access.GetCaller(ctx)
	return api.MarkAllNotificationsRead204Response{}, h.Transact(ctx, func(tx *gorm.DB) error {
		announceChange(tx, caller.FirmID, caller.EmployeeID)
		return selectUnread(tx, caller).Update("read_at", h.Now()).Error
	})
}

func selectUnread(db *gorm.DB, caller *access.Caller) *gorm.DB {
	return db.Model(&model.Notification{}).Where("recipient_id = ? AND read_at IS NULL", caller.EmployeeID)
}
