package main

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const connectTimeout = 10 * time.Second

// SQLSTATE codes.
const (
	invalidCatalogName = "3D000"
	duplicateDatabase  = "42P04"
	uniqueViolation    = "23505"
)

func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	connectionConfig.ConnectTimeout = connectTimeout
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err == nil {
		return connection.Close(ctx)
	}
	if !hasSQLState(err, invalidCatalogName) {
		return err
	}

	databaseName := connectionConfig.Database
	connectionConfig.Database = "postgres"
	connection, err = pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize())
	// Both codes mean that another dev server created the database first.
	if err != nil && !hasSQLState(err, duplicateDatabase, uniqueViolation) {
		return fmt.Errorf("create database name=%s: %w", databaseName, err)
	}
	return nil
}

func hasSQLState(err error, codes ...string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(codes, postgresError.Code)
}
