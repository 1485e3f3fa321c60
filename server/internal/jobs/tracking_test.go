package jobs_test

import (
	"bytes"
	"image/gif"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func (f *fixture) fetchPixel(t *testing.T, messageID uuid.UUID, userAgent string) {
	t.Helper()
	response := f.Server.Request(t, http.MethodGet, "/t/"+messageID.String()+".gif", nil, "User-Agent", userAgent)
	require.Equal(t, http.StatusOK, response.Status)
}

func (f *fixture) unsubscribe(t *testing.T, email testserver.Message) testserver.Response {
	t.Helper()
	return f.Server.Request(t, http.MethodPost, findPath(t, email.Header.Get("List-Unsubscribe"), "/u/"),
		[]byte("List-Unsubscribe=One-Click"), "Content-Type", "application/x-www-form-urlencoded")
}

func TestPixelFetchesWithinTwoSecondsCountOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	message, _ := f.sendFollowUp(t)
	firstOpenedAt := f.Server.Clock.Now()

	for range 3 {
		f.fetchPixel(t, message.ID, "Mozilla/5.0 (via ggpht.com GoogleImageProxy)")
		f.Server.Clock.Advance(1500 * time.Millisecond)
	}

	opened := f.findMessage(t, mayaAddress)
	assert.Equal(t, 2, opened.OpenCount)
	assert.Equal(t, &firstOpenedAt, opened.FirstOpenedAt)
}

func TestPrefetchMeansDeliveredAndNotOpened(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	message, _ := f.sendFollowUp(t)

	f.fetchPixel(t, message.ID, "Mozilla/5.0")
	f.fetchPixel(t, message.ID, "Mozilla/5.0 (Windows NT 10.0) Chrome/42.0.2311.135 Safari/537.36 Edge/12.246 Mozilla/5.0")

	delivered := f.findMessage(t, mayaAddress)
	assert.Equal(t, model.EmailDelivered, delivered.Status)
	assert.Zero(t, delivered.OpenCount)
}

func TestPixelIsAnUncachedImageForAnUnknownMessage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, path := range []string{"/t/" + uuid.NewString() + ".gif", "/t/unknown"} {
		response := server.Request(t, http.MethodGet, path, nil)

		_, err := gif.Decode(bytes.NewReader(response.Body))
		require.NoError(t, err)
		assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	}
}

func TestOpenBeforeTheAcceptanceIsRecordedStaysOpened(t *testing.T) {
	t.Parallel()
	f, advanceClock := scheduleFollowUp(t)
	started, reply := f.blockNextRecipient(t)
	advanceClock()
	<-started

	f.fetchPixel(t, f.findMessage(t, mayaAddress).ID, "Thunderbird")
	f.waitForAttempt(t, func() { reply(nil) })

	message := f.findMessage(t, mayaAddress)
	assert.Equal(t, model.EmailOpened, message.Status)
	assert.NotEmpty(t, message.Subject)
}

func TestClickRedirectsToThePropertyPageAndCountsAsAnOpen(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.PatchListing(t, f.listing.ID, JSON{"pagePublished": true})
	_, email := f.sendFollowUp(t)

	response := f.Server.Request(t, http.MethodGet, findPath(t, email.Text, "/c/")+"?url=/elsewhere", nil)

	assert.Equal(t, f.Server.URL+"/p/"+f.listing.PageSlug, response.Header.Get("Location"))
	clicked := f.findMessage(t, mayaAddress)
	assert.Equal(t, model.EmailOpened, clicked.Status)
	assert.Equal(t, 1, clicked.OpenCount)
	assert.NotNil(t, clicked.ClickedAt)
}

func TestUnknownEmailLinksAreNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, path := range []string{"/c/" + uuid.NewString(), "/c/unknown", "/u/unknown", "/u/%00%ff"} {
		assert.Equal(t, http.StatusNotFound, server.Request(t, http.MethodGet, path, nil).Status, path)
	}
}

func TestFetchingTheUnsubscribeLinkChangesNothing(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	_, email := f.sendFollowUp(t)
	cursor := f.Sync(t, "").Cursor

	response := f.Server.Request(t, http.MethodGet, findPath(t, email.HTML, "/u/"), nil)

	assert.Contains(t, string(response.Body), "Dana Whitfield")
	assert.Equal(t, cursor, f.Sync(t, "").Cursor)
}

func TestUnsubscribeRemovesTheQueuedMessageOfAnotherOpenHouse(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	_, email := f.sendFollowUp(t)
	f.openHouse = f.addOpenHouse(t, oneHourDelay)
	f.signIn(t, mayaAddress)
	f.endOpenHouse(t)
	require.Len(t, f.listMessages(t), 2)

	require.Equal(t, http.StatusOK, f.unsubscribe(t, email).Status)

	page := f.Sync(t, "")
	require.Len(t, page.EmailMessages, 1)
	assert.NotNil(t, page.EmailMessages[0].UnsubscribedAt)
	require.Len(t, page.Suppressions, 1)
	assert.Equal(t, model.SuppressionUnsubscribed, page.Suppressions[0].Reason)
}

func TestUnsubscribeOutlastsTheVisitorAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	message, email := f.sendFollowUp(t)
	f.Delete(t, "/visitors/"+message.VisitorID.String())

	require.Equal(t, http.StatusOK, f.unsubscribe(t, email).Status)
	require.Equal(t, http.StatusOK, f.unsubscribe(t, email).Status)
	f.openHouse = f.addOpenHouse(t)
	f.signIn(t, mayaAddress)
	f.endOpenHouse(t)

	assert.Empty(t, f.listMessages(t))
}

func TestUnsubscribeLeavesOtherAgentsFollowUps(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	_, email := f.sendFollowUp(t)
	other := createAgentFixture(t, f.Server.CreatePremiumAgent(t), oneHourDelay)
	other.signIn(t, mayaAddress)

	f.unsubscribe(t, email)
	other.endOpenHouse(t)

	assert.Equal(t, []string{mayaAddress}, other.listRecipients(t))
}
