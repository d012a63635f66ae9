// Package httpapi serves the routes of api/openapi.yaml.
package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"strings"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/compress"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"tallyline/server/internal/account"
	"tallyline/server/internal/backup"
	"tallyline/server/internal/pubsub"
	"tallyline/server/internal/workbook"
)

const (
	// readTimeout limits the time for the request headers, and then each pause in the body.
	readTimeout = 30 * time.Second
	// writeTimeout limits the time for a whole response: a 25 MiB workbook at 30 KiB/s.
	writeTimeout       = 15 * time.Minute
	idleTimeout        = 2 * time.Minute
	healthCheckTimeout = 5 * time.Second
)

// Options are the dependencies and settings of a Server.
type Options struct {
	DB        *gorm.DB
	Accounts  *account.Service
	Backups   *backup.Service
	Workbooks *workbook.Service
	Broker    *pubsub.Broker
	Logger    *slog.Logger
	// AuthRateLimit and ClientIPHeader are described in config.Config.
	AuthRateLimit  int
	ClientIPHeader string
}

// Server is the HTTP and WebSocket server.
type Server struct {
	Options
	app *fiber.App
	// shutdownStarted is closed by Shutdown.
	shutdownStarted chan struct{}
	// webSocketSemaphore has one unit acquired for each open WebSocket.
	webSocketSemaphore *semaphore.Weighted
}

// NewServer returns a Server with every route registered.
func NewServer(options Options) *Server {
	s := &Server{
		Options:            options,
		shutdownStarted:    make(chan struct{}),
		webSocketSemaphore: semaphore.NewWeighted(maxWebSocketCount),
	}
	s.app = fiber.New(fiber.Config{
		// Handlers read the body through openBody, after the token check. With StreamRequestBody,
		// BodyLimit is only the number of bytes that are buffered before the first handler runs.
		StreamRequestBody: true,
		BodyLimit:         1,
		// The multipart pre-parser writes unencrypted temporary files.
		DisablePreParseMultipartForm: true,

		ReadTimeout:           readTimeout,
		WriteTimeout:          writeTimeout,
		IdleTimeout:           idleTimeout,
		ReadBufferSize:        maxHeaderBytes,
		ProxyHeader:           options.ClientIPHeader,
		EnableIPValidation:    true,
		DisableStartupMessage: true,
		ErrorHandler:          s.sendError,
		JSONEncoder:           func(value any) ([]byte, error) { return json.Marshal(value) },
	})
	// Close on a hijacked connection does nothing otherwise, and could not interrupt a blocked read.
	s.app.Server().KeepHijackedConns = true
	s.registerRoutes()
	return s
}

func (s *Server) registerRoutes() {
	s.app.Use(s.logRequest, s.newPanicRecovery(), setResponseHeaders, compress.New(compress.Config{
		Level: compress.LevelBestSpeed,
		// A workbook is already a ZIP archive.
		Next: func(c *fiber.Ctx) bool { return strings.HasPrefix(c.Path(), "/workbooks/") },
	}))
	limitRate := newRateLimiter(s.AuthRateLimit)

	s.app.Post("/auth/register", limitRate, s.registerUser)
	s.app.Post("/auth/login", limitRate, s.loginUser)
	s.app.Post("/auth/logout", s.requireToken(s.logoutUser))
	s.app.Post("/auth/password-reset", limitRate, s.requestPasswordReset)
	s.app.Post("/auth/password-reset/confirm", limitRate, s.confirmPasswordReset)
	s.app.Delete("/account", limitRate, s.requireToken(s.deleteAccount))

	s.app.Put("/data", s.requireToken(s.saveData))
	s.app.Get("/data", s.requireToken(s.restoreData))
	s.app.Delete("/data", s.requireToken(s.deleteData))
	s.app.Get("/data/summary", s.requireToken(s.getSummary))
	s.app.Post("/sync", s.requireToken(s.syncData))

	s.app.Post("/workbooks", s.requireToken(s.uploadWorkbook))
	s.app.Get("/workbooks", s.requireToken(s.listWorkbooks))
	s.app.Get("/workbooks/:id", s.requireToken(s.downloadWorkbook))
	s.app.Delete("/workbooks/:id", s.requireToken(s.deleteWorkbook))

	s.app.Get("/events", websocket.New(s.subscribeToEvents))
	s.app.Get("/healthz", s.getHealth)
}

// Serve accepts connections from listener until Shutdown is called.
func (s *Server) Serve(listener net.Listener) error {
	return s.app.Listener(listener)
}

// Shutdown closes the listener and the WebSockets, and waits for running requests until ctx is done.
func (s *Server) Shutdown(ctx context.Context) error {
	close(s.shutdownStarted)
	return errors.Join(s.app.ShutdownWithContext(ctx), s.webSocketSemaphore.Acquire(ctx, maxWebSocketCount))
}

func (s *Server) getHealth(c *fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.UserContext(), healthCheckTimeout)
	defer cancel()
	if err := s.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return errors.Join(errDatabaseUnavailable, err)
	}
	return c.JSON(fiber.Map{"status": "ok"})
}
