package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/dev/fakebilling"
	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/testserver"
)

func withFakePurchaseVerifier(server *testserver.Server) {
	server.Options.PurchaseVerifier = fakebilling.Verifier{}
}

func buildPurchase(productID string, purchasedAt time.Time) payload.Purchase {
	transactionID := uuid.NewString()
	token := fmt.Sprintf("fake:%s:%s:%d", productID, transactionID, purchasedAt.Unix())
	return payload.Purchase{ProductID: productID, TransactionID: transactionID, PurchaseToken: token}
}

func requestPurchase(t *testing.T, agent *testserver.Agent, purchase payload.Purchase) testserver.Response {
	t.Helper()
	return agent.Request(t, http.MethodPost, "/billing/purchases", purchase)
}

func verifyPurchase(t *testing.T, agent *testserver.Agent, purchase payload.Purchase) model.Agent {
	t.Helper()
	return testserver.Decode[model.Agent](t, requestPurchase(t, agent, purchase))
}

func listReceipts(t *testing.T, agent *testserver.Agent) []model.Receipt {
	t.Helper()
	return testserver.Decode[payload.ReceiptList](t, agent.Request(t, http.MethodGet, "/billing/receipts", nil)).Receipts
}

func TestServerWithoutVerifierRefusesFakePurchase(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)

	response := requestPurchase(t, agent, buildPurchase(model.ProductAnnual, agent.Server.Clock.Now()))

	testserver.RequireError(t, response, http.StatusForbidden, "purchases_unavailable")
	assert.Equal(t, model.PlanFree, agent.Sync(t, "").Agent.Plan)
}

func TestUpgradeToAnnualChangesPlanAndListsReceipt(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t, withFakePurchaseVerifier).CreateAgent(t)
	now := agent.Server.Clock.Now()
	monthly, annual := buildPurchase(model.ProductMonthly, now.AddDate(0, 0, -3)), buildPurchase(model.ProductAnnual, now)
	require.Equal(t, model.ProductMonthly, verifyPurchase(t, agent, monthly).SubscriptionProductID)

	result := verifyPurchase(t, agent, annual)

	assert.Equal(t, model.PlanPremium, result.Plan)
	assert.Equal(t, model.ProductAnnual, result.SubscriptionProductID)
	assert.Equal(t, []model.Receipt{
		{ID: annual.TransactionID, ProductID: model.ProductAnnual, Amount: "$119.99", PurchasedAt: now, ExpiresAt: now.AddDate(1, 0, 0)},
		{ID: monthly.TransactionID, ProductID: model.ProductMonthly, Amount: "$14.99", PurchasedAt: now.AddDate(0, 0, -3), ExpiresAt: now.AddDate(0, 1, -3)},
	}, listReceipts(t, agent))
}

func TestPurchaseUnlocksVisitors(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t, withFakePurchaseVerifier).CreateAgent(t)
	openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID)
	for range model.FreeVisitorLimit {
		agent.CreateVisitor(t, openHouse.ID)
	}
	require.True(t, agent.CreateVisitor(t, openHouse.ID).IsLocked)
	cursor := agent.Sync(t, "").Cursor

	verifyPurchase(t, agent, buildPurchase(model.ProductMonthly, agent.Server.Clock.Now()))

	changedVisitors := agent.Sync(t, cursor).Visitors
	require.Len(t, changedVisitors, 1)
	assert.False(t, changedVisitors[0].IsLocked)
}

func TestRepeatedPurchaseChangesNothing(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t, withFakePurchaseVerifier).CreateAgent(t)
	purchase := buildPurchase(model.ProductMonthly, agent.Server.Clock.Now())
	firstResult := verifyPurchase(t, agent, purchase)

	assert.Equal(t, firstResult, verifyPurchase(t, agent, purchase))
	assert.Len(t, listReceipts(t, agent), 1)
}

func TestPurchaseBindsToOneAgent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, withFakePurchaseVerifier)
	purchase, otherAgent := buildPurchase(model.ProductAnnual, server.Clock.Now()), server.CreateAgent(t)
	verifyPurchase(t, server.CreateAgent(t), purchase)

	testserver.RequireError(t, requestPurchase(t, otherAgent, purchase), http.StatusConflict, "purchase_taken")

	assert.Empty(t, listReceipts(t, otherAgent))
}

func TestPlanIsIndependentOfReceiptOrder(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, withFakePurchaseVerifier)
	now := server.Clock.Now()
	for _, order := range [][]int{{0, 1, 2}, {0, 2, 1}, {1, 0, 2}, {1, 2, 0}, {2, 0, 1}, {2, 1, 0}} {
		agent := server.CreateAgent(t)
		purchases := []payload.Purchase{
			buildPurchase(model.ProductAnnual, now.AddDate(-2, 0, 0)),
			buildPurchase(model.ProductAnnual, now.AddDate(0, 0, -1)),
			buildPurchase(model.ProductMonthly, now),
		}

		var result model.Agent
		for _, index := range order {
			result = verifyPurchase(t, agent, purchases[index])
		}

		assert.Equal(t, model.ProductAnnual, result.SubscriptionProductID, order)
		assert.Equal(t, new(now.AddDate(1, 0, -1)), result.PremiumExpiresAt, order)
	}
}

func TestPurchaseNeverShortensGrantedPlan(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t, withFakePurchaseVerifier).CreatePremiumAgent(t)
	now := agent.Server.Clock.Now()

	assert.Equal(t, new(now.AddDate(1, 0, 0)), verifyPurchase(t, agent, buildPurchase(model.ProductMonthly, now)).PremiumExpiresAt)
}

func TestExpiredPurchaseLeavesFreePlan(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t, withFakePurchaseVerifier).CreateAgent(t)

	assert.Equal(t, model.PlanFree, verifyPurchase(t, agent, buildPurchase(model.ProductMonthly, agent.Server.Clock.Now().AddDate(0, -2, 0))).Plan)
}

func TestUnconfirmedPurchaseIsRefused(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t, withFakePurchaseVerifier).CreateAgent(t)
	for _, purchase := range []payload.Purchase{
		buildPurchase("premium_lifetime", agent.Server.Clock.Now()),
		{ProductID: model.ProductAnnual, TransactionID: "1", PurchaseToken: "fake:premium_monthly:1:1799609400"},
		{ProductID: model.ProductAnnual, TransactionID: "1", PurchaseToken: "fake:premium_annual:1:tomorrow"},
	} {
		testserver.RequireError(t, requestPurchase(t, agent, purchase), http.StatusUnprocessableEntity, "invalid_purchase")
	}
}
