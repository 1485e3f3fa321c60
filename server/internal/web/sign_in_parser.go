package web

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
	"doorbook/server/internal/validation"
)

const (
	maxNameLength     = 100
	maxEmailLength    = 254
	answerFieldPrefix = "answers."
	revisionBytes     = 8
)

// fieldErrors maps the name of a form field to the message that the visitor reads.
type fieldErrors map[string]string

// signInSubmission is a parsed visitor form. Input is complete, but for CreatedAt, when Errors is empty.
type signInSubmission struct {
	VisitorID uuid.UUID
	Input     payload.VisitorInput
	Errors    fieldErrors
}

func parseSignInForm(values url.Values, target store.SignInTarget) signInSubmission {
	messages := fieldErrors{}
	input := payload.VisitorInput{
		OpenHouseID: target.ID,
		FirstName:   parseName(values, "firstName", "first name", messages),
		LastName:    parseName(values, "lastName", "last name", messages),
		Answers:     parseAnswers(values, target.Questions, messages),
		Consent:     hasConsent(values),
		ConsentText: target.ConsentText(),
		NoticeText:  target.Notice,
		Source:      model.SourceQR,
	}
	input.Email, input.PhoneE164 = parseContact(values, target.PhoneCountry, messages)
	// The stored notice and consent wording must be the ones that the visitor saw.
	if isOutdated(values.Get("wordingRevision"), getWordingRevision(target)) {
		messages["wording"] = "This wording has just changed. Please read it, then tap Sign in again."
	}
	return signInSubmission{VisitorID: deriveVisitorID(values.Get("id"), input), Input: input, Errors: messages}
}

func parseName(values url.Values, field, label string, messages fieldErrors) string {
	name := validation.CleanLine(values.Get(field))
	if name == "" {
		messages[field] = "Please enter your " + label + "."
	}
	checkLength(name, maxNameLength, field, messages)
	return name
}

func parseContact(values url.Values, defaultCountry string, messages fieldErrors) (email, phoneE164 string) {
	email = validation.CleanEmail(values.Get("email"))
	phone := validation.CleanLine(values.Get("phone"))
	switch {
	case email == "" && phone == "":
		messages["email"] = "Please enter an email or a phone number."
	case email != "" && !validation.IsEmail(email):
		messages["email"] = "Please enter an email like name@example.com."
	}
	checkLength(email, maxEmailLength, "email", messages)
	if phone == "" {
		return email, ""
	}
	phoneE164, isValid := parsePhone(phone, chooseCountry(values.Get("phoneCountry"), defaultCountry))
	if !isValid {
		messages["phone"] = "Please check this number and its country."
	}
	return email, phoneE164
}

func hasConsent(values url.Values) bool {
	return slices.Contains([]string{"on", "true"}, values.Get("consent"))
}

func checkLength(text string, maxLength int, field string, messages fieldErrors) {
	if utf8.RuneCountInString(text) > maxLength {
		messages[field] = "Please use at most " + model.FormatCount(maxLength) + " characters."
	}
}

// deriveVisitorID gives a repeated submit the same id, and gives another person a different id even
// when the Back button has restored the same formID.
func deriveVisitorID(formID string, input payload.VisitorInput) uuid.UUID {
	identity := strings.Join([]string{formID, input.FirstName, input.LastName, input.Email, input.PhoneE164}, "\n")
	return uuid.NewSHA1(input.OpenHouseID, []byte(strings.ToLower(identity)))
}

func getQuestionsRevision(questions []model.Question) string {
	return hashRevision(fmt.Sprint(questions))
}

func getWordingRevision(target store.SignInTarget) string {
	return hashRevision(target.ConsentText() + "\n" + target.Notice)
}

func hashRevision(content string) string {
	digest := sha256.Sum256([]byte(content))
	return hex.EncodeToString(digest[:revisionBytes])
}

// isOutdated treats a form that names no revision as current.
func isOutdated(submittedRevision, currentRevision string) bool {
	return submittedRevision != "" && submittedRevision != currentRevision
}
