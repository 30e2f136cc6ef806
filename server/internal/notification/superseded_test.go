package notification_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/servertest"
)

func TestResubmissionMarksTheRejectionRead(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	report := firm.RejectReport(firm.AddReport(firm.Employee, servertest.LastWeek, 8*hours.One), "Add the training")

	firm.SubmitReport(firm.Employee, report.ID)

	assert.Equal(t, 1, firm.Server.CountRows("notifications", "kind = 'report_rejected' AND read_at IS NOT NULL"))
}

func TestSubmissionMarksOnlyThatWeeksReminderRead(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	for _, weekStart := range []calendar.Date{"2026-12-28", servertest.LastWeek} {
		createEvents(t, firm, notification.Event{Kind: notification.KindReportMissing, RecipientIDs: []uuid.UUID{firm.Employee.ID}, WeekStart: &weekStart})
	}

	firm.AddReport(firm.Employee, servertest.LastWeek, 8*hours.One)

	assert.Equal(t, 2, firm.Server.CountRows("notifications", "(read_at IS NOT NULL) = (week_start = ?)", servertest.LastWeek))
}
