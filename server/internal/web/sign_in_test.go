package web_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func TestSignInStoresSourceConsentAndNotice(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	f.editOpenHouse(t, testserver.JSON{"notice": "Cameras are in use."})
	page, values := getPage(t, f.Server, f.path), f.fillForm(t)
	values.Set("consent", "on")

	visitor := f.signIn(t, values)

	assert.Equal(t, model.SourceQR, visitor.Source)
	assert.Equal(t, f.Server.Clock.Now(), visitor.CreatedAt)
	assert.True(t, visitor.HasConsent())
	assert.Equal(t, page.getText(".consent"), visitor.ConsentText)
	assert.Equal(t, "Cameras are in use.", page.getText(".notice"))
	assert.Equal(t, "Cameras are in use.", visitor.NoticeText)
}

func TestSignInStoresNoConsentByDefault(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)

	assert.False(t, f.signIn(t, f.fillForm(t)).HasConsent())
}

func TestSignInStoresOneVisitorWhenSubmittedConcurrently(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	values := f.fillForm(t)

	statusCounts := testserver.CountConcurrentStatuses(5, func() testserver.Response { return f.submitForm(t, values).Response })

	assert.Equal(t, map[int]int{http.StatusSeeOther: 5}, statusCounts)
	assert.Len(t, f.listVisitors(t), 1)
}

func TestSignInStoresSecondPersonWithSameFormID(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	values := f.fillForm(t)
	f.signIn(t, values)
	values.Set("firstName", "Sam")

	assert.Equal(t, "Sam", f.signIn(t, values).FirstName)
	assert.Len(t, f.listVisitors(t), 2)
}

func TestSignInThanksRepeatAfterOpenHouseEnded(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	values := f.fillForm(t)
	visitor := f.signIn(t, values)
	f.EndOpenHouse(t, f.openHouse.ID)

	assert.Equal(t, visitor.ID, f.signIn(t, values).ID)
}

func TestSignInDoesNotRestoreDeletedVisitor(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	values := f.fillForm(t)
	f.Delete(t, "/visitors/"+f.signIn(t, values).ID.String())

	assert.Equal(t, http.StatusSeeOther, f.submitForm(t, values).Status)
	assert.Empty(t, f.listVisitors(t))
}

func TestSignInAcceptsVisitorBeyondFreeLimit(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	f.execSQL(t, "UPDATE open_houses SET received_visitor_count = 25")

	assert.True(t, f.signIn(t, f.fillForm(t)).IsLocked)
}

func TestSignInIsClosedUnlessLiveAndUnderLimit(t *testing.T) {
	t.Parallel()
	for expectedHeading, closeOpenHouse := range map[string]func(testing.TB, *signInFixture){
		"This open house has ended": func(t testing.TB, f *signInFixture) { t.Helper(); f.EndOpenHouse(t, f.openHouse.ID) },
		"This open house hasn’t started yet": func(t testing.TB, f *signInFixture) {
			t.Helper()
			f.editOpenHouse(t, testserver.JSON{"startsAt": f.Server.Clock.Now().Add(time.Minute)})
		},
		"Please sign in with the agent": func(t testing.TB, f *signInFixture) {
			t.Helper()
			f.execSQL(t, "UPDATE open_houses SET received_visitor_count = 5000")
		},
	} {
		t.Run(expectedHeading, func(t *testing.T) {
			t.Parallel()
			f := createSignInFixture(t)
			values := f.fillForm(t)
			closeOpenHouse(t, f)

			result := f.submitForm(t, values)

			assert.Equal(t, http.StatusConflict, result.Status)
			assert.Equal(t, expectedHeading, result.getText("h2"))
			assert.Equal(t, expectedHeading, getPage(t, f.Server, f.path).getText("h2"))
			assert.Empty(t, f.listVisitors(t))
		})
	}
}

func TestSignInKeepsValuesWhenRateLimited(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	values := f.fillForm(t)
	for range 120 {
		require.Equal(t, http.StatusSeeOther, f.submitForm(t, values).Status)
	}
	values.Set("firstName", "Sam")

	page := f.submitForm(t, values)

	assert.Equal(t, http.StatusTooManyRequests, page.Status)
	assert.Contains(t, page.getText("#reason"), "120 sign-ins a minute")
	f.Server.Clock.Advance(time.Minute)
	assert.Equal(t, "Sam", f.signIn(t, page.readForm()).FirstName)
}

func TestSignInKeepsValuesWhenDatabaseFails(t *testing.T) {
	t.Parallel()
	for _, table := range []string{"question_sets", "visitors"} {
		f := createSignInFixture(t)
		values := f.fillForm(t)
		f.execSQL(t, "ALTER TABLE "+table+" RENAME TO unavailable")

		page := f.submitForm(t, values)

		assert.Equal(t, http.StatusServiceUnavailable, page.Status)
		assert.Equal(t, values, page.readForm())
		f.execSQL(t, "ALTER TABLE unavailable RENAME TO "+table)
		assert.Equal(t, "Maya", f.signIn(t, page.readForm()).FirstName)
	}
}

func TestSignInNamesLimitOfOversizedBody(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	connection := f.Server.SendRequestHead(t, "POST "+f.path, "Content-Length: 1000000000")

	page := parseHTML(t, connection.ReadResponse(t))

	assert.Equal(t, http.StatusRequestEntityTooLarge, page.Status)
	assert.Contains(t, page.getText("#reason"), "512 KB")
}

func TestSignInLinkIgnoresLetterCase(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)

	page := getPage(t, f.Server, "/v/"+strings.ToUpper(f.openHouse.PublicToken))

	assert.Equal(t, "48 Ridgeline Terrace", page.getText("h1"))
	assert.Equal(t, "Open house · Today until 4:00 PM", page.getText(".eyebrow"))
}

func TestThanksPageIsSameBeforeAndAfterSignIn(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	pageBefore := getPage(t, f.Server, f.path+"/thanks")
	f.signIn(t, f.fillForm(t))

	pageAfter := getPage(t, f.Server, f.path+"/thanks")

	assert.Equal(t, "Thank you", pageAfter.getText("h2"))
	assert.Equal(t, pageBefore.Body, pageAfter.Body)
}

func TestThanksPageLinksOnlyPublishedPropertyPage(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	assert.NotContains(t, string(getPage(t, f.Server, f.path+"/thanks").Body), f.listing.PageSlug)

	f.PatchListing(t, f.listing.ID, testserver.JSON{"pagePublished": true})

	assert.Contains(t, getPage(t, f.Server, f.path+"/thanks").listAttributes("a", "href"), "/p/"+f.listing.PageSlug)
}

func TestContactCardHoldsAgentProfile(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	profile := testserver.JSON{"brokerage": "Larkspur; Co", "phoneE164": "+15125550147", "replyToEmail": "dana@example.com"}
	testserver.Decode[model.Agent](t, f.Request(t, http.MethodPatch, "/account", profile))

	for _, path := range []string{f.path, "/a/" + f.PublicToken} {
		response := f.Server.Request(t, http.MethodGet, path+"/contact.vcf", nil)

		assert.Equal(t, "text/vcard; charset=utf-8", response.Header.Get("Content-Type"))
		assert.Subset(t, strings.Split(string(response.Body), "\r\n"), []string{
			"FN:Dana Whitfield", "N:Whitfield;Dana;;;", `ORG:Larkspur\, Co`, "TEL;TYPE=cell:+15125550147", "EMAIL:dana@example.com",
		})
	}
}
