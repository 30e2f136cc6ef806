package employee

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/auth"
	"sitehour/server/internal/mail"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
)

// UpdateEmployee changes, deactivates or reactivates an employee.
func (h *Handler) UpdateEmployee(ctx context.Context, request api.UpdateEmployeeRequestObject) (api.UpdateEmployeeResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	var updated api.Employee
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		before, err := Lock(tx, caller.FirmID, request.ID)
		if err != nil {
			return err
		}
		if before.Anonymized {
			return problem.Conflict("employee_anonymized", "employee %s is anonymized", before.ID)
		}
		after := applyPatch(before, body)
		if err := storeChanges(tx, caller, before, after); err != nil {
			return err
		}
		if body.Active != nil && *body.Active {
			err = reactivate(tx, caller, after)
		} else if body.Active != nil {
			err = Deactivate(tx, caller, after)
		}
		if err != nil {
			return err
		}
		updated, err = loadEmployee(tx, caller, request.ID)
		return err
	})
	return api.UpdateEmployee200JSONResponse(updated), err
}

// applyPatch returns employee with every field of patch but active.
func applyPatch(employee model.Employee, patch *api.EmployeePatch) model.Employee {
	optional.Apply(&employee.FullName, patch.FullName)
	optional.Apply(&employee.EmployeeNo, patch.EmployeeNo)
	optional.Apply(&employee.Email, patch.Email)
	optional.Apply(&employee.HireDate, patch.HireDate)
	optional.ApplyNullable(&employee.Phone, patch.Phone)
	optional.ApplyNullable(&employee.DefaultWorkPeriodID, patch.DefaultWorkPeriodID)
	optional.ApplyNullable(&employee.ApproverID, patch.ApproverID)
	if patch.Roles != nil {
		employee.Roles = NormalizeRoles(*patch.Roles)
	}
	employee.Email, employee.Phone = mail.NormalizeAddress(employee.Email), optional.NilIfEmpty(employee.Phone)
	return employee
}

// ListChanges returns the fields that differ, by their API names, as an audit row stores them.
func ListChanges(before, after model.Employee) audit.Changes {
	changes := audit.Changes{}
	changes.AddPersonal("fullName", before.FullName, after.FullName)
	changes.AddPersonal("employeeNo", before.EmployeeNo, after.EmployeeNo)
	changes.AddPersonal("email", before.Email, after.Email)
	changes.AddPersonal("phone", before.Phone, after.Phone)
	changes.Add("hireDate", before.HireDate, after.HireDate)
	changes.Add("roles", before.Roles, after.Roles)
	changes.Add("defaultWorkPeriodId", before.DefaultWorkPeriodID, after.DefaultWorkPeriodID)
	changes.Add("approverId", before.ApproverID, after.ApproverID)
	return changes
}

func storeChanges(tx *gorm.DB, caller *access.Caller, before, after model.Employee) error {
	changes := ListChanges(before, after)
	if len(changes) == 0 {
		return nil
	}
	if IsActiveHR(before) && !IsActiveHR(after) {
		if err := checkOtherHRExists(tx, before); err != nil {
			return err
		}
	}
	if _, hasNewApprover := changes["approverId"]; hasNewApprover {
		if err := checkApprover(tx, after); err != nil {
			return err
		}
		if err := notifyNewApprovers(tx, caller, after); err != nil {
			return err
		}
	}
	if before.Email != after.Email {
		if err := auth.ChangeAddress(tx, *after.AccountID, after.Email); err != nil {
			return err
		}
	}
	err := tx.Model(&after).
		Select("full_name", "employee_no", "phone", "hire_date", "roles", "default_work_period_id", "approver_id").Updates(&after).Error
	if err != nil {
		return mapWriteError(err, after)
	}
	announce(tx, caller, "employees", "me")
	return audit.Record(tx, caller, newEmployeeEvent(after.ID, audit.ActionUpdated, changes))
}

func newCreationEvent(employee model.Employee) audit.Event {
	return newEmployeeEvent(employee.ID, audit.ActionCreated, audit.Changes{"roles": {To: employee.Roles}})
}

func newEmployeeEvent(employeeID uuid.UUID, action string, changes audit.Changes) audit.Event {
	return audit.Event{EmployeeID: employeeID, Entity: audit.EntityEmployee, EntityID: employeeID, Action: action, Changes: changes}
}
