package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func TestRecordsUploadedAgainAfterARestoreKeepTheirLinks(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	listing := agent.CreateListing(t)
	openHouse := agent.CreateOpenHouse(t, listing.ID)
	testserver.ExecSQL(t, agent.Server.Environment["DATABASE_URL"], "DELETE FROM open_houses; DELETE FROM listings")

	listingResponse := agent.Request(t, http.MethodPut, "/listings/"+listing.ID.String(), testserver.JSON{"address": listing.Address})
	openHouseResponse := agent.Request(t, http.MethodPut, "/open-houses/"+openHouse.ID.String(), agent.BuildOpenHouseBody(listing.ID))

	assert.Equal(t, listing.PageSlug, testserver.Decode[model.Listing](t, listingResponse).PageSlug)
	assert.Equal(t, openHouse.PublicToken, testserver.Decode[model.OpenHouse](t, openHouseResponse).PublicToken)
}
