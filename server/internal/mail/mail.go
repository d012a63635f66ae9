// Package mail sends account mail over SMTP.
package mail

import (
	"context"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"tallyline/server/internal/config"
)

// Message is a plain-text mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Mailer delivers messages. It is safe for concurrent use.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// SMTPMailer is a Mailer that opens one SMTP connection per message.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer returns a mailer for the server in settings. It does not connect.
func NewSMTPMailer(settings config.SMTP) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port)}
	switch settings.TLSMode {
	case config.SMTPStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.SMTPImplicitTLS:
		options = append(options, gomail.WithSSL())
	case config.SMTPNoTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client host=%s: %w", settings.Host, err)
	}
	return &SMTPMailer{client: client, from: settings.From}, nil
}

// Send implements Mailer.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	mimeMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := mimeMessage.From(m.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := mimeMessage.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	mimeMessage.Subject(message.Subject)
	mimeMessage.SetBodyString(gomail.TypeTextPlain, message.Body)
	if err := m.client.DialAndSendWithContext(ctx, mimeMessage); err != nil {
		return fmt.Errorf("send mail through %s: %w", m.client.ServerAddr(), err)
	}
	return nil
}
