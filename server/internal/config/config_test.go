package config_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/config"
)

func buildRequiredEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":        "postgres:///doorbook",
		"REDIS_URL":           "redis://127.0.0.1:6379",
		"PUBLIC_URL":          "https://doorbook.example/",
		"JWT_SECRET":          strings.Repeat("s", 32),
		"MEDIA_DIRECTORY":     "media",
		"SMTP_HOST":           "smtp.doorbook.example",
		"MAIL_FROM":           "mail@doorbook.example",
		"MAIL_POSTAL_ADDRESS": "1 Test Street, Austin, TX",
	}
}

func TestLoadHasSafeDefaults(t *testing.T) {
	t.Parallel()

	settings, err := config.Load(buildRequiredEnvironment())

	require.NoError(t, err)
	assert.Equal(t, []string{"127.0.0.1:8080", "starttls", "https://doorbook.example"}, []string{settings.ListenAddress, settings.SMTPTLS, settings.PublicURL})
	assert.Empty(t, settings.TrustedProxies)
}

func TestLoadNamesAMissingVariable(t *testing.T) {
	t.Parallel()
	for name := range buildRequiredEnvironment() {
		environment := buildRequiredEnvironment()
		delete(environment, name)

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesAnInvalidVariable(t *testing.T) {
	t.Parallel()
	for _, assignment := range []string{
		"DATABASE_POOL_SIZE=many", "DATABASE_POOL_SIZE=0", "REDIS_URL=127.0.0.1:6379", "LISTEN_ADDRESS=8080",
		"PUBLIC_URL=doorbook.example", "JWT_SECRET=short", "SMTP_PORT=70000", "SMTP_TLS=ssl",
		"MAIL_FROM=Doorbook", "SUPPORT_EMAIL=help", "TRUSTED_PROXIES=10.0.0.0/8,proxy",
	} {
		name, value, _ := strings.Cut(assignment, "=")
		environment := buildRequiredEnvironment()
		environment[name] = value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name, assignment)
	}
}

func TestLoadKeepsSecretsOutOfItsError(t *testing.T) {
	t.Parallel()
	environment := buildRequiredEnvironment()
	environment["JWT_SECRET"], environment["REDIS_URL"] = "hunter2", "tcp://user:hunter2@127.0.0.1"

	_, err := config.Load(environment)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestLoadReadsTrustedProxiesAsAddressesOrRanges(t *testing.T) {
	t.Parallel()
	environment := buildRequiredEnvironment()
	environment["TRUSTED_PROXIES"] = "10.0.0.0/8, 192.0.2.7,::1"

	settings, err := config.Load(environment)

	require.NoError(t, err)
	assert.Equal(t, "[10.0.0.0/8 192.0.2.7/32 ::1/128]", fmt.Sprint(settings.TrustedProxies))
}
