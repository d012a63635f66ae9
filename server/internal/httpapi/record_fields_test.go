package httpapi_test

import (
	"encoding/json"
	"maps"
	"math"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/apitest"
)

// createCompleteRecords returns, by schema name, records that together use every documented field.
func createCompleteRecords() map[string][]apitest.Record {
	metric := apitest.NewMetric().WithFields(object{
		"unit": "mmHg", "value2Kind": "event", "value2Unit": "bpm", "value2Name": "Pulse", "icon": "heart-pulse",
		"goalValue": 120.5, "goalDirection": "atMost", "goalPeriod": "week", "aggregate": "avg",
		"dayAttribution": "start", "order": 1773473400000.0, "presetId": "blood-pressure",
		"reminders": []any{object{"time": "07:30", "weekdays": []any{0.0, 6.0}}, object{"time": "23:59", "intervalDays": 365.0}},
	})
	entry := apitest.NewEntry(metric).WithFields(object{
		"endTimestamp": "2026-03-14T08:00:00.123Z", "value1": 128.0, "value2": -0.5, "note": "After a run",
	})
	chart := apitest.NewChartConfig(metric).WithFields(object{
		"range":    object{"from": "2024-02-29", "to": "2026-03-14"},
		"filters":  object{"min": -1.5, "max": 10.0, "noteContains": "run", "weekdays": []any{1.0}},
		"binCount": 30.0, "movingAverage": true, "deleted": false,
	})
	combinedChart := apitest.NewCombinedChartConfig(metric, apitest.NewMetric())
	return map[string][]apitest.Record{"Metric": {metric}, "Entry": {entry}, "ChartConfig": {chart, combinedChart}}
}

func assertRoundTrip(t *testing.T, user *apitest.Client, records ...apitest.Record) {
	t.Helper()
	user.SaveRecords(records...)
	assertRecords(t, user.RestoreRecords(), records...)
}

func TestEveryDocumentedFieldRoundTrips(t *testing.T) {
	_, user := startWithUser(t)

	for schemaName, records := range createCompleteRecords() {
		usedFields := object{}
		for _, record := range records {
			maps.Copy(usedFields, record.Fields)
		}
		for fieldName := range apitest.LoadContract(t).GetSchema(schemaName).Properties {
			require.Contains(t, usedFields, fieldName, "add the field to createCompleteRecords")
		}

		assertRoundTrip(t, user, records...)
	}
}

func TestEveryDocumentedEnumValueRoundTrips(t *testing.T) {
	_, user := startWithUser(t)
	contract := apitest.LoadContract(t)
	var variants []apitest.Record
	for schemaName, records := range createCompleteRecords() {
		for fieldName, property := range contract.GetSchema(schemaName).Properties {
			for _, value := range property.Value.Enum {
				variants = append(variants, records[0].WithFields(object{"id": uuid.NewString(), fieldName: value}))
			}
		}
	}
	for _, value := range contract.GetSchema("RangePreset").Enum {
		variants = append(variants, apitest.NewChartConfig(apitest.NewMetric()).WithFields(object{"range": value}))
	}

	assertRoundTrip(t, user, variants...)
}

func TestZeroValuesRoundTrip(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric().WithFields(object{"category": "", "unit": "", "goalValue": 0.0, "order": 0.0, "reminders": []any{}})
	entry := apitest.NewEntry(metric).WithFields(object{"value1": 0.0, "value2": 0.0, "note": ""})
	chart := apitest.NewChartConfig(metric).WithFields(object{"movingAverage": false, "filters": object{"min": 0.0, "weekdays": []any{}}})

	assertRoundTrip(t, user, metric, entry, chart)
}

func TestNotesRoundTrip(t *testing.T) {
	_, user := startWithUser(t)
	notes := []string{
		"👩‍👩‍👧 💧", `"double" 'single' \ backslash`, "before\x00after", " line 1\r\nline 2\u2028 ", "null",
		"<b>&amp;</b>", "'); DROP TABLE entries; --", "e\u0301 مرحبا", strings.Repeat("💧", 500),
	}

	for _, note := range notes {
		assertRoundTrip(t, user, apitest.NewEntry(apitest.NewMetric()).WithFields(object{"note": note}))
	}
}

func TestNumbersRoundTrip(t *testing.T) {
	_, user := startWithUser(t)

	for _, value := range []float64{0.30000000000000004, 1e17, -1e21, math.MaxFloat64, math.SmallestNonzeroFloat64} {
		assertRoundTrip(t, user, apitest.NewEntry(apitest.NewMetric()).WithFields(object{"value1": value}))
	}
}

func TestValueIsNotCheckedAgainstMetricKind(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric().WithFields(object{"kind": "rating"})

	assertRoundTrip(t, user, metric, apitest.NewEntry(metric).WithFields(object{"value1": 72.5, "value2": 1.0}))
}

func TestUnpairedSurrogateBecomesReplacementCharacter(t *testing.T) {
	_, user := startWithUser(t)

	user.SaveRecords(apitest.NewEntry(apitest.NewMetric()).WithFields(object{"note": json.RawMessage(`"cut \ud83d"`)}))

	assert.Equal(t, "cut \uFFFD", user.RestoreRecords().Entries[0]["note"])
}

func TestTimestampsReturnInISOStringForm(t *testing.T) {
	_, user := startWithUser(t)
	expectedByInput := map[string]string{
		"2026-03-14T07:30:00Z":           "2026-03-14T07:30:00.000Z",
		"2026-03-14T01:30:00.5+02:00":    "2026-03-13T23:30:00.500Z",
		"2026-03-14T07:30:00.123999999Z": "2026-03-14T07:30:00.123Z",
		"1969-12-31T23:59:59.999Z":       "1969-12-31T23:59:59.999Z",
	}

	for input, expected := range expectedByInput {
		user.SaveRecords(apitest.NewMetric().WithFields(object{"updatedAt": input}))

		assert.Equal(t, expected, user.RestoreRecords().Metrics[0]["updatedAt"])
	}
}
