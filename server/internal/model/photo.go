package model

import (
	"path"

	"github.com/google/uuid"
)

// PhotoSize is one stored rendition of a photo, and the base name of its file.
type PhotoSize string

// The photo sizes.
const (
	PhotoThumbnail PhotoSize = "thumbnail"
	PhotoMedium    PhotoSize = "medium"
	PhotoLarge     PhotoSize = "large"
)

// PhotoMaxEdges maps each size to the maximum length of its longer edge, in pixels.
var PhotoMaxEdges = map[PhotoSize]int{PhotoThumbnail: 400, PhotoMedium: 1000, PhotoLarge: 2048}

// Photo is an uploaded picture of a listing. Width and Height are those of the large size.
type Photo struct {
	Record
	ListingID   uuid.UUID `json:"listingId"`
	StoragePath string    `json:"storagePath"`
	Width       int       `json:"width"`
	Height      int       `json:"height"`
	Position    int       `json:"position"`
	IsCover     bool      `json:"isCover"`
}

// Collection names the record type in the sync feed.
func (Photo) Collection() Collection { return Photos }

// URLPath returns the path at which the server serves size.
func (p Photo) URLPath(size PhotoSize) string {
	return path.Join("/media", path.Dir(p.StoragePath), string(size)+".jpg")
}
