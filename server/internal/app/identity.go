package app

import (
	"doorbook/server/internal/auth"
	"doorbook/server/internal/config"
	"doorbook/server/internal/model"
)

// newIdentityProviders returns the providers whose credentials are set, by name.
func newIdentityProviders(settings config.Config, options Options) map[string]*auth.IdentityProvider {
	buildSettings := func(name, clientID string) auth.ProviderSettings {
		return auth.ProviderSettings{
			Endpoints:   options.ProviderEndpoints[name],
			ClientID:    clientID,
			CallbackURL: settings.PublicURL + "/auth/" + name + "/callback",
			Now:         options.Now,
		}
	}
	providers := map[string]*auth.IdentityProvider{}
	if settings.GoogleClientID != "" {
		providers[model.ProviderGoogle] = auth.NewGoogleProvider(buildSettings(model.ProviderGoogle, settings.GoogleClientID), settings.GoogleClientSecret)
	}
	if settings.AppleClientID != "" {
		key := auth.AppleKey{TeamID: settings.AppleTeamID, KeyID: settings.AppleKeyID, PrivateKey: settings.ApplePrivateKey.Key}
		providers[model.ProviderApple] = auth.NewAppleProvider(buildSettings(model.ProviderApple, settings.AppleClientID), key)
	}
	return providers
}
