package assignment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/servertest"
)

func TestCreateReturnsTheAssignmentWithItsNames(t *testing.T) {
	firm := newFirm(t)

	created := createAssignment(firm, nil)

	assert.Equal(t, []string{"Jonas Okafor", "NE-204", "Day shift"}, []string{created.EmployeeName, created.ProjectCode, created.WorkPeriodName})
	assert.Nil(t, created.EndDate)
}

func TestCreateIsAuditedAndNotified(t *testing.T) {
	firm := newFirm(t)

	created := createAssignment(firm, servertest.JSON{"hourlyRate": "90.5"})

	event := getAuditEvent(t, firm, created.ID, audit.ActionCreated)
	assert.Equal(t, firm.Manager.ID, event.ActorID)
	assert.Equal(t, "90.50", event.Changes["hourlyRate"].To)
	assert.Equal(t, 1, countNotifications(firm, firm.Employee))
}

func TestDatesOutsideTheProjectAreRefused(t *testing.T) {
	firm := newFirm(t)

	for _, sample := range [][2]string{{"startDate", "2026-01-04"}, {"startDate", "2028-01-01"}, {"endDate", "2028-01-01"}} {
		response := firm.Manager.Post("/assignments", newBody(firm, servertest.JSON{sample[0]: sample[1]}))

		response.Expect(http.StatusUnprocessableEntity).ExpectFieldError(sample[0], "assignment_outside_project")
	}
}

func TestTheProjectsOwnDatesAreAccepted(t *testing.T) {
	firm := newFirm(t)

	created := createAssignment(firm, servertest.JSON{"startDate": "2026-01-05", "endDate": "2027-12-31"})

	assert.EqualValues(t, "2027-12-31", *created.EndDate)
}

func TestEndBeforeStartIsRefused(t *testing.T) {
	firm := newFirm(t)

	response := firm.Manager.Post("/assignments", newBody(firm, servertest.JSON{"endDate": "2027-01-03"}))

	response.ExpectFieldError("endDate", "assignment_ends_before_start")
}

func TestAnotherFirmsRowsAreNotFound(t *testing.T) {
	firm := newFirm(t)
	other := firm.Server.NewFirm()

	for _, fields := range []servertest.JSON{{"projectId": other.Project.ID}, {"employeeId": other.Employee.ID}, {"workPeriodId": other.WorkPeriod.ID}} {
		firm.Manager.Post("/assignments", newBody(firm, fields)).Expect(http.StatusNotFound)
	}
}

func TestBatchAssignsAndNotifiesEachEmployee(t *testing.T) {
	firm := newFirm(t)

	response := firm.Manager.Post("/assignments/batch", newBatchBody(firm, firm.Employee.ID, firm.Colleague.ID))

	items := servertest.Decode[api.AssignmentPage](response, http.StatusCreated).Items
	assert.Equal(t, []string{"Elena Rossi", "Jonas Okafor"}, []string{items[0].EmployeeName, items[1].EmployeeName})
	assert.Equal(t, []int{1, 1}, []int{countNotifications(firm, firm.Colleague), countNotifications(firm, firm.Employee)})
}

func TestBatchWithAnInactiveEmployeeStoresNothing(t *testing.T) {
	firm := newFirm(t)
	firm.Server.Exec("UPDATE employees SET active = false, deactivated_on = '2027-01-01' WHERE id = ?", firm.Colleague.ID)

	response := firm.Manager.Post("/assignments/batch", newBatchBody(firm, firm.Employee.ID, firm.Colleague.ID))

	response.ExpectFieldError("employeeIds", "assignment_employee_inactive")
	assert.Empty(t, listAssignments(firm.Manager, ""))
}

func TestBatchRunsNoQueryPerEmployee(t *testing.T) {
	firm := newFirm(t)
	countQueries := func(body servertest.JSON) int {
		return firm.Server.CountQueries(func() { firm.Manager.Post("/assignments/batch", body).Expect(http.StatusCreated) })
	}

	assert.Equal(t, countQueries(newBatchBody(firm, firm.Employee.ID)), countQueries(newBatchBody(firm, firm.Colleague.ID, firm.HR.ID, firm.Approver.ID)))
}
