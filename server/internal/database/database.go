// Package database opens PostgreSQL, migrates it and classifies its errors.
package database

import (
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout = 2 * time.Second
	// insertBatchSize keeps a multi-row insert below PostgreSQL's 65,535 parameters.
	insertBatchSize = 1000
)

// Open connects to databaseURL with a pool of connectionCount. GORM takes timestamps from now.
func Open(databaseURL string, connectionCount int, now func() time.Time) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The parse error can quote the password.
		return nil, errors.New("DATABASE_URL is not a PostgreSQL connection URL")
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = connectTimeout
	}
	config.RuntimeParams["timezone"] = "UTC"
	// JIT compilation and the start of parallel workers take longer than the queries of this server.
	config.RuntimeParams["jit"] = "off"
	config.RuntimeParams["max_parallel_workers_per_gather"] = "0"
	// The default of 4 describes rotating disks. It makes PostgreSQL read and sort a whole table for a
	// page that an index already holds in order.
	config.RuntimeParams["random_page_cost"] = "1.1"

	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(registerTypes))
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints bound values, which include personal data.
		Logger:                 logger.Discard,
		NowFunc:                now,
		SkipDefaultTransaction: true,
		CreateBatchSize:        insertBatchSize,
		// A batched insert inside a transaction would otherwise cost a savepoint.
		DisableNestedTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at %s:%d: %w", config.Host, config.Port, err)
	}
	return db, nil
}

// Close closes the pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Now returns the current time in UTC, cut to the microseconds that PostgreSQL stores.
func Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
