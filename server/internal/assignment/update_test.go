package assignment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/audit"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestUpdateAuditsOnlyTheChangedFields(t *testing.T) {
	firm := newFirm(t)
	created := createAssignment(firm, nil)

	firm.Manager.Patch(getPath(created.ID), servertest.JSON{"role": "Lead", "startDate": created.StartDate}).Expect(http.StatusOK)

	expected := map[string]model.AuditChange{"role": {From: "Inspector", To: "Lead"}}
	assert.Equal(t, expected, getAuditEvent(t, firm, created.ID, audit.ActionUpdated).Changes)
	assert.Equal(t, 2, countNotifications(firm, firm.Employee))
}

func TestShorteningKeepsRecordedHours(t *testing.T) {
	firm := newFirm(t)
	created := createAssignment(firm, nil)
	entry := firm.AddEntry(firm.Employee, firm.Project, servertest.Today, 8*hours.One)

	firm.Manager.Patch(getPath(created.ID), servertest.JSON{"endDate": "2027-01-08"}).Expect(http.StatusOK)

	assert.Equal(t, 8*hours.One, firm.SubmitReport(firm.Employee, entry.ReportID).TotalHours)
}

func TestUpdateRefusesAnEndAfterTheProjects(t *testing.T) {
	firm := newFirm(t)

	response := firm.Manager.Patch(getPath(createAssignment(firm, nil).ID), servertest.JSON{"endDate": "2028-01-01"})

	response.ExpectFieldError("endDate", "assignment_outside_project")
}

func TestAssignmentStaysEditableAfterItsProjectIsShortened(t *testing.T) {
	firm := newFirm(t)
	created := createAssignment(firm, servertest.JSON{"endDate": "2027-12-31"})
	firm.Manager.Patch("/projects/"+firm.Project.ID.String(), servertest.JSON{"endDate": "2027-06-30"}).Expect(http.StatusOK)

	firm.Manager.Patch(getPath(created.ID), servertest.JSON{"role": "Lead", "endDate": "2027-12-31"}).Expect(http.StatusOK)
}

func TestInactiveEmployeesAssignmentCannotBeExtended(t *testing.T) {
	firm := newFirm(t)
	path := getPath(createAssignment(firm, nil).ID)
	firm.HR.Patch("/employees/"+firm.Employee.ID.String(), servertest.JSON{"active": false}).Expect(http.StatusOK)

	firm.Manager.Patch(path, servertest.JSON{"endDate": nil}).ExpectFieldError("endDate", "assignment_employee_inactive")
	firm.Manager.Patch(path, servertest.JSON{"hourlyRate": "80"}).Expect(http.StatusOK)
}

func TestDeleteIsAuditedAndNotified(t *testing.T) {
	firm := newFirm(t)
	created := createAssignment(firm, nil)

	firm.Manager.Delete(getPath(created.ID)).Expect(http.StatusNoContent)

	assert.Empty(t, listAssignments(firm.Manager, ""))
	assert.Equal(t, "Inspector", getAuditEvent(t, firm, created.ID, audit.ActionDeleted).Changes["role"].From)
	assert.Equal(t, 2, countNotifications(firm, firm.Employee))
}

func TestOnlyTheLastAssignmentThatCoversHoursCannotBeDeleted(t *testing.T) {
	firm := newFirm(t)
	original, duplicate := createAssignment(firm, nil), createAssignment(firm, nil)
	firm.AddEntry(firm.Employee, firm.Project, servertest.Today, 8*hours.One)

	firm.Manager.Delete(getPath(duplicate.ID)).Expect(http.StatusNoContent)
	firm.Manager.Delete(getPath(original.ID)).ExpectProblem(http.StatusConflict, "assignment_has_hours")
}
