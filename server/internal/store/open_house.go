package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
)

// ListMatchingOpenHouses returns the agent's open houses that have the non-zero fields of filter.
func (tx *Transaction) ListMatchingOpenHouses(ctx context.Context, filter model.OpenHouse) ([]model.OpenHouse, error) {
	var openHouses []model.OpenHouse
	err := tx.db.WithContext(ctx).Where("agent_id = ?", tx.Agent.ID).Where(&filter).Find(&openHouses).Error
	return openHouses, wrapError("list matching open houses", err)
}

// ListListingOpenHouses returns the open houses of a listing.
func (tx *Transaction) ListListingOpenHouses(ctx context.Context, listingID uuid.UUID) ([]model.OpenHouse, error) {
	var openHouses []model.OpenHouse
	err := tx.db.WithContext(ctx).Where("agent_id = ? AND listing_id = ?", tx.Agent.ID, listingID).Find(&openHouses).Error
	return openHouses, wrapError("list open houses of listing", err)
}

// ListOpenHousesStartingBetween returns the agent's open houses that start from earliest to latest.
func (tx *Transaction) ListOpenHousesStartingBetween(ctx context.Context, earliest, latest time.Time) ([]model.OpenHouse, error) {
	var openHouses []model.OpenHouse
	err := tx.db.WithContext(ctx).Where("agent_id = ? AND starts_at BETWEEN ? AND ?", tx.Agent.ID, earliest, latest).Find(&openHouses).Error
	return openHouses, wrapError("list open houses by start", err)
}

// DeleteOpenHouses deletes open houses with their email messages and visitors, and leaves a tombstone for each row.
func (tx *Transaction) DeleteOpenHouses(ctx context.Context, openHouseIDs []uuid.UUID) error {
	if err := deleteRecords[model.EmailMessage](ctx, tx, "open_house_id IN ?", openHouseIDs); err != nil {
		return err
	}
	if err := deleteRecords[model.Visitor](ctx, tx, "open_house_id IN ?", openHouseIDs); err != nil {
		return err
	}
	return deleteRecords[model.OpenHouse](ctx, tx, "id IN ?", openHouseIDs)
}
