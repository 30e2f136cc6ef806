package approval_test

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func TestApprovalRacingRejectionHasOneWinner(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	var expected projectTotals
	for weekIndex := range 8 {
		report := firm.AddReport(firm.Employee, monday.AddDays(-7*weekIndex), fullDay)
		var approvalStatus, rejectionStatus int

		var requests sync.WaitGroup
		requests.Go(func() { approvalStatus = approve(firm.Manager, report).Status })
		requests.Go(func() { rejectionStatus = reject(firm.Approver, report, "Check Monday").Status })
		requests.Wait()

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, []int{approvalStatus, rejectionStatus})
		if approvalStatus == http.StatusOK {
			expected.UsedHours += fullDay
		}
	}
	assert.Equal(t, expected, getProjectTotals(t, firm))
}

func TestStoredTotalsEqualApprovedEntriesAfterConcurrentDecisions(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	secondProject := firm.AddProject("HB-110")
	var reports []api.TimeReport
	for index := range 12 {
		person := addAssignedPerson(firm, fmt.Sprintf("Person %d", index))
		firm.Assign(person, secondProject)
		firm.AddEntry(person, secondProject, monday, hours.Amount(index+1)*hours.Quarter)
		reports = append(reports, firm.AddReport(person, monday, fullDay))
	}
	reversed := slices.Clone(reports[3:])
	slices.Reverse(reversed)

	var requests sync.WaitGroup
	for _, report := range reports[:6] {
		requests.Go(func() {
			assert.Contains(t, []int{http.StatusOK, http.StatusConflict}, reject(firm.Owner, report, "Check Monday").Status)
		})
	}
	requests.Go(func() { approveInBulk(firm.Manager, reports[3:]...) })
	requests.Go(func() { approveInBulk(firm.Owner, reversed...) })
	requests.Wait()

	var rows []struct{ UsedHours, PendingHours, ApprovedHours hours.Amount }
	require.NoError(t, firm.Server.DB.Raw(`
		SELECT used_hours, pending_hours, (
			SELECT sum(hours) FROM time_entries JOIN time_reports ON time_reports.id = report_id
			WHERE project_id = project_totals.project_id AND status = 'approved') AS approved_hours
		FROM project_totals`).Scan(&rows).Error)
	require.Len(t, rows, 2)
	for _, row := range rows {
		assert.Equal(t, row.ApprovedHours, row.UsedHours)
		assert.Zero(t, row.PendingHours)
	}
}

func TestInboxReadsRacingLateShiftsEndCurrent(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	people := []*servertest.Person{firm.Employee, firm.Colleague, firm.Approver, firm.HR}
	for _, person := range people {
		addCleanReport(firm, person)
	}

	var requests sync.WaitGroup
	for _, person := range people {
		requests.Go(func() { listWaiting(firm.Manager) })
		requests.Go(func() { firm.AddShift(person, monday.AddDays(1), "08:00", "12:00") })
	}
	requests.Wait()

	summary := getSummary(firm.Manager).Others
	assert.Equal(t, len(people), summary.WaitingCount)
	assert.Empty(t, summary.CleanReports)
}
