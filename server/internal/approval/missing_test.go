package approval_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/approval"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/servertest"
)

func getMissingPage(decider *servertest.Person, query string) api.MissingReportPage {
	return servertest.Decode[api.MissingReportPage](decider.Get("/approvals/missing"+query), http.StatusOK)
}

func getMissingNames(page api.MissingReportPage) []string {
	return pagination.MapRows(page.Items, func(report api.MissingReport) string { return report.EmployeeName })
}

func TestMissingListsWhoHasNotSubmittedLastWeek(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addCleanReport(firm, firm.Owner)
	firm.ApproveReport(addCleanReport(firm, firm.HR))
	firm.AddEntry(firm.Employee, firm.Project, monday, fullDay)
	setApprover(firm, firm.Approver, firm.Manager)

	page := getMissingPage(firm.Manager, "")

	assert.Equal(t, []string{firm.Approver.FullName, firm.Colleague.FullName, firm.Employee.FullName}, getMissingNames(page))
}

func TestRejectedReportIsMissingWithItsHoursAndTarget(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.AddLeave(firm.Employee, model.LeaveApproved, monday.AddDays(4), monday.AddDays(4))
	report := firm.RejectReport(addCleanReport(firm, firm.Employee), "Check Monday")

	missing := getMissingPage(firm.Approver, "").Items

	require.Len(t, missing, 1)
	assert.Equal(t, report.ID, *missing[0].ReportID)
	assert.True(t, missing[0].IsRejected)
	assert.Equal(t, fullDay, missing[0].TotalHours)
	assert.Equal(t, 4*fullDay, missing[0].TargetHours)
}

func TestWeekWithoutAWorkingDayIsNotMissing(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.AddLeave(firm.Employee, model.LeaveApproved, monday, monday.AddDays(4))

	assert.Empty(t, getMissingPage(firm.Approver, "").Items)
}

func TestDeactivatedEmployeeIsNotMissing(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.Server.Exec("UPDATE employees SET active = false, deactivated_on = ? WHERE id = ?", servertest.Today, firm.Employee.ID)

	assert.NotContains(t, getMissingNames(getMissingPage(firm.Manager, "")), firm.Employee.FullName)
}

func TestMissingTakesAnyDateOfAnotherWeek(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addCleanReport(firm, firm.Employee)

	missing := getMissingPage(firm.Approver, "?weekStart=2026-12-23").Items

	require.Len(t, missing, 1)
	assert.EqualValues(t, "2026-12-21", missing[0].WeekStart)
}

func TestMissingPagesSkipAnyNumberOfPeopleWithoutWorkingDays(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.Server.Exec(`
		INSERT INTO employees (id, firm_id, full_name, employee_no, email, hire_date, roles, active, anonymized)
		SELECT gen_random_uuid(), ?, 'Fred ' || n, 'F-' || n, n || '@example.com', '2026-01-05', '{employee}', true, false
		FROM generate_series(1, 600) n`, firm.ID)

	first := getMissingPage(firm.Manager, "?limit=2")
	second := getMissingPage(firm.Manager, "?limit=3&cursor="+*first.NextCursor)

	assert.Equal(t, []string{firm.Owner.FullName, firm.Colleague.FullName}, getMissingNames(first))
	assert.Equal(t, []string{firm.HR.FullName, firm.Employee.FullName, firm.Approver.FullName}, getMissingNames(second))
	assert.Nil(t, second.NextCursor)
}

func TestFindMissingReportsWithoutADeciderCoversTheFirm(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.Server.NewFirm()
	addCleanReport(firm, firm.Employee)

	missing, err := approval.FindMissingReports(firm.Server.DB, firm.ID, monday, nil)

	require.NoError(t, err)
	assert.ElementsMatch(t,
		[]string{firm.Owner.FullName, firm.Manager.FullName, firm.HR.FullName, firm.Approver.FullName, firm.Colleague.FullName},
		pagination.MapRows(missing, func(report approval.MissingReport) string { return report.EmployeeName }))
}
