package apitest

import (
	"maps"
	"time"

	"github.com/google/uuid"
)

// TimestampLayout is the output format of JavaScript's Date.toISOString.
const TimestampLayout = "2006-01-02T15:04:05.000Z"

// Object is a JSON object. Numbers that a test compares with a response must be float64.
type Object = map[string]any

// Record is a record in its JSON form, independent of the server's own types. Its methods return copies.
type Record struct {
	// ArrayName is the array of a record set that holds the record.
	ArrayName string
	Fields    Object
}

// NewMetric returns a metric with only the required fields, updated at minute 0.
func NewMetric() Record {
	return newRecord("metrics", Object{
		"name": "Water", "category": "Health", "kind": "number", "colour": "#1A73E8",
		"archived": false, "createdAt": formatMinute(0), "deleted": false,
	})
}

// NewMetrics returns count results of NewMetric.
func NewMetrics(count int) []Record {
	metrics := make([]Record, count)
	for index := range metrics {
		metrics[index] = NewMetric()
	}
	return metrics
}

// NewEntry returns an entry of metric with only the required fields, updated at minute 0.
func NewEntry(metric Record) Record {
	return newRecord("entries", Object{"metricId": metric.ID(), "timestamp": formatMinute(0), "deleted": false})
}

// NewChartConfig returns a chart of metric with only the required fields, updated at minute 0.
func NewChartConfig(metric Record) Record {
	return newRecord("chartConfigs", Object{
		"metricId": metric.ID(), "type": "bar", "range": "30d", "grouping": "day", "aggregate": "sum",
		"valueField": 1.0, "filters": Object{}, "accumulate": false, "difference": false, "negative": false,
		"visible": true, "order": 0.0,
	})
}

// NewCombinedChartConfig returns a chart that overlays two metrics, updated at minute 0.
func NewCombinedChartConfig(first, second Record) Record {
	return NewChartConfig(first).WithoutField("metricId").
		WithFields(Object{"combinedMetricIds": []any{first.ID(), second.ID()}, "operation": "overlay"})
}

func newRecord(arrayName string, fields Object) Record {
	fields["id"] = uuid.NewString()
	fields["updatedAt"] = formatMinute(0)
	return Record{ArrayName: arrayName, Fields: fields}
}

// ID returns the id field.
func (r Record) ID() string {
	return r.Fields["id"].(string)
}

// WithFields adds or replaces fields.
func (r Record) WithFields(fields Object) Record {
	r.Fields = maps.Clone(r.Fields)
	maps.Copy(r.Fields, fields)
	return r
}

// WithoutField removes a field.
func (r Record) WithoutField(name string) Record {
	r.Fields = maps.Clone(r.Fields)
	delete(r.Fields, name)
	return r
}

// UpdateAt returns the version of the record that was edited at minute.
func (r Record) UpdateAt(minute int) Record {
	return r.WithFields(Object{"updatedAt": formatMinute(minute)})
}

// DeleteAt returns the tombstone of the record that was deleted at minute.
func (r Record) DeleteAt(minute int) Record {
	fields := Object{"id": r.ID(), "updatedAt": formatMinute(minute), "deleted": true}
	if metricID, found := r.Fields["metricId"]; found {
		fields["metricId"] = metricID
	}
	return Record{ArrayName: r.ArrayName, Fields: fields}
}

// NewRecordSet returns a RecordSet with each record in its array.
func NewRecordSet(records ...Record) Object {
	recordSet := Object{"metrics": []Object{}, "entries": []Object{}, "chartConfigs": []Object{}}
	for _, record := range records {
		recordSet[record.ArrayName] = append(recordSet[record.ArrayName].([]Object), record.Fields)
	}
	return recordSet
}

// ListRecords returns the records of all three arrays: metrics, then entries, then charts.
func (d Download) ListRecords() []Record {
	var records []Record
	for _, fields := range d.Metrics {
		records = append(records, Record{"metrics", fields})
	}
	for _, fields := range d.Entries {
		records = append(records, Record{"entries", fields})
	}
	for _, fields := range d.ChartConfigs {
		records = append(records, Record{"chartConfigs", fields})
	}
	return records
}

func formatMinute(minute int) string {
	return time.Date(2026, time.March, 14, 0, minute, 0, 0, time.UTC).Format(TimestampLayout)
}
