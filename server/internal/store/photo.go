package store

import (
	"context"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
)

// ListPhotos returns the photos of a listing by position.
func (s *Store) ListPhotos(ctx context.Context, agentID, listingID uuid.UUID) ([]model.Photo, error) {
	var photos []model.Photo
	err := s.db.WithContext(ctx).Where("agent_id = ? AND listing_id = ?", agentID, listingID).Order("position").Find(&photos).Error
	return photos, wrapError("list photos", err)
}

// ListListingsOfPhoto returns listingID and the listings that name photoID in their order or as their cover.
func (tx *Transaction) ListListingsOfPhoto(ctx context.Context, photoID, listingID uuid.UUID) ([]model.Listing, error) {
	var listings []model.Listing
	err := tx.db.WithContext(ctx).Where("agent_id = ?", tx.Agent.ID).
		Where("id = ? OR cover_photo_id = ? OR jsonb_exists(photo_ids, ?)", listingID, photoID, photoID.String()).Find(&listings).Error
	return listings, wrapError("list listings of photo", err)
}

// TombstoneUnknownPhoto marks photoID as deleted. It returns model.ErrNotFound when another agent has the photo.
func (tx *Transaction) TombstoneUnknownPhoto(ctx context.Context, photoID uuid.UUID) error {
	result := tx.db.WithContext(ctx).Exec(`
		INSERT INTO tombstones (agent_id, id, collection, sync_version)
		SELECT ?, ?, ?, ? WHERE NOT EXISTS (SELECT FROM photos WHERE id = ?)`,
		tx.Agent.ID, photoID, model.Photos, tx.Agent.SyncVersion, photoID)
	return wrapError("tombstone unknown photo", requireAffectedRow(result))
}

// DeleteListingPhotos deletes the photos of a listing and leaves their tombstones.
func (tx *Transaction) DeleteListingPhotos(ctx context.Context, listingID uuid.UUID) error {
	return deleteRecords[model.Photo](ctx, tx, "listing_id = ?", listingID)
}
