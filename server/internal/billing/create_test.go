package billing_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestEachLineIsRoundedHalfUpAndTheTotalIsTheirSum(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, hours.Quarter, hours.Quarter, hours.Quarter)
	preview := getPreview(firm)

	timesheet := firm.AddClientTimesheet(monthStart, monthEnd)

	assert.Equal(t, "22.63", *listLines(firm, timesheet)[0].Amount)
	assert.Equal(t, "67.89", timesheet.TotalAmount)
	assert.Equal(t, "67.89", *timesheet.People[0].Amount)
	assert.Equal(t, "67.89", preview.TotalAmount)
}

func TestAmountsUseTheMinorUnitOfTheCurrency(t *testing.T) {
	t.Parallel()
	for currency, sample := range map[string]struct{ rate, expected string }{
		"JPY": {"9050", "2263"}, "KWD": {"30.125", "7.531"}, "COP": {"90.50", "22.63"},
	} {
		firm := newFirm(t, hours.Quarter)
		firm.Server.Exec("UPDATE firms SET currency = ?", currency)
		firm.SetRate(firm.Employee, sample.rate)

		assert.Equal(t, sample.expected, firm.AddClientTimesheet(monthStart, monthEnd).TotalAmount, currency)
	}
}

func TestAMonthThatEndsMidWeekTakesOnlyItsOwnDays(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.ApproveReport(firm.AddReport(firm.Employee, "2026-12-28", 100, 200, 300, 400, 500))

	december := firm.AddClientTimesheet("2026-12-01", "2026-12-31")
	january := firm.AddClientTimesheet(monthStart, monthEnd)

	assert.Equal(t, 10*hours.One, december.TotalHours)
	assert.Equal(t, 5*hours.One, january.TotalHours)
}

func TestOnlyApprovedBillableHoursAreTaken(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, 8*hours.One, 2*hours.One)
	firm.Server.Exec("UPDATE time_entries SET billable = false WHERE hours = 2")
	firm.AddReport(firm.Colleague, servertest.LastWeek, 5*hours.One)

	assert.Equal(t, 8*hours.One, firm.AddClientTimesheet(monthStart, monthEnd).TotalHours)
}

func TestAProjectNarrowsTheTimesheet(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, 8*hours.One)
	project := firm.AddProject("NE-300")
	firm.Assign(firm.Colleague, project)
	entry := firm.AddEntry(firm.Colleague, project, servertest.LastWeek, 3*hours.One)
	firm.ApproveReport(firm.SubmitReport(firm.Colleague, entry.ReportID))
	body := newCreationBody(firm)
	body["projectId"] = project.ID

	timesheet := servertest.Decode[api.ClientTimesheet](firm.Manager.Post("/client-timesheets", body), http.StatusCreated)

	assert.Equal(t, 3*hours.One, timesheet.TotalHours)
}

func TestAnotherClientsProjectIsRefused(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, 8*hours.One)
	otherClient := model.ClientCompany{ID: model.NewID(), FirmID: firm.ID, Name: "Halden Ports", Active: true}
	firm.Server.Insert(&otherClient)
	body := newCreationBody(firm)
	body["clientCompanyId"], body["projectId"] = otherClient.ID, firm.Project.ID

	firm.Manager.Post("/client-timesheets", body).ExpectFieldError("projectId", "timesheet_project_mismatch")
}

func TestThePeriodMustBeOrderedAndAtMost366Days(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, 8*hours.One)
	for to, code := range map[string]string{"2026-12-31": "timesheet_end_before_start", "2028-01-02": "timesheet_range_too_long"} {
		body := newCreationBody(firm)
		body["to"] = to

		firm.Manager.Post("/client-timesheets", body).ExpectFieldError("to", code)
	}
	assert.Equal(t, 1, firm.AddClientTimesheet(monthStart, "2028-01-01").LineCount)
}

func TestEachDayTakesTheRateOfItsAssignment(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, hours.One, hours.One)
	changeRate(firm, "2027-01-05", "100.00")

	timesheet := firm.AddClientTimesheet(monthStart, monthEnd)

	assert.Equal(t, "190.50", timesheet.TotalAmount)
	assert.Len(t, timesheet.People, 2)
}

func TestOverlappingAssignmentsBillAnEntryOnce(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, hours.One)
	firm.Assign(firm.Employee, firm.Project)

	assert.Equal(t, "90.50", firm.AddClientTimesheet(monthStart, monthEnd).TotalAmount)
}

func TestLaterChangesDoNotAlterATimesheet(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	before := exportFile(firm, timesheet, "format=csv")

	changeRate(firm, "2027-01-01", "120.00")
	firm.Server.Exec("UPDATE firms SET currency = 'JPY', name = 'Renamed'")
	firm.Server.Exec("UPDATE client_companies SET name = 'Renamed'")
	firm.Server.Exec("UPDATE projects SET name = 'Renamed', purchase_order_number = 'PO-2'")

	assert.Equal(t, timesheet, reloadTimesheet(firm, timesheet))
	assert.Equal(t, before, exportFile(firm, timesheet, "format=csv"))
}

func TestATimesheetStoresNoEmployeeName(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	sendLink(firm, timesheet, contact)

	for table, content := range firm.Server.DumpTables() {
		if table != "employees" {
			assert.NotContains(t, content, firm.Employee.FullName, table)
			assert.NotContains(t, content, firm.Manager.FullName, table)
		}
	}
}

func TestEachFirmNumbersItsTimesheetsWithoutGaps(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, hours.One, hours.One)
	otherFirm := firm.Server.NewFirm()
	otherFirm.ApproveReport(otherFirm.AddReport(otherFirm.Employee, servertest.LastWeek, hours.One))
	emptyPeriod := newCreationBody(firm)
	emptyPeriod["to"] = monthStart

	first := firm.AddClientTimesheet(monthStart, servertest.LastWeek)
	firm.Manager.Post("/client-timesheets", emptyPeriod).ExpectProblem(http.StatusConflict, "timesheet_no_hours")
	otherFirst := otherFirm.AddClientTimesheet(monthStart, monthEnd)
	second := firm.AddClientTimesheet(monthStart, monthEnd)

	assert.Equal(t, []string{"TS-0001", "TS-0002", "TS-0001"}, []string{first.Number, second.Number, otherFirst.Number})
}

func TestConcurrentRequestsBillAnEntryOnce(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, hours.One, hours.One, hours.One)
	statuses := make([]int, 4)

	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = firm.Manager.Post("/client-timesheets", newCreationBody(firm)).Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict, http.StatusConflict, http.StatusConflict}, statuses)
	assert.Equal(t, 3, firm.Server.CountRows("client_timesheet_lines", "true"))
}

func changeRate(firm *servertest.Firm, effectiveDate, hourlyRate string) {
	assignments := servertest.Decode[api.AssignmentPage](firm.Manager.Get("/assignments?employeeId="+firm.Employee.ID.String()), http.StatusOK)
	body := servertest.JSON{"effectiveDate": effectiveDate, "hourlyRate": hourlyRate}
	firm.Manager.Post("/assignments/"+assignments.Items[0].ID.String()+"/change-rate", body).Expect(http.StatusOK)
}

func TestHoursAfterTheDayOfADeactivationKeepTheirRate(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	friday := firm.AddEntry(firm.Employee, firm.Project, servertest.Today.AddDays(1), 8*hours.One)
	firm.ApproveReport(firm.SubmitReport(firm.Employee, friday.ReportID))

	firm.HR.Patch("/employees/"+firm.Employee.ID.String(), servertest.JSON{"active": false}).Expect(http.StatusOK)

	assert.Equal(t, "724.00", firm.AddClientTimesheet(monthStart, monthEnd).TotalAmount)
}

func TestHoursThatNoAssignmentCoversTakeTheRateOfTheNearestOne(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, 8*hours.One)
	firm.Server.Exec("UPDATE assignments SET end_date = '2027-01-01'")
	later := firm.Assign(firm.Employee, firm.Project)
	firm.Server.Exec("UPDATE assignments SET start_date = '2027-02-01', hourly_rate = 200 WHERE id = ?", later.ID)

	assert.Equal(t, "724.00", firm.AddClientTimesheet(monthStart, monthEnd).TotalAmount)
}

func TestTimesheetsAreFilteredByTheProjectsOfTheirLines(t *testing.T) {
	t.Parallel()
	firm, _ := newTimesheet(t)

	for projectID, expectedCount := range map[api.UUID]int{firm.Project.ID: 1, firm.AddProject("HB-110").ID: 0} {
		response := firm.Manager.Get("/client-timesheets?projectId=" + projectID.String())

		assert.Len(t, servertest.Decode[api.ListClientTimesheets200JSONResponse](response, http.StatusOK).Items, expectedCount)
	}
}

func TestDescriptionsPastTheTextLimitAreRefused(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addEntries(firm, 510, strings.Repeat("a\n", 490))
	body := servertest.JSON{"clientCompanyId": firm.ClientCompany.ID, "from": "2026-01-01", "to": "2026-12-31"}

	firm.Manager.Post("/client-timesheets", body).ExpectFieldError("to", "timesheet_too_much_text")

	assert.Zero(t, firm.Server.CountRows("time_entries", "client_timesheet_id IS NOT NULL"))
}
