package web

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
	"doorbook/server/internal/validation"
)

// FuzzParseSignInForm checks that whatever the form accepts is also a valid body of PUT /visitors/:id.
func FuzzParseSignInForm(f *testing.F) {
	const (
		identity    = "id=1&firstName=Maya&lastName=Okafor"
		fieldPrefix = "&answers.00000000-0000-4000-8000-00000000000"
	)
	target := store.SignInTarget{OpenHouse: model.OpenHouse{Record: model.Record{ID: uuid.New()}}, AgentName: "Dana"}
	for suffix, questionType := range map[string]string{"1": model.QuestionText, "2": model.QuestionYesNo, "3": model.QuestionSingle, "4": model.QuestionMulti} {
		questionID := uuid.MustParse("00000000-0000-4000-8000-00000000000" + suffix)
		target.Questions = append(target.Questions, model.Question{ID: questionID, Type: questionType, Options: []string{"A", "B"}})
	}
	for _, seed := range []string{
		"",
		identity + "&email=maya@example.com&consent=on",
		identity + "&phoneCountry=DE&phone=030+1234567",
		identity + "&phoneCountry=%00&phone=tel:5125550147%3Bphone-context=",
		identity + "&phone=%3Bphone-context=%2B1%3Btel:5",
		identity + "%00%ff%ed%a0%80&phone=%2B442079460958+ext.+2",
		identity + "&email=a@b.co" + fieldPrefix + "1=%00x" + fieldPrefix + "2=true" + fieldPrefix + "4=A" + fieldPrefix + "4=A",
		identity + "&email=a@b.co&questionsRevision=0" + fieldPrefix + "3=C" + fieldPrefix + "9=x" + fieldPrefix + "9=y&answers.x=1",
	} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, body string) {
		values, _ := url.ParseQuery(body) // The pairs that do parse are still input.
		submission := parseSignInForm(values, target)
		require.Equal(t, submission, parseSignInForm(values, target))
		if len(submission.Errors) > 0 {
			return
		}
		input := submission.Input
		input.CreatedAt = time.Date(2027, time.January, 10, 0, 0, 0, 0, time.UTC)
		require.NotEmpty(t, input.Email+input.PhoneE164)
		require.NoError(t, validation.ValidateBody(&input))
		cleanedAnswers, err := validation.CleanAnswers(input.Answers)
		require.NoError(t, err)
		require.Equal(t, input.Answers, cleanedAnswers)
	})
}
