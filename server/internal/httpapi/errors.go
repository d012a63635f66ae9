package httpapi

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/gofiber/fiber/v2"

	"tallyline/server/internal/account"
	"tallyline/server/internal/backup"
	"tallyline/server/internal/database"
	"tallyline/server/internal/record"
	"tallyline/server/internal/validation"
	"tallyline/server/internal/workbook"
)

var (
	errCompressedBody      = errors.New("request has a Content-Encoding")
	errIncompleteBody      = errors.New("request body is incomplete")
	errDatabaseUnavailable = errors.New("database is unavailable")
)

type mediaTypeError struct {
	expectedMediaType string
}

func (e *mediaTypeError) Error() string {
	return "Content-Type must be " + e.expectedMediaType
}

// errorResponse is the Error schema. The app shows Message to its user.
type errorResponse struct {
	Status  int    `json:"-"`
	Code    string `json:"code"`
	Message string `json:"message"`
}

var unauthorizedResponse = errorResponse{http.StatusUnauthorized, "unauthorized",
	"You've been signed out. Sign in again."}

var responsesBySentinel = map[error]errorResponse{
	account.ErrInvalidToken:  unauthorizedResponse,
	database.ErrUserNotFound: unauthorizedResponse,
	account.ErrEmailTaken: {http.StatusConflict, "email_taken",
		"This email already has an account. Sign in instead."},
	account.ErrInvalidCredentials: {http.StatusUnauthorized, "invalid_credentials",
		"Wrong email or password."},
	account.ErrWrongPassword: {http.StatusForbidden, "wrong_password",
		"Wrong password."},
	account.ErrPasswordTooLong: {http.StatusBadRequest, "invalid_request",
		"This password is too long. Use at most 72 characters, or fewer with accents or emoji."},
	account.ErrInvalidResetCode: {http.StatusBadRequest, "invalid_reset_code",
		"This code is wrong or has expired. Check it, or ask for a new one."},
	backup.ErrCursorExpired: {http.StatusConflict, "cursor_expired",
		"The backup was replaced since this phone last synced. Sync again."},
	backup.ErrTooManyMetrics: {http.StatusUnprocessableEntity, "limit_exceeded",
		"A backup holds up to 200 metrics. Delete some and try again."},
	backup.ErrTooManyEntries: {http.StatusUnprocessableEntity, "limit_exceeded",
		"A backup holds up to 250,000 entries. Delete some and try again."},
	workbook.ErrTooManyWorkbooks: {http.StatusUnprocessableEntity, "limit_exceeded",
		"The server keeps up to 10 workbooks. Delete one and try again."},
	workbook.ErrNotFound: {http.StatusNotFound, "not_found",
		"This workbook is no longer on the server."},
	errCompressedBody: {http.StatusUnsupportedMediaType, "unsupported_media_type",
		"The server doesn't accept compressed uploads."},
	errIncompleteBody: {http.StatusBadRequest, "invalid_request",
		"The upload was interrupted. Try again."},
	errDatabaseUnavailable: {http.StatusServiceUnavailable, "unavailable",
		"The server can't reach its database."},
	fiber.ErrTooManyRequests: {http.StatusTooManyRequests, "rate_limited",
		"Too many attempts. Wait a minute and try again."},
	fiber.ErrUpgradeRequired: {http.StatusUpgradeRequired, "upgrade_required",
		"This address accepts only WebSocket connections."},
	fiber.ErrMethodNotAllowed: {http.StatusMethodNotAllowed, "method_not_allowed",
		"This address doesn't accept that kind of request."},
}

func (s *Server) sendError(c *fiber.Ctx, err error) error {
	response := describeError(err)
	if response.Status >= http.StatusInternalServerError {
		s.Logger.Error("request failed", "method", c.Method(), "route", c.Route().Path, "error", err)
	}
	if err := c.Status(response.Status).JSON(response); err != nil {
		return err
	}
	if hasLargeBody(c) {
		drainAfterResponse(c)
	}
	return nil
}

func describeError(err error) errorResponse {
	for sentinel, response := range responsesBySentinel {
		if errors.Is(err, sentinel) {
			return response
		}
	}
	if cause, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errorResponse{http.StatusRequestEntityTooLarge, "body_too_large",
			fmt.Sprintf("The upload is larger than the server's limit of %s.", formatSize(cause.Limit))}
	}
	if cause, ok := errors.AsType[*mediaTypeError](err); ok {
		return newRejection(http.StatusUnsupportedMediaType, "unsupported_media_type", cause)
	}
	if cause, ok := errors.AsType[*record.DuplicateIDError](err); ok {
		return newRejection(http.StatusBadRequest, "duplicate_id", cause)
	}
	if cause, ok := errors.AsType[*validation.Error](err); ok {
		if errors.Is(err, record.ErrInvalidRecord) {
			return newRejection(http.StatusBadRequest, "invalid_record", cause)
		}
		return newRejection(http.StatusBadRequest, "invalid_request", cause)
	}
	if cause, ok := errors.AsType[*fiber.Error](err); ok {
		if cause.Code == http.StatusNotFound {
			return errorResponse{http.StatusNotFound, "not_found", "The server has nothing at this address."}
		}
		// Fiber's remaining errors are malformed, oversized or late request headers.
		return errorResponse{http.StatusBadRequest, "invalid_request", "The server couldn't read the request."}
	}
	return errorResponse{http.StatusInternalServerError, "internal_error",
		"Something went wrong on the server. Try again in a moment."}
}

func newRejection(status int, code string, cause error) errorResponse {
	return errorResponse{status, code, fmt.Sprintf("The server can't accept this: %s.", cause)}
}

func formatSize(byteCount int64) string {
	if byteCount >= 1<<20 {
		return fmt.Sprintf("%d MB", byteCount>>20)
	}
	return fmt.Sprintf("%d KB", byteCount>>10)
}
