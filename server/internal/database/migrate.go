package database

import (
	"context"
	"errors"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"

	"sitehour/server/migrations"
)

// ErrSchemaBehind reports that migrations are pending.
var ErrSchemaBehind = errors.New("the database schema is behind: run `sitehour migrate`")

// NewMigrator returns a goose provider that applies the embedded migrations under a lock.
func NewMigrator(db *gorm.DB) (*goose.Provider, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 600))
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
}

// Migrate applies the pending migrations and returns how many there were.
func Migrate(ctx context.Context, db *gorm.DB) (int, error) {
	migrator, err := NewMigrator(db)
	if err != nil {
		return 0, err
	}
	results, err := migrator.Up(ctx)
	return len(results), err
}

// CheckSchema returns ErrSchemaBehind when migrations are pending.
func CheckSchema(ctx context.Context, db *gorm.DB) error {
	migrator, err := NewMigrator(db)
	if err != nil {
		return err
	}
	hasPending, err := migrator.HasPending(ctx)
	if err == nil && hasPending {
		return ErrSchemaBehind
	}
	return err
}
