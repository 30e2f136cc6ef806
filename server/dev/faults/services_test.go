//go:build faults

package faults_test

import (
	"io"
	"net"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"sitehour/server/dev/replica"
)

func findFreeAddress(t *testing.T) (address, port string) {
	address, err := replica.FindFreeAddress(t.Context())
	require.NoError(t, err)
	_, port, err = net.SplitHostPort(address)
	require.NoError(t, err)
	return address, port
}

// postgresCluster is a throwaway PostgreSQL server with fsync on.
type postgresCluster struct {
	t         *testing.T
	url       string
	directory string
	port      string
	owner     *syscall.Credential
}

func startPostgres(t *testing.T) *postgresCluster {
	address, port := findFreeAddress(t)
	directory, err := os.MkdirTemp("", "sitehour-faults-")
	require.NoError(t, err)
	cluster := &postgresCluster{t: t, url: "postgres://postgres@" + address + "/postgres", directory: directory, port: port}

	// PostgreSQL refuses to run as root.
	if os.Geteuid() == 0 {
		nobody, err := user.Lookup("nobody")
		require.NoError(t, err)
		uid, err := strconv.ParseUint(nobody.Uid, 10, 31)
		require.NoError(t, err)
		cluster.owner = &syscall.Credential{Uid: uint32(uid), Gid: uint32(uid)}
		require.NoError(t, os.Chown(directory, int(uid), int(uid)))
	}
	cluster.run("initdb", "--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-sync")
	cluster.start()
	t.Cleanup(func() {
		cluster.crash()
		require.NoError(t, os.RemoveAll(directory))
	})
	return cluster
}

func (c *postgresCluster) start() {
	c.run("pg_ctl", "start", "--wait", "--log=server.log", "-o", "-h 127.0.0.1 -k '' -p "+c.port)
}

// crash stops the server without a checkpoint, so that the next start recovers from the log.
func (c *postgresCluster) crash() {
	c.run("pg_ctl", "stop", "--mode=immediate")
}

func (c *postgresCluster) run(program string, args ...string) {
	binaryDirectory, err := exec.Command("pg_config", "--bindir").Output()
	require.NoError(c.t, err, "pg_config must be on PATH")
	command := exec.Command(filepath.Join(strings.TrimSpace(string(binaryDirectory)), program), args...)
	command.Dir = c.directory
	command.Env = append(os.Environ(), "PGDATA="+filepath.Join(c.directory, "data"))
	command.SysProcAttr = &syscall.SysProcAttr{Credential: c.owner}
	output, err := command.CombinedOutput()
	require.NoError(c.t, err, "%s: %s", program, output)
}

// redisServer is a throwaway Redis that loses its data when it stops.
type redisServer struct {
	t       *testing.T
	url     string
	port    string
	command *exec.Cmd
}

func startRedis(t *testing.T) *redisServer {
	address, port := findFreeAddress(t)
	server := &redisServer{t: t, url: "redis://" + address, port: port}
	server.start()
	return server
}

func (r *redisServer) start() {
	r.command = exec.CommandContext(r.t.Context(), "redis-server", "--bind", "127.0.0.1", "--port", r.port, "--save", "")
	require.NoError(r.t, r.command.Start())
}

func (r *redisServer) kill() {
	require.NoError(r.t, r.command.Process.Kill())
	_ = r.command.Wait()
}

// smtpServer records recipients. While stall is locked it accepts connections and answers nothing.
type smtpServer struct {
	url        string
	stall      sync.RWMutex
	recipients sync.Map
}

func startSMTP(t *testing.T) *smtpServer {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	recorder := &smtpServer{url: "smtp://" + listener.Addr().String()}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		recorder.stall.RLock()
		defer recorder.stall.RUnlock()
		return &smtpSession{server: recorder}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = listener.Close() })
	return recorder
}

type smtpSession struct {
	server    *smtpServer
	recipient string
}

func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }
func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	_, err := io.Copy(io.Discard, content)
	s.server.recipients.Store(s.recipient, true)
	return err
}
