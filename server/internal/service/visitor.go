package service

import (
	"context"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
)

// PatchVisitor changes the fields that patch contains. A locked visitor cannot be changed or moved.
func (s *Service) PatchVisitor(ctx context.Context, agentID, visitorID uuid.UUID, patch payload.VisitorPatch) (model.Visitor, error) {
	visitor, err := writeRecord[model.Visitor](ctx, s, agentID, visitorID, func(tx *store.Transaction) error {
		visitor, err := store.GetRecord[model.Visitor](ctx, tx.Store, agentID, visitorID)
		if err != nil {
			return err
		}
		if visitor.IsLocked {
			return model.ErrPremiumRequired
		}
		affectedOpenHouseIDs := []uuid.UUID{visitor.OpenHouseID}
		if patch.OpenHouseID != nil && *patch.OpenHouseID != visitor.OpenHouseID {
			if err := tx.CountMovedVisitor(ctx, *patch.OpenHouseID); err != nil {
				return translateParentError(err)
			}
			affectedOpenHouseIDs = append(affectedOpenHouseIDs, *patch.OpenHouseID)
		}
		s.applyVisitorPatch(&visitor, patch)
		if err := tx.UpdateRecord(ctx, &visitor); err != nil {
			return err
		}
		for _, openHouseID := range affectedOpenHouseIDs {
			if _, err := s.reconcileByID(ctx, tx, openHouseID, reconciliation{}); err != nil {
				return err
			}
		}
		return nil
	})
	return visitor.Redact(), err
}

// DeleteVisitor deletes a visitor with their email history.
func (s *Service) DeleteVisitor(ctx context.Context, agentID, visitorID uuid.UUID) error {
	return s.runDeletion(ctx, agentID, func(tx *store.Transaction) error {
		visitor, err := store.GetRecord[model.Visitor](ctx, tx.Store, agentID, visitorID)
		if err != nil {
			return err
		}
		if err := store.DeleteRecord[model.Visitor](ctx, tx, visitorID); err != nil {
			return err
		}
		_, err = s.reconcileByID(ctx, tx, visitor.OpenHouseID, reconciliation{})
		return err
	})
}

func (s *Service) applyVisitorPatch(visitor *model.Visitor, patch payload.VisitorPatch) {
	payload.ApplyOptional(&visitor.OpenHouseID, patch.OpenHouseID)
	payload.ApplyOptional(&visitor.FirstName, patch.FirstName)
	payload.ApplyOptional(&visitor.LastName, patch.LastName)
	payload.ApplyOptional(&visitor.IsFollowUpSkipped, patch.IsFollowUpSkipped)
	payload.ApplyNullable(&visitor.Email, patch.Email)
	payload.ApplyNullable(&visitor.PhoneE164, patch.PhoneE164)
	payload.ApplyNullable(&visitor.Rating, patch.Rating)
	payload.ApplyNullable(&visitor.Notes, patch.Notes)

	if patch.Consent == nil || *patch.Consent == visitor.HasConsent() {
		return
	}
	visitor.Consent, visitor.ConsentText, visitor.ConsentSource, visitor.ConsentedAt = patch.Consent, "", "", nil
	if *patch.Consent {
		visitor.ConsentSource, visitor.ConsentedAt = model.ConsentInPerson, new(s.Now())
	}
}
