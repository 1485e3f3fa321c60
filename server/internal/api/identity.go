package api

import (
	"context"
	"net/http"

	"github.com/labstack/echo/v5"

	"doorbook/server/internal/model"
)

const (
	authorizationStartRoute    = "/auth/:provider/start"
	authorizationCallbackRoute = "/auth/:provider/callback"
)

func (h *Handler) registerAuthorizationRoutes(routes *echo.Group) {
	routes.GET(authorizationStartRoute, h.StartAuthorization)
	routes.GET(authorizationCallbackRoute, h.completeAuthorization)
	routes.POST(authorizationCallbackRoute, h.completeAuthorization)
}

// StartAuthorization handles GET /auth/{provider}/start.
func (h *Handler) StartAuthorization(c *echo.Context) error {
	promptURL, err := h.service.StartAuthorization(c.Request().Context(), c.Param("provider"), c.QueryParam("codeChallenge"), c.QueryParam("redirectUri"))
	if err != nil {
		return err
	}
	return c.Redirect(http.StatusFound, promptURL)
}

// completeAuthorization receives Google's redirect and Apple's form post.
func (h *Handler) completeAuthorization(c *echo.Context) error {
	request := c.Request()
	if err := request.ParseForm(); err != nil {
		return echo.ErrBadRequest.Wrap(err)
	}
	return c.Redirect(http.StatusSeeOther, h.service.CompleteAuthorization(request.Context(), c.Param("provider"), request.Form))
}

// LogInWithGoogle handles POST /auth/google.
func (h *Handler) LogInWithGoogle(ctx context.Context, request LogInWithGoogleRequestObject) (LogInWithGoogleResponseObject, error) {
	session, err := h.service.LogInWithProvider(ctx, model.ProviderGoogle, *request.Body)
	return LogInWithGoogle200JSONResponse(session), err
}

// LogInWithApple handles POST /auth/apple.
func (h *Handler) LogInWithApple(ctx context.Context, request LogInWithAppleRequestObject) (LogInWithAppleResponseObject, error) {
	session, err := h.service.LogInWithProvider(ctx, model.ProviderApple, *request.Body)
	return LogInWithApple200JSONResponse(session), err
}

// LinkIdentity handles PUT /account/identities/{provider}.
func (h *Handler) LinkIdentity(ctx context.Context, request LinkIdentityRequestObject) (LinkIdentityResponseObject, error) {
	agent, err := h.service.LinkIdentity(ctx, getAgentID(ctx), request.Provider, *request.Body, getHeaderValue(request.Params.XReauthenticationToken))
	return LinkIdentity200JSONResponse(agent), err
}

// UnlinkIdentity handles DELETE /account/identities/{provider}.
func (h *Handler) UnlinkIdentity(ctx context.Context, request UnlinkIdentityRequestObject) (UnlinkIdentityResponseObject, error) {
	agent, err := h.service.UnlinkIdentity(ctx, getAgentID(ctx), request.Provider)
	return UnlinkIdentity200JSONResponse(agent), err
}
