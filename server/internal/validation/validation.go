// Package validation decodes JSON strictly and checks it against `validate` struct tags.
package validation

import (
	"bytes"
	"io"
	"reflect"
	"strings"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/go-playground/validator/v10"
)

var (
	structValidator = newStructValidator()

	// JSON.stringify emits an unpaired surrogate for text that was cut inside an emoji. AllowInvalidUTF8
	// turns it into U+FFFD; rejecting it would block the whole backup.
	decodeOptions = json.JoinOptions(json.RejectUnknownMembers(true), jsontext.AllowInvalidUTF8(true))
)

// Error describes one invalid value. It never contains the value itself.
type Error struct {
	// Path locates the value, as in "entries[3].note". It is empty for the top-level value.
	Path string
	// Reason completes a sentence that starts with Path, as in "is required".
	Reason string
}

func (e *Error) Error() string {
	if e.Path == "" {
		return "the body " + e.Reason
	}
	return e.Path + " " + e.Reason
}

// WithParent returns a copy of e whose Path is nested in parentPath.
func (e *Error) WithParent(parentPath string) *Error {
	return &Error{Path: strings.TrimSuffix(parentPath+"."+e.Path, "."), Reason: e.Reason}
}

// NewDecoder returns a streaming decoder that accepts the same syntax as DecodeJSON.
func NewDecoder(reader io.Reader) *jsontext.Decoder {
	return jsontext.NewDecoder(reader, decodeOptions)
}

// DecodeJSON decodes data into target. It returns an *Error for malformed JSON, null, a wrong type and
// an unknown or repeated field.
func DecodeJSON(data []byte, target any) error {
	if err := json.Unmarshal(data, target, decodeOptions); err != nil {
		return DescribeJSONError(err)
	}
	if pointer, found := findNull(data); found {
		return &Error{Path: formatPointer(pointer), Reason: "must not be null"}
	}
	return nil
}

// CheckStruct returns an *Error for the first field of value that fails its `validate` tag.
func CheckStruct(value any) error {
	return describeValidatorError(structValidator.Struct(value))
}

// CheckFields is CheckStruct for only the fields with the given Go names.
func CheckFields(value any, fieldNames ...string) error {
	return describeValidatorError(structValidator.StructPartial(value, fieldNames...))
}

// findNull locates the first null in data. Unmarshal treats null as an absent field, which would hide
// a NaN that JSON.stringify wrote as null.
func findNull(data []byte) (pointer jsontext.Pointer, found bool) {
	if !bytes.Contains(data, []byte("null")) {
		return "", false
	}
	decoder := NewDecoder(bytes.NewReader(data))
	for {
		token, err := decoder.ReadToken()
		if err != nil {
			return "", false
		}
		if token.Kind() == jsontext.KindNull {
			return decoder.StackPointer(), true
		}
	}
}

func newStructValidator() *validator.Validate {
	structValidator := validator.New(validator.WithRequiredStructEnabled())
	structValidator.RegisterTagNameFunc(func(field reflect.StructField) string {
		jsonName, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return jsonName
	})
	// datetime alone accepts an hour of one digit.
	structValidator.RegisterAlias("time_of_day", "len=5,datetime=15:04")
	structValidator.RegisterAlias("date", "datetime=2006-01-02")
	return structValidator
}
