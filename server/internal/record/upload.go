package record

import (
	"errors"
	"fmt"
	"io"

	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"tallyline/server/internal/validation"
)

// ErrInvalidRecord marks a *validation.Error that is inside a record, not in the structure around it.
var ErrInvalidRecord = errors.New("invalid record")

// Upload is the body of a save or a sync.
type Upload struct {
	Records Set
	// Cursor is empty if the body has none.
	Cursor string
}

// DuplicateIDError means that the record at Path repeats an id of the same array.
type DuplicateIDError struct {
	Path string
	ID   uuid.UUID
}

func (e *DuplicateIDError) Error() string {
	return fmt.Sprintf("%s repeats the id %s", e.Path, e.ID)
}

// DecodeUpload reads body in batches and stops at the first invalid record. Its error is a
// *validation.Error, a *DuplicateIDError or a read error of body.
func DecodeUpload(body io.Reader) (Upload, error) {
	decoder := validation.NewDecoder(body)
	upload, err := decodeUploadObject(decoder)
	if err != nil {
		return Upload{}, validation.DescribeJSONError(err)
	}
	if _, err := decoder.ReadToken(); !errors.Is(err, io.EOF) {
		return Upload{}, &validation.Error{Reason: "must end after the record set"}
	}
	switch {
	case upload.Records.Metrics == nil:
		return Upload{}, &validation.Error{Path: "metrics", Reason: "is required"}
	case upload.Records.Entries == nil:
		return Upload{}, &validation.Error{Path: "entries", Reason: "is required"}
	case upload.Records.ChartConfigs == nil:
		return Upload{}, &validation.Error{Path: "chartConfigs", Reason: "is required"}
	}
	return upload, nil
}

func decodeUploadObject(decoder *jsontext.Decoder) (Upload, error) {
	if _, err := readToken(decoder, jsontext.KindBeginObject, "must be an object"); err != nil {
		return Upload{}, err
	}
	var upload Upload
	for decoder.PeekKind() != jsontext.KindEndObject {
		fieldName, err := decoder.ReadToken()
		if err != nil {
			return Upload{}, err
		}
		switch fieldName.String() {
		case "metrics":
			upload.Records.Metrics, err = decodeArray(decoder, func() schema { return new(metric) })
		case "entries":
			upload.Records.Entries, err = decodeArray(decoder, func() schema { return new(entry) })
		case "chartConfigs":
			upload.Records.ChartConfigs, err = decodeArray(decoder, func() schema { return new(chartConfig) })
		case "cursor":
			upload.Cursor, err = decodeCursor(decoder)
		default:
			err = validation.NewUnknownFieldError(decoder.StackPointer())
		}
		if err != nil {
			return Upload{}, err
		}
	}
	_, err := decoder.ReadToken() // The closing brace.
	return upload, err
}

func decodeCursor(decoder *jsontext.Decoder) (string, error) {
	cursor, err := readToken(decoder, jsontext.KindString, "must be text")
	if err == nil && cursor == "" {
		return "", &validation.Error{Path: "cursor", Reason: "must not be empty"}
	}
	return cursor, err
}

func decodeArray(decoder *jsontext.Decoder, newSchema func() schema) ([]Record, error) {
	arrayName := decoder.StackPointer().LastToken()
	if _, err := readToken(decoder, jsontext.KindBeginArray, "must be an array"); err != nil {
		return nil, err
	}
	records := []Record{}
	seenIDs := map[uuid.UUID]bool{}
	formatCurrentPath := func() string { return fmt.Sprintf("%s[%d]", arrayName, len(records)) }
	for decoder.PeekKind() != jsontext.KindEndArray {
		batch, err := readBatch(decoder)
		if err != nil {
			return nil, err
		}
		decodeBatch(batch, newSchema)
		for _, item := range batch {
			if validationError, ok := errors.AsType[*validation.Error](item.err); ok {
				return nil, fmt.Errorf("%w: %w", ErrInvalidRecord, validationError.WithParent(formatCurrentPath()))
			}
			if item.err != nil {
				return nil, item.err
			}
			if seenIDs[item.record.ID] {
				return nil, &DuplicateIDError{Path: formatCurrentPath(), ID: item.record.ID}
			}
			seenIDs[item.record.ID] = true
			records = append(records, item.record)
		}
	}
	_, err := decoder.ReadToken() // The closing bracket.
	return records, err
}

// readToken returns the text of the next token, or an error with mismatchReason if it has another kind.
func readToken(decoder *jsontext.Decoder, expectedKind jsontext.Kind, mismatchReason string) (string, error) {
	token, err := decoder.ReadToken()
	if err != nil {
		return "", err
	}
	if token.Kind() != expectedKind {
		return "", &validation.Error{Path: decoder.StackPointer().LastToken(), Reason: mismatchReason}
	}
	return token.String(), nil
}
