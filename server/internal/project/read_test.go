package project_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/servertest"
)

func listProjects(person *servertest.Person, query string) api.ProjectPage {
	return servertest.Decode[api.ProjectPage](person.Get("/projects?"+query), http.StatusOK)
}

func listCodes(person *servertest.Person, query string) []string {
	return pagination.MapRows(listProjects(person, query).Items, func(item api.Project) string { return item.Code })
}

func TestEmployeeListsOnlyAssignedProjects(t *testing.T) {
	firm := newFirm(t)
	firm.AddProject("HB-110")

	assert.Equal(t, []string{"NE-204"}, listCodes(firm.Employee, ""))
	assert.Equal(t, []string{"HB-110", "NE-204"}, listCodes(firm.HR, ""))
}

func TestOnlyManagersAndHRSeeUsage(t *testing.T) {
	firm := newFirm(t)
	addApprovedWeek(firm, firm.Colleague, servertest.LastWeek, 85*hours.One)

	item := listProjects(firm.Manager, "").Items[0]

	assert.Equal(t, 85*hours.One, *item.UsedHours)
	assert.Equal(t, api.ProjectUsageLevelWarning, *item.UsageLevel)
	for _, path := range []string{"/projects", getPath(firm.Project.ID)} {
		assert.NotRegexp(t, "usedHours|pendingHours|usage", string(firm.Employee.Get(path).Expect(http.StatusOK).Body))
	}
}

func TestListFilters(t *testing.T) {
	firm := newFirm(t)
	createProject(firm, servertest.JSON{"name": "Subestação", "status": "on_hold"})

	for query, expected := range map[string][]string{
		"status=on_hold":    {"HB-110"},
		"search=subestacao": {"HB-110"},
		"search=hb-1":       {"HB-110"},
		"search=norvale":    {"NE-204", "HB-110"},
		"search=%25":        {},
		"workLocationId=" + firm.WorkLocation.ID.String(): {"NE-204"},
	} {
		assert.Equal(t, expected, listCodes(firm.Manager, query), query)
	}
}

func TestListContinuesAfterItsCursor(t *testing.T) {
	firm := newFirm(t)
	firm.AddProject("HB-110")
	firm.AddProject("KM-031")

	cursor := *listProjects(firm.Manager, "limit=2").NextCursor

	assert.Equal(t, []string{"NE-204"}, listCodes(firm.Manager, "limit=2&cursor="+cursor))
}

func TestListAndPerformanceRunOneQueryBesideAuthentication(t *testing.T) {
	firm := newFirm(t)
	addApprovedWeek(firm, firm.Employee, servertest.LastWeek, 8*hours.One)

	assert.Equal(t, 2, firm.Server.CountQueries(func() { listProjects(firm.Manager, "") }))
	assert.Equal(t, 2, firm.Server.CountQueries(func() { getPerformance(firm) }))
}

func TestTheCodeFilterIgnoresCase(t *testing.T) {
	firm := newFirm(t)
	firm.AddProject("NE-2040")

	assert.Equal(t, []string{"NE-204"}, listCodes(firm.HR, "code=ne-204"))
}

func TestARangeSelectsTheProjectsThatRunInIt(t *testing.T) {
	firm := newFirm(t)
	createProject(firm, servertest.JSON{"code": "HB-110", "name": "A harbour", "startDate": "2025-01-01", "endDate": "2025-12-31"})

	assert.Equal(t, []string{"HB-110"}, listCodes(firm.HR, "from=2025-12-31&to=2026-01-04"))
	assert.Equal(t, []string{"NE-204"}, listCodes(firm.HR, "from=2026-01-01"))
}
