package httpapi_test

import (
	"bytes"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallyline/server/internal/apitest"
)

func TestMalformedRecordSetNamesCauseAndChangesNothing(t *testing.T) {
	_, user := startWithUser(t)
	user.SaveRecords(apitest.NewMetric())
	expected := user.RestoreRecords()
	expectedCauseByBody := map[string]string{
		``:                            "the body is incomplete JSON",
		`{"metrics":[`:                "the body is incomplete JSON",
		`{"metrics":[}`:               "the body is not valid JSON at byte 12",
		`[]`:                          "the body must be an object",
		`{}`:                          "metrics is required",
		`{"metrics":[]}`:              "entries is required",
		`{"metrics":[],"entries":[]}`: "chartConfigs is required",
		`{"metrics":null}`:            "metrics must be an array",
		`{"metrics":[],"metrics":[]}`: "metrics appears twice",
		`{"settings":{}}`:             "settings is not a known field",
		`{"cursor":1}`:                "cursor must be text",
		`{"cursor":""}`:               "cursor must not be empty",
		`{"metrics":[],"entries":[],"chartConfigs":[]}{}`:            "the body must end after the record set",
		`{"metrics":[],"entries":[],"chartConfigs":[],"cursor":"a"}`: "cursor is not a known field",
		`{"metrics":` + strings.Repeat("[", 100_000):                 "the body is not valid JSON",
	}

	for body, expectedCause := range expectedCauseByBody {
		response := user.SendRequest(apitest.Request{Method: http.MethodPut, Path: "/data", Body: []byte(body)})

		assert.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_request"), expectedCause)
	}
	assert.Equal(t, expected, user.RestoreRecords())
}

func TestDuplicateIDRejectsWholeUpload(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()
	entry := apitest.NewEntry(metric)

	response := user.PostSync("", metric, entry, entry.DeleteAt(1))

	assert.Contains(t, response.RequireError(http.StatusBadRequest, "duplicate_id"), "entries[1] repeats the id "+entry.ID())
	assert.Empty(t, user.SyncAll().ListRecords())
}

func TestOversizedRecordRejectsWholeUpload(t *testing.T) {
	_, user := startWithUser(t)
	oversizedMetric := apitest.NewMetric().WithFields(object{"reminders": slices.Repeat([]object{{}}, 20_000)})

	response := user.PostSync("", apitest.NewMetric(), oversizedMetric)

	assert.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_record"), "metrics[1] must be at most 32768 bytes")
	assert.Empty(t, user.SyncAll().ListRecords())
}

func TestInvalidRecordIsRejectedBeforeRestOfBody(t *testing.T) {
	_, user := startWithUser(t)

	request := user.StartSave(100 << 20)
	request.WriteBytes([]byte(`{"metrics":[` + strings.Repeat("{},", 10_000)))

	request.ReadResponse().RequireError(http.StatusBadRequest, "invalid_record")
}

func TestOversizedRecordSetIsRejectedBeforeItIsSent(t *testing.T) {
	_, user := startWithUser(t)

	request := user.StartSave(128<<20 + 1)
	request.WriteBytes([]byte("{"))

	assert.Contains(t, request.ReadResponse().RequireError(http.StatusRequestEntityTooLarge, "body_too_large"), "128 MB")
}

func TestTokenIsCheckedBeforeBodySize(t *testing.T) {
	server, _ := startWithUser(t)

	request := server.NewClient("invalid").StartSave(128<<20 + 1)
	request.WriteBytes([]byte("{"))

	request.ReadResponse().RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestClientThatReadsAfterLargeUploadReceivesError(t *testing.T) {
	server, _ := startWithUser(t)
	body := bytes.Repeat([]byte(" "), 16<<20)

	request := server.NewClient("invalid").StartSave(len(body))
	request.WriteBytes(body)

	request.ReadResponse().RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestAuthBodyLimitIs4KiB(t *testing.T) {
	server, user := startWithUser(t)

	response := server.PostLogin(user.Email, strings.Repeat("x", 4096))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large"), "4 KB")
}

func TestBodyLimitAppliesToChunkedBody(t *testing.T) {
	_, user := startWithUser(t)

	request := user.StartRequest("POST /auth/login", "Transfer-Encoding: chunked")
	request.WriteChunk(bytes.Repeat([]byte(" "), 4097))

	request.ReadResponse().RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestChunkedRecordSetIsSaved(t *testing.T) {
	_, user := startWithUser(t)
	metric := apitest.NewMetric()

	request := user.StartRequest("PUT /data", "Transfer-Encoding: chunked")
	for chunk := range slices.Chunk(apitest.EncodeJSON(t, apitest.NewRecordSet(metric)), 50) {
		request.WriteChunk(chunk)
	}
	request.WriteChunk(nil)

	request.ReadResponse().RequireStatus(http.StatusOK)
	assertRecords(t, user.RestoreRecords(), metric)
}

func TestCompressedOrNonJSONBodyIsRejected(t *testing.T) {
	_, user := startWithUser(t)
	body := apitest.EncodeJSON(t, apitest.NewRecordSet())

	for _, header := range []http.Header{{"Content-Encoding": {"gzip"}}, {"Content-Type": {"text/plain"}}} {
		response := user.SendRequest(apitest.Request{Method: http.MethodPut, Path: "/data", Header: header, Body: body})

		response.RequireError(http.StatusUnsupportedMediaType, "unsupported_media_type")
	}
}

func TestAuthBodyWithUnknownFieldIsRejected(t *testing.T) {
	server, user := startWithUser(t)

	response := server.PostJSON("/auth/login", object{"email": user.Email, "password": apitest.Password, "remember": true})

	assert.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_request"), "remember is not a known field")
}
