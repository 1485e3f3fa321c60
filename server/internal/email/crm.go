package email

import (
	"fmt"
	"regexp"
	"strings"

	"doorbook/server/internal/model"
)

const signInTimeLayout = "Jan 2, 2006, 3:04 PM MST"

// fieldNamePattern matches what a CRM's parser takes for the start of a field, even within a line.
var fieldNamePattern = regexp.MustCompile(`(?i)\b(name|e-?mail|phone|price|source|notes|address)\s*:+`)

// CRMLead is the content of the email that adds a visitor to an agent's CRM.
type CRMLead struct {
	Agent     model.Agent
	Visitor   model.Visitor
	OpenHouse model.OpenHouse
	Listing   model.Listing
	// Questions label the visitor's answers, and give their order.
	Questions []model.Question
}

type crmLeadView struct {
	Name    string
	Email   string
	Phone   string
	Price   string
	Address string
	Details []string
	// Notes is Details on one line.
	Notes string
}

// Render returns the lead as labeled lines in the text part and as Lead Metadata tags in the HTML part.
func (l CRMLead) Render() (Message, error) {
	view := crmLeadView{
		Name:    escapeFieldValue(l.Visitor.FirstName + " " + l.Visitor.LastName),
		Email:   l.Visitor.Email,
		Phone:   l.Visitor.PhoneE164,
		Address: escapeFieldValue(l.Listing.Address),
	}
	if l.Listing.Price != nil {
		view.Price = model.FormatPrice(*l.Listing.Price)
	}
	for _, detail := range l.listDetails() {
		view.Details = append(view.Details, escapeFieldValue(detail))
	}
	view.Notes = strings.Join(view.Details, " | ")
	message := Message{SenderName: productName, Recipient: l.Agent.CRMEmail, Subject: "New open house lead: " + view.Name}
	message, err := renderTemplates(message, "crm_lead", view)
	// A parser that decodes no entities would corrupt phone numbers and plus addresses.
	message.HTML = strings.ReplaceAll(message.HTML, "&#43;", "+")
	return message, err
}

func (l CRMLead) listDetails() []string {
	visitor := l.Visitor
	details := []string{fmt.Sprintf("Signed in at %s on %s", l.Listing.Address, visitor.CreatedAt.In(l.OpenHouse.Location()).Format(signInTimeLayout))}
	unlisted := make(map[string]bool, len(visitor.Answers))
	for questionID := range visitor.Answers {
		unlisted[questionID] = true
	}
	for _, question := range l.Questions {
		if questionID := question.ID.String(); unlisted[questionID] {
			details = append(details, question.Label+" - "+formatAnswer(visitor.Answers[questionID]))
			delete(unlisted, questionID)
		}
	}
	details = append(details, "Agreed to email - "+formatAnswer(visitor.HasConsent()))
	if visitor.Rating > 0 {
		details = append(details, fmt.Sprintf("Interest - %d of 5", visitor.Rating))
	}
	if visitor.Notes != "" {
		details = append(details, "Agent's note - "+visitor.Notes)
	}
	return details
}

func formatAnswer(answer any) string {
	switch value := answer.(type) {
	case bool:
		if value {
			return "Yes"
		}
		return "No"
	case []any:
		options := make([]string, len(value))
		for index, option := range value {
			options[index] = fmt.Sprint(option)
		}
		return strings.Join(options, ", ")
	default:
		return fmt.Sprint(value)
	}
}

// escapeFieldValue puts text on one line and replaces the colon after a field name, so it starts no field.
func escapeFieldValue(text string) string {
	return strings.Join(strings.Fields(fieldNamePattern.ReplaceAllString(strings.Join(strings.Fields(text), " "), "$1 - ")), " ")
}
