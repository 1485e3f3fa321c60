package service

import (
	"context"
	"errors"
	"time"

	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

const (
	endBatchSize           = 500
	idempotencyKeyLifetime = 90 * 24 * time.Hour
)

// RecordAutomaticEnds records the end of the open houses that nobody ended by hand.
func (s *Service) RecordAutomaticEnds(ctx context.Context) error {
	records, err := s.Store.ListOpenHousesToEnd(ctx, s.Now(), endBatchSize)
	for _, record := range records {
		_, endErr := s.updateOpenHouse(ctx, record.AgentID, record.ID, func(_ *store.Transaction, openHouse *model.OpenHouse) error {
			if openHouse.EndedAt != nil {
				return errUnchanged
			}
			return nil
		})
		err = errors.Join(err, ignoreMissing(endErr))
	}
	return err
}

// RemoveOrphanedMessages erases the history of deleted visitors from the open houses that they had been moved out of.
func (s *Service) RemoveOrphanedMessages(ctx context.Context) error {
	records, err := s.Store.ListOpenHousesWithOrphanedMessages(ctx)
	if err != nil {
		return err
	}
	return s.reconcileOpenHouses(ctx, records)
}

// PruneIdempotencyKeys deletes the keys that are older than a session can be.
func (s *Service) PruneIdempotencyKeys(ctx context.Context) error {
	return s.Store.DeleteIdempotencyKeys(ctx, s.Now().Add(-idempotencyKeyLifetime))
}

// ResetSync starts a new epoch after a database restore. The restored rows do not show which emails went
// out since the backup, so every follow-up that is due and every pending CRM lead waits for the agent.
func (s *Service) ResetSync(ctx context.Context) error {
	if err := s.Store.ResetSyncState(ctx, model.GenerateShortToken(), s.Now()); err != nil {
		return err
	}
	records, err := s.Store.ListOpenHousesWithQueuedMessages(ctx)
	if err != nil {
		return err
	}
	return s.reconcileOpenHouses(ctx, records)
}

func (s *Service) reconcileOpenHouses(ctx context.Context, records []model.Record) (err error) {
	for _, record := range records {
		err = errors.Join(err, ignoreMissing(s.runWrite(ctx, record.AgentID, func(tx *store.Transaction) error {
			_, err := s.reconcileByID(ctx, tx, record.ID, reconciliation{})
			return err
		})))
	}
	return err
}
