package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/apitest"
)

func TestNewAccountHasNoBackup(t *testing.T) {
	_, user := startWithUser(t)

	download := user.RestoreRecords()

	assert.Empty(t, download.ListRecords())
	assert.Empty(t, download.SavedAt)
}

func TestRestoreReturnsSavedRecordsOnAnotherDevice(t *testing.T) {
	server, user := startWithUser(t)
	metric := apitest.NewMetric()
	entry, chart := apitest.NewEntry(metric), apitest.NewChartConfig(metric)

	user.SaveRecords(metric, entry, chart)

	assertRecords(t, server.LoginUser(user.Email).RestoreRecords(), metric, entry, chart)
}

func TestRestoreOmitsTombstones(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()

	user.SaveRecords(metric, apitest.NewEntry(metric).DeleteAt(1))

	assertRecords(t, user.RestoreRecords(), metric)
}

func TestSaveSetsSavedAtInISOStringForm(t *testing.T) {
	_, user := startWithUser(t)

	user.SaveRecords(apitest.NewMetric())

	savedAt, err := time.Parse(apitest.TimestampLayout, user.GetSummary().SavedAt)
	require.NoError(t, err)
	assert.WithinDuration(t, time.Now(), savedAt, time.Minute)
}

func TestSaveOverwritesNewerRecord(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()
	user.SaveRecords(metric.UpdateAt(5))

	user.SaveRecords(metric)

	assertRecords(t, user.RestoreRecords(), metric)
}

func TestSaveRevivesDeletedRecord(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()
	user.SyncAll(metric.DeleteAt(5))

	user.SaveRecords(metric)

	assertRecords(t, user.SyncAll(), metric)
}

func TestSaveRemovesAbsentRecordsWithoutTombstones(t *testing.T) {
	_, user := startWithUser(t)
	retained, absent := apitest.NewMetric(), apitest.NewMetric()
	user.SaveRecords(retained, absent, apitest.NewEntry(retained), apitest.NewChartConfig(retained))

	user.SaveRecords(retained)

	assertRecords(t, user.SyncAll(), retained)
}

func TestSaveAddsTombstonesToEarlierOnes(t *testing.T) {
	_, user := startWithUser(t)
	earlier, later := apitest.NewMetric().DeleteAt(1), apitest.NewMetric().DeleteAt(2)
	user.SyncAll(earlier)

	user.SaveRecords(later)

	assertRecords(t, user.SyncAll(), earlier, later)
}

func TestSaveKeepsNewerOfTwoTombstones(t *testing.T) {
	_, user := startWithUser(t)
	first, second := apitest.NewMetric(), apitest.NewMetric()
	user.SyncAll(first.DeleteAt(5), second.DeleteAt(5))

	user.SaveRecords(first.DeleteAt(1), second.DeleteAt(9))

	assertRecords(t, user.SyncAll(), first.DeleteAt(5), second.DeleteAt(9))
}

func TestDeleteDataRemovesRecordsAndTombstones(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()
	user.SaveRecords(metric, apitest.NewEntry(metric), apitest.NewEntry(metric).DeleteAt(1), apitest.NewChartConfig(metric))

	user.DeleteData()

	assert.Empty(t, user.SyncAll().ListRecords())
}

func TestDeleteDataRemovesWorkbooks(t *testing.T) {
	server, user := startWithUser(t)
	user.UploadWorkbook("export.xlsx", "content")

	user.DeleteData()

	assert.Empty(t, user.ListWorkbooks())
	assert.Empty(t, server.ListWorkbookFiles())
}

func TestDeleteDataResetsSummary(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()
	user.SaveRecords(metric, apitest.NewEntry(metric))

	user.DeleteData()

	summary := user.GetSummary()
	assert.Equal(t, apitest.Summary{Cursor: summary.Cursor}, summary)
}

func TestSummaryCountsOnlyRestorableRecords(t *testing.T) {
	_, user := startWithUser(t)
	metric, deletedMetric := apitest.NewMetric(), apitest.NewMetric().DeleteAt(1)

	user.SaveRecords(metric, apitest.NewEntry(metric), apitest.NewEntry(metric), apitest.NewEntry(metric).DeleteAt(1),
		deletedMetric, apitest.NewEntry(deletedMetric))

	summary := user.GetSummary()
	assert.Equal(t, 1, summary.MetricCount)
	assert.Equal(t, 2, summary.EntryCount)
}
