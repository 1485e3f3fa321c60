package app

import (
	"context"
	"net"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"doorbook/server/internal/api"
	"doorbook/server/internal/config"
	"doorbook/server/internal/httpx"
	"doorbook/server/internal/web"
)

const readinessTimeout = 2 * time.Second

func (a *App) newRouter(shutdown <-chan struct{}) *echo.Echo {
	router := echo.NewWithConfig(echo.Config{
		Logger:                       a.options.Logger,
		HTTPErrorHandler:             api.HandleError,
		IPExtractor:                  newIPExtractor(a.Service.Config.TrustedProxies),
		NoGroupAutoRegister404Routes: true,
	})
	router.Use(httpx.LogRequests(a.options.Logger), middleware.Recover())
	if len(a.options.CORSOrigins) > 0 {
		router.Use(middleware.CORSWithConfig(middleware.CORSConfig{AllowOrigins: a.options.CORSOrigins, ExposeHeaders: []string{"Date"}}))
	}

	probeMethods := []string{http.MethodGet, http.MethodHead}
	router.Match(probeMethods, "/healthz", func(c *echo.Context) error { return c.String(http.StatusOK, "ok") })
	router.Match(probeMethods, "/readyz", a.checkReadiness)
	api.RegisterRoutes(router, a.Service, shutdown)
	web.RegisterRoutes(router, a.Service)
	return router
}

// checkReadiness ignores Redis, because sign-ins are accepted without it.
func (a *App) checkReadiness(c *echo.Context) error {
	ctx, cancel := context.WithTimeout(c.Request().Context(), readinessTimeout)
	defer cancel()
	if err := a.Service.Store.Ping(ctx); err != nil {
		return err
	}
	return c.String(http.StatusOK, "ok")
}

// newIPExtractor reads X-Forwarded-For only from the listed proxies.
func newIPExtractor(proxies []config.TrustedProxy) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, proxy := range proxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   proxy.Masked().Addr().AsSlice(),
			Mask: net.CIDRMask(proxy.Bits(), proxy.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
