package organization_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/servertest"
)

func TestFirmSettingsReachEveryone(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	firm.HR.Patch("/firms/"+firm.ID.String(), servertest.JSON{"timeZone": "America/Sao_Paulo", "currency": "BRL"}).Expect(http.StatusOK)

	stored := servertest.Decode[api.Me](firm.Employee.Get("/me"), http.StatusOK).Firm
	assert.Equal(t, []string{firm.Name, "America/Sao_Paulo", "BRL"}, []string{stored.Name, stored.TimeZone, stored.Currency})
}

func TestTheCurrencyCannotChangeWhileARateExists(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Server.Exec("UPDATE assignments SET hourly_rate = 90.50 WHERE employee_id = ?", firm.Employee.ID)
	path := "/firms/" + firm.ID.String()

	firm.HR.Patch(path, servertest.JSON{"currency": "BRL"}).ExpectFieldError("currency", "currency_in_use")
	firm.HR.Patch(path, servertest.JSON{"name": "Meridian", "currency": "EUR"}).Expect(http.StatusOK)
}

func TestTheSummaryCountsOnlyTheCallersFirmAndThisYearsHolidays(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firm := server.NewFirm()
	server.NewFirm()
	firm.HR.Create("/holidays", servertest.JSON{"name": "New Year", "date": "2027-01-01"})
	firm.HR.Create("/holidays", servertest.JSON{"name": "New Year", "date": "2028-01-01"})
	firm.HR.Create("/employees", servertest.JSON{"fullName": "Lena Meyer", "employeeNo": "1", "email": "lena@example.com", "hireDate": "2027-01-04"})

	summary := servertest.Decode[api.AdminSummary](firm.HR.Get("/admin-summary"), http.StatusOK)

	assert.Equal(t, api.AdminSummary{
		EmployeeCount: 7, InvitedEmployeeCount: 1, ClientCompanyCount: 1, WorkLocationCount: 1,
		WorkPeriodCount: 1, HolidayCount: 1, ProjectCount: 1, AssignmentCount: 6,
	}, summary)
}
