package model

import (
	"path"
	"strings"

	"github.com/google/uuid"
)

// MaxPhotoCount limits the photos in a listing.
const MaxPhotoCount = 30

const mediaURLPrefix = "/media/"

// PhotoSize is one stored rendition of a photo, and the base name of its file.
type PhotoSize string

// The photo sizes.
const (
	PhotoThumbnail PhotoSize = "thumbnail"
	PhotoMedium    PhotoSize = "medium"
	PhotoLarge     PhotoSize = "large"
)

// FileName returns the name of the size's file in a photo directory.
func (s PhotoSize) FileName() string { return string(s) + ".jpg" }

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
	return path.Join(mediaURLPrefix, path.Dir(p.StoragePath), size.FileName())
}

// ParseStoragePath returns the storage path of the file that a result of URLPath serves, and "" for "".
func ParseStoragePath(urlPath string) string {
	return strings.TrimPrefix(urlPath, mediaURLPrefix)
}
