package record

import (
	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
)

// schema is the Go form of a record schema in api/openapi.yaml. Its fields are pointers or slices, so
// that an absent field differs from false, 0, "" and [].
type schema interface {
	getMetadata() metadata
}

// metadata holds the fields that sync needs, which are also the fields of a tombstone.
type metadata struct {
	id        *canonicalID
	metricID  *canonicalID
	updatedAt *Timestamp
	deleted   *bool
}

type metric struct {
	ID             *canonicalID `json:"id"                      validate:"required"`
	Name           *string      `json:"name"                    validate:"required,min=1,max=60"`
	Category       *string      `json:"category"                validate:"required,max=30"`
	Kind           *string      `json:"kind"                    validate:"required,oneof=number duration boolean rating event"`
	Unit           *string      `json:"unit,omitzero"           validate:"omitnil,max=30"`
	Value2Kind     *string      `json:"value2Kind,omitzero"     validate:"omitnil,oneof=number duration boolean rating event"`
	Value2Unit     *string      `json:"value2Unit,omitzero"     validate:"omitnil,max=30"`
	Value2Name     *string      `json:"value2Name,omitzero"     validate:"omitnil,max=30"`
	Colour         *string      `json:"colour"                  validate:"required,hexcolor"`
	Icon           *string      `json:"icon,omitzero"           validate:"omitnil,max=100"`
	GoalValue      *float64     `json:"goalValue,omitzero"`
	GoalDirection  *string      `json:"goalDirection,omitzero"  validate:"omitnil,oneof=atLeast atMost"`
	GoalPeriod     *string      `json:"goalPeriod,omitzero"     validate:"omitnil,oneof=day week month"`
	Aggregate      *string      `json:"aggregate,omitzero"      validate:"omitnil,oneof=sum avg"`
	DayAttribution *string      `json:"dayAttribution,omitzero" validate:"omitnil,oneof=start end"`
	Order          *int64       `json:"order,omitzero"          validate:"omitnil,min=0"`
	Reminders      []reminder   `json:"reminders,omitzero"      validate:"max=10,dive"`
	Archived       *bool        `json:"archived"                validate:"required"`
	PresetID       *string      `json:"presetId,omitzero"       validate:"omitnil,max=100"`
	CreatedAt      *Timestamp   `json:"createdAt"               validate:"required"`
	UpdatedAt      *Timestamp   `json:"updatedAt"               validate:"required"`
	Deleted        *bool        `json:"deleted"                 validate:"required"`
}

func (m *metric) getMetadata() metadata {
	return metadata{id: m.ID, updatedAt: m.UpdatedAt, deleted: m.Deleted}
}

type reminder struct {
	Time         *string `json:"time"                  validate:"required,time_of_day"`
	Weekdays     []int   `json:"weekdays,omitzero"     validate:"max=7,dive,min=0,max=6"`
	IntervalDays *int    `json:"intervalDays,omitzero" validate:"omitnil,min=1,max=365"`
}

type entry struct {
	ID           *canonicalID `json:"id"                    validate:"required"`
	MetricID     *canonicalID `json:"metricId"              validate:"required"`
	Timestamp    *Timestamp   `json:"timestamp"             validate:"required"`
	EndTimestamp *Timestamp   `json:"endTimestamp,omitzero"`
	Value1       *float64     `json:"value1,omitzero"`
	Value2       *float64     `json:"value2,omitzero"`
	Note         *string      `json:"note,omitzero"         validate:"omitnil,max=500"`
	UpdatedAt    *Timestamp   `json:"updatedAt"             validate:"required"`
	Deleted      *bool        `json:"deleted"               validate:"required"`
}

func (e *entry) getMetadata() metadata {
	return metadata{id: e.ID, metricID: e.MetricID, updatedAt: e.UpdatedAt, deleted: e.Deleted}
}

type chartConfig struct {
	ID                *canonicalID  `json:"id"                         validate:"required"`
	MetricID          *canonicalID  `json:"metricId,omitzero"`
	CombinedMetricIDs []canonicalID `json:"combinedMetricIds,omitzero" validate:"required_without=MetricID,excluded_with=MetricID,omitnil,min=2,max=4"`
	Operation         *string       `json:"operation,omitzero"         validate:"required_without=MetricID,omitnil,oneof=overlay sum difference paramValue"`
	Type              *string       `json:"type"                       validate:"required,oneof=line bar histogram pie heatmap paramValue hours days dayFrequency hourFrequency"`
	Range             *chartRange   `json:"range"                      validate:"required"`
	Grouping          *string       `json:"grouping"                   validate:"required,oneof=none day week month hourOfDay weekday"`
	Aggregate         *string       `json:"aggregate"                  validate:"required,oneof=sum avg"`
	ValueField        *int          `json:"valueField"                 validate:"required,oneof=1 2"`
	Filters           *chartFilters `json:"filters"                    validate:"required"`
	Accumulate        *bool         `json:"accumulate"                 validate:"required"`
	Difference        *bool         `json:"difference"                 validate:"required"`
	Negative          *bool         `json:"negative"                   validate:"required"`
	Visible           *bool         `json:"visible"                    validate:"required"`
	Order             *int64        `json:"order"                      validate:"required,min=0"`
	BinCount          *int          `json:"binCount,omitzero"          validate:"omitnil,min=5,max=30"`
	MovingAverage     *bool         `json:"movingAverage,omitzero"`
	UpdatedAt         *Timestamp    `json:"updatedAt"                  validate:"required"`
	Deleted           *bool         `json:"deleted,omitzero"`
}

func (c *chartConfig) getMetadata() metadata {
	return metadata{id: c.ID, metricID: c.MetricID, updatedAt: c.UpdatedAt, deleted: c.Deleted}
}

type chartFilters struct {
	Min          *float64 `json:"min,omitzero"`
	Max          *float64 `json:"max,omitzero"`
	NoteContains *string  `json:"noteContains,omitzero" validate:"omitnil,max=500"`
	Weekdays     []int    `json:"weekdays,omitzero"     validate:"max=7,dive,min=0,max=6"`
}

// chartRange is a JSON string or a JSON object; exactly one field is set.
type chartRange struct {
	Preset *string `validate:"omitnil,oneof=7d 30d 90d 1y all"`
	Custom *customRange
}

type customRange struct {
	From string `json:"from" validate:"required,date"`
	To   string `json:"to"   validate:"required,date"`
}

func (r *chartRange) MarshalJSONTo(encoder *jsontext.Encoder) error {
	if r.Preset != nil {
		return json.MarshalEncode(encoder, r.Preset)
	}
	return json.MarshalEncode(encoder, r.Custom)
}

func (r *chartRange) UnmarshalJSONFrom(decoder *jsontext.Decoder) error {
	if decoder.PeekKind() == jsontext.KindString {
		return json.UnmarshalDecode(decoder, &r.Preset)
	}
	return json.UnmarshalDecode(decoder, &r.Custom)
}
