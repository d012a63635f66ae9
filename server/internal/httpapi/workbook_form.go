package httpapi

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"unicode/utf8"

	"github.com/gofiber/fiber/v2"

	"tallyline/server/internal/validation"
)

const (
	maxWorkbookBytes          = 25 << 20
	maxMultipartOverheadBytes = 16 << 10
	maxWorkbookNameLength     = 255
)

var errInvalidForm = &validation.Error{Reason: `must be a form with one part, named "file"`}

// readWorkbookForm reads the only part of a multipart body into memory.
func readWorkbookForm(c *fiber.Ctx) (name string, content []byte, err error) {
	body, err := openBody(c, fiber.MIMEMultipartForm, maxWorkbookBytes+maxMultipartOverheadBytes)
	if err != nil {
		return "", nil, err
	}
	form := multipart.NewReader(body, string(c.Request().Header.MultipartFormBoundary()))
	part, err := form.NextRawPart()
	if err != nil || part.FormName() != "file" {
		return "", nil, errInvalidForm
	}
	if name, err = decodeFilename(part.FileName()); err != nil {
		return "", nil, err
	}

	content, err = io.ReadAll(http.MaxBytesReader(nil, part, maxWorkbookBytes))
	switch {
	case errors.Is(err, io.ErrUnexpectedEOF):
		return "", nil, errIncompleteBody
	case err != nil:
		return "", nil, err
	case len(content) == 0:
		return "", nil, &validation.Error{Path: "file", Reason: "must not be empty"}
	}
	if _, err := form.NextRawPart(); !errors.Is(err, io.EOF) {
		return "", nil, errInvalidForm
	}
	return name, content, nil
}

// decodeFilename reverses the percent-encoding that React Native's FormData applies (RFC 7578, 4.2).
// A filename that is not valid percent-encoding, such as "100%.xlsx", is taken literally.
func decodeFilename(filename string) (string, error) {
	if decoded, err := url.PathUnescape(filename); err == nil && utf8.ValidString(decoded) {
		filename = decoded
	}
	if filename == "" || !utf8.ValidString(filename) || utf8.RuneCountInString(filename) > maxWorkbookNameLength {
		reason := fmt.Sprintf("must be text of 1 to %d characters", maxWorkbookNameLength)
		return "", &validation.Error{Path: "filename", Reason: reason}
	}
	return filename, nil
}
