package api_test

import (
	"net/http"
	"net/url"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/testserver"
)

var passwordResetURLPattern = regexp.MustCompile(`http://\S+/reset-password/\w+`)

func requestForgotPassword(t *testing.T, server *testserver.Server, email string) testserver.Response {
	t.Helper()
	defer server.Service.WaitForBackgroundTasks()
	return server.Request(t, http.MethodPost, "/auth/forgot-password", testserver.JSON{"email": email})
}

func requestPasswordResetURL(t *testing.T, agent *testserver.Agent) string {
	t.Helper()
	requestForgotPassword(t, agent.Server, agent.Email)
	messages := agent.Server.SMTP.ListMessages()
	require.NotEmpty(t, messages)
	message := messages[len(messages)-1]
	resetURL := passwordResetURLPattern.FindString(message.Text)
	require.Contains(t, message.HTML, `href="`+resetURL+`"`)
	return resetURL
}

func submitPasswordReset(t *testing.T, resetURL, password string) testserver.Response {
	t.Helper()
	return submitBrowserForm(t, http.MethodPost, resetURL, url.Values{"password": {password}})
}

func TestPasswordResetReplacesPasswordAndEndsSessions(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	resetURL := requestPasswordResetURL(t, agent)
	require.Contains(t, string(submitBrowserForm(t, http.MethodGet, resetURL, nil).Body), `name="password"`)

	response := submitPasswordReset(t, resetURL, replacementPassword)

	assert.Contains(t, string(response.Body), "Password changed")
	requireSessionRefused(t, agent, "unauthenticated")
	assert.Equal(t, http.StatusUnauthorized, requestLogin(t, agent.Server, agent.Email, testserver.Password).Status)
	assert.Equal(t, http.StatusOK, requestLogin(t, agent.Server, agent.Email, replacementPassword).Status)
}

func TestPasswordResetRevokesEveryEmailedLink(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	resetURLs := []string{requestPasswordResetURL(t, agent), requestPasswordResetURL(t, agent)}

	require.Equal(t, http.StatusOK, submitPasswordReset(t, resetURLs[0], replacementPassword).Status)

	for _, resetURL := range resetURLs {
		assert.Equal(t, http.StatusGone, submitPasswordReset(t, resetURL, testserver.Password).Status)
	}
}

func TestPasswordResetLinkExpiresAfterAnHour(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	resetURL := requestPasswordResetURL(t, agent)

	agent.Server.Clock.Advance(time.Hour)

	assert.Equal(t, http.StatusGone, submitBrowserForm(t, http.MethodGet, resetURL, nil).Status)
	assert.Equal(t, http.StatusGone, submitPasswordReset(t, resetURL, replacementPassword).Status)
}

func TestPasswordResetKeepsLinkValidAfterWeakPassword(t *testing.T) {
	t.Parallel()
	resetURL := requestPasswordResetURL(t, testserver.Start(t).CreateAgent(t))

	response := submitPasswordReset(t, resetURL, "Password1!")

	assert.Contains(t, string(response.Body), "too easy to guess")
	assert.Equal(t, http.StatusOK, submitPasswordReset(t, resetURL, replacementPassword).Status)
}

func TestPasswordResetClearsFailedLoginLimit(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	for range 10 {
		requestLogin(t, agent.Server, agent.Email, wrongPassword)
	}

	submitPasswordReset(t, requestPasswordResetURL(t, agent), replacementPassword)

	assert.Equal(t, http.StatusOK, requestLogin(t, agent.Server, agent.Email, replacementPassword).Status)
}

func TestPasswordResetUnlinksIdentitiesWithAnotherEmail(t *testing.T) {
	t.Parallel()
	server := startIdentityServer(t)
	agent := server.CreateAgent(t)
	server.linkIdentity(t, agent, "google", agent.Email)
	require.Equal(t, http.StatusOK, server.linkIdentity(t, agent, "apple", providerEmail).Status)

	submitPasswordReset(t, requestPasswordResetURL(t, agent), replacementPassword)

	server.Service.WaitForBackgroundTasks()
	assert.Equal(t, []string{"password", "google"}, server.logInWithProvider(t, "google", agent.Email).LoginMethods)
	assert.False(t, server.provider.HasAppleGrant(providerEmail))
}

func TestForgotPasswordAnswersKnownAndUnknownEmailAlike(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)

	for _, email := range []string{agent.Email, "nobody@example.com"} {
		for range 5 {
			assert.Equal(t, http.StatusNoContent, requestForgotPassword(t, agent.Server, email).Status)
		}
		testserver.RequireError(t, requestForgotPassword(t, agent.Server, email), http.StatusTooManyRequests, "rate_limited")
	}

	assert.Len(t, agent.Server.SMTP.ListMessages(), 5)
}

func TestForgotPasswordAnswersBeforeTheRelayDoes(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	responseReceived := make(chan struct{})
	agent.Server.SMTP.SetRecipientCheck(func(string) error {
		<-responseReceived
		return nil
	})

	response := agent.Server.Request(t, http.MethodPost, "/auth/forgot-password", testserver.JSON{"email": agent.Email})
	close(responseReceived)

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.Equal(t, agent.Email, agent.Server.SMTP.WaitForMessages(t, 1)[0].Recipient)
}
