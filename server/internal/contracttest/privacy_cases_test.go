package contracttest_test

import (
	"testing"

	"sitehour/server/internal/servertest"
)

func init() {
	onOpenRequest := func(action string) func(*testing.T, *servertest.Firm) request {
		return func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: "/deletion-requests/" + firm.RequestDeletion(firm.Employee).ID.String() + action}
		}
	}
	registerCases(map[string]operationCase{
		"listDeletionRequests": {Allowed: everyEmployee, Build: func(_ *testing.T, firm *servertest.Firm) request {
			firm.RequestDeletion(firm.Employee)
			return request{Path: "/deletion-requests?status=open&limit=10&employeeId=" + firm.Employee.ID.String()}
		}},
		"createDeletionRequest":  {Allowed: everyEmployee, Build: get("/deletion-requests")},
		"getDeletionRequest":     {Allowed: []role{employee, hr}, Build: onOpenRequest("")},
		"approveDeletionRequest": {Allowed: []role{hr}, Build: onOpenRequest("/approve")},
		"declineDeletionRequest": {Allowed: []role{hr}, Build: onOpenRequest("/decline")},
		"recordDeletionRequest": {Allowed: []role{hr}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: "/employees/" + firm.Employee.ID.String() + "/deletion-requests"}
		}},
		"exportPersonalData": {Allowed: everyEmployee, Build: get("/me/data-export")},
		"listAuditEvents": {Allowed: []role{hr}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			firm.RequestDeletion(firm.Employee)
			return request{Path: "/audit-events?entity=deletion_request&from=2027-01-01&to=2027-12-31&limit=10&employeeId=" + firm.Employee.ID.String()}
		}},
	})
}
