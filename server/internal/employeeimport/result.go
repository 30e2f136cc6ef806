package employeeimport

import (
	"slices"

	"sitehour/server/internal/api"
	"sitehour/server/internal/employee"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
)

const (
	actionCreate    = api.EmployeeImportActionCreate
	actionUpdate    = api.EmployeeImportActionUpdate
	actionUnchanged = api.EmployeeImportActionUnchanged
	actionError     = api.EmployeeImportActionError
)

// templateFields are the fields that a row can change, and the address, in the template's order.
var templateFields = []field{
	fieldFullName, fieldEmployeeNo, fieldEmail, fieldPhone, fieldHireDate, fieldRoles, fieldApprover, fieldWorkPeriod,
}

// auditNamesByField has the fields that employee.ListChanges names otherwise.
var auditNamesByField = map[field]string{fieldApprover: "approverId", fieldWorkPeriod: "defaultWorkPeriodId"}

func (r *plannedRow) listChangedFields() []field {
	changedFields := []field{}
	if r.before == nil || len(r.errors) > 0 {
		return changedFields
	}
	changes := employee.ListChanges(*r.before, r.after)
	for _, name := range templateFields {
		auditName, isRenamed := auditNamesByField[name]
		if !isRenamed {
			auditName = string(name)
		}
		if _, isChanged := changes[auditName]; isChanged {
			changedFields = append(changedFields, name)
		}
	}
	return changedFields
}

func (r *plannedRow) getAction() api.EmployeeImportAction {
	switch {
	case len(r.errors) > 0:
		return actionError
	case r.before == nil:
		return actionCreate
	case len(r.listChangedFields()) > 0:
		return actionUpdate
	default:
		return actionUnchanged
	}
}

// convertRows gives a new employee's id only when isStored.
func (p *plan) convertRows(isStored bool) []api.EmployeeImportRow {
	employeesByID := p.indexEmployees()
	return pagination.MapRows(p.rows, func(row *plannedRow) api.EmployeeImportRow {
		values := convertValues(row.after)
		if isStored || row.before != nil {
			values.ID = new(row.after.ID)
		}
		if row.after.ApproverID != nil {
			approver := employeesByID[*row.after.ApproverID]
			values.ApproverEmail = new(approver.Email)
			values.ApproverName = new(approver.FullName)
		}
		if periodID := row.after.DefaultWorkPeriodID; periodID != nil {
			if index := slices.IndexFunc(p.workPeriods, func(period model.WorkPeriod) bool { return period.ID == *periodID }); index >= 0 {
				values.DefaultWorkPeriodName = new(p.workPeriods[index].Name)
			}
		}
		return api.EmployeeImportRow{
			Line: row.line, Action: row.getAction(), Employee: values, ChangedFields: row.listChangedFields(),
			Errors: append([]api.EmployeeImportError{}, row.errors...),
		}
	})
}

// convertValues leaves the id and the references null.
func convertValues(source model.Employee) api.EmployeeImportValues {
	values := api.EmployeeImportValues{
		FullName: source.FullName, EmployeeNo: source.EmployeeNo, Email: source.Email, Phone: source.Phone,
		Roles: pagination.MapRows(source.Roles, func(role string) api.Role { return api.Role(role) }),
	}
	if source.HireDate != "" {
		values.HireDate = new(source.HireDate)
	}
	return values
}
