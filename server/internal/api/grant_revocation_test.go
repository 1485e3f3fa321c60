package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func createAgentWithAppleGrant(t *testing.T) (identityServer, *testserver.Agent) {
	t.Helper()
	server := startIdentityServer(t)
	agent := server.CreateAgent(t)
	server.linkIdentity(t, agent, "apple", providerEmail)
	require.True(t, server.provider.HasAppleGrant(providerEmail))
	return server, agent
}

// deleteAccountDuringAppleOutage returns after the first attempt to revoke the grant has failed.
func deleteAccountDuringAppleOutage(t *testing.T) identityServer {
	t.Helper()
	server, agent := createAgentWithAppleGrant(t)
	server.provider.IsRevocationUnavailable.Store(true)
	deleteAccountWithPassword(t, agent)
	server.Service.WaitForBackgroundTasks()
	require.True(t, server.provider.HasAppleGrant(providerEmail))
	return server
}

func TestDeleteAccountRevokesAppleGrant(t *testing.T) {
	t.Parallel()
	server, agent := createAgentWithAppleGrant(t)

	deleteAccountWithPassword(t, agent)

	server.Service.WaitForBackgroundTasks()
	assert.False(t, server.provider.HasAppleGrant(providerEmail))
}

func TestUnlinkIdentityRevokesAppleGrant(t *testing.T) {
	t.Parallel()
	server, agent := createAgentWithAppleGrant(t)

	result := testserver.Decode[model.Agent](t, agent.Request(t, http.MethodDelete, "/account/identities/apple", nil))

	server.Service.WaitForBackgroundTasks()
	assert.Equal(t, []string{"password"}, result.LoginMethods)
	assert.False(t, server.provider.HasAppleGrant(providerEmail))
}

func TestAppleGrantIsRevokedAfterAnOutage(t *testing.T) {
	t.Parallel()
	server := deleteAccountDuringAppleOutage(t)
	server.provider.IsRevocationUnavailable.Store(false)
	server.Clock.Advance(15 * time.Minute)

	require.NoError(t, server.Service.RevokeDueGrants(t.Context()))

	assert.False(t, server.provider.HasAppleGrant(providerEmail))
	assert.Zero(t, countRowsByTable(t, server.Server)["grant_revocations"])
}

func TestAppleGrantRevocationIsDroppedAfterSevenDays(t *testing.T) {
	t.Parallel()
	server := deleteAccountDuringAppleOutage(t)
	server.Clock.Advance(7 * 24 * time.Hour)

	require.ErrorContains(t, server.Service.RevokeDueGrants(t.Context()), "got 503")

	assert.Zero(t, countRowsByTable(t, server.Server)["grant_revocations"])
}
