package service

import (
	"cmp"
	"context"
	"errors"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
	"doorbook/server/internal/validation"
)

// PutVisitor stores a sign-in once and returns the redacted visitor. A repeat changes nothing.
// The visitor has already left, so neither the open house's status, its questions nor the plan refuses it.
func (s *Service) PutVisitor(ctx context.Context, agentID, visitorID uuid.UUID, input payload.VisitorInput) (model.Visitor, error) {
	visitor, err := s.buildVisitor(visitorID, input)
	if err != nil {
		return model.Visitor{}, err
	}
	// The visitor id is the idempotency key of a sign-in.
	ctx = context.WithValue(ctx, idempotencyKeyContextKey{}, nil)
	err = s.runWrite(ctx, agentID, func(tx *store.Transaction) error {
		storedVisitor, err := store.GetRecord[model.Visitor](ctx, tx.Store, agentID, visitorID)
		if err == nil {
			visitor = storedVisitor
			return errUnchanged
		}
		if !errors.Is(err, model.ErrNotFound) {
			return err
		}
		if err := s.insertVisitor(ctx, tx, &visitor); err != nil {
			return err
		}
		if input.IsRestored || s.checkCRM(tx.Agent) != nil {
			return nil
		}
		return tx.ScheduleCRMDelivery(ctx, visitorID, s.Now())
	})
	return visitor.Redact(), err
}

func (s *Service) insertVisitor(ctx context.Context, tx *store.Transaction, visitor *model.Visitor) error {
	openHouse, err := tx.CountVisitorArrival(ctx, visitor.OpenHouseID)
	if err != nil {
		return translateParentError(err)
	}
	visitor.IsLocked = !tx.Agent.IsPremium(s.Now()) && openHouse.ReceivedVisitorCount > model.FreeVisitorLimit
	if err := tx.InsertRecord(ctx, visitor); err != nil {
		return err
	}
	if openHouse.EndedAt == nil || visitor.Email == "" {
		return nil
	}
	_, err = s.reconcile(ctx, tx, openHouse, reconciliation{recipient: visitor.Email})
	return err
}

func (s *Service) buildVisitor(visitorID uuid.UUID, input payload.VisitorInput) (model.Visitor, error) {
	answers, err := validation.CleanAnswers(input.Answers)
	if err != nil {
		return model.Visitor{}, err
	}
	visitor := model.Visitor{
		Record:      model.Record{ID: visitorID},
		OpenHouseID: input.OpenHouseID,
		FirstName:   input.FirstName,
		LastName:    input.LastName,
		Email:       input.Email,
		PhoneE164:   input.PhoneE164,
		Answers:     answers,
		Consent:     new(input.Consent),
		NoticeText:  input.NoticeText,
		Source:      cmp.Or(input.Source, model.SourceKiosk),
		CreatedAt:   s.clampTime(input.CreatedAt),
		ReceivedAt:  s.Now(),
	}
	if input.Consent {
		visitor.ConsentText, visitor.ConsentedAt, visitor.ConsentSource = input.ConsentText, new(visitor.CreatedAt), model.ConsentByForm
		if visitor.Source == model.SourceManual {
			visitor.ConsentSource = model.ConsentInPerson
		}
	}
	return visitor, nil
}
