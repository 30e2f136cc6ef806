package contracttest_test

import (
	"testing"

	"sitehour/server/internal/servertest"
)

func init() {
	managers := []role{manager}
	getFields := func(firm *servertest.Firm) servertest.JSON {
		return servertest.JSON{
			"code": "HB-110", "name": "Harbour substation", "clientCompanyId": firm.ClientCompany.ID, "workLocationId": firm.WorkLocation.ID,
			"startDate": "2026-01-05", "endDate": "2027-12-31", "budgetHours": 800, "status": "active", "purchaseOrderNumber": "PO-4471",
		}
	}
	registerCases(map[string]operationCase{
		"listProjects": {Allowed: everyEmployee, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: "/projects?limit=10&search=NE&status=active&clientCompanyId=" + firm.ClientCompany.ID.String()}
		}},
		"createProject": {Allowed: managers, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{"/projects", getFields(firm)}
		}},
		"getProject": {Allowed: []role{employee, manager, hr}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			project := firm.AddProject("HB-110")
			firm.Assign(firm.Employee, project)
			return request{Path: "/projects/" + project.ID.String()}
		}},
		"updateProject": {Allowed: managers, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{"/projects/" + firm.Project.ID.String(), getFields(firm)}
		}},
		"deleteProject": {Allowed: managers, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: "/projects/" + firm.AddProject("HB-110").ID.String()}
		}},
		"getProjectPerformance": {Allowed: []role{manager, hr}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: "/projects/" + firm.Project.ID.String() + "/performance?weekCount=8"}
		}},
	})
}
