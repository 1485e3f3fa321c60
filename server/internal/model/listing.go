package model

import (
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
