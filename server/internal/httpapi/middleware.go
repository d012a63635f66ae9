package httpapi

import (
	"net"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/limiter"
	"github.com/gofiber/fiber/v2/middleware/recover"

	"tallyline/server/internal/account"
)

type authenticatedHandler func(c *fiber.Ctx, identity account.Identity) error

func (s *Server) requireToken(handler authenticatedHandler) fiber.Handler {
	return func(c *fiber.Ctx) error {
		scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return account.ErrInvalidToken
		}
		identity, err := s.Accounts.VerifyToken(c.UserContext(), token)
		if err != nil {
			return err
		}
		return handler(c, identity)
	}
}

// logRequest logs the route pattern and not the URL, so no text chosen by a client reaches the log.
func (s *Server) logRequest(c *fiber.Ctx) error {
	startTime := time.Now()
	err := c.Next()
	if err != nil {
		err = s.sendError(c, err)
	}
	s.Logger.Info("request",
		"method", c.Method(),
		"route", c.Route().Path,
		"status", c.Response().StatusCode(),
		"duration_ms", time.Since(startTime).Milliseconds(),
	)
	return err
}

func (s *Server) newPanicRecovery() fiber.Handler {
	return recover.New(recover.Config{
		EnableStackTrace: true,
		StackTraceHandler: func(*fiber.Ctx, any) {
			s.Logger.Error("handler panicked", "stack", string(debug.Stack()))
		},
	})
}

func setResponseHeaders(c *fiber.Ctx) error {
	// The phone's HTTP cache would otherwise keep tokens and records on disk.
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

func newRateLimiter(requestsPerMinute int) fiber.Handler {
	return limiter.New(limiter.Config{
		Max:          requestsPerMinute,
		Expiration:   time.Minute,
		KeyGenerator: getRateLimitKey,
		LimitReached: func(*fiber.Ctx) error { return fiber.ErrTooManyRequests },
	})
}

// getRateLimitKey returns an IPv4 address, or the /64 prefix from which one IPv6 client picks addresses.
func getRateLimitKey(c *fiber.Ctx) string {
	ip := net.ParseIP(c.IP())
	if ip.To4() == nil {
		ip = ip.Mask(net.CIDRMask(64, 128))
	}
	return ip.String()
}
