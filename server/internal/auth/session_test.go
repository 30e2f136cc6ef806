package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/servertest"
)

func TestSignInIgnoresCaseAndSpacesInTheAddress(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)

	tokens := getTokens(server, " "+strings.ToUpper(employee.Email)+" ")

	me := servertest.Decode[api.Me](server.WithToken(tokens.AccessToken).Get("/me"), http.StatusOK)
	assert.Equal(t, employee.ID, me.ID)
}

func TestSignInAnswersTheSameForAWrongPasswordAndAnUnknownAddress(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)

	wrongPassword := signIn(server, employee.Email, "wrong password").Expect(http.StatusUnauthorized)
	unknownAddress := signIn(server, "nobody@example.com", "wrong password")

	assert.Equal(t, wrongPassword.Body, unknownAddress.Body)
}

func TestSignInRefusesALongerPasswordWhoseFirst72BytesMatch(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	password := strings.Repeat("é", 36)
	acceptInvite(server, inviteOwner(t, server), password).Expect(http.StatusOK)

	signIn(server, ownerEmail, password+"x").ExpectFieldError("password", "too_long")
}

func TestPasswordKeepsItsSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	acceptInvite(server, inviteOwner(t, server), " spaced password ").Expect(http.StatusOK)

	signIn(server, ownerEmail, "spaced password").ExpectProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestInactiveEmployeeCannotSignIn(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	server.Exec("UPDATE employees SET active = false WHERE id = ?", employee.ID)

	signIn(server, employee.Email, servertest.Password).ExpectProblem(http.StatusUnauthorized, "account_inactive")
}

func TestInactiveEmployeeIsRefusedAtTheNextRequest(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	server.Exec("UPDATE employees SET active = false WHERE id = ?", employee.ID)

	employee.Get("/me").Expect(http.StatusUnauthorized)
}

func TestAccessTokenLasts15Minutes(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	client := server.WithToken(getTokens(server, employee.Email).AccessToken)

	server.Advance(15*time.Minute - time.Second)
	client.Get("/me").Expect(http.StatusOK)
	server.Advance(time.Second)
	client.Get("/me").Expect(http.StatusUnauthorized)
}

func TestRefreshTokenExpiresAfter90Days(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	tokens := getTokens(server, employee.Email)

	server.Advance(90 * 24 * time.Hour)

	postRefresh(server, tokens).ExpectProblem(http.StatusUnauthorized, "invalid_refresh_token")
}

func TestRefreshExtendsTheSession(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	first := getTokens(server, employee.Email)
	server.Advance(89 * 24 * time.Hour)
	second := rotateTokens(server, first)

	server.Advance(89 * 24 * time.Hour)
	server.RunPeriodicJobs()

	postRefresh(server, second).Expect(http.StatusOK)
}

func TestRefreshTokenWorksAgainAfterALostReply(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	first := getTokens(server, employee.Email)
	rotateTokens(server, first)

	second := rotateTokens(server, first)

	postRefresh(server, second).Expect(http.StatusOK)
}

func TestReusingARefreshTokenAfterItsSuccessorEndsTheSession(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	first := getTokens(server, employee.Email)
	third := rotateTokens(server, rotateTokens(server, first))

	postRefresh(server, first).Expect(http.StatusUnauthorized)

	server.WithToken(third.AccessToken).Get("/me").Expect(http.StatusUnauthorized)
	postRefresh(server, third).Expect(http.StatusUnauthorized)
}

func TestRefreshTokenIsNotAnAccessToken(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)

	server.WithToken(getTokens(server, employee.Email).RefreshToken).Get("/me").Expect(http.StatusUnauthorized)
}

func TestUnsignedTokenIsRefused(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	claims := jwt.MapClaims{"sid": employee.SessionID, "aud": "access", "exp": server.Now().Add(time.Minute).Unix()}
	token, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	server.WithToken(token).Get("/me").Expect(http.StatusUnauthorized)
}

func TestSignOutEndsOnlyTheCurrentSession(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	tokens := getTokens(server, employee.Email)

	server.WithToken(tokens.AccessToken).Post("/auth/logout", nil).Expect(http.StatusNoContent)

	postRefresh(server, tokens).Expect(http.StatusUnauthorized)
	employee.Get("/me").Expect(http.StatusOK)
}

func TestExpiredSessionsAndCodesAreDeleted(t *testing.T) {
	t.Parallel()
	server, employee := newEmployee(t)
	getTokens(server, employee.Email)
	inviteOwner(t, server)

	server.Advance(91 * 24 * time.Hour)
	server.RunPeriodicJobs()

	assert.Zero(t, server.CountRows("sessions", "account_id = ? AND id <> ?", employee.AccountID, employee.SessionID))
	assert.Zero(t, server.CountRows("account_codes", "true"))
}
