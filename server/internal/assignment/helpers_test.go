package assignment_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/servertest"
)

// newFirm returns a firm without assignments, whose project runs from 5 January 2026 to the end of 2027.
func newFirm(t *testing.T) *servertest.Firm {
	t.Helper()
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Server.Exec("DELETE FROM assignments")
	firm.Server.Exec("UPDATE projects SET end_date = '2027-12-31'")
	return firm
}

func getPath(id uuid.UUID) string {
	return "/assignments/" + id.String()
}

func newBody(firm *servertest.Firm, fields servertest.JSON) servertest.JSON {
	body := servertest.JSON{
		"projectId": firm.Project.ID, "employeeId": firm.Employee.ID, "startDate": "2027-01-04", "role": "Inspector", "workPeriodId": firm.WorkPeriod.ID,
	}
	maps.Copy(body, fields)
	return body
}

func newBatchBody(firm *servertest.Firm, employeeIDs ...uuid.UUID) servertest.JSON {
	body := newBody(firm, servertest.JSON{"employeeIds": employeeIDs})
	delete(body, "employeeId")
	return body
}

func createAssignment(firm *servertest.Firm, fields servertest.JSON) api.Assignment {
	return servertest.Decode[api.Assignment](firm.Manager.Post("/assignments", newBody(firm, fields)), http.StatusCreated)
}

func listAssignments(person *servertest.Person, query string) []api.Assignment {
	return servertest.Decode[api.AssignmentPage](person.Get("/assignments?"+query), http.StatusOK).Items
}

func countNotifications(firm *servertest.Firm, person *servertest.Person) int {
	return firm.Server.CountRows("notifications", "recipient_id = ? AND kind = ? AND subject_id = ?",
		person.ID, notification.KindAssignmentChanged, firm.Project.ID)
}

func getAuditEvent(t *testing.T, firm *servertest.Firm, id uuid.UUID, action string) model.AuditEvent {
	t.Helper()
	var event model.AuditEvent
	require.NoError(t, firm.Server.DB.Where("entity_id = ? AND action = ?", id, action).Take(&event).Error)
	return event
}
