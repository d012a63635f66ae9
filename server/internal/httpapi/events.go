package httpapi

import (
	"context"
	"errors"
	"time"

	"github.com/gofiber/contrib/websocket"

	"tallyline/server/internal/account"
	"tallyline/server/internal/backup"
	"tallyline/server/internal/database"
	"tallyline/server/internal/validation"
)

const (
	maxWebSocketCount     = 10_000
	authenticationTimeout = 10 * time.Second
	pingInterval          = 30 * time.Second

	closeInvalidMessage = 4400
	closeUnauthorized   = 4401
)

var (
	errInvalidMessage = errors.New("first message is late or is not an EventsAuthentication")
	errShuttingDown   = errors.New("server is shutting down")
)

type eventsAuthentication struct {
	Token string `json:"token"`
}

func (s *Server) subscribeToEvents(connection *websocket.Conn) {
	socket := openEventSocket(connection)
	if !s.webSocketSemaphore.TryAcquire(1) {
		socket.closeWithCode(websocket.CloseInternalServerErr)
		return
	}
	defer s.webSocketSemaphore.Release(1)

	switch err := s.streamSummaries(context.Background(), socket); {
	case errors.Is(err, errShuttingDown), errors.Is(err, errDisconnected):
		socket.closeWithCode(websocket.CloseGoingAway)
	case errors.Is(err, errInvalidMessage):
		socket.closeWithCode(closeInvalidMessage)
	case errors.Is(err, account.ErrInvalidToken), errors.Is(err, database.ErrUserNotFound):
		socket.closeWithCode(closeUnauthorized)
	default:
		s.Logger.Error("event stream failed", "error", err)
		socket.closeWithCode(websocket.CloseInternalServerErr)
	}
}

// streamSummaries sends the summary and then each changed one. It returns the reason for stopping.
func (s *Server) streamSummaries(ctx context.Context, socket *eventSocket) error {
	token, err := s.receiveToken(socket)
	if err != nil {
		return err
	}
	identity, err := s.Accounts.VerifyToken(ctx, token)
	if err != nil {
		return err
	}
	// Subscribing before the first read leaves no interval in which a change could be missed.
	notifications, unsubscribe := s.Broker.Subscribe(identity.UserID)
	defer unsubscribe()
	pingTicks := time.Tick(pingInterval)

	var sentCursor string
	for {
		summary, err := s.getSummaryByToken(ctx, token)
		if err != nil {
			return err
		}
		if summary.Cursor != sentCursor {
			if err := socket.sendJSON(newSummaryResponse(summary)); err != nil {
				return err
			}
			sentCursor = summary.Cursor
		}
		select {
		case <-notifications:
		case <-pingTicks:
			if err := socket.sendMessage(websocket.PingMessage, nil); err != nil {
				return err
			}
		case <-socket.disconnected:
			return errDisconnected
		case <-s.shutdownStarted:
			return errShuttingDown
		}
	}
}

func (s *Server) receiveToken(socket *eventSocket) (string, error) {
	select {
	case data := <-socket.firstMessage:
		var message eventsAuthentication
		if err := validation.DecodeJSON(data, &message); err != nil {
			return "", errInvalidMessage
		}
		return message.Token, nil
	case <-time.After(authenticationTimeout):
		return "", errInvalidMessage
	case <-socket.disconnected:
		return "", errDisconnected
	case <-s.shutdownStarted:
		return "", errShuttingDown
	}
}

// getSummaryByToken authenticates on each call, because a token can expire or be revoked while the
// connection is open.
func (s *Server) getSummaryByToken(ctx context.Context, token string) (backup.Summary, error) {
	identity, err := s.Accounts.VerifyToken(ctx, token)
	if err != nil {
		return backup.Summary{}, err
	}
	return s.Backups.GetSummary(ctx, identity.UserID)
}
