package httpx

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
)

// LogRequests gives each request an id and logs its outcome. It logs the route pattern, because a path can hold a token.
func LogRequests(logger *slog.Logger) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			requestID, startedAt := uuid.NewString(), time.Now()
			c.Response().Header().Set(echo.HeaderXRequestID, requestID)

			err := next(c)
			if err != nil {
				c.Echo().HTTPErrorHandler(c, err)
			}

			_, status := echo.ResolveResponseStatus(c.Response(), nil)
			level, attributes := slog.LevelInfo, []slog.Attr{
				slog.String("requestId", requestID),
				slog.String("method", c.Request().Method),
				slog.String("route", c.Path()),
				slog.Int("status", status),
				slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
			}
			// A canceled request means that the client disconnected, which is no fault of the server.
			if err != nil && status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
				level, attributes = slog.LevelError, append(attributes, slog.String("error", err.Error()))
			}
			logger.LogAttrs(c.Request().Context(), level, "request", attributes...)
			return nil
		}
	}
}
