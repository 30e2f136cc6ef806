package employee

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/auth"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
)

// CreateEmployee adds an employee with an account, and has the invite mailed.
func (h *Handler) CreateEmployee(ctx context.Context, request api.CreateEmployeeRequestObject) (api.CreateEmployeeResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	employee := model.Employee{
		ID: model.NewID(), FirmID: caller.FirmID, FullName: body.FullName, EmployeeNo: body.EmployeeNo, Email: body.Email,
		Phone: optional.NilIfEmpty(optional.ToPointer(body.Phone)), HireDate: body.HireDate,
		Roles:               NormalizeRoles(optional.ValueOr(body.Roles, []api.Role{api.RoleEmployee})),
		DefaultWorkPeriodID: optional.ToPointer(body.DefaultWorkPeriodID), ApproverID: optional.ToPointer(body.ApproverID),
		Active: optional.ValueOr(body.Active, true),
	}
	if !employee.Active {
		employee.DeactivatedOn = new(caller.FirmDate(h.Now()))
	}
	var created api.Employee
	err := h.Transact(ctx, func(tx *gorm.DB) (err error) {
		if err := insertEmployee(tx, caller, employee); err != nil {
			return err
		}
		created, err = loadEmployee(tx, caller, employee.ID)
		return err
	})
	return api.CreateEmployee201JSONResponse(created), err
}

func insertEmployee(tx *gorm.DB, caller *access.Caller, employee model.Employee) error {
	if err := LockFirm(tx, caller.FirmID); err != nil {
		return err
	}
	if err := checkApprover(tx, employee); err != nil {
		return err
	}
	accounts, err := auth.CreateAccounts(tx, caller.Language, employee.Email)
	if err != nil {
		return err
	}
	employee.AccountID, employee.Email = &accounts[0].ID, accounts[0].Email
	if err := tx.Create(&employee).Error; err != nil {
		return mapWriteError(err, employee)
	}
	if employee.Active {
		if err := auth.SendInvites(tx, *employee.AccountID); err != nil {
			return err
		}
	}
	announce(tx, caller, "employees")
	announceNewApprover(tx, employee)
	return audit.Record(tx, caller, newCreationEvent(employee))
}

// announceNewApprover tells the employee's approver, who may have gained the right to decide.
func announceNewApprover(tx *gorm.DB, employee model.Employee) {
	if employee.ApproverID != nil {
		live.Announce(tx, live.Change{FirmID: employee.FirmID, Topics: []string{"me"}, EmployeeIDs: []uuid.UUID{*employee.ApproverID}})
	}
}

// ResendEmployeeInvite has a new invite code mailed, and cancels the previous one.
func (h *Handler) ResendEmployeeInvite(ctx context.Context, request api.ResendEmployeeInviteRequestObject) (api.ResendEmployeeInviteResponseObject, error) {
	caller := access.GetCaller(ctx)
	var employee api.Employee
	err := h.Transact(ctx, func(tx *gorm.DB) (err error) {
		if employee, err = loadEmployee(tx, caller, request.ID); err != nil {
			return err
		}
		if !employee.Active {
			return problem.Conflict("employee_inactive", "employee %s is inactive", employee.ID)
		}
		if *employee.InviteStatus == auth.InviteAccepted {
			return problem.Conflict("invite_accepted", "employee %s has accepted their invite", employee.ID)
		}
		employee.InviteStatus = new(api.EmployeeInviteStatus(auth.InviteSent))
		announce(tx, caller, "employees")
		return auth.SendInvites(tx, employee.AuthUID.MustGet())
	})
	return api.ResendEmployeeInvite200JSONResponse(employee), err
}
