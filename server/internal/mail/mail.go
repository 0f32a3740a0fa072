// Package mail sends plain-text e-mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const sendTimeout = 10 * time.Second

// ErrRecipientRejected means that the address is permanently undeliverable, so a retry is useless.
var ErrRecipientRejected = errors.New("recipient address was rejected")

// Message is a plain-text e-mail to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers messages to one SMTP server. It is safe for concurrent use.
type Sender struct {
	host    string
	from    string
	options []gomail.Option
}

// NewSender returns a Sender for smtpURL, which has the form smtp[s]://[user:password@]host[:port].
// The scheme smtps uses implicit TLS. The scheme smtp requires STARTTLS, except on a loopback host.
func NewSender(smtpURL, from string) (*Sender, error) {
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("MAIL_FROM %q is not an e-mail address: %w", from, err)
	}
	// The error of url.Parse is not wrapped, because it quotes the password.
	address, err := url.Parse(smtpURL)
	if err != nil || address.Hostname() == "" || (address.Scheme != "smtp" && address.Scheme != "smtps") {
		return nil, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	sender := &Sender{host: address.Hostname(), from: from, options: buildClientOptions(address)}
	if _, err := gomail.NewClient(sender.host, sender.options...); err != nil {
		return nil, fmt.Errorf("SMTP_URL is invalid: %w", err)
	}
	return sender, nil
}

func buildClientOptions(address *url.URL) []gomail.Option {
	options := []gomail.Option{gomail.WithTimeout(sendTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch {
	case address.Scheme == "smtps":
		options = append(options, gomail.WithSSLPort(false))
	case isLoopback(address.Hostname()):
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authType = gomail.SMTPAuthPlain // Discovery refuses PLAIN without TLS.
	default:
		options = append(options, gomail.WithTLSPortPolicy(gomail.TLSMandatory))
	}
	if port, err := strconv.Atoi(address.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if password, hasPassword := address.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	return options
}

func isLoopback(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}

// Send delivers message. Its errors are safe to log: they omit the address of the recipient.
func (s *Sender) Send(ctx context.Context, message Message) error {
	envelope := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := envelope.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if envelope.To(message.To) != nil {
		return ErrRecipientRejected
	}
	envelope.Subject(message.Subject)
	envelope.SetGenHeader("Auto-Submitted", "auto-generated")
	envelope.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, envelope)
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	switch {
	case !isSendError:
		return err
	case sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500:
		return fmt.Errorf("%w with SMTP status %d", ErrRecipientRejected, sendError.ErrorCode())
	default:
		return fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
}
