package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
)

var errReopenExpired = model.NewError(model.KindConflict, "reopen_expired", "occurredAt must be earlier than endsAt + %s", model.EndGracePeriod)

// PutOpenHouse creates or replaces an open house.
func (s *Service) PutOpenHouse(ctx context.Context, agentID, openHouseID uuid.UUID, input payload.OpenHouseInput) (model.OpenHouse, error) {
	openHouse, err := writeRecord[model.OpenHouse](ctx, s, agentID, openHouseID, func(tx *store.Transaction) error {
		openHouse, err := getRecordOrDefault(ctx, tx, openHouseID, model.OpenHouse{
			Record:            model.Record{ID: openHouseID},
			PublicToken:       s.deriveLinkToken(agentID, openHouseID),
			ReportQuestionIDs: []uuid.UUID{},
		})
		if err != nil {
			return err
		}
		if _, err := store.GetRecord[model.Listing](ctx, tx.Store, agentID, input.ListingID); err != nil {
			return translateParentError(err)
		}
		if openHouse.QuestionSetID, err = resolveReference[model.QuestionSet](ctx, tx, input.QuestionSetID); err != nil {
			return err
		}
		if openHouse.TemplateID, err = resolveReference[model.EmailTemplate](ctx, tx, input.TemplateID); err != nil {
			return err
		}
		previousMonth := openHouse.Month()
		openHouse.ListingID, openHouse.Notice, openHouse.PhoneCountry = input.ListingID, input.Notice, input.PhoneCountry
		openHouse.StartsAt, openHouse.EndsAt, openHouse.TimeZone = input.StartsAt, input.EndsAt, input.TimeZone
		openHouse.SendDelayHours, openHouse.SkipsRepresentedVisitors = input.SendDelayHours, input.SkipsRepresentedVisitors
		if openHouse.Month() != previousMonth { // The previous month of a new open house is in the year 1.
			if err := s.checkOpenHouseLimit(ctx, tx, openHouse); err != nil {
				return err
			}
		}
		return s.saveOpenHouse(ctx, tx, &openHouse)
	})
	return openHouse.WithStatus(s.Now()), err
}

// StartOpenHouse records the first kiosk start.
func (s *Service) StartOpenHouse(ctx context.Context, agentID, openHouseID uuid.UUID, occurredAt time.Time) (model.OpenHouse, error) {
	return s.updateOpenHouse(ctx, agentID, openHouseID, func(_ *store.Transaction, openHouse *model.OpenHouse) error {
		if openHouse.StartedAt != nil {
			return errUnchanged
		}
		openHouse.StartedAt = new(s.clampTime(occurredAt))
		return nil
	})
}

// EndOpenHouse records the first manual end.
func (s *Service) EndOpenHouse(ctx context.Context, agentID, openHouseID uuid.UUID, occurredAt time.Time) (model.OpenHouse, error) {
	return s.updateOpenHouse(ctx, agentID, openHouseID, func(_ *store.Transaction, openHouse *model.OpenHouse) error {
		if openHouse.ManuallyEndedAt != nil {
			return errUnchanged
		}
		openHouse.ManuallyEndedAt = new(s.clampTime(occurredAt))
		return nil
	})
}

// ReopenOpenHouse undoes the manual end. The time of the tap decides, because it may have happened offline.
func (s *Service) ReopenOpenHouse(ctx context.Context, agentID, openHouseID uuid.UUID, occurredAt time.Time) (model.OpenHouse, error) {
	return s.updateOpenHouse(ctx, agentID, openHouseID, func(_ *store.Transaction, openHouse *model.OpenHouse) error {
		if !s.clampTime(occurredAt).Before(openHouse.EndsAt.Add(model.EndGracePeriod)) {
			return errReopenExpired
		}
		if openHouse.ManuallyEndedAt == nil {
			return errUnchanged
		}
		openHouse.ManuallyEndedAt = nil
		return nil
	})
}

// DeleteOpenHouse deletes an open house with its visitors and email messages.
func (s *Service) DeleteOpenHouse(ctx context.Context, agentID, openHouseID uuid.UUID, confirmedVisitorCount int) error {
	return s.runDeletion(ctx, agentID, func(tx *store.Transaction) error {
		openHouse, err := store.GetRecord[model.OpenHouse](ctx, tx.Store, agentID, openHouseID)
		if err != nil {
			return err
		}
		return deleteOpenHouses(ctx, tx, []model.OpenHouse{openHouse}, confirmedVisitorCount)
	})
}

// updateOpenHouse stores the changes that update makes to an existing open house.
func (s *Service) updateOpenHouse(ctx context.Context, agentID, openHouseID uuid.UUID, update func(*store.Transaction, *model.OpenHouse) error) (model.OpenHouse, error) {
	openHouse, err := writeRecord[model.OpenHouse](ctx, s, agentID, openHouseID, func(tx *store.Transaction) error {
		openHouse, err := store.GetRecord[model.OpenHouse](ctx, tx.Store, agentID, openHouseID)
		if err != nil {
			return err
		}
		if err := update(tx, &openHouse); err != nil {
			return err
		}
		return s.saveOpenHouse(ctx, tx, &openHouse)
	})
	return openHouse.WithStatus(s.Now()), err
}

// saveOpenHouse records or clears the end that the timestamps imply, and brings the follow-ups in line.
func (s *Service) saveOpenHouse(ctx context.Context, tx *store.Transaction, openHouse *model.OpenHouse) error {
	wasEnded := openHouse.EndedAt != nil
	if openHouse.StatusAt(s.Now()) == model.OpenHouseEnded {
		openHouse.EndedAt = new(openHouse.EndTime())
		if !wasEnded {
			openHouse.IsFollowUpEnabled = tx.Agent.IsPremium(s.Now())
		}
	} else {
		openHouse.EndedAt, openHouse.FollowUpRequestedAt, openHouse.IsFollowUpEnabled = nil, nil, false
	}
	if err := tx.WriteRecord(ctx, openHouse); err != nil {
		return err
	}
	if !wasEnded && openHouse.EndedAt == nil {
		return nil
	}
	return s.ReconcileFollowUps(ctx, tx, *openHouse)
}

// resolveReference returns nil for a record that is deleted or was never uploaded, so neither refuses the write.
// It returns model.ErrNotFound for another agent's record.
func resolveReference[T store.DeletableRecord](ctx context.Context, tx *store.Transaction, recordID *uuid.UUID) (*uuid.UUID, error) {
	if recordID == nil {
		return nil, nil
	}
	switch ownerID, err := store.GetOwnerID[T](ctx, tx.Store, *recordID); {
	case err != nil:
		return nil, ignoreMissing(err)
	case ownerID != tx.Agent.ID:
		return nil, model.ErrNotFound
	default:
		return recordID, nil
	}
}
