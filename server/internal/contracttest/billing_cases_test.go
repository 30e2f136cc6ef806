package contracttest_test

import (
	"fmt"
	"testing"

	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func init() {
	addApprovedHours := func(firm *servertest.Firm) {
		firm.SetRate(firm.Employee, "90.50")
		firm.ApproveReport(firm.AddReport(firm.Employee, servertest.LastWeek, 8*hours.One))
	}
	forManager := func(build func(firm *servertest.Firm) request) operationCase {
		return operationCase{Allowed: []role{manager}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			addApprovedHours(firm)
			return build(firm)
		}}
	}
	onTimesheet := func(suffix string, body any) operationCase {
		return forManager(func(firm *servertest.Firm) request {
			return request{"/client-timesheets/" + firm.AddClientTimesheet("2027-01-01", "2027-01-31").ID.String() + suffix, body}
		})
	}
	registerCases(map[string]operationCase{
		"listUnbilledHours": forManager(func(*servertest.Firm) request { return request{Path: "/unbilled-hours?limit=10"} }),
		"listClientTimesheets": forManager(func(firm *servertest.Firm) request {
			firm.AddClientTimesheet("2027-01-01", "2027-01-31")
			return request{Path: "/client-timesheets?status=draft&from=2027-01-01&to=2027-01-31&search=norvale&limit=10&clientCompanyId=" +
				firm.ClientCompany.ID.String()}
		}),
		"previewClientTimesheet": forManager(func(firm *servertest.Firm) request {
			return request{Path: fmt.Sprintf("/client-timesheets/preview?from=2027-01-01&to=2027-01-31&clientCompanyId=%s&projectId=%s",
				firm.ClientCompany.ID, firm.Project.ID)}
		}),
		"createClientTimesheet": forManager(func(firm *servertest.Firm) request {
			return request{"/client-timesheets", servertest.JSON{
				"clientCompanyId": firm.ClientCompany.ID, "projectId": firm.Project.ID, "from": "2027-01-01", "to": "2027-01-31",
			}}
		}),
		"getClientTimesheet":       onTimesheet("", nil),
		"listClientTimesheetLines": onTimesheet("/lines?limit=10", nil),
		"exportClientTimesheet":    onTimesheet("/export?format=csv&includeAmounts=true&decimalMark=comma", nil),
		"sendClientTimesheet":      onTimesheet("/send", servertest.JSON{"emails": []string{"buyer@example.com"}, "includeAmounts": false}),
		"invoiceClientTimesheet":   onTimesheet("/invoice", servertest.JSON{"invoiceNumber": "2027-014"}),
		"voidClientTimesheet":      onTimesheet("/void", nil),
	})
}
