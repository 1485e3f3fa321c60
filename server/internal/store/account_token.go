package store

import (
	"context"
	"time"

	"doorbook/server/internal/model"
)

// CreateAccountToken stores a new token.
func (s *Store) CreateAccountToken(ctx context.Context, token model.AccountToken) error {
	return wrapError("create account token", s.createExpiringRow(ctx, "account_tokens", &token))
}

// GetAccountToken returns model.ErrNotFound when the token is unknown, used or expired.
func (s *Store) GetAccountToken(ctx context.Context, purpose model.TokenPurpose, tokenHash string, now time.Time) (model.AccountToken, error) {
	var token model.AccountToken
	err := s.db.WithContext(ctx).Where("token_hash = ? AND purpose = ? AND expires_at > ?", tokenHash, purpose, now).Take(&token).Error
	return token, wrapError("get account token", err)
}

// ConsumeAccountToken deletes the agent's token. It returns model.ErrNotFound when the token is unknown, used or expired.
func (tx *Transaction) ConsumeAccountToken(ctx context.Context, purpose model.TokenPurpose, tokenHash string, now time.Time) error {
	result := tx.db.WithContext(ctx).Exec(
		"DELETE FROM account_tokens WHERE token_hash = ? AND agent_id = ? AND purpose = ? AND expires_at > ?", tokenHash, tx.Agent.ID, purpose, now)
	return wrapError("consume account token", requireAffectedRow(result))
}

// DeleteAccountTokens revokes the agent's unused tokens of the given purposes.
func (tx *Transaction) DeleteAccountTokens(ctx context.Context, purposes ...model.TokenPurpose) error {
	err := tx.db.WithContext(ctx).Exec("DELETE FROM account_tokens WHERE agent_id = ? AND purpose IN ?", tx.Agent.ID, purposes).Error
	return wrapError("delete account tokens", err)
}
