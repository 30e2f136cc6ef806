package reminder_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

const (
	// mondayMorning is 08:00 in Berlin on the Monday after servertest.ThisWeek.
	mondayMorning = "2027-01-18T07:00:00Z"
	missingText   = "Your hours for 11 – 17 January have not been submitted."
)

func runJobsAt(server *servertest.Server, instant string) {
	server.SetNow(instant)
	server.RunPeriodicJobs()
}

func remindMissingEmployees(person *servertest.Person) api.RemindMissingReports200JSONResponse {
	response := person.Post("/reminders", servertest.JSON{"weekStart": servertest.LastWeek})
	return servertest.Decode[api.RemindMissingReports200JSONResponse](response, http.StatusOK)
}

func TestMissingWeekIsRemindedOnMondayMorning(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	runJobsAt(firm.Server, mondayMorning)

	assert.Equal(t, []string{missingText}, firm.Employee.ListNotificationBodies())
}

func TestMondayMorningIsInTheFirmsTimeZone(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	berlin, auckland := server.NewFirm(), server.NewFirm()
	server.Exec("UPDATE firms SET time_zone = 'Pacific/Auckland' WHERE id = ?", auckland.ID)

	runJobsAt(server, "2027-01-17T19:00:00Z")

	assert.Equal(t, []string{missingText}, auckland.Employee.ListNotificationBodies())
	assert.Empty(t, berlin.Employee.ListNotifications())
}

func TestNothingIsSentBeforeEight(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	runJobsAt(firm.Server, "2027-01-18T06:59:00Z")

	assert.Empty(t, firm.Employee.ListNotifications())
}

func TestServerThatWasDownOnMondayCatchesUp(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	runJobsAt(firm.Server, "2027-01-19T09:00:00Z")

	assert.Equal(t, []string{missingText}, firm.Employee.ListNotificationBodies())
}

func TestFirmCreatedAfterMondayMorningWaitsForTheNext(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	firm.Server.RunPeriodicJobs()

	assert.Empty(t, firm.Employee.ListNotifications())
}

func TestSubmittedWeekIsNotReminded(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddReport(firm.Employee, servertest.ThisWeek, 8*hours.One)

	runJobsAt(firm.Server, mondayMorning)

	assert.Empty(t, firm.Employee.ListNotifications())
}

func TestWeekOfLeaveIsNotReminded(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddLeave(firm.Employee, model.LeaveApproved, "2027-01-11", "2027-01-15")

	runJobsAt(firm.Server, mondayMorning)

	assert.Empty(t, firm.Employee.ListNotifications())
}

func TestEachDeciderGetsOneDigestOfTheirOwnReports(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddReport(firm.Employee, servertest.LastWeek, 8*hours.One)
	firm.AddReport(firm.Employee, servertest.ThisWeek, 8*hours.One)
	firm.AddReport(firm.Colleague, servertest.ThisWeek, 8*hours.One)

	runJobsAt(firm.Server, mondayMorning)

	assert.Contains(t, firm.Approver.ListNotificationBodies(), "2 weeks are waiting for your decision.")
	assert.Contains(t, firm.Manager.ListNotificationBodies(), "1 week is waiting for your decision.")
	assert.Equal(t, 3, firm.Server.CountRows("notifications", "kind = 'reports_waiting'"), "the approver and both managers")
}

func TestTwoReplicasSendOnce(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	var group sync.WaitGroup
	for _, server := range []*servertest.Server{firm.Server, servertest.NewReplica(t, firm.Server.DatabaseURL)} {
		group.Go(func() { runJobsAt(server, mondayMorning) })
	}
	group.Wait()

	assert.Len(t, firm.Employee.ListNotifications(), 1)
}

func TestRestartDoesNotSendAgain(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	runJobsAt(firm.Server, mondayMorning)

	runJobsAt(servertest.NewReplica(t, firm.Server.DatabaseURL), "2027-01-18T09:00:00Z")

	assert.Len(t, firm.Employee.ListNotifications(), 1)
}

func TestNextMondaySendsAgain(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	runJobsAt(firm.Server, mondayMorning)

	runJobsAt(firm.Server, "2027-01-25T07:00:00Z")

	assert.Len(t, firm.Employee.ListNotifications(), 2)
}

func TestManagerRemindsEveryoneWhoIsMissing(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddReport(firm.Colleague, servertest.LastWeek, 8*hours.One)

	outcome := remindMissingEmployees(firm.Manager)

	assert.Equal(t, api.RemindMissingReports200JSONResponse{MissingCount: 4, RemindedCount: 4}, outcome)
	assert.Equal(t, []string{"Your hours for 4 – 10 January have not been submitted."}, firm.Employee.ListNotificationBodies())
	assert.Empty(t, firm.Colleague.ListNotifications())
}

func TestApproverRemindsOnlyTheirOwnPeople(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	remindMissingEmployees(firm.Approver)

	assert.Len(t, firm.Employee.ListNotifications(), 1)
	assert.Equal(t, 1, firm.Server.CountRows("notifications", "true"))
}

func TestSecondReminderOnOneDayIsNotSent(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	remindMissingEmployees(firm.Manager)

	outcome := remindMissingEmployees(firm.Approver)

	assert.Equal(t, api.RemindMissingReports200JSONResponse{MissingCount: 1, RemindedCount: 0}, outcome)
}

func TestReminderCanBeRepeatedTheNextDay(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	remindMissingEmployees(firm.Approver)

	firm.Server.Advance(24 * time.Hour)

	assert.Equal(t, 1, remindMissingEmployees(firm.Approver).RemindedCount)
}

func TestFutureWeekCannotBeReminded(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	response := firm.Manager.Post("/reminders", servertest.JSON{"weekStart": "2027-01-18"})

	response.ExpectProblem(http.StatusUnprocessableEntity, "week_not_started")
}
