package httpapi_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/apitest"
)

type object = apitest.Object

// startWithUser marks the test as parallel, starts a server and registers one user.
func startWithUser(t *testing.T, overrides ...apitest.Override) (*apitest.Server, *apitest.Client) {
	t.Helper()
	t.Parallel()
	server := apitest.StartServer(t, overrides...)
	return server, server.RegisterUser()
}

// assertRecords compares every field of every record, in any order.
func assertRecords(t *testing.T, download apitest.Download, expected ...apitest.Record) {
	t.Helper()
	assert.ElementsMatch(t, expected, download.ListRecords())
}

func listTables(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	require.Contains(t, tables, "entries")
	return slices.DeleteFunc(tables, func(table string) bool { return table == "goose_db_version" })
}
