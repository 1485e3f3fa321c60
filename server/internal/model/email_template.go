package model

import "time"

// EmailTemplate is the text of a follow-up, with placeholders.
type EmailTemplate struct {
	Record
	Name      string    `json:"name,omitempty"`
	Subject   string    `json:"subject"`
	Body      string    `json:"body"`
	CreatedAt time.Time `json:"createdAt"`
}

// Collection names the record type in the sync feed.
func (EmailTemplate) Collection() Collection { return EmailTemplates }
