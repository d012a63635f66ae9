package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// Session is the Session schema.
type Session struct {
	Token  string
	UserID string
	Email  string
}

// Client sends requests as one device.
type Client struct {
	Endpoint
	Session
}

// Request is an HTTP request. Its Content-Type is JSON unless Header sets another.
type Request struct {
	Method string
	Path   string
	Header http.Header
	Body   []byte
}

// Response is an HTTP response with its whole body.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.SendRequest(Request{Method: http.MethodGet, Path: path})
}

// SendJSON sends body encoded as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	c.t.Helper()
	request := Request{Method: method, Path: path}
	if body != nil {
		request.Body = EncodeJSON(c.t, body)
	}
	return c.SendRequest(request)
}

// SendRequest sends request and validates the exchange against the contract.
func (c *Client) SendRequest(request Request) Response {
	c.t.Helper()
	response := c.SendUnvalidated(request)
	assertConformance(c.t, c.buildHTTPRequest(request), response)
	return response
}

// SendUnvalidated is SendRequest for undocumented routes and for benchmarks.
func (c *Client) SendUnvalidated(request Request) Response {
	c.t.Helper()
	httpResponse, err := c.httpClient.Do(c.buildHTTPRequest(request))
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()
	return readResponse(c.t, httpResponse)
}

func (c *Client) buildHTTPRequest(request Request) *http.Request {
	c.t.Helper()
	httpRequest, err := http.NewRequestWithContext(c.t.Context(), request.Method, c.URL+request.Path, bytes.NewReader(request.Body))
	require.NoError(c.t, err)
	if request.Body != nil {
		httpRequest.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(httpRequest.Header, request.Header)
	return httpRequest
}

func readResponse(t testing.TB, httpResponse *http.Response) Response {
	t.Helper()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	return Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, t: t}
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
}

// RequireJSON is RequireStatus that also decodes the body into target.
func (r Response) RequireJSON(expectedStatus int, target any) {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	require.NoError(r.t, json.Unmarshal(r.Body, target))
}

// RequireError stops the test unless the response is the given error, and returns its message.
func (r Response) RequireError(expectedStatus int, expectedCode string) string {
	r.t.Helper()
	var body struct{ Code, Message string }
	r.RequireJSON(expectedStatus, &body)
	require.Equal(r.t, expectedCode, body.Code, "message: %s", body.Message)
	return body.Message
}

// EncodeJSON returns value as JSON.
func EncodeJSON(t testing.TB, value any) []byte {
	t.Helper()
	data, err := json.Marshal(value)
	require.NoError(t, err)
	return data
}
