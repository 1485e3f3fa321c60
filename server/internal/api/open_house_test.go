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

func postOccurrence(t *testing.T, agent *testserver.Agent, openHouseID uuid.UUID, action string, occurredAt time.Time) testserver.Response {
	t.Helper()
	return agent.Request(t, http.MethodPost, "/open-houses/"+openHouseID.String()+"/"+action, testserver.JSON{"occurredAt": occurredAt})
}

func TestStartOpenHouseMakesItLiveAndKeepsTheFirstStart(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	now := agent.Server.Clock.Now()
	openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID, testserver.JSON{"startsAt": now.Add(time.Hour)})
	require.Equal(t, model.OpenHouseScheduled, openHouse.Status)

	postOccurrence(t, agent, openHouse.ID, "start", now.Add(-time.Minute))
	result := testserver.Decode[model.OpenHouse](t, postOccurrence(t, agent, openHouse.ID, "start", now))

	assert.Equal(t, model.OpenHouseLive, result.Status)
	assert.Equal(t, new(now.Add(-time.Minute)), result.StartedAt)
}

func TestEndOpenHouseClampsAFutureTime(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	openHouse, now := agent.CreateOpenHouse(t, agent.CreateListing(t).ID), agent.Server.Clock.Now()

	result := testserver.Decode[model.OpenHouse](t, postOccurrence(t, agent, openHouse.ID, "end", now.AddDate(0, 0, 1)))

	assert.Equal(t, model.OpenHouseEnded, result.Status)
	assert.Equal(t, &now, result.EndedAt)
}

func TestReopenOpenHouseMakesItLiveEvenWhenTheDeviceClockIsAhead(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreatePremiumAgent(t)
	openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID)
	agent.EndOpenHouse(t, openHouse.ID)

	result := testserver.Decode[model.OpenHouse](t, postOccurrence(t, agent, openHouse.ID, "reopen", agent.Server.Clock.Now().AddDate(0, 0, 1)))

	openHouse.SyncVersion = result.SyncVersion
	assert.Equal(t, openHouse, result)
}

func TestReopenOpenHouseIsJudgedByTheTimeOfTheTap(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID)
	automaticEnd := openHouse.EndsAt.Add(model.EndGracePeriod)
	agent.EndOpenHouse(t, openHouse.ID)
	agent.Server.Clock.Advance(24 * time.Hour)

	lateResponse := postOccurrence(t, agent, openHouse.ID, "reopen", automaticEnd)
	timelyResponse := postOccurrence(t, agent, openHouse.ID, "reopen", automaticEnd.Add(-time.Second))

	testserver.RequireError(t, lateResponse, http.StatusConflict, "reopen_expired")
	result := testserver.Decode[model.OpenHouse](t, timelyResponse)
	assert.Nil(t, result.ManuallyEndedAt)
	assert.Equal(t, &automaticEnd, result.EndedAt)
}

func TestPutOpenHouseDropsADeletedOrUnknownReference(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	deletedSetID := agent.CreateQuestionSet(t).ID
	agent.Delete(t, "/question-sets/"+deletedSetID.String())

	openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID, testserver.JSON{"questionSetId": deletedSetID, "templateId": uuid.New()})

	assert.Nil(t, openHouse.QuestionSetID)
	assert.Nil(t, openHouse.TemplateID)
}

func TestPutOpenHouseRefusesAnotherAgentsReference(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	agent, owner := server.CreateAgent(t), server.CreateAgent(t)
	for field, recordID := range map[string]uuid.UUID{
		"listingId": owner.CreateListing(t).ID, "questionSetId": owner.CreateQuestionSet(t).ID, "templateId": owner.CreateEmailTemplate(t).ID,
	} {
		body := agent.BuildOpenHouseBody(agent.CreateListing(t).ID, testserver.JSON{field: recordID})

		response := agent.Request(t, http.MethodPut, "/open-houses/"+uuid.NewString(), body)

		testserver.RequireError(t, response, http.StatusNotFound, "not_found")
	}
}

func TestPutOpenHouseNamesEachInvalidField(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	body := agent.BuildOpenHouseBody(agent.CreateListing(t).ID,
		testserver.JSON{"endsAt": agent.Server.Clock.Now().Add(-time.Hour), "timeZone": "Mars/Olympus", "sendDelayHours": 73})

	response := agent.Request(t, http.MethodPut, "/open-houses/"+uuid.NewString(), body)

	assert.Equal(t, map[string]string{"endsAt": "out_of_range", "timeZone": "invalid", "sendDelayHours": "out_of_range"},
		testserver.RequireError(t, response, http.StatusUnprocessableEntity, "validation_failed").Fields)
}
