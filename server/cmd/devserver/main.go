// Command devserver runs the server for development: with the values of dev/server.env, a self-signed
// certificate, a mailer that logs, and a database that it creates if missing.
//
// Its paths are relative to the module directory. From the repository root:
//
//	go -C server run ./cmd/devserver
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"

	"github.com/joho/godotenv"

	"tallyline/server/internal/app"
	"tallyline/server/internal/config"
	"tallyline/server/internal/mail"
)

const (
	environmentFile      = "../dev/server.env"
	certificateDirectory = ".dev"
)

func main() {
	logger := slog.New(slog.NewTextHandler(os.Stdout, nil))
	if err := runDevServer(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runDevServer(logger *slog.Logger) error {
	// Load keeps the variables that are already set.
	if err := godotenv.Load(environmentFile); err != nil {
		return fmt.Errorf("load dev environment: %w", err)
	}
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	certificate, err := loadOrCreateCertificate(certificateDirectory)
	if err != nil {
		return fmt.Errorf("prepare dev certificate: %w", err)
	}
	if err := createDatabaseIfMissing(context.Background(), settings.DatabaseURL); err != nil {
		return fmt.Errorf("open the PostgreSQL database in DATABASE_URL: %w", err)
	}
	return app.RunUntilSignal(app.Options{
		Config:      settings,
		Certificate: &certificate,
		Mailer:      loggingMailer{logger},
		Logger:      logger,
	})
}

type loggingMailer struct {
	logger *slog.Logger
}

func (m loggingMailer) Send(_ context.Context, message mail.Message) error {
	m.logger.Info("mail", "to", message.To, "subject", message.Subject, "body", message.Body)
	return nil
}
