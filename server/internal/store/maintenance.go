package store

import (
	"context"
	"time"

	"doorbook/server/internal/model"
)

// ListOpenHousesToEnd returns up to limit open houses of any agent whose automatic end has not been recorded.
func (s *Store) ListOpenHousesToEnd(ctx context.Context, now time.Time, limit int) ([]model.Record, error) {
	var records []model.Record
	err := s.db.WithContext(ctx).Raw("SELECT id, agent_id FROM open_houses WHERE ended_at IS NULL AND ends_at <= ? ORDER BY ends_at LIMIT ?",
		now.Add(-model.EndGracePeriod), limit).Scan(&records).Error
	return records, wrapError("list open houses to end", err)
}

// ListOpenHousesWithOrphanedMessages returns the open houses of any agent that have a message without a visitor.
func (s *Store) ListOpenHousesWithOrphanedMessages(ctx context.Context) ([]model.Record, error) {
	return s.listOpenHousesWithMessages(ctx, "visitor_id IS NULL")
}

// ListOpenHousesWithQueuedMessages returns the open houses of any agent that have a scheduled message.
func (s *Store) ListOpenHousesWithQueuedMessages(ctx context.Context) ([]model.Record, error) {
	return s.listOpenHousesWithMessages(ctx, "id IN (SELECT id FROM deliveries)")
}

func (s *Store) listOpenHousesWithMessages(ctx context.Context, condition string) ([]model.Record, error) {
	var records []model.Record
	err := s.db.WithContext(ctx).Table("email_messages").Select("DISTINCT open_house_id AS id, agent_id").Where(condition).Scan(&records).Error
	return records, wrapError("list open houses with messages", err)
}

// DeleteIdempotencyKeys deletes the keys that were created before cutoff.
func (s *Store) DeleteIdempotencyKeys(ctx context.Context, cutoff time.Time) error {
	return wrapError("delete idempotency keys", s.db.WithContext(ctx).Exec("DELETE FROM idempotency_keys WHERE created_at < ?", cutoff).Error)
}

// ResetSyncState starts a new epoch and unschedules every CRM delivery, in one statement.
func (s *Store) ResetSyncState(ctx context.Context, epoch string, resetAt time.Time) error {
	err := s.db.WithContext(ctx).Exec(`
		WITH unscheduled AS (DELETE FROM deliveries WHERE visitor_id IS NOT NULL)
		UPDATE sync_state SET epoch = ?, reset_at = ?`, epoch, resetAt).Error
	return wrapError("reset sync state", err)
}
