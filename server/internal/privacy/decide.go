package privacy

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/database"
	"sitehour/server/internal/employee"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

// ApproveDeletionRequest deactivates the employee and erases their personal data.
func (h *Handler) ApproveDeletionRequest(ctx context.Context, request api.ApproveDeletionRequestRequestObject) (api.ApproveDeletionRequestResponseObject, error) {
	response, err := h.decideRequest(ctx, request.ID, api.DeletionRequestStatusDone, audit.ActionApproved)
	return api.ApproveDeletionRequest200JSONResponse{DeletionRequestJSONResponse: response}, err
}

// DeclineDeletionRequest closes the request and erases nothing.
func (h *Handler) DeclineDeletionRequest(ctx context.Context, request api.DeclineDeletionRequestRequestObject) (api.DeclineDeletionRequestResponseObject, error) {
	response, err := h.decideRequest(ctx, request.ID, api.DeletionRequestStatusDeclined, audit.ActionRejected)
	return api.DeclineDeletionRequest200JSONResponse{DeletionRequestJSONResponse: response}, err
}

func (h *Handler) decideRequest(
	ctx context.Context, id uuid.UUID, status api.DeletionRequestStatus, auditAction string,
) (response api.DeletionRequestJSONResponse, err error) {
	caller := access.GetCaller(ctx)
	err = h.Transact(ctx, func(tx *gorm.DB) error {
		request, err := database.FindInFirm[model.DeletionRequest](tx, resourceName, caller.FirmID, id)
		if err != nil {
			return err
		}
		owner, err := employee.Lock(tx, caller.FirmID, request.EmployeeID)
		if err != nil {
			return err
		}
		result := tx.Model(&request).Where("status = ?", api.DeletionRequestStatusOpen).
			Updates(map[string]any{"status": status, "decided_by": caller.EmployeeID, "decided_at": h.Now()})
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return problem.Conflict("deletion_request_decided", "deletion request %s is not open", id)
		}
		if err := recordChange(tx, caller, request, auditAction); err != nil {
			return err
		}
		if status == api.DeletionRequestStatusDone {
			if err := eraseEmployee(tx, caller, owner); err != nil {
				return err
			}
		}
		response, err = loadRequest(tx, caller, id)
		return err
	})
	return response, err
}
