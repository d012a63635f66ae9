// Package record defines the JSON form of metrics, entries and chart configs, and decodes uploads.
package record

import (
	"time"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"
)

// Record is a validated Metric, Entry or ChartConfig, or the tombstone of one.
type Record struct {
	ID uuid.UUID
	// MetricID is the parent metric. A metric and a combined chart have none.
	MetricID  uuid.NullUUID
	UpdatedAt time.Time
	Deleted   bool
	// Content is the whole JSON object of a live record, and nil for a tombstone.
	Content jsontext.Value
}

// Set is a record set.
type Set struct {
	Metrics      []Record `json:"metrics"`
	Entries      []Record `json:"entries"`
	ChartConfigs []Record `json:"chartConfigs"`
}

type tombstone struct {
	ID        uuid.UUID     `json:"id"`
	MetricID  uuid.NullUUID `json:"metricId,omitzero"`
	UpdatedAt Timestamp     `json:"updatedAt"`
	Deleted   bool          `json:"deleted"`
}

// MarshalJSONTo implements json.MarshalerTo.
func (r Record) MarshalJSONTo(encoder *jsontext.Encoder) error {
	if !r.Deleted {
		return encoder.WriteValue(r.Content)
	}
	return json.MarshalEncode(encoder, tombstone{
		ID:        r.ID,
		MetricID:  r.MetricID,
		UpdatedAt: Timestamp(r.UpdatedAt),
		Deleted:   true,
	})
}
