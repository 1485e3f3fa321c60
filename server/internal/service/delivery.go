package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"doorbook/server/internal/email"
	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

const (
	// outcomeTimeout limits the write that records an attempt, with its retries.
	outcomeTimeout       = 15 * time.Second
	outcomeRetryInterval = 500 * time.Millisecond
)

// outgoingEmail is the content of a claimed delivery.
type outgoingEmail struct {
	message email.Message
	// recordOutcome stores the result of the attempt. isFinal is false when the delivery will be retried.
	recordOutcome func(ctx context.Context, tx *store.Transaction, outcome email.Outcome, isFinal bool) error
}

// AttemptDelivery claims a due delivery, sends it and records the outcome. It does nothing when another
// worker holds the lease. After an error the lease expires, and the delivery is due again.
func (s *Service) AttemptDelivery(ctx context.Context, deliveryID uuid.UUID) error {
	now := s.Now()
	delivery, err := s.Store.ClaimDelivery(ctx, deliveryID, now, now.Add(s.Sender.MaxSendDuration()+outcomeTimeout))
	if err != nil {
		return ignoreMissing(err)
	}
	prepare := s.prepareFollowUp
	if delivery.VisitorID != nil {
		prepare = s.prepareCRMLead
	}
	outgoing, err := prepare(ctx, delivery)
	if err != nil || outgoing == nil {
		return ignoreMissing(err)
	}

	sendErr := s.Sender.Send(ctx, outgoing.message)
	if sendErr != nil {
		s.Logger.Warn("email was not accepted", "attemptCount", delivery.AttemptCount, "error", sendErr)
	}
	// An acceptance must be recorded during a shutdown or a short database outage too, or the email repeats.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), outcomeTimeout)
	defer cancel()
	for {
		err := ignoreMissing(s.recordDeliveryOutcome(ctx, delivery, outgoing, email.GetOutcome(sendErr)))
		if err == nil || sendErr != nil {
			return err
		}
		select {
		case <-ctx.Done():
			return err
		case <-time.After(outcomeRetryInterval):
		}
	}
}

func (s *Service) recordDeliveryOutcome(ctx context.Context, delivery model.Delivery, outgoing *outgoingEmail, outcome email.Outcome) error {
	retryAt, canRetry := delivery.GetRetryTime(s.Now())
	isFinal := outcome != email.Deferred || !canRetry
	return s.runWrite(ctx, delivery.AgentID, func(tx *store.Transaction) error {
		var err error
		if isFinal {
			err = tx.DeleteDelivery(ctx, delivery.ID)
		} else {
			err = tx.ReleaseDelivery(ctx, delivery, retryAt)
		}
		if err != nil {
			return err
		}
		return outgoing.recordOutcome(ctx, tx, outcome, isFinal)
	})
}

// ignoreMissing drops the error of background work whose record was deleted meanwhile.
func ignoreMissing(err error) error {
	if model.IsMissing(err) {
		return nil
	}
	return err
}
