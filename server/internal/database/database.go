// Package database connects to PostgreSQL, applies the migrations and defines the GORM models.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"tallyline/server/migrations"
)

const (
	connectTimeout        = 10 * time.Second
	maxOpenConnections    = 10
	maxConnectionIdleTime = time.Minute
)

// Open returns a connection pool for databaseURL, after checking that the database answers.
func Open(ctx context.Context, databaseURL string) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	// This mode plans each query for its arguments. The generic plan of a prepared statement can neither
	// use a partial index nor hash a large array parameter.
	connectionConfig.DefaultQueryExecMode = pgx.QueryExecModeCacheDescribe
	connectionConfig.ConnectTimeout = connectTimeout

	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxOpenConnections)
	pool.SetMaxIdleConns(maxOpenConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard, // The default logger prints query arguments.
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
}

// Close closes the connection pool of db. It ignores errors, which come only from connections that are
// already broken.
func Close(db *gorm.DB) {
	if pool, err := db.DB(); err == nil {
		pool.Close()
	}
}

// Migrate applies the pending migrations under an advisory lock, so instances can start together.
func Migrate(ctx context.Context, db *gorm.DB) error {
	const lockRetrySeconds, maxLockRetryCount = 1, 300
	pool, err := db.DB()
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetrySeconds, maxLockRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
