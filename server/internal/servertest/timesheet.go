package servertest

import (
	"net/http"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
)

// NewEntryBody returns a valid body for POST /time-entries with a new id.
func NewEntryBody(project model.Project, workDate calendar.Date, amount hours.Amount) JSON {
	return JSON{"id": uuid.New(), "projectId": project.ID, "workDate": workDate, "hours": amount, "description": "Site inspection"}
}

// AddEntry creates a billable entry through the API. The person must be assigned to project.
func (f *Firm) AddEntry(person *Person, project model.Project, workDate calendar.Date, amount hours.Amount) api.TimeEntry {
	f.Server.t.Helper()
	return Decode[api.TimeEntry](person.Post("/time-entries", NewEntryBody(project, workDate, amount)), http.StatusCreated)
}

// SubmitReport submits the person's report through the API.
func (f *Firm) SubmitReport(person *Person, reportID uuid.UUID) api.TimeReport {
	f.Server.t.Helper()
	return Decode[api.TimeReport](person.Post("/time-reports/"+reportID.String()+"/submit", nil), http.StatusOK)
}

// AddReport enters dailyHours on the firm's Project from Monday on, and submits the week.
func (f *Firm) AddReport(person *Person, weekStart calendar.Date, dailyHours ...hours.Amount) api.TimeReport {
	f.Server.t.Helper()
	var reportID uuid.UUID
	for index, amount := range dailyHours {
		reportID = f.AddEntry(person, f.Project, weekStart.AddDays(index), amount).ReportID
	}
	return f.SubmitReport(person, reportID)
}
