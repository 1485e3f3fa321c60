package auth

import (
	"context"
	"crypto/ecdsa"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
)

const (
	appleIssuer          = "https://appleid.apple.com"
	clientSecretLifetime = 5 * time.Minute
)

// AppleKey is the Sign in with Apple key that signs client secrets.
type AppleKey struct {
	TeamID     string
	KeyID      string
	PrivateKey *ecdsa.PrivateKey
}

// NewAppleProvider returns the client for Apple, which posts its callback as a form.
func NewAppleProvider(settings ProviderSettings, key AppleKey) *IdentityProvider {
	provider := newIdentityProvider(settings, ProviderEndpoints{
		Issuer:           appleIssuer,
		AuthorizationURL: appleIssuer + "/auth/authorize",
		TokenURL:         appleIssuer + "/auth/token",
		KeysURL:          appleIssuer + "/auth/keys",
		RevocationURL:    appleIssuer + "/auth/revoke",
	}, "name", "email")
	provider.promptOption = oauth2.SetAuthURLParam("response_mode", "form_post")
	provider.getClientSecret = func() (string, error) { return key.signClientSecret(settings.ClientID, settings.Now()) }
	return provider
}

// signClientSecret uses MapClaims, because RegisteredClaims encodes aud as an array.
func (k AppleKey) signClientSecret(clientID string, now time.Time) (string, error) {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": k.TeamID, "sub": clientID, "aud": appleIssuer, "iat": now.Unix(), "exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = k.KeyID
	return token.SignedString(k.PrivateKey)
}

// RevokeGrant ends the user's grant, as Apple requires. It does nothing for a provider without a revocation endpoint.
func (p *IdentityProvider) RevokeGrant(ctx context.Context, grantToken string) error {
	if p.revocationURL == "" {
		return nil
	}
	clientSecret, err := p.getClientSecret()
	if err != nil {
		return err
	}
	form := url.Values{
		"client_id": {p.oauth.ClientID}, "client_secret": {clientSecret}, "token": {grantToken}, "token_type_hint": {"refresh_token"},
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, p.revocationURL, strings.NewReader(form.Encode()))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := providerClient.Do(request)
	if err != nil {
		return fmt.Errorf("revoke grant: %w", err)
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("revoke grant: expected status 200, got %d", response.StatusCode)
	}
	return nil
}

// parseAppleName reads the callback's user parameter, which Apple sends only with the first authorization.
func parseAppleName(userJSON string) string {
	var user struct {
		Name struct{ FirstName, LastName string }
	}
	if json.Unmarshal([]byte(userJSON), &user) != nil {
		return ""
	}
	return user.Name.FirstName + " " + user.Name.LastName
}
