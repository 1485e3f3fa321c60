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

func requestEmailChange(t *testing.T, agent *testserver.Agent, email string, headers []string) testserver.Response {
	t.Helper()
	return agent.Request(t, http.MethodPut, "/account/email", testserver.JSON{"email": email}, headers...)
}

func TestPatchAccountChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	agent.Request(t, http.MethodPatch, "/account", testserver.JSON{"brokerage": " Larkspur Realty ", "licenseNumber": "0712"})

	result := testserver.Decode[model.Agent](t, agent.Request(t, http.MethodPatch, "/account", testserver.JSON{"licenseNumber": nil}))

	assert.Equal(t, []string{agent.Name, "Larkspur Realty", ""}, []string{result.Name, result.Brokerage, result.LicenseNumber})
}

func TestSensitiveOperationsRequireFreshReauthenticationToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	agent := server.CreateAgent(t)
	expiredHeaders := reauthenticateWithPassword(t, agent)
	server.Clock.Advance(time.Second)
	usedHeaders, foreignHeaders := reauthenticateWithPassword(t, agent), reauthenticateWithPassword(t, server.CreateAgent(t))
	require.Equal(t, http.StatusOK, requestEmailChange(t, agent, agent.Email, usedHeaders).Status)
	server.Clock.Advance(5*time.Minute - time.Second)
	body := testserver.JSON{"email": "dana@example.com", "password": replacementPassword}

	for _, headers := range [][]string{nil, expiredHeaders, usedHeaders, foreignHeaders} {
		for path, method := range map[string]string{"/account": http.MethodDelete, "/account/email": http.MethodPut, "/account/password": http.MethodPut} {
			testserver.RequireError(t, agent.Request(t, method, path, body, headers...), http.StatusForbidden, "reauthentication_required")
		}
	}
}

func TestChangeEmailMovesLoginAndNotifiesPreviousAddress(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)

	requestEmailChange(t, agent, "Dana@Example.com", reauthenticateWithPassword(t, agent))

	assert.Equal(t, http.StatusOK, requestLogin(t, agent.Server, "dana@example.com", testserver.Password).Status)
	assert.Equal(t, http.StatusUnauthorized, requestLogin(t, agent.Server, agent.Email, testserver.Password).Status)
	assert.Equal(t, agent.Email, agent.Server.SMTP.WaitForMessages(t, 1)[0].Recipient)
}

func TestChangeEmailRevokesLinkSentToPreviousAddress(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	resetURL := requestPasswordResetURL(t, agent)

	requestEmailChange(t, agent, "dana@example.com", reauthenticateWithPassword(t, agent))

	assert.Equal(t, http.StatusGone, submitPasswordReset(t, resetURL, replacementPassword).Status)
}

func TestChangeEmailKeepsTokenValidWhenEmailIsTaken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	agent := server.CreateAgent(t)
	headers := reauthenticateWithPassword(t, agent)

	testserver.RequireError(t, requestEmailChange(t, agent, server.CreateAgent(t).Email, headers), http.StatusConflict, "email_taken")

	assert.Equal(t, http.StatusOK, requestEmailChange(t, agent, "dana@example.com", headers).Status)
}

func TestChangePasswordEndsOtherSessions(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	secondDevice := logInOnSecondDevice(t, agent)

	agent.Request(t, http.MethodPut, "/account/password", testserver.JSON{"password": replacementPassword}, reauthenticateWithPassword(t, agent)...)

	requireSessionRefused(t, secondDevice, "unauthenticated")
	assert.Equal(t, agent.ID, agent.Sync(t, "").Agent.ID)
	assert.Equal(t, http.StatusOK, requestLogin(t, agent.Server, agent.Email, replacementPassword).Status)
}

func TestChangePasswordAddsLoginMethodToProviderOnlyAgent(t *testing.T) {
	t.Parallel()
	server := startIdentityServer(t)
	agent := server.logInWithProvider(t, "google", providerEmail)
	headers := reauthenticateWith(t, agent, server.authorize(t, "google", providerEmail))

	response := agent.Request(t, http.MethodPut, "/account/password", testserver.JSON{"password": replacementPassword}, headers...)

	assert.Equal(t, []string{"password", "google"}, testserver.Decode[model.Agent](t, response).LoginMethods)
	assert.Equal(t, http.StatusOK, requestLogin(t, server.Server, providerEmail, replacementPassword).Status)
}
