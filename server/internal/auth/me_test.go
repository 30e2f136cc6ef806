package auth_test

import (
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/servertest"
)

var newFirm = servertest.JSON{"name": "Meridian", "timeZone": "America/Sao_Paulo", "currency": "BRL", "fullName": "Ana Ribeiro"}

func getPermissions(client *servertest.Client) []api.Permission {
	return servertest.Decode[api.Me](client.Get("/me"), http.StatusOK).Permissions
}

func TestInvitedOwnerIsAskedToSetUpTheFirm(t *testing.T) {
	t.Parallel()
	owner := signInAsNewOwner(t, servertest.New(t))

	owner.Get("/me").ExpectProblem(http.StatusNotFound, "firm_setup_required")
}

func TestAnyOtherAccountWithoutAProfileIsNotSetUp(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	account := signInAsNewOwner(t, server)
	server.Exec("UPDATE accounts SET can_create_firm = false")

	account.Get("/me").ExpectProblem(http.StatusNotFound, "profile_not_found")
}

func TestFirmSetupMakesTheOwnerManagerAndHR(t *testing.T) {
	t.Parallel()
	owner := signInAsNewOwner(t, servertest.New(t))

	firm := servertest.Decode[api.Firm](owner.Post("/firms", newFirm), http.StatusCreated)

	me := servertest.Decode[api.Me](owner.Get("/me"), http.StatusOK)
	assert.Equal(t, firm, me.Firm)
	assert.Subset(t, me.Roles, []api.Role{api.RoleManager, api.RoleHr})
}

func TestConcurrentSetupsCreateOneFirm(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	owner := signInAsNewOwner(t, server)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { owner.Post("/firms", newFirm) })
	}
	group.Wait()

	assert.Equal(t, 1, server.CountRows("firms", "true"))
}

func TestFirmSetupRefusesAnUnknownZoneOrCurrency(t *testing.T) {
	t.Parallel()
	owner := signInAsNewOwner(t, servertest.New(t))

	for field, value := range map[string]string{"timeZone": "Local", "currency": "EURO"} {
		body := maps.Clone(newFirm)
		body[field] = value
		owner.Post("/firms", body).ExpectFieldError(field, "invalid_format")
	}
}

func TestEmployeeHasTimeAndTasksOnly(t *testing.T) {
	t.Parallel()
	_, employee := newEmployee(t)

	assert.Equal(t, []api.Permission{api.PermissionTrackTime, api.PermissionViewTasks}, getPermissions(employee.Client))
}

func TestApproverWithoutTheManagerRoleOnlyGainsDeciding(t *testing.T) {
	t.Parallel()
	approver := servertest.New(t).NewFirm().Approver

	expected := []api.Permission{api.PermissionTrackTime, api.PermissionViewTasks, api.PermissionDecideReports}
	assert.Equal(t, expected, getPermissions(approver.Client))
}

func TestRemovedRoleAppliesAtTheNextRequest(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager := server.NewFirm().Manager

	server.Exec("UPDATE employees SET roles = '{employee}' WHERE id = ?", manager.ID)

	assert.NotContains(t, getPermissions(manager.Client), api.PermissionManageProjects)
}

func TestMailFollowsTheChosenLanguage(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)

	employee.Patch("/me", servertest.JSON{"language": "es"}).Expect(http.StatusOK)

	requestReset(server, employee.Email)
	assert.Equal(t, "Restablece tu contraseña de Sitehour", server.ReceiveMail(employee.Email).Subject)
}
