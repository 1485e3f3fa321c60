package httpx

import (
	"context"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"doorbook/server/internal/model"
)

// The limits of a JSON or form request.
const (
	MaxBodyBytes   = 512 << 10
	RequestTimeout = 30 * time.Second
)

// LimitRequest bounds the body size and the duration of a route. The server sets no global limit,
// because it would also end streams and slow uploads.
func LimitRequest(maxBytes int64, timeout time.Duration) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			request := c.Request()
			if request.ContentLength > maxBytes {
				return newTooLargeError(maxBytes)
			}
			response, err := echo.UnwrapResponse(c.Response())
			if err != nil {
				return err
			}
			// Only net/http's own writer lets MaxBytesReader answer without waiting for the rest of the body.
			request.Body = http.MaxBytesReader(response.ResponseWriter, request.Body, maxBytes)

			deadline := time.Now().Add(timeout)
			controller := http.NewResponseController(c.Response())
			if err := controller.SetReadDeadline(deadline); err != nil {
				return err
			}
			// The write deadline leaves time to send the error of a request that timed out.
			if err := controller.SetWriteDeadline(deadline.Add(RequestTimeout)); err != nil {
				return err
			}
			ctx, cancel := context.WithDeadline(request.Context(), deadline)
			defer cancel()
			c.SetRequest(request.WithContext(ctx))
			return next(c)
		}
	}
}

func newTooLargeError(maxBytes int64) *model.Error {
	limit, unit := maxBytes>>10, "KB"
	if limit >= 1<<10 {
		limit, unit = limit>>10, "MB"
	}
	return model.NewError(model.KindTooLarge, "too_large", "the request body must have at most %d %s", limit, unit)
}
