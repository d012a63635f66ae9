package apitest

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"
)

// EventStream is a WebSocket on /events.
type EventStream struct {
	connection *websocket.Conn
	t          testing.TB
}

// SubscribeToEvents opens /events and sends the client's token.
func (c *Client) SubscribeToEvents() EventStream {
	c.t.Helper()
	return c.OpenEventStream(EncodeJSON(c.t, Object{"token": c.Token}))
}

// OpenEventStream opens /events with an Origin header, as the app does, and sends firstMessage.
func (e Endpoint) OpenEventStream(firstMessage []byte) EventStream {
	e.t.Helper()
	dialer := websocket.Dialer{TLSClientConfig: e.TLSConfig}
	connection, response, err := dialer.Dial("wss://"+e.GetAddress()+"/events", http.Header{"Origin": {"http://localhost:5173"}})
	require.NoError(e.t, err)
	defer response.Body.Close()
	e.t.Cleanup(func() { connection.Close() })
	require.NoError(e.t, connection.SetReadDeadline(time.Now().Add(Timeout)))
	require.NoError(e.t, connection.WriteMessage(websocket.TextMessage, firstMessage))
	return EventStream{connection: connection, t: e.t}
}

// ReceiveSummary waits for the next message, which must be a valid Summary.
func (s EventStream) ReceiveSummary() (summary Summary) {
	s.t.Helper()
	var message Object
	require.NoError(s.t, s.connection.ReadJSON(&message))
	require.NoError(s.t, ValidateValue(s.t, "Summary", message))
	require.NoError(s.t, json.Unmarshal(EncodeJSON(s.t, message), &summary))
	return summary
}

// ReceiveCloseCode waits for the next frame, which must close the connection with an EventsCloseCode.
func (s EventStream) ReceiveCloseCode() int {
	s.t.Helper()
	_, message, err := s.connection.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError, "message: %s", message)
	require.NoError(s.t, ValidateValue(s.t, "EventsCloseCode", float64(closeError.Code)))
	return closeError.Code
}
