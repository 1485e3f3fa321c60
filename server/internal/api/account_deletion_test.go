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

func deleteAccountWithPassword(t *testing.T, agent *testserver.Agent) {
	t.Helper()
	require.Equal(t, http.StatusNoContent, agent.Request(t, http.MethodDelete, "/account", nil, reauthenticateWithPassword(t, agent)...).Status)
}

// createPopulatedAgent returns an agent with rows of every kind, and with queued follow-ups.
func createPopulatedAgent(t *testing.T, server identityServer) *testserver.Agent {
	t.Helper()
	agent := server.CreateAgent(t)
	verifyPurchase(t, agent, buildPurchase(model.ProductAnnual, server.Clock.Now()))
	server.linkIdentity(t, agent, "apple", agent.Email)
	server.authorize(t, "apple", agent.Email)
	requestLogin(t, server.Server, agent.Email, wrongPassword)
	requestPINResetCode(t, agent)
	agent.UploadProfilePhoto(t, testserver.EncodeJPEG(t, 8, 8))
	agent.Request(t, http.MethodPatch, "/account", testserver.JSON{"brokerage": "Larkspur"}, "Idempotency-Key", uuid.NewString())

	question := model.Question{ID: uuid.New(), Type: "text", Label: "Budget"}
	agent.Delete(t, "/question-sets/"+agent.CreateQuestionSet(t, question).ID.String())
	agent.CreateQuestionSet(t)
	listing := agent.CreateListing(t)
	agent.CreatePhoto(t, listing.ID)
	openHouse := agent.CreateOpenHouse(t, listing.ID, testserver.JSON{"templateId": agent.CreateEmailTemplate(t).ID, "sendDelayHours": 24})
	agent.CreateVisitor(t, openHouse.ID)
	agent.EndOpenHouse(t, openHouse.ID)
	return agent
}

func TestDeleteAccountLeavesNothingButADeletionMarker(t *testing.T) {
	t.Parallel()
	server := startIdentityServer(t, withFakePurchaseVerifier)
	createPopulatedAgent(t, server)
	expectedRowCounts, expectedMediaCount := countRowsByTable(t, server.Server), len(server.ListMediaEntries(t))
	require.Positive(t, expectedRowCounts["email_messages"])
	expectedRowCounts["deleted_accounts"] = 1
	agent := createPopulatedAgent(t, server)

	deleteAccountWithPassword(t, agent)

	server.Service.WaitForBackgroundTasks()
	assert.Equal(t, expectedRowCounts, countRowsByTable(t, server.Server))
	assert.Len(t, server.ListMediaEntries(t), expectedMediaCount)
}

func TestDeleteAccountReportsDeletionToEveryDevice(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	secondDevice := logInOnSecondDevice(t, agent)

	deleteAccountWithPassword(t, agent)

	requireSessionRefused(t, agent, "account_deleted")
	requireSessionRefused(t, secondDevice, "account_deleted")
}

func TestAgentLostInDatabaseRestoreIsNotReportedAsDeleted(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)

	testserver.ExecSQL(t, agent.Server.Environment["DATABASE_URL"], "DELETE FROM agents")

	requireSessionRefused(t, agent, "unauthenticated")
}

func TestProviderLoginAfterDeletionCreatesEmptyAccount(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, server identityServer, providerName string) {
		t.Helper()
		agent := server.logInWithProvider(t, providerName, providerEmail)
		agent.CreateListing(t)
		headers := reauthenticateWith(t, agent, server.authorize(t, providerName, providerEmail))
		require.Equal(t, http.StatusNoContent, agent.Request(t, http.MethodDelete, "/account", nil, headers...).Status)

		newAgent := server.logInWithProvider(t, providerName, providerEmail)

		assert.NotEqual(t, agent.ID, newAgent.ID)
		assert.Empty(t, newAgent.Sync(t, "").Listings)
	})
}
