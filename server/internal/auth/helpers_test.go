package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/auth"
	"sitehour/server/internal/servertest"
)

const (
	ownerEmail  = "owner@example.com"
	newPassword = "a new password"
)

func newEmployee(t *testing.T) (*servertest.Server, *servertest.Person) {
	server := servertest.New(t)
	return server, server.NewFirm().Employee
}

func signIn(server *servertest.Server, email, password string) *servertest.Response {
	return server.SignedOut().Post("/auth/login", servertest.JSON{"email": email, "password": password})
}

func getTokens(server *servertest.Server, email string) api.Tokens {
	return servertest.Decode[api.Tokens](signIn(server, email, servertest.Password), http.StatusOK)
}

func postRefresh(server *servertest.Server, tokens api.Tokens) *servertest.Response {
	return server.SignedOut().Post("/auth/refresh", servertest.JSON{"refreshToken": tokens.RefreshToken})
}

func rotateTokens(server *servertest.Server, tokens api.Tokens) api.Tokens {
	return servertest.Decode[api.Tokens](postRefresh(server, tokens), http.StatusOK)
}

func inviteOwner(t *testing.T, server *servertest.Server) string {
	code, err := auth.InviteOwner(server.DB, ownerEmail)
	require.NoError(t, err)
	return code
}

func acceptInvite(server *servertest.Server, code, password string) *servertest.Response {
	return server.SignedOut().Post("/auth/accept-invite", servertest.JSON{"email": ownerEmail, "code": code, "password": password})
}

func signInAsNewOwner(t *testing.T, server *servertest.Server) *servertest.Client {
	tokens := servertest.Decode[api.Tokens](acceptInvite(server, inviteOwner(t, server), servertest.Password), http.StatusOK)
	return server.WithToken(tokens.AccessToken)
}

func requestReset(server *servertest.Server, email string) {
	server.SignedOut().Post("/auth/password-reset", servertest.JSON{"email": email}).Expect(http.StatusNoContent)
}

func getResetCode(server *servertest.Server, email string) string {
	requestReset(server, email)
	return server.ReceiveMail(email).Code
}

func confirmReset(server *servertest.Server, email, code string) *servertest.Response {
	return server.SignedOut().Post("/auth/password-reset/confirm", servertest.JSON{"email": email, "code": code, "password": newPassword})
}
