package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallyline/server/internal/apitest"
)

func assertRecordRejected(t *testing.T, user *apitest.Client, record apitest.Record, expectedCause string) {
	t.Helper()
	message := user.PostSync("", record).RequireError(http.StatusBadRequest, "invalid_record")
	assert.Contains(t, message, record.ArrayName+"[0]."+expectedCause)
}

func TestRecordWithoutRequiredFieldIsRejected(t *testing.T) {
	_, user := startWithUser(t)

	for schemaName, records := range createCompleteRecords() {
		for _, fieldName := range apitest.LoadContract(t).GetSchema(schemaName).Required {
			assertRecordRejected(t, user, records[0].WithoutField(fieldName), fieldName+" is required")
		}
	}
}

func TestTombstoneWithoutRequiredFieldIsRejected(t *testing.T) {
	_, user := startWithUser(t)
	tombstone := apitest.NewEntry(apitest.NewMetric()).DeleteAt(1)

	for _, fieldName := range []string{"id", "metricId", "updatedAt"} {
		assertRecordRejected(t, user, tombstone.WithoutField(fieldName), fieldName+" is required")
	}
}

func TestChartIsEitherSingleOrCombined(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()
	combinedChart := apitest.NewCombinedChartConfig(metric, apitest.NewMetric())

	assertRecordRejected(t, user, combinedChart.WithoutField("combinedMetricIds"), "combinedMetricIds is required")
	assertRecordRejected(t, user, combinedChart.WithoutField("operation"), "operation is required")
	assertRecordRejected(t, user, combinedChart.WithFields(object{"metricId": metric.ID()}), "combinedMetricIds is not allowed")
}

func TestServerAndContractRejectInvalidField(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()
	entry, chart := apitest.NewEntry(metric), apitest.NewChartConfig(metric)
	combinedChart := apitest.NewCombinedChartConfig(metric, metric)
	testCases := []struct {
		record        apitest.Record
		fields        object
		expectedCause string
	}{
		{metric, object{"color": "#fff"}, "color is not a known field"},
		{metric, object{"Name": "Water"}, "Name is not a known field"},
		{metric, object{"id": "metric-1"}, "id must be a UUID"},
		{metric, object{"id": "AAAAAAAA-0000-4000-8000-000000000000"}, "id must be a UUID in lower case"},
		{metric, object{"id": object{}}, "id must be a UUID"},
		{metric, object{"name": ""}, "name must have at least 1 character."},
		{metric, object{"name": strings.Repeat("💧", 61)}, "name must have at most 60 characters"},
		{metric, object{"name": 5}, "name must be text"},
		{metric, object{"unit": strings.Repeat("x", 31)}, "unit must have at most 30 characters"},
		{metric, object{"kind": "text"}, "kind must be one of number, duration, boolean, rating, event"},
		{metric, object{"value2Kind": ""}, "value2Kind must be one of"},
		{metric, object{"colour": "blue"}, "colour must be a hex colour"},
		{metric, object{"archived": "no"}, "archived must be true or false"},
		{metric, object{"order": -1}, "order must be at least 0"},
		{metric, object{"order": 1.5}, "order must be an integer"},
		{metric, object{"reminders": object{}}, "reminders must be an array"},
		{metric, object{"reminders": slices.Repeat([]object{{"time": "07:30"}}, 11)}, "reminders must have at most 10 items"},
		{metric, object{"reminders": []object{{"time": "7:30"}}}, "reminders[0].time must be a time"},
		{metric, object{"reminders": []object{{"time": "24:00"}}}, "reminders[0].time must be a time"},
		{metric, object{"reminders": []object{{"time": "07:30", "weekdays": []int{7}}}}, "reminders[0].weekdays[0] must be at most 6"},
		{metric, object{"reminders": []object{{"time": "07:30", "intervalDays": 0}}}, "reminders[0].intervalDays must be at least 1"},
		{metric, object{"reminders": []object{{"time": "07:30", "sound": true}}}, "reminders[0].sound is not a known field"},
		{metric.DeleteAt(1), object{"metricId": metric.ID()}, "metricId is not a known field"},
		{entry, object{"value1": nil}, "value1 must not be null"},
		{entry, object{"value1": "3"}, "value1 must be a finite number"},
		{entry, object{"note": strings.Repeat("x", 501)}, "note must have at most 500 characters"},
		{entry, object{"timestamp": "2026-03-14 07:30"}, "timestamp must be a timestamp"},
		{entry, object{"updatedAt": 1773473400000}, "updatedAt must be a timestamp"},
		{chart, object{"range": "14d"}, "range must be one of 7d, 30d, 90d, 1y, all"},
		{chart, object{"range": object{"from": "2026-03-01"}}, "range.to is required"},
		{chart, object{"range": object{"from": "2026-13-01", "to": "2026-03-14"}}, "range.from must be a date"},
		{chart, object{"range": object{"from": "2026-03-01", "to": "2026-03-14", "step": 1}}, "range.step is not a known field"},
		{chart, object{"valueField": 3}, "valueField must be one of 1, 2"},
		{chart, object{"binCount": 4}, "binCount must be at least 5"},
		{chart, object{"filters": object{"weekdays": []any{nil}}}, "filters.weekdays[0] must not be null"},
		{combinedChart, object{"combinedMetricIds": []string{metric.ID()}}, "combinedMetricIds must have at least 2 items"},
	}

	for _, testCase := range testCases {
		record := testCase.record.WithFields(testCase.fields)

		assertRecordRejected(t, user, record, testCase.expectedCause)
		assert.Error(t, apitest.ValidateValue(t, "RecordSet", apitest.NewRecordSet(record)), testCase.expectedCause)
	}
}
