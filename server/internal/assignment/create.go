package assignment

import (
	"context"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
)

// CreateAssignment assigns one employee.
func (h *Handler) CreateAssignment(ctx context.Context, request api.CreateAssignmentRequestObject) (api.CreateAssignmentResponseObject, error) {
	body := request.Body
	items, err := h.assignEmployees(ctx, "employeeId", &api.CreateAssignmentsJSONRequestBody{
		ProjectID: body.ProjectID, EmployeeIds: []api.UUID{body.EmployeeID}, StartDate: body.StartDate, EndDate: body.EndDate,
		Role: body.Role, WorkPeriodID: body.WorkPeriodID, HourlyRate: body.HourlyRate,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateAssignment201JSONResponse{AssignmentResultJSONResponse: api.AssignmentResultJSONResponse(items[0])}, nil
}

// CreateAssignments assigns several employees on the same terms.
func (h *Handler) CreateAssignments(ctx context.Context, request api.CreateAssignmentsRequestObject) (api.CreateAssignmentsResponseObject, error) {
	items, err := h.assignEmployees(ctx, "employeeIds", request.Body)
	return api.CreateAssignments201JSONResponse{Items: items}, err
}

// assignEmployees attributes a refusal that concerns an employee to employeeField.
func (h *Handler) assignEmployees(ctx context.Context, employeeField string, body *api.CreateAssignmentsJSONRequestBody) ([]api.Assignment, error) {
	caller := access.GetCaller(ctx)
	rate, err := normalizeRate(optional.ToPointer(body.HourlyRate), caller.FirmCurrency)
	if err != nil {
		return nil, err
	}
	terms := model.Assignment{
		FirmID: caller.FirmID, ProjectID: body.ProjectID, StartDate: body.StartDate, EndDate: optional.ToPointer(body.EndDate),
		Role: body.Role, WorkPeriodID: body.WorkPeriodID, HourlyRate: rate,
	}

	var rows []assignmentRow
	err = h.Transact(ctx, func(tx *gorm.DB) error {
		employees, err := lockEmployees(tx, caller.FirmID, body.EmployeeIds)
		if err != nil {
			return err
		}
		if err := validateDates(tx, model.Assignment{}, terms); err != nil {
			return err
		}
		assignments := make([]model.Assignment, len(employees))
		for index, employee := range employees {
			if !employee.Active {
				return newInactiveEmployeeProblem(employee).WithField(employeeField)
			}
			assignments[index] = terms
			assignments[index].ID, assignments[index].EmployeeID = model.NewID(), employee.ID
		}
		if err := insertAssignments(tx, caller, assignments); err != nil {
			return err
		}
		if err := notifyEmployees(tx, caller, terms.ProjectID, body.EmployeeIds...); err != nil {
			return err
		}
		return selectReadable(tx, caller).Where("assignments.id IN ?", listIDs(assignments)).Order("employees.sort_name").Find(&rows).Error
	})
	return convertRows(caller, rows), err
}

func newInactiveEmployeeProblem(employee model.Employee) *problem.Error {
	return problem.Unprocessable("assignment_employee_inactive", "employee %s is inactive", employee.ID)
}
