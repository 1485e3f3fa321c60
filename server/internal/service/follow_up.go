package service

import (
	"context"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
)

var (
	errOpenHouseNotEnded   = model.NewError(model.KindConflict, "open_house_not_ended", "the open house has not ended")
	errTemplateMissing     = model.NewError(model.KindConflict, "template_missing", "the open house has no templateId")
	errFollowUpUnavailable = model.NewError(model.KindConflict, "follow_up_unavailable", "the visitor's address has no unsent follow-up")
)

// reconciliation selects the follow-ups that reconcile covers.
type reconciliation struct {
	// recipient limits the work to one address when it is not empty.
	recipient string
	// isRequested makes the unsent follow-ups due now, including held and failed ones.
	isRequested bool
}

// ReconcileFollowUps derives the unsent email messages of openHouse from its current state and visitors.
func (s *Service) ReconcileFollowUps(ctx context.Context, tx *store.Transaction, openHouse model.OpenHouse) error {
	_, err := s.reconcile(ctx, tx, openHouse, reconciliation{})
	return err
}

func (s *Service) reconcile(ctx context.Context, tx *store.Transaction, openHouse model.OpenHouse, scope reconciliation) (model.FollowUpChanges, error) {
	now := s.Now()
	rules, err := tx.GetFollowUpRules(ctx, openHouse, scope.recipient, now)
	if err != nil {
		return model.FollowUpChanges{}, err
	}
	state, err := tx.LockFollowUpState(ctx, openHouse.ID, scope.recipient, now)
	if err != nil {
		return model.FollowUpChanges{}, err
	}
	changes := rules.DeriveChanges(state, scope.isRequested)
	return changes, tx.ApplyFollowUpChanges(ctx, openHouse.ID, changes)
}

func (s *Service) reconcileByID(ctx context.Context, tx *store.Transaction, openHouseID uuid.UUID, scope reconciliation) (model.FollowUpChanges, error) {
	openHouse, err := store.GetRecord[model.OpenHouse](ctx, tx.Store, tx.Agent.ID, openHouseID)
	if err != nil {
		return model.FollowUpChanges{}, err
	}
	return s.reconcile(ctx, tx, openHouse, scope)
}

// PatchOpenHouse cancels or resumes the unsent follow-ups.
func (s *Service) PatchOpenHouse(ctx context.Context, agentID, openHouseID uuid.UUID, patch payload.OpenHousePatch) (model.OpenHouse, error) {
	return s.updateOpenHouse(ctx, agentID, openHouseID, func(_ *store.Transaction, openHouse *model.OpenHouse) error {
		if openHouse.IsFollowUpCancelled == patch.IsFollowUpCancelled {
			return errUnchanged
		}
		openHouse.IsFollowUpCancelled = patch.IsFollowUpCancelled
		return nil
	})
}

// SendFollowUps makes the unsent follow-ups of an ended open house due now.
func (s *Service) SendFollowUps(ctx context.Context, agentID, openHouseID uuid.UUID) (model.OpenHouse, error) {
	return s.updateOpenHouse(ctx, agentID, openHouseID, func(tx *store.Transaction, openHouse *model.OpenHouse) error {
		now := s.Now()
		switch {
		case !tx.Agent.IsPremium(now):
			return model.ErrPremiumRequired
		case openHouse.StatusAt(now) != model.OpenHouseEnded:
			return errOpenHouseNotEnded
		case openHouse.TemplateID == nil:
			return errTemplateMissing
		}
		openHouse.EndedAt, openHouse.FollowUpRequestedAt = new(openHouse.EndTime()), &now
		openHouse.IsFollowUpEnabled, openHouse.IsFollowUpCancelled = true, false
		_, err := s.reconcile(ctx, tx, *openHouse, reconciliation{isRequested: true})
		return err
	})
}

// SendVisitorFollowUp makes the unsent follow-up to the visitor's current address due now.
func (s *Service) SendVisitorFollowUp(ctx context.Context, agentID, visitorID uuid.UUID) (model.Visitor, error) {
	visitor, err := writeRecord[model.Visitor](ctx, s, agentID, visitorID, func(tx *store.Transaction) error {
		visitor, err := s.getPremiumVisitor(ctx, tx, visitorID)
		if err != nil {
			return err
		}
		if visitor.Email == "" {
			return errFollowUpUnavailable
		}
		changes, err := s.reconcileByID(ctx, tx, visitor.OpenHouseID, reconciliation{recipient: visitor.Email, isRequested: true})
		if err == nil && len(changes.Scheduled) == 0 {
			return errFollowUpUnavailable
		}
		return err
	})
	return visitor.Redact(), err
}

// getPremiumVisitor returns the visitor for an operation that requires Premium.
func (s *Service) getPremiumVisitor(ctx context.Context, tx *store.Transaction, visitorID uuid.UUID) (model.Visitor, error) {
	visitor, err := store.GetRecord[model.Visitor](ctx, tx.Store, tx.Agent.ID, visitorID)
	if err == nil && !tx.Agent.IsPremium(s.Now()) {
		return model.Visitor{}, model.ErrPremiumRequired
	}
	return visitor, err
}
