package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

// createEveryRecord stores one record of each deletable type, and returns their paths with children first.
func createEveryRecord(t *testing.T, agent *testserver.Agent) []string {
	t.Helper()
	listing := agent.CreateListing(t)
	openHouse := agent.CreateOpenHouse(t, listing.ID)
	return []string{
		"/visitors/" + agent.CreateVisitor(t, openHouse.ID).ID.String(),
		"/photos/" + agent.CreatePhoto(t, listing.ID).ID.String(),
		"/question-sets/" + agent.CreateQuestionSet(t).ID.String(),
		"/email-templates/" + agent.CreateEmailTemplate(t).ID.String(),
		"/open-houses/" + openHouse.ID.String(),
		"/listings/" + listing.ID.String(),
	}
}

func mapTombstones(tombstones []model.Tombstone) map[uuid.UUID]model.Collection {
	collections := map[uuid.UUID]model.Collection{}
	for _, tombstone := range tombstones {
		collections[tombstone.ID] = tombstone.Collection
	}
	return collections
}

func TestDeleteLeavesOneTombstoneWhenRepeated(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)

	for _, path := range createEveryRecord(t, agent) {
		cursor := agent.Sync(t, "").Cursor
		agent.Delete(t, path)
		page := agent.Sync(t, cursor)
		agent.Delete(t, path)

		require.Len(t, page.Tombstones, 1, path)
		assert.Contains(t, path, page.Tombstones[0].ID.String())
		assert.Equal(t, page.Cursor, agent.Sync(t, page.Cursor).Cursor, path)
	}
}

func TestDeleteAnswers404ForAnotherAgentsRecord(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner, otherAgent := server.CreateAgent(t), server.CreateAgent(t)
	paths := createEveryRecord(t, owner)
	expectedPage := owner.Sync(t, "")

	for _, path := range paths {
		testserver.RequireError(t, otherAgent.Request(t, http.MethodDelete, path+"?visitorCount=1", nil), http.StatusNotFound, "not_found")
	}

	assert.Equal(t, expectedPage, owner.Sync(t, ""))
}

func TestPutDoesNotRestoreADeletedRecord(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID)
	body := agent.BuildVisitorBody(openHouse.ID, agent.BuildOpenHouseBody(openHouse.ListingID),
		testserver.JSON{"address": "9 Elm St", "name": "Buyers", "subject": "Hello", "body": "Hello"})

	for _, path := range createEveryRecord(t, agent) {
		agent.Delete(t, path)
		if !strings.HasPrefix(path, "/photos/") {
			testserver.RequireError(t, agent.Request(t, http.MethodPut, path, body), http.StatusGone, "record_deleted")
		}
	}
}

func TestDeleteListingDeletesEveryDependentRowAndFile(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreatePremiumAgent(t)
	keptPhoto := agent.CreatePhoto(t, agent.CreateListing(t).ID)
	keptVisitor := agent.CreateVisitor(t, agent.CreateOpenHouse(t, keptPhoto.ListingID).ID)
	listing := agent.CreateListing(t)
	photo, openHouse := agent.CreatePhoto(t, listing.ID), agent.CreateOpenHouse(t, listing.ID)
	visitor := agent.CreateVisitor(t, openHouse.ID)

	agent.Delete(t, "/listings/"+listing.ID.String()+"?visitorCount=1")

	page := agent.Sync(t, "")
	assert.Equal(t, map[uuid.UUID]model.Collection{
		listing.ID: model.Listings, photo.ID: model.Photos, openHouse.ID: model.OpenHouses, visitor.ID: model.Visitors,
	}, mapTombstones(page.Tombstones))
	assert.Equal(t, []model.Photo{keptPhoto}, page.Photos)
	assert.Equal(t, []model.Visitor{keptVisitor}, page.Visitors)
	assert.Len(t, agent.Server.ListMediaEntries(t), 1)
}

func TestDeleteIsRefusedWhenTheServerHoldsMoreVisitorsThanConfirmed(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID)
	agent.CreatePhoto(t, openHouse.ListingID)
	agent.CreateVisitor(t, openHouse.ID)
	agent.CreateVisitor(t, openHouse.ID)
	expectedPage := agent.Sync(t, "")

	for _, path := range []string{"/listings/" + openHouse.ListingID.String(), "/open-houses/" + openHouse.ID.String()} {
		for _, query := range []string{"", "?visitorCount=1"} {
			testserver.RequireError(t, agent.Request(t, http.MethodDelete, path+query, nil), http.StatusConflict, "has_new_visitors")
		}
	}

	assert.Equal(t, expectedPage, agent.Sync(t, ""))
	assert.Len(t, agent.Server.ListMediaEntries(t), 1)
}

func TestWriteIntoADeletedParentAnswersParentDeleted(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	visitor := agent.CreateVisitor(t, agent.CreateOpenHouse(t, agent.CreateListing(t).ID).ID)
	openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID)
	agent.Delete(t, "/listings/"+openHouse.ListingID.String())

	for _, response := range []testserver.Response{
		agent.Request(t, http.MethodPut, "/visitors/"+uuid.NewString(), agent.BuildVisitorBody(openHouse.ID)),
		agent.Request(t, http.MethodPatch, "/visitors/"+visitor.ID.String(), testserver.JSON{"openHouseId": openHouse.ID}),
		agent.Request(t, http.MethodPut, "/open-houses/"+uuid.NewString(), agent.BuildOpenHouseBody(openHouse.ListingID)),
		agent.UploadPhoto(t, openHouse.ListingID, uuid.New(), testserver.EncodeJPEG(t, 6, 4)),
	} {
		testserver.RequireError(t, response, http.StatusGone, "parent_deleted")
	}
}

func TestDeleteQuestionSetOrTemplateClearsOnlyTheOpenHousesThatReferToIt(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	listingID, setID, templateID := agent.CreateListing(t).ID, agent.CreateQuestionSet(t).ID, agent.CreateEmailTemplate(t).ID
	agent.CreateOpenHouse(t, listingID, testserver.JSON{"questionSetId": agent.CreateQuestionSet(t).ID, "templateId": agent.CreateEmailTemplate(t).ID})

	for path, reference := range map[string]testserver.JSON{
		"/question-sets/" + setID.String():        {"questionSetId": setID},
		"/email-templates/" + templateID.String(): {"templateId": templateID},
	} {
		openHouse := agent.CreateOpenHouse(t, listingID, reference)
		cursor := agent.Sync(t, "").Cursor

		agent.Delete(t, path)

		page := agent.Sync(t, cursor)
		openHouse.QuestionSetID, openHouse.TemplateID, openHouse.SyncVersion = nil, nil, page.Agent.SyncVersion
		assert.Equal(t, []model.OpenHouse{openHouse}, page.OpenHouses, path)
	}
}
