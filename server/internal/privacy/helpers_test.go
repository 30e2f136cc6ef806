package privacy_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

const (
	phone       = "+49 151 5550177"
	latitude    = 48.100731
	longitude   = 11.500927
	pushToken   = "f00dfeedc0ffee77"
	leaveNote   = "Family trip"
	fileName    = "signed-by-site-lead.pdf"
	commentBody = "The permit has arrived."
	hourlyRate  = "93.57"
)

func newFirm(t *testing.T) *servertest.Firm {
	t.Helper()
	return servertest.New(t).NewFirm()
}

func postDecision(person *servertest.Person, request api.DeletionRequest, action string) *servertest.Response {
	return person.Post("/deletion-requests/"+request.ID.String()+"/"+action, nil)
}

func listRequests(person *servertest.Person, query string) []api.DeletionRequest {
	return servertest.Decode[api.ListDeletionRequests200JSONResponse](person.Get("/deletion-requests"+query), http.StatusOK).Items
}

// addPersonalData uses every feature that stores something about firm.Employee. A feature that
// stores personal data adds its step here.
func addPersonalData(t *testing.T, firm *servertest.Firm) api.ClientTimesheet {
	t.Helper()
	person := firm.Employee
	firm.HR.Patch("/employees/"+person.ID.String(), servertest.JSON{"phone": phone}).Expect(http.StatusOK)
	person.RegisterPushToken("ios", pushToken)
	person.Patch("/notification-preferences", servertest.JSON{"kind": "task_assigned", "enabled": false}).Expect(http.StatusOK)
	person.Post("/clock-events", servertest.JSON{"sentAt": servertest.StartTime, "events": []servertest.JSON{{
		"id": uuid.New(), "type": "in", "at": servertest.StartTime, "projectId": firm.Project.ID, "latitude": latitude, "longitude": longitude,
	}}}).Expect(http.StatusOK)
	firm.AddLeave(person, model.LeaveApproved, "2027-02-01", "2027-02-05")
	person.Post("/task-comments", servertest.JSON{"taskId": firm.AddTask(person).ID, "body": commentBody}).Expect(http.StatusCreated)

	var assignment model.Assignment
	require.NoError(t, firm.Server.DB.Where("employee_id = ?", person.ID).Take(&assignment).Error)
	firm.Manager.Patch("/assignments/"+assignment.ID.String(), servertest.JSON{"hourlyRate": hourlyRate}).Expect(http.StatusOK)

	entry := firm.AddEntry(person, firm.Project, servertest.LastWeek, 8*hours.One)
	firm.AddAttachment(person, entry.ReportID, fileName)
	firm.ApproveReport(firm.SubmitReport(person, entry.ReportID))
	firm.AddReport(person, servertest.ThisWeek, 3*hours.One)
	// Reading the inbox stores the warnings of the submitted week.
	firm.Manager.Get("/approvals/waiting").Expect(http.StatusOK)
	timesheet := firm.AddClientTimesheet(servertest.LastWeek, servertest.LastWeek.WeekEnd())
	firm.Manager.Post("/client-timesheets/"+timesheet.ID.String()+"/send", servertest.JSON{"emails": []string{person.Email}}).Expect(http.StatusOK)
	firm.Server.SignedOut().Post("/auth/password-reset", servertest.JSON{"email": person.Email}).Expect(http.StatusNoContent)
	return timesheet
}
