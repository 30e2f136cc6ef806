package mail_test

import (
	"io"
	"net"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/mail"
	"sitehour/server/internal/outbox"
)

var invite = mail.Message{To: "jonas@example.com", Subject: "Your invite", Paragraphs: []string{"From <b>Meridian</b>"}, Code: "ABCD-EFGH-JKLM"}

// smtpSession is a server's side of one connection.
type smtpSession struct {
	recipientErr error
	received     chan string
}

func (*smtpSession) Reset()                                 {}
func (*smtpSession) Logout() error                          { return nil }
func (*smtpSession) Mail(string, *smtp.MailOptions) error   { return nil }
func (s *smtpSession) Rcpt(string, *smtp.RcptOptions) error { return s.recipientErr }

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.received <- string(content)
	return err
}

func listen(t *testing.T) net.Listener {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

func startSMTPServer(t *testing.T, session *smtpSession) string {
	listener := listen(t)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	go func() { _ = server.Serve(listener) }()
	return "smtp://" + listener.Addr().String()
}

func sendInvite(t *testing.T, smtpURL string, timeout time.Duration) error {
	mailer, err := mail.NewSMTPMailer(smtpURL, "Sitehour <sitehour@example.com>", timeout)
	require.NoError(t, err)
	return mailer.Send(t.Context(), invite)
}

func TestMessageReachesTheSMTPServer(t *testing.T) {
	t.Parallel()
	session := &smtpSession{received: make(chan string, 1)}

	require.NoError(t, sendInvite(t, startSMTPServer(t, session), time.Minute))

	assert.Contains(t, <-session.received, invite.Code)
}

func TestReply5xxIsPermanent(t *testing.T) {
	t.Parallel()
	session := &smtpSession{recipientErr: &smtp.SMTPError{Code: 550, Message: "no such user"}}

	assert.ErrorIs(t, sendInvite(t, startSMTPServer(t, session), time.Minute), outbox.ErrPermanent)
}

func TestReply4xxIsRetried(t *testing.T) {
	t.Parallel()
	session := &smtpSession{recipientErr: &smtp.SMTPError{Code: 451, Message: "try later"}}

	err := sendInvite(t, startSMTPServer(t, session), time.Minute)

	require.Error(t, err)
	assert.NotErrorIs(t, err, outbox.ErrPermanent)
}

func TestErrorOmitsTheRecipient(t *testing.T) {
	t.Parallel()
	session := &smtpSession{recipientErr: &smtp.SMTPError{Code: 550, Message: invite.To + " is unknown"}}

	err := sendInvite(t, startSMTPServer(t, session), time.Minute)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), invite.To)
}

func TestStalledServerTimesOutAndIsRetried(t *testing.T) {
	t.Parallel()
	err := sendInvite(t, "smtp://"+listen(t).Addr().String(), 50*time.Millisecond)

	require.Error(t, err)
	assert.NotErrorIs(t, err, outbox.ErrPermanent)
}

func TestUserTextStaysTextInHTML(t *testing.T) {
	t.Parallel()
	html, err := invite.RenderHTML()

	require.NoError(t, err)
	assert.Contains(t, html, "From &lt;b&gt;Meridian&lt;/b&gt;")
}
