package api_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

// authorizationCase is an operation as an agent other than the records' owner sends it.
type authorizationCase struct {
	// parameter replaces the path's {id} or {provider}.
	parameter string
	body      any
	headers   []string
	// expectedStatus is 404 for an operation on the owner's record. An operation on the caller's
	// own account may succeed, but must neither show nor change anything of the owner's.
	expectedStatus int
}

type contractRoute struct{ method, path string }

// listAuthenticatedRoutes returns the operations of openapi.yaml that require a token, by operationId.
func listAuthenticatedRoutes(t *testing.T) map[string]contractRoute {
	t.Helper()
	contract, err := testserver.LoadContract()
	require.NoError(t, err)
	routes := map[string]contractRoute{}
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			if operation.Security == nil || len(*operation.Security) > 0 {
				routes[operation.OperationID] = contractRoute{method: method, path: path}
			}
		}
	}
	return routes
}

// buildAuthorizationCases creates a record of each kind for owner, and returns the cases by operationId.
func buildAuthorizationCases(t *testing.T, server identityServer, owner *testserver.Agent) map[string]authorizationCase {
	t.Helper()
	purchase := buildPurchase(model.ProductAnnual, server.Clock.Now())
	verifyPurchase(t, owner, purchase)
	server.linkIdentity(t, owner, "google", owner.Email)
	owner.UploadProfilePhoto(t, testserver.EncodeJPEG(t, 8, 8))
	listing := owner.CreateListing(t)
	openHouse := owner.CreateOpenHouse(t, listing.ID)
	listingID, openHouseID := listing.ID.String(), openHouse.ID.String()
	photoID, visitorID := owner.CreatePhoto(t, listing.ID).ID.String(), owner.CreateVisitor(t, openHouse.ID).ID.String()
	setID, templateID := owner.CreateQuestionSet(t).ID.String(), owner.CreateEmailTemplate(t).ID.String()

	photoForm, contentType := testserver.EncodePhotoForm(t, uuid.NewString(), testserver.EncodeJPEG(t, 8, 8))
	photoHeaders, ownerHeaders := []string{"Content-Type", contentType}, reauthenticateWithPassword(t, owner)
	occurrence, template := testserver.JSON{"occurredAt": server.Clock.Now()}, testserver.JSON{"subject": "Hello", "body": "Hello"}
	notFound := func(recordID string, body any, headers ...string) authorizationCase {
		return authorizationCase{parameter: recordID, body: body, headers: headers, expectedStatus: http.StatusNotFound}
	}
	return map[string]authorizationCase{
		"reauthenticate":      {body: server.authorize(t, "google", owner.Email), expectedStatus: http.StatusForbidden},
		"patchAccount":        {body: testserver.JSON{"id": owner.ID, "name": "Riley"}, expectedStatus: http.StatusOK},
		"deleteAccount":       {headers: ownerHeaders, expectedStatus: http.StatusForbidden},
		"changeEmail":         {body: testserver.JSON{"email": "riley@example.com"}, headers: ownerHeaders, expectedStatus: http.StatusForbidden},
		"changePassword":      {body: testserver.JSON{"password": replacementPassword}, headers: ownerHeaders, expectedStatus: http.StatusForbidden},
		"uploadProfilePhoto":  {body: photoForm, headers: photoHeaders, expectedStatus: http.StatusOK},
		"deleteProfilePhoto":  {expectedStatus: http.StatusOK},
		"linkIdentity":        {parameter: "google", body: server.authorize(t, "google", owner.Email), headers: ownerHeaders, expectedStatus: http.StatusForbidden},
		"unlinkIdentity":      {parameter: "google", expectedStatus: http.StatusOK},
		"requestPinResetCode": {expectedStatus: http.StatusNoContent},
		"resetKioskPin":       {body: testserver.JSON{"code": requestPINResetCode(t, owner), "kioskPinHash": "hash"}, expectedStatus: http.StatusForbidden},
		"sendCrmTest":         {expectedStatus: http.StatusNoContent},
		"sendTestEmail":       {body: template, expectedStatus: http.StatusNoContent},
		"verifyPurchase":      {body: purchase, expectedStatus: http.StatusConflict},
		"listReceipts":        {expectedStatus: http.StatusOK},
		"getSyncPage":         {expectedStatus: http.StatusOK},
		"streamChanges":       {}, // The response does not end, so the test checks its first event.

		"putListing":          notFound(listingID, testserver.JSON{"address": "1 Elm Street"}),
		"patchListing":        notFound(listingID, testserver.JSON{"status": "sold"}),
		"deleteListing":       notFound(listingID, nil),
		"uploadPhoto":         notFound(listingID, photoForm, photoHeaders...),
		"deletePhoto":         notFound(photoID, nil),
		"putQuestionSet":      notFound(setID, testserver.JSON{"name": "Sellers", "questions": []model.Question{}}),
		"deleteQuestionSet":   notFound(setID, nil),
		"putEmailTemplate":    notFound(templateID, template),
		"deleteEmailTemplate": notFound(templateID, nil),
		"putOpenHouse":        notFound(openHouseID, owner.BuildOpenHouseBody(listing.ID)),
		"patchOpenHouse":      notFound(openHouseID, testserver.JSON{"isFollowUpCancelled": true}),
		"deleteOpenHouse":     notFound(openHouseID, nil),
		"startOpenHouse":      notFound(openHouseID, occurrence),
		"endOpenHouse":        notFound(openHouseID, occurrence),
		"reopenOpenHouse":     notFound(openHouseID, occurrence),
		"sendFollowUps":       notFound(openHouseID, nil),
		"putReport":           notFound(openHouseID, testserver.JSON{"comment": "Busy"}),
		"deleteReport":        notFound(openHouseID, nil),
		"putVisitor":          notFound(visitorID, owner.BuildVisitorBody(openHouse.ID)),
		"patchVisitor":        notFound(visitorID, testserver.JSON{"rating": 5}),
		"deleteVisitor":       notFound(visitorID, nil),
		"sendVisitorFollowUp": notFound(visitorID, nil),
		"sendVisitorToCrm":    notFound(visitorID, nil),
	}
}

func TestEveryAuthenticatedOperationProtectsTheOwner(t *testing.T) {
	t.Parallel()
	server := startIdentityServer(t, withFakePurchaseVerifier)
	owner, otherAgent := server.CreateAgent(t), server.CreatePremiumAgent(t)
	otherAgent.Request(t, http.MethodPatch, "/account", testserver.JSON{"crmEmail": "leads@crm.example"})
	routes, cases := listAuthenticatedRoutes(t), buildAuthorizationCases(t, server, owner)
	require.ElementsMatch(t, slices.Collect(maps.Keys(routes)), slices.Collect(maps.Keys(cases)), "each authenticated operation needs a case")
	expectedPage := owner.Sync(t, "")
	ownerValues := []string{owner.ID.String(), owner.Email, expectedPage.Visitors[0].Email, listReceipts(t, owner)[0].ID}

	for _, operationID := range slices.Sorted(maps.Keys(routes)) {
		route, testCase := routes[operationID], cases[operationID]
		path := strings.NewReplacer("{id}", testCase.parameter, "{provider}", testCase.parameter).Replace(route.path)

		t.Run(operationID+" without a token", func(t *testing.T) {
			testserver.RequireError(t, server.Request(t, route.method, path, testCase.body, testCase.headers...), http.StatusUnauthorized, "unauthenticated")
		})
		t.Run(operationID+" with another agent's token", func(t *testing.T) {
			if operationID == "streamChanges" {
				position, _ := otherAgent.OpenStream(t, server.Server).ReadEvent(t)
				assert.Equal(t, otherAgent.Sync(t, "").Agent.SyncVersion, position.SyncVersion)
				return
			}

			response := otherAgent.Request(t, route.method, path, testCase.body, testCase.headers...)

			assert.Equal(t, testCase.expectedStatus, response.Status, "body: %s", response.Body)
			for _, value := range ownerValues {
				assert.NotContains(t, string(response.Body), value)
			}
			assert.Equal(t, expectedPage, owner.Sync(t, ""))
		})
	}
}
