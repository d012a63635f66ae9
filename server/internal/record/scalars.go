package record

import (
	"strings"
	"time"

	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"tallyline/server/internal/validation"
)

const (
	// isoTimestampLayout is the output format of JavaScript's Date.toISOString.
	isoTimestampLayout = "2006-01-02T15:04:05.000Z"
	maxTimestampYear   = 9999
	idLength           = 36
)

// Timestamp is a time with millisecond precision. It decodes from any RFC 3339 text and encodes in
// isoTimestampLayout, because the app compares timestamps as strings.
type Timestamp time.Time

// AppendText implements encoding.TextAppender.
func (t Timestamp) AppendText(buffer []byte) ([]byte, error) {
	return time.Time(t).UTC().AppendFormat(buffer, isoTimestampLayout), nil
}

// UnmarshalJSONFrom implements json.UnmarshalerFrom.
func (t *Timestamp) UnmarshalJSONFrom(decoder *jsontext.Decoder) error {
	token, err := decoder.ReadToken()
	if err != nil {
		return err
	}
	parsed, err := time.Parse(time.RFC3339, token.String())
	if year := parsed.UTC().Year(); err != nil || year < 0 || year > maxTimestampYear {
		return &validation.Error{Reason: "must be a timestamp like 2026-03-14T07:30:00.000Z"}
	}
	*t = Timestamp(parsed.UTC().Truncate(time.Millisecond))
	return nil
}

// canonicalID is a UUID that decodes only from its hyphenated lower-case form. Any other form would be
// returned changed, and the device would take it for a second record.
type canonicalID uuid.UUID

func (id canonicalID) MarshalText() ([]byte, error) {
	return uuid.UUID(id).MarshalText()
}

func (id *canonicalID) UnmarshalJSONFrom(decoder *jsontext.Decoder) error {
	token, err := decoder.ReadToken()
	if err != nil {
		return err
	}
	text := token.String()
	parsed, err := uuid.Parse(text)
	if err != nil || len(text) != idLength || text != strings.ToLower(text) {
		return &validation.Error{Reason: "must be a UUID in lower case"}
	}
	*id = canonicalID(parsed)
	return nil
}
