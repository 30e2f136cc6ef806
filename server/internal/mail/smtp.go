package mail

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"

	"sitehour/server/internal/config"
	"sitehour/server/internal/outbox"
)

const (
	submissionPort      = 587
	implicitTLSPort     = 465
	firstPermanentReply = 500
)

// SMTPMailer sends each message over its own connection.
type SMTPMailer struct {
	host    string
	from    string
	options []gomail.Option
}

// NewSMTPMailer returns a mailer for smtpURL. smtps:// is implicit TLS; smtp:// requires STARTTLS
// unless its host is loopback. timeout bounds a stalled server.
func NewSMTPMailer(smtpURL, from string, timeout time.Duration) (*SMTPMailer, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil {
		return nil, errors.New("SMTP_URL is not a URL")
	}
	options := []gomail.Option{gomail.WithTimeout(timeout)}
	port, authentication := submissionPort, gomail.SMTPAuthAutoDiscover
	switch {
	case parsed.Scheme == "smtps":
		options, port = append(options, gomail.WithSSL()), implicitTLSPort
	case config.IsLoopback(parsed.Hostname()):
		options, authentication = append(options, gomail.WithTLSPolicy(gomail.NoTLS)), gomail.SMTPAuthPlainNoEnc
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if parsed.Port() != "" {
		port, _ = strconv.Atoi(parsed.Port()) // url.Parse accepts only digits, and NewClient checks the range.
	}
	options = append(options, gomail.WithPort(port))
	if parsed.User != nil {
		password, _ := parsed.User.Password()
		options = append(options, gomail.WithSMTPAuth(authentication), gomail.WithUsername(parsed.User.Username()), gomail.WithPassword(password))
	}

	if _, err := gomail.NewClient(parsed.Hostname(), options...); err != nil {
		return nil, fmt.Errorf("SMTP_URL is invalid: %w", err)
	}
	return &SMTPMailer{host: parsed.Hostname(), from: from, options: options}, nil
}

// Send implements Mailer. Its errors never hold the recipient's address, since they are logged.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	html, err := message.RenderHTML()
	if err != nil {
		return err
	}
	envelope := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if envelope.From(m.from) != nil || envelope.To(message.To) != nil {
		return fmt.Errorf("%w: the sender or recipient is not an e-mail address", outbox.ErrPermanent)
	}
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.RenderText())
	envelope.AddAlternativeString(gomail.TypeTextHTML, html)

	client, err := gomail.NewClient(m.host, m.options...)
	if err != nil {
		return err
	}
	err = client.DialAndSendWithContext(ctx, envelope)
	if err == nil || envelope.IsDelivered() {
		return nil
	}
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return fmt.Errorf("connect to SMTP server %s: %w", m.host, err)
	}
	failure := fmt.Errorf("SMTP server %s failed at %q with reply code %d", m.host, sendError.Reason, sendError.ErrorCode())
	if sendError.ErrorCode() >= firstPermanentReply {
		return fmt.Errorf("%w: %w", outbox.ErrPermanent, failure)
	}
	return failure
}
