package project_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func newFirm(t *testing.T) *servertest.Firm {
	t.Helper()
	t.Parallel()
	return servertest.New(t).NewFirm()
}

func getPath(id uuid.UUID) string {
	return "/projects/" + id.String()
}

func newBody(firm *servertest.Firm, fields servertest.JSON) servertest.JSON {
	body := servertest.JSON{
		"code": "HB-110", "name": "Harbour substation", "clientCompanyId": firm.ClientCompany.ID, "startDate": "2026-01-05", "status": "active",
	}
	maps.Copy(body, fields)
	return body
}

func createProject(firm *servertest.Firm, fields servertest.JSON) api.Project {
	return servertest.Decode[api.Project](firm.Manager.Post("/projects", newBody(firm, fields)), http.StatusCreated)
}

func updateProject(firm *servertest.Firm, id uuid.UUID, fields servertest.JSON) api.Project {
	return servertest.Decode[api.Project](firm.Manager.Patch(getPath(id), fields), http.StatusOK)
}

func getPerformance(firm *servertest.Firm) api.ProjectPerformance {
	return servertest.Decode[api.ProjectPerformance](firm.Manager.Get(getPath(firm.Project.ID)+"/performance"), http.StatusOK)
}

// addSubmittedWeek submits totalHours on the firm's project, in billable entries of at most 24 h.
func addSubmittedWeek(firm *servertest.Firm, person *servertest.Person, weekStart calendar.Date, totalHours hours.Amount) api.TimeReport {
	var dailyHours []hours.Amount
	for remaining := totalHours; remaining > 0; remaining -= 24 * hours.One {
		dailyHours = append(dailyHours, min(remaining, 24*hours.One))
	}
	return firm.AddReport(person, weekStart, dailyHours...)
}

func addApprovedWeek(firm *servertest.Firm, person *servertest.Person, weekStart calendar.Date, totalHours hours.Amount) {
	firm.ApproveReport(addSubmittedWeek(firm, person, weekStart, totalHours))
}
