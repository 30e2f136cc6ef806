package leave

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/model"
	"sitehour/server/internal/notification"
)

type decision struct {
	status           string
	auditAction      string
	notificationKind notification.Kind
	comment          *string
}

// ApproveLeaveRequest approves a colleague's pending request.
func (h *Handler) ApproveLeaveRequest(ctx context.Context, request api.ApproveLeaveRequestRequestObject) (api.ApproveLeaveRequestResponseObject, error) {
	response, err := h.decideRequest(ctx, request.ID, decision{
		status: model.LeaveApproved, auditAction: audit.ActionApproved, notificationKind: notification.KindLeaveApproved,
	})
	return api.ApproveLeaveRequest200JSONResponse{LeaveRequestJSONResponse: response}, err
}

// RejectLeaveRequest rejects a colleague's pending request.
func (h *Handler) RejectLeaveRequest(ctx context.Context, request api.RejectLeaveRequestRequestObject) (api.RejectLeaveRequestResponseObject, error) {
	response, err := h.decideRequest(ctx, request.ID, decision{
		status: model.LeaveRejected, auditAction: audit.ActionRejected, notificationKind: notification.KindLeaveRejected,
		comment: &request.Body.Comment,
	})
	return api.RejectLeaveRequest200JSONResponse{LeaveRequestJSONResponse: response}, err
}

// CancelLeaveRequest cancels pending or approved leave.
func (h *Handler) CancelLeaveRequest(ctx context.Context, request api.CancelLeaveRequestRequestObject) (api.CancelLeaveRequestResponseObject, error) {
	caller := access.GetCaller(ctx)
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		row, err := lockRow(tx, caller, request.ID)
		if err != nil {
			return err
		}
		if err := checkCancellation(caller, row, caller.FirmDate(h.Now())); err != nil {
			return err
		}
		if err := updateStatus(tx, caller, row.LeaveRequest, audit.ActionCancelled, map[string]any{"status": model.LeaveCancelled}); err != nil {
			return err
		}
		return notifyOfCancellation(tx, caller, row.LeaveRequest)
	})
	if err != nil {
		return nil, err
	}
	response, err := h.loadResponse(ctx, request.ID)
	return api.CancelLeaveRequest200JSONResponse{LeaveRequestJSONResponse: response}, err
}

func (h *Handler) decideRequest(ctx context.Context, id uuid.UUID, outcome decision) (api.LeaveRequestJSONResponse, error) {
	caller := access.GetCaller(ctx)
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		row, err := lockRow(tx, caller, id)
		if err != nil {
			return err
		}
		if err := checkDecision(caller, row); err != nil {
			return err
		}
		columns := map[string]any{"status": outcome.status, "decided_by": caller.EmployeeID, "decided_at": h.Now(), "comment": outcome.comment}
		if err := updateStatus(tx, caller, row.LeaveRequest, outcome.auditAction, columns); err != nil {
			return err
		}
		return createNotifications(tx, caller, row.LeaveRequest, outcome.notificationKind, []uuid.UUID{row.EmployeeID})
	})
	if err != nil {
		return api.LeaveRequestJSONResponse{}, err
	}
	return h.loadResponse(ctx, id)
}

// updateStatus writes columns, which include status, to the locked request.
func updateStatus(tx *gorm.DB, caller *access.Caller, leave model.LeaveRequest, auditAction string, columns map[string]any) error {
	if err := tx.Model(&model.LeaveRequest{}).Where("id = ?", leave.ID).Updates(columns).Error; err != nil {
		return err
	}
	changes := audit.Changes{}
	changes.Add("status", leave.Status, columns["status"])
	return recordChange(tx, caller, leave, auditAction, changes)
}
