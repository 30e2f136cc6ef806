package employee_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/servertest"
)

func getPath(person *servertest.Person) string {
	return "/employees/" + person.ID.String()
}

func listFields(reader, subject *servertest.Person) []string {
	return slices.Collect(maps.Keys(servertest.Decode[servertest.JSON](reader.Get(getPath(subject)), http.StatusOK)))
}

func TestEachRoleReadsOnlyItsFields(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	colleagueFields := []string{"id", "firmId", "fullName", "active", "anonymized"}
	managerFields := slices.Concat(colleagueFields, []string{"employeeNo", "defaultWorkPeriodId", "defaultWorkPeriodName", "approverId", "approverName"})
	allFields := slices.Concat(managerFields, []string{"authUid", "email", "phone", "hireDate", "roles", "inviteStatus"})

	assert.ElementsMatch(t, colleagueFields, listFields(firm.Colleague, firm.Employee))
	assert.ElementsMatch(t, managerFields, listFields(firm.Manager, firm.Employee))
	assert.ElementsMatch(t, allFields, listFields(firm.HR, firm.Employee))
	assert.ElementsMatch(t, allFields, listFields(firm.Employee, firm.Employee))
}

func TestSearchMatchesAnAddressForHRAlone(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	path := "/employees?search=" + firm.Employee.Email

	assert.Len(t, servertest.Decode[api.EmployeePage](firm.HR.Get(path), http.StatusOK).Items, 1)
	assert.Empty(t, servertest.Decode[api.EmployeePage](firm.Manager.Get(path), http.StatusOK).Items)
}

func TestAFilterOnAnUnreadableFieldIsForbidden(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	firm.Manager.Get("/employees?role=hr").Expect(http.StatusForbidden)
	firm.Colleague.Get("/employees?approverId=" + firm.Approver.ID.String()).Expect(http.StatusForbidden)
}

func TestTheInviteStatusFollowsTheInvite(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firm := server.NewFirm()
	const email = "lena@example.com"
	path := firm.HR.Create("/employees", servertest.JSON{"fullName": "Lena Meyer", "employeeNo": "1", "email": email, "hireDate": "2027-01-04"})
	getStatus := func() string {
		return string(*servertest.Decode[api.Employee](firm.HR.Get(path), http.StatusOK).InviteStatus)
	}
	assert.Equal(t, "sent", getStatus())

	server.Mailbox.SetFailure(assert.AnError)
	server.DeliverOutbox()
	assert.Equal(t, "mail_failed", getStatus())

	server.Mailbox.SetFailure(nil)
	firm.HR.Post(path+"/resend-invite", nil).Expect(http.StatusOK)
	redemption := servertest.JSON{"email": email, "code": server.ReceiveMail(email).Code, "password": servertest.Password}
	server.SignedOut().Post("/auth/accept-invite", redemption).Expect(http.StatusOK)
	assert.Equal(t, "accepted", getStatus())
}
