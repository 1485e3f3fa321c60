package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func TestPatchVisitorChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	expected := agent.CreateVisitor(t, openHouseID, testserver.JSON{"consentText": "Email me."})
	targetID := agent.CreateOpenHouse(t, agent.CreateListing(t).ID).ID

	result := agent.PatchVisitor(t, expected.ID, testserver.JSON{
		"rating": 5, "notes": " one\r\ntwo ", "email": " New@Example.com", "openHouseId": targetID, "isFollowUpSkipped": true, "consent": true,
	})

	expected.Rating, expected.Notes, expected.Email = 5, "one\ntwo", "new@example.com"
	expected.OpenHouseID, expected.IsFollowUpSkipped, expected.SyncVersion = targetID, true, result.SyncVersion
	assert.Equal(t, expected, result)
}

func TestPatchVisitorClearsAFieldThatIsNull(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	expected := agent.CreateVisitor(t, openHouseID)
	agent.PatchVisitor(t, expected.ID, testserver.JSON{"rating": 3, "notes": "Call", "phoneE164": "+15125550147"})

	result := agent.PatchVisitor(t, expected.ID, testserver.JSON{"rating": nil, "notes": nil, "phoneE164": nil})

	expected.SyncVersion = result.SyncVersion
	assert.Equal(t, expected, result)
}

func TestPatchVisitorStoresNewConsentAsGivenInPerson(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	visitor := agent.CreateVisitor(t, openHouseID, testserver.JSON{"consent": false})
	agent.Server.Clock.Advance(time.Hour)

	result := agent.PatchVisitor(t, visitor.ID, testserver.JSON{"consent": true})

	assert.Equal(t, []any{true, model.ConsentInPerson, new(agent.Server.Clock.Now())}, []any{result.HasConsent(), result.ConsentSource, result.ConsentedAt})
}

func TestPatchVisitorClearsTheRecordOfWithdrawnConsent(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	visitor := agent.CreateVisitor(t, openHouseID, testserver.JSON{"consentText": "Email me."})

	result := agent.PatchVisitor(t, visitor.ID, testserver.JSON{"consent": false})

	assert.Equal(t, []any{false, "", ""}, []any{result.HasConsent(), result.ConsentSource, result.ConsentText})
	assert.Nil(t, result.ConsentedAt)
}

func TestPatchVisitorNamesEachInvalidField(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	patch := testserver.JSON{"rating": 6, "firstName": " ", "email": "maya@example", "notes": strings.Repeat("é", 10_001)}

	response := agent.Request(t, http.MethodPatch, "/visitors/"+agent.CreateVisitor(t, openHouseID).ID.String(), patch)

	assert.Equal(t, map[string]string{"rating": "out_of_range", "firstName": "required", "email": "invalid", "notes": "too_long"},
		testserver.RequireError(t, response, http.StatusUnprocessableEntity, "validation_failed").Fields)
}
