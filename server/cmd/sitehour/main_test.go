package main

import (
	"bytes"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/database"
	"sitehour/server/internal/servertest"
)

func newEnvironment(t *testing.T, databaseURL string) map[string]string {
	return map[string]string{
		"DATABASE_URL":   databaseURL,
		"REDIS_URL":      servertest.NewRedisURL(t),
		"JWT_SECRET":     "0123456789abcdef0123456789abcdef",
		"SMTP_URL":       "smtp://127.0.0.1:2525",
		"MAIL_FROM":      "sitehour@example.com",
		"PUBLIC_URL":     "https://sitehour.test",
		"FILE_DIRECTORY": t.TempDir(),
		"LISTEN_ADDRESS": "127.0.0.1:0",
	}
}

// startServer runs `sitehour serve` until the test ends, and returns the address that it logs.
func startServer(t *testing.T, environment map[string]string) string {
	logReader, logWriter := io.Pipe()
	stopped := make(chan error, 1)
	go func() {
		err := runCommand(t.Context(), []string{"serve"}, environment, logWriter)
		_ = logWriter.CloseWithError(err)
		stopped <- err
	}()
	t.Cleanup(func() { assert.NoError(t, <-stopped) })

	var firstLine struct{ Address string }
	require.NoError(t, json.NewDecoder(logReader).Decode(&firstLine))
	go func() { _, _ = io.Copy(io.Discard, logReader) }()
	return firstLine.Address
}

func sendProbe(t *testing.T, client *http.Client, probeURL string) (int, http.Header) {
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, probeURL, nil)
	require.NoError(t, err)
	request.Close = true
	response, err := client.Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode, response.Header
}

func TestServeRefusesASchemaThatIsBehind(t *testing.T) {
	t.Parallel()
	err := runCommand(t.Context(), []string{"serve"}, newEnvironment(t, servertest.NewEmptyDatabase(t)), io.Discard)

	assert.ErrorIs(t, err, database.ErrSchemaBehind)
}

func TestConcurrentMigrationsBothSucceed(t *testing.T) {
	t.Parallel()
	environment := map[string]string{"DATABASE_URL": servertest.NewEmptyDatabase(t)}

	var group sync.WaitGroup
	for range 2 {
		group.Go(func() { assert.NoError(t, runCommand(t.Context(), []string{"migrate"}, environment, io.Discard)) })
	}
	group.Wait()
}

func TestServeAnswersTheReadinessProbe(t *testing.T) {
	t.Parallel()
	address := startServer(t, newEnvironment(t, servertest.NewDatabase(t)))

	status, _ := sendProbe(t, http.DefaultClient, "http://"+address+"/readyz")

	assert.Equal(t, http.StatusOK, status)
}

func TestServeUsesTheCertificateAndSendsHSTS(t *testing.T) {
	t.Parallel()
	certificateSource := httptest.NewTLSServer(nil)
	t.Cleanup(certificateSource.Close)
	certificate := certificateSource.TLS.Certificates[0]
	key, err := x509.MarshalPKCS8PrivateKey(certificate.PrivateKey)
	require.NoError(t, err)
	pemFile := filepath.Join(t.TempDir(), "server.pem")
	require.NoError(t, os.WriteFile(pemFile, slices.Concat(
		pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate.Certificate[0]}),
		pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: key}),
	), 0o600))
	environment := newEnvironment(t, servertest.NewDatabase(t))
	environment["TLS_CERT_FILE"], environment["TLS_KEY_FILE"] = pemFile, pemFile

	_, header := sendProbe(t, certificateSource.Client(), "https://"+startServer(t, environment)+"/healthz")

	assert.Contains(t, header.Get("Strict-Transport-Security"), "max-age=")
}

func TestInviteOwnerPrintsTheCodeAlone(t *testing.T) {
	t.Parallel()
	environment := map[string]string{"DATABASE_URL": servertest.NewDatabase(t)}
	var output bytes.Buffer

	require.NoError(t, runCommand(t.Context(), []string{"invite-owner", "--email", "owner@example.com"}, environment, &output))

	assert.Regexp(t, `^[A-Z2-9]{4}-[A-Z2-9]{4}-[A-Z2-9]{4}\n$`, output.String())
}

func TestUnknownCommandPrintsTheUsage(t *testing.T) {
	t.Parallel()
	assert.ErrorIs(t, runCommand(t.Context(), []string{"start"}, nil, io.Discard), errUsage)
}
