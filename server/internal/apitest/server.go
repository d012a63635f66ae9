// Package apitest runs the real server in tests, on TLS, PostgreSQL and SMTP, and calls it with a client
// that validates every exchange against api/openapi.yaml.
package apitest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"tallyline/server/internal/app"
	"tallyline/server/internal/config"
	"tallyline/server/internal/encryption"
	"tallyline/server/internal/jobs"
	"tallyline/server/internal/mail"
	"tallyline/server/internal/selfsigned"
	"tallyline/server/internal/testdb"
)

// Timeout limits each wait for an asynchronous result. It is reached only by a failing test.
const Timeout = 20 * time.Second

// Server is a running instance, with direct access to what it stores.
type Server struct {
	Endpoint
	Options app.Options
	DB      *gorm.DB
	Mailbox *Mailbox
	// Stop shuts the instance down and waits for it. It is also called when the test ends.
	Stop func()

	jobs    []jobs.Job
	logPath string
}

// Override changes the options of an instance before it starts.
type Override func(options *app.Options)

// StartServer starts an instance on a new database and a new workbook directory.
func StartServer(t testing.TB, overrides ...Override) *Server {
	t.Helper()
	mailbox := StartMailbox(t)
	mailer, err := mail.NewSMTPMailer(mailbox.Settings)
	require.NoError(t, err)
	certificatePath, keyPath := filepath.Join(t.TempDir(), "certificate.pem"), filepath.Join(t.TempDir(), "key.pem")
	certificate, err := selfsigned.CreateCertificate(certificatePath, keyPath, "localhost")
	require.NoError(t, err)

	settings := config.Config{
		DatabaseURL:       testdb.CreateDatabase(t),
		ListenAddress:     "127.0.0.1:0",
		JWTSecret:         GenerateKey(),
		EncryptionKeys:    config.MasterKeys{GenerateKey()},
		WorkbookDirectory: t.TempDir(),
		AuthRateLimit:     1000,
		BcryptCost:        bcrypt.MinCost,
	}
	server := &Server{
		Options: app.Options{Config: settings, Certificate: &certificate, Mailer: mailer},
		DB:      testdb.OpenDatabase(t, settings.DatabaseURL),
		Mailbox: mailbox,
	}
	server.startInstance(t, overrides)
	return server
}

// StartPeer starts another instance with the same database, directory and secrets.
func (s *Server) StartPeer(overrides ...Override) *Server {
	s.t.Helper()
	peer := &Server{Options: s.Options, DB: s.DB, Mailbox: s.Mailbox}
	peer.startInstance(s.t, overrides)
	return peer
}

func (s *Server) startInstance(t testing.TB, overrides []Override) {
	t.Helper()
	s.logPath = filepath.Join(t.TempDir(), "server.log")
	logFile, err := os.Create(s.logPath)
	require.NoError(t, err)
	s.Options.Logger = slog.New(slog.NewTextHandler(logFile, nil))
	trustedCertificate := s.Options.Certificate.Leaf
	for _, override := range overrides {
		override(&s.Options)
	}

	instance, err := app.New(t.Context(), s.Options)
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(context.Background())
	runResult := make(chan error, 1)
	go func() { runResult <- instance.Run(ctx) }()

	s.jobs = instance.Jobs
	s.Stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-runResult)
	})
	t.Cleanup(func() {
		s.Stop()
		logFile.Close()
		if t.Failed() {
			t.Log(s.ReadLog())
		}
	})
	s.Endpoint = NewEndpoint(t, instance.URL, trustedCertificate)
}

// RunJob runs one maintenance job now.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	index := slices.IndexFunc(s.jobs, func(job jobs.Job) bool { return job.Name == name })
	require.NotEqual(s.t, -1, index, "job name=%s is not scheduled", name)
	require.NoError(s.t, s.jobs[index].Run(s.t.Context()))
}

// ExecuteSQL runs statement in the instance's database.
func (s *Server) ExecuteSQL(statement string, arguments ...any) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Exec(statement, arguments...).Error)
}

// CountRows returns the number of rows in table, of all users.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// ListWorkbookFiles returns the paths of the stored files, of all users.
func (s *Server) ListWorkbookFiles() []string {
	s.t.Helper()
	paths, err := filepath.Glob(filepath.Join(s.Options.Config.WorkbookDirectory, "*", "*"))
	require.NoError(s.t, err)
	return paths
}

// ReadLog returns what the instance has logged.
func (s *Server) ReadLog() string {
	s.t.Helper()
	content, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(content)
}

// GenerateKey returns a random master key or secret.
func GenerateKey() []byte {
	key := make([]byte, encryption.KeySize)
	rand.Read(key)
	return key
}
