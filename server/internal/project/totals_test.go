package project_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sitehour/server/internal/hours"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/project"
	"sitehour/server/internal/servertest"
)

// countBudgetNotifications returns the manager's numbers of warning and exceeded notifications.
func countBudgetNotifications(firm *servertest.Firm) [2]int {
	const condition = "recipient_id = ? AND subject_id = ? AND kind = ?"
	return [2]int{
		firm.Server.CountRows("notifications", condition, firm.Manager.ID, firm.Project.ID, notification.KindBudgetWarning),
		firm.Server.CountRows("notifications", condition, firm.Manager.ID, firm.Project.ID, notification.KindBudgetExceeded),
	}
}

func TestEachBudgetThresholdNotifiesOnce(t *testing.T) {
	firm := newFirm(t)

	for index, step := range []struct {
		added    hours.Amount
		expected [2]int
	}{
		{79*hours.One + 3*hours.Quarter, [2]int{0, 0}},
		{hours.Quarter, [2]int{1, 0}},
		{20 * hours.One, [2]int{1, 0}},
		{hours.Quarter, [2]int{1, 1}},
		{8 * hours.One, [2]int{1, 1}},
	} {
		addApprovedWeek(firm, firm.Employee, servertest.LastWeek.AddDays(-7*index), step.added)

		assert.Equal(t, step.expected, countBudgetNotifications(firm), "step %d", index)
	}
}

func TestBudgetNotificationsReachOnlyManagers(t *testing.T) {
	firm := newFirm(t)

	addApprovedWeek(firm, firm.Employee, servertest.LastWeek, 85*hours.One)

	var recipientIDs []uuid.UUID
	require.NoError(t, firm.Server.DB.Table("notifications").Where("kind = ?", notification.KindBudgetWarning).Pluck("recipient_id", &recipientIDs).Error)
	assert.ElementsMatch(t, []uuid.UUID{firm.Owner.ID, firm.Manager.ID}, recipientIDs)
}

func TestPendingHoursPassNoThreshold(t *testing.T) {
	firm := newFirm(t)

	addSubmittedWeek(firm, firm.Employee, servertest.LastWeek, 120*hours.One)

	assert.Equal(t, [2]int{0, 0}, countBudgetNotifications(firm))
}

func TestLoweredBudgetNotifiesOnceEvenWhenRepeated(t *testing.T) {
	firm := newFirm(t)
	addApprovedWeek(firm, firm.Employee, servertest.LastWeek, 40*hours.One)

	for _, budget := range []int{50, 100, 50} {
		updateProject(firm, firm.Project.ID, servertest.JSON{"budgetHours": budget})
	}

	assert.Equal(t, [2]int{1, 0}, countBudgetNotifications(firm))
}

func TestRaisedBudgetWarnsAgainWhenItRunsLow(t *testing.T) {
	firm := newFirm(t)
	addApprovedWeek(firm, firm.Employee, servertest.LastWeek, 85*hours.One)
	updateProject(firm, firm.Project.ID, servertest.JSON{"budgetHours": 150})

	addApprovedWeek(firm, firm.Colleague, servertest.LastWeek, 40*hours.One)

	assert.Equal(t, [2]int{2, 0}, countBudgetNotifications(firm))
}

func TestConcurrentApprovalsLoseNoHours(t *testing.T) {
	firm := newFirm(t)
	const reportCount = 12
	var reportIDs []uuid.UUID
	for index := range reportCount {
		reportIDs = append(reportIDs, addSubmittedWeek(firm, firm.Employee, servertest.LastWeek.AddDays(-7*index), 10*hours.One).ID)
	}

	var group sync.WaitGroup
	for _, reportID := range reportIDs {
		group.Go(func() {
			assert.NoError(t, firm.Server.Transact(t.Context(), func(tx *gorm.DB) error {
				return project.MoveReportHours(tx, firm.ID, project.ReportApproved, reportID)
			}))
		})
	}
	group.Wait()

	performance := getPerformance(firm)
	assert.Equal(t, reportCount*10*hours.One, performance.UsedHours)
	assert.Zero(t, performance.PendingHours)
	assert.Equal(t, [2]int{1, 1}, countBudgetNotifications(firm))
}
