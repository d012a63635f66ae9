package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallyline/server/internal/apitest"
)

func TestRegisterNormalizesEmail(t *testing.T) {
	server, _ := startWithUser(t)

	var session apitest.Session
	server.PostJSON("/auth/register", object{"email": " New.User@Example.COM ", "password": apitest.Password}).
		RequireJSON(http.StatusCreated, &session)

	assert.Equal(t, "new.user@example.com", session.Email)
}

func TestRegisterRejectsTakenEmailInAnotherCase(t *testing.T) {
	server, user := startWithUser(t)

	response := server.PostJSON("/auth/register", object{"email": strings.ToUpper(user.Email), "password": "other password"})

	response.RequireError(http.StatusConflict, "email_taken")
}

func TestRegisterRejectsInvalidCredentials(t *testing.T) {
	server, _ := startWithUser(t)
	testCases := []struct{ email, password, expectedMessage string }{
		{"", "12345678", "email is required"},
		{"new.example.com", "12345678", "email must be an address"},
		{"new\x00@example.com", "12345678", "email must be an address"},
		{"new@example.com\r\nBcc: other@example.com", "12345678", "email must be an address"},
		{"new@example.com", "1234567", "password must have at least 8 characters"},
		{"new@example.com", "🔑🔑🔑🔑", "password must have at least 8 characters"},
		{"new@example.com", strings.Repeat("x", 73), "password is too long"},
		{"new@example.com", strings.Repeat("é", 37), "password is too long"},
	}
	for _, testCase := range testCases {
		response := server.PostJSON("/auth/register", object{"email": testCase.email, "password": testCase.password})

		assert.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_request"), testCase.expectedMessage)
	}
}

func TestLoginIgnoresEmailCaseAndSpaces(t *testing.T) {
	server, user := startWithUser(t)

	device := server.LoginUser(strings.ToUpper(user.Email) + " ")

	assert.Equal(t, user.UserID, device.UserID)
}

func TestLoginAnswersUnknownEmailLikeWrongPassword(t *testing.T) {
	server, user := startWithUser(t)

	wrongPassword := server.PostLogin(user.Email, "wrong password")
	unknownEmail := server.PostLogin("unknown@example.com", apitest.Password)

	assert.Equal(t,
		wrongPassword.RequireError(http.StatusUnauthorized, "invalid_credentials"),
		unknownEmail.RequireError(http.StatusUnauthorized, "invalid_credentials"))
}

func TestLoginComparesBytesAfterBcryptLimit(t *testing.T) {
	server, _ := startWithUser(t)
	password := strings.Repeat("x", 72)
	server.PostJSON("/auth/register", object{"email": "new@example.com", "password": password}).RequireStatus(http.StatusCreated)

	server.PostLogin("new@example.com", password).RequireStatus(http.StatusOK)
	server.PostLogin("new@example.com", password+"y").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestLogoutRevokesOnlyItsOwnToken(t *testing.T) {
	server, user := startWithUser(t)
	otherDevice := server.LoginUser(user.Email)

	user.RevokeToken()

	user.Get("/data").RequireError(http.StatusUnauthorized, "unauthorized")
	otherDevice.Get("/data").RequireStatus(http.StatusOK)
}

func TestDeleteAccountRemovesEverythingStored(t *testing.T) {
	server, user := startWithUser(t)
	metric := apitest.NewMetric()
	user.SaveRecords(metric, apitest.NewEntry(metric), apitest.NewEntry(metric).DeleteAt(1), apitest.NewChartConfig(metric))
	user.UploadWorkbook("export.xlsx", "content")
	requestResetCode(server, user.Email)

	user.DeleteAccount()

	for _, table := range listTables(t, server) {
		assert.Zero(t, server.CountRows(table), table)
	}
	assert.Empty(t, server.ListWorkbookFiles())
}

func TestDeleteAccountWithWrongPasswordKeepsSession(t *testing.T) {
	_, user := startWithUser(t)

	response := user.SendJSON(http.MethodDelete, "/account", object{"password": "wrong password"})

	response.RequireError(http.StatusForbidden, "wrong_password")
	user.Get("/data").RequireStatus(http.StatusOK)
}
