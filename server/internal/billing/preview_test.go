package billing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func TestUnbilledHoursAreApprovedBillableAndOnNoTimesheet(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, hours.One, 2*hours.One, 4*hours.One)
	firm.AddReport(firm.Colleague, servertest.LastWeek, 8*hours.One)
	firm.AddClientTimesheet(monthStart, servertest.LastWeek)

	assert.Equal(t, []api.UnbilledHours{{
		ClientCompanyID: firm.ClientCompany.ID, ClientName: "Norvale Energy", Hours: 6 * hours.One, Amount: "543.00",
		FirstDate: "2027-01-05", LastDate: "2027-01-06",
	}}, listUnbilled(firm))
}

func TestThePreviewNamesWhoseHoursAreNotApproved(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, 8*hours.One)
	report := firm.AddReport(firm.Colleague, "2026-12-28", 100, 100, 100, 100, 300)

	assert.Equal(t, []api.UnapprovedHours{{
		EmployeeID: firm.Colleague.ID, EmployeeName: "Elena Rossi", ReportID: report.ID, WeekStart: "2026-12-28",
		ReportStatus: "submitted", Hours: 3 * hours.One,
	}}, getPreview(firm).Unapproved)
}

func TestThePreviewNamesAMissingRate(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, 8*hours.One)
	firm.ApproveReport(firm.AddReport(firm.Colleague, servertest.LastWeek, 3*hours.One))

	preview := getPreview(firm)

	assert.Equal(t, []api.MissingRate{{
		EmployeeID: firm.Colleague.ID, EmployeeName: "Elena Rossi", ProjectID: firm.Project.ID, ProjectName: firm.Project.Name, Hours: 3 * hours.One,
	}}, preview.MissingRates)
	assert.Equal(t, 11*hours.One, preview.TotalHours)
	assert.Equal(t, "724.00", preview.TotalAmount)
}

func TestThePreviewCountsHoursOnAnotherTimesheetApart(t *testing.T) {
	t.Parallel()
	firm, _ := newTimesheet(t)

	preview := getPreview(firm)

	assert.Equal(t, 8*hours.One, preview.BilledHours)
	assert.Zero(t, preview.TotalHours)
	assert.Equal(t, "0.00", preview.TotalAmount)
}

func TestTimesheetsAreListedNewestFirstAndFiltered(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, hours.One, hours.One)
	sendLink(firm, firm.AddClientTimesheet(monthStart, servertest.LastWeek), contact)
	firm.AddClientTimesheet("2027-01-05", monthEnd)

	for query, expected := range map[string][]string{
		"": {"TS-0002", "TS-0001"}, "status=sent": {"TS-0001"}, "search=ts-0002+norvale": {"TS-0002"}, "from=2027-01-05": {"TS-0002"},
	} {
		var numbers []string
		for _, item := range servertest.Decode[api.ClientTimesheetPage](firm.Manager.Get("/client-timesheets?"+query), http.StatusOK).Items {
			numbers = append(numbers, item.Number)
		}
		assert.Equal(t, expected, numbers, query)
	}
}

func TestLinesArePagedByDate(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, hours.One, hours.One, hours.One)
	linesPath := getPath(firm.AddClientTimesheet(monthStart, monthEnd), "/lines?limit=2")

	first := servertest.Decode[api.ClientTimesheetLinePage](firm.Manager.Get(linesPath), http.StatusOK)
	second := servertest.Decode[api.ClientTimesheetLinePage](firm.Manager.Get(linesPath+"&cursor="+*first.NextCursor), http.StatusOK)

	require.Len(t, second.Items, 1)
	assert.EqualValues(t, "2027-01-06", second.Items[0].WorkDate)
}

func TestThePreviewRoundsEachLineAtTheRateOfItsDate(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, hours.Quarter, hours.Quarter, hours.Quarter, hours.Quarter, hours.Quarter)
	firm.Server.Exec("UPDATE assignments SET end_date = '2027-01-05' WHERE employee_id = ?", firm.Employee.ID)
	later := firm.Assign(firm.Employee, firm.Project)
	firm.Server.Exec("UPDATE assignments SET start_date = '2027-01-06', hourly_rate = 100.10 WHERE id = ?", later.ID)

	preview := getPreview(firm)

	assert.Equal(t, "120.35", preview.TotalAmount) // 2 x 22.63 + 3 x 25.03
	assert.Equal(t, 5, preview.LineCount)
	assert.Equal(t, firm.AddClientTimesheet(monthStart, monthEnd).People, preview.People)
}
