package clock_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/servertest"
)

// Statuses of an event that was not rejected. postEvents gives the code of one that was.
const (
	created   = "created"
	duplicate = "duplicate"
)

type event = servertest.JSON

func newFirm(t testing.TB) *servertest.Firm {
	t.Helper()
	return servertest.New(t).NewFirm()
}

// getWednesdayInstant returns an instant of the day before servertest.Today, for a time of day in UTC.
func getWednesdayInstant(timeOfDay string) string {
	return "2027-01-13T" + timeOfDay + ":00Z"
}

func newClockIn(project model.Project, at string) event {
	return event{"id": uuid.New(), "type": "in", "at": at, "projectId": project.ID}
}

func newLaterEvent(clockIn event, eventType, at string) event {
	return event{"id": uuid.New(), "type": eventType, "at": at, "shiftId": clockIn["id"]}
}

func newShift(project model.Project, start, end string) []event {
	clockIn := newClockIn(project, start)
	return []event{clockIn, newLaterEvent(clockIn, "out", end)}
}

// postEvents returns the status of each event, or its code when it was rejected.
func postEvents(firm *servertest.Firm, person *servertest.Person, events ...event) []string {
	response := person.Post("/clock-events", servertest.JSON{"sentAt": firm.Server.Now(), "events": events})
	results := servertest.Decode[api.CreateClockEvents200JSONResponse](response, http.StatusOK).Results
	return pagination.MapRows(results, func(result api.ClockEventResult) string {
		return optional.ValueOr(result.Code, string(result.Status))
	})
}

// listShifts returns the person's own shifts, newest first.
func listShifts(person *servertest.Person) []api.Shift {
	return servertest.Decode[api.ListShifts200JSONResponse](person.Get("/shifts?limit=200"), http.StatusOK).Items
}

func getOnlyShift(t *testing.T, person *servertest.Person) api.Shift {
	t.Helper()
	shifts := listShifts(person)
	require.Len(t, shifts, 1)
	return shifts[0]
}

func listEvents(viewer *servertest.Person, query string) api.ListClockEvents200JSONResponse {
	return servertest.Decode[api.ListClockEvents200JSONResponse](viewer.Get("/clock-events?"+query), http.StatusOK)
}

func addReport(firm *servertest.Firm, status string) {
	firm.Server.Insert(&model.TimeReport{
		ID: uuid.New(), FirmID: firm.ID, EmployeeID: firm.Employee.ID, WeekStart: servertest.ThisWeek, Status: status,
	})
}

func closeProject(firm *servertest.Firm, at string) {
	firm.Server.SetNow(at)
	firm.Manager.Patch("/projects/"+firm.Project.ID.String(), servertest.JSON{"status": "closed"}).Expect(http.StatusOK)
}
