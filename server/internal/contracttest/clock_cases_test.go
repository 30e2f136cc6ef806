package contracttest_test

import (
	"testing"

	"github.com/google/uuid"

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
		"createClockEvents": {Allowed: everyEmployee, Build: func(_ *testing.T, firm *servertest.Firm) request {
			id := uuid.New()
			return request{Path: "/clock-events", Body: servertest.JSON{"sentAt": servertest.StartTime, "events": []any{servertest.JSON{
				"id": id, "type": "in", "at": servertest.StartTime, "shiftId": id, "projectId": firm.Project.ID,
				"latitude": 48.1, "longitude": 11.5, "mockLocation": false,
			}}}}
		}},
		"createShiftCorrection": {Allowed: []role{employee}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			shift := firm.AddShift(firm.Employee, servertest.ThisWeek, "08:00", "17:00")
			return request{Path: "/shift-corrections", Body: servertest.JSON{
				"id": uuid.New(), "shiftId": shift.ID, "projectId": firm.Project.ID, "startedAt": "2027-01-11T07:00:00Z",
				"endedAt": "2027-01-11T15:00:00Z", "breakMinutes": 30, "reason": "Left earlier",
			}}
		}},
	})
}
