package web

import (
	"cmp"
	"context"
	"net/url"
	"slices"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

// openHousePage holds what every page about one open house shows.
type openHousePage struct {
	OpenHouse model.OpenHouse
	Listing   store.ListingPreview
	Agent     model.Agent
	Timing    string
}

type signInFormPage struct {
	openHousePage
	FormID            string
	QuestionsRevision string
	WordingRevision   string
	WordingError      string
	FirstName         formField
	LastName          formField
	Email             formField
	Phone             formField
	PhoneCountry      string
	Countries         []country
	Questions         []questionField
	HasConsent        bool
	HasErrors         bool
}

type formField struct {
	Name  string
	Value string
	Error string
	// IsFocused marks the first field that has an error.
	IsFocused bool
}

type questionField struct {
	formField
	Question model.Question
	Choices  []choice
}

type choice struct {
	Value     string
	Label     string
	IsChecked bool
}

func (h *Handler) loadOpenHousePage(ctx context.Context, openHouse model.OpenHouse) (openHousePage, error) {
	previews, err := h.store.GetListingPreviews(ctx, openHouse.AgentID, openHouse.ListingID)
	if err != nil {
		return openHousePage{}, err
	}
	agent, err := h.store.GetAgent(ctx, openHouse.AgentID)
	now := h.now()
	return openHousePage{
		OpenHouse: openHouse.WithStatus(now),
		Listing:   previews[openHouse.ListingID],
		Agent:     agent,
		Timing:    describeTiming(openHouse, now),
	}, err
}

// buildSignInFormPage fills the form with values as they were typed. Both maps are nil for a blank form.
func buildSignInFormPage(base openHousePage, target store.SignInTarget, values url.Values, messages fieldErrors) signInFormPage {
	hasFocusedField := false
	buildField := func(name string) formField {
		field := formField{Name: name, Value: values.Get(name), Error: messages[name]}
		field.IsFocused = field.Error != "" && !hasFocusedField
		hasFocusedField = hasFocusedField || field.IsFocused
		return field
	}
	page := signInFormPage{
		openHousePage:     base,
		FormID:            cmp.Or(values.Get("id"), uuid.NewString()),
		QuestionsRevision: getQuestionsRevision(target.Questions),
		WordingRevision:   getWordingRevision(target),
		WordingError:      messages["wording"],
		FirstName:         buildField("firstName"),
		LastName:          buildField("lastName"),
		Email:             buildField("email"),
		Phone:             buildField("phone"),
		PhoneCountry:      chooseCountry(values.Get("phoneCountry"), target.PhoneCountry),
		Countries:         listCountries(),
		HasConsent:        hasConsent(values),
		HasErrors:         len(messages) > 0,
	}
	for _, question := range target.Questions {
		field := buildField(answerFieldPrefix + question.ID.String())
		page.Questions = append(page.Questions, questionField{field, question, buildChoices(question, values[field.Name])})
	}
	return page
}

func buildChoices(question model.Question, checkedValues []string) []choice {
	var choices []choice
	addChoice := func(value, label string) {
		choices = append(choices, choice{Value: value, Label: label, IsChecked: slices.Contains(checkedValues, value)})
	}
	if question.Type == model.QuestionYesNo {
		addChoice("true", "Yes")
		addChoice("false", "No")
		return choices
	}
	for _, option := range question.Options {
		addChoice(option, option)
	}
	return choices
}
