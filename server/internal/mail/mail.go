// Package mail composes the server's messages and sends them by SMTP.
package mail

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"

	"reedwell/server/internal/config"
)

// ErrRejected reports a permanent (5xx) refusal of a message, which a retry would not change.
var ErrRejected = errors.New("the SMTP server rejected the message")

var (
	//go:embed templates
	templates embed.FS

	loginCodeText = texttemplate.Must(texttemplate.ParseFS(templates, "templates/login_code.txt.tmpl"))
	loginCodeHTML = htmltemplate.Must(htmltemplate.ParseFS(templates, "templates/login_code.html.tmpl"))
)

// Sender sends each message on its own SMTP connection.
type Sender struct {
	SMTP config.SMTP
}

// SendLoginCode mails code, which is valid for lifetime, to recipient.
func (s *Sender) SendLoginCode(ctx context.Context, recipient, code string, lifetime time.Duration) error {
	data := map[string]any{"Code": code, "LifetimeMinutes": int(lifetime.Minutes())}
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.Subject(code + " is your Reedwell sign-in code")
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	err := errors.Join(
		message.From(s.SMTP.From),
		message.To(recipient),
		message.SetBodyTextTemplate(loginCodeText, data),
		message.AddAlternativeHTMLTemplate(loginCodeHTML, data),
	)
	if err != nil {
		return fmt.Errorf("compose login code mail: %w", err)
	}
	return s.send(ctx, message)
}

func (s *Sender) send(ctx context.Context, message *gomail.Msg) error {
	client, err := gomail.NewClient(s.SMTP.Host, s.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, message)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok && sendError.ErrorCode() >= 500 {
		return fmt.Errorf("%w: %w", ErrRejected, err)
	}
	if err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

func (s *Sender) buildClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(int(s.SMTP.Port))}
	authType := gomail.SMTPAuthAutoDiscover
	switch s.SMTP.TLSMode {
	case config.TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Discovery never chooses PLAIN without TLS, and a local relay often offers nothing else.
		authType = gomail.SMTPAuthPlainNoEnc
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if s.SMTP.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(authType),
			gomail.WithUsername(s.SMTP.Username),
			gomail.WithPassword(s.SMTP.Password),
		)
	}
	return options
}
