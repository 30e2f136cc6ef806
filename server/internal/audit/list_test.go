package audit_test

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

func listEvents(person *servertest.Person, query string) []api.AuditEvent {
	return servertest.Decode[api.ListAuditEvents200JSONResponse](person.Get("/audit-events"+query), http.StatusOK).Items
}

func updateAssignment(t *testing.T, firm *servertest.Firm, body servertest.JSON) {
	t.Helper()
	var assignment model.Assignment
	require.NoError(t, firm.Server.DB.Where("employee_id = ?", firm.Employee.ID).Take(&assignment).Error)
	firm.Manager.Patch("/assignments/"+assignment.ID.String(), body).Expect(http.StatusOK)
}

func TestEventNamesThePeopleAndTheReferencedRows(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.HR.Patch("/employees/"+firm.Employee.ID.String(), servertest.JSON{"approverId": firm.Manager.ID}).Expect(http.StatusOK)

	event := listEvents(firm.HR, "")[0]

	assert.Equal(t, []string{"Helen Brandt", "Jonas Okafor", "Priya Nair", "Marta Keller"},
		[]string{event.ActorName, event.EmployeeName, *event.Changes[0].FromName, *event.Changes[0].ToName})
}

func TestEditOfHoursIdentifiesItsEntry(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	entry := firm.AddEntry(firm.Employee, firm.Project, servertest.Today, 8*hours.One)
	firm.Employee.Patch("/time-entries/"+entry.ID.String(), servertest.JSON{"hours": 7.25}).Expect(http.StatusOK)

	event := listEvents(firm.HR, "")[0]

	assert.Equal(t, firm.Project.Name, *event.ProjectName)
	assert.Equal(t, servertest.Today, *event.StartDate)
	assert.Equal(t, []string{"8", "7.25"}, []string{*event.Changes[0].From, *event.Changes[0].To})
}

func TestRateIsLeftOutForHR(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	updateAssignment(t, firm, servertest.JSON{"hourlyRate": "93.57", "role": "Site lead"})

	assert.Contains(t, string(firm.Owner.Get("/audit-events").Body), "93.57")
	changes := listEvents(firm.HR, "")[0].Changes
	require.Len(t, changes, 1)
	assert.Equal(t, api.AuditFieldRole, changes[0].Field)
}

func TestChangeOfTheRateAloneIsHiddenFromHR(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	updateAssignment(t, firm, servertest.JSON{"hourlyRate": "93.57"})

	assert.Len(t, listEvents(firm.Owner, ""), 1)
	assert.Empty(t, listEvents(firm.HR, ""))
}

func TestPersonFilterMatchesTheOwnerAndTheActor(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	updateAssignment(t, firm, servertest.JSON{"role": "Site lead"})

	assert.Len(t, listEvents(firm.HR, "?employeeId="+firm.Employee.ID.String()), 1)
	assert.Len(t, listEvents(firm.HR, "?employeeId="+firm.Manager.ID.String()), 1)
	assert.Empty(t, listEvents(firm.HR, "?employeeId="+firm.Colleague.ID.String()))
}

func TestPersonFilterPagesThroughOwnAndColleaguesEventsInOrder(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Assign(firm.Manager, firm.Project)
	for range 2 {
		firm.AddEntry(firm.Manager, firm.Project, servertest.Today, hours.One)
		updateAssignment(t, firm, servertest.JSON{"role": uuid.NewString()})
	}
	query := "/audit-events?limit=3&employeeId=" + firm.Manager.ID.String()

	first := servertest.Decode[api.ListAuditEvents200JSONResponse](firm.HR.Get(query), http.StatusOK)
	second := servertest.Decode[api.ListAuditEvents200JSONResponse](firm.HR.Get(query+"&cursor="+*first.NextCursor), http.StatusOK)

	assert.Equal(t, listEvents(firm.HR, ""), append(first.Items, second.Items...))
}

func TestEntityFilter(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.ApproveReport(firm.AddReport(firm.Employee, servertest.LastWeek, 8*hours.One))

	assert.Len(t, listEvents(firm.HR, "?entity=time_entry"), 1)
	assert.Len(t, listEvents(firm.HR, "?entity=time_report"), 2)
}

func TestDateFilterUsesTheFirmsZone(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Server.SetNow("2027-01-14T23:30:00Z")
	firm.RequestDeletion(firm.Employee)

	assert.Len(t, listEvents(firm.HR, "?from=2027-01-15&to=2027-01-15"), 1)
	assert.Empty(t, listEvents(firm.HR, "?to=2027-01-14"))
	assert.Empty(t, listEvents(firm.HR, "?from=2027-01-16"))
}

func TestAnotherFirmsEventsAreNotListed(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firm, otherFirm := server.NewFirm(), server.NewFirm()
	otherFirm.RequestDeletion(otherFirm.Employee)

	assert.Empty(t, listEvents(firm.HR, ""))
}
