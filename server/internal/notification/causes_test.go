package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/servertest"
)

// cause acts through the API and returns the person who must be notified.
type cause func(firm *servertest.Firm) *servertest.Person

func decideLeave(action string, body any) cause {
	return func(firm *servertest.Firm) *servertest.Person {
		leave := firm.AddLeave(firm.Employee, model.LeavePending, "2027-02-01", "2027-02-01")
		firm.Approver.Post("/leave-requests/"+leave.ID.String()+action, body).Expect(http.StatusOK)
		return firm.Employee
	}
}

func useBudget(dailyHours hours.Amount) cause {
	return func(firm *servertest.Firm) *servertest.Person {
		firm.ApproveReport(firm.AddReport(firm.Employee, servertest.LastWeek, dailyHours, dailyHours, dailyHours, dailyHours, dailyHours))
		return firm.Owner
	}
}

func addTask(firm *servertest.Firm) api.Task {
	body := servertest.JSON{"projectId": firm.Project.ID, "assigneeId": firm.Employee.ID, "title": "Loop checks"}
	return servertest.Decode[api.Task](firm.Manager.Post("/tasks", body), http.StatusCreated)
}

var causesByText = map[string]cause{
	"Jonas Okafor submitted 4 – 10 January.": func(firm *servertest.Firm) *servertest.Person {
		firm.AddReport(firm.Employee, servertest.LastWeek, hours.One)
		return firm.Approver
	},
	"Marta Keller asked for changes to your hours for 4 – 10 January.": func(firm *servertest.Firm) *servertest.Person {
		firm.RejectReport(firm.AddReport(firm.Employee, servertest.LastWeek, hours.One), "Tuesday is missing")
		return firm.Employee
	},
	"Jonas Okafor asked for leave: 1 – 5 February.": func(firm *servertest.Firm) *servertest.Person {
		body := servertest.JSON{"kind": "sick", "startDate": "2027-02-01", "endDate": "2027-02-05"}
		firm.Employee.Post("/leave-requests", body).Expect(http.StatusCreated)
		return firm.Approver
	},
	"Priya Nair approved your leave for 1 February.": decideLeave("/approve", nil),
	"Priya Nair rejected your leave for 1 February.": decideLeave("/reject", servertest.JSON{"comment": "Shutdown week"}),
	"Marta Keller updated your schedule for Project HB-110.": func(firm *servertest.Firm) *servertest.Person {
		assignment := firm.Assign(firm.Employee, firm.AddProject("HB-110"))
		firm.Manager.Patch("/assignments/"+assignment.ID.String(), servertest.JSON{"endDate": "2027-03-01"}).Expect(http.StatusOK)
		return firm.Employee
	},
	"Marta Keller assigned you “Loop checks”.": func(firm *servertest.Firm) *servertest.Person {
		addTask(firm)
		return firm.Employee
	},
	"Jonas Okafor commented on “Loop checks”.": func(firm *servertest.Firm) *servertest.Person {
		firm.Employee.Post("/task-comments", servertest.JSON{"taskId": addTask(firm).ID, "body": "Done"}).Expect(http.StatusCreated)
		return firm.Manager
	},
	"Jonas Okafor asked for their personal data to be deleted.": func(firm *servertest.Firm) *servertest.Person {
		firm.Employee.Post("/deletion-requests", nil).Expect(http.StatusCreated)
		return firm.HR
	},
	"Project NE-204 has used 80% of its budgeted hours.":    useBudget(17 * hours.One),
	"Project NE-204 has used more than its budgeted hours.": useBudget(21 * hours.One),
}

func TestEachCauseNotifiesItsRecipient(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	for expected, act := range causesByText {
		recipient := act(server.NewFirm())

		assert.Contains(t, recipient.ListNotificationBodies(), expected)
	}
}

func TestSignedTimesheetNamesItsClientAndPeriod(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.SetRate(firm.Employee, "90.00")
	approveLastWeek(firm)
	timesheet := firm.AddClientTimesheet("2027-01-01", "2027-01-10")

	createEvents(t, firm, notification.Event{Kind: notification.KindTimesheetSigned, RecipientIDs: []uuid.UUID{firm.Manager.ID}, SubjectID: &timesheet.ID})

	assert.Equal(t, []string{"Norvale Energy signed the timesheet for 1 – 10 January."}, firm.Manager.ListNotificationBodies())
}
