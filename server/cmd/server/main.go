// Command server runs the Tallyline backup server. README.md lists its environment variables.
package main

import (
	"errors"
	"log/slog"
	"os"

	"tallyline/server/internal/app"
	"tallyline/server/internal/config"
	"tallyline/server/internal/mail"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	environment := os.Environ()
	settings, settingsError := config.Load(environment)
	certificate, certificateError := config.LoadCertificate(environment)
	smtpSettings, smtpError := config.LoadSMTP(environment)
	if err := errors.Join(settingsError, certificateError, smtpError); err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(smtpSettings)
	if err != nil {
		return err
	}
	return app.RunUntilSignal(app.Options{Config: settings, Certificate: certificate, Mailer: mailer, Logger: logger})
}
