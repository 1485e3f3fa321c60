package api_test

import (
	"html"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"doorbook/server/dev/fakeidentity"
	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/testserver"
)

const providerEmail = "jordan.avery@example.com"

var (
	providerNames      = []string{model.ProviderGoogle, model.ProviderApple}
	formActionPattern  = regexp.MustCompile(`action="([^"]*)"`)
	hiddenInputPattern = regexp.MustCompile(`type="hidden" name="([^"]*)" value="([^"]*)"`)
)

// identityServer is a server that is registered with the fake providers.
type identityServer struct {
	*testserver.Server
	provider *fakeidentity.Provider
}

// providerCallback is the request with which a provider sends the browser back.
type providerCallback struct {
	method     string
	address    string
	parameters url.Values
}

func startIdentityServer(t *testing.T, options ...testserver.Option) identityServer {
	t.Helper()
	providerServer := httptest.NewUnstartedServer(nil)
	t.Cleanup(providerServer.Close)
	var provider *fakeidentity.Provider
	server := testserver.Start(t, append(options, func(server *testserver.Server) {
		var err error
		provider, err = fakeidentity.New("http://"+providerServer.Listener.Addr().String(), server.Clock.Now)
		require.NoError(t, err)
		maps.Copy(server.Environment, provider.BuildEnvironment())
		server.Options.ProviderEndpoints = provider.BuildEndpoints()
	})...)
	providerServer.Config.Handler = provider
	providerServer.Start()
	return identityServer{Server: server, provider: provider}
}

// submitBrowserForm sends form to an absolute address, as a browser does.
func submitBrowserForm(t *testing.T, method, address string, form url.Values) testserver.Response {
	t.Helper()
	browser := testserver.Server{URL: address}
	return browser.Request(t, method, "", []byte(form.Encode()), "Content-Type", "application/x-www-form-urlencoded")
}

func buildStartPath(providerName, codeVerifier, redirectURI string) string {
	query := url.Values{"codeChallenge": {oauth2.S256ChallengeFromVerifier(codeVerifier)}, "redirectUri": {redirectURI}}
	return "/auth/" + providerName + "/start?" + query.Encode()
}

// answerPrompt starts a login and answers the provider's prompt with decision, "continue" or "cancel".
func (s identityServer) answerPrompt(t *testing.T, providerName, codeVerifier, email, decision string) providerCallback {
	t.Helper()
	start := s.Request(t, http.MethodGet, buildStartPath(providerName, codeVerifier, "doorbook://auth"), nil)
	require.Equal(t, http.StatusFound, start.Status, "body: %s", start.Body)
	answer := submitBrowserForm(t, http.MethodPost, start.Header.Get("Location"), url.Values{"email": {email}, "decision": {decision}})
	if providerName == model.ProviderGoogle {
		return providerCallback{method: http.MethodGet, address: answer.Header.Get("Location")}
	}
	require.Equal(t, http.StatusOK, answer.Status, "body: %s", answer.Body)
	callback := providerCallback{method: http.MethodPost, address: string(formActionPattern.FindSubmatch(answer.Body)[1]), parameters: url.Values{}}
	for _, input := range hiddenInputPattern.FindAllStringSubmatch(string(answer.Body), -1) {
		callback.parameters.Set(input[1], html.UnescapeString(input[2]))
	}
	return callback
}

// send returns the address at which the app is opened.
func (c providerCallback) send(t *testing.T) string {
	t.Helper()
	return submitBrowserForm(t, c.method, c.address, c.parameters).Header.Get("Location")
}

// authorize returns the request body with a one-time code for email.
func (s identityServer) authorize(t *testing.T, providerName, email string) testserver.JSON {
	t.Helper()
	codeVerifier := oauth2.GenerateVerifier()
	appURL, err := url.Parse(s.answerPrompt(t, providerName, codeVerifier, email, "continue").send(t))
	require.NoError(t, err)
	require.True(t, appURL.Query().Has("code"), "appURL: %s", appURL)
	return testserver.JSON{"code": appURL.Query().Get("code"), "codeVerifier": codeVerifier}
}

func (s identityServer) logInWithProvider(t *testing.T, providerName, email string) *testserver.Agent {
	t.Helper()
	response := s.Request(t, http.MethodPost, "/auth/"+providerName, s.authorize(t, providerName, email))
	return s.AdoptSession(t, testserver.Decode[payload.Session](t, response))
}

// linkIdentity reauthenticates with the password first.
func (s identityServer) linkIdentity(t *testing.T, agent *testserver.Agent, providerName, email string) testserver.Response {
	t.Helper()
	return agent.Request(t, http.MethodPut, "/account/identities/"+providerName, s.authorize(t, providerName, email), reauthenticateWithPassword(t, agent)...)
}
