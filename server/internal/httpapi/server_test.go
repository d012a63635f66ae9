package httpapi_test

import (
	"crypto/tls"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/apitest"
	"tallyline/server/internal/app"
	"tallyline/server/internal/testdb"
)

func TestHealthIsOKWithDatabase(t *testing.T) {
	server, _ := startWithUser(t)

	server.NewClient("").Get("/healthz").RequireStatus(http.StatusOK)
}

func TestHealthIsUnavailableWithoutDatabase(t *testing.T) {
	server, _ := startWithUser(t)

	disconnectDatabase(t, server)

	server.NewClient("").Get("/healthz").RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestDatabaseOutageDoesNotSignUserOut(t *testing.T) {
	server, user := startWithUser(t)

	disconnectDatabase(t, server)

	user.Get("/data").RequireError(http.StatusInternalServerError, "internal_error")
}

func disconnectDatabase(t *testing.T, server *apitest.Server) {
	t.Helper()
	name := server.DB.Migrator().CurrentDatabase()
	testdb.ExecuteAsAdmin(t, "ALTER DATABASE "+name+" ALLOW_CONNECTIONS false")
	testdb.ExecuteAsAdmin(t, "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "+
		"WHERE usename = current_user AND datname = '"+name+"'")
}

func TestUnknownRouteGetsJSONError(t *testing.T) {
	_, user := startWithUser(t)

	response := user.SendUnvalidated(apitest.Request{Method: http.MethodGet, Path: "/unknown"})

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestUnsupportedMethodGetsJSONError(t *testing.T) {
	_, user := startWithUser(t)

	response := user.SendUnvalidated(apitest.Request{Method: http.MethodGet, Path: "/sync"})

	response.RequireError(http.StatusMethodNotAllowed, "method_not_allowed")
}

func TestResponseIsCompressed(t *testing.T) {
	_, user := startWithUser(t)
	user.SaveRecords(apitest.NewMetrics(10)...)

	header := http.Header{"Accept-Encoding": {"gzip"}}
	response := user.SendUnvalidated(apitest.Request{Method: http.MethodGet, Path: "/data", Header: header})

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestResponseForbidsCaching(t *testing.T) {
	_, user := startWithUser(t)

	assert.Equal(t, "no-store", user.Get("/data").Header.Get("Cache-Control"))
}

func TestMinimumTLSVersionIs12(t *testing.T) {
	server, _ := startWithUser(t)
	connectWithVersion := func(version uint16) error {
		tlsConfig := &tls.Config{RootCAs: server.TLSConfig.RootCAs, MinVersion: version, MaxVersion: version}
		connection, err := tls.Dial("tcp", server.GetAddress(), tlsConfig)
		if err != nil {
			return err
		}
		return connection.Close()
	}

	require.NoError(t, connectWithVersion(tls.VersionTLS12))
	assert.ErrorContains(t, connectWithVersion(tls.VersionTLS11), "protocol version not supported")
}

func TestServerWithoutCertificateServesPlainHTTP(t *testing.T) {
	server, user := startWithUser(t, func(options *app.Options) { options.Certificate = nil })

	assert.Equal(t, "http://"+server.GetAddress(), server.URL)
	user.Get("/data").RequireStatus(http.StatusOK)
}

func TestShutdownCompletesRunningSave(t *testing.T) {
	server, user := startWithUser(t)
	blockingTx := server.DB.Begin()
	require.NoError(t, blockingTx.Exec("LOCK TABLE metrics").Error)
	body := apitest.EncodeJSON(t, apitest.NewRecordSet(apitest.NewMetric()))
	request := user.StartSave(len(body))
	request.WriteBytes(body)
	waitUntil(t, func() bool {
		return server.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'").RowsAffected > 0
	})

	go server.Stop()
	waitUntil(t, func() bool { return !isListening(server.GetAddress()) })
	require.NoError(t, blockingTx.Rollback().Error)

	request.ReadResponse().RequireStatus(http.StatusOK)
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, apitest.Timeout, 10*time.Millisecond)
}

func isListening(address string) bool {
	connection, err := net.Dial("tcp", address)
	if err != nil {
		return false
	}
	connection.Close()
	return true
}
