package service

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/gosimple/slug"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
)

const maxSlugPrefixLength = 48

// PutListing creates a listing or replaces its details. The page slug never changes.
func (s *Service) PutListing(ctx context.Context, agentID, listingID uuid.UUID, input payload.ListingInput) (model.Listing, error) {
	return writeRecord[model.Listing](ctx, s, agentID, listingID, func(tx *store.Transaction) error {
		listing, err := getRecordOrDefault(ctx, tx, listingID, model.Listing{
			Record:   model.Record{ID: listingID},
			Status:   model.ListingActive,
			PageSlug: buildPageSlug(input.Address, s.deriveLinkToken(agentID, listingID)),
			PhotoIDs: []uuid.UUID{},
		})
		if err != nil {
			return err
		}
		listing.Address, listing.Description, listing.ListedBy = input.Address, input.Description, input.ListedBy
		listing.Price, listing.Beds, listing.Baths, listing.AreaSqft = input.Price, input.Beds, input.Baths, input.AreaSqft
		return tx.WriteRecord(ctx, &listing)
	})
}

// PatchListing changes the fields that patch contains.
func (s *Service) PatchListing(ctx context.Context, agentID, listingID uuid.UUID, patch payload.ListingPatch) (model.Listing, error) {
	return writeRecord[model.Listing](ctx, s, agentID, listingID, func(tx *store.Transaction) error {
		listing, err := store.GetRecord[model.Listing](ctx, tx.Store, agentID, listingID)
		if err != nil {
			return err
		}
		payload.ApplyOptional(&listing.Status, patch.Status)
		payload.ApplyOptional(&listing.PagePublished, patch.PagePublished)
		payload.ApplyOptional(&listing.PhotoIDs, patch.PhotoIDs)
		if patch.CoverPhotoID != nil {
			listing.CoverPhotoID = patch.CoverPhotoID
		}
		return saveListingAndPhotoOrder(ctx, tx, &listing)
	})
}

// DeleteListing deletes a listing with its photos, open houses, visitors and email messages.
func (s *Service) DeleteListing(ctx context.Context, agentID, listingID uuid.UUID, confirmedVisitorCount int) error {
	var photos []model.Photo
	err := deleteRecord(ctx, s, agentID, listingID, func(tx *store.Transaction, _ model.Listing) error {
		openHouses, err := tx.ListListingOpenHouses(ctx, listingID)
		if err != nil {
			return err
		}
		if err := deleteOpenHouses(ctx, tx, openHouses, confirmedVisitorCount); err != nil {
			return err
		}
		if photos, err = tx.ListPhotos(ctx, agentID, listingID); err != nil {
			return err
		}
		return tx.DeleteListingPhotos(ctx, listingID)
	})
	if err != nil {
		return err
	}
	for _, photo := range photos {
		s.discardPhotoFiles(photo.StoragePath)
	}
	return nil
}

func buildPageSlug(address, token string) string {
	prefix := slug.Make(address)
	prefix = prefix[:min(len(prefix), maxSlugPrefixLength)]
	return strings.TrimLeft(strings.TrimRight(prefix, "-")+"-"+token, "-")
}
