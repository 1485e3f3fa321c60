package web_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func createPublishedListing(t *testing.T, overrides ...testserver.JSON) (*testserver.Agent, model.Listing, string) {
	t.Helper()
	agent := testserver.Start(t).CreatePremiumAgent(t)
	listing := agent.PatchListing(t, agent.CreateListing(t, overrides...).ID, testserver.JSON{"pagePublished": true})
	return agent, listing, "/p/" + listing.PageSlug
}

// buildSchedule returns the times of a three-hour open house that starts after delay.
func buildSchedule(agent *testserver.Agent, delay time.Duration) testserver.JSON {
	startsAt := agent.Server.Clock.Now().Add(delay)
	return testserver.JSON{"startsAt": startsAt, "endsAt": startsAt.Add(3 * time.Hour)}
}

func TestPropertyPageShowsListingAsText(t *testing.T) {
	t.Parallel()
	agent, _, path := createPublishedListing(t, testserver.JSON{
		"price": 148500000, "beds": 1, "baths": 3.5, "areaSqft": 3120, "description": "<b>Pool</b>\nViews", "listedBy": "Sam Ortiz",
	})

	page := getPage(t, agent.Server, path)

	assert.Equal(t, "48 Ridgeline Terrace, Austin", page.getText("h1"))
	assert.Equal(t, []string{"$1,485,000", "For sale"}, page.listTexts(".price-row p"))
	assert.Equal(t, []string{"1 bedroom", "3.5 bathrooms", "3,120 square feet"}, page.listTexts(".figures li"))
	assert.Equal(t, "<b>Pool</b>\nViews", page.Find(".prose").Text())
	assert.Contains(t, page.getText("main"), "Listed by Sam Ortiz")
}

func TestPropertyPageShowsAgentLicenseAndContactLinks(t *testing.T) {
	t.Parallel()
	agent, _, path := createPublishedListing(t)
	profile := testserver.JSON{"licenseNumber": "TX 42", "phoneE164": "+15125550147", "replyToEmail": "dana?x@example.com"}
	testserver.Decode[model.Agent](t, agent.Request(t, http.MethodPatch, "/account", profile))

	page := getPage(t, agent.Server, path)

	assert.Contains(t, page.getText(".agent-card"), "License TX 42")
	assert.Equal(t, []string{"tel:+15125550147", "mailto:dana%3Fx@example.com"}, page.listAttributes(".agent-card a", "href"))
}

func TestPropertyPageLeadsWithCover(t *testing.T) {
	t.Parallel()
	agent, listing, path := createPublishedListing(t)
	first := agent.CreatePhoto(t, listing.ID)
	cover := testserver.Decode[model.Photo](t, agent.UploadPhoto(t, listing.ID, uuid.New(), testserver.EncodeJPEG(t, 450, 900)))
	agent.PatchListing(t, listing.ID, testserver.JSON{"coverPhotoId": cover.ID})

	page := getPage(t, agent.Server, path)

	coverPath := cover.URLPath(model.PhotoMedium)
	assert.Equal(t, []string{coverPath, first.URLPath(model.PhotoMedium)}, page.listAttributes("#gallery .track img", "src"))
	assert.Equal(t, []string{"", "lazy"}, page.listAttributes("#gallery .track img", "loading"))
	assert.Equal(t, cover.URLPath(model.PhotoThumbnail)+" 200w, "+coverPath+" 450w", page.Find("#gallery img").AttrOr("srcset", ""))
	assert.Equal(t, []string{agent.Server.URL + coverPath}, page.listAttributes(`[property="og:image"]`, "content"))
}

func TestPropertyPageShowsNextOpenHouseInItsTimeZone(t *testing.T) {
	t.Parallel()
	agent, listing, path := createPublishedListing(t)
	agent.CreateOpenHouse(t, listing.ID, buildSchedule(agent, -4*time.Hour))
	agent.EndOpenHouse(t, agent.CreateOpenHouse(t, listing.ID).ID)
	agent.CreateOpenHouse(t, listing.ID, buildSchedule(agent, 48*time.Hour))
	agent.CreateOpenHouse(t, listing.ID, buildSchedule(agent, 9*time.Hour))

	page := getPage(t, agent.Server, path)

	assert.Contains(t, page.getText(".next-open-house"), "Sunday, January 10")
	assert.Contains(t, page.getText(".next-open-house"), "10:30 PM – Jan 11, 1:30 AM CST")
}

func TestCalendarEventHoldsTimesAndEscapedAddress(t *testing.T) {
	t.Parallel()
	agent, listing, path := createPublishedListing(t, testserver.JSON{"address": "12 Oak St; Unit B, Austin"})
	agent.CreateOpenHouse(t, listing.ID, buildSchedule(agent, 24*time.Hour))

	response := agent.Server.Request(t, http.MethodGet, path+"/open-house.ics", nil)

	assert.Equal(t, "text/calendar; charset=utf-8", response.Header.Get("Content-Type"))
	assert.Subset(t, strings.Split(string(response.Body), "\r\n"), []string{
		"DTSTART:20270111T193000Z", "DTEND:20270111T223000Z", `LOCATION:12 Oak St\; Unit B\, Austin`,
	})
}

func TestUnpublishedPropertyPageEqualsUnknownOne(t *testing.T) {
	t.Parallel()
	agent, listing, path := createPublishedListing(t)
	agent.CreateOpenHouse(t, listing.ID)
	agent.PatchListing(t, listing.ID, testserver.JSON{"pagePublished": false})

	page := getPage(t, agent.Server, path)

	assert.Equal(t, http.StatusNotFound, page.Status)
	assert.Equal(t, "No longer available", page.getText("h1"))
	assert.Equal(t, getPage(t, agent.Server, "/p/unknown").Body, page.Body)
	assert.Equal(t, http.StatusNotFound, getPage(t, agent.Server, path+"/open-house.ics").Status)
}
