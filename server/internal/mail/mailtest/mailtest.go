// Package mailtest runs a real SMTP listener on loopback for tests.
package mailtest

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"regexp"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

const waitTimeout = 30 * time.Second

var codeLine = regexp.MustCompile(`(?m)^\d+$`)

// Mail is a received message, decoded.
type Mail struct {
	// Recipients are the addresses of the SMTP envelope.
	Recipients []string
	Header     netmail.Header
	Subject    string
	Body       string
}

// FindCode returns the line of the body that holds only digits.
func (m Mail) FindCode() string {
	return codeLine.FindString(m.Body)
}

// Server is an SMTP listener that records the mail that it receives.
type Server struct {
	// URL is the value for SMTP_URL.
	URL string

	mutex           sync.Mutex
	mails           []Mail
	recipientStatus int
	isDown          bool
	refusalCount    int
}

// StartServer starts a Server that stops when the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{URL: "smtp://" + listener.Addr().String()}
	smtpServer := smtp.NewServer(smtp.BackendFunc(server.startSession))
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() {
		_ = smtpServer.Close()
		_ = listener.Close() // Serve may not have registered the listener yet.
	})
	return server
}

// SetDown makes the server drop every connection, or accept connections again.
func (s *Server) SetDown(isDown bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isDown = isDown
}

// RejectRecipients makes the server answer RCPT with the SMTP status code.
func (s *Server) RejectRecipients(status int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.recipientStatus = status
}

// CountRefusals returns the number of connections that the server dropped while it was down.
func (s *Server) CountRefusals() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.refusalCount
}

// ListMails returns the mail received so far, oldest first.
func (s *Server) ListMails() []Mail {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.mails)
}

// WaitForMail waits for the mail with the given index, counted from 0, and returns it.
func (s *Server) WaitForMail(t testing.TB, index int) Mail {
	t.Helper()
	require.Eventually(t, func() bool { return len(s.ListMails()) > index },
		waitTimeout, 10*time.Millisecond, "mail %d did not arrive", index)
	return s.ListMails()[index]
}

func (s *Server) startSession(conn *smtp.Conn) (smtp.Session, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isDown {
		s.refusalCount++
		_ = conn.Conn().Close()
		return nil, net.ErrClosed
	}
	return &session{server: s, recipientStatus: s.recipientStatus}, nil
}

type session struct {
	server          *Server
	recipientStatus int
	recipients      []string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Logout() error                        { return nil }
func (s *session) Reset()                               { s.recipients = nil }

func (s *session) Rcpt(to string, _ *smtp.RcptOptions) error {
	if s.recipientStatus != 0 {
		return &smtp.SMTPError{Code: s.recipientStatus, Message: to + " is unavailable"}
	}
	s.recipients = append(s.recipients, to)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.mails = append(s.server.mails, Mail{
		Recipients: s.recipients,
		Header:     message.Header,
		Subject:    subject,
		Body:       strings.TrimSpace(strings.ReplaceAll(string(body), "\r\n", "\n")),
	})
	return nil
}
