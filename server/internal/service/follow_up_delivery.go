package service

import (
	"context"
	"errors"

	"doorbook/server/internal/email"
	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

// prepareFollowUp renders a claimed follow-up. When the rules no longer allow it, it reconciles the
// address instead and returns nil.
func (s *Service) prepareFollowUp(ctx context.Context, delivery model.Delivery) (*outgoingEmail, error) {
	message, err := s.Store.GetEmailMessage(ctx, *delivery.EmailMessageID)
	if err != nil {
		return nil, err
	}
	followUp, err := s.loadFollowUp(ctx, message)
	if errors.Is(err, errFollowUpUnavailable) || model.IsMissing(err) {
		return nil, s.runWrite(ctx, delivery.AgentID, func(tx *store.Transaction) error {
			if err := tx.ReleaseDelivery(ctx, delivery, s.Now()); err != nil {
				return err
			}
			// The whole open house, because the visitor's new address may be held behind this message.
			_, err := s.reconcileByID(ctx, tx, message.OpenHouseID, reconciliation{})
			return err
		})
	}
	if err != nil {
		return nil, err
	}
	rendered, err := followUp.Render()
	rendered.ID, rendered.ReportID = model.GetFollowUpKey(message.OpenHouseID, message.Recipient), message.ID
	return &outgoingEmail{
		message: rendered,
		recordOutcome: func(ctx context.Context, tx *store.Transaction, outcome email.Outcome, isFinal bool) error {
			return s.recordFollowUpOutcome(ctx, tx, message, rendered, outcome, isFinal)
		},
	}, err
}

// loadFollowUp returns errFollowUpUnavailable when message may not be sent now.
func (s *Service) loadFollowUp(ctx context.Context, message model.EmailMessage) (email.FollowUp, error) {
	openHouse, err := store.GetRecord[model.OpenHouse](ctx, s.Store, message.AgentID, message.OpenHouseID)
	if err != nil {
		return email.FollowUp{}, err
	}
	visitor, err := store.GetRecord[model.Visitor](ctx, s.Store, message.AgentID, message.VisitorID)
	if err != nil {
		return email.FollowUp{}, err
	}
	rules, err := s.Store.GetFollowUpRules(ctx, openHouse, message.Recipient, s.Now())
	if err != nil {
		return email.FollowUp{}, err
	}
	if !rules.CanSend(message, visitor) {
		return email.FollowUp{}, errFollowUpUnavailable
	}

	followUp := email.FollowUp{Recipient: message.Recipient, FirstName: visitor.FirstName, TrackingID: message.ID}
	if followUp.Agent, err = s.Store.GetAgent(ctx, message.AgentID); err != nil {
		return followUp, err
	}
	if followUp.Template, err = store.GetRecord[model.EmailTemplate](ctx, s.Store, message.AgentID, *openHouse.TemplateID); err != nil {
		return followUp, err
	}
	if followUp.Listing, err = store.GetRecord[model.Listing](ctx, s.Store, message.AgentID, openHouse.ListingID); err != nil {
		return followUp, err
	}
	return s.completeFollowUp(ctx, followUp)
}

// completeFollowUp adds the cover photo and the footer to a follow-up that has its agent, listing and recipient.
func (s *Service) completeFollowUp(ctx context.Context, followUp email.FollowUp) (_ email.FollowUp, err error) {
	followUp.PublicURL, followUp.DefaultPostalAddress = s.Config.PublicURL, s.Config.MailPostalAddress
	if followUp.CoverPhoto, err = s.Store.FindCoverPhoto(ctx, followUp.Agent.ID, followUp.Listing.ID); err != nil {
		return followUp, err
	}
	followUp.UnsubscribeToken, err = s.Store.EnsureUnsubscribeToken(ctx, followUp.Agent.ID, followUp.Recipient)
	return followUp, err
}

func (s *Service) recordFollowUpOutcome(ctx context.Context, tx *store.Transaction, claimed model.EmailMessage, rendered email.Message, outcome email.Outcome, isFinal bool) error {
	err := s.updateEmailMessage(ctx, tx, claimed.ID, func(message *model.EmailMessage) {
		if isFinal {
			message.Subject = rendered.Subject
		}
		switch {
		case outcome == email.Accepted:
			message.ProviderID = s.Sender.FormatMessageID(rendered.ID)
			message.MarkSent(s.Now())
		case outcome == email.Bounced:
			message.MarkBounced(s.Now())
		case isFinal:
			message.MarkFailed()
		}
	})
	if model.IsMissing(err) && outcome != email.Accepted {
		// The visitor was deleted during an attempt that sent nothing, so the address still has no follow-up.
		if err := tx.DeleteErasedFollowUp(ctx, claimed.OpenHouseID, claimed.Recipient); err != nil {
			return err
		}
		_, err = s.reconcileByID(ctx, tx, claimed.OpenHouseID, reconciliation{recipient: claimed.Recipient})
	}
	if errors.Is(err, errUnchanged) {
		return nil // The delivery's new state must still be committed.
	}
	return err
}
