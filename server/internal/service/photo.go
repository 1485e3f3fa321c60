package service

import (
	"context"
	"errors"
	"io"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

var errPhotoLimitReached = model.NewError(model.KindConflict, "photo_limit_reached", "a listing has at most %d photos", model.MaxPhotoCount)

// UploadPhoto adds a photo to a listing. A repeat returns the stored photo.
func (s *Service) UploadPhoto(ctx context.Context, agentID, listingID, photoID uuid.UUID, source io.ReadSeeker) (model.Photo, error) {
	// Decoding is too slow for the agent's lock, so the checks run before it and again in the transaction.
	_, _, err := checkPhotoUpload(ctx, s.Store, agentID, listingID, photoID)
	if errors.Is(err, errUnchanged) {
		return store.GetRecord[model.Photo](ctx, s.Store, agentID, photoID)
	}
	if err != nil {
		return model.Photo{}, err
	}
	files, err := s.Media.SavePhoto(ctx, source)
	if err != nil {
		return model.Photo{}, err
	}

	ctx = context.WithoutCancel(ctx) // A disconnect must not leave the files without their row.
	photo, err := writeRecord[model.Photo](ctx, s, agentID, photoID, func(tx *store.Transaction) error {
		listing, photoCount, err := checkPhotoUpload(ctx, tx.Store, agentID, listingID, photoID)
		if err != nil {
			return err
		}
		err = tx.InsertRecord(ctx, &model.Photo{
			Record:      model.Record{ID: photoID},
			ListingID:   listingID,
			StoragePath: files.StoragePath,
			Width:       files.Width,
			Height:      files.Height,
			Position:    photoCount,
		})
		if err != nil {
			return err
		}
		return savePhotoOrder(ctx, tx, listing)
	})
	s.discardUnusedUpload(files.StoragePath, photo.StoragePath, err)
	return photo, err
}

// checkPhotoUpload returns the listing and its photo count, or errUnchanged when photoID is already stored.
func checkPhotoUpload(ctx context.Context, database *store.Store, agentID, listingID, photoID uuid.UUID) (model.Listing, int, error) {
	listing, err := store.GetRecord[model.Listing](ctx, database, agentID, listingID)
	if err != nil {
		return model.Listing{}, 0, translateParentError(err)
	}
	switch _, err := store.GetRecord[model.Photo](ctx, database, agentID, photoID); {
	case err == nil:
		return model.Listing{}, 0, errUnchanged
	case !errors.Is(err, model.ErrNotFound):
		return model.Listing{}, 0, err
	}
	photos, err := database.ListPhotos(ctx, agentID, listingID)
	if len(photos) >= model.MaxPhotoCount {
		err = errPhotoLimitReached
	}
	return listing, len(photos), err
}

// DeletePhoto deletes a photo and its files. An id that no agent has gets a tombstone, which refuses
// an upload that is still in flight.
func (s *Service) DeletePhoto(ctx context.Context, agentID, photoID uuid.UUID) error {
	var photo model.Photo
	err := s.runWrite(ctx, agentID, func(tx *store.Transaction) (err error) {
		switch photo, err = store.GetRecord[model.Photo](ctx, tx.Store, agentID, photoID); {
		case err == nil:
			err = store.DeleteRecord[model.Photo](ctx, tx, photoID)
		case errors.Is(err, model.ErrDeleted):
			err = errUnchanged
		case errors.Is(err, model.ErrNotFound):
			err = tx.TombstoneUnknownPhoto(ctx, photoID)
		}
		if err != nil {
			return err
		}
		return removePhotoFromListings(ctx, tx, photoID, photo.ListingID)
	})
	if err == nil {
		s.discardPhotoFiles(photo.StoragePath)
	}
	return err
}

// removePhotoFromListings updates listingID and every other listing that names photoID.
func removePhotoFromListings(ctx context.Context, tx *store.Transaction, photoID, listingID uuid.UUID) error {
	listings, err := tx.ListListingsOfPhoto(ctx, photoID, listingID)
	if err != nil {
		return err
	}
	for _, listing := range listings {
		listing.RemovePhotoID(photoID)
		if err := saveListingAndPhotoOrder(ctx, tx, &listing); err != nil {
			return err
		}
	}
	return nil
}

func saveListingAndPhotoOrder(ctx context.Context, tx *store.Transaction, listing *model.Listing) error {
	if err := tx.UpdateRecord(ctx, listing); err != nil {
		return err
	}
	return savePhotoOrder(ctx, tx, *listing)
}

// savePhotoOrder writes the photos whose position or cover flag differs from what listing requests.
func savePhotoOrder(ctx context.Context, tx *store.Transaction, listing model.Listing) error {
	photos, err := tx.ListPhotos(ctx, tx.Agent.ID, listing.ID)
	if err != nil {
		return err
	}
	for index, photo := range listing.ArrangePhotos(photos) {
		if photo == photos[index] {
			continue
		}
		if err := tx.UpdateRecord(ctx, &photo); err != nil {
			return err
		}
	}
	return nil
}

// discardUnusedUpload removes the files at uploadedPath when the write was refused or kept other files.
// After a database failure they stay, because the commit may have succeeded.
func (s *Service) discardUnusedUpload(uploadedPath, storedPath string, writeErr error) {
	_, isRefused := errors.AsType[*model.Error](writeErr)
	if isRefused || (writeErr == nil && storedPath != uploadedPath) {
		s.discardPhotoFiles(uploadedPath)
	}
}

// discardPhotoFiles runs after the commit, so it logs a failure instead of failing the request.
// An empty storagePath names no photo.
func (s *Service) discardPhotoFiles(storagePath string) {
	if storagePath == "" {
		return
	}
	if err := s.Media.RemovePhoto(storagePath); err != nil {
		s.Logger.Error("remove photo files failed", "error", err)
	}
}
