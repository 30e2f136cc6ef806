package organization_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/servertest"
)

type namedPage struct {
	Items      []struct{ Name string }
	NextCursor *string
}

func listNames(person *servertest.Person, path string) []string {
	names := []string{}
	for _, item := range servertest.Decode[namedPage](person.Get(path), http.StatusOK).Items {
		names = append(names, item.Name)
	}
	return names
}

func newNightShift() servertest.JSON {
	return servertest.JSON{
		"name": "Night shift", "weekdays": []int{7, 1}, "startTime": "22:00", "endTime": "06:00", "dailyTargetHours": 7.7,
	}
}

// addUnassignedRecords adds one row of each resource that no assignment uses, and returns their paths.
func addUnassignedRecords(firm *servertest.Firm) []string {
	locationPath := firm.HR.Create("/work-locations", servertest.JSON{"name": "Harbour", "clientCompanyId": firm.ClientCompany.ID})
	locationID := locationPath[len("/work-locations/"):]
	return []string{
		firm.HR.Create("/holidays", servertest.JSON{"name": "Harbour day", "date": "2027-06-01", "workLocationId": locationID}),
		locationPath,
		firm.HR.Create("/client-companies", servertest.JSON{"name": "Halden Steel"}),
		firm.HR.Create("/work-periods", newNightShift()),
	}
}

func TestAnEmployeeListsOnlyWhatTheirAssignmentsUse(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	addUnassignedRecords(firm)
	firm.HR.Create("/holidays", servertest.JSON{"name": "New Year", "date": "2027-01-01"})
	firm.HR.Create("/holidays", servertest.JSON{"name": "Shutdown", "date": "2027-08-02", "workLocationId": firm.WorkLocation.ID})

	assert.Equal(t, []string{"Norvale Energy"}, listNames(firm.Employee, "/client-companies"))
	assert.Equal(t, []string{"East refinery"}, listNames(firm.Employee, "/work-locations"))
	assert.Equal(t, []string{"Day shift"}, listNames(firm.Employee, "/work-periods"))
	assert.Equal(t, []string{"New Year", "Shutdown"}, listNames(firm.Employee, "/holidays"))
}

func TestAnUnassignedRecordIsReadByManagersButNotByEmployees(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	for _, path := range addUnassignedRecords(firm) {
		firm.Manager.Get(path).Expect(http.StatusOK)
		firm.Employee.Get(path).ExpectProblem(http.StatusNotFound, "not_found")
	}
}

func TestAnEmployeeWithoutAssignmentsReadsTheirDefaultWorkPeriod(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	assert.Equal(t, []string{"Day shift"}, listNames(firm.AddPerson("Ben Adler"), "/work-periods"))
}

func TestAnotherFirmsIdInABodyIsNotFound(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firm, other := server.NewFirm(), server.NewFirm()
	holiday := servertest.JSON{"name": "Shutdown", "date": "2027-08-02"}

	for _, response := range []*servertest.Response{
		firm.HR.Post("/work-locations", servertest.JSON{"name": "Harbour", "clientCompanyId": other.ClientCompany.ID}),
		firm.HR.Patch("/work-locations/"+firm.WorkLocation.ID.String(), servertest.JSON{"clientCompanyId": other.ClientCompany.ID}),
		firm.HR.Patch(firm.HR.Create("/holidays", holiday), servertest.JSON{"workLocationId": other.WorkLocation.ID}),
		firm.HR.Post("/holiday-imports", servertest.JSON{"workLocationId": other.WorkLocation.ID, "holidays": []any{holiday}}),
	} {
		response.ExpectProblem(http.StatusNotFound, "not_found")
	}
}

func TestSearchIgnoresCaseAndAccents(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.HR.Create("/client-companies", servertest.JSON{"name": "Aço São João"})

	assert.Equal(t, []string{"Aço São João"}, listNames(firm.HR, "/client-companies?search=JOAO+aco"))
}

func TestEachListContinuesAtItsCursor(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	addUnassignedRecords(firm)
	firm.HR.Create("/holidays", servertest.JSON{"name": "New Year", "date": "2027-01-01"})

	for _, path := range []string{"/client-companies", "/work-locations", "/work-periods", "/holidays"} {
		firstPage := servertest.Decode[namedPage](firm.HR.Get(path+"?limit=1"), http.StatusOK)

		assert.Equal(t, listNames(firm.HR, path)[1:], listNames(firm.HR, path+"?cursor="+*firstPage.NextCursor), path)
	}
}
