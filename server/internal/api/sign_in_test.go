package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

// startWithOpenHouse returns a free agent of a new server, and the id of a live open house.
func startWithOpenHouse(t *testing.T) (*testserver.Agent, uuid.UUID) {
	t.Helper()
	agent := testserver.Start(t).CreateAgent(t)
	return agent, agent.CreateOpenHouse(t, agent.CreateListing(t).ID).ID
}

func TestPutVisitorStoresOneVisitorWhenRepeated(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	path, body := "/visitors/"+uuid.NewString(), agent.BuildVisitorBody(openHouseID)

	statusCounts := testserver.CountConcurrentStatuses(8, func() testserver.Response { return agent.Request(t, http.MethodPut, path, body) })
	result := testserver.Decode[model.Visitor](t, agent.Request(t, http.MethodPut, path, body))

	assert.Equal(t, map[int]int{http.StatusOK: 8}, statusCounts)
	assert.Equal(t, []model.Visitor{result}, agent.Sync(t, "").Visitors)
}

func TestPutVisitorRepeatKeepsARatingAndACorrection(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	visitorID := agent.CreateVisitor(t, openHouseID).ID
	editedVisitor := agent.PatchVisitor(t, visitorID, testserver.JSON{"rating": 4, "notes": "Call Monday", "lastName": "Okafor-Lee"})

	response := agent.Request(t, http.MethodPut, "/visitors/"+visitorID.String(), agent.BuildVisitorBody(openHouseID))

	assert.Equal(t, editedVisitor, testserver.Decode[model.Visitor](t, response))
}

func TestPutVisitorIsAcceptedAfterTheEnd(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	signedInAt := agent.Server.Clock.Now()
	agent.EndOpenHouse(t, openHouseID)
	agent.Server.Clock.Advance(72 * time.Hour)

	visitor := agent.CreateVisitor(t, openHouseID, testserver.JSON{"createdAt": signedInAt})

	assert.Equal(t, signedInAt, visitor.CreatedAt)
}

func TestPutVisitorIsAcceptedWhenQuestionsOrPhoneMetadataHaveChanged(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	set := agent.CreateQuestionSet(t, model.Question{ID: uuid.New(), Type: model.QuestionText, Label: "Added later", Required: true})
	openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID, testserver.JSON{"questionSetId": set.ID})
	answers := model.Answers{uuid.NewString(): "Answer to a removed question"}

	visitor := agent.CreateVisitor(t, openHouse.ID, testserver.JSON{"answers": answers, "phoneE164": "+15555555555"})

	assert.Equal(t, answers, visitor.Answers)
	assert.Equal(t, "+15555555555", visitor.PhoneE164)
}

func TestPutVisitorStoresNoAnswerForASkippedQuestion(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	answeredID := uuid.NewString()

	visitor := agent.CreateVisitor(t, openHouseID, testserver.JSON{
		"answers": testserver.JSON{answeredID: false, uuid.NewString(): nil, uuid.NewString(): " ", uuid.NewString(): []string{}},
	})

	assert.Equal(t, model.Answers{answeredID: false}, visitor.Answers)
}

func TestPutVisitorClampsAFutureTime(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	now := agent.Server.Clock.Now()

	visitor := agent.CreateVisitor(t, openHouseID, testserver.JSON{"createdAt": now.AddDate(0, 0, 1)})

	assert.Equal(t, now, visitor.CreatedAt)
}

func TestPutVisitorCleansText(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	questionID := uuid.NewString()

	visitor := agent.CreateVisitor(t, openHouseID, testserver.JSON{
		"firstName": " Ma\x00ya ", "email": " Maya@Example.COM ", "answers": testserver.JSON{questionID: " one\r\ntwo\x00 "},
	})

	assert.Equal(t, []any{"Maya", "maya@example.com", "one\ntwo"}, []any{visitor.FirstName, visitor.Email, visitor.Answers[questionID]})
}

func TestPutVisitorStoresConsentWithItsWordingTimeAndSource(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)

	for source, expectedConsentSource := range map[string]string{model.SourceKiosk: model.ConsentByForm, model.SourceManual: model.ConsentInPerson} {
		visitor := agent.CreateVisitor(t, openHouseID, testserver.JSON{"source": source, "consentText": "Email me."})

		assert.Equal(t, []any{"Email me.", &visitor.CreatedAt, expectedConsentSource}, []any{visitor.ConsentText, visitor.ConsentedAt, visitor.ConsentSource})
	}
}

func TestVisitorWritesCannotReachAnotherAgentsRecords(t *testing.T) {
	t.Parallel()
	owner, openHouseID := startWithOpenHouse(t)
	visitor, otherAgent := owner.CreateVisitor(t, openHouseID), owner.Server.CreateAgent(t)
	ownVisitor := otherAgent.CreateVisitor(t, otherAgent.CreateOpenHouse(t, otherAgent.CreateListing(t).ID).ID)

	for _, response := range []testserver.Response{
		otherAgent.Request(t, http.MethodPut, "/visitors/"+uuid.NewString(), otherAgent.BuildVisitorBody(openHouseID)),
		otherAgent.Request(t, http.MethodPut, "/visitors/"+visitor.ID.String(), otherAgent.BuildVisitorBody(ownVisitor.OpenHouseID)),
		otherAgent.Request(t, http.MethodPatch, "/visitors/"+ownVisitor.ID.String(), testserver.JSON{"openHouseId": openHouseID}),
	} {
		testserver.RequireError(t, response, http.StatusNotFound, "not_found")
	}
	assert.Equal(t, []model.Visitor{visitor}, owner.Sync(t, "").Visitors)
}
