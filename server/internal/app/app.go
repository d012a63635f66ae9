// Package app assembles the server from its packages and manages its start and shutdown.
package app

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"tallyline/server/internal/account"
	"tallyline/server/internal/backup"
	"tallyline/server/internal/config"
	"tallyline/server/internal/database"
	"tallyline/server/internal/encryption"
	"tallyline/server/internal/httpapi"
	"tallyline/server/internal/jobs"
	"tallyline/server/internal/mail"
	"tallyline/server/internal/pubsub"
	"tallyline/server/internal/workbook"
)

const shutdownTimeout = 25 * time.Second

// Options are what an entry point hands in.
type Options struct {
	Config config.Config
	// Certificate is nil for plain HTTP behind a TLS-terminating proxy.
	Certificate *tls.Certificate
	Mailer      mail.Mailer
	Logger      *slog.Logger
}

// App is one server instance.
type App struct {
	// Jobs are the maintenance jobs that Run schedules.
	Jobs []jobs.Job
	// URL is the address that the instance listens on, with its scheme.
	URL string

	db       *gorm.DB
	logger   *slog.Logger
	accounts *account.Service
	broker   *pubsub.Broker
	server   *httpapi.Server
	listener net.Listener
}

// RunUntilSignal runs an instance until the process receives SIGINT or SIGTERM.
func RunUntilSignal(options Options) error {
	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	defer stop()
	app, err := New(ctx, options)
	if err != nil {
		return err
	}
	return app.Run(ctx)
}

// New connects to the database, migrates it, rewraps user keys and opens the listener. Run releases
// what New acquires.
func New(ctx context.Context, options Options) (*App, error) {
	db, err := database.Open(ctx, options.Config.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	app := &App{db: db, logger: options.Logger}
	if err := app.initialize(ctx, options); err != nil {
		database.Close(db)
		return nil, err
	}
	return app, nil
}

func (a *App) initialize(ctx context.Context, options Options) error {
	if err := database.Migrate(ctx, a.db); err != nil {
		return err
	}
	if err := a.createServices(options); err != nil {
		return err
	}
	if err := a.accounts.RewrapUserKeys(ctx); err != nil {
		return fmt.Errorf("rewrap user keys with ENCRYPTION_KEYS: %w", err)
	}
	return a.openListener(options.Config.ListenAddress, options.Certificate)
}

func (a *App) createServices(options Options) error {
	settings := options.Config
	keyring, err := encryption.NewKeyring(settings.EncryptionKeys)
	if err != nil {
		return fmt.Errorf("load ENCRYPTION_KEYS: %w", err)
	}
	a.accounts, err = account.NewService(account.Options{
		DB:         a.db,
		Keyring:    keyring,
		Mailer:     options.Mailer,
		Logger:     a.logger,
		JWTSecret:  settings.JWTSecret,
		BcryptCost: settings.BcryptCost,
	})
	if err != nil {
		return err
	}
	workbooks, err := workbook.NewService(a.db, keyring, settings.WorkbookDirectory)
	if err != nil {
		return fmt.Errorf("open WORKBOOK_DIRECTORY: %w", err)
	}
	backups := backup.NewService(a.db, keyring)

	a.broker = pubsub.NewBroker(settings.DatabaseURL, a.logger)
	a.server = httpapi.NewServer(httpapi.Options{
		DB:             a.db,
		Accounts:       a.accounts,
		Backups:        backups,
		Workbooks:      workbooks,
		Broker:         a.broker,
		Logger:         a.logger,
		AuthRateLimit:  settings.AuthRateLimit,
		ClientIPHeader: settings.ClientIPHeader,
	})
	a.Jobs = []jobs.Job{
		{Name: "delete_expired_tokens", Schedule: "10 * * * *", Run: a.accounts.DeleteExpiredTokens},
		{Name: "delete_expired_reset_codes", Schedule: "20 * * * *", Run: a.accounts.DeleteExpiredResetCodes},
		{Name: "remove_orphaned_files", Schedule: "30 3 * * *", Run: workbooks.RemoveAllOrphanedFiles},
		{Name: "erase_hidden_records", Schedule: "40 3 * * *", Run: backups.EraseHiddenRecords},
	}
	return nil
}

func (a *App) openListener(address string, certificate *tls.Certificate) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("open LISTEN_ADDRESS: %w", err)
	}
	scheme := "http"
	if certificate != nil {
		scheme = "https"
		listener = tls.NewListener(listener, &tls.Config{
			Certificates: []tls.Certificate{*certificate},
			MinVersion:   tls.VersionTLS12,
		})
	}
	a.listener = listener
	a.URL = scheme + "://" + listener.Addr().String()
	return nil
}

// Run serves until ctx is done. It then waits up to shutdownTimeout for running requests, sends the
// pending mail and closes the database.
func (a *App) Run(ctx context.Context) error {
	defer database.Close(a.db)
	a.logger.Info("server listening", "url", a.URL)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.server.Serve(a.listener) })
	group.Go(func() error { return jobs.RunScheduler(ctx, a.db, a.logger, a.Jobs) })
	group.Go(func() error {
		a.broker.Run(ctx)
		return nil
	})

	<-ctx.Done()
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	shutdownError := a.server.Shutdown(shutdownCtx)
	// Shutdown closes the listener only if Serve has already started.
	a.listener.Close()
	a.accounts.WaitForPendingMail()
	return errors.Join(group.Wait(), shutdownError)
}
