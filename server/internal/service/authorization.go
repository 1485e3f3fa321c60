package service

import (
	"context"
	"errors"
	"net/url"
	"regexp"
	"time"

	"golang.org/x/oauth2"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/validation"
)

// AppRedirectURI is where a provider login returns to the app.
const AppRedirectURI = "doorbook://auth"

const (
	authorizationLifetime = 15 * time.Minute
	oneTimeCodeLifetime   = 5 * time.Minute
)

var (
	errProviderUnavailable = model.NewError(model.KindNotFound, "provider_unavailable", "provider is not configured")
	errInvalidCode         = model.NewError(model.KindForbidden, "invalid_code", "code is unknown, used or expired, or codeVerifier does not match it")
	codeChallengePattern   = regexp.MustCompile(`^[A-Za-z0-9_-]{43}$`)
)

// StartAuthorization begins a provider login, and returns the address of the provider's prompt.
func (s *Service) StartAuthorization(ctx context.Context, providerName, codeChallenge, redirectURI string) (string, error) {
	provider, isConfigured := s.IdentityProviders[providerName]
	switch {
	case !isConfigured:
		return "", errProviderUnavailable
	case !codeChallengePattern.MatchString(codeChallenge):
		return "", model.NewFieldError("codeChallenge", "invalid", "codeChallenge must be an unpadded base64url SHA-256 digest")
	case redirectURI != AppRedirectURI && (s.AllowsRedirectURI == nil || !s.AllowsRedirectURI(redirectURI)):
		return "", model.NewFieldError("redirectUri", "invalid", "redirectUri must be %s", AppRedirectURI)
	}
	state, nonce := model.GenerateToken(), model.GenerateToken()
	return provider.BuildAuthorizationURL(state, nonce), s.Store.CreateAuthorization(ctx, model.Authorization{
		SecretHash:    auth.HashToken(state),
		Provider:      providerName,
		Nonce:         nonce,
		CodeChallenge: codeChallenge,
		RedirectURI:   redirectURI,
		ExpiresAt:     s.Now().Add(authorizationLifetime),
	})
}

// CompleteAuthorization handles the provider's callback. It returns the address that takes the browser back
// to the app, with a one-time code or an error in its query.
func (s *Service) CompleteAuthorization(ctx context.Context, providerName string, parameters url.Values) string {
	redirectURI, code := AppRedirectURI, ""
	authorization, err := s.Store.ConsumeAuthorization(ctx, auth.HashToken(parameters.Get("state")), false, s.Now())
	if err == nil {
		redirectURI = authorization.RedirectURI
		code, err = s.issueOneTimeCode(ctx, authorization, providerName, parameters)
	}
	switch {
	case errors.Is(err, auth.ErrAuthorizationCancelled):
		return redirectURI + "?error=cancelled"
	case err != nil:
		s.Logger.Warn("authorization failed", "provider", authorization.Provider, "error", err)
		return redirectURI + "?error=failed"
	default:
		return redirectURI + "?code=" + code
	}
}

func (s *Service) issueOneTimeCode(ctx context.Context, authorization model.Authorization, providerName string, parameters url.Values) (string, error) {
	provider, isConfigured := s.IdentityProviders[providerName]
	if !isConfigured || providerName != authorization.Provider {
		return "", errors.New("state belongs to another provider")
	}
	user, err := provider.VerifyCallback(ctx, parameters, authorization.Nonce)
	if err != nil {
		return "", err
	}
	user.Email, user.Name = validation.CleanEmail(user.Email), validation.CleanLine(user.Name)

	code := model.GenerateToken()
	authorization.ProviderUser, authorization.IsComplete = user, true
	authorization.SecretHash, authorization.ExpiresAt = auth.HashToken(code), s.Now().Add(oneTimeCodeLifetime)
	return code, s.Store.CreateAuthorization(ctx, authorization)
}

// redeemCode spends the one-time code, also when its verifier is wrong.
func (s *Service) redeemCode(ctx context.Context, code payload.ProviderCode) (model.Authorization, error) {
	authorization, err := s.Store.ConsumeAuthorization(ctx, auth.HashToken(code.Code), true, s.Now())
	if err == nil && oauth2.S256ChallengeFromVerifier(code.CodeVerifier) != authorization.CodeChallenge {
		return model.Authorization{}, errInvalidCode
	}
	return authorization, replaceNotFound(err, errInvalidCode)
}

// redeemProviderCode is redeemCode for a code that must come from providerName.
func (s *Service) redeemProviderCode(ctx context.Context, providerName string, code payload.ProviderCode) (model.Authorization, error) {
	authorization, err := s.redeemCode(ctx, code)
	if err == nil && authorization.Provider != providerName {
		return model.Authorization{}, errInvalidCode
	}
	return authorization, err
}
