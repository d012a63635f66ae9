package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallyline/server/internal/apitest"
)

func TestSaveOverMetricLimitKeepsEarlierBackup(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()
	user.SaveRecords(metric)

	response := user.SendJSON(http.MethodPut, "/data", apitest.NewRecordSet(apitest.NewMetrics(201)...))

	assert.Contains(t, response.RequireError(http.StatusUnprocessableEntity, "limit_exceeded"), "200 metrics")
	assertRecords(t, user.RestoreRecords(), metric)
}

func TestSyncAppliesMetricLimitToMergedSet(t *testing.T) {
	server, user := startWithUser(t)
	cursor := user.SaveRecords(apitest.NewMetrics(200)...)

	user.PostSync(cursor, apitest.NewMetric()).RequireError(http.StatusUnprocessableEntity, "limit_exceeded")

	assert.Equal(t, 200, server.CountRows("metrics"))
}

func TestSyncAtMetricLimitCanReplaceMetric(t *testing.T) {
	_, user := startWithUser(t)
	metrics := apitest.NewMetrics(200)
	cursor := user.SaveRecords(metrics...)

	user.SyncSince(cursor, apitest.NewMetric(), metrics[0].DeleteAt(1))

	assert.Equal(t, 200, user.GetSummary().MetricCount)
}

func TestSyncRejectsEntryOverLimit(t *testing.T) {
	server, user := startWithUser(t)
	metric := apitest.NewMetric()
	cursor := user.SaveRecords(metric)
	server.ExecuteSQL("UPDATE backups SET entry_count = 249999")
	user.SyncSince(cursor, apitest.NewEntry(metric))

	response := user.PostSync(cursor, apitest.NewEntry(metric))

	assert.Contains(t, response.RequireError(http.StatusUnprocessableEntity, "limit_exceeded"), "250,000 entries")
}
