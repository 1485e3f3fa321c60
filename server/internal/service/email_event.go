package service

import (
	"context"

	"github.com/google/uuid"

	"doorbook/server/internal/email"
	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

// RecordPixelFetch records an open, or a delivery when userAgent is a mail provider's prefetch.
func (s *Service) RecordPixelFetch(ctx context.Context, messageID uuid.UUID, userAgent string) error {
	return s.recordEmailEvent(ctx, messageID, func(message *model.EmailMessage) {
		if email.IsPrefetch(userAgent) {
			message.MarkDelivered(s.Now())
		} else {
			message.MarkOpened(s.Now())
		}
	})
}

// RecordEmailClick records a click on the property page link.
func (s *Service) RecordEmailClick(ctx context.Context, messageID uuid.UUID) error {
	return s.recordEmailEvent(ctx, messageID, func(message *model.EmailMessage) { message.MarkClicked(s.Now()) })
}

// RecordDeliveryReport applies a delivery status notification.
func (s *Service) RecordDeliveryReport(ctx context.Context, report email.Report) error {
	return s.recordEmailEvent(ctx, report.ID, func(message *model.EmailMessage) {
		if report.IsFailure {
			message.MarkBounced(s.Now())
		} else {
			message.MarkDelivered(s.Now())
		}
	})
}

// Unsubscribe suppresses the token's address for its agent, and notes it on the last message sent there.
func (s *Service) Unsubscribe(ctx context.Context, token model.UnsubscribeToken) error {
	return s.runWrite(ctx, token.AgentID, func(tx *store.Transaction) error {
		messages, err := s.suppressAddress(ctx, tx, token.Email, model.SuppressionUnsubscribed)
		if err != nil || len(messages) == 0 || messages[0].SentAt == nil || messages[0].UnsubscribedAt != nil {
			return err
		}
		messages[0].UnsubscribedAt = new(s.Now())
		return tx.UpdateRecord(ctx, &messages[0])
	})
}

// recordEmailEvent applies an event that proves that the message was sent. An unknown messageID is no error.
func (s *Service) recordEmailEvent(ctx context.Context, messageID uuid.UUID, apply func(*model.EmailMessage)) error {
	message, err := s.Store.GetEmailMessage(ctx, messageID)
	if err != nil {
		return ignoreMissing(err)
	}
	return ignoreMissing(s.runWrite(ctx, message.AgentID, func(tx *store.Transaction) error {
		// The event can precede the record of the acceptance, and then it prevents a repeat.
		if err := tx.DeleteDelivery(ctx, messageID); err != nil {
			return err
		}
		return s.updateEmailMessage(ctx, tx, messageID, func(message *model.EmailMessage) {
			if message.IsUnsent() {
				message.MarkSent(s.Now())
			}
			apply(message)
		})
	}))
}

// updateEmailMessage stores what update changes, or returns errUnchanged. A bounce suppresses the address.
func (s *Service) updateEmailMessage(ctx context.Context, tx *store.Transaction, messageID uuid.UUID, update func(*model.EmailMessage)) error {
	stored, err := tx.GetEmailMessage(ctx, messageID)
	if err != nil {
		return err
	}
	message := stored
	update(&message)
	if message == stored {
		return errUnchanged
	}
	if err := tx.UpdateRecord(ctx, &message); err != nil {
		return err
	}
	if message.Status == model.EmailBounced && stored.Status != model.EmailBounced {
		_, err = s.suppressAddress(ctx, tx, message.Recipient, model.SuppressionBounced)
	}
	return err
}

// suppressAddress removes the queued messages to address. It returns the messages that it found, most recently sent first.
func (s *Service) suppressAddress(ctx context.Context, tx *store.Transaction, address, reason string) ([]model.EmailMessage, error) {
	if err := tx.SuppressAddress(ctx, address, reason); err != nil {
		return nil, err
	}
	messages, err := tx.ListEmailMessagesByRecipient(ctx, tx.Agent.ID, address)
	if err != nil {
		return nil, err
	}
	for _, message := range messages {
		if message.Status != model.EmailQueued {
			continue
		}
		if _, err := s.reconcileByID(ctx, tx, message.OpenHouseID, reconciliation{recipient: address}); err != nil {
			return nil, err
		}
	}
	return messages, nil
}
