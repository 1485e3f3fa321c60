package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

// createQueuedFollowUp returns an ended open house and its one visitor, whose follow-up is due in an hour.
func createQueuedFollowUp(t *testing.T, agent *testserver.Agent) (model.OpenHouse, model.Visitor) {
	t.Helper()
	openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID, testserver.JSON{"templateId": agent.CreateEmailTemplate(t).ID, "sendDelayHours": 1})
	visitor := agent.CreateVisitor(t, openHouse.ID)
	return agent.EndOpenHouse(t, openHouse.ID), visitor
}

func TestMovingAVisitorMovesTheQueuedFollowUp(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreatePremiumAgent(t)
	_, visitor := createQueuedFollowUp(t, agent)
	target, _ := createQueuedFollowUp(t, agent)

	agent.PatchVisitor(t, visitor.ID, testserver.JSON{"openHouseId": target.ID})

	messages := agent.Sync(t, "").EmailMessages
	require.Len(t, messages, 2)
	assert.Equal(t, []uuid.UUID{target.ID, target.ID}, []uuid.UUID{messages[0].OpenHouseID, messages[1].OpenHouseID})
}

func TestDeletingWhatAQueuedFollowUpDependsOnLeavesItsTombstone(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreatePremiumAgent(t)

	for _, collectionPath := range []string{"/visitors/", "/open-houses/", "/listings/", "/email-templates/"} {
		openHouse, visitor := createQueuedFollowUp(t, agent)
		recordIDs := map[string]uuid.UUID{
			"/visitors/": visitor.ID, "/open-houses/": openHouse.ID, "/listings/": openHouse.ListingID, "/email-templates/": *openHouse.TemplateID,
		}
		messages := agent.Sync(t, "").EmailMessages
		require.Len(t, messages, 1, collectionPath)

		agent.Delete(t, collectionPath+recordIDs[collectionPath].String()+"?visitorCount=1")

		page := agent.Sync(t, "")
		assert.Empty(t, page.EmailMessages, collectionPath)
		assert.Equal(t, model.EmailMessages, mapTombstones(page.Tombstones)[messages[0].ID], collectionPath)
	}
}
