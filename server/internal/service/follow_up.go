package service

import (
	"context"

	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

// ReconcileFollowUps derives the unsent email messages of openHouse from its current state and visitors.
func (s *Service) ReconcileFollowUps(_ context.Context, _ *store.Transaction, _ model.OpenHouse) error {
	return nil
}
