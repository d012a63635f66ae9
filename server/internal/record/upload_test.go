package record_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/apitest"
	"tallyline/server/internal/record"
)

// createEntries returns more entries than one batch holds.
func createEntries() []apitest.Record {
	metric := apitest.NewMetric()
	entries := make([]apitest.Record, 5000)
	for index := range entries {
		entries[index] = apitest.NewEntry(metric).WithFields(apitest.Object{"value1": index})
	}
	return entries
}

func decodeUpload(t *testing.T, records []apitest.Record) (record.Upload, error) {
	t.Helper()
	return record.DecodeUpload(bytes.NewReader(apitest.EncodeJSON(t, apitest.NewRecordSet(records...))))
}

func TestDecodeUploadKeepsEveryRecordAcrossBatches(t *testing.T) {
	entries := createEntries()

	upload, err := decodeUpload(t, entries)

	require.NoError(t, err)
	require.Len(t, upload.Records.Entries, 5000)
	for index, decoded := range upload.Records.Entries {
		require.JSONEq(t, string(apitest.EncodeJSON(t, entries[index].Fields)), string(decoded.Content))
	}
}

func TestDecodeUploadReportsFirstInvalidRecord(t *testing.T) {
	entries := createEntries()
	entries[4300] = entries[4300].WithoutField("timestamp")
	entries[4900] = entries[4900].WithoutField("id")

	_, err := decodeUpload(t, entries)

	assert.EqualError(t, err, "invalid record: entries[4300].timestamp is required")
}
