package leave_test

import (
	"net/http"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func buildBody(startDate, endDate string) servertest.JSON {
	return servertest.JSON{"kind": "sick", "startDate": startDate, "endDate": endDate, "note": "Knee surgery"}
}

func buildBodyFor(person *servertest.Person) servertest.JSON {
	body := buildBody("2027-02-01", "2027-02-05")
	body["employeeId"] = person.ID
	return body
}

func createLeave(person *servertest.Person, body servertest.JSON) api.LeaveRequest {
	return servertest.Decode[api.LeaveRequest](person.Post("/leave-requests", body), http.StatusCreated)
}

func addFebruaryLeave(firm *servertest.Firm, person *servertest.Person, status string) uuid.UUID {
	return firm.AddLeave(person, status, "2027-02-01", "2027-02-05").ID
}

func getLeave(person *servertest.Person, id uuid.UUID) api.LeaveRequest {
	return servertest.Decode[api.LeaveRequest](person.Get("/leave-requests/"+id.String()), http.StatusOK)
}

func listLeave(person *servertest.Person, query string) api.LeaveRequestPage {
	return servertest.Decode[api.LeaveRequestPage](person.Get("/leave-requests?"+query), http.StatusOK)
}

func listIDs(page api.LeaveRequestPage) []uuid.UUID {
	var ids []uuid.UUID
	for _, item := range page.Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func approveLeave(person *servertest.Person, id uuid.UUID) *servertest.Response {
	return person.Post("/leave-requests/"+id.String()+"/approve", nil)
}

func rejectLeave(person *servertest.Person, id uuid.UUID, comment string) *servertest.Response {
	return person.Post("/leave-requests/"+id.String()+"/reject", servertest.JSON{"comment": comment})
}

func cancelLeave(person *servertest.Person, id uuid.UUID) *servertest.Response {
	return person.Post("/leave-requests/"+id.String()+"/cancel", nil)
}

func listRecipients(firm *servertest.Firm, kind string) []uuid.UUID {
	var ids []uuid.UUID
	firm.Server.DB.Model(&model.Notification{}).Where("kind = ?", kind).Pluck("recipient_id", &ids)
	return ids
}
