package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tallyline/server/internal/apitest"
)

// deletedMetricFixture is an account in which metric, with entry and chart, was deleted at minute 5.
type deletedMetricFixture struct {
	server               *apitest.Server
	user                 *apitest.Client
	metric, entry, chart apitest.Record
	cursorAfterDeletion  string
}

func startWithDeletedMetric(t *testing.T) deletedMetricFixture {
	t.Helper()
	server, user := startWithUser(t)
	metric := apitest.NewMetric()
	entry, chart := apitest.NewEntry(metric), apitest.NewChartConfig(metric)
	cursor := user.SyncSince(user.SaveRecords(metric, entry, chart), metric.DeleteAt(5)).Cursor
	return deletedMetricFixture{server, user, metric, entry, chart, cursor}
}

func (f deletedMetricFixture) runErasureAfterDays(dayCount int) {
	f.server.ExecuteSQL("UPDATE metrics SET stored_at = ?", time.Now().AddDate(0, 0, -dayCount))
	f.server.RunJob("erase_hidden_records")
}

func TestSyncHidesChildrenOfDeletedMetric(t *testing.T) {
	fixture := startWithDeletedMetric(t)

	assertRecords(t, fixture.user.SyncAll(), fixture.metric.DeleteAt(5))
}

func TestRestoreHidesChildrenOfDeletedMetric(t *testing.T) {
	fixture := startWithDeletedMetric(t)

	assert.Empty(t, fixture.user.RestoreRecords().ListRecords())
}

func TestCombinedChartOutlivesDeletedMetric(t *testing.T) {
	fixture := startWithDeletedMetric(t)
	combinedChart := apitest.NewCombinedChartConfig(fixture.metric, apitest.NewMetric())

	fixture.user.SyncAll(combinedChart)

	assertRecords(t, fixture.user.RestoreRecords(), combinedChart)
}

func TestRevivalSendsChildrenToDeletingDevice(t *testing.T) {
	fixture := startWithDeletedMetric(t)

	fixture.user.SyncAll(fixture.metric.UpdateAt(6))

	download := fixture.user.SyncSince(fixture.cursorAfterDeletion)
	assertRecords(t, download, fixture.metric.UpdateAt(6), fixture.entry, fixture.chart)
}

func TestRevivalIncludesEntryUploadedWhileDeleted(t *testing.T) {
	fixture := startWithDeletedMetric(t)
	lateEntry := apitest.NewEntry(fixture.metric)
	fixture.user.SyncAll(lateEntry)

	download := fixture.user.SyncAll(fixture.metric.UpdateAt(6))

	assert.Contains(t, download.ListRecords(), lateEntry)
}

func TestRejectedMetricDeletionReturnsChildren(t *testing.T) {
	_, user := startWithUser(t)
	metric, otherMetric := apitest.NewMetric().UpdateAt(6), apitest.NewMetric()
	entry, chart := apitest.NewEntry(metric), apitest.NewChartConfig(metric)
	cursor := user.SaveRecords(metric, entry, chart, otherMetric, apitest.NewEntry(otherMetric))

	assertRecords(t, user.SyncSince(cursor, metric.DeleteAt(5)), metric, entry, chart)
}

func TestSaveErasesHiddenChildren(t *testing.T) {
	fixture := startWithDeletedMetric(t)

	fixture.user.SaveRecords()

	assert.Zero(t, fixture.server.CountRows("entries"))
	assert.Zero(t, fixture.server.CountRows("chart_configs"))
}

func TestErasureKeepsChildrenFor30Days(t *testing.T) {
	fixture := startWithDeletedMetric(t)

	fixture.runErasureAfterDays(29)

	download := fixture.user.SyncSince(fixture.cursorAfterDeletion, fixture.metric.UpdateAt(6))
	assertRecords(t, download, fixture.entry, fixture.chart)
}

func TestErasureRemovesChildrenAfter30Days(t *testing.T) {
	fixture := startWithDeletedMetric(t)

	fixture.runErasureAfterDays(31)

	assert.Zero(t, fixture.server.CountRows("entries"))
	assert.Zero(t, fixture.server.CountRows("chart_configs"))
}

func TestErasureKeepsTombstonesAndLiveMetrics(t *testing.T) {
	fixture := startWithDeletedMetric(t)
	liveMetric := apitest.NewMetric()
	liveEntry, entryTombstone := apitest.NewEntry(liveMetric), apitest.NewEntry(fixture.metric).DeleteAt(1)
	fixture.user.SyncAll(liveMetric, liveEntry, entryTombstone)

	fixture.runErasureAfterDays(31)

	assertRecords(t, fixture.user.SyncAll(), liveMetric, liveEntry, entryTombstone, fixture.metric.DeleteAt(5))
}

func TestErasureExpiresCursors(t *testing.T) {
	fixture := startWithDeletedMetric(t)

	fixture.runErasureAfterDays(31)

	fixture.user.PostSync(fixture.cursorAfterDeletion).RequireError(http.StatusConflict, "cursor_expired")
}

func TestRepeatedErasureKeepsCursors(t *testing.T) {
	fixture := startWithDeletedMetric(t)
	fixture.runErasureAfterDays(31)
	cursor := fixture.user.SyncAll().Cursor

	fixture.runErasureAfterDays(32)

	fixture.user.PostSync(cursor).RequireStatus(http.StatusOK)
}
