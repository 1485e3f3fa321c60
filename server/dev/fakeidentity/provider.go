// Package fakeidentity serves stand-ins for Google and Apple, under /google and /apple.
// They follow each provider's documented behavior, and accept any email address without a password.
package fakeidentity

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/pem"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/model"
)

const (
	googleClientSecret = "fake-google-secret"
	appleTeamID        = "FAKETEAM01"
	appleKeyID         = "FAKEKEY001"
	signingKeyID       = "fake-signing-key"
	signingKeyBits     = 2048
)

var clientIDs = map[string]string{
	model.ProviderGoogle: "doorbook.apps.google.example",
	model.ProviderApple:  "example.doorbook.signin",
}

// Provider is the HTTP handler of both fake providers.
type Provider struct {
	http.Handler
	// SignIDToken signs the claims of an ID token. A test replaces it to issue a faulty token.
	SignIDToken func(claims jwt.MapClaims) (string, error)
	// IsRevocationUnavailable makes the revocation endpoint answer 503.
	IsRevocationUnavailable atomic.Bool

	baseURL        string
	now            func() time.Time
	signingKey     *rsa.PrivateKey
	appleClientKey *ecdsa.PrivateKey
	appleClientPEM string

	mutex          sync.Mutex
	consentsByCode map[string]consent
	// appleGrants maps each unrevoked refresh token to its user's email address.
	appleGrants map[string]string
}

// New returns a provider with new keys, for the caller to serve at baseURL.
func New(baseURL string, now func() time.Time) (*Provider, error) {
	signingKey, err := rsa.GenerateKey(rand.Reader, signingKeyBits)
	if err != nil {
		return nil, err
	}
	appleClientKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, err
	}
	encodedKey, err := x509.MarshalPKCS8PrivateKey(appleClientKey)
	if err != nil {
		return nil, err
	}
	routes := http.NewServeMux()
	p := &Provider{
		Handler:        routes,
		baseURL:        baseURL,
		now:            now,
		signingKey:     signingKey,
		appleClientKey: appleClientKey,
		appleClientPEM: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey})),
		consentsByCode: map[string]consent{},
		appleGrants:    map[string]string{},
	}
	p.SignIDToken = func(claims jwt.MapClaims) (string, error) { return SignClaims(claims, signingKey) }

	routes.HandleFunc("GET /{provider}/authorize", p.showConsent)
	routes.HandleFunc("POST /{provider}/authorize", p.submitConsent)
	routes.HandleFunc("POST /{provider}/token", p.exchangeCode)
	routes.HandleFunc("GET /{provider}/keys", p.listKeys)
	routes.HandleFunc("POST /apple/revoke", p.revokeGrant)
	return p, nil
}

// BuildEnvironment returns the variables that register a server with both providers.
func (p *Provider) BuildEnvironment() map[string]string {
	return map[string]string{
		"GOOGLE_CLIENT_ID":     clientIDs[model.ProviderGoogle],
		"GOOGLE_CLIENT_SECRET": googleClientSecret,
		"APPLE_CLIENT_ID":      clientIDs[model.ProviderApple],
		"APPLE_TEAM_ID":        appleTeamID,
		"APPLE_KEY_ID":         appleKeyID,
		"APPLE_PRIVATE_KEY":    p.appleClientPEM,
	}
}

// BuildEndpoints returns the value for app.Options.ProviderEndpoints.
func (p *Provider) BuildEndpoints() map[string]auth.ProviderEndpoints {
	endpointsByName := map[string]auth.ProviderEndpoints{}
	for name := range clientIDs {
		issuer := p.baseURL + "/" + name
		endpoints := auth.ProviderEndpoints{Issuer: issuer, AuthorizationURL: issuer + "/authorize", TokenURL: issuer + "/token", KeysURL: issuer + "/keys"}
		if name == model.ProviderApple {
			endpoints.RevocationURL = issuer + "/revoke"
		}
		endpointsByName[name] = endpoints
	}
	return endpointsByName
}

// HasAppleGrant reports whether the user with the address email has an unrevoked grant.
func (p *Provider) HasAppleGrant(email string) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, grantEmail := range p.appleGrants {
		if grantEmail == email {
			return true
		}
	}
	return false
}
