package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/servertest"
)

func TestResetReplacesThePassword(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)

	confirmReset(server, employee.Email, getResetCode(server, employee.Email)).Expect(http.StatusNoContent)

	signIn(server, employee.Email, servertest.Password).Expect(http.StatusUnauthorized)
	signIn(server, employee.Email, newPassword).Expect(http.StatusOK)
}

func TestResetEndsAllSessions(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)

	confirmReset(server, employee.Email, getResetCode(server, employee.Email)).Expect(http.StatusNoContent)

	employee.Get("/me").Expect(http.StatusUnauthorized)
}

func TestResetOfAnUnknownAddressSucceedsAndMailsNothing(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	requestReset(server, "nobody@example.com")

	assert.Empty(t, server.DeliverOutbox())
	assert.Empty(t, server.Mailbox.GetMessages("nobody@example.com"))
}

func TestResetCodeExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	code := getResetCode(server, employee.Email)

	server.Advance(15 * time.Minute)

	confirmReset(server, employee.Email, code).ExpectFieldError("code", "invalid_code")
}

func TestNewResetRequestCancelsThePreviousCode(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	code := getResetCode(server, employee.Email)

	requestReset(server, employee.Email)

	confirmReset(server, employee.Email, code).ExpectFieldError("code", "invalid_code")
}

func TestResetCodeDoesNotWorkForAnotherAccount(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firm := server.NewFirm()
	code := getResetCode(server, firm.Employee.Email)

	confirmReset(server, firm.Owner.Email, code).ExpectFieldError("code", "invalid_code")
}

func TestResetRequestLeavesAnInviteCodeValid(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	code := inviteOwner(t, server)

	getResetCode(server, ownerEmail)

	acceptInvite(server, code, newPassword).Expect(http.StatusOK)
}

func TestPasswordChangeEndsOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	otherPhone := getTokens(server, employee.Email)

	employee.Post("/auth/password-change", servertest.JSON{"currentPassword": servertest.Password, "newPassword": newPassword}).Expect(http.StatusNoContent)

	employee.Get("/me").Expect(http.StatusOK)
	postRefresh(server, otherPhone).Expect(http.StatusUnauthorized)
}

func TestPasswordChangeNeedsTheCurrentPassword(t *testing.T) {
	t.Parallel()
	_, employee := newEmployee(t)

	response := employee.Post("/auth/password-change", servertest.JSON{"currentPassword": "wrong password", "newPassword": newPassword})

	response.ExpectFieldError("currentPassword", "wrong_password")
}
