package auth_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/servertest"
)

func failSignIn(server *servertest.Server, email string, attemptCount int) {
	for range attemptCount {
		signIn(server, email, "wrong password").Expect(http.StatusUnauthorized)
	}
}

func TestTenFailuresThrottleAnAccount(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	failSignIn(server, employee.Email, 10)

	signIn(server, employee.Email, servertest.Password).ExpectProblem(http.StatusTooManyRequests, "too_many_attempts")
}

func TestThrottleEndsAfter15Minutes(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	failSignIn(server, employee.Email, 10)

	server.Advance(15 * time.Minute)

	signIn(server, employee.Email, servertest.Password).Expect(http.StatusOK)
}

func TestOneHundredFailuresThrottleAClientAddress(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	for index := range 100 {
		failSignIn(server, fmt.Sprintf("guess%d@example.com", index), 1)
	}

	signIn(server, employee.Email, servertest.Password).Expect(http.StatusTooManyRequests)
}

func TestSignInsWithTypingErrorsBehindOneRouterAllSucceed(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firm := server.NewFirm()

	for range 120 {
		person := firm.AddPerson("Site Worker")
		failSignIn(server, person.Email, 1)
		signIn(server, person.Email, servertest.Password).Expect(http.StatusOK)
	}
}

func TestResetLetsAThrottledAccountSignIn(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	failSignIn(server, employee.Email, 10)

	confirmReset(server, employee.Email, getResetCode(server, employee.Email)).Expect(http.StatusNoContent)

	signIn(server, employee.Email, newPassword).Expect(http.StatusOK)
}

func TestWrongCodesAreThrottled(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	code := inviteOwner(t, server)
	for range 10 {
		acceptInvite(server, "AAAA-AAAA-AAAA", newPassword).Expect(http.StatusUnprocessableEntity)
	}

	acceptInvite(server, code, newPassword).Expect(http.StatusTooManyRequests)
}

func TestResetRequestsCannotFloodAMailbox(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)

	for range 15 {
		requestReset(server, employee.Email)
	}

	server.DeliverOutbox()
	assert.Len(t, server.Mailbox.GetMessages(employee.Email), 10)
}
