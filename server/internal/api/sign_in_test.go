package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func TestPutVisitorStoresOneVisitorWhenRepeated(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID)
	path, body := "/visitors/"+uuid.NewString(), agent.BuildVisitorBody(openHouse.ID)
	firstResult := testserver.Decode[model.Visitor](t, agent.Request(t, http.MethodPut, path, body))

	secondResult := testserver.Decode[model.Visitor](t, agent.Request(t, http.MethodPut, path, body))

	assert.Equal(t, firstResult, secondResult)
	assert.Equal(t, []model.Visitor{firstResult}, agent.Sync(t, "").Visitors)
}
