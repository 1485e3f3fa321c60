package app_test

import (
	"net/http"
	"strconv"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func TestHealthRoutesAnswerWithoutAToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, path := range []string{"/healthz", "/readyz"} {
		assert.Equal(t, http.StatusOK, server.Request(t, http.MethodGet, path, nil).Status, path)
	}
}

func TestDatabaseOutageFailsReadinessAndRequestsButNotLiveness(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)

	require.NoError(t, agent.Server.Service.Store.Close())

	assert.Equal(t, http.StatusOK, agent.Server.Request(t, http.MethodGet, "/healthz", nil).Status)
	for _, path := range []string{"/readyz", "/sync"} {
		testserver.RequireError(t, agent.Request(t, http.MethodGet, path, nil), http.StatusServiceUnavailable, "unavailable")
	}
}

func TestShutdownClosesStreamsAndFinishesARequestInProgress(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	stream, body := agent.OpenStream(t, agent.Server), `{"address":"9 Elm St"}`
	stream.ReadEvent(t)
	connection := agent.Server.SendRequestHead(t, "PUT /listings/"+uuid.NewString(), "Authorization: Bearer "+agent.IssueAccessToken(t),
		"Content-Type: application/json", "Content-Length: "+strconv.Itoa(len(body)), "Expect: 100-continue")
	require.Equal(t, http.StatusContinue, connection.ReadResponse(t).Status, "the handler must be reading the body")

	var shutdown sync.WaitGroup
	shutdown.Go(agent.Server.Stop)
	defer shutdown.Wait()
	_, isStreamOpen := stream.ReadEvent(t)
	connection.SendText(t, body)

	assert.False(t, isStreamOpen)
	assert.Equal(t, "9 Elm St", testserver.Decode[model.Listing](t, connection.ReadResponse(t)).Address)
}
