package web

import (
	"maps"
	"net/url"
	"slices"
	"strings"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/validation"
)

// yesNoAnswers maps the values of a yes/no field to the stored answers.
var yesNoAnswers = map[string]bool{"true": true, "false": false}

// parseAnswers checks the answers against questions. When the agent has edited the questions since the
// form was rendered, it keeps what the visitor answered and requires nothing more.
func parseAnswers(values url.Values, questions []model.Question, messages fieldErrors) model.Answers {
	isFormOutdated := isOutdated(values.Get("questionsRevision"), getQuestionsRevision(questions))
	if isFormOutdated {
		questions = slices.Concat(questions, inferRemovedQuestions(values, questions))
	}

	answers := model.Answers{}
	for _, question := range questions {
		field := answerFieldPrefix + question.ID.String()
		texts := cleanAnswerTexts(values[field])
		switch {
		case len(texts) == 0:
			if question.Required && !isFormOutdated {
				messages[field] = "Please answer this question."
			}
		case !isFormOutdated && !areValidChoices(question, texts):
			messages[field] = "Please choose from the options shown."
		case len(answers) < model.MaxQuestionCount:
			for _, text := range texts {
				checkLength(text, validation.MaxAnswerLength, field, messages)
			}
			answers[question.ID.String()] = convertAnswer(question.Type, texts)
		}
	}
	return answers
}

// cleanAnswerTexts returns the distinct non-empty texts, up to the number that a question can offer.
func cleanAnswerTexts(rawTexts []string) []string {
	var texts []string
	for _, rawText := range rawTexts[:min(len(rawTexts), model.MaxQuestionCount)] {
		if text := validation.CleanMultiline(rawText); text != "" && !slices.Contains(texts, text) {
			texts = append(texts, text)
		}
	}
	return texts
}

func areValidChoices(question model.Question, texts []string) bool {
	if question.Type != model.QuestionMulti && len(texts) > 1 {
		return false
	}
	switch question.Type {
	case model.QuestionText:
		return true
	case model.QuestionYesNo:
		_, isValid := yesNoAnswers[texts[0]]
		return isValid
	default:
		return !slices.ContainsFunc(texts, func(text string) bool { return !slices.Contains(question.Options, text) })
	}
}

func convertAnswer(questionType string, texts []string) any {
	if questionType == model.QuestionMulti || len(texts) > 1 {
		choices := make([]any, len(texts))
		for index, text := range texts {
			choices[index] = text
		}
		return choices
	}
	if answer, isYesNo := yesNoAnswers[texts[0]]; isYesNo && questionType == model.QuestionYesNo {
		return answer
	}
	return texts[0]
}

// inferRemovedQuestions returns a question for each answer field that currentQuestions lacks. They are
// typed yes/no, for which convertAnswer takes the shape of the answer from the submitted values.
func inferRemovedQuestions(values url.Values, currentQuestions []model.Question) []model.Question {
	var removedQuestions []model.Question
	for _, field := range slices.Sorted(maps.Keys(values)) {
		idText, isAnswer := strings.CutPrefix(field, answerFieldPrefix)
		questionID, err := uuid.Parse(idText)
		isCurrent := slices.ContainsFunc(currentQuestions, func(question model.Question) bool { return question.ID == questionID })
		if isAnswer && err == nil && !isCurrent {
			removedQuestions = append(removedQuestions, model.Question{ID: questionID, Type: model.QuestionYesNo})
		}
	}
	return removedQuestions
}
