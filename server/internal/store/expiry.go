package store

import (
	"context"

	"gorm.io/gorm/clause"
)

const expiredRowBatchSize = 100

// createExpiringRow inserts row, and prunes table so that it cannot grow without bound.
func (s *Store) createExpiringRow(ctx context.Context, table string, row any) error {
	if err := s.deleteExpiredRows(ctx, table); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Table(table).Create(row).Error
}

// deleteExpiredRows skips locked rows, so it never waits for another request.
func (s *Store) deleteExpiredRows(ctx context.Context, table string) error {
	name := clause.Table{Name: table}
	return s.db.WithContext(ctx).
		Exec("DELETE FROM ? WHERE ctid = ANY (ARRAY(SELECT ctid FROM ? WHERE expires_at <= ? LIMIT ? FOR UPDATE SKIP LOCKED))",
			name, name, s.db.NowFunc(), expiredRowBatchSize).Error
}
