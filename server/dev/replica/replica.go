// Package replica builds the production binary and runs it as a child process on loopback, for the
// benchmark and the fault-injection test.
package replica

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"time"
)

const startTimeout = 30 * time.Second

// Settings are what differs between runs. Directory takes the uploads and the log.
type Settings struct {
	BinaryPath  string
	Directory   string
	Address     string
	DatabaseURL string
	RedisURL    string
	SMTPURL     string
	JWTSecret   string
}

// Replica is a running `sitehour serve`.
type Replica struct {
	URL     string
	Process *os.Process
}

// Build compiles the production binary into directory and returns its path.
func Build(ctx context.Context, directory string) (string, error) {
	binaryPath := filepath.Join(directory, "sitehour")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "sitehour/server/cmd/sitehour").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build the server: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// FindFreeAddress returns a loopback address on which nothing listens.
func FindFreeAddress(ctx context.Context) (string, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	return listener.Addr().String(), listener.Close()
}

// Start runs a replica and returns once it is ready. The end of ctx kills it.
func Start(ctx context.Context, settings Settings) (*Replica, error) {
	logPath := filepath.Join(settings.Directory, "server.log")
	logFile, err := os.OpenFile(logPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	if err != nil {
		return nil, err
	}
	defer func() { _ = logFile.Close() }()

	command := exec.CommandContext(ctx, settings.BinaryPath, "serve")
	command.Stdout, command.Stderr = logFile, logFile
	command.Env = append(os.Environ(),
		"DATABASE_URL="+settings.DatabaseURL,
		"REDIS_URL="+settings.RedisURL,
		"SMTP_URL="+settings.SMTPURL,
		"JWT_SECRET="+settings.JWTSecret,
		"MAIL_FROM=sitehour@example.com",
		"PUBLIC_URL=http://"+settings.Address,
		"FILE_DIRECTORY="+filepath.Join(settings.Directory, "files"),
		"LISTEN_ADDRESS="+settings.Address,
		"PUSH_RELAY_URL=", "TLS_CERT_FILE=", "TLS_KEY_FILE=",
	)
	if err := command.Start(); err != nil {
		return nil, err
	}

	started := &Replica{URL: "http://" + settings.Address, Process: command.Process}
	for deadline := time.Now().Add(startTimeout); time.Now().Before(deadline); time.Sleep(50 * time.Millisecond) {
		if started.GetReadiness(ctx) == http.StatusOK {
			return started, nil
		}
	}
	log, _ := os.ReadFile(logPath)
	return nil, errors.Join(fmt.Errorf("the server was not ready within %s:\n%s", startTimeout, log), started.Stop(syscall.SIGKILL))
}

// GetReadiness returns the status of GET /readyz, or 0 when there is no answer.
func (r *Replica) GetReadiness(ctx context.Context) int {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, r.URL+"/readyz", nil)
	if err != nil {
		return 0
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0
	}
	_ = response.Body.Close()
	return response.StatusCode
}

// Stop sends signal and waits for the process to exit.
func (r *Replica) Stop(signal os.Signal) error {
	if err := r.Process.Signal(signal); err != nil {
		return err
	}
	_, err := r.Process.Wait()
	return err
}
