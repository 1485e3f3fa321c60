package service

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

const (
	revocationRetryInterval = 15 * time.Minute
	revocationRetryPeriod   = 7 * 24 * time.Hour
)

// RevokeDueGrants makes one attempt at each due revocation. A failed one is due again after revocationRetryInterval.
func (s *Service) RevokeDueGrants(ctx context.Context) (err error) {
	for now := s.Now(); ; {
		revocation, claimErr := s.Store.ClaimGrantRevocation(ctx, now, s.Now().Add(revocationRetryInterval))
		if claimErr != nil {
			return errors.Join(err, ignoreMissing(claimErr))
		}
		revokeErr := s.revokeGrant(ctx, revocation)
		err = errors.Join(err, revokeErr)
		if revokeErr == nil || !now.Before(revocation.ExpiresAt) {
			err = errors.Join(err, s.Store.DeleteGrantRevocation(ctx, revocation))
		}
	}
}

func (s *Service) revokeGrant(ctx context.Context, revocation model.GrantRevocation) error {
	provider, isConfigured := s.IdentityProviders[revocation.Provider]
	if !isConfigured {
		return fmt.Errorf("revoke grant: provider %s is not configured", revocation.Provider)
	}
	return provider.RevokeGrant(ctx, revocation.GrantToken)
}

// scheduleRevocation does nothing for an identity without a grant.
func (s *Service) scheduleRevocation(ctx context.Context, tx *store.Transaction, identity model.Identity) error {
	if identity.GrantToken == "" {
		return nil
	}
	return tx.CreateGrantRevocation(ctx, model.GrantRevocation{
		ID:            uuid.New(),
		Provider:      identity.Provider,
		GrantToken:    identity.GrantToken,
		NextAttemptAt: s.Now(),
		ExpiresAt:     s.Now().Add(revocationRetryPeriod),
	})
}

// revokeGrantsInBackground makes the first attempt after a commit, so a provider's outage blocks no deletion.
func (s *Service) revokeGrantsInBackground(ctx context.Context) {
	s.runInBackground(ctx, "revoke grants", s.RevokeDueGrants)
}
