package service

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

// deleteRecord deletes a record after prepare has checked or removed what depends on it. A repeat succeeds.
func deleteRecord[T store.DeletableRecord](ctx context.Context, s *Service, agentID, recordID uuid.UUID, prepare func(*store.Transaction, T) error) error {
	return s.runDeletion(ctx, agentID, func(tx *store.Transaction) error {
		record, err := store.GetRecord[T](ctx, tx.Store, agentID, recordID)
		if err != nil {
			return err
		}
		if err := prepare(tx, record); err != nil {
			return err
		}
		return store.DeleteRecord[T](ctx, tx, recordID)
	})
}

// runDeletion is runWrite for a write that returns model.ErrDeleted when it is repeated.
func (s *Service) runDeletion(ctx context.Context, agentID uuid.UUID, write func(*store.Transaction) error) error {
	if err := s.runWrite(ctx, agentID, write); !errors.Is(err, model.ErrDeleted) {
		return err
	}
	return nil
}

// deleteOpenHouses deletes openHouses with their visitors and email messages. It refuses when they
// hold more visitors than the agent agreed to delete.
func deleteOpenHouses(ctx context.Context, tx *store.Transaction, openHouses []model.OpenHouse, confirmedVisitorCount int) error {
	var openHouseIDs []uuid.UUID
	for _, openHouse := range openHouses {
		openHouseIDs = append(openHouseIDs, openHouse.ID)
		if openHouse.ReceivedVisitorCount > 0 {
			tx.Agent.DeletedOpenHouseMonths = append(tx.Agent.DeletedOpenHouseMonths, openHouse.Month())
		}
	}
	visitorCount, err := tx.CountOpenHouseVisitors(ctx, openHouseIDs)
	if err != nil {
		return err
	}
	if visitorCount > max(confirmedVisitorCount, 0) {
		return model.NewError(model.KindConflict, "has_new_visitors", "visitorCount must be at least %d, got %d", visitorCount, confirmedVisitorCount)
	}
	if err := tx.DeleteOpenHouses(ctx, openHouseIDs); err != nil {
		return err
	}
	return tx.UpdateAgent(ctx)
}

// updateOpenHouses applies update to each open house that matches the non-zero fields of filter.
func (s *Service) updateOpenHouses(ctx context.Context, tx *store.Transaction, filter model.OpenHouse, update func(*model.OpenHouse)) error {
	openHouses, err := tx.ListMatchingOpenHouses(ctx, filter)
	if err != nil {
		return err
	}
	for _, openHouse := range openHouses {
		update(&openHouse)
		if err := s.saveOpenHouse(ctx, tx, &openHouse); err != nil {
			return err
		}
	}
	return nil
}
