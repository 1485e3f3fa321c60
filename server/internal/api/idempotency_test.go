package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func patchRating(t *testing.T, agent *testserver.Agent, visitorID uuid.UUID, rating int, key string) testserver.Response {
	t.Helper()
	return agent.Request(t, http.MethodPatch, "/visitors/"+visitorID.String(), testserver.JSON{"rating": rating}, "Idempotency-Key", key)
}

func TestRepeatedIdempotencyKeyReturnsTheCurrentRecord(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	visitorID, key := agent.CreateVisitor(t, openHouseID).ID, uuid.NewString()
	patchRating(t, agent, visitorID, 2, key)
	currentVisitor := agent.PatchVisitor(t, visitorID, testserver.JSON{"rating": 5})

	response := patchRating(t, agent, visitorID, 2, key)

	assert.Equal(t, currentVisitor, testserver.Decode[model.Visitor](t, response))
}

func TestRefusedWriteDoesNotUseUpItsIdempotencyKey(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	path, body, key := "/open-houses/"+uuid.NewString(), agent.BuildOpenHouseBody(fillFreeMonth(t, agent)[0].ListingID), uuid.NewString()
	testserver.RequireError(t, agent.Request(t, http.MethodPut, path, body, "Idempotency-Key", key), http.StatusPaymentRequired, "plan_limit_reached")
	agent.GrantPremium(t)

	response := agent.Request(t, http.MethodPut, path, body, "Idempotency-Key", key)

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestIdempotencyKeyIsScopedToTheAgent(t *testing.T) {
	t.Parallel()
	server, key := testserver.Start(t), uuid.NewString()

	for range 2 {
		response := server.CreateAgent(t).Request(t, http.MethodPut, "/listings/"+uuid.NewString(), testserver.JSON{"address": "9 Elm St"}, "Idempotency-Key", key)

		assert.Equal(t, http.StatusOK, response.Status)
	}
}

func TestIdempotencyKeyMustBeAUUID(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)

	response := patchRating(t, agent, uuid.New(), 2, "first")

	assert.Contains(t, testserver.RequireError(t, response, http.StatusUnprocessableEntity, "validation_failed").Fields, "Idempotency-Key")
}

func TestIdempotencyKeyIsKeptFor90Days(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	visitorID, key := agent.CreateVisitor(t, openHouseID).ID, uuid.NewString()
	patchRating(t, agent, visitorID, 2, key)
	repeatAfterDays := func(dayCount int) int {
		agent.Server.Clock.Advance(time.Duration(dayCount) * 24 * time.Hour)
		require.NoError(t, agent.Server.Service.PruneIdempotencyKeys(t.Context()))
		return testserver.Decode[model.Visitor](t, patchRating(t, agent, visitorID, 5, key)).Rating
	}

	assert.Equal(t, 2, repeatAfterDays(89))
	assert.Equal(t, 5, repeatAfterDays(2))
}
