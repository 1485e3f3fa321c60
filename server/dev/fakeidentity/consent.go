package fakeidentity

import (
	_ "embed" // Enables the go:embed directive.
	"encoding/json"
	"html/template"
	"net/http"
	"net/url"
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"doorbook/server/internal/model"
	"doorbook/server/internal/validation"
)

//go:embed pages.html
var pageSource string

var pages = template.Must(template.New("pages").Parse(pageSource))

type consentPage struct{ ProviderTitle, Email string }

var consentPages = map[string]consentPage{
	model.ProviderGoogle: {ProviderTitle: "Google", Email: "jordan.avery@gmail.example"},
	model.ProviderApple:  {ProviderTitle: "Apple", Email: "riley.chen@icloud.example"},
}

// consent is what an authorization code stands for.
type consent struct {
	provider    string
	email       string
	nonce       string
	redirectURI string
}

// deriveName turns jordan.avery@gmail.example into "Jordan Avery".
func (c consent) deriveName() string {
	localPart, _, _ := strings.Cut(c.email, "@")
	return cases.Title(language.English).String(strings.ReplaceAll(localPart, ".", " "))
}

// isValidAuthorizationRequest applies each provider's rule: Google needs the openid scope, and Apple needs form_post for any scope.
func isValidAuthorizationRequest(request *http.Request) bool {
	name, query := request.PathValue("provider"), request.URL.Query()
	followsProviderRule := (name == model.ProviderGoogle && strings.Contains(query.Get("scope"), "openid")) ||
		(name == model.ProviderApple && query.Get("response_mode") == "form_post")
	return followsProviderRule && query.Get("client_id") == clientIDs[name] && query.Get("response_type") == "code" && query.Has("redirect_uri")
}

func (p *Provider) showConsent(response http.ResponseWriter, request *http.Request) {
	if !isValidAuthorizationRequest(request) {
		writeError(response, "invalid_request")
		return
	}
	renderPage(response, "consent", consentPages[request.PathValue("provider")])
}

func (p *Provider) submitConsent(response http.ResponseWriter, request *http.Request) {
	if !isValidAuthorizationRequest(request) {
		writeError(response, "invalid_request")
		return
	}
	query := request.URL.Query()
	given := consent{
		provider:    request.PathValue("provider"),
		email:       validation.CleanEmail(request.PostFormValue("email")),
		nonce:       query.Get("nonce"),
		redirectURI: query.Get("redirect_uri"),
	}
	isApple, isCancelled := given.provider == model.ProviderApple, request.PostFormValue("decision") == "cancel"

	parameters := url.Values{"state": {query.Get("state")}}
	switch {
	case isCancelled && isApple:
		parameters.Set("error", "user_cancelled_authorize")
	case isCancelled:
		parameters.Set("error", "access_denied")
	default:
		parameters.Set("code", p.issueCode(given))
		if isApple && !p.HasAppleGrant(given.email) {
			parameters.Set("user", encodeAppleUser(given))
		}
	}
	if isApple {
		renderPage(response, "formPost", map[string]any{"Action": given.redirectURI, "Parameters": parameters})
		return
	}
	http.Redirect(response, request, given.redirectURI+"?"+parameters.Encode(), http.StatusFound)
}

func (p *Provider) issueCode(given consent) string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	code := model.GenerateToken()
	p.consentsByCode[code] = given
	return code
}

func encodeAppleUser(given consent) string {
	firstName, lastName, _ := strings.Cut(given.deriveName(), " ")
	name := map[string]string{"firstName": firstName, "lastName": lastName}
	encodedUser, _ := json.Marshal(map[string]any{"name": name, "email": given.email}) // Strings always encode.
	return string(encodedUser)
}

func renderPage(response http.ResponseWriter, name string, data any) {
	response.Header().Set("Content-Type", "text/html; charset=utf-8")
	_ = pages.ExecuteTemplate(response, name, data) // A write error means that the client has disconnected.
}
