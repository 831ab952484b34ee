package testenv

import (
	"io"
	"regexp"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

var loginCodePattern = regexp.MustCompile(`(?m)^Subject: (\d{6}) `)

// Mail is a received message.
type Mail struct {
	Recipients []string
	// Source is the message as sent: headers and encoded body.
	Source string
	// Credentials is "username:password" if the sender authenticated.
	Credentials string
}

// Mailbox is a local SMTP server without TLS.
type Mailbox struct {
	Address string
	// FailureCode, unless 0, is the SMTP code with which every recipient is refused.
	FailureCode atomic.Int32
	messages    chan Mail
}

// StartMailbox starts a Mailbox that stops after the test.
func StartMailbox(t testing.TB) *Mailbox {
	t.Helper()
	listener := Listen(t)
	mailbox := &Mailbox{Address: listener.Addr().String(), messages: make(chan Mail, 100)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{mailbox: mailbox}, nil
	}))
	server.AllowInsecureAuth = true
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return mailbox
}

// ReceiveMail waits for the next message.
func (m *Mailbox) ReceiveMail(t testing.TB) Mail {
	t.Helper()
	select {
	case message := <-m.messages:
		return message
	case <-time.After(Timeout):
		t.Fatal("timeout waiting for mail")
		return Mail{}
	}
}

// ReceiveLoginCode waits for the next message and returns its login code.
func (m *Mailbox) ReceiveLoginCode(t testing.TB) string {
	t.Helper()
	match := loginCodePattern.FindStringSubmatch(m.ReceiveMail(t).Source)
	require.NotNil(t, match, "the subject has no login code")
	return match[1]
}

type smtpSession struct {
	mailbox *Mailbox
	mail    Mail
}

func (s *smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               { s.mail.Recipients = nil }
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.mail.Credentials = username + ":" + password
		return nil
	}), nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if code := s.mailbox.FailureCode.Load(); code != 0 {
		return &smtp.SMTPError{Code: int(code), Message: "recipient refused"}
	}
	s.mail.Recipients = append(s.mail.Recipients, recipient)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	source, err := io.ReadAll(reader)
	s.mail.Source = string(source)
	select {
	case s.mailbox.messages <- s.mail:
	default: // Fuzz tests never read their mail.
	}
	return err
}
