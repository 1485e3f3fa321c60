package validation

import (
	"unicode/utf8"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
)

// MaxAnswerLength limits a text answer, in characters.
const MaxAnswerLength = 2000

// CleanAnswers checks the shape and size of answers, and returns them cleaned and without empty ones.
func CleanAnswers(answers model.Answers) (model.Answers, error) {
	if len(answers) > model.MaxQuestionCount {
		return nil, model.NewFieldError("answers", "too_many", "answers must have at most %d entries, got %d", model.MaxQuestionCount, len(answers))
	}
	cleanedAnswers := model.Answers{}
	for key, answer := range answers {
		questionID, err := uuid.Parse(key)
		if err != nil {
			return nil, model.NewFieldError("answers", "invalid", "each key of answers must be a question id")
		}
		cleanedAnswer, err := cleanAnswer("answers."+questionID.String(), answer)
		if err != nil {
			return nil, err
		}
		if cleanedAnswer != nil {
			cleanedAnswers[questionID.String()] = cleanedAnswer
		}
	}
	return cleanedAnswers, nil
}

// cleanAnswer returns nil for an empty answer.
func cleanAnswer(field string, answer any) (any, error) {
	switch value := answer.(type) {
	case nil, bool:
		return value, nil
	case []any:
		return cleanChoices(field, value)
	default:
		return cleanAnswerText(field, value)
	}
}

func cleanChoices(field string, choices []any) (any, error) {
	if len(choices) > model.MaxQuestionCount {
		return nil, model.NewFieldError(field, "too_many", "%s must have at most %d choices, got %d", field, model.MaxQuestionCount, len(choices))
	}
	var cleanedChoices []any
	for _, choice := range choices {
		text, err := cleanAnswerText(field, choice)
		if err != nil {
			return nil, err
		}
		if text != nil {
			cleanedChoices = append(cleanedChoices, text)
		}
	}
	if len(cleanedChoices) == 0 {
		return nil, nil
	}
	return cleanedChoices, nil
}

func cleanAnswerText(field string, value any) (any, error) {
	text, ok := value.(string)
	if !ok {
		return nil, model.NewFieldError(field, "invalid", "%s must be a string, a boolean or a list of strings", field)
	}
	text = CleanMultiline(text)
	if length := utf8.RuneCountInString(text); length > MaxAnswerLength {
		return nil, model.NewFieldError(field, "too_long", "%s must have at most %d characters, got %d", field, MaxAnswerLength, length)
	}
	if text == "" {
		return nil, nil
	}
	return text, nil
}
