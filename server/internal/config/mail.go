package config

import (
	"fmt"
	"slices"
)

// Mail holds the SMTP settings.
type Mail struct {
	SMTPHost          string `env:"SMTP_HOST,notEmpty"`
	SMTPPort          uint16 `env:"SMTP_PORT" envDefault:"587"`
	SMTPTLS           string `env:"SMTP_TLS" envDefault:"starttls"`
	SMTPUsername      string `env:"SMTP_USERNAME"`
	SMTPPassword      string `env:"SMTP_PASSWORD"`
	MailFrom          string `env:"MAIL_FROM,notEmpty"`
	MailPostalAddress string `env:"MAIL_POSTAL_ADDRESS,notEmpty"`
}

func (m Mail) checkMail() error {
	if !slices.Contains([]string{"starttls", "tls", "none"}, m.SMTPTLS) {
		return fmt.Errorf("SMTP_TLS must be starttls, tls or none, got %q", m.SMTPTLS)
	}
	return checkAddress("MAIL_FROM", m.MailFrom)
}
