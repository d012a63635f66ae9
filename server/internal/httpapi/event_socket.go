package httpapi

import (
	"errors"
	"fmt"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/gofiber/contrib/websocket"
)

const (
	pongTimeout           = 3 * pingInterval
	messageWriteTimeout   = 10 * time.Second
	closeHandshakeTimeout = time.Second
)

var errDisconnected = errors.New("WebSocket client disconnected")

// eventSocket is a WebSocket with a goroutine that reads from it. One other goroutine may write.
type eventSocket struct {
	connection *websocket.Conn
	// firstMessage receives the client's first message. Later ones are discarded.
	firstMessage chan []byte
	// disconnected is closed when reading has ended.
	disconnected chan struct{}
}

func openEventSocket(connection *websocket.Conn) *eventSocket {
	socket := &eventSocket{
		connection:   connection,
		firstMessage: make(chan []byte, 1),
		disconnected: make(chan struct{}),
	}
	connection.SetReadLimit(maxAuthBodyBytes)
	connection.SetPongHandler(func(string) error { return socket.extendReadDeadline() })
	go socket.readMessages()
	return socket
}

// readMessages continues after the first message, because reading handles pong and close frames.
func (s *eventSocket) readMessages() {
	defer close(s.disconnected)
	if err := s.extendReadDeadline(); err != nil {
		return
	}
	for messageIndex := 0; ; messageIndex++ {
		_, data, err := s.connection.ReadMessage()
		if err != nil {
			return
		}
		if messageIndex == 0 {
			s.firstMessage <- data
		}
	}
}

func (s *eventSocket) extendReadDeadline() error {
	return s.connection.SetReadDeadline(time.Now().Add(pongTimeout))
}

func (s *eventSocket) sendJSON(value any) error {
	data, err := json.Marshal(value)
	if err != nil {
		return fmt.Errorf("encode WebSocket message: %w", err)
	}
	return s.sendMessage(websocket.TextMessage, data)
}

func (s *eventSocket) sendMessage(messageType int, data []byte) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(messageWriteTimeout)); err != nil {
		return errors.Join(errDisconnected, err)
	}
	if err := s.connection.WriteMessage(messageType, data); err != nil {
		return errors.Join(errDisconnected, err)
	}
	return nil
}

// closeWithCode sends closeCode and returns once the reading goroutine has ended.
func (s *eventSocket) closeWithCode(closeCode int) {
	if err := s.sendMessage(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, "")); err == nil {
		select {
		case <-s.disconnected:
		case <-time.After(closeHandshakeTimeout):
		}
	}
	s.connection.Close()
	<-s.disconnected
}
