package store

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
)

// The count is not in the sync feed, so the row keeps its sync version.
const countVisitorSQL = "UPDATE open_houses SET received_visitor_count = received_visitor_count + 1 WHERE agent_id = ? AND id = ?"

// VisitorArrival is the state of an open house once it has counted a new visitor.
type VisitorArrival struct {
	ReceivedVisitorCount int
	IsOpenHouseEnded     bool
}

// CountNewVisitor increments the open house's ReceivedVisitorCount. It returns model.ErrNotFound when
// the open house is missing, and when visitorID is already stored or deleted.
func (tx *Transaction) CountNewVisitor(ctx context.Context, openHouseID, visitorID uuid.UUID) (VisitorArrival, error) {
	var arrival VisitorArrival
	err := tx.db.WithContext(ctx).Raw(countVisitorSQL+`
		AND NOT EXISTS (SELECT FROM visitors WHERE id = ?)
		AND NOT EXISTS (SELECT FROM tombstones WHERE agent_id = ? AND id = ? AND collection = 'visitors')
		RETURNING received_visitor_count, ended_at IS NOT NULL AS is_open_house_ended`,
		tx.Agent.ID, openHouseID, visitorID, tx.Agent.ID, visitorID).Take(&arrival).Error
	return arrival, wrapError("count new visitor", err)
}

// CountMovedVisitor increments the ReceivedVisitorCount of the open house that a visitor moves to.
func (tx *Transaction) CountMovedVisitor(ctx context.Context, openHouseID uuid.UUID) error {
	err := requireAffectedRow(tx.db.WithContext(ctx).Exec(countVisitorSQL, tx.Agent.ID, openHouseID))
	if errors.Is(err, model.ErrNotFound) {
		err = tx.explainMissingRecord(ctx, tx.Agent.ID, openHouseID, model.OpenHouses)
	}
	return wrapError("count moved visitor", err)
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
