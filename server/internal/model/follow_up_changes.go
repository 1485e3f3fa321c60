package model

import (
	"slices"

	"github.com/google/uuid"
)

// FollowUpState is what is stored about the follow-ups of an open house, or about one address in it.
type FollowUpState struct {
	// Visitors are in order of receipt.
	Visitors []Visitor
	Messages []EmailMessage
	// InFlightIDs are the messages that a worker is sending.
	InFlightIDs map[uuid.UUID]bool
	// ErasedKeys are the follow-ups that went out to a visitor who was deleted since.
	ErasedKeys map[uuid.UUID]bool
}

// FollowUpChanges are the writes that bring a FollowUpState in line with the rules.
type FollowUpChanges struct {
	// Scheduled are the queued messages that are new or have another due time, hold or visitor.
	Scheduled []EmailMessage
	// Reassigned are the dispatched messages that have another visitor.
	Reassigned []EmailMessage
	DeletedIDs []uuid.UUID
	ErasedKeys []uuid.UUID
}

// DeriveChanges compares state with the rules. isRequested makes every unsent message in state due now.
func (r FollowUpRules) DeriveChanges(state FollowUpState, isRequested bool) FollowUpChanges {
	addressesByVisitor, firstVisitors, eligibleVisitors := r.indexVisitors(state.Visitors)

	var changes FollowUpChanges
	unsentMessages := map[string]EmailMessage{}
	// wasEmailed tells, for a visitor whose message has left the queue, whether a follow-up went to them.
	wasEmailed := map[uuid.UUID]bool{}
	for _, message := range state.Messages {
		_, isEligible := eligibleVisitors[message.Recipient]
		isRetry := isRequested && isEligible && message.Status == EmailFailed
		switch {
		case state.InFlightIDs[message.ID] || (message.Status != EmailQueued && !isRetry):
			delete(eligibleVisitors, message.Recipient)
			wasEmailed[message.VisitorID] = true
			if addressesByVisitor[message.VisitorID] != message.Recipient {
				changes.detach(message, firstVisitors)
			}
		case isEligible:
			unsentMessages[message.Recipient] = message
		default:
			wasEmailed[message.VisitorID] = wasEmailed[message.VisitorID] || message.IsCorrection
			changes.DeletedIDs = append(changes.DeletedIDs, message.ID)
		}
	}

	for recipient, visitor := range eligibleVisitors {
		if state.ErasedKeys[GetFollowUpKey(r.OpenHouse.ID, recipient)] {
			continue
		}
		stored, exists := unsentMessages[recipient]
		message := stored
		if !exists {
			message = EmailMessage{Record: Record{ID: uuid.New()}, OpenHouseID: r.OpenHouse.ID, Recipient: recipient}
		}
		// A stored message can lose the mark, when the attempt to the previous address sent nothing.
		if isCorrection, isKnown := wasEmailed[visitor.ID]; isKnown && (!exists || !isCorrection) {
			message.IsCorrection = isCorrection
		}
		if isRequested {
			message.RequestedAt = &r.Now
		}
		message.Status = EmailQueued
		if message = r.Schedule(message, visitor); isRequested || !hasSameSchedule(message, stored) {
			changes.Scheduled = append(changes.Scheduled, message)
		}
	}
	return changes
}

// indexVisitors maps each visitor to their address, and each address to its first unlocked and first eligible visitor.
func (r FollowUpRules) indexVisitors(visitors []Visitor) (addresses map[uuid.UUID]string, first, eligible map[string]Visitor) {
	addresses, first, eligible = map[uuid.UUID]string{}, map[string]Visitor{}, map[string]Visitor{}
	for _, visitor := range slices.Backward(visitors) {
		addresses[visitor.ID] = visitor.Email
		if !visitor.IsLocked {
			first[visitor.Email] = visitor
		}
		if r.IsEligible(visitor) {
			eligible[visitor.Email] = visitor
		}
	}
	return addresses, first, eligible
}

func hasSameSchedule(a, b EmailMessage) bool {
	return a.VisitorID == b.VisitorID && a.IsHeld == b.IsHeld && a.IsCorrection == b.IsCorrection && a.DueAt.Equal(b.DueAt)
}

// detach handles a dispatched message whose visitor was corrected, moved or deleted. It passes to another
// visitor with the address; else it stays in its visitor's history, or is erased with that visitor.
func (c *FollowUpChanges) detach(message EmailMessage, visitorsByAddress map[string]Visitor) {
	if visitor, exists := visitorsByAddress[message.Recipient]; exists {
		message.VisitorID = visitor.ID
		c.Reassigned = append(c.Reassigned, message)
		return
	}
	if message.VisitorID != uuid.Nil {
		return
	}
	c.DeletedIDs = append(c.DeletedIDs, message.ID)
	if message.Status != EmailFailed {
		c.ErasedKeys = append(c.ErasedKeys, GetFollowUpKey(message.OpenHouseID, message.Recipient))
	}
}
