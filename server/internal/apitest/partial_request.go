package apitest

import (
	"bufio"
	"crypto/tls"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// PartialRequest is a request whose body the test writes itself, in as many steps as it likes.
type PartialRequest struct {
	Connection *tls.Conn
	t          testing.TB
}

// StartSave sends the headers of PUT /data.
func (c *Client) StartSave(contentLength int) PartialRequest {
	c.t.Helper()
	return c.StartRequest("PUT /data", fmt.Sprintf("Content-Length: %d", contentLength))
}

// StartRequest sends the headers of a request. framingHeader is a Content-Length or Transfer-Encoding line.
func (c *Client) StartRequest(methodAndPath, framingHeader string) PartialRequest {
	c.t.Helper()
	connection, err := tls.Dial("tcp", c.GetAddress(), c.TLSConfig)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { connection.Close() })
	require.NoError(c.t, connection.SetDeadline(time.Now().Add(Timeout)))

	request := PartialRequest{Connection: connection, t: c.t}
	request.WriteBytes(fmt.Appendf(nil,
		"%s HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nAuthorization: Bearer %s\r\n%s\r\n\r\n",
		methodAndPath, c.Token, framingHeader))
	return request
}

// WriteBytes sends data.
func (r PartialRequest) WriteBytes(data []byte) {
	r.t.Helper()
	_, err := r.Connection.Write(data)
	require.NoError(r.t, err)
}

// WriteChunk sends data in chunked transfer encoding. Empty data ends the body.
func (r PartialRequest) WriteChunk(data []byte) {
	r.t.Helper()
	r.WriteBytes(fmt.Appendf(nil, "%x\r\n%s\r\n", len(data), data))
}

// ReadResponse waits for the response.
func (r PartialRequest) ReadResponse() Response {
	r.t.Helper()
	httpResponse, err := http.ReadResponse(bufio.NewReader(r.Connection), nil)
	require.NoError(r.t, err)
	defer httpResponse.Body.Close()
	return readResponse(r.t, httpResponse)
}
