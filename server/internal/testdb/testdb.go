// Package testdb gives each test a PostgreSQL database of its own.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tallyline/server/internal/database"
)

// maxDatabaseCount keeps parallel tests on a machine with many cores below PostgreSQL's connection limit.
const maxDatabaseCount = 6

var databaseSemaphore = make(chan struct{}, maxDatabaseCount)

// CreateDatabase returns the URL of a new empty database, which is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	name, databaseURL := ReserveDatabase(t)
	ExecuteAsAdmin(t, "CREATE DATABASE "+name)
	return databaseURL
}

// ReserveDatabase returns the name and URL of a database that does not exist yet. If it exists when
// the test ends, it is dropped.
func ReserveDatabase(t testing.TB) (name, databaseURL string) {
	t.Helper()
	databaseSemaphore <- struct{}{}
	t.Cleanup(func() { <-databaseSemaphore })

	name = "tallyline_test_" + strings.ToLower(rand.Text())
	t.Cleanup(func() { ExecuteAsAdmin(t, "DROP DATABASE IF EXISTS "+name) })
	parsedURL, err := url.Parse(getAdminURL())
	require.NoError(t, err, "parse TEST_DATABASE_URL")
	parsedURL.Path = "/" + name
	return name, parsedURL.String()
}

// OpenDatabase returns a connection pool that is closed when the test ends.
func OpenDatabase(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })
	return db
}

// ExecuteAsAdmin runs statement in the database of TEST_DATABASE_URL.
func ExecuteAsAdmin(t testing.TB, statement string) {
	t.Helper()
	ctx := context.Background() // t.Context is already canceled during cleanup.
	connection, err := pgx.Connect(ctx, getAdminURL())
	require.NoError(t, err, "connect to PostgreSQL at TEST_DATABASE_URL")
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}

func getAdminURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres:///postgres")
}
