package api

import (
	"context"

	"doorbook/server/internal/payload"
)

// GetServerSettings handles GET /settings.
func (h *Handler) GetServerSettings(context.Context, GetServerSettingsRequestObject) (GetServerSettingsResponseObject, error) {
	return GetServerSettings200JSONResponse(h.buildServerSettings()), nil
}

func (h *Handler) buildServerSettings() payload.ServerSettings {
	return payload.ServerSettings{
		PublicURL:         h.service.Config.PublicURL,
		SupportEmail:      h.service.Config.SupportEmail,
		IdentityProviders: []string{},
	}
}
