// Package api implements the JSON routes of openapi.yaml.
package api

import (
	"reflect"
	"time"

	"github.com/labstack/echo/v5"

	"doorbook/server/internal/httpx"
	"doorbook/server/internal/service"
	"doorbook/server/internal/store"
	"doorbook/server/internal/validation"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

// Handler implements StrictServerInterface and the operations tagged "handwritten".
type Handler struct {
	service  *service.Service
	store    *store.Store
	now      func() time.Time
	shutdown <-chan struct{}
}

// RegisterRoutes adds the API to server. Closing shutdown ends the event streams.
func RegisterRoutes(server *echo.Echo, operations *service.Service, shutdown <-chan struct{}) {
	h := &Handler{service: operations, store: operations.Store, now: operations.Now, shutdown: shutdown}
	authenticate := h.newAuthentication()

	jsonRoutes := server.Group("", httpx.LimitRequest(httpx.MaxBodyBytes, httpx.RequestTimeout),
		h.newAuthRateLimit(), authenticate, readIdempotencyKey, readClientAddress)
	h.registerAuthorizationRoutes(jsonRoutes)
	RegisterHandlers(jsonRoutes, NewStrictHandler(h, []StrictMiddlewareFunc{validateRequestBody}))

	h.registerUploadRoutes(server, authenticate)
	server.GET("/leads/stream", h.StreamChanges, authenticate)
}

// HandleError writes err as the API's error body.
func HandleError(c *echo.Context, err error) {
	if response, _ := echo.ResolveResponseStatus(c.Response(), err); response != nil && response.Committed {
		return
	}
	_ = c.JSON(httpx.ResolveError(err)) // A write error means that the client has disconnected.
}

// validateRequestBody cleans and validates the Body field that generated request objects have.
func validateRequestBody(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *echo.Context, request any) (any, error) {
		if body := reflect.ValueOf(request).FieldByName("Body"); body.IsValid() {
			if err := validation.ValidateBody(body.Interface()); err != nil {
				return nil, err
			}
		}
		return next(c, request)
	}
}
