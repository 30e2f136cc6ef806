package servertest

import (
	"net/http"
	"strings"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
)

// SetRate gives each of the person's assignments hourlyRate, bypassing the API.
func (f *Firm) SetRate(person *Person, hourlyRate string) {
	f.Server.t.Helper()
	f.Server.Exec("UPDATE assignments SET hourly_rate = ? WHERE employee_id = ?", hourlyRate, person.ID)
}

// AddClientTimesheet creates a timesheet for the firm's ClientCompany through the API, as its Manager.
func (f *Firm) AddClientTimesheet(from, to calendar.Date) api.ClientTimesheet {
	f.Server.t.Helper()
	body := JSON{"clientCompanyId": f.ClientCompany.ID, "from": from, "to": to}
	return Decode[api.ClientTimesheet](f.Manager.Post("/client-timesheets", body), http.StatusCreated)
}

// ReceiveSignOffPath returns the path of the newest sign-off link that was mailed to address.
func (s *Server) ReceiveSignOffPath(address string) string {
	s.t.Helper()
	return strings.TrimPrefix(string(s.ReceiveMail(address).ButtonURL), s.PublicURL)
}
