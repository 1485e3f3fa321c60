package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// The listing statuses.
const (
	ListingActive    = "active"
	ListingPending   = "pending"
	ListingSold      = "sold"
	ListingOffMarket = "off_market"
)

// Listing is a home for sale. PhotoIDs and CoverPhotoID hold the agent's request, which may name
// photos that have not been uploaded yet; Photo.Position and Photo.IsCover hold the result.
type Listing struct {
	Record
	Address       string      `json:"address"`
	Price         *int64      `json:"price,omitempty"`
	Beds          *float64    `json:"beds,omitempty"`
	Baths         *float64    `json:"baths,omitempty"`
	AreaSqft      *int        `json:"areaSqft,omitempty"`
	Description   string      `json:"description,omitempty"`
	ListedBy      string      `json:"listedBy,omitempty"`
	Status        string      `json:"status"`
	PagePublished bool        `json:"pagePublished"`
	PageSlug      string      `json:"pageSlug"`
	PhotoIDs      []uuid.UUID `json:"photoIds" gorm:"column:photo_ids;serializer:json"`
	CoverPhotoID  *uuid.UUID  `json:"coverPhotoId,omitempty"`
	CreatedAt     time.Time   `json:"createdAt"`
	UpdatedAt     time.Time   `json:"updatedAt"`
}

// Collection names the record type in the sync feed.
func (Listing) Collection() Collection { return Listings }

// ArrangePhotos returns a copy of photos, which are sorted by position, with Position and IsCover derived.
// The photos in PhotoIDs come first, in that order, and the others keep their order.
// The cover is CoverPhotoID when that photo exists, and position 0 otherwise.
func (l Listing) ArrangePhotos(photos []Photo) []Photo {
	getRank := func(photo Photo) int {
		if index := slices.Index(l.PhotoIDs, photo.ID); index >= 0 {
			return index
		}
		return len(l.PhotoIDs)
	}
	arranged := slices.Clone(photos)
	slices.SortStableFunc(arranged, func(first, second Photo) int { return getRank(first) - getRank(second) })

	coverIndex := max(0, slices.IndexFunc(arranged, func(photo Photo) bool { return l.isCoverPhotoID(photo.ID) }))
	for index := range arranged {
		arranged[index].Position, arranged[index].IsCover = index, index == coverIndex
	}
	return arranged
}

// RemovePhotoID removes a deleted photo from the requested order and cover.
func (l *Listing) RemovePhotoID(photoID uuid.UUID) {
	l.PhotoIDs = slices.DeleteFunc(l.PhotoIDs, func(id uuid.UUID) bool { return id == photoID })
	if l.isCoverPhotoID(photoID) {
		l.CoverPhotoID = nil
	}
}

func (l Listing) isCoverPhotoID(photoID uuid.UUID) bool {
	return l.CoverPhotoID != nil && *l.CoverPhotoID == photoID
}
