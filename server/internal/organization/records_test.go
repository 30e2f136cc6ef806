package organization_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/servertest"
)

func TestUnusedRecordsAreDeleted(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	for _, path := range addUnassignedRecords(firm) {
		firm.HR.Delete(path).Expect(http.StatusNoContent)
		firm.HR.Get(path).Expect(http.StatusNotFound)
	}
}

func TestDeletingARecordInUseNamesTheReferencingTable(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	locationWithHolidayPath := addUnassignedRecords(firm)[1]
	periodPath := "/work-periods/" + firm.WorkPeriod.ID.String()

	firm.HR.Delete("/client-companies/"+firm.ClientCompany.ID.String()).ExpectProblem(http.StatusConflict, "in_use_by_work_locations")
	firm.HR.Delete("/work-locations/"+firm.WorkLocation.ID.String()).ExpectProblem(http.StatusConflict, "in_use_by_projects")
	firm.HR.Delete(locationWithHolidayPath).ExpectProblem(http.StatusConflict, "in_use_by_holidays")
	firm.HR.Delete(periodPath).ExpectProblem(http.StatusConflict, "in_use_by_employees")
	firm.Server.Exec("UPDATE employees SET default_work_period_id = NULL")
	firm.HR.Delete(periodPath).ExpectProblem(http.StatusConflict, "in_use_by_assignments")
}

func TestAClientInUseCanBeDeactivated(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	firm.HR.Patch("/client-companies/"+firm.ClientCompany.ID.String(), servertest.JSON{"active": false}).Expect(http.StatusOK)

	assert.Empty(t, listNames(firm.HR, "/client-companies?active=true"))
	assert.Equal(t, []string{"Norvale Energy"}, listNames(firm.HR, "/client-companies?active=false"))
}

func TestPatchClearsNullFieldsAndKeepsAbsentOnes(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	path := firm.HR.Create("/client-companies", servertest.JSON{"name": "Halden Steel", "taxId": "DE1", "notes": "Gate 4"})

	firm.HR.Patch(path, servertest.JSON{"notes": nil}).Expect(http.StatusOK)

	client := servertest.Decode[api.ClientCompany](firm.HR.Get(path), http.StatusOK)
	assert.Nil(t, client.Notes)
	assert.Equal(t, "DE1", *client.TaxID)
}

func TestALocationAtZeroDegreesKeepsItsCoordinatesAndGetsTheDefaultRadius(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	body := servertest.JSON{"name": "Buoy", "clientCompanyId": firm.ClientCompany.ID, "latitude": 0, "longitude": 0}

	location := servertest.Decode[api.WorkLocation](firm.HR.Post("/work-locations", body), http.StatusCreated)

	assert.Zero(t, *location.Latitude)
	assert.Equal(t, 300, location.RadiusM)
}

func TestALocationNeedsBothCoordinatesOrNeither(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	path := "/work-locations/" + firm.WorkLocation.ID.String()

	firm.HR.Patch(path, servertest.JSON{"longitude": nil}).ExpectFieldError("longitude", "required")
	firm.HR.Patch(path, servertest.JSON{"latitude": nil, "longitude": nil}).Expect(http.StatusOK)
}

func TestALocationWithProjectsKeepsItsClient(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	client := servertest.Decode[api.ClientCompany](firm.HR.Post("/client-companies", servertest.JSON{"name": "Halden Steel"}), http.StatusCreated)

	response := firm.HR.Patch("/work-locations/"+firm.WorkLocation.ID.String(), servertest.JSON{"clientCompanyId": client.ID})

	response.ExpectFieldError("clientCompanyId", "in_use_by_projects")
	assert.Zero(t, firm.Server.CountRows("work_locations", "client_company_id = ?", client.ID))
}

func TestAnOvernightPeriodIsStoredExactly(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	period := servertest.Decode[api.WorkPeriod](firm.HR.Get(firm.HR.Create("/work-periods", newNightShift())), http.StatusOK)

	assert.Equal(t, api.WorkPeriod{
		ID: period.ID, FirmID: firm.ID, Name: "Night shift", Weekdays: []int32{1, 7}, StartTime: "22:00", EndTime: "06:00", DailyTargetHours: 770,
	}, period)
}

func TestABreakMustBeShorterThanTheShift(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	path := firm.HR.Create("/work-periods", newNightShift())

	firm.HR.Patch(path, servertest.JSON{"breakMinutes": 479}).Expect(http.StatusOK)
	firm.HR.Patch(path, servertest.JSON{"breakMinutes": 480}).ExpectFieldError("breakMinutes", "break_too_long")
}

func TestADateIsAHolidayOncePerScope(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.HR.Create("/holidays", servertest.JSON{"name": "Shutdown", "date": "2027-05-01", "workLocationId": firm.WorkLocation.ID})
	firm.HR.Create("/holidays", servertest.JSON{"name": "Labour Day", "date": "2027-05-01"})

	firm.HR.Post("/holidays", servertest.JSON{"name": "May Day", "date": "2027-05-01"}).ExpectFieldError("date", "holiday_exists")
}

func TestAnImportForALocationSkipsTheFirmsHolidays(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.HR.Create("/holidays", servertest.JSON{"name": "New Year", "date": "2027-01-01"})

	firm.HR.Post("/holiday-imports", servertest.JSON{"workLocationId": firm.WorkLocation.ID, "holidays": []servertest.JSON{
		{"date": "2027-01-01", "name": "Neujahr"}, {"date": "2027-01-06", "name": "Heilige Drei Könige"},
	}}).Expect(http.StatusOK)

	assert.Equal(t, []string{"Heilige Drei Könige"}, listNames(firm.HR, "/holidays?workLocationId="+firm.WorkLocation.ID.String()))
}

func TestHolidaysAreFilteredByDate(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.HR.Create("/holidays", servertest.JSON{"date": "2027-01-01", "name": "New Year"})
	firm.HR.Create("/holidays", servertest.JSON{"date": "2027-01-06", "name": "Epiphany"})

	assert.Equal(t, []string{"Epiphany"}, listNames(firm.HR, "/holidays?date=2027-01-06"))
}
