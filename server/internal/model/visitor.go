package model

import (
	"time"

	"github.com/google/uuid"
)

// The sources of a sign-in.
const (
	SourceKiosk  = "kiosk"
	SourceQR     = "qr"
	SourceManual = "manual"
)

// The ways in which consent is given.
const (
	ConsentByForm   = "form"
	ConsentInPerson = "in_person"
)

// Answers maps a question id to a string, a boolean or a list of strings ([]any).
type Answers map[string]any

// Visitor is one sign-in. Rating is 0 until the agent sets it. Consent is nil only after Redact.
type Visitor struct {
	Record
	OpenHouseID       uuid.UUID  `json:"openHouseId"`
	FirstName         string     `json:"firstName"`
	LastName          string     `json:"lastName,omitempty"`
	Email             string     `json:"email,omitempty"`
	PhoneE164         string     `json:"phoneE164,omitempty"`
	Answers           Answers    `json:"answers,omitzero" gorm:"serializer:json"`
	Consent           *bool      `json:"consent,omitempty"`
	ConsentText       string     `json:"consentText,omitempty"`
	ConsentSource     string     `json:"consentSource,omitempty"`
	ConsentedAt       *time.Time `json:"consentedAt,omitempty"`
	NoticeText        string     `json:"noticeText,omitempty"`
	Source            string     `json:"source,omitempty"`
	Rating            int        `json:"rating,omitempty"`
	Notes             string     `json:"notes,omitempty"`
	IsFollowUpSkipped bool       `json:"isFollowUpSkipped,omitempty"`
	IsLocked          bool       `json:"isLocked"`
	CreatedAt         time.Time  `json:"createdAt"`
	ReceivedAt        time.Time  `json:"-"`
}

// Collection names the record type in the sync feed.
func (Visitor) Collection() Collection { return Visitors }

// HasConsent reports whether the visitor agreed to email.
func (v Visitor) HasConsent() bool {
	return v.Consent != nil && *v.Consent
}

// Redact returns what the agent may see: of a locked visitor, only the open house, first name and time.
func (v Visitor) Redact() Visitor {
	if !v.IsLocked {
		return v
	}
	return Visitor{Record: v.Record, OpenHouseID: v.OpenHouseID, FirstName: v.FirstName, IsLocked: true, CreatedAt: v.CreatedAt}
}
