package config

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/dev/fakeidentity"
)

func TestIdentityAcceptsPrivateKeyWithEscapedLineBreaks(t *testing.T) {
	t.Parallel()
	provider, err := fakeidentity.New("", time.Now)
	require.NoError(t, err)
	environment := provider.BuildEnvironment()
	environment["APPLE_PRIVATE_KEY"] = strings.ReplaceAll(environment["APPLE_PRIVATE_KEY"], "\n", `\n`)

	identity, err := parseEnvironment[Identity](environment)

	require.NoError(t, err)
	assert.NoError(t, identity.checkIdentity())
}

func TestIdentityErrorNamesInvalidPrivateKey(t *testing.T) {
	t.Parallel()
	_, err := parseEnvironment[Identity](map[string]string{"APPLE_PRIVATE_KEY": "not PEM"})

	assert.ErrorContains(t, err, "APPLE_PRIVATE_KEY")
}

func TestIdentityErrorNamesMissingCredentials(t *testing.T) {
	t.Parallel()
	err := Identity{GoogleClientID: "id", AppleClientID: "id"}.checkIdentity()

	require.ErrorContains(t, err, "GOOGLE_CLIENT_SECRET")
	assert.ErrorContains(t, err, "APPLE_KEY_ID")
}
