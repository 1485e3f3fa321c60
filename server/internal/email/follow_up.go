package email

import (
	"cmp"
	netmail "net/mail"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
)

var paragraphBreakPattern = regexp.MustCompile(`\n\s*\n`)

// FollowUp is the content of an agent's email to a visitor.
type FollowUp struct {
	Agent      model.Agent
	Listing    model.Listing
	CoverPhoto *model.Photo
	Template   model.EmailTemplate
	Recipient  string
	FirstName  string
	// TrackingID is the email message's id. The zero value omits the pixel and the click redirect.
	TrackingID           uuid.UUID
	UnsubscribeToken     string
	PublicURL            string
	DefaultPostalAddress string
}

type followUpView struct {
	Agent   model.Agent
	Listing model.Listing
	Subject string
	Body    string
	// Paragraphs holds the lines of each paragraph of Body.
	Paragraphs     [][]string
	Phone          string
	PostalAddress  string
	CoverURL       string
	PortraitURL    string
	PageURL        string
	PixelURL       string
	UnsubscribeURL string
}

// Render returns the follow-up as a message without ids.
func (f FollowUp) Render() (Message, error) {
	view := f.buildView()
	return renderTemplates(Message{
		SenderName:     f.Agent.Name + " via " + productName,
		ReplyTo:        &netmail.Address{Name: f.Agent.Name, Address: f.Agent.ContactEmail()},
		Recipient:      f.Recipient,
		Subject:        view.Subject,
		UnsubscribeURL: view.UnsubscribeURL,
	}, "follow_up", view)
}

func (f FollowUp) buildView() followUpView {
	values := PlaceholderValues{FirstName: f.FirstName, Address: f.Listing.Address, AgentName: f.Agent.Name}
	view := followUpView{
		Agent:          f.Agent,
		Listing:        f.Listing,
		Subject:        ExpandPlaceholders(f.Template.Subject, values),
		Body:           ExpandPlaceholders(f.Template.Body, values),
		Phone:          model.FormatPhone(f.Agent.PhoneE164),
		PostalAddress:  cmp.Or(f.Agent.OfficeAddress, f.DefaultPostalAddress),
		UnsubscribeURL: f.PublicURL + "/u/" + f.UnsubscribeToken,
	}
	for _, paragraph := range paragraphBreakPattern.Split(view.Body, -1) {
		view.Paragraphs = append(view.Paragraphs, strings.Split(paragraph, "\n"))
	}
	if f.CoverPhoto != nil {
		view.CoverURL = f.PublicURL + f.CoverPhoto.URLPath(model.PhotoMedium)
	}
	if f.Agent.PhotoURL != "" {
		view.PortraitURL = f.PublicURL + f.Agent.PhotoURL
	}
	pagePath := "/p/" + f.Listing.PageSlug
	if f.TrackingID != uuid.Nil {
		pagePath, view.PixelURL = "/c/"+f.TrackingID.String(), f.PublicURL+"/t/"+f.TrackingID.String()+".gif"
	}
	if f.Listing.PagePublished {
		view.PageURL = f.PublicURL + pagePath
	}
	return view
}
