package store

import (
	"context"
	"time"
)

// AttemptKey identifies one counter of an email address.
type AttemptKey struct {
	EmailHash string
	ScopeHash string
}

// IncrementAttemptCount returns the new count. An expired counter starts again, and lasts until expiresAt.
func (s *Store) IncrementAttemptCount(ctx context.Context, key AttemptKey, now, expiresAt time.Time) (int, error) {
	var attemptCount int
	err := s.db.WithContext(ctx).Raw(`
		INSERT INTO attempt_counters AS counter VALUES (@email, @scope, 1, @expiresAt)
		ON CONFLICT (email_hash, scope_hash) DO UPDATE SET
			attempt_count = CASE WHEN counter.expires_at > @now THEN counter.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE excluded.expires_at END
		RETURNING attempt_count`,
		map[string]any{"email": key.EmailHash, "scope": key.ScopeHash, "now": now, "expiresAt": expiresAt}).Scan(&attemptCount).Error
	if err == nil {
		err = s.deleteExpiredRows(ctx, "attempt_counters")
	}
	return attemptCount, wrapError("increment attempt count", err)
}

// GetAttemptCount returns 0 for a missing or expired counter.
func (s *Store) GetAttemptCount(ctx context.Context, key AttemptKey, now time.Time) (int, error) {
	var attemptCount int
	err := s.db.WithContext(ctx).
		Raw("SELECT attempt_count FROM attempt_counters WHERE email_hash = ? AND scope_hash = ? AND expires_at > ?", key.EmailHash, key.ScopeHash, now).
		Scan(&attemptCount).Error
	return attemptCount, wrapError("get attempt count", err)
}

// DeleteAttemptCounters deletes every counter of an email address.
func (s *Store) DeleteAttemptCounters(ctx context.Context, emailHash string) error {
	return wrapError("delete attempt counters", s.db.WithContext(ctx).Exec("DELETE FROM attempt_counters WHERE email_hash = ?", emailHash).Error)
}
