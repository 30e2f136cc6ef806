package approval_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func addHoliday(firm *servertest.Firm) {
	firm.Server.Insert(&model.Holiday{ID: uuid.New(), FirmID: firm.ID, Date: monday, Name: "Founders' Day"})
}

func TestDifferenceOfExactlyHalfAnHourGivesNoWarning(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.AddShift(firm.Employee, monday, "08:00", "16:30")
	firm.AddReport(firm.Employee, monday, fullDay)

	assert.Empty(t, listWaiting(firm.Manager)[0].Warnings)
}

func TestOppositeDeviationsDoNotCancel(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.AddShift(firm.Employee, monday, "08:00", "14:00")
	firm.AddShift(firm.Employee, monday.AddDays(1), "08:00", "18:00")
	firm.AddReport(firm.Employee, monday, fullDay, fullDay)

	report := listWaiting(firm.Manager)[0]

	assert.Equal(t, []api.ReportWarning{api.ReportWarningOverClocked, api.ReportWarningUnderClocked}, report.Warnings)
	assert.Equal(t, 2*hours.One, report.OverClockedHours)
	assert.Equal(t, 2*hours.One, report.UnderClockedHours)
}

func TestEachClockFlagIsAWarning(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	flags := []string{model.FlagClockSkew, model.FlagCorrected, model.FlagMockLocation, model.FlagNoLocation, model.FlagOutsideLocation}
	firm.AddShift(firm.Employee, monday, "08:00", "16:00", flags...)
	firm.AddReport(firm.Employee, monday, fullDay)

	assert.Equal(t, []api.ReportWarning{
		api.ReportWarningClockSkew, api.ReportWarningCorrected, api.ReportWarningMockLocation,
		api.ReportWarningNoLocation, api.ReportWarningOutsideLocation,
	}, listWaiting(firm.Manager)[0].Warnings)
}

func TestChangeAfterSubmissionUpdatesTheWarnings(t *testing.T) {
	t.Parallel()
	execute := func(statement string) func(*servertest.Firm) {
		return func(firm *servertest.Firm) { firm.Server.Exec(statement) }
	}
	cases := map[string]struct {
		change   func(*servertest.Firm)
		expected api.ReportWarning
	}{
		"shift": {
			func(firm *servertest.Firm) { firm.AddShift(firm.Employee, monday.WeekEnd(), "22:00", "06:00") }, api.ReportWarningUnderClocked,
		},
		"open shift": {
			func(firm *servertest.Firm) { firm.AddShift(firm.Employee, monday.AddDays(1), "08:00", "") }, api.ReportWarningOpenShift,
		},
		"leave": {
			func(firm *servertest.Firm) { firm.AddLeave(firm.Employee, model.LeaveApproved, monday, monday) }, api.ReportWarningNonWorkingDay,
		},
		"holiday":     {addHoliday, api.ReportWarningNonWorkingDay},
		"work period": {execute("UPDATE work_periods SET weekdays = '{2,3}'"), api.ReportWarningNonWorkingDay},
		"hire date":   {execute("UPDATE employees SET hire_date = '2027-01-05'"), api.ReportWarningNonWorkingDay},
	}
	for name, current := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			firm := newFirm(t)
			addCleanReport(firm, firm.Employee)
			require.Empty(t, listWaiting(firm.Manager)[0].Warnings)

			current.change(firm)

			assert.Equal(t, []api.ReportWarning{current.expected}, listWaiting(firm.Manager)[0].Warnings)
		})
	}
}

func TestLateClockOutClearsTheWarnings(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	shift := firm.AddShift(firm.Employee, monday, "08:00", "")
	firm.AddReport(firm.Employee, monday, fullDay)
	require.Contains(t, listWaiting(firm.Manager)[0].Warnings, api.ReportWarningOpenShift)
	clockOut := servertest.JSON{
		"id": uuid.New(), "type": "out", "shiftId": shift.ID, "at": shift.StartedAt.Add(fullDay.Duration()),
		"latitude": firm.WorkLocation.Latitude, "longitude": firm.WorkLocation.Longitude,
	}

	firm.Employee.Post("/clock-events", servertest.JSON{"sentAt": firm.Server.Now(), "events": []any{clockOut}}).Expect(http.StatusOK)

	assert.Empty(t, listWaiting(firm.Manager)[0].Warnings)
}

func TestResubmissionIsEvaluatedAgain(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	report := addCleanReport(firm, firm.Employee)
	require.Empty(t, listWaiting(firm.Manager)[0].Warnings)
	firm.RejectReport(report, "Add the training")
	firm.AddEntry(firm.Employee, firm.Project, monday, 2*hours.One)

	firm.SubmitReport(firm.Employee, report.ID)

	assert.Equal(t, []api.ReportWarning{api.ReportWarningOverClocked}, listWaiting(firm.Manager)[0].Warnings)
}

func TestClockingInAnUnsubmittedWeekInvalidatesNothing(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addCleanReport(firm, firm.Employee)
	listWaiting(firm.Manager)

	firm.AddShift(firm.Employee, servertest.ThisWeek, "08:00", "16:00")

	assert.Zero(t, firm.Server.CountRows("report_warning_invalidations", "true"))
}

func TestAProjectsEndDateChangesItsAssigneesWarnings(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.Server.Exec("UPDATE employees SET default_work_period_id = NULL")
	addCleanReport(firm, firm.Employee)
	require.Empty(t, listWaiting(firm.Manager)[0].Warnings)

	firm.Server.Exec("UPDATE projects SET end_date = ?", monday.AddDays(-1))

	assert.Equal(t, []api.ReportWarning{api.ReportWarningNonWorkingDay}, listWaiting(firm.Manager)[0].Warnings)
}

func TestChangesToOtherWeeksAndProjectsKeepTheStoredWarnings(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addCleanReport(firm, firm.Employee)
	listWaiting(firm.Manager)
	firm.Server.Exec("UPDATE report_warnings SET codes = '{open_shift}'") // A new evaluation would clear it.

	firm.HR.Post("/holidays", servertest.JSON{"date": monday.AddDays(7), "name": "Founders' Day"}).Expect(http.StatusCreated)
	firm.Server.Exec("UPDATE projects SET end_date = start_date WHERE id = ?", firm.AddProject("HB-110").ID)

	assert.NotEmpty(t, listWaiting(firm.Manager)[0].Warnings)
}

func TestNonWorkingDaysAreThoseWithEntries(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addHoliday(firm)
	firm.AddEntry(firm.Employee, firm.Project, monday.WeekEnd(), hours.One)
	report := firm.AddReport(firm.Employee, monday, fullDay, fullDay)

	response := firm.Approver.Get("/time-reports/" + report.ID.String() + "/non-working-days")

	assert.Equal(t, []api.ReportNonWorkingDay{{Date: monday, Reason: "holiday"}, {Date: monday.WeekEnd(), Reason: "outside_work_period"}},
		servertest.Decode[api.ListReportNonWorkingDays200JSONResponse](response, http.StatusOK).Days)
}
