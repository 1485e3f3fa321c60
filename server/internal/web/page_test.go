package web_test

import (
	"crypto/sha256"
	"encoding/base64"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func TestPagesAllowOnlyTheirOwnInlineCode(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	f.PatchListing(t, f.listing.ID, testserver.JSON{"pagePublished": true})
	for _, path := range []string{"/", f.path, f.path + "/thanks", "/p/" + f.listing.PageSlug, f.putReport(t, testserver.JSON{})} {
		page := getPage(t, f.Server, path)
		policy := page.Header.Get("Content-Security-Policy")

		assert.Contains(t, policy, "default-src 'none'")
		assert.NotContains(t, policy, "unsafe")
		assert.Zero(t, page.Find("[style]").Length())
		for _, element := range page.Find("style, script").EachIter() {
			digest := sha256.Sum256([]byte(element.Text()))
			assert.Contains(t, policy, "'sha256-"+base64.StdEncoding.EncodeToString(digest[:])+"'", path)
		}
	}
}

func TestPagesFitTheirCompressedSizeLimits(t *testing.T) {
	t.Parallel()
	var questions []model.Question
	for range model.MaxQuestionCount {
		questions = append(questions, buildQuestion(model.QuestionSingle, model.GenerateToken(), model.GenerateShortToken(), model.GenerateShortToken()))
	}
	f := createSignInFixture(t, questions...)
	f.PatchListing(t, f.listing.ID, testserver.JSON{"pagePublished": true})
	for range 30 {
		f.CreatePhoto(t, f.listing.ID)
	}
	for path, maxBytes := range map[string]int{f.path: 19_000, "/p/" + f.listing.PageSlug: 24_000} {
		response := f.Server.Request(t, http.MethodGet, path, nil, "Accept-Encoding", "gzip")

		assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
		assert.Less(t, len(response.Body), maxBytes, path)
	}
}

func TestUnknownLinksAnswerWithPage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, prefix := range []string{"/v/", "/a/", "/p/", "/r/", "/phone-formats/", "/missing/"} {
		for _, token := range []string{"unknown", "%00", "%ff", strings.Repeat("a", 2000)} {
			page := getPage(t, server, prefix+token)

			assert.Equal(t, http.StatusNotFound, page.Status, prefix)
			assert.NotEmpty(t, page.getText("h1"), prefix)
		}
	}
}

func TestSharedLinksAnswerHeadRequest(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	f.PatchListing(t, f.listing.ID, testserver.JSON{"pagePublished": true})
	for path, expectedStatus := range map[string]int{
		f.path: http.StatusOK, "/p/" + f.listing.PageSlug: http.StatusOK, "/a/" + f.PublicToken: http.StatusFound,
	} {
		assert.Equal(t, expectedStatus, f.Server.Request(t, http.MethodHead, path, nil).Status, path)
	}
}

func TestSignInLinkAcceptsTrailingSlash(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	f.path += "/"

	page := f.submitForm(t, f.fillForm(t))

	assert.Equal(t, http.StatusSeeOther, page.Status)
	assert.Len(t, f.listVisitors(t), 1)
}

func TestUnknownRouteAnswersAPIClientWithJSON(t *testing.T) {
	t.Parallel()

	testserver.RequireError(t, testserver.Start(t).Request(t, http.MethodGet, "/missing", nil), http.StatusNotFound, "route_not_found")
}

func TestDatabaseFailureAnswersWithPage(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	f.execSQL(t, "ALTER TABLE photos RENAME TO unavailable")

	page := getPage(t, f.Server, f.path)

	assert.Equal(t, http.StatusServiceUnavailable, page.Status)
	assert.Equal(t, "Something went wrong", page.getText("h1"))
}

func TestPhoneFormatsOmitLocalNumbers(t *testing.T) {
	t.Parallel()
	type phoneFormats struct{ Formats []struct{ Template string } }

	rules := testserver.Decode[phoneFormats](t, testserver.Start(t).Request(t, http.MethodGet, "/phone-formats/CA", nil))

	assert.Contains(t, rules.Formats, struct{ Template string }{"($1) $2-$3"})
	assert.Len(t, rules.Formats, 2) // The other one is for 310 service numbers.
}
