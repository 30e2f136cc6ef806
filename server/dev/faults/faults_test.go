//go:build faults

// Package faults_test runs two production replicas under writes while it breaks what they depend
// on. It starts its own PostgreSQL, Redis and SMTP servers on loopback.
package faults_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/dev/replica"
	"sitehour/server/internal/database"
	"sitehour/server/internal/servertest"
)

const (
	writerCount = 8
	// progressWriteCount is enough for every writer to finish a week.
	progressWriteCount = 300
	recoveryTimeout    = 3 * time.Minute
	pollInterval       = 50 * time.Millisecond
)

type installation struct {
	t        *testing.T
	postgres *postgresCluster
	redis    *redisServer
	smtp     *smtpServer
	settings [2]replica.Settings
	replicas [2]*replica.Replica
	// fixtures stores the firm and reads the results; it takes no requests.
	fixtures   *servertest.Server
	writeCount atomic.Int64
}

func startInstallation(t *testing.T) *installation {
	system := &installation{t: t, postgres: startPostgres(t), redis: startRedis(t), smtp: startSMTP(t)}
	system.fixtures = servertest.NewReplica(t, system.postgres.url)
	system.fixtures.SetNow(time.Now().Format(time.RFC3339))
	_, err := database.Migrate(t.Context(), system.fixtures.DB)
	require.NoError(t, err)

	directory := t.TempDir()
	binaryPath, err := replica.Build(t.Context(), directory)
	require.NoError(t, err)
	for index := range system.replicas {
		address, _ := findFreeAddress(t)
		system.settings[index] = replica.Settings{
			BinaryPath: binaryPath, Directory: directory, Address: address, DatabaseURL: system.postgres.url,
			RedisURL: system.redis.url, SMTPURL: system.smtp.url, JWTSecret: string(system.fixtures.JWTSecret),
		}
		system.startReplica(index)
	}
	return system
}

func (i *installation) startReplica(index int) {
	var err error
	i.replicas[index], err = replica.Start(i.t.Context(), i.settings[index])
	require.NoError(i.t, err)
}

// waitForWrites returns once the replicas have acknowledged more writes.
func (i *installation) waitForWrites() {
	target := i.writeCount.Load() + progressWriteCount
	assert.Eventually(i.t, func() bool { return i.writeCount.Load() >= target }, retryTimeout, pollInterval, "writes have stopped")
}

// runWithWrites injects the fault while writers run, then checks what they were told is stored.
func runWithWrites(t *testing.T, injectFault func(system *installation)) {
	system := startInstallation(t)
	firm := system.fixtures.NewFirm()
	var writers []*writer
	for range writerCount {
		person := firm.AddPerson("Site Worker")
		firm.Assign(person, firm.Project)
		urls := []string{system.replicas[0].URL, system.replicas[1].URL}
		writers = append(writers, &writer{t: t, firm: firm, person: person, replicaURLs: urls, writeCount: &system.writeCount})
	}
	system.fixtures.Exec("UPDATE projects SET start_date = '2000-01-03'")
	system.fixtures.Exec("UPDATE assignments SET start_date = '2000-01-03'")

	var shouldStop atomic.Bool
	var group sync.WaitGroup
	for _, current := range writers {
		group.Go(func() { current.writeWeeks(&shouldStop) })
	}
	system.waitForWrites()
	injectFault(system)
	system.waitForWrites()
	shouldStop.Store(true)
	group.Wait()

	system.checkOutcome(writers)
}

func (i *installation) checkOutcome(writers []*writer) {
	t, count := i.t, i.fixtures.CountRows
	weekCount := 0
	for _, current := range writers {
		weekCount += current.approvedWeekCount
		assert.Equal(t, len(current.entryIDs), count("time_entries", "id IN ?", current.entryIDs), "acknowledged entries")
		assert.Equal(t, len(current.eventIDs), count("clock_events", "id IN ?", current.eventIDs), "acknowledged clock events")
	}
	assert.Equal(t, 5*weekCount, count("time_entries", "true"), "stored entries")
	assert.Equal(t, 5*weekCount, count("shifts", "worked_seconds = 8 * 3600"), "stored shifts")
	assert.Equal(t, weekCount, count("time_reports", "status = 'approved' AND total_hours = 40"), "approved reports")
	assert.Equal(t, weekCount, count("audit_events", "action = 'approved'"), "audit rows of approvals")
	assert.Equal(t, weekCount, count("notifications", "kind = 'report_approved'"), "notifications of approvals")
	assert.Equal(t, 1, count("project_totals", "used_hours = ? AND pending_hours = 0", 40*weekCount), "project totals")

	assert.EventuallyWithT(t, func(collect *assert.CollectT) {
		for _, current := range writers {
			for _, email := range current.invitedEmails {
				_, isDelivered := i.smtp.recipients.Load(email)
				require.True(collect, isDelivered, "no invite reached %s", email)
			}
		}
	}, recoveryTimeout, pollInterval)
	for _, running := range i.replicas {
		assert.Equal(t, http.StatusOK, running.GetReadiness(t.Context()))
	}
	t.Logf("%d writes acknowledged, %d weeks approved", i.writeCount.Load(), weekCount)
}

func TestKilledReplicaLosesNothing(t *testing.T) {
	runWithWrites(t, func(system *installation) {
		require.NoError(t, system.replicas[0].Stop(syscall.SIGKILL))
		system.waitForWrites()
		system.startReplica(0)
	})
}

func TestPostgresCrashLosesNothing(t *testing.T) {
	runWithWrites(t, func(system *installation) {
		system.postgres.crash()
		system.postgres.start()
	})
}

func TestStoppedRedisDelaysOnlyMail(t *testing.T) {
	runWithWrites(t, func(system *installation) {
		system.redis.kill()
		system.waitForWrites()
		system.redis.start()
	})
}

func TestStalledSMTPDelaysOnlyMail(t *testing.T) {
	runWithWrites(t, func(system *installation) {
		system.smtp.stall.Lock()
		defer system.smtp.stall.Unlock()
		hasTimedOut := func() bool { return system.fixtures.CountRows("accounts", "invite_failed_at IS NOT NULL") > 0 }
		assert.Eventually(t, hasTimedOut, retryTimeout, pollInterval, "no delivery has timed out")
		system.waitForWrites()
	})
}

func TestAbsentDatabaseGivesAQuick503(t *testing.T) {
	system := startInstallation(t)
	system.postgres.crash()
	defer system.postgres.start()

	for range 50 {
		startedAt := time.Now()
		assert.Equal(t, http.StatusServiceUnavailable, system.replicas[0].GetReadiness(t.Context()))
		assert.Less(t, time.Since(startedAt), time.Second)
	}
}
