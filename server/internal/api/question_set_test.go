package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func buildChoiceQuestion() model.Question {
	return model.Question{ID: uuid.New(), Type: model.QuestionSingle, Label: "When are you buying?", Options: []string{"Now", "Later"}}
}

func putQuestions(t *testing.T, agent *testserver.Agent, setID uuid.UUID, questions ...model.Question) testserver.Response {
	t.Helper()
	return agent.Request(t, http.MethodPut, "/question-sets/"+setID.String(), testserver.JSON{"name": "Buyers", "questions": questions})
}

func createAnsweredQuestion(t *testing.T, agent *testserver.Agent) (model.QuestionSet, model.Question) {
	t.Helper()
	question := buildChoiceQuestion()
	set := agent.CreateQuestionSet(t, question)
	openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID, testserver.JSON{"questionSetId": set.ID})
	agent.CreateVisitor(t, openHouse.ID, testserver.JSON{"answers": testserver.JSON{question.ID.String(): "Later"}})
	return set, question
}

func TestRemovingAnAnsweredOptionAndThenItsQuestionKeepsLabelAndAnswer(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	set, question := createAnsweredQuestion(t, agent)
	question.Options = []string{"Now"}

	testserver.Decode[model.QuestionSet](t, putQuestions(t, agent, set.ID, question))
	testserver.Decode[model.QuestionSet](t, putQuestions(t, agent, set.ID))

	page := agent.Sync(t, "")
	require.Len(t, page.ArchivedQuestions, 1)
	assert.Equal(t, []any{question.ID, question.Label}, []any{page.ArchivedQuestions[0].ID, page.ArchivedQuestions[0].Label})
	assert.Equal(t, model.Answers{question.ID.String(): "Later"}, page.Visitors[0].Answers)
}

func TestDeleteQuestionSetArchivesTheLatestLabels(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	set, question := createAnsweredQuestion(t, agent)
	testserver.Decode[model.QuestionSet](t, putQuestions(t, agent, set.ID))
	question.Label = "Time frame"
	testserver.Decode[model.QuestionSet](t, putQuestions(t, agent, set.ID, question))
	cursor := agent.Sync(t, "").Cursor

	agent.Delete(t, "/question-sets/"+set.ID.String())

	archivedQuestions := agent.Sync(t, cursor).ArchivedQuestions
	require.Len(t, archivedQuestions, 1)
	assert.Equal(t, "Time frame", archivedQuestions[0].Label)
}

func TestPutQuestionSetRefusesANewTypeForAnAnsweredQuestion(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	set, question := createAnsweredQuestion(t, agent)
	question.Type = model.QuestionMulti

	testserver.RequireError(t, putQuestions(t, agent, set.ID, question), http.StatusConflict, "question_has_answers")

	testserver.Decode[model.QuestionSet](t, putQuestions(t, agent, set.ID))
	testserver.RequireError(t, putQuestions(t, agent, set.ID, question), http.StatusConflict, "question_has_answers")
}

func TestPutQuestionSetChangesTheTypeOfAnUnansweredQuestionAndDropsUnusedFields(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	question := buildChoiceQuestion()
	set := agent.CreateQuestionSet(t, question)
	question.Type, question.SemanticType = model.QuestionText, model.SemanticHasBuyerAgent

	result := testserver.Decode[model.QuestionSet](t, putQuestions(t, agent, set.ID, question))

	assert.Equal(t, []model.Question{{ID: question.ID, Type: model.QuestionText, Label: question.Label, Options: []string{}}}, result.Questions)
}

func TestPutQuestionSetNamesTheInvalidOptions(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)

	for _, testCase := range []struct {
		options        []string
		expectedFields map[string]string
	}{
		{nil, map[string]string{"questions[1].options": "required"}},
		{[]string{"Now", " Now "}, map[string]string{"questions[1].options": "invalid"}},
		{[]string{"Now", " "}, map[string]string{"questions[1].options[1]": "required"}},
		{make([]string, model.MaxQuestionCount+1), map[string]string{"questions[1].options": "too_many"}},
	} {
		question := buildChoiceQuestion()
		question.Options = testCase.options

		response := putQuestions(t, agent, uuid.New(), buildChoiceQuestion(), question)

		assert.Equal(t, testCase.expectedFields, testserver.RequireError(t, response, http.StatusUnprocessableEntity, "validation_failed").Fields)
	}
}
