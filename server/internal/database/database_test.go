package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"tallyline/server/internal/database"
	"tallyline/server/internal/testdb"
)

func TestConcurrentMigrationsSucceed(t *testing.T) {
	t.Parallel()
	databaseURL := testdb.CreateDatabase(t)

	var group errgroup.Group
	for range 2 {
		db := testdb.OpenDatabase(t, databaseURL)
		group.Go(func() error { return database.Migrate(t.Context(), db) })
	}

	assert.NoError(t, group.Wait())
}

func TestModelsMatchMigratedColumns(t *testing.T) {
	t.Parallel()
	db := testdb.OpenDatabase(t, testdb.CreateDatabase(t))
	require.NoError(t, database.Migrate(t.Context(), db))
	modelsByTable := map[string]any{
		"users": &database.User{}, "tokens": &database.Token{}, "reset_codes": &database.ResetCode{},
		"backups": &database.Backup{}, "workbooks": &database.Workbook{},
		"metrics": &database.Record{}, "entries": &database.Record{}, "chart_configs": &database.Record{},
	}

	for table, model := range modelsByTable {
		statement := gorm.Statement{DB: db}
		require.NoError(t, statement.Parse(model))
		var columns []string
		require.NoError(t, db.Table("information_schema.columns").
			Where("table_schema = current_schema() AND table_name = ?", table).Pluck("column_name", &columns).Error)

		assert.ElementsMatch(t, columns, statement.Schema.DBNames, table)
	}
}
