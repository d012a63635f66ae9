package jobs

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tallyline/server/internal/testdb"
)

func openTestDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	t.Parallel()
	return testdb.OpenDatabase(t, testdb.CreateDatabase(t))
}

// tryJob reports whether a job called name obtains its lock.
func tryJob(t *testing.T, db *gorm.DB, name string) (hasRun bool) {
	t.Helper()
	require.NoError(t, runWithLock(t.Context(), db, Job{Name: name, Run: func(context.Context) error {
		hasRun = true
		return nil
	}}))
	return hasRun
}

func TestRunningJobExcludesOnlyJobOfSameName(t *testing.T) {
	db := openTestDatabase(t)
	var hasRunByName map[string]bool

	require.NoError(t, runWithLock(t.Context(), db, Job{Name: "first", Run: func(context.Context) error {
		hasRunByName = map[string]bool{"first": tryJob(t, db, "first"), "second": tryJob(t, db, "second")}
		return nil
	}}))

	assert.Equal(t, map[string]bool{"first": false, "second": true}, hasRunByName)
}

func TestFailedJobReleasesLock(t *testing.T) {
	db := openTestDatabase(t)

	err := runWithLock(t.Context(), db, Job{Name: "first", Run: func(context.Context) error { return assert.AnError }})

	require.ErrorIs(t, err, assert.AnError)
	assert.True(t, tryJob(t, db, "first"))
}

func TestSchedulerRunsJobOnSchedule(t *testing.T) {
	db := openTestDatabase(t)
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Second)
	defer cancel()
	hasRun := false
	job := Job{Name: "first", Schedule: "@every 1s", Run: func(context.Context) error {
		hasRun = true
		cancel()
		return nil
	}}

	require.NoError(t, RunScheduler(ctx, db, slog.New(slog.DiscardHandler), []Job{job}))

	assert.True(t, hasRun)
}
