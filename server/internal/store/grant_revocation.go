package store

import (
	"context"
	"time"

	"doorbook/server/internal/model"
)

// CreateGrantRevocation schedules a revocation.
func (tx *Transaction) CreateGrantRevocation(ctx context.Context, revocation model.GrantRevocation) error {
	return wrapError("create grant revocation", tx.db.WithContext(ctx).Create(&revocation).Error)
}

// ClaimGrantRevocation postpones one due revocation to retryAt and returns it. It returns model.ErrNotFound when none is due.
func (s *Store) ClaimGrantRevocation(ctx context.Context, now, retryAt time.Time) (model.GrantRevocation, error) {
	var revocation model.GrantRevocation
	err := s.db.WithContext(ctx).Raw(`
		UPDATE grant_revocations SET next_attempt_at = ?
		WHERE id = (SELECT id FROM grant_revocations WHERE next_attempt_at <= ? LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING *`, retryAt, now).Take(&revocation).Error
	return revocation, wrapError("claim grant revocation", err)
}

// DeleteGrantRevocation removes a revocation from the schedule.
func (s *Store) DeleteGrantRevocation(ctx context.Context, revocation model.GrantRevocation) error {
	return wrapError("delete grant revocation", s.db.WithContext(ctx).Exec("DELETE FROM grant_revocations WHERE id = ?", revocation.ID).Error)
}
