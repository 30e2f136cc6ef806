// Package servertest runs the whole server in-process for tests, each on its own PostgreSQL
// database, with a controllable clock and a recording mailer.
package servertest

import (
	"bytes"
	"log/slog"
	"net"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"sitehour/server/internal/application"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
	"sitehour/server/internal/httpserver"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/outbox"
	"sitehour/server/internal/platform"
	"sitehour/server/internal/push"
)

// The clock of a new server is frozen at StartTime, a Thursday, 11:00 in the fixtures' Berlin.
const (
	StartTime               = "2027-01-14T10:00:00Z"
	Today     calendar.Date = "2027-01-14"
	ThisWeek  calendar.Date = "2027-01-11"
	LastWeek  calendar.Date = "2027-01-04"
)

const connectionCount = 4

// Server is one test's server.
type Server struct {
	*platform.Dependencies
	App         *fiber.App
	Mailbox     *Mailbox
	Registry    *outbox.Registry
	DatabaseURL string

	t          testing.TB
	now        atomic.Pointer[time.Time]
	queryCount atomic.Int64
	log        logBuffer
}

// New returns a server on an empty, migrated database.
func New(t testing.TB) *Server {
	t.Helper()
	return NewReplica(t, NewDatabase(t))
}

// NewReplica returns a server on the existing database at databaseURL.
func NewReplica(t testing.TB, databaseURL string) *Server {
	t.Helper()
	server := &Server{t: t, Mailbox: &Mailbox{}, DatabaseURL: databaseURL}
	server.SetNow(StartTime)
	now := func() time.Time { return *server.now.Load() }

	db, err := database.Open(databaseURL, connectionCount, now)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	db.Logger = queryCounter{Interface: db.Logger, count: &server.queryCount}

	logger := slog.New(slog.NewJSONHandler(&server.log, nil))
	server.Dependencies = &platform.Dependencies{
		DB:            db,
		Now:           now,
		Logger:        logger,
		Hub:           live.NewHub(databaseURL, logger),
		Mailer:        server.Mailbox,
		PushGateway:   push.NewGateway(db, "", 0),
		JWTSecret:     []byte("a test secret of at least 32 bytes"),
		BcryptCost:    bcrypt.MinCost,
		PublicURL:     "https://sitehour.test",
		FileDirectory: t.TempDir(),
	}
	server.Registry = application.NewJobRegistry(server.Dependencies)
	server.App, err = httpserver.New(server.Dependencies, httpserver.Options{})
	require.NoError(t, err)
	return server
}

// ReportTo makes the server's helpers fail subtest until it ends. Subtests that share a server
// must not run in parallel.
func (s *Server) ReportTo(subtest testing.TB) {
	parent := s.t
	s.t = subtest
	subtest.Cleanup(func() { s.t = parent })
}

// SetNow moves the server's clock to an RFC 3339 instant.
func (s *Server) SetNow(instant string) {
	s.t.Helper()
	parsed, err := time.Parse(time.RFC3339, instant)
	require.NoError(s.t, err)
	s.now.Store(new(parsed.UTC()))
}

// Advance moves the server's clock forward.
func (s *Server) Advance(duration time.Duration) {
	s.now.Store(new(s.Now().Add(duration)))
}

// Listen serves on a free loopback port until the test ends, and returns host:port.
func (s *Server) Listen() string {
	s.t.Helper()
	listener, err := new(net.ListenConfig).Listen(s.t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	go func() { _ = s.App.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	s.t.Cleanup(func() { _ = s.App.ShutdownWithTimeout(time.Second) })
	return listener.Addr().String()
}

// DeliverOutbox runs each unfinished outbox message once, without Redis, and returns the errors.
func (s *Server) DeliverOutbox() []error {
	s.t.Helper()
	var messages []model.OutboxMessage
	require.NoError(s.t, s.DB.Where("finished_at IS NULL").Order("id").Find(&messages).Error)
	var failures []error
	for _, message := range messages {
		if err := s.Registry.Deliver(s.t.Context(), message.ID); err != nil {
			failures = append(failures, err)
		}
	}
	return failures
}

// RunPeriodicJobs runs each periodic job once.
func (s *Server) RunPeriodicJobs() {
	s.t.Helper()
	for _, job := range s.Registry.PeriodicJobs {
		require.NoError(s.t, job.Run(s.t.Context()), job.Name)
	}
}

// Insert stores rows, each a pointer to a model or to a slice of models.
func (s *Server) Insert(rows ...any) {
	s.t.Helper()
	for _, row := range rows {
		require.NoError(s.t, s.DB.Create(row).Error)
	}
}

// Exec runs a statement.
func (s *Server) Exec(statement string, args ...any) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Exec(statement, args...).Error)
}

// CountRows returns the number of rows of table that match condition.
func (s *Server) CountRows(table, condition string, args ...any) int {
	s.t.Helper()
	var count int64
	require.NoError(s.t, s.DB.Table(table).Where(gorm.Expr(condition, args...)).Count(&count).Error)
	return int(count)
}

// CountQueries returns how many statements action runs, BEGIN and COMMIT aside.
func (s *Server) CountQueries(action func()) int {
	before := s.queryCount.Load()
	action()
	return int(s.queryCount.Load() - before)
}

// DumpTables returns the text of every row, by table.
func (s *Server) DumpTables() map[string]string {
	s.t.Helper()
	var rows []struct{ Name, Content string }
	require.NoError(s.t, s.DB.Raw(`
		SELECT tablename AS name,
			query_to_xml(format('SELECT r::text FROM %I r ORDER BY 1', tablename), false, true, '') AS content
		FROM pg_tables WHERE schemaname = 'public'`).Scan(&rows).Error)
	dump := map[string]string{}
	for _, row := range rows {
		dump[row.Name] = row.Content
	}
	return dump
}

// GetLog returns everything that the server has logged.
func (s *Server) GetLog() string {
	s.log.mutex.Lock()
	defer s.log.mutex.Unlock()
	return s.log.buffer.String()
}

// WaitForLog returns once the server has logged text.
func (s *Server) WaitForLog(text string) {
	s.t.Helper()
	hasText := func() bool { return strings.Contains(s.GetLog(), text) }
	require.Eventually(s.t, hasText, 30*time.Second, 20*time.Millisecond, "the log lacks %q", text)
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (l *logBuffer) Write(data []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.Write(data)
}
