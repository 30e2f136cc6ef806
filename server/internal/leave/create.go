package leave

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
)

// CreateLeaveRequest stores the caller's pending request or, for HR, a colleague's approved leave.
func (h *Handler) CreateLeaveRequest(ctx context.Context, request api.CreateLeaveRequestRequestObject) (api.CreateLeaveRequestResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	leave := model.LeaveRequest{
		ID: model.NewID(), FirmID: caller.FirmID, EmployeeID: optional.ValueOr(body.EmployeeID, caller.EmployeeID),
		Kind: string(body.Kind), StartDate: body.StartDate, EndDate: body.EndDate, Status: model.LeavePending,
		Note: optional.NilIfEmpty(optional.ToPointer(body.Note)),
	}
	if leave.EmployeeID != caller.EmployeeID {
		if !caller.IsHR {
			return nil, problem.Forbidden("only HR may record leave for employeeId %s", leave.EmployeeID)
		}
		leave.Status, leave.DecidedBy, leave.DecidedAt = model.LeaveApproved, &caller.EmployeeID, new(h.Now())
	}
	if err := checkDates(leave.StartDate, leave.EndDate); err != nil {
		return nil, err
	}

	if err := h.Transact(ctx, func(tx *gorm.DB) error { return insertRequest(tx, caller, leave) }); err != nil {
		return nil, err
	}
	response, err := h.loadResponse(ctx, leave.ID)
	return api.CreateLeaveRequest201JSONResponse{LeaveRequestJSONResponse: response}, err
}

func insertRequest(tx *gorm.DB, caller *access.Caller, leave model.LeaveRequest) error {
	// Without this lock, two inserts that meet in the exclusion constraint can deadlock.
	owner, err := database.FindInFirm[model.Employee](tx.Clauses(database.ForUpdate), "employee", caller.FirmID, leave.EmployeeID)
	if err != nil {
		return err
	}
	if owner.Anonymized {
		return problem.Conflict("leave_employee_anonymized", "employeeId %s is anonymized", owner.ID).WithField("employeeId")
	}
	if err := tx.Create(&leave).Error; err != nil {
		overlap := problem.Conflict("leave_overlap", "%s to %s overlaps pending or approved leave", leave.StartDate, leave.EndDate)
		return database.MapConstraint(err, map[string]error{"leave_requests_no_overlap": overlap.WithField("startDate")})
	}

	changes := audit.Changes{}
	changes.Add("startDate", nil, leave.StartDate)
	changes.Add("endDate", nil, leave.EndDate)
	changes.Add("status", nil, leave.Status)
	if err := recordChange(tx, caller, leave, audit.ActionCreated, changes); err != nil {
		return err
	}
	if leave.Status == model.LeaveApproved {
		return createNotifications(tx, caller, leave, notification.KindLeaveApproved, []uuid.UUID{owner.ID})
	}
	deciderIDs, err := notification.FindDeciders(tx, owner.ID)
	if err != nil {
		return err
	}
	return createNotifications(tx, caller, leave, notification.KindLeaveRequested, deciderIDs)
}
