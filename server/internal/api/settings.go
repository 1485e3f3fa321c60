package api

import (
	"context"
	"maps"
	"slices"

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
		IdentityProviders: ensureSlice(slices.Sorted(maps.Keys(h.service.IdentityProviders))),
	}
}
