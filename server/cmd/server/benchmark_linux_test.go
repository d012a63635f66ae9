package main

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyline/server/internal/apitest"
	"tallyline/server/internal/testdb"
)

// These benchmarks call a server process over HTTPS. Each alternates the operations that it compares,
// reports medians, and fails if a target is missed. They need Linux for the process's peak memory.

const (
	maxSaveToCopyRatio       = 4.0
	maxRestoreToSaveRatio    = 1.0
	maxPeakMemoryMegabytes   = 400.0
	maxLargeToSmallSyncRatio = 2.0
)

var restoreRequest = apitest.Request{Method: http.MethodGet, Path: "/data"}

func BenchmarkSaveAndRestore100000Entries(b *testing.B) {
	databaseURL := testdb.CreateDatabase(b)
	process := startProcess(b, databaseURL)
	saveRequest := buildRequest(b, http.MethodPut, "/data", apitest.NewRecordSet(generateRecords(100_000)...))
	sendRequest(process.RegisterUser(), saveRequest)
	baseline := newCopyBaseline(b, databaseURL)

	samples := durationSamples{}
	for b.Loop() {
		user := process.RegisterUser()
		samples.measureOperation("copy", baseline.copyRows)
		samples.measureOperation("save", func() { sendRequest(user, saveRequest) })
		samples.measureOperation("restore", func() { sendRequest(user, restoreRequest) })
		samples.measureOperation("overwrite", func() { sendRequest(user, saveRequest) })
		baseline.truncateTable()
	}

	samples.reportMedians(b)
	reportWithTarget(b, samples.computeRatio("save", "copy"), "save/copy", maxSaveToCopyRatio)
	reportWithTarget(b, samples.computeRatio("overwrite", "copy"), "overwrite/copy", maxSaveToCopyRatio)
	reportWithTarget(b, samples.computeRatio("restore", "save"), "restore/save", maxRestoreToSaveRatio)
	reportWithTarget(b, readPeakMemoryMegabytes(b, process), "peak-MB", maxPeakMemoryMegabytes)
}

func BenchmarkSyncOneEntry(b *testing.B) {
	const syncsPerIteration = 50
	process := startProcess(b, testdb.CreateDatabase(b))
	syncSmallAccount := prepareOneEntrySync(b, process.RegisterUser(), 100)
	syncLargeAccount := prepareOneEntrySync(b, process.RegisterUser(), 100_000)

	samples := durationSamples{}
	for b.Loop() {
		for range syncsPerIteration {
			samples.measureOperation("small", syncSmallAccount)
			samples.measureOperation("large", syncLargeAccount)
		}
	}

	samples.reportMedians(b)
	reportWithTarget(b, samples.computeRatio("large", "small"), "large/small", maxLargeToSmallSyncRatio)
}

func BenchmarkLargestAccount(b *testing.B) {
	process := startProcess(b, testdb.CreateDatabase(b))
	recordSet := apitest.NewRecordSet(generateRecords(250_000)...)
	saveRequest := buildRequest(b, http.MethodPut, "/data", recordSet)
	fullSyncRequest := buildRequest(b, http.MethodPost, "/sync", recordSet)

	samples := durationSamples{}
	for b.Loop() {
		user := process.RegisterUser()
		samples.measureOperation("save", func() { sendRequest(user, saveRequest) })
		samples.measureOperation("restore", func() { sendRequest(user, restoreRequest) })
		samples.measureOperation("full-sync", func() { sendRequest(user, fullSyncRequest) })
	}

	samples.reportMedians(b)
	b.ReportMetric(readPeakMemoryMegabytes(b, process), "peak-MB")
}

// prepareOneEntrySync saves entryCount entries and returns a function that syncs an edit of one of them.
func prepareOneEntrySync(b *testing.B, user *apitest.Client, entryCount int) func() {
	records := generateRecords(entryCount)
	sendRequest(user, buildRequest(b, http.MethodPut, "/data", apitest.NewRecordSet(records...)))
	entry := records[len(records)-1]
	state := struct{ Cursor string }{user.GetSummary().Cursor}
	minute := 0
	return func() {
		minute++
		body := apitest.NewRecordSet(entry.UpdateAt(minute))
		body["cursor"] = state.Cursor
		user.SendUnvalidated(buildRequest(b, http.MethodPost, "/sync", body)).RequireJSON(http.StatusOK, &state)
		require.NotEqual(b, body["cursor"], state.Cursor, "the edit was not stored")
	}
}

// generateRecords returns 20 metrics, then entryCount entries with random values, one in five with a note.
func generateRecords(entryCount int) []apitest.Record {
	const metricCount = 20
	random := rand.New(rand.NewPCG(1, 2))
	records := apitest.NewMetrics(metricCount)
	for index := range entryCount {
		timestamp := time.UnixMilli(1.6e12 + random.Int64N(1e11)).UTC().Format(apitest.TimestampLayout)
		fields := apitest.Object{"timestamp": timestamp, "updatedAt": timestamp, "value1": float64(random.IntN(10_000)) / 10}
		if index%5 == 0 {
			fields["note"] = fmt.Sprintf("Walked %d steps before breakfast ☀️", random.IntN(20_000))
		}
		records = append(records, apitest.NewEntry(records[random.IntN(metricCount)]).WithFields(fields))
	}
	return records
}

func buildRequest(b *testing.B, method, path string, body apitest.Object) apitest.Request {
	return apitest.Request{Method: method, Path: path, Body: apitest.EncodeJSON(b, body)}
}

func sendRequest(user *apitest.Client, request apitest.Request) {
	user.SendUnvalidated(request).RequireStatus(http.StatusOK)
}
