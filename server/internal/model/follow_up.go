package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

const (
	// lateVisitorDelay leaves time for the corrections that follow a sign-in in a device's outbox.
	lateVisitorDelay = 30 * time.Second
	maxOverdue       = 72 * time.Hour
)

// GetFollowUpKey identifies the follow-up to recipient for an open house without revealing the address.
func GetFollowUpKey(openHouseID uuid.UUID, recipient string) uuid.UUID {
	return uuid.NewSHA1(openHouseID, []byte(recipient))
}

// FollowUpRules decides who gets the follow-up of an open house, and when.
type FollowUpRules struct {
	OpenHouse OpenHouse
	// SkipQuestionIDs are the questions whose answer "yes" excludes a visitor.
	SkipQuestionIDs []string
	// SuppressedAddresses need only cover the visitors that the rules are applied to.
	SuppressedAddresses map[string]bool
	// ResetAt is the time of the last reset-sync.
	ResetAt *time.Time
	Now     time.Time
}

// IsEligible reports whether visitor qualifies their address for the follow-up.
func (r FollowUpRules) IsEligible(visitor Visitor) bool {
	openHouse := r.OpenHouse
	if openHouse.EndedAt == nil || openHouse.TemplateID == nil || !openHouse.IsFollowUpEnabled || openHouse.IsFollowUpCancelled {
		return false
	}
	isRepresented := slices.ContainsFunc(r.SkipQuestionIDs, func(questionID string) bool { return visitor.Answers[questionID] == true })
	return visitor.OpenHouseID == openHouse.ID && visitor.Email != "" && visitor.HasConsent() &&
		!visitor.IsFollowUpSkipped && !visitor.IsLocked && !isRepresented && !r.SuppressedAddresses[visitor.Email]
}

// Schedule returns the queued message with the visitor, due time and hold that the eligible visitor implies.
func (r FollowUpRules) Schedule(message EmailMessage, visitor Visitor) EmailMessage {
	message.VisitorID = visitor.ID
	if requestedAt := message.RequestedAt; requestedAt != nil {
		message.DueAt = *requestedAt
		message.IsHeld = r.isOverdue(*requestedAt) || (r.ResetAt != nil && requestedAt.Before(*r.ResetAt))
		return message
	}

	scheduledAt := r.OpenHouse.EndedAt.Add(time.Duration(r.OpenHouse.SendDelayHours) * time.Hour)
	if r.OpenHouse.FollowUpRequestedAt != nil {
		scheduledAt = *r.OpenHouse.FollowUpRequestedAt
	}
	message.DueAt = scheduledAt
	if earliest := visitor.ReceivedAt.Add(lateVisitorDelay); visitor.ReceivedAt.After(*r.OpenHouse.EndedAt) && earliest.After(scheduledAt) {
		message.DueAt = earliest
	}
	message.IsHeld = message.IsCorrection || r.isOverdue(scheduledAt) || (r.ResetAt != nil && !scheduledAt.After(*r.ResetAt))
	return message
}

// CanSend reports whether the queued message may go to visitor now.
func (r FollowUpRules) CanSend(message EmailMessage, visitor Visitor) bool {
	if !r.IsEligible(visitor) || visitor.Email != message.Recipient {
		return false
	}
	scheduled := r.Schedule(message, visitor)
	return !scheduled.IsHeld && !scheduled.DueAt.After(r.Now)
}

func (r FollowUpRules) isOverdue(scheduledAt time.Time) bool {
	return r.Now.Sub(scheduledAt) > maxOverdue
}
