package api_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/httpx"
	"doorbook/server/internal/testserver"
)

// malformedValues are JSON texts that replace one field of a valid body, or the whole body.
var malformedValues = []string{
	`null`, `true`, `""`, `"a\u0000b"`, `"\ud800"`, "\"\xff\xfe\"", `-1`, `1.5`, `1e999`, `99999999999999999999`, `9223372036854775807`,
	`[]`, `[null]`, `[[]]`, `{}`, `{"\u0000":"\u0000"}`, `"0000-01-01T00:00:00+23:59"`, `"9999-12-31T23:59:59-23:59"`,
	`"00000000-0000-0000-0000-000000000000"`, `{"00000000-0000-0000-0000-000000000000":["\u0000\ud800x"]}`,
	`[{"id":"00000000-0000-0000-0000-000000000001","type":"multi","label":"\ud800\u0000","options":["\u0000x"]}]`,
	``, `{`, strings.Repeat("[", 20_000),
}

func TestMalformedBodyNeverAnswers5xx(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreatePremiumAgent(t)
	openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID)
	visitorID, openHousePath := agent.CreateVisitor(t, openHouse.ID).ID, "/open-houses/"+openHouse.ID.String()
	occurrence := testserver.JSON{"occurredAt": agent.Server.Clock.Now()}
	contract, err := testserver.LoadContract()
	require.NoError(t, err)

	for _, operation := range []struct {
		method, path, schemaName string
		validBody                testserver.JSON
	}{
		{http.MethodPut, "/listings/", "ListingInput", testserver.JSON{"address": "9 Elm St"}},
		{http.MethodPut, "/question-sets/", "QuestionSetInput", testserver.JSON{"name": "Buyers"}},
		{http.MethodPut, "/email-templates/", "EmailTemplateInput", testserver.JSON{"subject": "Hello", "body": "Hello"}},
		{http.MethodPut, "/open-houses/", "OpenHouseInput", agent.BuildOpenHouseBody(openHouse.ListingID)},
		{http.MethodPut, "/visitors/", "VisitorInput", agent.BuildVisitorBody(openHouse.ID)},
		{http.MethodPatch, "/listings/" + openHouse.ListingID.String(), "ListingPatch", testserver.JSON{}},
		{http.MethodPatch, "/visitors/" + visitorID.String(), "VisitorPatch", testserver.JSON{}},
		{http.MethodPost, openHousePath + "/start", "Occurrence", occurrence},
		{http.MethodPost, openHousePath + "/end", "Occurrence", occurrence},
		{http.MethodPost, openHousePath + "/reopen", "Occurrence", occurrence},
	} {
		fieldNames := slices.Sorted(maps.Keys(contract.Components.Schemas[operation.schemaName].Value.Properties))
		for _, body := range buildMalformedBodies(t, operation.validBody, fieldNames) {
			path := operation.path
			if operation.method == http.MethodPut {
				path += uuid.NewString()
			}

			response := agent.Request(t, operation.method, path, []byte(body))

			assert.Less(t, response.Status, http.StatusInternalServerError, "%s %s %.400s", operation.method, path, body)
		}
	}
	assert.NotEmpty(t, agent.Sync(t, "").Visitors, "every stored record must still encode")
}

func buildMalformedBodies(t *testing.T, validBody testserver.JSON, fieldNames []string) []string {
	t.Helper()
	bodies := slices.Clone(malformedValues)
	for _, fieldName := range fieldNames {
		body := maps.Clone(validBody)
		body[fieldName] = "PLACEHOLDER"
		encodedBody, err := json.Marshal(body)
		require.NoError(t, err)
		for _, value := range malformedValues {
			bodies = append(bodies, strings.Replace(string(encodedBody), `"PLACEHOLDER"`, value, 1))
		}
	}
	return bodies
}

func TestMalformedPathOrQueryAnswers4xx(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	listingPath := "/listings/" + agent.CreateListing(t).ID.String()

	for _, path := range []string{"/listings/%00", "/photos/7", listingPath + "?visitorCount=all", listingPath + "?visitorCount=99999999999999999999"} {
		testserver.RequireError(t, agent.Request(t, http.MethodDelete, path, nil), http.StatusBadRequest, "malformed_request")
	}
}

func TestOversizedBodyIsRefusedBeforeItIsSent(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)

	for requestLine, expectedLimit := range map[string]string{
		"PUT /listings/" + uuid.NewString():              "512 KB",
		"POST /listings/" + uuid.NewString() + "/photos": "25 MB",
		"POST /account/photo":                            "25 MB",
	} {
		connection := agent.Server.SendRequestHead(t, requestLine, "Authorization: Bearer "+agent.IssueAccessToken(t), "Content-Length: 1000000000")

		body := testserver.RequireError(t, connection.ReadResponse(t), http.StatusRequestEntityTooLarge, "too_large")
		assert.Contains(t, body.Message, expectedLimit)
	}
}

func TestOversizedChunkedBodyIsRefusedBeforeItEnds(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	connection := agent.Server.SendRequestHead(t, "PUT /listings/"+uuid.NewString(),
		"Authorization: Bearer "+agent.IssueAccessToken(t), "Content-Type: application/json", "Transfer-Encoding: chunked")
	chunk := `{"address":"` + strings.Repeat("a", httpx.MaxBodyBytes)

	connection.SendText(t, fmt.Sprintf("%x\r\n%s\r\n", len(chunk), chunk))

	testserver.RequireError(t, connection.ReadResponse(t), http.StatusRequestEntityTooLarge, "too_large")
}
