package httpapi_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/apitest"
	"tallyline/server/internal/app"
	"tallyline/server/internal/testdb"
	"tallyline/server/migrations"
)

// The fixture holds the rows and files that a release with schema version 3 stored for one account. If a
// test in this file fails, a change has made stored data unreadable: add a migration.
const (
	fixtureDirectory     = "testdata/schema_version_3"
	fixtureSchemaVersion = 3
	fixtureMasterKey     = "tallyline-development-master-key"
)

func readFixtureFile(t *testing.T, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join(fixtureDirectory, name))
	require.NoError(t, err)
	return content
}

func startWithStoredAccount(t *testing.T) *apitest.Client {
	t.Helper()
	t.Parallel()
	loadFixture := func(options *app.Options) {
		pool, err := testdb.OpenDatabase(t, options.Config.DatabaseURL).DB()
		require.NoError(t, err)
		provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
		require.NoError(t, err)
		_, err = provider.UpTo(t.Context(), fixtureSchemaVersion)
		require.NoError(t, err)
		_, err = pool.ExecContext(t.Context(), string(readFixtureFile(t, "rows.sql")))
		require.NoError(t, err)
		require.NoError(t, os.CopyFS(options.Config.WorkbookDirectory, os.DirFS(filepath.Join(fixtureDirectory, "workbooks"))))
	}
	return apitest.StartServer(t, loadFixture, useMasterKeys([]byte(fixtureMasterKey))).LoginUser("stored@example.com")
}

func TestStoredRecordsOpenAfterMigration(t *testing.T) {
	user := startWithStoredAccount(t)
	var expected apitest.Download
	require.NoError(t, json.Unmarshal(readFixtureFile(t, "records.json"), &expected))

	assertRecords(t, user.SyncAll(), expected.ListRecords()...)
}

func TestStoredWorkbookOpensAfterMigration(t *testing.T) {
	user := startWithStoredAccount(t)

	workbook := user.ListWorkbooks()[0]

	assert.Equal(t, "export.xlsx", workbook.Name)
	assert.Equal(t, "workbook content", string(user.Get("/workbooks/"+workbook.ID).Body))
}
