package httpx_test

import (
	"bytes"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"testing"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/httpx"
	"doorbook/server/internal/model"
)

func TestRateLimiterCountsPerKeyAndPerMinute(t *testing.T) {
	t.Parallel()
	var now time.Time
	limiter := httpx.NewRateLimiter(1, func() time.Time { return now })
	require.NoError(t, limiter.CountRequest("first"))

	require.ErrorContains(t, limiter.CountRequest("first"), "rate_limited")
	require.NoError(t, limiter.CountRequest("second"))
	now = now.Add(time.Minute)
	assert.NoError(t, limiter.CountRequest("first"))
}

func TestResolveErrorAnswers503OnlyForFailuresThatARetryCanCure(t *testing.T) {
	t.Parallel()
	for err, expectedStatus := range map[error]int{
		errors.New("connection refused"):                http.StatusServiceUnavailable,
		echo.ErrBadRequest.Wrap(os.ErrDeadlineExceeded): http.StatusServiceUnavailable,
		echo.ErrBadRequest.Wrap(errors.New("syntax")):   http.StatusBadRequest,
		fmt.Errorf("get record: %w", model.ErrDeleted):  http.StatusGone,
	} {
		status, _ := httpx.ResolveError(err)

		assert.Equal(t, expectedStatus, status, err)
	}
}

func TestLogRequestsLogsTheRequestIDAndNoTokenOfThePath(t *testing.T) {
	t.Parallel()
	var output bytes.Buffer
	router, recorder := echo.New(), httptest.NewRecorder()
	router.Use(httpx.LogRequests(slog.New(slog.NewTextHandler(&output, nil))))
	router.GET("/u/:token", func(c *echo.Context) error { return c.NoContent(http.StatusNoContent) })

	router.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/u/secret?code=secret", http.NoBody))

	assert.Contains(t, output.String(), "requestId="+recorder.Header().Get(echo.HeaderXRequestID)+" method=GET route=/u/:token status=204")
	assert.NotContains(t, output.String(), "secret")
}
