package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

const (
	today    = servertest.Today
	thisWeek = servertest.ThisWeek
	lastWeek = servertest.LastWeek
)

// fixture acts as the firm's Employee on its Project.
type fixture struct {
	*servertest.Firm
}

func newFixture(t testing.TB) fixture {
	t.Helper()
	return fixture{servertest.New(t).NewFirm()}
}

func (f fixture) newBody(workDate calendar.Date, amount hours.Amount) servertest.JSON {
	return servertest.NewEntryBody(f.Project, workDate, amount)
}

func (f fixture) postEntry(body servertest.JSON) *servertest.Response {
	return f.Employee.Post("/time-entries", body)
}

func (f fixture) addEntry(workDate calendar.Date, amount hours.Amount) api.TimeEntry {
	return f.AddEntry(f.Employee, f.Project, workDate, amount)
}

func (f fixture) patchEntry(entry api.TimeEntry, body servertest.JSON) *servertest.Response {
	return f.Employee.Patch("/time-entries/"+entry.ID.String(), body)
}

func (f fixture) deleteEntry(entry api.TimeEntry) *servertest.Response {
	return f.Employee.Delete("/time-entries/" + entry.ID.String())
}

func (f fixture) postSubmit(reportID uuid.UUID) *servertest.Response {
	return f.Employee.Post("/time-reports/"+reportID.String()+"/submit", nil)
}

func (f fixture) getReport(reportID uuid.UUID) api.TimeReportDetail {
	return servertest.Decode[api.TimeReportDetail](f.Employee.Get("/time-reports/"+reportID.String()), http.StatusOK)
}

func (f fixture) closeProject() {
	f.Server.Exec("UPDATE projects SET status = 'closed' WHERE id = ?", f.Project.ID)
}

func (f fixture) setReportStatus(reportID uuid.UUID, status string) {
	f.Server.Exec("UPDATE time_reports SET status = ?, version = version + 1 WHERE id = ?", status, reportID)
}

func listEntries(person *servertest.Person, query string) api.TimeEntryPage {
	return servertest.Decode[api.TimeEntryPage](person.Get("/time-entries?"+query), http.StatusOK)
}

func listReports(person *servertest.Person, query string) api.TimeReportPage {
	return servertest.Decode[api.TimeReportPage](person.Get("/time-reports?"+query), http.StatusOK)
}
