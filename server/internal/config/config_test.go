package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/config"
)

func newEnvironment(overrides map[string]string) map[string]string {
	environment := map[string]string{
		"DATABASE_URL":   "postgres://localhost/sitehour",
		"REDIS_URL":      "redis://localhost:6379",
		"JWT_SECRET":     "0123456789abcdef0123456789abcdef",
		"SMTP_URL":       "smtp://localhost:2525",
		"MAIL_FROM":      "Sitehour <sitehour@example.com>",
		"PUBLIC_URL":     "https://sitehour.example.com/",
		"FILE_DIRECTORY": "files",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestListenAddressDefaultsToLoopback(t *testing.T) {
	t.Parallel()
	settings, err := config.LoadServer(newEnvironment(nil))

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", settings.ListenAddress)
}

func TestMissingVariableIsNamed(t *testing.T) {
	t.Parallel()
	for variable := range newEnvironment(nil) {
		_, err := config.LoadServer(newEnvironment(map[string]string{variable: ""}))
		assert.ErrorContains(t, err, variable)
	}
}

func TestWeakOrMalformedVariableIsNamed(t *testing.T) {
	t.Parallel()
	for _, setting := range [][2]string{
		{"JWT_SECRET", "0123456789abcdef0123456789abcde"},
		{"JWT_SECRET", strings.Repeat("x", 64)},
		{"REDIS_URL", "localhost:6379"},
		{"SMTP_URL", "http://localhost"},
		{"MAIL_FROM", "Sitehour"},
		{"PUBLIC_URL", "http://sitehour.example.com"},
		{"LISTEN_ADDRESS", ":8080"},
		{"TLS_CERT_FILE", "certificate.pem"},
		{"TRUSTED_PROXIES", "0.0.0.0/0"},
		{"PUSH_RELAY_URL", "relay"},
	} {
		_, err := config.LoadServer(newEnvironment(map[string]string{setting[0]: setting[1]}))
		assert.ErrorContains(t, err, setting[0])
	}
}

func TestNamedProxyAllowsListeningOffLoopback(t *testing.T) {
	t.Parallel()
	_, err := config.LoadServer(newEnvironment(map[string]string{"LISTEN_ADDRESS": ":8080", "TRUSTED_PROXIES": "127.0.0.1, 127.0.1.0/24"}))

	assert.NoError(t, err)
}

func TestErrorDoesNotQuoteAPassword(t *testing.T) {
	t.Parallel()
	_, err := config.LoadServer(newEnvironment(map[string]string{"SMTP_URL": "mail://user:hunter2@localhost"}))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}
