package contracttest_test

import (
	"maps"
	"testing"

	"sitehour/server/internal/servertest"
)

func init() {
	managers := []role{manager}
	getTerms := func(firm *servertest.Firm, extraFields servertest.JSON) servertest.JSON {
		terms := servertest.JSON{
			"startDate": "2027-01-04", "endDate": "2027-06-30", "role": "Inspector", "workPeriodId": firm.WorkPeriod.ID, "hourlyRate": "90.50",
		}
		maps.Copy(terms, extraFields)
		return terms
	}
	addAssignment := func(firm *servertest.Firm) string {
		return "/assignments/" + firm.Assign(firm.Employee, firm.AddProject("HB-110")).ID.String()
	}
	registerCases(map[string]operationCase{
		"listAssignments": {Allowed: everyEmployee, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: "/assignments?limit=10&search=NE&from=2027-01-11&to=2027-01-17&projectId=" + firm.Project.ID.String()}
		}},
		"createAssignment": {Allowed: managers, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{"/assignments", getTerms(firm, servertest.JSON{"projectId": firm.Project.ID, "employeeId": firm.Employee.ID})}
		}},
		"createAssignments": {Allowed: managers, Build: func(_ *testing.T, firm *servertest.Firm) request {
			employeeIDs := []any{firm.Employee.ID, firm.Colleague.ID}
			return request{"/assignments/batch", getTerms(firm, servertest.JSON{"projectId": firm.Project.ID, "employeeIds": employeeIDs})}
		}},
		"checkAssignments": {Allowed: managers, Build: func(_ *testing.T, firm *servertest.Firm) request {
			stored := firm.Assign(firm.Employee, firm.AddProject("HB-110"))
			return request{"/assignments/check", servertest.JSON{
				"assignmentId": stored.ID, "projectId": stored.ProjectID, "employeeIds": []any{firm.Employee.ID},
				"startDate": "2027-01-04", "endDate": "2027-06-30", "workPeriodId": firm.WorkPeriod.ID,
			}}
		}},
		"getAssignment": {Allowed: []role{employee, manager, hr}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: addAssignment(firm)}
		}},
		"updateAssignment": {Allowed: managers, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{addAssignment(firm), getTerms(firm, nil)}
		}},
		"deleteAssignment": {Allowed: managers, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: addAssignment(firm)}
		}},
		"changeAssignmentRate": {Allowed: managers, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{addAssignment(firm) + "/change-rate", servertest.JSON{"effectiveDate": "2027-02-01", "hourlyRate": "95.00"}}
		}},
	})
}
