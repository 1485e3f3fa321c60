package service

import (
	"context"

	"github.com/google/uuid"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

// DeleteAccount deletes the agent's rows and photo files, closes their streams and revokes their grants.
// Only a hash of agentID remains, so that their other devices learn of the deletion.
func (s *Service) DeleteAccount(ctx context.Context, agentID uuid.UUID, reauthenticationToken string) error {
	var storagePaths []string
	err := s.runWrite(ctx, agentID, func(tx *store.Transaction) (err error) {
		if err := s.consumeReauthentication(ctx, tx, reauthenticationToken); err != nil {
			return err
		}
		if err := s.unlinkIdentities(ctx, tx, func(model.Identity) bool { return true }); err != nil {
			return err
		}
		if err := tx.DeleteAttemptCounters(ctx, auth.HashToken(tx.Agent.Email)); err != nil {
			return err
		}
		storagePaths, err = tx.DeleteAgent(ctx, auth.HashToken(agentID.String()))
		storagePaths = append(storagePaths, model.ParseStoragePath(tx.Agent.PhotoURL))
		return err
	})
	if err != nil {
		return err
	}
	s.revokeGrantsInBackground(ctx)
	for _, storagePath := range storagePaths {
		s.discardPhotoFiles(storagePath)
	}
	return nil
}
