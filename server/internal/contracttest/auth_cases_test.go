package contracttest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/auth"
	"sitehour/server/internal/servertest"
)

func init() {
	registerCases(map[string]operationCase{
		"getLiveness":  {Allowed: everyone, Build: get("/healthz")},
		"getReadiness": {Allowed: everyone, Build: get("/readyz")},
		"signIn": {Allowed: everyone, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{"/auth/login", servertest.JSON{"email": firm.Employee.Email, "password": servertest.Password}}
		}},
		"refreshSession": {Allowed: everyone, Build: func(_ *testing.T, firm *servertest.Firm) request {
			credentials := servertest.JSON{"email": firm.Employee.Email, "password": servertest.Password}
			tokens := servertest.Decode[api.Tokens](firm.Server.SignedOut().Post("/auth/login", credentials), http.StatusOK)
			return request{"/auth/refresh", servertest.JSON{"refreshToken": tokens.RefreshToken}}
		}},
		"acceptInvite": {Allowed: everyone, Build: func(t *testing.T, firm *servertest.Firm) request {
			email := uuid.NewString() + "@example.com"
			code, err := auth.InviteOwner(firm.Server.DB, email)
			require.NoError(t, err)
			return request{"/auth/accept-invite", servertest.JSON{"email": email, "code": code, "password": servertest.Password}}
		}},
		"requestPasswordReset": {Allowed: everyone, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{"/auth/password-reset", servertest.JSON{"email": firm.Employee.Email}}
		}},
		"confirmPasswordReset": {Allowed: everyone, Build: func(_ *testing.T, firm *servertest.Firm) request {
			email := firm.Employee.Email
			firm.Server.SignedOut().Post("/auth/password-reset", servertest.JSON{"email": email}).Expect(http.StatusNoContent)
			code := firm.Server.ReceiveMail(email).Code
			return request{"/auth/password-reset/confirm", servertest.JSON{"email": email, "code": code, "password": "a new password"}}
		}},
		"changePassword": {Allowed: everyEmployee, Build: func(*testing.T, *servertest.Firm) request {
			return request{"/auth/password-change", servertest.JSON{"currentPassword": servertest.Password, "newPassword": "a new password"}}
		}},
		"signOut": {Allowed: everyEmployee, Build: get("/auth/logout")},
		"getMe":   {Allowed: everyEmployee, Build: get("/me")},
		"updateMe": {Allowed: everyEmployee, Build: func(*testing.T, *servertest.Firm) request {
			return request{"/me", servertest.JSON{"language": "es"}}
		}},
		"createFirm": {Allowed: nil, Build: func(*testing.T, *servertest.Firm) request {
			return request{"/firms", servertest.JSON{"name": "Second firm", "timeZone": "UTC", "currency": "EUR", "fullName": "Ana Ribeiro"}}
		}},
	})
}
