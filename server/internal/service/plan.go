package service

import (
	"context"
	"time"

	"doorbook/server/internal/store"
)

// GrantPremium gives the agent with the address email Premium until expiresAt.
func (s *Service) GrantPremium(ctx context.Context, email string, expiresAt time.Time) error {
	agent, err := s.Store.GetAgentByEmail(ctx, email)
	if err != nil {
		return err
	}
	_, err = s.updateAgent(ctx, agent.ID, func(tx *store.Transaction) error {
		tx.Agent.SubscriptionProductID = ""
		return s.setPremiumExpiry(ctx, tx, expiresAt)
	})
	return err
}

// setPremiumExpiry changes tx.Agent, which the caller stores, and unlocks the visitors on an upgrade.
func (s *Service) setPremiumExpiry(ctx context.Context, tx *store.Transaction, expiresAt time.Time) error {
	tx.Agent.PremiumExpiresAt = &expiresAt
	if !tx.Agent.IsPremium(s.Now()) {
		return nil
	}
	return tx.UnlockVisitors(ctx)
}
