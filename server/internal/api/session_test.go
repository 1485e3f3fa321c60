package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/testserver"
)

func TestSignUpRefusesWeakPassword(t *testing.T) {
	t.Parallel()
	response := testserver.Start(t).Request(t, http.MethodPost, "/auth/signup", testserver.JSON{"name": "Dana", "email": "dana@example.com", "password": "abc"})

	body := testserver.RequireError(t, response, http.StatusUnprocessableEntity, "validation_failed")
	assert.Equal(t, map[string]string{"password": "weak_password"}, body.Fields)
}

func TestSignUpRefusesTakenEmailInAnyLetterCase(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	body := testserver.JSON{"name": "Dana", "email": " " + strings.ToUpper(agent.Email), "password": testserver.Password}

	testserver.RequireError(t, agent.Server.Request(t, http.MethodPost, "/auth/signup", body), http.StatusConflict, "email_taken")
}

func TestLogInAnswersWrongPasswordAndUnknownEmailAlike(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)

	knownResponse := requestLogin(t, agent.Server, agent.Email, wrongPassword)
	unknownResponse := requestLogin(t, agent.Server, "nobody@example.com", wrongPassword)

	testserver.RequireError(t, knownResponse, http.StatusUnauthorized, "invalid_credentials")
	assert.Equal(t, knownResponse.Body, unknownResponse.Body)
}

func TestLogInAllowsTenConcurrentFailuresPerEmail(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)

	for _, email := range []string{agent.Email, "nobody@example.com"} {
		statusCounts := testserver.CountConcurrentStatuses(14, func() testserver.Response { return requestLogin(t, agent.Server, email, wrongPassword) })

		assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 4}, statusCounts, email)
	}
}

func TestFailedLoginLimitBlocksOneIPAddressForFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.WithEnvironment(map[string]string{"TRUSTED_PROXIES": "127.0.0.1"}))
	agent := server.CreateAgent(t)
	for range 10 {
		requestLogin(t, server, agent.Email, wrongPassword)
	}

	assert.Equal(t, http.StatusTooManyRequests, requestLogin(t, server.StartSecondInstance(t), agent.Email, testserver.Password).Status)
	assert.Equal(t, http.StatusOK, requestLogin(t, server, agent.Email, testserver.Password, "X-Forwarded-For", "203.0.113.7").Status)
	server.Clock.Advance(15 * time.Minute)
	assert.Equal(t, http.StatusOK, requestLogin(t, server, agent.Email, testserver.Password).Status)
}

func TestFailedLoginLimitGuardsEveryPasswordCheck(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, path := range []string{"/auth/reauthenticate", "/account/pin-reset"} {
		agent := server.CreateAgent(t)
		for range 10 {
			response := agent.Request(t, http.MethodPost, path, testserver.JSON{"password": wrongPassword, "kioskPinHash": "hash"})
			testserver.RequireError(t, response, http.StatusForbidden, "wrong_password")
		}

		response := agent.Request(t, http.MethodPost, path, testserver.JSON{"password": testserver.Password, "kioskPinHash": "hash"})

		testserver.RequireError(t, response, http.StatusTooManyRequests, "rate_limited")
	}
}

func TestAuthRoutesAllow120RequestsAMinute(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 120 {
		require.Equal(t, http.StatusUnauthorized, requestRefresh(t, server, "unknown").Status)
	}

	testserver.RequireError(t, requestLogin(t, server, "dana@example.com", wrongPassword), http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, http.StatusOK, server.Request(t, http.MethodGet, "/settings", nil).Status)
	server.Clock.Advance(time.Minute)
	assert.Equal(t, http.StatusUnauthorized, requestRefresh(t, server, "unknown").Status)
}

func TestRefreshTokenIsValidUntilItsSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	testserver.Decode[payload.Session](t, requestRefresh(t, agent.Server, agent.RefreshToken))
	successor := testserver.Decode[payload.Session](t, requestRefresh(t, agent.Server, agent.RefreshToken))

	testserver.Decode[payload.Session](t, requestRefresh(t, agent.Server, successor.RefreshToken))

	testserver.RequireError(t, requestRefresh(t, agent.Server, agent.RefreshToken), http.StatusUnauthorized, "unauthenticated")
}

func TestDelayedRefreshRequestKeepsSuccessorValid(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	successor := testserver.Decode[payload.Session](t, requestRefresh(t, agent.Server, agent.RefreshToken))

	require.Equal(t, http.StatusOK, requestRefresh(t, agent.Server, agent.RefreshToken).Status)

	assert.Equal(t, http.StatusOK, requestRefresh(t, agent.Server, successor.RefreshToken).Status)
}

func TestRefreshTokenExpires90DaysAfterLastUse(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	refreshToken := agent.RefreshToken
	for range 2 {
		agent.Server.Clock.Advance(auth.RefreshTokenLifetime - time.Second)
		refreshToken = testserver.Decode[payload.Session](t, requestRefresh(t, agent.Server, refreshToken)).RefreshToken
	}

	agent.Server.Clock.Advance(auth.RefreshTokenLifetime)

	testserver.RequireError(t, requestRefresh(t, agent.Server, refreshToken), http.StatusUnauthorized, "unauthenticated")
}

func TestAccessTokenExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	accessToken := agent.IssueAccessToken(t)

	agent.Server.Clock.Advance(15 * time.Minute)

	response := agent.Server.Request(t, http.MethodGet, "/sync", nil, "Authorization", "Bearer "+accessToken)
	testserver.RequireError(t, response, http.StatusUnauthorized, "unauthenticated")
}

func TestLogOutEndsOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	secondDevice := logInOnSecondDevice(t, agent)

	agent.Server.Request(t, http.MethodPost, "/auth/logout", testserver.JSON{"refreshToken": agent.RefreshToken})

	requireSessionRefused(t, agent, "unauthenticated")
	assert.Equal(t, agent.ID, secondDevice.Sync(t, "").Agent.ID)
}

func TestRevokedSessionClosesItsStream(t *testing.T) {
	t.Parallel()
	for name, revokeSession := range map[string]func(*testing.T, *testserver.Agent){
		"password reset": func(t *testing.T, agent *testserver.Agent) {
			t.Helper()
			submitPasswordReset(t, requestPasswordResetURL(t, agent), replacementPassword)
		},
		"deletion": deleteAccountWithPassword,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			agent := testserver.Start(t).CreateAgent(t)
			stream := agent.OpenStream(t, agent.Server)
			stream.WaitForVersion(t, agent.SyncVersion)

			revokeSession(t, agent)

			_, isOpen := stream.ReadEvent(t)
			assert.False(t, isOpen)
		})
	}
}

func TestExpiredAccountRowsArePruned(t *testing.T) {
	t.Parallel()
	server := startIdentityServer(t)
	createExpiringRows := func() {
		agent := server.CreateAgent(t)
		requestLogin(t, server.Server, agent.Email, wrongPassword)
		reauthenticateWithPassword(t, agent)
		server.authorize(t, "google", providerEmail)
	}
	createExpiringRows()
	server.Clock.Advance(auth.RefreshTokenLifetime)

	createExpiringRows()

	assert.Subset(t, countRowsByTable(t, server.Server), map[string]int{"sessions": 1, "attempt_counters": 1, "account_tokens": 1, "authorizations": 1})
}
