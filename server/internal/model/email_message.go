package model

import (
	"cmp"
	"slices"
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

// The reasons for a suppression.
const (
	SuppressionUnsubscribed = "unsubscribed"
	SuppressionBounced      = "bounced"
)

// openDebounceInterval merges the repeated pixel fetches that one open causes.
const openDebounceInterval = 2 * time.Second

// emailStatusOrder is the only direction in which an event moves a status.
var emailStatusOrder = []string{EmailQueued, EmailFailed, EmailSent, EmailDelivered, EmailOpened, EmailBounced}

// EmailMessage is the follow-up to one address for one open house.
type EmailMessage struct {
	Record
	OpenHouseID uuid.UUID `json:"openHouseId"`
	// VisitorID is uuid.Nil after the visitor's deletion. Only a reconciliation writes it.
	VisitorID  uuid.UUID `json:"visitorId" gorm:"<-:create"`
	Recipient  string    `json:"recipient"`
	Subject    string    `json:"subject,omitempty"`
	ProviderID string    `json:"providerId,omitempty"`
	Status     string    `json:"status"`
	DueAt      time.Time `json:"dueAt"`
	IsHeld     bool      `json:"isHeld"`
	// IsCorrection means that the visitor's follow-up already went to a previous address.
	IsCorrection bool `json:"-"`
	// RequestedAt is when the agent last asked for this message to be sent now.
	RequestedAt    *time.Time `json:"-"`
	OpenCount      int        `json:"openCount"`
	SentAt         *time.Time `json:"sentAt,omitempty"`
	DeliveredAt    *time.Time `json:"deliveredAt,omitempty"`
	FirstOpenedAt  *time.Time `json:"firstOpenedAt,omitempty"`
	LastOpenedAt   *time.Time `json:"-"`
	ClickedAt      *time.Time `json:"clickedAt,omitempty"`
	BouncedAt      *time.Time `json:"bouncedAt,omitempty"`
	UnsubscribedAt *time.Time `json:"unsubscribedAt,omitempty"`
}

// Collection names the record type in the sync feed.
func (EmailMessage) Collection() Collection { return EmailMessages }

// IsUnsent reports whether the message is queued or has failed.
func (m EmailMessage) IsUnsent() bool {
	return m.Status == EmailQueued || m.Status == EmailFailed
}

// MarkSent records the relay's acceptance.
func (m *EmailMessage) MarkSent(now time.Time) {
	m.SentAt = cmp.Or(m.SentAt, &now)
	m.advanceStatus(EmailSent)
}

// MarkFailed records that the message will not be retried.
func (m *EmailMessage) MarkFailed() {
	m.advanceStatus(EmailFailed)
}

// MarkDelivered records a success report or a mail provider's prefetch.
func (m *EmailMessage) MarkDelivered(now time.Time) {
	if m.advanceStatus(EmailDelivered) {
		m.DeliveredAt = &now
	}
}

// MarkOpened counts one open, unless the message bounced or the last counted open is within 2 s.
func (m *EmailMessage) MarkOpened(now time.Time) {
	if m.Status == EmailBounced || (m.LastOpenedAt != nil && now.Sub(*m.LastOpenedAt) <= openDebounceInterval) {
		return
	}
	m.advanceStatus(EmailOpened)
	m.OpenCount++
	m.FirstOpenedAt, m.LastOpenedAt = cmp.Or(m.FirstOpenedAt, &now), &now
}

// MarkClicked records the first click. It counts as the open of a mail app that blocks the pixel.
func (m *EmailMessage) MarkClicked(now time.Time) {
	m.ClickedAt = cmp.Or(m.ClickedAt, &now)
	if m.OpenCount == 0 {
		m.MarkOpened(now)
	}
}

// MarkBounced records that the address does not accept mail.
func (m *EmailMessage) MarkBounced(now time.Time) {
	if m.advanceStatus(EmailBounced) {
		m.BouncedAt = &now
	}
}

func (m *EmailMessage) advanceStatus(status string) (isChanged bool) {
	if slices.Index(emailStatusOrder, status) <= slices.Index(emailStatusOrder, m.Status) {
		return false
	}
	m.Status, m.IsHeld = status, false
	return true
}

// Suppression is an address that an agent may no longer email.
type Suppression struct {
	Record
	Email     string    `json:"email"`
	Reason    string    `json:"reason"`
	CreatedAt time.Time `json:"createdAt"`
}

// UnsubscribeToken is the secret in the unsubscribe link of every email from one agent to one address.
type UnsubscribeToken struct {
	Token   string
	AgentID uuid.UUID
	Email   string
}
