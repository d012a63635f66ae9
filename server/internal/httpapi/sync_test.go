package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallyline/server/internal/apitest"
)

func TestSyncMergeRule(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()
	editedFieldsByArrayName := map[string]object{
		"metrics": {"name": "Edited"}, "entries": {"note": "Edited"}, "chartConfigs": {"type": "pie"},
	}

	for _, original := range []apitest.Record{metric, apitest.NewEntry(metric), apitest.NewChartConfig(metric)} {
		edited := original.WithFields(editedFieldsByArrayName[original.ArrayName])
		testCases := []struct {
			name                       string
			stored, uploaded, expected apitest.Record
		}{
			{"newer upload wins", original.UpdateAt(1), edited.UpdateAt(2), edited.UpdateAt(2)},
			{"older upload loses", original.UpdateAt(2), edited.UpdateAt(1), original.UpdateAt(2)},
			{"stored copy wins a tie", original.UpdateAt(1), edited.UpdateAt(1), original.UpdateAt(1)},
			{"newer tombstone wins", original.UpdateAt(1), original.DeleteAt(2), original.DeleteAt(2)},
			{"older tombstone loses", original.UpdateAt(2), original.DeleteAt(1), original.UpdateAt(2)},
			{"uploaded tombstone wins a tie", original.UpdateAt(1), original.DeleteAt(1), original.DeleteAt(1)},
			{"stored tombstone wins a tie", original.DeleteAt(1), edited.UpdateAt(1), original.DeleteAt(1)},
			{"newer edit revives", original.DeleteAt(1), edited.UpdateAt(2), edited.UpdateAt(2)},
		}
		for _, testCase := range testCases {
			user.DeleteData()
			user.SyncAll(testCase.stored)

			merged := user.SyncAll(testCase.uploaded).ListRecords()

			assert.Equal(t, []apitest.Record{testCase.expected}, merged, testCase.name)
		}
	}
}

func TestSyncComparesMilliseconds(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric().WithFields(object{"updatedAt": "2026-03-14T07:30:00.000Z"})
	edited := metric.WithFields(object{"updatedAt": "2026-03-14T07:30:00.001Z"})
	user.SyncAll(metric)

	assertRecords(t, user.SyncAll(edited), edited)
}

func TestSyncWithoutCursorReturnsWholeMergedSet(t *testing.T) {
	_, user := startWithUser(t)
	stored, tombstone, uploaded := apitest.NewMetric(), apitest.NewMetric().DeleteAt(1), apitest.NewMetric()
	user.SaveRecords(stored, tombstone)

	assertRecords(t, user.SyncAll(uploaded), stored, tombstone, uploaded)
}

func TestSyncWithCursorReturnsOnlyLaterChanges(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()
	removed, added := apitest.NewEntry(metric), apitest.NewEntry(metric)
	cursor := user.SaveRecords(metric, removed)
	user.SyncSince(cursor, removed.DeleteAt(1), added)

	assertRecords(t, user.SyncSince(cursor), removed.DeleteAt(1), added)
}

func TestSyncWithCursorOmitsAcceptedUploads(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()
	cursor := user.SaveRecords(metric)

	assert.Empty(t, user.SyncSince(cursor, metric.UpdateAt(1), apitest.NewEntry(metric)).ListRecords())
}

func TestSyncWithCursorReturnsWinnerOfRejectedUpload(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()
	cursor := user.SaveRecords(metric.UpdateAt(2), apitest.NewMetric())

	assertRecords(t, user.SyncSince(cursor, metric.UpdateAt(1)), metric.UpdateAt(2))
}

func TestSyncWithLatestCursorReturnsNothing(t *testing.T) {
	_, user := startWithUser(t)
	cursor := user.SyncAll(apitest.NewMetric()).Cursor

	assert.Empty(t, user.SyncSince(cursor).ListRecords())
}

func TestSyncWithCursorOfSaveOmitsEarlierTombstones(t *testing.T) {
	_, user := startWithUser(t)
	user.SyncAll(apitest.NewMetric().DeleteAt(1))
	cursor := user.SaveRecords(apitest.NewMetric())

	assert.Empty(t, user.SyncSince(cursor).ListRecords())
}

func TestRepeatedSyncChangesNothing(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()
	entry := apitest.NewEntry(metric)
	cursor := user.SaveRecords(metric)
	user.SyncSince(cursor, entry)
	expectedSummary := user.GetSummary()

	user.SyncSince(cursor, entry)

	assert.Equal(t, expectedSummary, user.GetSummary())
}

func TestStaleSyncCannotReviveDeletedRecordAfterSave(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()
	entry := apitest.NewEntry(metric)
	user.SyncAll(metric, entry.DeleteAt(1))
	user.SaveRecords(metric)

	assertRecords(t, user.SyncAll(metric, entry), metric, entry.DeleteAt(1))
}

func TestFullRecordMarkedDeletedIsStoredAsTombstone(t *testing.T) {
	_, user := startWithUser(t)
	entry := apitest.NewEntry(apitest.NewMetric())

	download := user.SyncAll(entry.WithFields(object{"note": "private", "deleted": true}))

	assertRecords(t, download, entry.DeleteAt(0))
}

func TestSaveExpiresCursors(t *testing.T) {
	_, user := startWithUser(t)
	cursor := user.SaveRecords()

	user.SaveRecords()

	user.PostSync(cursor).RequireError(http.StatusConflict, "cursor_expired")
}

func TestDeleteDataExpiresCursors(t *testing.T) {
	_, user := startWithUser(t)
	cursor := user.GetSummary().Cursor

	user.DeleteData()

	user.PostSync(cursor).RequireError(http.StatusConflict, "cursor_expired")
}

func TestUnrecognizedCursorIsExpired(t *testing.T) {
	server, user := startWithUser(t)
	otherUserCursor := server.RegisterUser().SaveRecords()
	futureCursor := user.SaveRecords() + "9" // A cursor ends with its revision.

	for _, cursor := range []string{"malformed", otherUserCursor, futureCursor} {
		user.PostSync(cursor).RequireError(http.StatusConflict, "cursor_expired")
	}
}

func TestSyncWithExpiredCursorStoresNothing(t *testing.T) {
	server, user := startWithUser(t)

	user.PostSync("expired", apitest.NewMetric()).RequireStatus(http.StatusConflict)

	assert.Zero(t, server.CountRows("metrics"))
}
