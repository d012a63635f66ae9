package httpapi

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"

	"tallyline/server/internal/validation"
)

const (
	maxHeaderBytes    = 16 << 10
	maxAuthBodyBytes  = 4 << 10
	maxRecordSetBytes = 128 << 20
	bodyBufferBytes   = 64 << 10
	maxDrainBytes     = 2 * maxRecordSetBytes
	drainPauseTimeout = 5 * time.Second
)

// openBody returns the request body as a stream that fails with *http.MaxBytesError after maxBytes.
// Handlers must not call Ctx.Body or Ctx.MultipartForm, which buffer and decompress without a limit.
func openBody(c *fiber.Ctx, expectedMediaType string, maxBytes int64) (io.Reader, error) {
	if encoding := c.Get(fiber.HeaderContentEncoding); encoding != "" && !strings.EqualFold(encoding, "identity") {
		return nil, errCompressedBody
	}
	mediaType, _, _ := strings.Cut(c.Get(fiber.HeaderContentType), ";")
	if !strings.EqualFold(strings.TrimSpace(mediaType), expectedMediaType) {
		return nil, &mediaTypeError{expectedMediaType: expectedMediaType}
	}
	if int64(c.Request().Header.ContentLength()) > maxBytes {
		return nil, &http.MaxBytesError{Limit: maxBytes}
	}
	if !c.Request().IsBodyStream() {
		return http.NoBody, nil
	}
	stream := deadlineReader{reader: c.Request().BodyStream(), connection: c.Context().Conn(), timeout: readTimeout}
	return bufio.NewReaderSize(http.MaxBytesReader(nil, io.NopCloser(stream), maxBytes), bodyBufferBytes), nil
}

// readAuthBody decodes and validates a JSON body of at most maxAuthBodyBytes.
func readAuthBody[T any](c *fiber.Ctx) (request T, err error) {
	body, err := openBody(c, fiber.MIMEApplicationJSON, maxAuthBodyBytes)
	if err != nil {
		return request, err
	}
	data, err := io.ReadAll(body)
	if err != nil {
		return request, err
	}
	if err := validation.DecodeJSON(data, &request); err != nil {
		return request, err
	}
	return request, validation.CheckStruct(request)
}

// deadlineReader renews the read deadline before each read, so that a slow upload can take any time
// while a stalled one fails.
type deadlineReader struct {
	reader     io.Reader
	connection net.Conn
	timeout    time.Duration
}

func (r deadlineReader) Read(buffer []byte) (int, error) {
	if err := r.connection.SetReadDeadline(time.Now().Add(r.timeout)); err != nil {
		return 0, fmt.Errorf("%w: %w", errIncompleteBody, err)
	}
	byteCount, err := r.reader.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = fmt.Errorf("%w: %w", errIncompleteBody, err)
	}
	return byteCount, err
}

// hasLargeBody reports whether the client may still be uploading when a handler rejects the request.
func hasLargeBody(c *fiber.Ctx) bool {
	const chunkedContentLength = -1
	contentLength := c.Request().Header.ContentLength()
	return c.Request().IsBodyStream() && (contentLength > maxAuthBodyBytes || contentLength == chunkedContentLength)
}

// drainAfterResponse sends the response, discards the rest of the upload and closes the connection.
// Closing at once would reset it, and a client that reads only after its upload, as Android's does,
// would see a network failure in place of the error.
func drainAfterResponse(c *fiber.Ctx) {
	c.Response().SetConnectionClose()
	response := c.Response().String()
	c.Context().HijackSetNoResponse(true)
	c.Context().Hijack(func(connection net.Conn) {
		defer connection.Close()
		if _, err := io.WriteString(connection, response); err != nil {
			return
		}
		upload := deadlineReader{reader: connection, connection: connection, timeout: drainPauseTimeout}
		_, _ = io.CopyN(io.Discard, upload, maxDrainBytes) // Ends with an error when the client closes.
	})
}
