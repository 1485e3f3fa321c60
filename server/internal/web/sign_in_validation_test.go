package web_test

import (
	"encoding/json"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func TestSignInFormPassesSharedCases(t *testing.T) {
	t.Parallel()
	for _, scenario := range []struct {
		fileName, field string
		getStoredValue  func(model.Visitor) string
	}{
		{"names.json", "firstName", func(visitor model.Visitor) string { return visitor.FirstName }},
		{"names.json", "lastName", func(visitor model.Visitor) string { return visitor.LastName }},
		{"email-addresses.json", "email", func(visitor model.Visitor) string { return visitor.Email }},
		{"phone-numbers.json", "phone", func(visitor model.Visitor) string { return visitor.PhoneE164 }},
	} {
		t.Run(scenario.field, func(t *testing.T) {
			t.Parallel()
			f := createSignInFixture(t)
			f.GrantPremium(t)
			content, err := os.ReadFile(testserver.GetServerPath("testdata/" + scenario.fileName))
			require.NoError(t, err)
			var cases []struct{ Country, Input, Expected string }
			require.NoError(t, json.Unmarshal(content, &cases))

			for _, testCase := range cases {
				values := f.fillForm(t)
				values.Set(scenario.field, testCase.Input)
				values.Set("phoneCountry", testCase.Country)
				if testCase.Expected == "" {
					assert.NotEmpty(t, f.submitForm(t, values).getFieldError(scenario.field), "input %q", testCase.Input)
				} else {
					assert.Equal(t, testCase.Expected, scenario.getStoredValue(f.signIn(t, values)), "input %q", testCase.Input)
				}
			}
		})
	}
}

func TestSignInFormNamesCauseOfEachError(t *testing.T) {
	t.Parallel()
	text, single := buildQuestion(model.QuestionText, "Notes?"), buildQuestion(model.QuestionSingle, "When?", "Now", "Later")
	yesNo := buildQuestion(model.QuestionYesNo, "Agent?")
	f := createSignInFixture(t, text, single, yesNo)
	for _, scenario := range []struct{ field, value, expectedMessage string }{
		{"lastName", "", "Please enter your last name."},
		{"firstName", strings.Repeat("é", 101), "Please use at most 100 characters."},
		{"email", "", "Please enter an email or a phone number."},
		{"email", strings.Repeat("a", 250) + "@example.com", "Please use at most 254 characters."},
		{getAnswerField(text), strings.Repeat("a", 2001), "Please use at most 2,000 characters."},
		{getAnswerField(single), "Never", "Please choose from the options shown."},
		{getAnswerField(yesNo), "maybe", "Please choose from the options shown."},
	} {
		values := f.fillForm(t)
		values.Set(scenario.field, scenario.value)

		page := f.submitForm(t, values)

		assert.Equal(t, http.StatusUnprocessableEntity, page.Status)
		assert.Equal(t, scenario.expectedMessage, page.getFieldError(scenario.field))
	}
	assert.Empty(t, f.listVisitors(t))
}

func TestSignInFormKeepsValuesAndFocusesUnansweredQuestion(t *testing.T) {
	t.Parallel()
	text, multi := buildQuestion(model.QuestionText, "Notes?"), buildQuestion(model.QuestionMulti, "Needs?", "Yard", "Pool", "Garage")
	required := buildQuestion(model.QuestionYesNo, "Agent?")
	required.Required = true
	f := createSignInFixture(t, text, multi, required)
	values := f.fillForm(t)
	values.Set("firstName", `"><b>Maya`)
	values.Set("phoneCountry", "DE")
	values.Set("phone", "030 1234567")
	values.Set("consent", "on")
	values.Set(getAnswerField(text), "one\n</textarea>two")
	values[getAnswerField(multi)] = []string{"Yard", "Garage"}

	page := f.submitForm(t, values)

	assert.Equal(t, values, page.readForm())
	assert.Equal(t, "Please answer this question.", page.getFieldError(getAnswerField(required)))
	assert.Equal(t, []string{getAnswerField(required)}, page.listAttributes("#sign-in [autofocus]", "name"))
}

func TestSignInFormUsesCountryOfOpenHouse(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	assert.Equal(t, "US", f.fillForm(t).Get("phoneCountry"))
	f.editOpenHouse(t, testserver.JSON{"phoneCountry": "DE"})
	values := f.fillForm(t)
	values.Set("email", "")
	values.Set("phone", "030 1234567")

	assert.Equal(t, "+49301234567", f.signIn(t, values).PhoneE164)
}

func TestSignInStoresEachAnswerTypeAndOmitsSkippedQuestion(t *testing.T) {
	t.Parallel()
	text, yesNo := buildQuestion(model.QuestionText, "Notes?"), buildQuestion(model.QuestionYesNo, "Agent?")
	single, multi := buildQuestion(model.QuestionSingle, "When?", "Now", "true"), buildQuestion(model.QuestionMulti, "Needs?", "Yard", "Pool")
	f := createSignInFixture(t, text, yesNo, single, multi, buildQuestion(model.QuestionYesNo, "Skipped?"))
	values := f.fillForm(t)
	values.Set(getAnswerField(text), " one\r\ntwo ")
	values.Set(getAnswerField(yesNo), "false")
	values.Set(getAnswerField(single), "true")
	values.Set(getAnswerField(multi), "Pool")

	assert.Equal(t, model.Answers{
		text.ID.String(): "one\ntwo", yesNo.ID.String(): false, single.ID.String(): "true", multi.ID.String(): []any{"Pool"},
	}, f.signIn(t, values).Answers)
}

func TestSignInKeepsAnswersWhenQuestionsChangedWhileFormWasOpen(t *testing.T) {
	t.Parallel()
	removed, edited := buildQuestion(model.QuestionYesNo, "Agent?"), buildQuestion(model.QuestionSingle, "When?", "Now", "Later")
	f := createSignInFixture(t, removed, edited)
	values := f.fillForm(t)
	values.Set(getAnswerField(removed), "true")
	values.Set(getAnswerField(edited), "Later")
	added := buildQuestion(model.QuestionText, "Budget?")
	added.Required, edited.Options = true, []string{"Now", "Next year"}
	f.replaceQuestions(t, edited, added)

	assert.Equal(t, model.Answers{removed.ID.String(): true, edited.ID.String(): "Later"}, f.signIn(t, values).Answers)
}

func TestSignInShowsChangedNoticeBeforeStoringIt(t *testing.T) {
	t.Parallel()
	f := createSignInFixture(t)
	values := f.fillForm(t)
	f.editOpenHouse(t, testserver.JSON{"notice": "Cameras are in use."})

	page := f.submitForm(t, values)

	assert.Equal(t, "Cameras are in use.", page.getText(".notice"))
	assert.Equal(t, "Cameras are in use.", f.signIn(t, page.readForm()).NoticeText)
}

func TestSignInRefusesMalformedBody(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusBadRequest, createSignInFixture(t).submitBody(t, "firstName=%zz").Status)
}
