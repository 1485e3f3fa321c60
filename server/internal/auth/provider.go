package auth

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"

	"doorbook/server/internal/model"
)

const providerTimeout = 10 * time.Second

// ErrAuthorizationCancelled means that the user declined the provider's prompt.
var ErrAuthorizationCancelled = errors.New("the user cancelled the authorization")

var providerClient = &http.Client{Timeout: providerTimeout}

// ProviderEndpoints are the addresses of an OpenID Connect provider. They are static, so that the server starts without it.
type ProviderEndpoints struct {
	Issuer           string
	AuthorizationURL string
	TokenURL         string
	KeysURL          string
	// RevocationURL is empty for a provider whose grants need no revocation.
	RevocationURL string
}

// ProviderSettings describe this server's registration with a provider.
type ProviderSettings struct {
	// Endpoints default to the provider's own.
	Endpoints   ProviderEndpoints
	ClientID    string
	CallbackURL string
	Now         func() time.Time
}

// IdentityProvider runs the authorization-code flow with Google or Apple.
type IdentityProvider struct {
	oauth           oauth2.Config
	verifier        *oidc.IDTokenVerifier
	revocationURL   string
	promptOption    oauth2.AuthCodeOption
	getClientSecret func() (string, error)
}

// NewGoogleProvider returns the client for Google. It always prompts, because a login also serves as reauthentication.
func NewGoogleProvider(settings ProviderSettings, clientSecret string) *IdentityProvider {
	provider := newIdentityProvider(settings, ProviderEndpoints{
		Issuer:           "https://accounts.google.com",
		AuthorizationURL: "https://accounts.google.com/o/oauth2/v2/auth",
		TokenURL:         "https://oauth2.googleapis.com/token",
		KeysURL:          "https://www.googleapis.com/oauth2/v3/certs",
	}, oidc.ScopeOpenID, "email", "profile")
	provider.promptOption = oauth2.SetAuthURLParam("prompt", "select_account")
	provider.getClientSecret = func() (string, error) { return clientSecret, nil }
	return provider
}

func newIdentityProvider(settings ProviderSettings, defaultEndpoints ProviderEndpoints, scopes ...string) *IdentityProvider {
	endpoints := cmp.Or(settings.Endpoints, defaultEndpoints)
	keys := oidc.NewRemoteKeySet(oidc.ClientContext(context.Background(), providerClient), endpoints.KeysURL)
	return &IdentityProvider{
		oauth: oauth2.Config{
			ClientID:    settings.ClientID,
			RedirectURL: settings.CallbackURL,
			Scopes:      scopes,
			Endpoint:    oauth2.Endpoint{AuthURL: endpoints.AuthorizationURL, TokenURL: endpoints.TokenURL, AuthStyle: oauth2.AuthStyleInParams},
		},
		verifier:      oidc.NewVerifier(endpoints.Issuer, keys, &oidc.Config{ClientID: settings.ClientID, Now: settings.Now}),
		revocationURL: endpoints.RevocationURL,
	}
}

// BuildAuthorizationURL returns the address of the provider's prompt.
func (p *IdentityProvider) BuildAuthorizationURL(state, nonce string) string {
	// Apple documents only %20 as the separator of scopes. A literal plus sign is already %2B.
	return strings.ReplaceAll(p.oauth.AuthCodeURL(state, oidc.Nonce(nonce), p.promptOption), "+", "%20")
}

// VerifyCallback exchanges the code in the callback's parameters, and returns the user that the ID token proves.
func (p *IdentityProvider) VerifyCallback(ctx context.Context, parameters url.Values, nonce string) (model.ProviderUser, error) {
	switch errorCode := parameters.Get("error"); errorCode {
	case "":
	case "access_denied", "user_cancelled_authorize":
		return model.ProviderUser{}, ErrAuthorizationCancelled
	default:
		return model.ProviderUser{}, fmt.Errorf("the callback has the error %.64q", errorCode)
	}
	clientSecret, err := p.getClientSecret()
	if err != nil {
		return model.ProviderUser{}, err
	}
	client := p.oauth
	client.ClientSecret = clientSecret
	token, err := client.Exchange(oidc.ClientContext(ctx, providerClient), parameters.Get("code"))
	if err != nil {
		return model.ProviderUser{}, fmt.Errorf("exchange authorization code: %w", err)
	}
	rawIDToken, _ := token.Extra("id_token").(string)
	user, err := p.verifyIDToken(ctx, rawIDToken, nonce)
	if err != nil {
		return model.ProviderUser{}, fmt.Errorf("verify ID token: %w", err)
	}
	user.Name, user.GrantToken = cmp.Or(user.Name, parseAppleName(parameters.Get("user"))), token.RefreshToken
	return user, nil
}

func (p *IdentityProvider) verifyIDToken(ctx context.Context, rawIDToken, nonce string) (model.ProviderUser, error) {
	idToken, err := p.verifier.Verify(ctx, rawIDToken)
	if err != nil {
		return model.ProviderUser{}, err
	}
	var claims struct {
		Email string `json:"email"`
		// EmailVerified is a boolean, or from Apple also a string.
		EmailVerified any    `json:"email_verified"`
		Name          string `json:"name"`
	}
	if err := idToken.Claims(&claims); err != nil {
		return model.ProviderUser{}, err
	}
	switch {
	case idToken.Nonce != nonce:
		return model.ProviderUser{}, errors.New("nonce differs from the request's")
	case idToken.Subject == "" || claims.Email == "":
		return model.ProviderUser{}, errors.New("sub or email is missing")
	case fmt.Sprint(claims.EmailVerified) != "true":
		return model.ProviderUser{}, errors.New("email_verified is not true")
	}
	return model.ProviderUser{Subject: idToken.Subject, Email: claims.Email, Name: claims.Name}, nil
}
