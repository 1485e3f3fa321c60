package web_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"doorbook/server/internal/testserver"
)

func TestAgentCodeOffersOnlyOpenHousesThatVisitorCanBeAt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for name, scenario := range map[string]struct {
		startMinutes    []int
		expectedIndexes []int
	}{
		"one live":                      {[]int{-30}, []int{0}},
		"live and one in over an hour":  {[]int{61, -30}, []int{1}},
		"live and one within the hour":  {[]int{60, -30}, []int{1, 0}},
		"grace period and next live":    {[]int{-240, -10}, []int{0, 1}},
		"ended and later ones":          {[]int{-300, 3000, 1500}, []int{2}},
		"two that start within an hour": {[]int{20, 40, 1500}, []int{0, 1}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			agent := server.CreatePremiumAgent(t)
			var formPaths, expectedPaths []string
			for _, minutes := range scenario.startMinutes {
				openHouse := agent.CreateOpenHouse(t, agent.CreateListing(t).ID, buildSchedule(agent, time.Duration(minutes)*time.Minute))
				formPaths = append(formPaths, "/v/"+openHouse.PublicToken)
			}
			for _, index := range scenario.expectedIndexes {
				expectedPaths = append(expectedPaths, formPaths[index])
			}

			page := getPage(t, server, "/a/"+agent.PublicToken)

			assert.Equal(t, "no-store", page.Header.Get("Cache-Control"))
			if len(expectedPaths) == 1 {
				assert.Equal(t, expectedPaths[0], page.Header.Get("Location"))
			} else {
				assert.Equal(t, expectedPaths, page.listAttributes(".home-link", "href"))
			}
		})
	}
}

func TestAgentCodeShowsAgentWhenNothingIsScheduled(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	f.EndOpenHouse(t, f.openHouse.ID)
	otherAgent := f.Server.CreateAgent(t)
	otherAgent.CreateOpenHouse(t, otherAgent.CreateListing(t).ID)

	page := getPage(t, f.Server, "/a/"+f.PublicToken)

	assert.Equal(t, http.StatusOK, page.Status)
	assert.Equal(t, "No open house right now", page.getText("h1"))
	assert.Contains(t, page.getText(".agent-card"), "Dana Whitfield")
}
