package config_test

import (
	"encoding/base64"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/config"
)

const (
	firstKey  = "first-test-key-of-exactly-32-byt"
	secondKey = "second-test-key-of-exactly-32-by"
)

func encodeKey(key string) string {
	return base64.StdEncoding.EncodeToString([]byte(key))
}

// buildEnvironment returns a valid environment in which overrides replace earlier values.
func buildEnvironment(overrides ...string) []string {
	return append([]string{
		"DATABASE_URL=postgres:///tallyline",
		"LISTEN_ADDRESS=127.0.0.1:8443",
		"JWT_SECRET=test-secret-of-at-least-32-characters",
		"ENCRYPTION_KEYS=" + encodeKey(firstKey),
		"WORKBOOK_DIRECTORY=workbooks",
		"SMTP_HOST=localhost",
		"SMTP_FROM=backup@example.com",
	}, overrides...)
}

func TestLoadAppliesDefaults(t *testing.T) {
	settings, err := config.Load(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, 10, settings.AuthRateLimit)
	assert.Equal(t, 12, settings.BcryptCost)
}

func TestLoadKeepsOrderOfEncryptionKeys(t *testing.T) {
	settings, err := config.Load(buildEnvironment("ENCRYPTION_KEYS=" + encodeKey(secondKey) + ", " + encodeKey(firstKey)))

	require.NoError(t, err)
	assert.Equal(t, config.MasterKeys{[]byte(secondKey), []byte(firstKey)}, settings.EncryptionKeys)
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load([]string{})

	for _, name := range []string{"DATABASE_URL", "LISTEN_ADDRESS", "JWT_SECRET", "ENCRYPTION_KEYS", "WORKBOOK_DIRECTORY"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesWeakOrInvalidVariable(t *testing.T) {
	for _, variable := range []string{
		"JWT_SECRET=too-short-for-a-secret",
		"JWT_SECRET=" + strings.Repeat("ab", 32),
		"ENCRYPTION_KEYS=not base64",
		"ENCRYPTION_KEYS=" + encodeKey(firstKey[:16]),
		"ENCRYPTION_KEYS=" + encodeKey(strings.Repeat("\x00", 32)),
		"AUTH_RATE_LIMIT=0",
		"AUTH_RATE_LIMIT=many",
		"BCRYPT_COST=9",
	} {
		_, err := config.Load(buildEnvironment(variable))

		assert.ErrorContains(t, err, strings.Split(variable, "=")[0], variable)
	}
}

func TestLoadErrorOmitsSecretValue(t *testing.T) {
	for _, name := range []string{"JWT_SECRET", "ENCRYPTION_KEYS"} {
		_, err := config.Load(buildEnvironment(name + "=weak-value"))

		require.Error(t, err)
		assert.NotContains(t, err.Error(), "weak-value")
	}
}

func TestLoadSMTPDefaultsToStartTLS(t *testing.T) {
	settings, err := config.LoadSMTP(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, config.SMTP{Host: "localhost", Port: 587, TLSMode: "starttls", From: "backup@example.com"}, settings)
}

func TestLoadSMTPNamesInvalidVariable(t *testing.T) {
	for _, variable := range []string{"SMTP_HOST=", "SMTP_PORT=70000", "SMTP_TLS=ssl", "SMTP_FROM=backup", "SMTP_USERNAME=backup"} {
		_, err := config.LoadSMTP(buildEnvironment(variable))

		assert.ErrorContains(t, err, strings.Split(variable, "=")[0], variable)
	}
}

func TestLoadCertificateAllowsPlainHTTPBehindProxy(t *testing.T) {
	certificate, err := config.LoadCertificate([]string{"BEHIND_TLS_PROXY=true", "CLIENT_IP_HEADER=X-Real-IP"})

	require.NoError(t, err)
	assert.Nil(t, certificate)
}

func TestLoadCertificateRejectsIncompleteSettings(t *testing.T) {
	environmentByExpectedError := map[string][]string{
		"TLS_KEY_FILE are required":  {},
		"load TLS_CERTIFICATE_FILE":  {"TLS_CERTIFICATE_FILE=missing.pem", "TLS_KEY_FILE=missing.pem"},
		"requires CLIENT_IP_HEADER":  {"BEHIND_TLS_PROXY=true"},
		"unset TLS_CERTIFICATE_FILE": {"BEHIND_TLS_PROXY=true", "TLS_CERTIFICATE_FILE=certificate.pem"},
	}
	for expectedError, environment := range environmentByExpectedError {
		_, err := config.LoadCertificate(environment)

		assert.ErrorContains(t, err, expectedError)
	}
}
