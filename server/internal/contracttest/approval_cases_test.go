package contracttest_test

import (
	"testing"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func init() {
	deciders := []role{approver, manager}
	addReport := func(firm *servertest.Firm) api.TimeReport {
		return firm.AddReport(firm.Employee, servertest.LastWeek, 8*hours.One)
	}
	getWithWaitingReport := func(path string) func(*testing.T, *servertest.Firm) request {
		return func(_ *testing.T, firm *servertest.Firm) request {
			addReport(firm)
			return request{Path: path}
		}
	}

	registerCases(map[string]operationCase{
		"approveTimeReport": {Allowed: deciders, Build: func(_ *testing.T, firm *servertest.Firm) request {
			report := addReport(firm)
			return request{"/time-reports/" + report.ID.String() + "/approve", servertest.JSON{"version": report.Version}}
		}},
		"rejectTimeReport": {Allowed: deciders, Build: func(_ *testing.T, firm *servertest.Firm) request {
			report := addReport(firm)
			return request{"/time-reports/" + report.ID.String() + "/reject", servertest.JSON{"version": report.Version, "comment": "Check Monday"}}
		}},
		"approveTimeReports": {Allowed: deciders, Build: func(_ *testing.T, firm *servertest.Firm) request {
			report := addReport(firm)
			item := servertest.JSON{"id": report.ID, "version": report.Version, "requireNoWarnings": false}
			return request{"/approvals/bulk", servertest.JSON{"reports": []servertest.JSON{item}}}
		}},
		"listReportNonWorkingDays": {Allowed: []role{employee, approver, manager, hr}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: "/time-reports/" + addReport(firm).ID.String() + "/non-working-days"}
		}},
		"listWaitingReports": {Allowed: deciders, Build: getWithWaitingReport("/approvals/waiting?limit=10")},
		"getApprovalSummary": {Allowed: deciders, Build: getWithWaitingReport("/approvals/summary")},
		"listMissingReports": {Allowed: deciders, Build: get("/approvals/missing?limit=10&weekStart=2027-01-04")},
		"listDecidedReports": {Allowed: deciders, Build: func(_ *testing.T, firm *servertest.Firm) request {
			firm.ApproveReport(addReport(firm))
			return request{Path: "/approvals/decided?limit=10&search=jonas"}
		}},
	})
}
