package privacy

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/database"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/problem"
)

// CreateDeletionRequest opens a request for the caller.
func (h *Handler) CreateDeletionRequest(ctx context.Context, _ api.CreateDeletionRequestRequestObject) (api.CreateDeletionRequestResponseObject, error) {
	response, isNew, err := h.openRequest(ctx, access.GetCaller(ctx).EmployeeID)
	if isNew {
		return api.CreateDeletionRequest201JSONResponse(response), err
	}
	return api.CreateDeletionRequest200JSONResponse{DeletionRequestJSONResponse: response}, err
}

// RecordDeletionRequest opens a request on an employee's behalf.
func (h *Handler) RecordDeletionRequest(ctx context.Context, request api.RecordDeletionRequestRequestObject) (api.RecordDeletionRequestResponseObject, error) {
	response, isNew, err := h.openRequest(ctx, request.ID)
	if isNew {
		return api.RecordDeletionRequest201JSONResponse(response), err
	}
	return api.RecordDeletionRequest200JSONResponse{DeletionRequestJSONResponse: response}, err
}

// openRequest returns the employee's open request, which it creates unless there is one.
func (h *Handler) openRequest(ctx context.Context, employeeID uuid.UUID) (response api.DeletionRequestJSONResponse, isNew bool, err error) {
	caller := access.GetCaller(ctx)
	err = h.Transact(ctx, func(tx *gorm.DB) error {
		owner, err := database.FindInFirm[model.Employee](tx.Clauses(database.ForUpdate), "employee", caller.FirmID, employeeID)
		if err != nil {
			return err
		}
		if owner.Anonymized {
			return problem.Conflict("employee_anonymized", "employee %s is anonymized", owner.ID)
		}
		var request model.DeletionRequest
		if err := tx.Where("employee_id = ? AND status = ?", owner.ID, api.DeletionRequestStatusOpen).Find(&request).Error; err != nil {
			return err
		}
		if isNew = request.ID == uuid.Nil; isNew {
			request = model.DeletionRequest{ID: model.NewID(), FirmID: caller.FirmID, EmployeeID: owner.ID, Status: api.DeletionRequestStatusOpen}
			if err := insertRequest(tx, caller, request); err != nil {
				return err
			}
		}
		response, err = loadRequest(tx, caller, request.ID)
		return err
	})
	return response, isNew, err
}

func insertRequest(tx *gorm.DB, caller *access.Caller, request model.DeletionRequest) error {
	if err := tx.Create(&request).Error; err != nil {
		return err
	}
	if err := recordChange(tx, caller, request, audit.ActionCreated); err != nil {
		return err
	}
	if request.EmployeeID != caller.EmployeeID {
		return nil
	}
	administratorIDs, err := notification.FindRoleHolders(tx, caller.FirmID, api.RoleHr)
	if err != nil {
		return err
	}
	return notification.Create(tx, caller.FirmID, notification.Event{
		Kind: notification.KindDeletionRequested, RecipientIDs: administratorIDs, ActorID: &request.EmployeeID, SubjectID: &request.ID,
	})
}

// recordChange writes the audit row and announces the change.
func recordChange(tx *gorm.DB, caller *access.Caller, request model.DeletionRequest, action string) error {
	live.Announce(tx, live.Change{
		FirmID: caller.FirmID, Topics: []string{"deletion-requests"},
		EmployeeIDs: []uuid.UUID{request.EmployeeID}, Permissions: []api.Permission{api.PermissionManagePeople},
	})
	return audit.Record(tx, caller, audit.Event{
		EmployeeID: request.EmployeeID, Entity: audit.EntityDeletionRequest, EntityID: request.ID, Action: action,
	})
}
