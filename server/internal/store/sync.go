package store

import (
	"context"
	"database/sql"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"doorbook/server/internal/model"
)

// syncPageSize is the row count at which a paged collection ends a page. A page never splits a version.
const syncPageSize = 5000

// FeedPosition is the end of an agent's change feed.
type FeedPosition struct {
	SyncVersion int64  `json:"syncVersion"`
	Epoch       string `json:"epoch"`
}

// GetSyncState returns the epoch and the time of the last reset-sync.
func (s *Store) GetSyncState(ctx context.Context) (model.SyncState, error) {
	var state model.SyncState
	err := s.db.WithContext(ctx).Take(&state).Error
	return state, wrapError("get sync state", err)
}

// GetFeedPosition returns model.ErrNotFound when sessionID has been revoked.
func (s *Store) GetFeedPosition(ctx context.Context, sessionID uuid.UUID) (FeedPosition, error) {
	var position FeedPosition
	err := s.db.WithContext(ctx).Raw(`
		SELECT agents.sync_version, sync_state.epoch
		FROM sessions JOIN agents ON agents.id = sessions.agent_id CROSS JOIN sync_state
		WHERE sessions.id = ?`, sessionID).Take(&position).Error
	return position, wrapError("get feed position", err)
}

// ListChanges reads the page of the agent's change feed that follows since, from one snapshot.
func (s *Store) ListChanges(ctx context.Context, agentID uuid.UUID, since model.Cursor) (model.ChangePage, error) {
	page, err := startChangePage(s.db.WithContext(ctx), agentID)
	if err != nil || page.Cursor == since {
		return page, wrapError("list changes", err)
	}
	err = s.db.WithContext(ctx).Transaction(func(snapshot *gorm.DB) error {
		if page, err = startChangePage(snapshot, agentID); err != nil {
			return err
		}
		// A cursor ahead of the feed also means a restore, one that reset-sync has not followed yet.
		if since.Epoch != "" && (since.Epoch != page.Cursor.Epoch || since.Version > page.Cursor.Version) {
			page.IsReset, since = true, model.Cursor{}
		}
		return fillChangePage(snapshot, &page, since)
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return page, wrapError("list changes", err)
}

// startChangePage returns a page without records whose cursor is the end of the feed.
func startChangePage(db *gorm.DB, agentID uuid.UUID) (model.ChangePage, error) {
	var row struct {
		model.Agent
		Epoch string
	}
	err := db.Raw("SELECT agents.*, sync_state.epoch FROM agents CROSS JOIN sync_state WHERE id = ?", agentID).Take(&row).Error
	cursor := model.Cursor{Epoch: row.Epoch, Version: row.SyncVersion, PagedVersion: row.SyncVersion}
	return model.ChangePage{Agent: row.Agent, Cursor: cursor}, err
}

func fillChangePage(snapshot *gorm.DB, page *model.ChangePage, since model.Cursor) error {
	err := snapshot.Raw(`
		SELECT least(CAST(@version AS bigint),
			(SELECT sync_version FROM visitors WHERE agent_id = @agent AND sync_version > @since ORDER BY 1 OFFSET @size LIMIT 1),
			(SELECT sync_version FROM email_messages WHERE agent_id = @agent AND sync_version > @since ORDER BY 1 OFFSET @size LIMIT 1),
			(SELECT sync_version FROM tombstones WHERE agent_id = @agent AND sync_version > @since ORDER BY 1 OFFSET @size LIMIT 1))`,
		map[string]any{"agent": page.Agent.ID, "since": since.PagedVersion, "version": page.Cursor.Version, "size": syncPageSize - 1}).
		Scan(&page.Cursor.PagedVersion).Error
	if err != nil {
		return err
	}

	findChanges := func(afterVersion, lastVersion int64, collections ...any) error {
		for _, records := range collections {
			err := snapshot.Where("agent_id = ? AND sync_version > ? AND sync_version <= ?", page.Agent.ID, afterVersion, lastVersion).
				Order("sync_version").Find(records).Error
			if err != nil {
				return err
			}
		}
		return nil
	}
	return errors.Join(
		findChanges(since.Version, page.Cursor.Version, &page.Listings, &page.Photos, &page.QuestionSets,
			&page.ArchivedQuestions, &page.EmailTemplates, &page.OpenHouses, &page.Suppressions),
		findChanges(since.PagedVersion, page.Cursor.PagedVersion, &page.Visitors, &page.EmailMessages, &page.Tombstones),
	)
}
