package config

import (
	"errors"
	"fmt"
	"net/mail"
	"slices"
)

// Values of SMTP.TLSMode.
const (
	SMTPStartTLS    = "starttls"
	SMTPImplicitTLS = "implicit"
	SMTPNoTLS       = "none"
)

// SMTP holds the settings of the mail server.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	TLSMode  string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// LoadSMTP reads SMTP from environment, which has the form of os.Environ.
func LoadSMTP(environment []string) (SMTP, error) {
	smtp, err := parseEnvironment[SMTP](environment)
	if err != nil {
		return SMTP{}, err
	}
	if tlsModes := []string{SMTPStartTLS, SMTPImplicitTLS, SMTPNoTLS}; !slices.Contains(tlsModes, smtp.TLSMode) {
		return SMTP{}, fmt.Errorf("SMTP_TLS=%q is not one of %v", smtp.TLSMode, tlsModes)
	}
	if (smtp.Username == "") != (smtp.Password == "") {
		return SMTP{}, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	}
	if _, err := mail.ParseAddress(smtp.From); err != nil {
		return SMTP{}, fmt.Errorf("SMTP_FROM=%q is invalid: %w", smtp.From, err)
	}
	return smtp, checkRange("SMTP_PORT", smtp.Port, 1, 65535)
}
