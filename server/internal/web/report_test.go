package web_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func (f *signInFixture) getReportOperationPath() string {
	return "/open-houses/" + f.openHouse.ID.String() + "/report"
}

// putReport returns the path of the report page.
func (f *signInFixture) putReport(t *testing.T, body testserver.JSON) string {
	t.Helper()
	openHouse := testserver.Decode[model.OpenHouse](t, f.Request(t, http.MethodPut, f.getReportOperationPath(), body))
	require.NotNil(t, openHouse.ReportToken)
	return "/r/" + *openHouse.ReportToken
}

func (f *signInFixture) getReport(t *testing.T, questions ...model.Question) htmlPage {
	t.Helper()
	questionIDs := []uuid.UUID{}
	for _, question := range questions {
		questionIDs = append(questionIDs, question.ID)
	}
	return getPage(t, f.Server, f.putReport(t, testserver.JSON{"questionIds": questionIDs}))
}

func TestPutReportKeepsLinkAndReplacesComment(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	path := f.putReport(t, testserver.JSON{"comment": "Draft"})

	assert.Equal(t, path, f.putReport(t, testserver.JSON{"comment": "A <b>strong</b> day"}))

	page := getPage(t, f.Server, path)
	assert.Equal(t, "A <b>strong</b> day", page.getText(".prose"))
	assert.Equal(t, "noindex", page.Header.Get("X-Robots-Tag"))
}

func TestRevokedReportLinkNeverWorksAgain(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	revokedPath := f.putReport(t, testserver.JSON{})
	f.Delete(t, f.getReportOperationPath())
	f.Delete(t, f.getReportOperationPath())

	newPath := f.putReport(t, testserver.JSON{})

	assert.Equal(t, http.StatusNotFound, getPage(t, f.Server, revokedPath).Status)
	assert.Equal(t, http.StatusOK, getPage(t, f.Server, newPath).Status)
}

func TestReportOperationsHideAnotherAgentsOpenHouse(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	otherAgent := f.Server.CreateAgent(t)

	for _, method := range []string{http.MethodPut, http.MethodDelete} {
		testserver.RequireError(t, otherAgent.Request(t, method, f.getReportOperationPath(), testserver.JSON{}), http.StatusNotFound, "not_found")
	}
}

func TestReportCountsEachPersonOnce(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	for _, visitor := range []testserver.JSON{
		{"email": "home@example.com", "firstName": "MAYA"},
		{"phoneE164": "+15125550147"},
		{"email": "home@example.com", "phoneE164": "+15125550147"},
		{"email": "home@example.com", "firstName": "Sam"},
	} {
		f.CreateVisitor(t, f.openHouse.ID, visitor)
		f.Server.Clock.Advance(time.Minute)
	}

	assert.Equal(t, []string{"2 visitors", "0 came back"}, f.getReport(t).listTexts(".totals li"))
}

func TestReportCountsReturnsOnlyFromEarlierOpenHousesOfListing(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	f.GrantPremium(t)
	for email, openHouse := range map[string]model.OpenHouse{
		"earlier@example.com": f.CreateOpenHouse(t, f.listing.ID, buildSchedule(f.Agent, -24*time.Hour)),
		"later@example.com":   f.CreateOpenHouse(t, f.listing.ID, buildSchedule(f.Agent, 24*time.Hour)),
		"other@example.com":   f.CreateOpenHouse(t, f.CreateListing(t).ID, buildSchedule(f.Agent, -24*time.Hour)),
	} {
		f.CreateVisitor(t, openHouse.ID, testserver.JSON{"email": email})
		f.CreateVisitor(t, f.openHouse.ID, testserver.JSON{"email": email})
	}

	assert.Equal(t, []string{"3 visitors", "1 came back"}, f.getReport(t).listTexts(".totals li"))
}

func TestReportChartsArrivalsInLocalTime(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	f.Server.Clock.Advance(48 * time.Hour)
	for _, minutes := range []time.Duration{-10, 0, 29, 30, 24 * 60} {
		f.CreateVisitor(t, f.openHouse.ID, testserver.JSON{"createdAt": f.openHouse.StartsAt.Add(minutes * time.Minute)})
	}

	assert.Equal(t, []string{"12:30 1", "1:00 2", "1:30 1", "2:00 0", "2:30 0", "3:00 0", "3:30 1"}, f.getReport(t).listTexts(".columns li"))
}

func TestReportShowsInterestOnlyAfterRating(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	visitor := f.CreateVisitor(t, f.openHouse.ID)
	assert.NotContains(t, f.getReport(t).getText("main"), "stars")

	f.PatchVisitor(t, visitor.ID, testserver.JSON{"rating": 4})

	page := f.getReport(t)
	assert.Contains(t, page.listTexts(".totals li"), "1 rated 4+ stars")
	assert.Contains(t, page.listTexts(".bars li"), "4 stars 1")
}

func TestReportChartsOnlyPickedQuestions(t *testing.T) {
	t.Parallel()
	yesNo, multi := buildQuestion(model.QuestionYesNo, "Agent?"), buildQuestion(model.QuestionMulti, "Needs?", "Yard", "Pool")
	f := createSignInFixture(t, yesNo, multi, buildQuestion(model.QuestionSingle, "Budget?", "Low", "High"))
	f.CreateVisitor(t, f.openHouse.ID, testserver.JSON{"answers": model.Answers{yesNo.ID.String(): false, multi.ID.String(): []string{"Yard", "Pool"}}})
	f.CreateVisitor(t, f.openHouse.ID, testserver.JSON{"answers": model.Answers{multi.ID.String(): []string{"Yard"}}})

	assert.Equal(t, []string{"Yes 0", "No 1", "Yard 2", "Pool 1"}, f.getReport(t, yesNo, multi).listTexts(".bars li"))
}

func TestReportHoldsNoVisitorText(t *testing.T) {
	t.Parallel()
	text, single := buildQuestion(model.QuestionText, "Notes?"), buildQuestion(model.QuestionSingle, "When?", "Now", "Later")
	f := createSignInFixture(t, text, single)
	visitor := f.CreateVisitor(t, f.openHouse.ID, testserver.JSON{
		"firstName": "secret", "lastName": "secret", "email": "secret@example.com", "phoneE164": "+15125550147",
		"answers": model.Answers{text.ID.String(): "secret", single.ID.String(): "secret"},
	})
	f.PatchVisitor(t, visitor.ID, testserver.JSON{"notes": "secret"})

	page := f.getReport(t, text, single)

	assert.Equal(t, []string{"Arrivals", "When?"}, page.listTexts("h2"))
	assert.NotRegexp(t, "secret|0147", string(page.Body))
}

func TestReportCountsLockedVisitorOnlyAsArrival(t *testing.T) {
	t.Parallel()
	yesNo := buildQuestion(model.QuestionYesNo, "Agent?")
	f := createSignInFixture(t, yesNo)
	body := testserver.JSON{"email": "maya@example.com", "answers": model.Answers{yesNo.ID.String(): true}}
	f.CreateVisitor(t, f.CreateOpenHouse(t, f.listing.ID, buildSchedule(f.Agent, -24*time.Hour)).ID, body)
	f.execSQL(t, "UPDATE open_houses SET received_visitor_count = 25")
	require.True(t, f.CreateVisitor(t, f.openHouse.ID, body).IsLocked)

	page := f.getReport(t, yesNo)

	assert.Equal(t, []string{"1 visitor", "0 came back"}, page.listTexts(".totals li"))
	assert.Empty(t, page.listTexts(".bars li"))
}
