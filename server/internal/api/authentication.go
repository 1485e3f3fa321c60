package api

import (
	"context"
	"strings"

	"github.com/google/uuid"
	echojwt "github.com/labstack/echo-jwt/v5"
	"github.com/labstack/echo/v5"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/httpx"
	"doorbook/server/internal/model"
	"doorbook/server/internal/service"
)

const (
	principalKey          = "principal"
	authRequestsPerMinute = 120
)

type (
	principalContextKey     struct{}
	clientAddressContextKey struct{}
)

// publicRoutes need no access token. Every other API route does.
var publicRoutes = map[string]bool{
	"/settings":                true,
	"/auth/signup":             true,
	"/auth/login":              true,
	"/auth/google":             true,
	"/auth/apple":              true,
	"/auth/refresh":            true,
	"/auth/logout":             true,
	"/auth/forgot-password":    true,
	authorizationStartRoute:    true,
	authorizationCallbackRoute: true,
}

// newAuthentication looks the session up after the token is parsed, so a database outage is 503, not 401.
func (h *Handler) newAuthentication() echo.MiddlewareFunc {
	return echojwt.WithConfig(echojwt.Config{
		Skipper:    func(c *echo.Context) bool { return publicRoutes[c.Path()] },
		ContextKey: principalKey,
		ParseTokenFunc: func(_ *echo.Context, token string) (any, error) {
			return h.service.Tokens.ParseAccessToken(token)
		},
		ErrorHandler: func(*echo.Context, error) error { return model.ErrUnauthenticated },
		SuccessHandler: func(c *echo.Context) error {
			ctx, principal := c.Request().Context(), c.Get(principalKey).(auth.Principal)
			c.SetRequest(c.Request().WithContext(context.WithValue(ctx, principalContextKey{}, principal)))
			return h.service.CheckSession(ctx, principal)
		},
	})
}

// newAuthRateLimit limits the /auth/* requests of each IP address.
func (h *Handler) newAuthRateLimit() echo.MiddlewareFunc {
	limiter := httpx.NewRateLimiter(authRequestsPerMinute, h.now)
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			if strings.HasPrefix(c.Path(), "/auth/") {
				if err := limiter.CountRequest(c.RealIP()); err != nil {
					return err
				}
			}
			return next(c)
		}
	}
}

// readClientAddress passes the IP address to the strict handlers, which receive no request.
func readClientAddress(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		c.SetRequest(c.Request().WithContext(context.WithValue(c.Request().Context(), clientAddressContextKey{}, c.RealIP())))
		return next(c)
	}
}

func getClientAddress(ctx context.Context) string {
	return ctx.Value(clientAddressContextKey{}).(string)
}

func getPrincipal(ctx context.Context) auth.Principal {
	return ctx.Value(principalContextKey{}).(auth.Principal)
}

func getAgentID(ctx context.Context) uuid.UUID {
	return getPrincipal(ctx).AgentID
}

func readIdempotencyKey(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		header := c.Request().Header.Get("Idempotency-Key")
		if header == "" {
			return next(c)
		}
		key, err := uuid.Parse(header)
		if err != nil {
			return model.NewFieldError("Idempotency-Key", "invalid", "Idempotency-Key must be a UUID")
		}
		c.SetRequest(c.Request().WithContext(service.WithIdempotencyKey(c.Request().Context(), key)))
		return next(c)
	}
}
