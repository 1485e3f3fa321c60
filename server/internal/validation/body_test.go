package validation_test

import (
	"strconv"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/testserver"
	"doorbook/server/internal/validation"
)

// textCase has a nil Expected when the input is refused.
type textCase struct {
	Input    string
	Expected *string
}

func buildVisitorInput() payload.VisitorInput {
	return payload.VisitorInput{OpenHouseID: uuid.New(), FirstName: "Maya", CreatedAt: time.Date(2027, time.January, 10, 0, 0, 0, 0, time.UTC)}
}

func requireFields(t *testing.T, err error) map[string]string {
	t.Helper()
	var modelError *model.Error
	require.ErrorAs(t, err, &modelError)
	return modelError.Fields
}

func checkSharedCases(t *testing.T, fileName, fieldName string, selectField func(*payload.VisitorInput) *string) {
	t.Helper()
	for _, testCase := range testserver.LoadCases[textCase](t, fileName) {
		t.Run(strconv.QuoteToASCII(testCase.Input), func(t *testing.T) {
			input := buildVisitorInput()
			*selectField(&input) = testCase.Input

			err := validation.ValidateBody(&input)

			if testCase.Expected == nil {
				assert.Contains(t, requireFields(t, err), fieldName)
				return
			}
			require.NoError(t, err)
			assert.Equal(t, testCase.Expected, selectField(&input))
		})
	}
}

func TestValidateBodyPassesTheSharedNameCases(t *testing.T) {
	t.Parallel()
	checkSharedCases(t, "names.json", "firstName", func(input *payload.VisitorInput) *string { return &input.FirstName })
}

func TestValidateBodyPassesTheSharedEmailCases(t *testing.T) {
	t.Parallel()
	checkSharedCases(t, "email-addresses.json", "email", func(input *payload.VisitorInput) *string { return &input.Email })
}

func TestValidateBodyAcceptsEveryNumberThatTheFormsProduce(t *testing.T) {
	t.Parallel()
	for _, testCase := range testserver.LoadCases[textCase](t, "phone-numbers.json") {
		input := buildVisitorInput()
		payload.ApplyOptional(&input.PhoneE164, testCase.Expected)

		assert.NoError(t, validation.ValidateBody(&input), testCase.Input)
	}
}

func TestValidateBodyAcceptsEveryPriceThatTheEditorProduces(t *testing.T) {
	t.Parallel()
	for _, testCase := range testserver.LoadCases[struct{ Expected *int64 }](t, "prices.json") {
		assert.NoError(t, validation.ValidateBody(&payload.ListingInput{Address: "9 Elm St", Price: testCase.Expected}))
	}
}

func TestValidateBodyCountsCharactersAfterCleaning(t *testing.T) {
	t.Parallel()
	input := buildVisitorInput()
	input.FirstName, input.LastName = " "+strings.Repeat("李", 100)+" ", strings.Repeat("李", 101)

	err := validation.ValidateBody(&input)

	assert.Equal(t, map[string]string{"lastName": "too_long"}, requireFields(t, err))
}

func TestValidateBodyLeavesAPasswordAsTyped(t *testing.T) {
	t.Parallel()
	request := payload.LoginRequest{Email: " Dana@Example.com", Password: " Tr4ck\tLeads! "}

	require.NoError(t, validation.ValidateBody(&request))

	assert.Equal(t, payload.LoginRequest{Email: "dana@example.com", Password: " Tr4ck\tLeads! "}, request)
}

func TestCleanAnswersNamesTheInvalidAnswer(t *testing.T) {
	t.Parallel()
	questionID := uuid.NewString()

	for _, testCase := range []struct {
		answer       any
		expectedCode string
	}{
		{7.0, "invalid"},
		{map[string]any{}, "invalid"},
		{[]any{"Pool", true}, "invalid"},
		{strings.Repeat("é", validation.MaxAnswerLength+1), "too_long"},
		{make([]any, model.MaxQuestionCount+1), "too_many"},
	} {
		_, err := validation.CleanAnswers(model.Answers{questionID: testCase.answer})

		assert.Equal(t, map[string]string{"answers." + questionID: testCase.expectedCode}, requireFields(t, err))
	}
}

func TestCleanedTextIsStorableAndStable(t *testing.T) {
	t.Parallel()
	fragments := rapid.OneOf(rapid.String(), rapid.SampledFrom([]string{"\x00", "\xff", "\xed\xa0\x80", "\r", "\n", "\t", " ", "\u200b", "\u2028"}))
	rapid.Check(t, func(t *rapid.T) {
		text := strings.Join(rapid.SliceOf(fragments).Draw(t, "fragments"), "")

		for _, clean := range []func(string) string{validation.CleanLine, validation.CleanMultiline, validation.CleanEmail} {
			cleanedText := clean(text)
			assert.True(t, utf8.ValidString(cleanedText))
			assert.NotRegexp(t, `[\x00\r\t]`, cleanedText)
			assert.Equal(t, cleanedText, clean(cleanedText))
		}
		assert.NotContains(t, validation.CleanLine(text), "\n")
	})
}
