package record

import (
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"tallyline/server/internal/validation"
)

const (
	recordsPerBatch     = 4096
	recordsPerGoroutine = 256
	// maxRecordBytes is about four times the size of the largest valid record with every character escaped.
	maxRecordBytes = 32 << 10
)

// batchItem is one element of an uploaded array. decodeBatch sets either record or err.
type batchItem struct {
	data   jsontext.Value
	record Record
	err    error
}

// readBatch returns the next elements of the array that decoder is in.
func readBatch(decoder *jsontext.Decoder) ([]batchItem, error) {
	var batch []batchItem
	for len(batch) < recordsPerBatch && decoder.PeekKind() != jsontext.KindEndArray {
		data, err := decoder.ReadValue()
		if err != nil {
			return nil, err
		}
		batch = append(batch, batchItem{data: data.Clone()})
	}
	return batch, nil
}

// decodeBatch works in parallel, because decoding on one core takes as long as storing the records.
func decodeBatch(batch []batchItem, newSchema func() schema) {
	var goroutines sync.WaitGroup
	for items := range slices.Chunk(batch, recordsPerGoroutine) {
		goroutines.Go(func() {
			for index := range items {
				item := &items[index]
				item.record, item.err = decodeRecord(item.data, newSchema())
			}
		})
	}
	goroutines.Wait()
}

func decodeRecord(data []byte, value schema) (Record, error) {
	if len(data) > maxRecordBytes {
		return Record{}, &validation.Error{Reason: fmt.Sprintf("must be at most %d bytes", maxRecordBytes)}
	}
	if err := validation.DecodeJSON(data, value); err != nil {
		return Record{}, err
	}
	fields := value.getMetadata()
	if fields.deleted != nil && *fields.deleted {
		// The other fields are discarded, so they are optional.
		if err := validation.CheckFields(value, "ID", "MetricID", "UpdatedAt"); err != nil {
			return Record{}, err
		}
		return newRecord(fields, nil), nil
	}
	if err := validation.CheckStruct(value); err != nil {
		return Record{}, err
	}
	content, err := json.Marshal(value)
	if err != nil {
		return Record{}, fmt.Errorf("encode record: %w", err)
	}
	return newRecord(fields, content), nil
}

// newRecord returns a tombstone if content is nil.
func newRecord(fields metadata, content []byte) Record {
	record := Record{
		ID:        uuid.UUID(*fields.id),
		UpdatedAt: time.Time(*fields.updatedAt),
		Deleted:   content == nil,
		Content:   content,
	}
	if fields.metricID != nil {
		record.MetricID = uuid.NullUUID{UUID: uuid.UUID(*fields.metricID), Valid: true}
	}
	return record
}
