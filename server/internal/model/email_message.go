package model

import (
	"time"

	"github.com/google/uuid"
)

// The email message statuses.
const (
	EmailQueued    = "queued"
	EmailSent      = "sent"
	EmailDelivered = "delivered"
	EmailOpened    = "opened"
	EmailBounced   = "bounced"
	EmailFailed    = "failed"
)

// EmailMessage is the follow-up to one address for one open house.
type EmailMessage struct {
	Record
	OpenHouseID    uuid.UUID  `json:"openHouseId"`
	VisitorID      uuid.UUID  `json:"visitorId"`
	Recipient      string     `json:"recipient"`
	Subject        string     `json:"subject,omitempty"`
	ProviderID     string     `json:"providerId,omitempty"`
	Status         string     `json:"status"`
	DueAt          time.Time  `json:"dueAt"`
	IsHeld         bool       `json:"isHeld"`
	OpenCount      int        `json:"openCount"`
	SentAt         *time.Time `json:"sentAt,omitempty"`
	DeliveredAt    *time.Time `json:"deliveredAt,omitempty"`
	FirstOpenedAt  *time.Time `json:"firstOpenedAt,omitempty"`
	ClickedAt      *time.Time `json:"clickedAt,omitempty"`
	BouncedAt      *time.Time `json:"bouncedAt,omitempty"`
	UnsubscribedAt *time.Time `json:"unsubscribedAt,omitempty"`
}

// Collection names the record type in the sync feed.
func (EmailMessage) Collection() Collection { return EmailMessages }

// Suppression is an address that an agent may no longer email.
type Suppression struct {
	Record
	Email     string    `json:"email"`
	Reason    string    `json:"reason"`
	CreatedAt time.Time `json:"createdAt"`
}
