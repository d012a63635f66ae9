package apitest

import (
	"io"
	"net"
	"regexp"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/config"
)

var resetCodePattern = regexp.MustCompile(`reset code is (\d{8})`)

// Mail is a message as an SMTP server receives it.
type Mail struct {
	From string
	To   string
	// Data holds the headers and the body.
	Data string
}

// Mailbox is an SMTP server that keeps the mail it receives.
type Mailbox struct {
	// Settings make a mailer deliver to this mailbox.
	Settings config.SMTP
	// Mails holds the mail that has not been taken yet.
	Mails chan Mail
	t     testing.TB
}

// StartMailbox starts a Mailbox without TLS, which stops when the test ends.
func StartMailbox(t testing.TB) *Mailbox {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })

	mails := make(chan Mail, 100)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{mails: mails}, nil
	}))
	go func() { _ = server.Serve(listener) }() // Ends with an error when the listener is closed.

	settings := config.SMTP{
		Host:    "127.0.0.1",
		Port:    listener.Addr().(*net.TCPAddr).Port,
		TLSMode: config.SMTPNoTLS,
		From:    "Tallyline <backup@example.com>",
	}
	return &Mailbox{Settings: settings, Mails: mails, t: t}
}

// ReceiveMail waits for the next mail.
func (m *Mailbox) ReceiveMail() Mail {
	m.t.Helper()
	select {
	case mail := <-m.Mails:
		return mail
	case <-time.After(Timeout):
		m.t.Fatalf("no mail within %s", Timeout)
		return Mail{}
	}
}

// ReceiveResetCode waits for the next mail and returns the reset code in it.
func (m *Mailbox) ReceiveResetCode() string {
	m.t.Helper()
	mail := m.ReceiveMail()
	match := resetCodePattern.FindStringSubmatch(mail.Data)
	require.NotNil(m.t, match, "no reset code in %q", mail.Data)
	return match[1]
}

type smtpSession struct {
	mails chan<- Mail
	mail  Mail
}

func (s *smtpSession) Mail(from string, _ *smtp.MailOptions) error {
	s.mail.From = from
	return nil
}

func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.mail.To = to
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s.mail.Data = string(data)
	s.mails <- s.mail
	return err
}

func (s *smtpSession) Reset() { s.mail = Mail{} }

func (s *smtpSession) Logout() error { return nil }
