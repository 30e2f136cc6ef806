package servertest

import (
	"net/http"

	"sitehour/server/internal/api"
)

// ApproveReport approves a submitted report through the API, as the firm's Manager or, for the
// Manager's own report, as its Owner.
func (f *Firm) ApproveReport(report api.TimeReport) api.TimeReport {
	f.Server.t.Helper()
	return f.decideReport(report, "/approve", JSON{"version": report.Version})
}

// RejectReport rejects a submitted report through the API, by the same person as ApproveReport.
func (f *Firm) RejectReport(report api.TimeReport, comment string) api.TimeReport {
	f.Server.t.Helper()
	return f.decideReport(report, "/reject", JSON{"version": report.Version, "comment": comment})
}

func (f *Firm) decideReport(report api.TimeReport, action string, body JSON) api.TimeReport {
	f.Server.t.Helper()
	decider := f.Manager
	if report.EmployeeID == decider.ID {
		decider = f.Owner
	}
	return Decode[api.TimeReport](decider.Post("/time-reports/"+report.ID.String()+action, body), http.StatusOK)
}
