package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"doorbook/server/internal/model"
)

// Transaction is a write to one agent's records. It holds the agent's row lock, and stamps every row
// that it writes with Agent.SyncVersion.
type Transaction struct {
	*Store
	Agent model.Agent
}

// RunAgentTransaction commits what write does, or rolls it back when write returns an error.
// It returns model.ErrNotFound when the agent does not exist.
func (s *Store) RunAgentTransaction(ctx context.Context, agentID uuid.UUID, write func(*Transaction) error) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx := &Transaction{Store: &Store{db: db}}
		// Lock the agent row first, so sync_version order equals commit order.
		err := db.Raw("UPDATE agents SET sync_version = sync_version + 1 WHERE id = ? RETURNING *", agentID).Take(&tx.Agent).Error
		if err != nil {
			return wrapError("lock agent", err)
		}
		return write(tx)
	})
}

// ClaimIdempotencyKey stores key, and reports whether this is its first use.
func (tx *Transaction) ClaimIdempotencyKey(ctx context.Context, key uuid.UUID, now time.Time) (bool, error) {
	result := tx.db.WithContext(ctx).Exec(
		"INSERT INTO idempotency_keys (agent_id, key, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING", tx.Agent.ID, key, now)
	return result.RowsAffected == 1, wrapError("claim idempotency key", result.Error)
}
