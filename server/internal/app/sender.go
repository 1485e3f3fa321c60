package app

import (
	"doorbook/server/internal/config"
	"doorbook/server/internal/email"
)

func newSender(settings config.Mail) (*email.Sender, error) {
	return email.NewSender(email.Settings{
		Host:          settings.SMTPHost,
		Port:          int(settings.SMTPPort),
		TLS:           settings.SMTPTLS,
		Username:      settings.SMTPUsername,
		Password:      settings.SMTPPassword,
		From:          settings.MailFrom,
		Timeout:       settings.SMTPTimeout,
		BounceAddress: settings.BounceAddress,
	})
}
