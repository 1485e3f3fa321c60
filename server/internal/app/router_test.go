package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"doorbook/server/internal/testserver"
)

func TestHealthRoutesAnswerHEAD(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, path := range []string{"/healthz", "/readyz"} {
		assert.Equal(t, http.StatusOK, server.Request(t, http.MethodHead, path, nil).Status, path)
	}
}
