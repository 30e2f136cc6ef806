package contracttest_test

import (
	"testing"

	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func init() {
	onPendingLeave := func(action string, body any) func(*testing.T, *servertest.Firm) request {
		return func(_ *testing.T, firm *servertest.Firm) request {
			leave := firm.AddLeave(firm.Employee, model.LeavePending, "2027-02-01", "2027-02-05")
			return request{"/leave-requests/" + leave.ID.String() + action, body}
		}
	}
	registerCases(map[string]operationCase{
		"listLeaveRequests": {Allowed: everyEmployee, Build: func(_ *testing.T, firm *servertest.Firm) request {
			firm.AddLeave(firm.Employee, model.LeavePending, "2027-02-01", "2027-02-05")
			return request{Path: "/leave-requests?status=pending&decidable=true&from=2027-01-01&to=2027-12-31&search=jonas&limit=10&employeeId=" +
				firm.Employee.ID.String()}
		}},
		"createLeaveRequest": {Allowed: []role{employee, hr}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{"/leave-requests", servertest.JSON{
				"employeeId": firm.Employee.ID, "kind": "vacation", "startDate": "2027-02-01", "endDate": "2027-02-05", "note": "Family trip",
			}}
		}},
		"getLeaveRequest":     {Allowed: []role{employee, approver, manager, hr}, Build: onPendingLeave("", nil)},
		"approveLeaveRequest": {Allowed: []role{approver, manager}, Build: onPendingLeave("/approve", nil)},
		"rejectLeaveRequest":  {Allowed: []role{approver, manager}, Build: onPendingLeave("/reject", servertest.JSON{"comment": "Shutdown week"})},
		"cancelLeaveRequest":  {Allowed: []role{employee, hr}, Build: onPendingLeave("/cancel", nil)},
	})
}
