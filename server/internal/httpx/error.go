// Package httpx holds the HTTP behavior that the API and the public pages share.
package httpx

import (
	"errors"
	"net/http"
	"os"

	"github.com/labstack/echo/v5"

	"doorbook/server/internal/model"
)

var statusByKind = map[model.ErrorKind]int{
	model.KindMalformed:       http.StatusBadRequest,
	model.KindUnauthenticated: http.StatusUnauthorized,
	model.KindPaymentRequired: http.StatusPaymentRequired,
	model.KindForbidden:       http.StatusForbidden,
	model.KindNotFound:        http.StatusNotFound,
	model.KindConflict:        http.StatusConflict,
	model.KindGone:            http.StatusGone,
	model.KindTooLarge:        http.StatusRequestEntityTooLarge,
	model.KindInvalid:         http.StatusUnprocessableEntity,
	model.KindRateLimited:     http.StatusTooManyRequests,
	model.KindUnavailable:     http.StatusServiceUnavailable,
	model.KindInternal:        http.StatusInternalServerError,
}

// ResolveError returns the status and the body of the response to err.
// An error that no layer classified comes from PostgreSQL, the disk or the network, so it is 503.
func ResolveError(err error) (int, *model.Error) {
	resolved := classifyError(err)
	return statusByKind[resolved.Kind], resolved
}

func classifyError(err error) *model.Error {
	if modelError, ok := errors.AsType[*model.Error](err); ok {
		return modelError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newTooLargeError(sizeError.Limit)
	}
	if errors.Is(err, os.ErrDeadlineExceeded) { // A body that arrives too slowly is not malformed, so the client retries.
		return model.NewError(model.KindUnavailable, "unavailable", "the request timed out")
	}
	switch status := echo.StatusCode(err); {
	case status == http.StatusNotFound || status == http.StatusMethodNotAllowed:
		return model.NewError(model.KindNotFound, "route_not_found", "no route has this method and path")
	case status >= http.StatusInternalServerError:
		return model.NewError(model.KindInternal, "internal", "the request failed")
	case status >= http.StatusBadRequest:
		return model.NewError(model.KindMalformed, "malformed_request", "%s", err)
	default:
		return model.NewError(model.KindUnavailable, "unavailable", "a dependency of the server is unavailable")
	}
}
