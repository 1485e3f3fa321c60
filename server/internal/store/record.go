package store

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"doorbook/server/internal/model"
)

// DeletableRecord is a record type that has tombstones.
type DeletableRecord interface {
	Collection() model.Collection
}

// WritableRecord is a pointer to a struct that embeds model.Record.
type WritableRecord interface {
	Base() *model.Record
}

// GetRecord returns the agent's record of type T. It returns model.ErrDeleted when the record has a
// tombstone, and model.ErrNotFound when it never existed or belongs to another agent.
func GetRecord[T DeletableRecord](ctx context.Context, s *Store, agentID, recordID uuid.UUID) (T, error) {
	var record T
	err := s.db.WithContext(ctx).Where("agent_id = ? AND id = ?", agentID, recordID).Take(&record).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = s.explainMissingRecord(ctx, agentID, recordID, record.Collection())
	}
	return record, wrapError("get record of "+string(record.Collection()), err)
}

func (s *Store) explainMissingRecord(ctx context.Context, agentID, recordID uuid.UUID, collection model.Collection) error {
	var isDeleted bool
	err := s.db.WithContext(ctx).
		Raw("SELECT EXISTS (SELECT FROM tombstones WHERE agent_id = ? AND id = ? AND collection = ?)", agentID, recordID, collection).
		Scan(&isDeleted).Error
	switch {
	case err != nil:
		return err
	case isDeleted:
		return model.ErrDeleted
	default:
		return model.ErrNotFound
	}
}

// InsertRecord stores a new record. It returns model.ErrNotFound when another agent has its id.
func (tx *Transaction) InsertRecord(ctx context.Context, record WritableRecord) error {
	tx.stampRecord(record)
	result := tx.db.WithContext(ctx).Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(record)
	return wrapError("insert record", requireAffectedRow(result))
}

// UpdateRecord writes every column of a record that this transaction has read.
func (tx *Transaction) UpdateRecord(ctx context.Context, record WritableRecord) error {
	tx.stampRecord(record)
	// The id is explicit, because GORM drops the primary key condition for the nil UUID.
	result := tx.db.WithContext(ctx).Where("agent_id = ? AND id = ?", tx.Agent.ID, record.Base().ID).Select("*").Omit("id", "agent_id").Updates(record)
	return wrapError("update record", requireAffectedRow(result))
}

// WriteRecord inserts a record that has never been stored, and updates any other.
func (tx *Transaction) WriteRecord(ctx context.Context, record WritableRecord) error {
	if record.Base().SyncVersion == 0 {
		return tx.InsertRecord(ctx, record)
	}
	return tx.UpdateRecord(ctx, record)
}

// DeleteRecord deletes one record of type T and leaves its tombstone. It writes none for dependent rows.
func DeleteRecord[T DeletableRecord](ctx context.Context, tx *Transaction, recordID uuid.UUID) error {
	return deleteRecords[T](ctx, tx, "id = ?", recordID)
}

// deleteRecords deletes the agent's records of type T that match condition, and leaves their tombstones.
func deleteRecords[T DeletableRecord](ctx context.Context, tx *Transaction, condition string, args ...any) error {
	var record T
	selectRecords := func() *gorm.DB {
		return tx.db.WithContext(ctx).Model(&record).Where("agent_id = ?", tx.Agent.ID).Where(condition, args...)
	}
	tombstones := selectRecords().Select("agent_id, id, ?::text, ?::bigint", record.Collection(), tx.Agent.SyncVersion)
	err := tx.db.WithContext(ctx).Exec("INSERT INTO tombstones (agent_id, id, collection, sync_version) ?", tombstones).Error
	if err == nil {
		err = selectRecords().Delete(&record).Error
	}
	return wrapError("delete records of "+string(record.Collection()), err)
}

func (tx *Transaction) stampRecord(record WritableRecord) {
	record.Base().AgentID = tx.Agent.ID
	record.Base().SyncVersion = tx.Agent.SyncVersion
}

func requireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return model.ErrNotFound
	}
	return result.Error
}
