package validation

import (
	"errors"
	"fmt"
	"io"
	"reflect"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/go-playground/validator/v10"
)

// maxPathLength bounds a path in an error, because the client chooses the names of unknown fields.
const maxPathLength = 100

// DescribeJSONError converts a JSON decoding error to an *Error. It returns other errors, such as
// those of the underlying reader, unchanged.
func DescribeJSONError(err error) error {
	if errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) {
		return &Error{Reason: "is incomplete JSON"}
	}
	if syntacticError, ok := errors.AsType[*jsontext.SyntacticError](err); ok {
		if errors.Is(err, jsontext.ErrDuplicateName) {
			return &Error{Path: formatPointer(syntacticError.JSONPointer), Reason: "appears twice"}
		}
		return &Error{Reason: fmt.Sprintf("is not valid JSON at byte %d", syntacticError.ByteOffset)}
	}
	if semanticError, ok := errors.AsType[*json.SemanticError](err); ok {
		if errors.Is(err, json.ErrUnknownName) {
			return NewUnknownFieldError(semanticError.JSONPointer)
		}
		return &Error{Path: formatPointer(semanticError.JSONPointer), Reason: describeExpectedType(semanticError)}
	}
	return err
}

// NewUnknownFieldError returns the error for an unknown field at pointer.
func NewUnknownFieldError(pointer jsontext.Pointer) *Error {
	return &Error{Path: formatPointer(pointer), Reason: "is not a known field"}
}

func describeExpectedType(semanticError *json.SemanticError) string {
	// A type with its own unmarshal method states the reason itself.
	if cause, ok := errors.AsType[*Error](semanticError.Err); ok {
		return cause.Reason
	}
	switch semanticError.GoType.Kind() {
	case reflect.Bool:
		return "must be true or false"
	case reflect.Int, reflect.Int64:
		return "must be an integer"
	case reflect.Float64:
		return "must be a finite number"
	case reflect.String:
		return "must be text"
	case reflect.Slice:
		return "must be an array"
	default:
		return "must be an object"
	}
}

func describeValidatorError(err error) error {
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	fieldError := fieldErrors[0]
	// The namespace starts with the type name. Go names in it belong to fields without a JSON name.
	segments := strings.Split(fieldError.Namespace(), ".")[1:]
	segments = slices.DeleteFunc(segments, func(segment string) bool { return unicode.IsUpper(rune(segment[0])) })
	return &Error{Path: strings.Join(segments, "."), Reason: describeTag(fieldError)}
}

func describeTag(fieldError validator.FieldError) string {
	switch fieldError.Tag() {
	case "required", "required_with", "required_without":
		return "is required"
	case "excluded_with":
		return "is not allowed in this record"
	case "min":
		return describeBound("at least", fieldError)
	case "max":
		return describeBound("at most", fieldError)
	case "oneof":
		return "must be one of " + strings.ReplaceAll(fieldError.Param(), " ", ", ")
	case "email":
		return "must be an address like name@example.com"
	case "hexcolor":
		return "must be a hex colour like #1A73E8"
	case "time_of_day":
		return "must be a time like 07:30"
	case "date":
		return "must be a date like 2026-03-14"
	default:
		return "is not valid"
	}
}

func describeBound(comparison string, fieldError validator.FieldError) string {
	bound := comparison + " " + fieldError.Param()
	pluralSuffix := "s"
	if fieldError.Param() == "1" {
		pluralSuffix = ""
	}
	switch fieldError.Kind() {
	case reflect.String:
		return "must have " + bound + " character" + pluralSuffix
	case reflect.Slice:
		return "must have " + bound + " item" + pluralSuffix
	default:
		return "must be " + bound
	}
}

// formatPointer converts "/reminders/0/time" to "reminders[0].time".
func formatPointer(pointer jsontext.Pointer) string {
	var path strings.Builder
	for token := range pointer.Tokens() {
		if _, err := strconv.Atoi(token); err == nil {
			path.WriteString("[" + token + "]")
		} else {
			path.WriteString("." + token)
		}
	}
	return fmt.Sprintf("%.*s", maxPathLength, strings.TrimPrefix(path.String(), "."))
}
