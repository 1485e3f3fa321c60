// Package web renders the public pages.
package web

import (
	"time"

	"github.com/labstack/echo/v5"

	"doorbook/server/internal/httpx"
	"doorbook/server/internal/service"
	"doorbook/server/internal/store"
)

// Handler serves the public routes.
type Handler struct {
	service *service.Service
	store   *store.Store
	now     func() time.Time
}

// RegisterRoutes adds the public routes to server.
func RegisterRoutes(server *echo.Echo, operations *service.Service) {
	h := &Handler{service: operations, store: operations.Store, now: operations.Now}
	pages := server.Group("", httpx.LimitRequest(httpx.MaxBodyBytes, httpx.RequestTimeout))

	pages.GET("/", h.showHome)
	h.registerAccountRoutes(pages)
	h.registerEmailRoutes(pages)
	h.registerMediaRoutes(server.Group("/media"))
}
