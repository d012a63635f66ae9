package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tallyline/server/internal/apitest"
)

const newPassword = "replacement password"

func postResetRequest(server *apitest.Server, email string) {
	server.PostJSON("/auth/password-reset", object{"email": email}).RequireStatus(http.StatusAccepted)
}

func requestResetCode(server *apitest.Server, email string) string {
	postResetRequest(server, email)
	return server.Mailbox.ReceiveResetCode()
}

func confirmReset(server *apitest.Server, email, resetCode string) apitest.Response {
	return server.PostJSON("/auth/password-reset/confirm", object{"email": email, "resetCode": resetCode, "password": newPassword})
}

func backdateResetCodes(server *apitest.Server, age time.Duration) {
	server.ExecuteSQL("UPDATE reset_codes SET issued_at = ?", time.Now().Add(-age))
}

func TestResetMailGoesToAccountAddress(t *testing.T) {
	server, user := startWithUser(t)

	postResetRequest(server, strings.ToUpper(user.Email))

	assert.Equal(t, user.Email, server.Mailbox.ReceiveMail().To)
}

func TestResetOfUnknownEmailSendsNoMail(t *testing.T) {
	server, _ := startWithUser(t)

	postResetRequest(server, "unknown@example.com")

	server.Stop() // Waits for pending mail.
	assert.Empty(t, server.Mailbox.Mails)
}

func TestResetSendsOneMailPerMinute(t *testing.T) {
	server, user := startWithUser(t)

	postResetRequest(server, user.Email)
	postResetRequest(server, user.Email)

	server.Stop() // Waits for pending mail.
	assert.Len(t, server.Mailbox.Mails, 1)
}

func TestResetReplacesPassword(t *testing.T) {
	server, user := startWithUser(t)

	confirmReset(server, user.Email, requestResetCode(server, user.Email)).RequireStatus(http.StatusNoContent)

	server.PostLogin(user.Email, newPassword).RequireStatus(http.StatusOK)
	server.PostLogin(user.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestResetRevokesAllTokens(t *testing.T) {
	server, user := startWithUser(t)
	otherDevice := server.LoginUser(user.Email)

	confirmReset(server, user.Email, requestResetCode(server, user.Email)).RequireStatus(http.StatusNoContent)

	user.Get("/data").RequireStatus(http.StatusUnauthorized)
	otherDevice.Get("/data").RequireStatus(http.StatusUnauthorized)
}

func TestResetKeepsBackupReadable(t *testing.T) {
	server, user := startWithUser(t)
	metric := apitest.NewMetric()
	user.SaveRecords(metric)

	confirmReset(server, user.Email, requestResetCode(server, user.Email)).RequireStatus(http.StatusNoContent)

	server.PostLogin(user.Email, newPassword).RequireJSON(http.StatusOK, &user.Session)
	assertRecords(t, user.RestoreRecords(), metric)
}

func TestResetCodeIgnoresSpacesAndHyphens(t *testing.T) {
	server, user := startWithUser(t)
	resetCode := requestResetCode(server, user.Email)

	confirmReset(server, user.Email, " "+resetCode[:4]+"-"+resetCode[4:]+"\n").RequireStatus(http.StatusNoContent)
}

func TestResetCodeIsSingleUse(t *testing.T) {
	server, user := startWithUser(t)
	resetCode := requestResetCode(server, user.Email)
	confirmReset(server, user.Email, resetCode).RequireStatus(http.StatusNoContent)

	confirmReset(server, user.Email, resetCode).RequireError(http.StatusBadRequest, "invalid_reset_code")
}

func TestResetCodeExpiresAfter15Minutes(t *testing.T) {
	server, _ := startWithUser(t)
	expectedStatusByAge := map[time.Duration]int{14 * time.Minute: http.StatusNoContent, 15 * time.Minute: http.StatusBadRequest}

	for age, expectedStatus := range expectedStatusByAge {
		email := server.RegisterUser().Email
		resetCode := requestResetCode(server, email)
		backdateResetCodes(server, age)

		confirmReset(server, email, resetCode).RequireStatus(expectedStatus)
	}
}

func TestResetCodeAllowsFiveAttempts(t *testing.T) {
	server, _ := startWithUser(t)
	expectedStatusByFailureCount := map[int]int{4: http.StatusNoContent, 5: http.StatusBadRequest}

	for failureCount, expectedStatus := range expectedStatusByFailureCount {
		email := server.RegisterUser().Email
		resetCode := requestResetCode(server, email)
		for range failureCount {
			confirmReset(server, email, "0").RequireError(http.StatusBadRequest, "invalid_reset_code")
		}

		confirmReset(server, email, resetCode).RequireStatus(expectedStatus)
	}
}

func TestNewResetCodeReplacesPreviousOne(t *testing.T) {
	server, user := startWithUser(t)
	previousCode := requestResetCode(server, user.Email)
	backdateResetCodes(server, 2*time.Minute)

	currentCode := requestResetCode(server, user.Email)

	confirmReset(server, user.Email, previousCode).RequireStatus(http.StatusBadRequest)
	confirmReset(server, user.Email, currentCode).RequireStatus(http.StatusNoContent)
}

func TestResetCodeIsInvalidForOtherEmails(t *testing.T) {
	server, user := startWithUser(t)
	otherUser := server.RegisterUser()
	requestResetCode(server, otherUser.Email)
	resetCode := requestResetCode(server, user.Email)

	confirmReset(server, otherUser.Email, resetCode).RequireError(http.StatusBadRequest, "invalid_reset_code")
	confirmReset(server, "unknown@example.com", resetCode).RequireError(http.StatusBadRequest, "invalid_reset_code")
}

func TestJobDeletesOnlyExpiredResetCodes(t *testing.T) {
	server, user := startWithUser(t)
	requestResetCode(server, server.RegisterUser().Email)
	backdateResetCodes(server, 16*time.Minute)
	currentCode := requestResetCode(server, user.Email)

	server.RunJob("delete_expired_reset_codes")

	assert.Equal(t, 1, server.CountRows("reset_codes"))
	confirmReset(server, user.Email, currentCode).RequireStatus(http.StatusNoContent)
}
