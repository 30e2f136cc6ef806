package httpserver_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/httpserver"
	"sitehour/server/internal/servertest"
)

func newJSONBody(content string) servertest.RawBody {
	return servertest.RawBody{ContentType: "application/json", Content: []byte(content)}
}

func TestUnknownRouteIsAProblem(t *testing.T) {
	t.Parallel()
	servertest.New(t).SignedOut().Get("/nowhere").ExpectProblem(http.StatusNotFound, "route_not_found")
}

func TestAuthenticationPrecedesValidation(t *testing.T) {
	t.Parallel()
	servertest.New(t).SignedOut().Patch("/me", newJSONBody("{")).Expect(http.StatusUnauthorized)
}

func TestBodyPastOneMiBNamesTheLimit(t *testing.T) {
	t.Parallel()
	body := servertest.JSON{"refreshToken": strings.Repeat("x", 1<<20)}

	refusal := servertest.New(t).SignedOut().Post("/auth/refresh", body).ExpectProblem(http.StatusRequestEntityTooLarge, "payload_too_large")

	assert.Contains(t, refusal.Detail, "1 MiB")
}

func TestBodyThatIsNotJSONIsMalformed(t *testing.T) {
	t.Parallel()
	body := servertest.RawBody{ContentType: "application/xml", Content: []byte("<email>a@example.com</email>")}

	servertest.New(t).SignedOut().Post("/auth/password-reset", body).ExpectProblem(http.StatusBadRequest, "malformed_request")
}

func TestFieldNamesAreCaseSensitive(t *testing.T) {
	t.Parallel()
	response := servertest.New(t).SignedOut().Post("/auth/password-reset", servertest.JSON{"Email": "a@example.com"})

	response.ExpectFieldError("Email", "unknown_field")
}

func TestDetailNamesTheFieldAndItsValue(t *testing.T) {
	t.Parallel()
	response := servertest.New(t).SignedOut().Post("/auth/password-reset", servertest.JSON{"email": "jonas"})

	assert.Contains(t, response.ExpectProblem(http.StatusUnprocessableEntity, "validation_failed").Detail, `email "jonas"`)
}

func TestDetailNeverQuotesAPassword(t *testing.T) {
	t.Parallel()
	response := servertest.New(t).SignedOut().Post("/auth/login", servertest.JSON{"email": "a@example.com", "password": "hunter2"})

	assert.NotContains(t, string(response.Expect(http.StatusUnprocessableEntity).Body), "hunter2")
}

func TestLogHasTheRequestID(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	response := server.SignedOut().Get("/healthz")

	assert.Contains(t, server.GetLog(), `"request_id":"`+response.Header.Get("X-Request-Id")+`"`)
}

func TestLogHoldsNothingThatTheClientSent(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firm := server.NewFirm()

	firm.HR.Post("/auth/login", servertest.JSON{"email": firm.HR.Email, "password": servertest.Password})
	firm.HR.Post("/auth/password-reset", servertest.JSON{"email": "Okafor"})
	firm.HR.Get("/me?search=Okafor")
	firm.HR.Get("/Okafor")

	for _, sent := range []string{firm.HR.Email, servertest.Password, firm.HR.GetAccessToken(), "Okafor"} {
		assert.NotContains(t, server.GetLog(), sent)
	}
}

func TestAPanicIsLoggedWithItsRequestIDAndStack(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	app, err := httpserver.New(server.Dependencies, httpserver.Options{})
	require.NoError(t, err)
	app.Get("/panic", func(fiber.Ctx) error { panic("unexpected state") })

	response, err := app.Test(httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/panic", nil), fiber.TestConfig{Timeout: 0})

	require.NoError(t, err)
	assert.Equal(t, http.StatusInternalServerError, response.StatusCode)
	assert.Contains(t, server.GetLog(), `"request_id":"`+response.Header.Get("X-Request-Id")+`","stack":"goroutine`)
}

func TestResponsesCarrySecurityHeaders(t *testing.T) {
	t.Parallel()
	header := servertest.New(t).SignedOut().Get("/healthz").Header

	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	assert.Equal(t, "DENY", header.Get("X-Frame-Options"))
	assert.Equal(t, "no-store", header.Get("Cache-Control"))
}

func TestServerRecoversFromALostDatabaseConnection(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	server.SignedOut().Get("/readyz").Expect(http.StatusOK)

	servertest.NewReplica(t, server.DatabaseURL).Exec(`
	SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()`)

	// The pool may notice the closed connection first and open a new one.
	assert.Contains(t, []int{http.StatusOK, http.StatusServiceUnavailable}, server.SignedOut().Get("/readyz").Status)
	server.SignedOut().Get("/readyz").Expect(http.StatusOK)
}

func TestForgedForwardedAddressDoesNotEscapeTheThrottle(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	app, err := httpserver.New(server.Dependencies, httpserver.Options{TrustedProxies: []string{"0.0.0.0"}})
	require.NoError(t, err)

	for _, forwardedFor := range []string{"127.0.0.2, 127.0.0.9", "127.0.0.3, 127.0.0.9"} {
		body := strings.NewReader(`{"email": "a@example.com", "password": "wrong password"}`)
		request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/auth/login", body)
		request.Header.Set("Content-Type", "application/json")
		request.Header.Set("X-Forwarded-For", forwardedFor)
		response, err := app.Test(request, fiber.TestConfig{Timeout: 0})
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
	}

	assert.Equal(t, 2, server.CountRows("throttled_attempts", "client_key = (SELECT client_key FROM throttled_attempts LIMIT 1)"))
}
