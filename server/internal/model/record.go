package model

import "github.com/google/uuid"

// Record holds the columns of every row in the sync feed.
type Record struct {
	ID          uuid.UUID `json:"id"`
	AgentID     uuid.UUID `json:"-"`
	SyncVersion int64     `json:"syncVersion"`
}

// Base gives generic code access to the embedded Record.
func (r *Record) Base() *Record {
	return r
}

// Collection names a record type in the sync feed.
type Collection string

// The collections whose records can be deleted.
const (
	Listings       Collection = "listings"
	Photos         Collection = "photos"
	QuestionSets   Collection = "questionSets"
	EmailTemplates Collection = "emailTemplates"
	OpenHouses     Collection = "openHouses"
	Visitors       Collection = "visitors"
	EmailMessages  Collection = "emailMessages"
)

// Tombstone records a deletion in the sync feed.
type Tombstone struct {
	Record
	Collection Collection `json:"collection"`
}
