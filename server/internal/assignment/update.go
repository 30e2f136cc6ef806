package assignment

import (
	"context"
	"reflect"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
)

// UpdateAssignment changes the fields that the request has.
func (h *Handler) UpdateAssignment(ctx context.Context, request api.UpdateAssignmentRequestObject) (api.UpdateAssignmentResponseObject, error) {
	caller := access.GetCaller(ctx)
	var response api.UpdateAssignment200JSONResponse
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		before, employee, err := lockAssignment(tx, caller.FirmID, request.ID)
		if err != nil {
			return err
		}
		after, err := applyChanges(before, request.Body, caller.FirmCurrency)
		if err != nil {
			return err
		}
		if err := saveChanges(tx, caller, employee, before, after); err != nil {
			return err
		}
		response.AssignmentResultJSONResponse, err = findReadable(tx, caller, after.ID)
		return err
	})
	return response, err
}

// DeleteAssignment removes an assignment unless recorded hours depend on it for their rate and target.
func (h *Handler) DeleteAssignment(ctx context.Context, request api.DeleteAssignmentRequestObject) (api.DeleteAssignmentResponseObject, error) {
	caller := access.GetCaller(ctx)
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		deleted, _, err := lockAssignment(tx, caller.FirmID, request.ID)
		if err != nil {
			return err
		}
		recordedHours, err := sumHours(selectDependentEntries(tx, deleted))
		if err != nil {
			return err
		}
		if recordedHours > 0 {
			return problem.Conflict("assignment_has_hours", "%s hours are recorded on assignment %s", recordedHours, deleted.ID)
		}
		if err := deleteAssignment(tx, caller, deleted); err != nil {
			return err
		}
		return notifyEmployees(tx, caller, deleted.ProjectID, deleted.EmployeeID)
	})
	return api.DeleteAssignment204Response{}, err
}

// saveChanges validates and stores after, and notifies its employee of any change but the rate.
func saveChanges(tx *gorm.DB, caller *access.Caller, employee model.Employee, before, after model.Assignment) error {
	if err := validateDates(tx, before, after); err != nil {
		return err
	}
	if extendsPastDeactivation(before, after, employee) {
		return newInactiveEmployeeProblem(employee).WithField("endDate")
	}
	if err := updateAssignment(tx, caller, before, after); err != nil {
		return err
	}
	if !isVisibleToEmployee(before, after) {
		return nil
	}
	return notifyEmployees(tx, caller, after.ProjectID, after.EmployeeID)
}

func applyChanges(target model.Assignment, body *api.UpdateAssignmentJSONRequestBody, currencyCode string) (model.Assignment, error) {
	optional.Apply(&target.StartDate, body.StartDate)
	optional.ApplyNullable(&target.EndDate, body.EndDate)
	optional.Apply(&target.Role, body.Role)
	optional.Apply(&target.WorkPeriodID, body.WorkPeriodID)
	var err error
	if body.HourlyRate.IsSpecified() {
		target.HourlyRate, err = normalizeRate(optional.ToPointer(body.HourlyRate), currencyCode)
	}
	return target, err
}

func extendsPastDeactivation(before, after model.Assignment, employee model.Employee) bool {
	if employee.Active || reflect.DeepEqual(before.EndDate, after.EndDate) {
		return false
	}
	return after.EndDate == nil || *after.EndDate > optional.ValueOr(employee.DeactivatedOn, employee.HireDate)
}

// isVisibleToEmployee reports whether anything but the rate differs.
func isVisibleToEmployee(before, after model.Assignment) bool {
	before.HourlyRate, after.HourlyRate = nil, nil
	return !reflect.DeepEqual(before, after)
}
