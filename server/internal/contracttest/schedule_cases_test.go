package contracttest_test

import (
	"fmt"
	"testing"

	"sitehour/server/internal/servertest"
)

func init() {
	registerCases(map[string]operationCase{
		"getMySchedule": {Allowed: everyEmployee, Build: get("/me/schedule")},
		"getScheduleBoard": {Allowed: []role{manager, hr}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: fmt.Sprintf(
				"/schedule-board?weekStart=2027-01-11&clientCompanyId=%s&projectId=%s&workingNow=false&unassigned=false&search=a&limit=10",
				firm.ClientCompany.ID, firm.Project.ID)}
		}},
	})
}
