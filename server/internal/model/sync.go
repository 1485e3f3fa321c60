package model

import (
	"fmt"
	"time"
)

// SyncState is the single row that identifies the database's history.
type SyncState struct {
	Epoch   string
	ResetAt *time.Time
}

// TableName overrides GORM's plural.
func (SyncState) TableName() string { return "sync_state" }

// Cursor is a position in an agent's change feed. Visitors, email messages and tombstones are paged,
// so PagedVersion trails Version until the last page; the kiosk's records all arrive in the first.
type Cursor struct {
	Epoch        string
	Version      int64
	PagedVersion int64
}

// ParseCursor reads the result of Cursor.String. An empty text is the start of the feed.
func ParseCursor(text string) (Cursor, error) {
	var cursor Cursor
	if text == "" {
		return cursor, nil
	}
	_, err := fmt.Sscanf(text, "%d.%d.%s", &cursor.Version, &cursor.PagedVersion, &cursor.Epoch)
	if err != nil || cursor.PagedVersion < 0 || cursor.PagedVersion > cursor.Version || cursor.String() != text {
		return Cursor{}, NewFieldError("since", "invalid", "since must be a cursor returned by GET /sync")
	}
	return cursor, nil
}

func (c Cursor) String() string {
	return fmt.Sprintf("%d.%d.%s", c.Version, c.PagedVersion, c.Epoch)
}

// ChangePage is one page of an agent's change feed.
type ChangePage struct {
	Cursor            Cursor
	IsReset           bool
	Agent             Agent
	Listings          []Listing
	Photos            []Photo
	QuestionSets      []QuestionSet
	ArchivedQuestions []ArchivedQuestion
	EmailTemplates    []EmailTemplate
	OpenHouses        []OpenHouse
	Suppressions      []Suppression
	Visitors          []Visitor
	EmailMessages     []EmailMessage
	Tombstones        []Tombstone
}
