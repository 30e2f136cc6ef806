package employee_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func setActive(firm *servertest.Firm, person *servertest.Person, isActive bool) {
	firm.HR.Patch(getPath(person), servertest.JSON{"active": isActive}).Expect(http.StatusOK)
}

func TestDeactivationSignsThePersonOutAtTheirNextRequest(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	setActive(firm, firm.Employee, false)

	firm.Employee.Get("/me").Expect(http.StatusUnauthorized)
}

func TestDeactivationEndsRunningAssignmentsAndRemovesLaterOnes(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firm := server.NewFirm()
	later, ended := firm.Assign(firm.Employee, firm.AddProject("LATER")), firm.Assign(firm.Employee, firm.AddProject("ENDED"))
	server.Exec("UPDATE assignments SET start_date = ? WHERE id = ?", servertest.Today.AddDays(1), later.ID)
	server.Exec("UPDATE assignments SET end_date = '2026-06-30' WHERE id = ?", ended.ID)

	setActive(firm, firm.Employee, false)

	var endDates []string
	server.DB.Raw("SELECT end_date::text FROM assignments WHERE employee_id = ? ORDER BY 1", firm.Employee.ID).Scan(&endDates)
	assert.Equal(t, []string{"2026-06-30", string(servertest.Today)}, endDates)
}

func TestAnAssignmentEndsOnTodaysDateAtItsLocation(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firm := server.NewFirm()
	server.Exec("UPDATE work_locations SET time_zone = 'Australia/Brisbane'")
	server.SetNow("2027-02-28T21:30:00Z")

	setActive(firm, firm.Employee, false)

	assert.Equal(t, 1, server.CountRows("assignments", "end_date = '2027-03-01'"))
}

func TestDeactivationUnassignsOnlyOpenTasks(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firm := server.NewFirm()
	for _, status := range []string{model.TaskBlocked, model.TaskDone} {
		server.Insert(&model.Task{ID: uuid.New(), FirmID: firm.ID, ProjectID: firm.Project.ID, AssigneeID: &firm.Employee.ID, Title: "Survey", Status: status})
	}

	setActive(firm, firm.Employee, false)

	assert.Equal(t, 1, server.CountRows("tasks", "assignee_id IS NULL AND status = 'blocked'"))
	assert.Equal(t, 1, server.CountRows("tasks", "assignee_id IS NOT NULL AND status = 'done'"))
}

func TestDeactivationClearsThePersonAsApproverWithAnAuditRow(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firm := server.NewFirm()

	setActive(firm, firm.Approver, false)

	assert.Zero(t, server.CountRows("employees", "approver_id IS NOT NULL"))
	assert.Equal(t, 1, server.CountRows("audit_events", "employee_id = ? AND changes -> 'approverId' IS NOT NULL", firm.Employee.ID))
}

func TestAReactivatedPersonSignsInWithTheirPassword(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	setActive(firm, firm.Employee, false)

	setActive(firm, firm.Employee, true)

	credentials := servertest.JSON{"email": firm.Employee.Email, "password": servertest.Password}
	firm.Server.SignedOut().Post("/auth/login", credentials).Expect(http.StatusOK)
}

func TestALaterAssignmentThatHoldsHoursEndsWithThem(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firm := server.NewFirm()
	project := firm.AddProject("LATER")
	later := firm.Assign(firm.Employee, project)
	server.Exec("UPDATE assignments SET start_date = ? WHERE id = ?", servertest.Today.AddDays(1), later.ID)
	firm.AddEntry(firm.Employee, project, servertest.Today.AddDays(2), hours.One)

	setActive(firm, firm.Employee, false)

	assert.Equal(t, 1, server.CountRows("assignments", "id = ? AND end_date = ?", later.ID, servertest.Today.AddDays(2)))
}
