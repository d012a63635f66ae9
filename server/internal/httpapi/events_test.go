package httpapi_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/apitest"
)

// subscribeToChanges returns a stream whose initial summary has been received.
func subscribeToChanges(client *apitest.Client) apitest.EventStream {
	stream := client.SubscribeToEvents()
	stream.ReceiveSummary()
	return stream
}

func TestEventsStartWithCurrentSummary(t *testing.T) {
	_, user := startWithUser(t)
	user.SaveRecords(apitest.NewMetric())

	assert.Equal(t, user.GetSummary(), user.SubscribeToEvents().ReceiveSummary())
}

func TestEventFollowsEachKindOfChange(t *testing.T) {
	_, user := startWithUser(t)
	stream := subscribeToChanges(user)

	user.SaveRecords(apitest.NewMetric())
	assert.Equal(t, 1, stream.ReceiveSummary().MetricCount)

	user.SyncAll(apitest.NewMetric())
	assert.Equal(t, 2, stream.ReceiveSummary().MetricCount)

	user.DeleteData()
	assert.Equal(t, 0, stream.ReceiveSummary().MetricCount)
}

func TestEventReachesClientOfSecondInstance(t *testing.T) {
	server, user := startWithUser(t)
	stream := subscribeToChanges(server.StartPeer().NewClient(user.Token))

	cursor := user.SaveRecords(apitest.NewMetric())

	assert.Equal(t, cursor, stream.ReceiveSummary().Cursor)
}

func TestNoEventIsSentWhileSummaryIsUnchanged(t *testing.T) {
	server, user := startWithUser(t)
	stream := subscribeToChanges(user)

	server.RegisterUser().SaveRecords(apitest.NewMetric())
	server.LoginUser(user.Email).RevokeToken()
	user.SyncAll()

	cursor := user.SaveRecords()
	assert.Equal(t, cursor, stream.ReceiveSummary().Cursor)
}

func TestEventSurvivesLossOfListenConnection(t *testing.T) {
	server, user := startWithUser(t)
	stream := subscribeToChanges(user)
	user.SaveRecords()
	stream.ReceiveSummary() // The instance is now listening.
	result := server.DB.Exec(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN%'`)
	require.EqualValues(t, 1, result.RowsAffected)

	cursor := user.SaveRecords(apitest.NewMetric())

	assert.Equal(t, cursor, stream.ReceiveSummary().Cursor)
}

func TestRevocationClosesOpenWebSocket(t *testing.T) {
	server, _ := startWithUser(t)
	revocations := map[string]func(*apitest.Client){
		"logout":           (*apitest.Client).RevokeToken,
		"account deletion": (*apitest.Client).DeleteAccount,
		"password reset":   func(c *apitest.Client) { confirmReset(server, c.Email, requestResetCode(server, c.Email)) },
	}
	for name, revokeToken := range revocations {
		user := server.RegisterUser()
		stream := subscribeToChanges(user)

		revokeToken(user)

		assert.Equal(t, 4401, stream.ReceiveCloseCode(), name)
	}
}

func TestMalformedFirstMessageClosesWebSocket(t *testing.T) {
	server, user := startWithUser(t)

	assert.Equal(t, 4400, server.OpenEventStream([]byte(user.Token)).ReceiveCloseCode())
}

func TestOversizedMessageClosesWebSocket(t *testing.T) {
	server, _ := startWithUser(t)

	assert.Equal(t, 1009, server.OpenEventStream(bytes.Repeat([]byte(" "), 4097)).ReceiveCloseCode())
}

func TestShutdownClosesWebSocket(t *testing.T) {
	server, user := startWithUser(t)
	stream := subscribeToChanges(user)

	go server.Stop()

	assert.Equal(t, 1001, stream.ReceiveCloseCode())
}

func TestEventsRequireWebSocketHandshake(t *testing.T) {
	_, user := startWithUser(t)

	user.Get("/events").RequireError(http.StatusUpgradeRequired, "upgrade_required")
}
