package store

import "context"

// DeleteAgent deletes the agent with every dependent row, and records the deletion as agentIDHash.
// It returns the storage paths of the agent's listing photos.
func (tx *Transaction) DeleteAgent(ctx context.Context, agentIDHash string) ([]string, error) {
	var storagePaths []string
	db := tx.db.WithContext(ctx)
	err := db.Raw("DELETE FROM photos WHERE agent_id = ? RETURNING storage_path", tx.Agent.ID).Scan(&storagePaths).Error
	if err == nil {
		err = db.Exec("DELETE FROM agents WHERE id = ?", tx.Agent.ID).Error
	}
	if err == nil {
		err = db.Exec("INSERT INTO deleted_accounts (agent_id_hash) VALUES (?)", agentIDHash).Error
	}
	return storagePaths, wrapError("delete agent", err)
}

// IsAccountDeleted reports whether DeleteAgent has recorded agentIDHash.
func (s *Store) IsAccountDeleted(ctx context.Context, agentIDHash string) (bool, error) {
	var isDeleted bool
	err := s.db.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM deleted_accounts WHERE agent_id_hash = ?)", agentIDHash).Scan(&isDeleted).Error
	return isDeleted, wrapError("check account deletion", err)
}
