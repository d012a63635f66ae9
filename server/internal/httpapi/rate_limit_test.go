package httpapi_test

import (
	"net/http"
	"testing"

	"tallyline/server/internal/apitest"
	"tallyline/server/internal/app"
)

// allowOneRequest leaves the test's address no request after the registration in startWithUser.
func allowOneRequest(options *app.Options) { options.Config.AuthRateLimit = 1 }

func trustClientIPHeader(options *app.Options) { options.Config.ClientIPHeader = "X-Real-Ip" }

func postLoginFrom(t *testing.T, user *apitest.Client, clientIP string) apitest.Response {
	t.Helper()
	return user.SendRequest(apitest.Request{
		Method: http.MethodPost,
		Path:   "/auth/login",
		Header: http.Header{"X-Real-Ip": {clientIP}},
		Body:   apitest.EncodeJSON(t, object{"email": user.Email, "password": apitest.Password}),
	})
}

func TestRateLimitCoversEveryPasswordAndResetRoute(t *testing.T) {
	server, user := startWithUser(t, allowOneRequest)

	for _, path := range []string{"/auth/register", "/auth/login", "/auth/password-reset", "/auth/password-reset/confirm"} {
		server.PostJSON(path, object{}).RequireError(http.StatusTooManyRequests, "rate_limited")
	}
	user.SendJSON(http.MethodDelete, "/account", object{}).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestRateLimitExcludesDataRoutes(t *testing.T) {
	_, user := startWithUser(t, allowOneRequest)

	user.Get("/data").RequireStatus(http.StatusOK)
}

func TestRateLimitIgnoresUnconfiguredClientIPHeader(t *testing.T) {
	_, user := startWithUser(t, allowOneRequest)

	postLoginFrom(t, user, "192.0.2.1").RequireStatus(http.StatusTooManyRequests)
}

func TestRateLimitCountsPerProxiedClient(t *testing.T) {
	_, user := startWithUser(t, allowOneRequest, trustClientIPHeader)

	postLoginFrom(t, user, "192.0.2.1").RequireStatus(http.StatusOK)
	postLoginFrom(t, user, "192.0.2.2").RequireStatus(http.StatusOK)
	postLoginFrom(t, user, "192.0.2.1").RequireStatus(http.StatusTooManyRequests)
}

func TestRateLimitCountsPerIPv6Prefix(t *testing.T) {
	_, user := startWithUser(t, allowOneRequest, trustClientIPHeader)

	postLoginFrom(t, user, "2001:db8:0:1::1").RequireStatus(http.StatusOK)
	postLoginFrom(t, user, "2001:db8:0:2::1").RequireStatus(http.StatusOK)
	postLoginFrom(t, user, "2001:db8:0:1::2").RequireStatus(http.StatusTooManyRequests)
}
