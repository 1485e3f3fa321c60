package store

import (
	"context"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
)

// GetOwnerID returns the agent who has the record of type T, or model.ErrNotFound when no agent has it.
func GetOwnerID[T DeletableRecord](ctx context.Context, s *Store, recordID uuid.UUID) (uuid.UUID, error) {
	var record model.Record
	err := s.db.WithContext(ctx).Model(new(T)).Select("agent_id").Where("id = ?", recordID).Take(&record).Error
	return record.AgentID, wrapError("get record owner", err)
}
