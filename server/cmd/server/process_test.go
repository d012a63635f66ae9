package main

import (
	"crypto/x509"
	"encoding/base64"
	"encoding/json"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyline/server/internal/apitest"
	"tallyline/server/internal/selfsigned"
)

// runMainVariable makes the test binary run main in place of the tests.
const runMainVariable = "TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

type serverProcess struct {
	apitest.Endpoint
	command *exec.Cmd
}

// buildCommand returns a command that runs main with a complete environment, and its certificate.
func buildCommand(t testing.TB, databaseURL string) (*exec.Cmd, *x509.Certificate) {
	t.Helper()
	certificatePath, keyPath := filepath.Join(t.TempDir(), "certificate.pem"), filepath.Join(t.TempDir(), "key.pem")
	certificate, err := selfsigned.CreateCertificate(certificatePath, keyPath, "localhost")
	require.NoError(t, err)
	smtpSettings := apitest.StartMailbox(t).Settings
	executable, err := os.Executable()
	require.NoError(t, err)

	command := exec.CommandContext(t.Context(), executable)
	command.Env = append(os.Environ(),
		runMainVariable+"=1",
		"DATABASE_URL="+databaseURL,
		"LISTEN_ADDRESS=127.0.0.1:0",
		"JWT_SECRET="+base64.StdEncoding.EncodeToString(apitest.GenerateKey()),
		"ENCRYPTION_KEYS="+base64.StdEncoding.EncodeToString(apitest.GenerateKey()),
		"BCRYPT_COST=10",
		"WORKBOOK_DIRECTORY="+t.TempDir(),
		"TLS_CERTIFICATE_FILE="+certificatePath,
		"TLS_KEY_FILE="+keyPath,
		"SMTP_HOST="+smtpSettings.Host,
		"SMTP_PORT="+strconv.Itoa(smtpSettings.Port),
		"SMTP_FROM="+smtpSettings.From,
	)
	return command, certificate.Leaf
}

// startProcess returns once the server listens. The process is killed when the test ends.
func startProcess(t testing.TB, databaseURL string) serverProcess {
	t.Helper()
	command, certificate := buildCommand(t, databaseURL)
	output, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() }) // A killed process is an error to Wait.

	var firstLogRecord struct{ URL, Error string }
	require.NoError(t, json.NewDecoder(output).Decode(&firstLogRecord))
	require.Empty(t, firstLogRecord.Error)
	go func() { _, _ = io.Copy(io.Discard, output) }() // A full pipe would block the server's log.
	return serverProcess{apitest.NewEndpoint(t, firstLogRecord.URL, certificate), command}
}
