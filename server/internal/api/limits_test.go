package api_test

import (
	"cmp"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/testserver"
)

func buildQuestionBody(label string, optionCount int) testserver.JSON {
	options := make([]string, optionCount)
	for index := range options {
		options[index] = strconv.Itoa(index)
	}
	return testserver.JSON{"id": uuid.New(), "type": "multi", "label": label, "options": options, "required": false}
}

func TestEachInputLimitAcceptsItsValueAndRefusesOneMore(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreatePremiumAgent(t)
	openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID)
	buildText := func(length int) any { return strings.Repeat("a", length) }
	buildEmail := func(length int) any {
		const prefix = "maya@"
		return prefix + strings.Repeat("a.", length)[:length-len(prefix)-len("acom")] + "acom"
	}
	buildAnswers := func(length int) any { return testserver.JSON{uuid.NewString(): buildText(length)} }
	buildLabel := func(length int) any { return []testserver.JSON{buildQuestionBody(strings.Repeat("a", length), 2)} }
	buildOptions := func(count int) any { return []testserver.JSON{buildQuestionBody("Rooms", count)} }
	buildQuestions := func(count int) any {
		questions := make([]testserver.JSON, count)
		for index := range questions {
			questions[index] = buildQuestionBody("Rooms", 2)
		}
		return questions
	}
	validBodies := map[string]testserver.JSON{
		"/visitors/":        agent.BuildVisitorBody(openHouse.ID),
		"/listings/":        {"address": "9 Elm St"},
		"/email-templates/": {"subject": "Hello"},
		"/question-sets/":   {"name": "Buyers"},
	}

	for _, limit := range []struct {
		path, fieldName string
		maximum         int
		buildValue      func(int) any
	}{
		{"/visitors/", "firstName", 100, buildText},
		{"/visitors/", "email", 254, buildEmail},
		{"/visitors/", "answers", 2000, buildAnswers},
		{"/listings/", "address", 300, buildText},
		{"/listings/", "description", 10_000, buildText},
		{"/email-templates/", "body", 10_000, buildText},
		{"/question-sets/", "questions", 300, buildLabel},
		{"/question-sets/", "questions", 30, buildOptions},
		{"/question-sets/", "questions", 30, buildQuestions},
	} {
		putRecord := func(size int) testserver.Response {
			body := maps.Clone(validBodies[limit.path])
			body[limit.fieldName] = limit.buildValue(size)
			return agent.Request(t, http.MethodPut, limit.path+uuid.NewString(), body)
		}

		accepted, refused := putRecord(limit.maximum), putRecord(limit.maximum+1)

		assert.Equal(t, http.StatusOK, accepted.Status, "%s: %s", limit.fieldName, accepted.Body)
		assert.Equal(t, http.StatusUnprocessableEntity, refused.Status, limit.fieldName)
		assert.Contains(t, string(refused.Body), " "+strconv.Itoa(limit.maximum))
	}
}

func TestMalformedAccountOrReportBodyNeverAnswers5xx(t *testing.T) {
	t.Parallel()
	contract, err := testserver.LoadContract()
	require.NoError(t, err)
	credentials := map[string]string{"name": "Dana", "email": "dana@example.com", "password": testserver.Password}

	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.RequestBody == nil || operation.RequestBody.Value.Content.Get("application/json") == nil {
				continue
			}
			schema := operation.RequestBody.Value.Content.Get("application/json").Schema
			// TestMalformedBodyNeverAnswers5xx covers the records, with their valid bodies.
			if strings.Contains(path, "{id}") && !strings.HasSuffix(schema.Ref, "/ReportInput") && !strings.HasSuffix(schema.Ref, "/OpenHousePatch") {
				continue
			}
			t.Run(operation.OperationID, func(t *testing.T) {
				t.Parallel()
				agent := testserver.Start(t).CreatePremiumAgent(t)
				openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID)
				target := strings.NewReplacer("{id}", openHouse.ID.String(), "{provider}", "google").Replace(path)
				baseBody := testserver.JSON{}
				for _, fieldName := range schema.Value.Required {
					baseBody[fieldName] = cmp.Or(credentials[fieldName], strings.Repeat("a", 43))
				}

				for _, body := range buildMalformedBodies(t, baseBody, slices.Sorted(maps.Keys(schema.Value.Properties))) {
					response := agent.Request(t, method, target, []byte(body))

					assert.NotEqual(t, http.StatusInternalServerError, response.Status, "%.400s", body)
					assert.NotContains(t, string(response.Body), `"code":"unavailable"`, "%.400s", body)
				}
			})
		}
	}
}
