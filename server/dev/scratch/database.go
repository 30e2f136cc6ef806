// Package scratch creates and drops the databases of development tools, on the PostgreSQL server
// at POSTGRES_URL.
package scratch

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"

	"github.com/jackc/pgx/v5"

	"sitehour/server/internal/database"
)

const defaultPostgresURL = "postgres://localhost/postgres"

// EnsureDatabase creates the database called name unless it exists, migrates it and returns its URL.
func EnsureDatabase(ctx context.Context, name string) (databaseURL string, isNew bool, err error) {
	err = withServer(ctx, func(connection *pgx.Conn, serverURL *url.URL) error {
		serverURL.Path = "/" + name
		databaseURL = serverURL.String()
		err := connection.QueryRow(ctx, "SELECT NOT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&isNew)
		if err != nil || !isNew {
			return err
		}
		if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
			return fmt.Errorf("create database %s (the user in POSTGRES_URL needs CREATEDB): %w", name, err)
		}
		return nil
	})
	if err != nil {
		return "", false, err
	}

	const connectionCount = 2
	db, err := database.Open(databaseURL, connectionCount, database.Now)
	if err != nil {
		return "", false, err
	}
	_, err = database.Migrate(ctx, db)
	return databaseURL, isNew, errors.Join(err, database.Close(db))
}

// DropDatabase drops the database called name if it exists.
func DropDatabase(ctx context.Context, name string) error {
	return withServer(ctx, func(connection *pgx.Conn, _ *url.URL) error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

func withServer(ctx context.Context, work func(connection *pgx.Conn, serverURL *url.URL) error) error {
	postgresURL := os.Getenv("POSTGRES_URL")
	if postgresURL == "" {
		postgresURL = defaultPostgresURL
	}
	serverURL, err := url.Parse(postgresURL)
	if err != nil {
		return errors.New("POSTGRES_URL is not a URL such as postgres://USER:PASSWORD@localhost:5432/postgres")
	}
	connection, err := pgx.Connect(ctx, postgresURL)
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL at %s.\n"+
			"Start it, or set POSTGRES_URL=postgres://USER:PASSWORD@HOST:5432/postgres.\nCause: %w", serverURL.Redacted(), err)
	}
	return errors.Join(work(connection, serverURL), connection.Close(ctx))
}
