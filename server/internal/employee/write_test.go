package employee_test

import (
	"fmt"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/servertest"
)

func buildInput(overrides servertest.JSON) servertest.JSON {
	body := servertest.JSON{"fullName": "Inês Brandão", "employeeNo": "007", "email": "ines@example.com", "hireDate": "2022-05-09"}
	maps.Copy(body, overrides)
	return body
}

func TestANewEmployeeIsInvitedAtTheirNormalizedAddress(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	firm.HR.Create("/employees", buildInput(servertest.JSON{"email": " Ines@Example.com "}))

	assert.Contains(t, fmt.Sprint(firm.Server.ReceiveMail("ines@example.com")), "accept-invite")
}

func TestAnInactiveEmployeeIsInvitedOnReactivation(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	path := firm.HR.Create("/employees", buildInput(servertest.JSON{"active": false}))
	require.Zero(t, firm.Server.CountRows("outbox_messages", "true"))

	firm.HR.Patch(path, servertest.JSON{"active": true}).Expect(http.StatusOK)

	assert.Contains(t, fmt.Sprint(firm.Server.ReceiveMail("ines@example.com")), "accept-invite")
}

func TestATakenAddressIsRefusedAndItsAccountUntouched(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firm := server.NewFirm()
	server.NewFirm().HR.Create("/employees", buildInput(nil))
	server.DeliverOutbox()
	tablesBefore := server.DumpTables()

	firm.HR.Post("/employees", buildInput(servertest.JSON{"email": "INES@example.com"})).ExpectProblem(http.StatusConflict, "email_taken")
	firm.HR.Patch(getPath(firm.Employee), servertest.JSON{"email": "INES@example.com"}).ExpectProblem(http.StatusConflict, "email_taken")

	assert.Equal(t, tablesBefore, server.DumpTables())
}

func TestANumberIsUniqueInItsFirmInAnyCase(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firm := server.NewFirm()
	body := buildInput(servertest.JSON{"employeeNo": strings.ToLower(firm.Employee.EmployeeNo)})

	firm.HR.Post("/employees", body).ExpectProblem(http.StatusConflict, "employee_no_taken")
	server.NewFirm().HR.Post("/employees", body).Expect(http.StatusCreated)
}

func TestANewAddressEndsTheSessionsIsInvitedAndInformsTheOldOne(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	firm.HR.Patch(getPath(firm.Employee), servertest.JSON{"email": "new@example.com"}).Expect(http.StatusOK)

	firm.Employee.Get("/me").Expect(http.StatusUnauthorized)
	assert.Contains(t, fmt.Sprint(firm.Server.ReceiveMail("new@example.com")), "accept-invite")
	assert.NotContains(t, fmt.Sprint(firm.Server.ReceiveMail(firm.Employee.Email)), "accept-invite")
}

func TestARemovedRoleAppliesAtTheNextRequestAndIsAudited(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	firm.Owner.Patch(getPath(firm.HR), withoutHRRole).Expect(http.StatusOK)

	firm.HR.Post("/employees", buildInput(nil)).Expect(http.StatusForbidden)
	assert.Equal(t, 1, firm.Server.CountRows("audit_events", "employee_id = ? AND changes -> 'roles' IS NOT NULL", firm.HR.ID))
}

func TestAnApproverIsAnActiveColleague(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	setActive(firm, firm.Colleague, false)
	path := getPath(firm.Employee)

	firm.HR.Patch(path, servertest.JSON{"approverId": firm.Employee.ID}).ExpectFieldError("approverId", "approver_is_self")
	firm.HR.Patch(path, servertest.JSON{"approverId": firm.Colleague.ID}).ExpectFieldError("approverId", "approver_inactive")
}

func TestANewApproverIsNotifiedOfWaitingReports(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddReport(firm.Employee, servertest.Today.WeekStart(), 800)

	firm.HR.Patch(getPath(firm.Employee), servertest.JSON{"approverId": firm.Colleague.ID}).Expect(http.StatusOK)

	assert.Len(t, servertest.Decode[struct{ Items []any }](firm.Colleague.Get("/notifications"), http.StatusOK).Items, 1)
}

func TestAnAcceptedInviteIsNotResent(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	firm.HR.Post(getPath(firm.Employee)+"/resend-invite", nil).ExpectProblem(http.StatusConflict, "invite_accepted")
}
