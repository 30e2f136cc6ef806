package project_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestCreateReturnsTheProjectWithItsNames(t *testing.T) {
	firm := newFirm(t)

	created := createProject(firm, servertest.JSON{"workLocationId": firm.WorkLocation.ID, "budgetHours": 1200.25, "purchaseOrderNumber": " PO-4471 "})

	assert.Equal(t, "Norvale Energy", created.ClientCompanyName)
	assert.Equal(t, "East refinery", *created.WorkLocationName)
	assert.Equal(t, 1200*hours.One+hours.Quarter, *created.BudgetHours)
	assert.Equal(t, "PO-4471", *created.PurchaseOrderNumber)
}

func TestCodeIsUniqueInAFirmInAnyLetterCase(t *testing.T) {
	firm := newFirm(t)
	other := createProject(firm, nil)

	firm.Manager.Post("/projects", newBody(firm, servertest.JSON{"code": "ne-204"})).ExpectFieldError("code", "project_code_taken")
	firm.Manager.Patch(getPath(other.ID), servertest.JSON{"code": "NE-204"}).ExpectProblem(http.StatusConflict, "project_code_taken")
}

func TestEndBeforeStartIsRefused(t *testing.T) {
	firm := newFirm(t)

	response := firm.Manager.Patch(getPath(firm.Project.ID), servertest.JSON{"endDate": "2026-01-04"})

	response.ExpectFieldError("endDate", "project_ends_before_start")
}

func TestAnotherFirmsClientOrLocationIsNotFound(t *testing.T) {
	firm := newFirm(t)
	other := firm.Server.NewFirm()

	for _, fields := range []servertest.JSON{{"clientCompanyId": other.ClientCompany.ID}, {"workLocationId": other.WorkLocation.ID}} {
		firm.Manager.Post("/projects", newBody(firm, fields)).Expect(http.StatusNotFound)
		firm.Manager.Patch(getPath(firm.Project.ID), fields).Expect(http.StatusNotFound)
	}
}

func TestLocationMustBeTheClients(t *testing.T) {
	firm := newFirm(t)
	client := model.ClientCompany{ID: uuid.New(), FirmID: firm.ID, Name: "Halden Ports", Active: true}
	firm.Server.Insert(&client)

	response := firm.Manager.Patch(getPath(firm.Project.ID), servertest.JSON{"clientCompanyId": client.ID})

	response.ExpectFieldError("workLocationId", "project_location_mismatch")
}

func TestInactiveClientKeepsItsProjectsButGetsNoNewOne(t *testing.T) {
	firm := newFirm(t)
	firm.Server.Exec("UPDATE client_companies SET active = false")

	firm.Manager.Post("/projects", newBody(firm, nil)).ExpectFieldError("clientCompanyId", "project_client_inactive")
	firm.Manager.Patch(getPath(firm.Project.ID), servertest.JSON{"status": "closed"}).Expect(http.StatusOK)
}

func TestUpdateClearsNullFieldsAndKeepsAbsentOnes(t *testing.T) {
	firm := newFirm(t)

	updated := updateProject(firm, firm.Project.ID, servertest.JSON{"budgetHours": nil})

	assert.Nil(t, updated.BudgetHours)
	assert.Equal(t, firm.WorkLocation.ID, *updated.WorkLocationID)
	assert.Equal(t, firm.Project.Name, updated.Name)
}

func TestDatesMustIncludeTheStartOfEveryAssignment(t *testing.T) {
	firm := newFirm(t)
	firm.Server.Exec("UPDATE assignments SET start_date = '2027-03-01' WHERE employee_id = ?", firm.Employee.ID)
	path := getPath(firm.Project.ID)

	firm.Manager.Patch(path, servertest.JSON{"startDate": "2026-01-06"}).ExpectFieldError("startDate", "project_excludes_assignment")
	firm.Manager.Patch(path, servertest.JSON{"endDate": "2027-02-28"}).ExpectFieldError("endDate", "project_excludes_assignment")
	firm.Manager.Patch(path, servertest.JSON{"endDate": "2027-03-01"}).Expect(http.StatusOK)
}

func TestClosingKeepsHoursAndBlocksNewEntries(t *testing.T) {
	firm := newFirm(t)
	addApprovedWeek(firm, firm.Employee, servertest.LastWeek, 40*hours.One)

	closed := updateProject(firm, firm.Project.ID, servertest.JSON{"status": "closed"})

	assert.Equal(t, 40*hours.One, *closed.UsedHours)
	firm.Employee.Post("/time-entries", servertest.NewEntryBody(firm.Project, servertest.Today, hours.One)).
		ExpectProblem(http.StatusUnprocessableEntity, "project_not_active")
}

func TestOnlyAnUnusedProjectCanBeDeleted(t *testing.T) {
	firm := newFirm(t)
	unusedPath := getPath(createProject(firm, servertest.JSON{"status": "planned"}).ID)

	firm.Manager.Delete(getPath(firm.Project.ID)).ExpectProblem(http.StatusConflict, "project_in_use")
	firm.Manager.Delete(unusedPath).Expect(http.StatusNoContent)
	firm.Manager.Get(unusedPath).Expect(http.StatusNotFound)
}
