// Package email builds and sends mail.
package email

import (
	"context"
	"fmt"
	netmail "net/mail"
	"time"

	"github.com/wneessen/go-mail"
)

// SendTimeout limits one SMTP delivery.
const SendTimeout = 30 * time.Second

// Settings describes the SMTP relay. TLS is "starttls", "tls" or "none".
type Settings struct {
	Host     string
	Port     int
	TLS      string
	Username string
	Password string
	From     string
}

// Sender delivers messages to the SMTP relay.
type Sender struct {
	client *mail.Client
	from   string
}

// NewSender returns a sender. It opens no connection.
func NewSender(settings Settings) (*Sender, error) {
	options := []mail.Option{mail.WithPort(settings.Port), mail.WithTimeout(SendTimeout)}
	switch settings.TLS {
	case "tls":
		options = append(options, mail.WithSSL())
	case "none":
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if settings.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{client: client, from: settings.From}, nil
}

// SendNotice sends an account email from Doorbook itself.
func (s *Sender) SendNotice(ctx context.Context, recipient, subject, text, html string) error {
	message := mail.NewMsg()
	message.FromMailAddress(&netmail.Address{Name: "Doorbook", Address: s.from})
	message.ToMailAddress(&netmail.Address{Address: recipient})
	message.Subject(subject)
	message.SetBodyString(mail.TypeTextPlain, text)
	message.AddAlternativeString(mail.TypeTextHTML, html)
	return s.client.DialAndSendWithContext(ctx, message)
}
