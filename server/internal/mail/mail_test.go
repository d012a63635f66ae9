package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/apitest"
	"tallyline/server/internal/config"
	"tallyline/server/internal/mail"
)

func sendMessage(t *testing.T, settings config.SMTP) error {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(settings)
	require.NoError(t, err)
	return mailer.Send(t.Context(), mail.Message{To: "user@example.com", Subject: "Test subject", Body: "Test body"})
}

func TestSendDeliversMessage(t *testing.T) {
	mailbox := apitest.StartMailbox(t)

	require.NoError(t, sendMessage(t, mailbox.Settings))

	received := mailbox.ReceiveMail()
	assert.Equal(t, "backup@example.com", received.From)
	assert.Equal(t, "user@example.com", received.To)
	assert.Contains(t, received.Data, "Subject: Test subject\r\n")
	assert.Contains(t, received.Data, "\r\n\r\nTest body")
}

func TestSendDoesNotFallBackToPlaintext(t *testing.T) {
	mailbox := apitest.StartMailbox(t)

	for _, tlsMode := range []string{config.SMTPStartTLS, config.SMTPImplicitTLS} {
		settings := mailbox.Settings
		settings.TLSMode = tlsMode

		require.Error(t, sendMessage(t, settings), tlsMode)
	}
	assert.Empty(t, mailbox.Mails)
}
