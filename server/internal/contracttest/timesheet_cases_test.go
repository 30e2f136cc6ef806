package contracttest_test

import (
	"testing"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func init() {
	owner, readers := []role{employee}, []role{employee, approver, manager, hr}
	addEntry := func(firm *servertest.Firm) api.TimeEntry {
		return firm.AddEntry(firm.Employee, firm.Project, servertest.Today, 8*hours.One)
	}
	buildEntryPath := func(_ *testing.T, firm *servertest.Firm) request {
		return request{Path: "/time-entries/" + addEntry(firm).ID.String()}
	}

	registerCases(map[string]operationCase{
		"listTimeEntries": {Allowed: everyEmployee, Build: func(_ *testing.T, firm *servertest.Firm) request {
			entry := addEntry(firm)
			return request{Path: "/time-entries?limit=10&search=site&from=2027-01-11&to=2027-01-17&workDate=2027-01-14&billable=true" +
				"&employeeId=" + entry.EmployeeID.String() + "&projectId=" + entry.ProjectID.String() + "&reportId=" + entry.ReportID.String()}
		}},
		"createTimeEntry": {Allowed: everyEmployee, Build: func(_ *testing.T, firm *servertest.Firm) request {
			body := servertest.NewEntryBody(firm.Project, servertest.Today, 8*hours.One)
			body["billable"] = false
			return request{"/time-entries", body}
		}},
		"getTimeEntry":    {Allowed: readers, Build: buildEntryPath},
		"deleteTimeEntry": {Allowed: owner, Build: buildEntryPath},
		"updateTimeEntry": {Allowed: owner, Build: func(t *testing.T, firm *servertest.Firm) request {
			return request{buildEntryPath(t, firm).Path, servertest.JSON{
				"mutationId": uuid.New(), "projectId": firm.Project.ID, "workDate": servertest.LastWeek,
				"hours": 7.5, "description": "Loop checks", "billable": false,
			}}
		}},
		"listTimeReports": {Allowed: everyEmployee, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: "/time-reports?limit=10&search=jonas&from=2027-01-11&to=2027-01-17&weekStart=2027-01-11&status=draft" +
				"&employeeId=" + addEntry(firm).EmployeeID.String()}
		}},
		"createTimeReport": {Allowed: everyEmployee, Build: func(*testing.T, *servertest.Firm) request {
			return request{"/time-reports", servertest.JSON{"weekStart": servertest.ThisWeek}}
		}},
		"updateTimeReport": {Allowed: []role{manager}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			report := firm.RejectReport(firm.SubmitReport(firm.Employee, addEntry(firm).ReportID), "Monday is missing")
			return request{"/time-reports/" + report.ID.String(), servertest.JSON{"comment": "Tuesday is missing"}}
		}},
		"getTimeReport": {Allowed: readers, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: "/time-reports/" + addEntry(firm).ReportID.String()}
		}},
		"submitTimeReport": {Allowed: owner, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: "/time-reports/" + addEntry(firm).ReportID.String() + "/submit"}
		}},
		"getMyApprover": {Allowed: everyEmployee, Build: get("/me/approver")},
	})
}
