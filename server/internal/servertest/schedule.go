package servertest

import (
	"github.com/google/uuid"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
)

// AddLeave stores a vacation with a note and one of the model.Leave statuses.
func (f *Firm) AddLeave(person *Person, status string, startDate, endDate calendar.Date) model.LeaveRequest {
	f.Server.t.Helper()
	leave := model.LeaveRequest{
		ID: uuid.New(), FirmID: f.ID, EmployeeID: person.ID, Kind: "vacation", Note: new("Family trip"),
		Status: status, StartDate: startDate, EndDate: endDate,
	}
	f.Server.Insert(&leave)
	return leave
}
