package api_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

// fillFreeMonth stores the free plan's open houses for January 2027 in Chicago.
func fillFreeMonth(t *testing.T, agent *testserver.Agent) []model.OpenHouse {
	t.Helper()
	listingID, openHouses := agent.CreateListing(t).ID, make([]model.OpenHouse, model.FreeOpenHouseLimit)
	for index := range openHouses {
		openHouses[index] = agent.CreateOpenHouse(t, listingID)
	}
	return openHouses
}

func scheduleOpenHouse(t *testing.T, agent *testserver.Agent, openHouseID, listingID uuid.UUID, startsAtText, timeZone string) testserver.Response {
	t.Helper()
	startsAt, err := time.Parse(time.RFC3339, startsAtText)
	require.NoError(t, err)
	body := agent.BuildOpenHouseBody(listingID, testserver.JSON{"startsAt": startsAt, "endsAt": startsAt.Add(time.Hour), "timeZone": timeZone})
	return agent.Request(t, http.MethodPut, "/open-houses/"+openHouseID.String(), body)
}

// createFullOpenHouse stores an open house with as many visitors as the free plan shows.
func createFullOpenHouse(t *testing.T, agent *testserver.Agent) model.OpenHouse {
	t.Helper()
	openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID)
	for range model.FreeVisitorLimit {
		require.False(t, agent.CreateVisitor(t, openHouse.ID).IsLocked)
	}
	return openHouse
}

func TestFreePlanRefusesTheFourthOpenHouseOfAMonthUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	body := agent.BuildOpenHouseBody(agent.CreateListing(t).ID)

	statusCounts := testserver.CountConcurrentStatuses(10, func() testserver.Response {
		return agent.Request(t, http.MethodPut, "/open-houses/"+uuid.NewString(), body)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 3, http.StatusPaymentRequired: 7}, statusCounts)
}

func TestFreePlanCountsTheMonthInTheTimeZoneOfTheOpenHouse(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	listingID := fillFreeMonth(t, agent)[0].ListingID

	for _, testCase := range []struct {
		startsAt, timeZone string
		expectedStatus     int
	}{
		{"2027-02-01T05:59:00Z", "America/Chicago", http.StatusPaymentRequired},
		{"2027-02-01T06:00:00Z", "America/Chicago", http.StatusOK},
		{"2026-12-31T15:00:00Z", "Asia/Tokyo", http.StatusPaymentRequired},
		{"2027-01-31T15:00:00Z", "Asia/Tokyo", http.StatusOK},
		{"2028-01-10T15:00:00Z", "America/Chicago", http.StatusOK},
	} {
		response := scheduleOpenHouse(t, agent, uuid.New(), listingID, testCase.startsAt, testCase.timeZone)

		assert.Equal(t, testCase.expectedStatus, response.Status, "%s in %s", testCase.startsAt, testCase.timeZone)
	}
}

func TestFreePlanRefusesAMoveIntoAFullMonth(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	listingID, openHouseID := fillFreeMonth(t, agent)[0].ListingID, uuid.New()
	testserver.Decode[model.OpenHouse](t, scheduleOpenHouse(t, agent, openHouseID, listingID, "2027-02-07T19:00:00Z", "America/Chicago"))

	response := scheduleOpenHouse(t, agent, openHouseID, listingID, "2027-01-31T19:00:00Z", "America/Chicago")

	testserver.RequireError(t, response, http.StatusPaymentRequired, "plan_limit_reached")
}

func TestFreePlanAllowsEditsInAMonthThatPremiumOverfilled(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreatePremiumAgent(t)
	openHouse := agent.CreateOpenHouse(t, fillFreeMonth(t, agent)[0].ListingID)
	agent.Server.Clock.Advance(2 * 365 * 24 * time.Hour)

	response := scheduleOpenHouse(t, agent, openHouse.ID, openHouse.ListingID, "2027-01-24T19:00:00Z", "America/Chicago")

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestFreePlanCountsADeletedOpenHouseOnlyWhenItHadVisitors(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	openHouses := fillFreeMonth(t, agent)
	agent.CreateVisitor(t, openHouses[0].ID)
	agent.Delete(t, "/visitors/"+agent.CreateVisitor(t, openHouses[1].ID).ID.String())
	agent.Delete(t, "/open-houses/"+openHouses[0].ID.String()+"?visitorCount=1")
	agent.Delete(t, "/listings/"+openHouses[0].ListingID.String())
	listingID := agent.CreateListing(t).ID

	agent.CreateOpenHouse(t, listingID)
	response := agent.Request(t, http.MethodPut, "/open-houses/"+uuid.NewString(), agent.BuildOpenHouseBody(listingID))

	testserver.RequireError(t, response, http.StatusPaymentRequired, "plan_limit_reached")
	assert.Equal(t, []string{"2027-01", "2027-01"}, agent.Sync(t, "").Agent.DeletedOpenHouseMonths)
}

func TestFreePlanLocksExactlyTheOverflowUnderConcurrentSignIns(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	body := agent.BuildVisitorBody(agent.CreateOpenHouse(t, agent.CreateListing(t).ID).ID)

	statusCounts := testserver.CountConcurrentStatuses(30, func() testserver.Response {
		return agent.Request(t, http.MethodPut, "/visitors/"+uuid.NewString(), body)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 30}, statusCounts)
	assert.Len(t, slices.DeleteFunc(agent.Sync(t, "").Visitors, func(visitor model.Visitor) bool { return !visitor.IsLocked }), 5)
}

func TestLockedVisitorIsRedactedInEveryResponse(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	openHouse := createFullOpenHouse(t, agent)
	cursor, path, body := agent.Sync(t, "").Cursor, "/visitors/"+uuid.NewString(), agent.BuildVisitorBody(openHouse.ID)
	type syncPage struct{ Visitors []testserver.JSON }

	for _, visitor := range []testserver.JSON{
		testserver.Decode[testserver.JSON](t, agent.Request(t, http.MethodPut, path, body)),
		testserver.Decode[testserver.JSON](t, agent.Request(t, http.MethodPut, path, body)),
		testserver.Decode[syncPage](t, agent.Request(t, http.MethodGet, "/sync?since="+cursor, nil)).Visitors[0],
	} {
		assert.Equal(t, []string{"createdAt", "firstName", "id", "isLocked", "openHouseId", "syncVersion"}, slices.Sorted(maps.Keys(visitor)))
	}
}

func TestLockedVisitorCannotBeUnlockedByAMove(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	openHouse := createFullOpenHouse(t, agent)
	visitor := agent.CreateVisitor(t, openHouse.ID)

	response := agent.Request(t, http.MethodPatch, "/visitors/"+visitor.ID.String(), testserver.JSON{"openHouseId": agent.CreateOpenHouse(t, openHouse.ListingID).ID})

	testserver.RequireError(t, response, http.StatusPaymentRequired, "premium_required")
	assert.Contains(t, agent.Sync(t, "").Visitors, visitor)
}

func TestMoveIntoAFullOpenHouseDoesNotLockAVisitor(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	fullOpenHouse := createFullOpenHouse(t, agent)
	visitor := agent.CreateVisitor(t, agent.CreateOpenHouse(t, fullOpenHouse.ListingID).ID)

	result := agent.PatchVisitor(t, visitor.ID, testserver.JSON{"openHouseId": fullOpenHouse.ID})

	assert.False(t, result.IsLocked)
}

func TestUpgradeUnlocksVisitorsPermanently(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	agent.CreateVisitor(t, createFullOpenHouse(t, agent).ID, testserver.JSON{"email": "overflow@example.com"})
	cursor := agent.Sync(t, "").Cursor

	agent.GrantPremium(t)
	agent.Server.Clock.Advance(2 * 365 * 24 * time.Hour)

	page := agent.Sync(t, cursor)
	assert.Equal(t, model.PlanFree, page.Agent.Plan)
	require.Len(t, page.Visitors, 1)
	assert.Equal(t, []any{false, "overflow@example.com"}, []any{page.Visitors[0].IsLocked, page.Visitors[0].Email})
}
