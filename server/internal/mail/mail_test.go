package mail

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"roundmate/server/internal/mail/mailtest"
)

const from = "Roundmate <no-reply@roundmate.example>"

func startSender(t *testing.T) (*Sender, *mailtest.Server) {
	t.Helper()
	server := mailtest.StartServer(t)
	sender, err := NewSender(server.URL, from)
	require.NoError(t, err)
	return sender, server
}

func TestSendDeliversUnicodeText(t *testing.T) {
	sender, server := startSender(t)

	require.NoError(t, sender.Send(t.Context(), Message{To: "ada@example.com", Subject: "Grüße 🚀", Body: "Zürich\n.\nŁódź"}))

	received := server.WaitForMail(t, 0)
	assert.Equal(t, []string{"ada@example.com"}, received.Recipients)
	assert.Equal(t, "Grüße 🚀", received.Subject)
	assert.Equal(t, "Zürich\n.\nŁódź", received.Body)
}

func TestSendKeepsLineBreakInSubjectFromAddingHeader(t *testing.T) {
	sender, server := startSender(t)

	require.NoError(t, sender.Send(t.Context(), Message{To: "ada@example.com", Subject: "Hi\r\nBcc: eve@example.com", Body: "Hi"}))

	assert.Empty(t, server.WaitForMail(t, 0).Header.Get("Bcc"))
}

func TestSendReportsPermanentRejectionWithoutAddress(t *testing.T) {
	sender, server := startSender(t)
	server.RejectRecipients(550)

	err := sender.Send(t.Context(), Message{To: "ada@example.com"})

	require.ErrorIs(t, err, ErrRecipientRejected)
	assert.NotContains(t, err.Error(), "ada@")
}

func TestSendReportsTemporaryRejectionAsRetryable(t *testing.T) {
	sender, server := startSender(t)
	server.RejectRecipients(451)

	err := sender.Send(t.Context(), Message{To: "ada@example.com"})

	require.ErrorContains(t, err, "451")
	assert.NotErrorIs(t, err, ErrRecipientRejected)
}

func TestURLSelectsPortAndTLSPolicy(t *testing.T) {
	for smtpURL, expected := range map[string]struct {
		address string
		policy  gomail.TLSPolicy
	}{
		"smtp://mail.example.com":               {"mail.example.com:587", gomail.TLSMandatory},
		"smtp://ada:secret@mail.example.com:25": {"mail.example.com:25", gomail.TLSMandatory},
		"smtps://mail.example.com":              {"mail.example.com:465", gomail.TLSMandatory},
		"smtp://127.0.0.1.example.com":          {"127.0.0.1.example.com:587", gomail.TLSMandatory},
		"smtp://localhost:1025":                 {"localhost:1025", gomail.NoTLS},
	} {
		t.Run(smtpURL, func(t *testing.T) {
			address, err := url.Parse(smtpURL)
			require.NoError(t, err)

			client, err := gomail.NewClient(address.Hostname(), buildClientOptions(address)...)

			require.NoError(t, err)
			assert.Equal(t, expected.address, client.ServerAddr())
			assert.Equal(t, expected.policy.String(), client.TLSPolicy())
		})
	}
}

func TestNewSenderNamesInvalidURLWithoutPassword(t *testing.T) {
	for _, smtpURL := range []string{"mail.example.com", "http://ada:secret@example.com", "smtp://ada:secret@example.com:x", "smtp://example.com:70000"} {
		_, err := NewSender(smtpURL, from)

		require.ErrorContains(t, err, "SMTP_URL")
		assert.NotContains(t, err.Error(), "secret")
	}
}

func TestNewSenderNamesInvalidFromAddress(t *testing.T) {
	_, err := NewSender("smtp://127.0.0.1:1025", "Roundmate")

	require.ErrorContains(t, err, "MAIL_FROM")
}
