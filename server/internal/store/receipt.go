package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"doorbook/server/internal/model"
)

// InsertReceipt stores receipt for the agent, unless its transaction is already stored for any agent.
func (tx *Transaction) InsertReceipt(ctx context.Context, receipt model.Receipt) (isInserted bool, err error) {
	receipt.AgentID = tx.Agent.ID
	result := tx.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&receipt)
	return result.RowsAffected == 1, wrapError("insert receipt", result.Error)
}

// ListReceipts returns the agent's receipts, newest first.
func (s *Store) ListReceipts(ctx context.Context, agentID uuid.UUID) ([]model.Receipt, error) {
	var receipts []model.Receipt
	err := s.db.WithContext(ctx).Where("agent_id = ?", agentID).Order("purchased_at DESC, expires_at DESC, id").Find(&receipts).Error
	return receipts, wrapError("list receipts", err)
}
