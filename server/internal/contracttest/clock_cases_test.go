package contracttest_test

import (
	"testing"

	"sitehour/server/internal/servertest"
)

// listOwnShifts is the Build of a list of the employee's clock records.
func listOwnShifts(path string) func(*testing.T, *servertest.Firm) request {
	return func(_ *testing.T, firm *servertest.Firm) request {
		firm.AddShift(firm.Employee, servertest.ThisWeek, "08:00", "17:00")
		return request{Path: path + "?from=2027-01-11&to=2027-01-17&limit=10&employeeId=" + firm.Employee.ID.String()}
	}
}

func init() {
	registerCases(map[string]operationCase{
		"listClockEvents": {Allowed: everyEmployee, Build: listOwnShifts("/clock-events")},
		"listShifts":      {Allowed: everyEmployee, Build: listOwnShifts("/shifts")},
	})
}
