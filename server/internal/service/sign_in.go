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
		arrival, err := tx.CountNewVisitor(ctx, visitor.OpenHouseID, visitorID)
		if errors.Is(err, model.ErrNotFound) {
			return explainUncountedVisitor(ctx, tx, &visitor)
		}
		if err != nil {
			return err
		}
		if err := s.insertVisitor(ctx, tx, &visitor, arrival); err != nil {
			return err
		}
		if input.IsRestored || s.checkCRM(tx.Agent) != nil {
			return nil
		}
		return tx.ScheduleCRMDelivery(ctx, visitorID, s.Now())
	})
	return visitor.Redact(), err
}

// explainUncountedVisitor returns the reason why a sign-in is not inserted. For a repeat that is
// errUnchanged, and visitor becomes the stored record. A first sign-in saves these lookups.
func explainUncountedVisitor(ctx context.Context, tx *store.Transaction, visitor *model.Visitor) error {
	storedVisitor, err := store.GetRecord[model.Visitor](ctx, tx.Store, tx.Agent.ID, visitor.ID)
	if err == nil {
		*visitor = storedVisitor
		return errUnchanged
	}
	if !errors.Is(err, model.ErrNotFound) {
		return err
	}
	_, err = store.GetRecord[model.OpenHouse](ctx, tx.Store, tx.Agent.ID, visitor.OpenHouseID)
	if err != nil {
		return translateParentError(err)
	}
	return model.ErrNotFound // Another agent has the id.
}

func (s *Service) insertVisitor(ctx context.Context, tx *store.Transaction, visitor *model.Visitor, arrival store.VisitorArrival) error {
	visitor.IsLocked = !tx.Agent.IsPremium(s.Now()) && arrival.ReceivedVisitorCount > model.FreeVisitorLimit
	if err := tx.InsertRecord(ctx, visitor); err != nil {
		return err
	}
	if !arrival.IsOpenHouseEnded || visitor.Email == "" {
		return nil
	}
	_, err := s.reconcileByID(ctx, tx, visitor.OpenHouseID, reconciliation{recipient: visitor.Email})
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
