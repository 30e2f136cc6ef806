package migrations_test

import (
	"errors"
	"io/fs"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/auth"
	"sitehour/server/internal/database"
	"sitehour/server/internal/servertest"
)

// Ids of rows in testdata.
const (
	reportID  = "00000000-0000-4000-8000-000000000008"
	sessionID = "00000000-0000-4000-8000-000000000011"
)

// storedRow is a row as JSON, with the columns that its table had when it was inserted.
type storedRow struct {
	Table   string
	Content string
}

// fillAndUpgrade applies one migration at a time, and after NUMBER_NAME.sql inserts
// testdata/NAME.sql if there is one. It returns every row as it was after each step.
func fillAndUpgrade(t *testing.T) (*servertest.Server, map[storedRow]bool) {
	server := servertest.NewReplica(t, servertest.NewEmptyDatabase(t))
	migrator, err := database.NewMigrator(server.DB)
	require.NoError(t, err)

	rows := map[storedRow]bool{}
	for _, source := range migrator.ListSources() {
		_, err := migrator.UpByOne(t.Context())
		require.NoError(t, err)
		_, name, _ := strings.Cut(source.Path, "_")
		statements, err := os.ReadFile("testdata/" + name)
		if errors.Is(err, fs.ErrNotExist) {
			continue
		}
		require.NoError(t, err)
		server.Exec(string(statements))
		collectRows(t, server, rows)
	}
	return server, rows
}

func collectRows(t *testing.T, server *servertest.Server, rows map[storedRow]bool) {
	for table := range server.DumpTables() {
		var contents []string
		require.NoError(t, server.DB.Table(table+" stored").Select("to_jsonb(stored)::text").Scan(&contents).Error)
		for _, content := range contents {
			rows[storedRow{Table: table, Content: content}] = true
		}
	}
}

func TestUpgradeFromTheFirstMigrationKeepsEveryValue(t *testing.T) {
	t.Parallel()
	server, rows := fillAndUpgrade(t)

	require.NotEmpty(t, rows)
	for row := range rows {
		assert.NotZero(t, server.CountRows(row.Table+" stored", "to_jsonb(stored) @> ?::jsonb", row.Content), "%s lost %s", row.Table, row.Content)
	}
}

func TestSessionFromTheFirstMigrationReadsItsHoursAfterTheUpgrade(t *testing.T) {
	t.Parallel()
	server, _ := fillAndUpgrade(t)
	tokens, err := auth.IssueTokens(server.Dependencies, uuid.MustParse(sessionID), 4)
	require.NoError(t, err)

	report := servertest.Decode[api.TimeReport](server.WithToken(tokens.AccessToken).Get("/time-reports/"+reportID), http.StatusOK)

	assert.Equal(t, "7.25", report.TotalHours.String())
}

func TestTheUpgradeCountsTheStoredTasksAndLeave(t *testing.T) {
	t.Parallel()
	server, _ := fillAndUpgrade(t)

	assert.Equal(t, 1, server.CountRows("task_counts", "in_progress = 1 AND percent_sum = 60"))
	assert.Equal(t, 1, server.CountRows("leave_request_counts", "status = 'pending' AND request_count = 1"))
}

func TestTheUpgradeFindsEarlierInactivePeriodsInTheChangeHistory(t *testing.T) {
	t.Parallel()
	server, _ := fillAndUpgrade(t)

	assert.Equal(t, 1, server.CountRows("employee_inactive_periods", "deactivated_on = '2026-11-06' AND reactivated_on = '2026-11-23'"))
}
