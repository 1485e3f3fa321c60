package api_test

import (
	"crypto/rand"
	"crypto/rsa"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/dev/fakeidentity"
	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/testserver"
)

const failedAppURL = "doorbook://auth?error=failed"

// runForEachProvider runs test for Google and for Apple, each on a server of its own.
func runForEachProvider(t *testing.T, test func(t *testing.T, server identityServer, providerName string)) {
	t.Helper()
	for _, providerName := range providerNames {
		t.Run(providerName, func(t *testing.T) {
			t.Parallel()
			test(t, startIdentityServer(t), providerName)
		})
	}
}

func TestSettingsListOnlyConfiguredProviders(t *testing.T) {
	t.Parallel()
	listProviders := func(server *testserver.Server) []string {
		return testserver.Decode[payload.ServerSettings](t, server.Request(t, http.MethodGet, "/settings", nil)).IdentityProviders
	}

	assert.Empty(t, listProviders(testserver.Start(t)))
	assert.Equal(t, []string{"apple", "google"}, listProviders(startIdentityServer(t).Server))
}

func TestStartAuthorizationRefusesInvalidParameters(t *testing.T) {
	t.Parallel()
	server := startIdentityServer(t)
	for path, expectedStatus := range map[string]int{
		buildStartPath("unknown", "verifier", "doorbook://auth"):             http.StatusNotFound,
		buildStartPath("google", "verifier", "https://elsewhere.example"):    http.StatusUnprocessableEntity,
		buildStartPath("google", "verifier", "exp://127.0.0.1:8081/--/auth"): http.StatusUnprocessableEntity,
		buildStartPath("google", "verifier", "doorbook://auth.example"):      http.StatusUnprocessableEntity,
		"/auth/google/start?codeChallenge=short&redirectUri=doorbook://auth": http.StatusUnprocessableEntity,
	} {
		assert.Equal(t, expectedStatus, server.Request(t, http.MethodGet, path, nil).Status, path)
	}
}

func TestStartAuthorizationPercentEncodesTheScopeSeparator(t *testing.T) {
	t.Parallel()
	server := startIdentityServer(t)

	response := server.Request(t, http.MethodGet, buildStartPath("apple", "verifier", "doorbook://auth"), nil)

	assert.Contains(t, response.Header.Get("Location"), "scope=name%20email")
}

func TestProviderLoginCreatesOneAgentPerIdentity(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, server identityServer, providerName string) {
		t.Helper()
		firstLogin := server.logInWithProvider(t, providerName, providerEmail)

		secondLogin := server.logInWithProvider(t, providerName, providerEmail)

		assert.Equal(t, firstLogin.Agent, secondLogin.Agent)
		assert.Equal(t, "Jordan Avery", secondLogin.Name)
		assert.Equal(t, []string{providerName}, secondLogin.LoginMethods)
	})
}

func TestAppleLoginNamesAgentAfterEmailWhenNameIsNotSentAgain(t *testing.T) {
	t.Parallel()
	server := startIdentityServer(t)
	server.authorize(t, "apple", providerEmail)

	assert.Equal(t, "jordan.avery", server.logInWithProvider(t, "apple", providerEmail).Name)
}

func TestProviderLoginTruncatesLongName(t *testing.T) {
	t.Parallel()
	agent := startIdentityServer(t).logInWithProvider(t, "google", strings.Repeat("a", 120)+"@example.com")

	assert.Len(t, agent.Name, 100)
}

func TestProviderLoginNeverLinksByEmail(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, server identityServer, providerName string) {
		t.Helper()
		code := server.authorize(t, providerName, server.CreateAgent(t).Email)

		testserver.RequireError(t, server.Request(t, http.MethodPost, "/auth/"+providerName, code), http.StatusConflict, "email_taken")
	})
}

func TestCallbackReportsCancelledPrompt(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, server identityServer, providerName string) {
		t.Helper()
		assert.Equal(t, "doorbook://auth?error=cancelled", server.answerPrompt(t, providerName, "verifier", providerEmail, "cancel").send(t))
	})
}

func TestCallbackRefusesIDTokenWithInvalidClaim(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, server identityServer, providerName string) {
		t.Helper()
		signIDToken := server.provider.SignIDToken
		for claimName, invalidValue := range map[string]any{
			"aud":            "another-client",
			"iss":            "https://another-issuer.example",
			"nonce":          "another-nonce",
			"exp":            server.Clock.Now().Add(-time.Second).Unix(),
			"email_verified": "false",
			"sub":            "",
		} {
			server.provider.SignIDToken = func(claims jwt.MapClaims) (string, error) {
				claims[claimName] = invalidValue
				return signIDToken(claims)
			}

			assert.Equal(t, failedAppURL, server.answerPrompt(t, providerName, "verifier", providerEmail, "continue").send(t), claimName)
		}
	})
}

func TestCallbackRefusesIDTokenWithWrongSignature(t *testing.T) {
	t.Parallel()
	otherKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	runForEachProvider(t, func(t *testing.T, server identityServer, providerName string) {
		t.Helper()
		server.provider.SignIDToken = func(claims jwt.MapClaims) (string, error) { return fakeidentity.SignClaims(claims, otherKey) }

		assert.Equal(t, failedAppURL, server.answerPrompt(t, providerName, "verifier", providerEmail, "continue").send(t))
	})
}

func TestCallbackRefusesReusedState(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, server identityServer, providerName string) {
		t.Helper()
		callback := server.answerPrompt(t, providerName, "verifier", providerEmail, "continue")
		require.Contains(t, callback.send(t), "?code=")

		assert.Equal(t, failedAppURL, callback.send(t))
	})
}

func TestProviderLoginRefusesInvalidOneTimeCode(t *testing.T) {
	t.Parallel()
	server := startIdentityServer(t)
	expiredCode := server.authorize(t, "google", providerEmail)
	server.Clock.Advance(time.Second)
	usedCode, unboundCode := server.authorize(t, "google", providerEmail), server.authorize(t, "google", providerEmail)
	appleCode := server.authorize(t, "apple", providerEmail)
	require.Equal(t, http.StatusOK, server.Request(t, http.MethodPost, "/auth/google", usedCode).Status)
	unboundCode["codeVerifier"] = "another-verifier"
	server.Clock.Advance(5*time.Minute - time.Second)

	for _, code := range []testserver.JSON{expiredCode, usedCode, unboundCode, appleCode} {
		testserver.RequireError(t, server.Request(t, http.MethodPost, "/auth/google", code), http.StatusUnauthorized, "invalid_code")
	}
}

func TestReauthenticateRefusesIdentityThatIsNotTheAgents(t *testing.T) {
	t.Parallel()
	server := startIdentityServer(t)
	agent := server.logInWithProvider(t, "google", providerEmail)
	otherAgent := server.logInWithProvider(t, "google", "riley@example.com")

	for _, email := range []string{otherAgent.Email, "unlinked@example.com"} {
		response := agent.Request(t, http.MethodPost, "/auth/reauthenticate", server.authorize(t, "google", email))

		testserver.RequireError(t, response, http.StatusForbidden, "identity_mismatch")
	}
}

func TestLinkIdentityAddsLoginMethod(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, server identityServer, providerName string) {
		t.Helper()
		agent := server.CreateAgent(t)

		result := testserver.Decode[model.Agent](t, server.linkIdentity(t, agent, providerName, providerEmail))

		assert.Equal(t, []string{"password", providerName}, result.LoginMethods)
		assert.Equal(t, agent.ID, server.logInWithProvider(t, providerName, providerEmail).ID)
	})
}

func TestLinkIdentityRequiresAnUnusedReauthenticationToken(t *testing.T) {
	t.Parallel()
	server := startIdentityServer(t)
	agent := server.CreateAgent(t)
	usedHeaders := reauthenticateWithPassword(t, agent)
	agent.Request(t, http.MethodPut, "/account/identities/apple", server.authorize(t, "apple", providerEmail), usedHeaders...)

	for _, headers := range [][]string{nil, usedHeaders} {
		response := agent.Request(t, http.MethodPut, "/account/identities/google", server.authorize(t, "google", providerEmail), headers...)

		testserver.RequireError(t, response, http.StatusForbidden, "reauthentication_required")
	}
	assert.Equal(t, []string{"password", "apple"}, agent.Sync(t, "").Agent.LoginMethods)
}

func TestLinkIdentityNeverReplacesALink(t *testing.T) {
	t.Parallel()
	server := startIdentityServer(t)
	owner := server.CreateAgent(t)
	server.linkIdentity(t, owner, "google", providerEmail)

	testserver.RequireError(t, server.linkIdentity(t, server.CreateAgent(t), "google", providerEmail), http.StatusConflict, "identity_taken")
	testserver.RequireError(t, server.linkIdentity(t, owner, "google", "riley@example.com"), http.StatusConflict, "identity_taken")
}

func TestUnlinkIdentityKeepsLastLoginMethod(t *testing.T) {
	t.Parallel()
	server := startIdentityServer(t)
	agent := server.logInWithProvider(t, "apple", providerEmail)

	testserver.RequireError(t, agent.Request(t, http.MethodDelete, "/account/identities/apple", nil), http.StatusConflict, "last_login_method")

	assert.Equal(t, agent.ID, server.logInWithProvider(t, "apple", providerEmail).ID)
}
