package servertest

import (
	"context"
	"database/sql"
	"errors"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/database"
	"sitehour/server/migrations"
)

const defaultPostgresURL = "postgres://localhost/postgres"

type gooseMigrator struct{}

func (gooseMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (gooseMigrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	db, err := database.Open(template.URL(), connectionCount, database.Now)
	if err != nil {
		return err
	}
	_, err = database.Migrate(ctx, db)
	return errors.Join(err, database.Close(db))
}

// NewDatabase returns the URL of a migrated database that is dropped when the test passes.
func NewDatabase(t testing.TB) string {
	t.Helper()
	return pgtestdb.Custom(t, getPostgresConfig(t), gooseMigrator{}).URL()
}

// NewEmptyDatabase is NewDatabase without any migration.
func NewEmptyDatabase(t testing.TB) string {
	t.Helper()
	return pgtestdb.Custom(t, getPostgresConfig(t), pgtestdb.NoopMigrator{}).URL()
}

func getPostgresConfig(t testing.TB) pgtestdb.Config {
	t.Helper()
	postgresURL := os.Getenv("POSTGRES_URL")
	if postgresURL == "" {
		postgresURL = defaultPostgresURL
	}
	config, err := pgx.ParseConfig(postgresURL)
	require.NoError(t, err, "POSTGRES_URL is not a PostgreSQL connection URL")
	return pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      config.Host,
		Port:                      strconv.Itoa(int(config.Port)),
		User:                      config.User,
		Password:                  url.QueryEscape(config.Password),
		Database:                  config.Database,
		ForceTerminateConnections: true,
	}
}
