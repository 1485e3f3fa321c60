package model

import "github.com/google/uuid"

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
	visitorsByID := map[uuid.UUID]Visitor{}
	firstVisitors, eligibleVisitors := map[string]Visitor{}, map[string]Visitor{}
	for _, visitor := range state.Visitors {
		visitorsByID[visitor.ID] = visitor
		if _, exists := firstVisitors[visitor.Email]; !exists && !visitor.IsLocked {
			firstVisitors[visitor.Email] = visitor
		}
		if _, exists := eligibleVisitors[visitor.Email]; !exists && r.IsEligible(visitor) {
			eligibleVisitors[visitor.Email] = visitor
		}
	}

	var changes FollowUpChanges
	dispatchedVisitorIDs := map[uuid.UUID]bool{}
	for _, message := range state.Messages {
		visitor, isEligible := eligibleVisitors[message.Recipient]
		delete(eligibleVisitors, message.Recipient)
		isInFlight := state.InFlightIDs[message.ID]
		isRetry := isRequested && isEligible && message.Status == EmailFailed
		switch {
		case isInFlight || (message.Status != EmailQueued && !isRetry):
			dispatchedVisitorIDs[message.VisitorID] = true
			if visitorsByID[message.VisitorID].Email != message.Recipient {
				changes.detach(message, firstVisitors)
			}
		case isEligible:
			changes.schedule(r, message, visitor, isRequested)
		default:
			changes.DeletedIDs = append(changes.DeletedIDs, message.ID)
		}
	}

	for recipient, visitor := range eligibleVisitors {
		if state.ErasedKeys[GetFollowUpKey(r.OpenHouse.ID, recipient)] {
			continue
		}
		changes.schedule(r, EmailMessage{
			Record:       Record{ID: uuid.New()},
			OpenHouseID:  r.OpenHouse.ID,
			Recipient:    recipient,
			IsCorrection: dispatchedVisitorIDs[visitor.ID],
		}, visitor, isRequested)
	}
	return changes
}

func (c *FollowUpChanges) schedule(rules FollowUpRules, stored EmailMessage, visitor Visitor, isRequested bool) {
	message := stored
	message.Status = EmailQueued
	if isRequested {
		message.RequestedAt = &rules.Now
	}
	message = rules.Schedule(message, visitor)
	if isRequested || message.VisitorID != stored.VisitorID || message.IsHeld != stored.IsHeld || !message.DueAt.Equal(stored.DueAt) {
		c.Scheduled = append(c.Scheduled, message)
	}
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
