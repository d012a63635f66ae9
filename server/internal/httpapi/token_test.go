package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/apitest"
)

// createInvalidTokens returns tokens of user that each have exactly one defect.
func createInvalidTokens(t *testing.T, server *apitest.Server, user *apitest.Client) map[string]string {
	t.Helper()
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(user.Token, &claims)
	require.NoError(t, err)
	signToken := func(method jwt.SigningMethod, key any, expiresAt *jwt.NumericDate) string {
		token := jwt.NewWithClaims(method, jwt.RegisteredClaims{ID: claims.ID, Subject: claims.Subject, ExpiresAt: expiresAt})
		signedToken, err := token.SignedString(key)
		require.NoError(t, err)
		return signedToken
	}
	secret := []byte(server.Options.Config.JWTSecret)
	require.Equal(t, user.Token, signToken(jwt.SigningMethodHS256, secret, claims.ExpiresAt))
	revokedDevice := server.LoginUser(user.Email)
	revokedDevice.RevokeToken()

	return map[string]string{
		"missing":         "",
		"malformed":       "not.a.token",
		"revoked":         revokedDevice.Token,
		"expired":         signToken(jwt.SigningMethodHS256, secret, jwt.NewNumericDate(time.Now().Add(-time.Second))),
		"without expiry":  signToken(jwt.SigningMethodHS256, secret, nil),
		"other secret":    signToken(jwt.SigningMethodHS256, apitest.GenerateKey(), claims.ExpiresAt),
		"other algorithm": signToken(jwt.SigningMethodHS512, secret, claims.ExpiresAt),
		"unsigned":        signToken(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, claims.ExpiresAt),
	}
}

func TestInvalidTokenGets401(t *testing.T) {
	server, user := startWithUser(t)

	for defect, token := range createInvalidTokens(t, server, user) {
		assert.Equal(t, http.StatusUnauthorized, server.NewClient(token).Get("/data").Status, defect)
	}
}

func TestInvalidTokenClosesWebSocketWith4401(t *testing.T) {
	server, user := startWithUser(t)

	for defect, token := range createInvalidTokens(t, server, user) {
		assert.Equal(t, 4401, server.NewClient(token).SubscribeToEvents().ReceiveCloseCode(), defect)
	}
}

func TestEverySecuredOperationRequiresToken(t *testing.T) {
	server, _ := startWithUser(t)

	for path, pathItem := range apitest.LoadContract(t).Document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			response := server.NewClient("").SendJSON(method, strings.Replace(path, "{id}", uuid.NewString(), 1), nil)

			usesDefaultSecurity := operation.Security == nil
			assert.Equal(t, usesDefaultSecurity, response.Status == http.StatusUnauthorized, operation.OperationID)
		}
	}
}

func TestJobDeletesOnlyExpiredTokens(t *testing.T) {
	server, user := startWithUser(t)
	server.ExecuteSQL("UPDATE tokens SET expires_at = now() - interval '1 minute'")
	currentDevice := server.LoginUser(user.Email)

	server.RunJob("delete_expired_tokens")

	assert.Equal(t, 1, server.CountRows("tokens"))
	currentDevice.Get("/data").RequireStatus(http.StatusOK)
}
