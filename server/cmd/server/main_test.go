package main

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/testdb"
)

func TestServerServesHTTPSFromEnvironment(t *testing.T) {
	t.Parallel()

	process := startProcess(t, testdb.CreateDatabase(t))

	assert.Equal(t, "https://"+process.GetAddress(), process.URL)
	process.NewClient("").Get("/healthz").RequireStatus(http.StatusOK)
}

func TestServerExitsWithZeroOnSIGTERM(t *testing.T) {
	t.Parallel()
	process := startProcess(t, testdb.CreateDatabase(t))

	require.NoError(t, process.command.Process.Signal(syscall.SIGTERM))

	assert.NoError(t, process.command.Wait())
}

func TestUnreachableDatabaseIsReportedInOneLine(t *testing.T) {
	t.Parallel()
	emptySocketDirectory := t.TempDir()
	command, _ := buildCommand(t, "postgres:///tallyline?host="+emptySocketDirectory)

	output, err := command.CombinedOutput()

	require.EqualError(t, err, "exit status 1")
	assert.Regexp(t, `^.*DATABASE_URL.*\n$`, string(output))
}
