package web_test

import (
	"bytes"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

type htmlPage struct {
	testserver.Response
	*goquery.Document
}

// signInFixture is a live open house and its visitor form.
type signInFixture struct {
	*testserver.Agent
	listing     model.Listing
	questionSet model.QuestionSet
	openHouse   model.OpenHouse
	path        string
}

func parseHTML(t testing.TB, response testserver.Response) htmlPage {
	t.Helper()
	document, err := goquery.NewDocumentFromReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return htmlPage{response, document}
}

func getPage(t testing.TB, server *testserver.Server, path string) htmlPage {
	t.Helper()
	return parseHTML(t, server.Request(t, http.MethodGet, path, nil, "Accept", "text/html"))
}

// getText returns the text of the elements that match selector, with white space collapsed.
func (p htmlPage) getText(selector string) string {
	return strings.Join(strings.Fields(p.Find(selector).Text()), " ")
}

func (p htmlPage) listTexts(selector string) []string {
	return p.Find(selector).Map(func(_ int, element *goquery.Selection) string {
		return strings.Join(strings.Fields(element.Text()), " ")
	})
}

func (p htmlPage) listAttributes(selector, name string) []string {
	return p.Find(selector).Map(func(_ int, element *goquery.Selection) string { return element.AttrOr(name, "") })
}

func (p htmlPage) getFieldError(field string) string {
	return p.getText(`[id="` + field + `-error"]`)
}

// readForm returns the values that a browser would submit.
func (p htmlPage) readForm() url.Values {
	values := url.Values{}
	for _, control := range p.Find("form[method=post] [name]").EachIter() {
		name := control.AttrOr("name", "")
		switch {
		case control.Is("select"):
			values.Add(name, control.Find("[selected]").AttrOr("value", ""))
		case control.Is("textarea"):
			values.Add(name, control.Text())
		case control.Is("[checked]"):
			values.Add(name, control.AttrOr("value", "on"))
		case !control.Is("[type=checkbox], [type=radio]"):
			values.Add(name, control.AttrOr("value", ""))
		}
	}
	return values
}

func buildQuestion(questionType, label string, options ...string) model.Question {
	return model.Question{ID: uuid.New(), Type: questionType, Label: label, Options: options}
}

func getAnswerField(question model.Question) string {
	return "answers." + question.ID.String()
}

func createSignInFixture(t testing.TB, questions ...model.Question) *signInFixture {
	t.Helper()
	f := &signInFixture{Agent: testserver.Start(t).CreateAgent(t)}
	f.listing, f.questionSet = f.CreateListing(t), f.CreateQuestionSet(t, append([]model.Question{}, questions...)...)
	f.openHouse = f.CreateOpenHouse(t, f.listing.ID, testserver.JSON{"questionSetId": f.questionSet.ID})
	f.path = "/v/" + f.openHouse.PublicToken
	return f
}

func (f *signInFixture) editOpenHouse(t testing.TB, overrides testserver.JSON) {
	t.Helper()
	body := f.BuildOpenHouseBody(f.listing.ID, testserver.JSON{"questionSetId": f.questionSet.ID}, overrides)
	f.openHouse = testserver.Decode[model.OpenHouse](t, f.Request(t, http.MethodPut, "/open-houses/"+f.openHouse.ID.String(), body))
}

func (f *signInFixture) replaceQuestions(t testing.TB, questions ...model.Question) {
	t.Helper()
	body := testserver.JSON{"name": "Buyers", "questions": questions}
	testserver.Decode[model.QuestionSet](t, f.Request(t, http.MethodPut, "/question-sets/"+f.questionSet.ID.String(), body))
}

// fillForm opens the form and enters a name and an email.
func (f *signInFixture) fillForm(t testing.TB) url.Values {
	t.Helper()
	values := getPage(t, f.Server, f.path).readForm()
	values.Set("firstName", "Maya")
	values.Set("lastName", "Okafor")
	values.Set("email", "maya@example.com")
	return values
}

func (f *signInFixture) submitForm(t testing.TB, values url.Values) htmlPage {
	t.Helper()
	return f.submitBody(t, values.Encode())
}

func (f *signInFixture) submitBody(t testing.TB, body string) htmlPage {
	t.Helper()
	return parseHTML(t, f.Server.Request(t, http.MethodPost, f.path, []byte(body), "Content-Type", "application/x-www-form-urlencoded"))
}

// signIn submits values, requires the redirect to the thanks page, and returns the newest visitor.
func (f *signInFixture) signIn(t testing.TB, values url.Values) model.Visitor {
	t.Helper()
	page := f.submitForm(t, values)
	require.Equal(t, http.StatusSeeOther, page.Status, "errors: %v", page.listTexts(".error"))
	require.Equal(t, f.path+"/thanks", page.Header.Get("Location"))
	visitors := f.listVisitors(t)
	require.NotEmpty(t, visitors)
	return visitors[len(visitors)-1]
}

func (f *signInFixture) listVisitors(t testing.TB) []model.Visitor {
	t.Helper()
	return f.Sync(t, "").Visitors
}

func (f *signInFixture) execSQL(t testing.TB, statement string) {
	t.Helper()
	testserver.ExecSQL(t, f.Server.Environment["DATABASE_URL"], statement)
}
