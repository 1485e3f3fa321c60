package config

import (
	"errors"
	"fmt"
	"slices"
	"time"
)

// Mail holds the settings of the SMTP relay and of the optional bounce mailbox.
type Mail struct {
	SMTPHost          string        `env:"SMTP_HOST,notEmpty"`
	SMTPPort          uint16        `env:"SMTP_PORT" envDefault:"587"`
	SMTPTLS           string        `env:"SMTP_TLS" envDefault:"starttls"`
	SMTPUsername      string        `env:"SMTP_USERNAME"`
	SMTPPassword      string        `env:"SMTP_PASSWORD"`
	SMTPTimeout       time.Duration `env:"SMTP_TIMEOUT" envDefault:"20s"`
	MailFrom          string        `env:"MAIL_FROM,notEmpty"`
	MailPostalAddress string        `env:"MAIL_POSTAL_ADDRESS,notEmpty"`

	BounceAddress      string        `env:"BOUNCE_ADDRESS"`
	BounceIMAPHost     string        `env:"BOUNCE_IMAP_HOST"`
	BounceIMAPPort     uint16        `env:"BOUNCE_IMAP_PORT" envDefault:"993"`
	BounceIMAPTLS      string        `env:"BOUNCE_IMAP_TLS" envDefault:"tls"`
	BounceIMAPUsername string        `env:"BOUNCE_IMAP_USERNAME"`
	BounceIMAPPassword string        `env:"BOUNCE_IMAP_PASSWORD"`
	BouncePollInterval time.Duration `env:"BOUNCE_POLL_INTERVAL" envDefault:"1m"`
}

func (m Mail) checkMail() error {
	return errors.Join(
		checkTLSMode("SMTP_TLS", m.SMTPTLS),
		checkPositiveDuration("SMTP_TIMEOUT", m.SMTPTimeout),
		checkAddress("MAIL_FROM", m.MailFrom),
		checkAddress("BOUNCE_ADDRESS", m.BounceAddress),
		checkTLSMode("BOUNCE_IMAP_TLS", m.BounceIMAPTLS),
		checkPositiveDuration("BOUNCE_POLL_INTERVAL", m.BouncePollInterval),
		m.checkBounceMailbox(),
	)
}

func (m Mail) checkBounceMailbox() error {
	values := []string{m.BounceAddress, m.BounceIMAPHost, m.BounceIMAPUsername, m.BounceIMAPPassword}
	if slices.Contains(values, "") && slices.Max(values) != "" {
		return errors.New("BOUNCE_ADDRESS, BOUNCE_IMAP_HOST, BOUNCE_IMAP_USERNAME and BOUNCE_IMAP_PASSWORD must be set together")
	}
	return nil
}

func checkTLSMode(name, mode string) error {
	if !slices.Contains([]string{"starttls", "tls", "none"}, mode) {
		return fmt.Errorf("%s must be starttls, tls or none, got %q", name, mode)
	}
	return nil
}

func checkPositiveDuration(name string, duration time.Duration) error {
	if duration <= 0 {
		return fmt.Errorf("%s must be positive, got %s", name, duration)
	}
	return nil
}
