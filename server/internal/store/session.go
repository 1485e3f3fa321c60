package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
)

// CreateSession stores a new session.
func (s *Store) CreateSession(ctx context.Context, session *model.Session) error {
	return wrapError("create session", s.createExpiringRow(ctx, "sessions", session))
}

// HasSession reports whether sessionID has not been revoked.
func (s *Store) HasSession(ctx context.Context, sessionID uuid.UUID) (bool, error) {
	var exists bool
	err := s.db.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM sessions WHERE id = ?)", sessionID).Scan(&exists).Error
	return exists, wrapError("check session", err)
}

// RotateSession makes newHash the successor of usedHash, which may be the current or the previous token.
func (s *Store) RotateSession(ctx context.Context, usedHash, newHash string, now, expiresAt time.Time) (model.Session, error) {
	var session model.Session
	err := s.db.WithContext(ctx).Raw(`
		UPDATE sessions SET previous_token_hash = @used, refresh_token_hash = @new, expires_at = @expiresAt
		WHERE (refresh_token_hash = @used OR previous_token_hash = @used) AND expires_at > @now
		RETURNING *`,
		map[string]any{"used": usedHash, "new": newHash, "now": now, "expiresAt": expiresAt}).Take(&session).Error
	return session, wrapError("rotate session", err)
}

// DeleteSessionByToken revokes the session of tokenHash and returns it.
func (s *Store) DeleteSessionByToken(ctx context.Context, tokenHash string) (model.Session, error) {
	var session model.Session
	err := s.db.WithContext(ctx).
		Raw("DELETE FROM sessions WHERE refresh_token_hash = ? OR previous_token_hash = ? RETURNING *", tokenHash, tokenHash).
		Take(&session).Error
	return session, wrapError("delete session", err)
}

// DeleteOtherSessions revokes every session of the agent but keptSessionID, which may be uuid.Nil.
func (tx *Transaction) DeleteOtherSessions(ctx context.Context, keptSessionID uuid.UUID) error {
	err := tx.db.WithContext(ctx).Exec("DELETE FROM sessions WHERE agent_id = ? AND id <> ?", tx.Agent.ID, keptSessionID).Error
	return wrapError("delete sessions", err)
}
