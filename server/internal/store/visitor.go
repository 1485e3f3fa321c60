package store

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"doorbook/server/internal/model"
)

// CountVisitorArrival increments the open house's ReceivedVisitorCount and returns the open house.
// The count is not in the sync feed, so the row keeps its sync version.
func (tx *Transaction) CountVisitorArrival(ctx context.Context, openHouseID uuid.UUID) (model.OpenHouse, error) {
	var openHouse model.OpenHouse
	err := tx.db.WithContext(ctx).
		Raw("UPDATE open_houses SET received_visitor_count = received_visitor_count + 1 WHERE agent_id = ? AND id = ? RETURNING *", tx.Agent.ID, openHouseID).
		Take(&openHouse).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = tx.explainMissingRecord(ctx, tx.Agent.ID, openHouseID, model.OpenHouses)
	}
	return openHouse, wrapError("count visitor arrival", err)
}

// UnlockVisitors unlocks every visitor of the agent.
func (tx *Transaction) UnlockVisitors(ctx context.Context) error {
	err := tx.db.WithContext(ctx).
		Exec("UPDATE visitors SET is_locked = false, sync_version = ? WHERE agent_id = ? AND is_locked", tx.Agent.SyncVersion, tx.Agent.ID).Error
	return wrapError("unlock visitors", err)
}

// CountOpenHouseVisitors returns the number of visitors that the open houses hold, locked ones included.
func (tx *Transaction) CountOpenHouseVisitors(ctx context.Context, openHouseIDs []uuid.UUID) (int, error) {
	var visitorCount int64
	err := tx.db.WithContext(ctx).Model(&model.Visitor{}).
		Where("agent_id = ? AND open_house_id IN ?", tx.Agent.ID, openHouseIDs).Count(&visitorCount).Error
	return int(visitorCount), wrapError("count visitors", err)
}
