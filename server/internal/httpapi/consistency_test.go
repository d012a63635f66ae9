package httpapi_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/apitest"
)

func TestConcurrentSyncsLoseNothing(t *testing.T) {
	const deviceCount = 20
	server, user := startWithUser(t)
	clients := []*apitest.Client{user, server.StartPeer().NewClient(user.Token)}
	metric := apitest.NewMetric()
	cursor := user.SaveRecords(metric)

	entries := make([]apitest.Record, deviceCount)
	downloads := make([]apitest.Download, deviceCount)
	var syncs sync.WaitGroup
	for index := range deviceCount {
		entries[index] = apitest.NewEntry(metric)
		syncs.Go(func() {
			downloads[index] = clients[index%len(clients)].SyncSince(cursor, metric.UpdateAt(index+1), entries[index])
		})
	}
	syncs.Wait()

	restored := user.RestoreRecords()
	assertRecords(t, restored, append(entries, metric.UpdateAt(deviceCount))...)
	assert.Equal(t, deviceCount, user.GetSummary().EntryCount)
	for index, download := range downloads {
		deviceEntries := slices.Concat([]object{entries[index].Fields}, download.Entries, user.SyncSince(download.Cursor).Entries)
		assert.ElementsMatch(t, restored.Entries, deviceEntries, "device index=%d", index)
	}
}

func TestSummaryCountsMatchRestoreAfterRandomSyncs(t *testing.T) {
	_, user := startWithUser(t)
	var records []apitest.Record
	for _, metric := range apitest.NewMetrics(3) {
		records = append(records, metric, apitest.NewEntry(metric), apitest.NewEntry(metric), apitest.NewEntry(metric))
	}
	random := rand.New(rand.NewPCG(1, 2))

	for step := range 50 {
		var upload []apitest.Record
		for _, index := range random.Perm(len(records))[:3] {
			minute := step + random.IntN(10)
			versions := []apitest.Record{records[index].UpdateAt(minute), records[index].DeleteAt(minute)}
			upload = append(upload, versions[random.IntN(len(versions))])
		}
		user.SyncAll(upload...)

		summary, restored := user.GetSummary(), user.RestoreRecords()
		require.Len(t, restored.Metrics, summary.MetricCount, "step=%d", step)
		require.Len(t, restored.Entries, summary.EntryCount, "step=%d", step)
	}
}

func TestInterruptedSaveKeepsEarlierBackup(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()
	user.SaveRecords(metric, apitest.NewEntry(metric))
	expected := user.RestoreRecords()
	body := apitest.EncodeJSON(t, apitest.NewRecordSet(apitest.NewMetrics(100)...))

	request := user.StartSave(len(body))
	request.WriteBytes(body[:len(body)/2])
	require.NoError(t, request.Connection.CloseWrite())

	request.ReadResponse().RequireError(http.StatusBadRequest, "invalid_request")
	assert.Equal(t, expected, user.RestoreRecords())
}

func TestDatabaseFailureDuringSaveKeepsEarlierBackup(t *testing.T) {
	server, user := startWithUser(t)
	metric := apitest.NewMetric()
	user.SaveRecords(metric, apitest.NewEntry(metric))
	expected := user.RestoreRecords()
	// A save updates backups last, after it has deleted and copied the records.
	server.ExecuteSQL("ALTER TABLE backups ADD CHECK (false) NOT VALID")

	response := user.SendJSON(http.MethodPut, "/data", apitest.NewRecordSet(apitest.NewMetric()))

	response.RequireError(http.StatusInternalServerError, "internal_error")
	assert.Equal(t, expected, user.RestoreRecords())
}

func TestStalledUploadDoesNotBlockOtherDevice(t *testing.T) {
	_, user := startWithUser(t)
	user.StartSave(1000).WriteBytes([]byte(`{"metrics":[`))

	user.PostSync("", apitest.NewMetric()).RequireStatus(http.StatusOK)
}
