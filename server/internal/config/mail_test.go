package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"doorbook/server/internal/config"
)

func TestLoadNamesAnInvalidMailVariable(t *testing.T) {
	t.Parallel()
	for name, value := range map[string]string{
		"SMTP_TIMEOUT":         "0s",
		"BOUNCE_IMAP_HOST":     "imap.doorbook.example", // Without the other mailbox variables.
		"BOUNCE_IMAP_TLS":      "ssl",
		"BOUNCE_POLL_INTERVAL": "60",
	} {
		_, err := config.Load(map[string]string{
			"DATABASE_URL": "postgres:///doorbook", "REDIS_URL": "redis://127.0.0.1", "PUBLIC_URL": "https://doorbook.example",
			"JWT_SECRET": strings.Repeat("x", 32), "MEDIA_DIRECTORY": "media",
			"SMTP_HOST": "smtp.doorbook.example", "MAIL_FROM": "mail@doorbook.example", "MAIL_POSTAL_ADDRESS": "1 Test Street",
			name: value,
		})

		assert.ErrorContains(t, err, name)
	}
}
