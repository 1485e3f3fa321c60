package model

import (
	"time"

	"github.com/google/uuid"
)

// The open house statuses.
const (
	OpenHouseScheduled = "scheduled"
	OpenHouseLive      = "live"
	OpenHouseEnded     = "ended"
)

// EndGracePeriod is how long after EndsAt an open house ends by itself.
const EndGracePeriod = 2 * time.Hour

// OpenHouse is one event at a listing. EndedAt is set once the server has recorded the end.
type OpenHouse struct {
	Record
	ListingID                uuid.UUID   `json:"listingId"`
	StartsAt                 time.Time   `json:"startsAt"`
	EndsAt                   time.Time   `json:"endsAt"`
	TimeZone                 string      `json:"timeZone"`
	SendDelayHours           int         `json:"sendDelayHours"`
	QuestionSetID            *uuid.UUID  `json:"questionSetId,omitempty"`
	TemplateID               *uuid.UUID  `json:"templateId,omitempty"`
	Notice                   string      `json:"notice,omitempty"`
	PhoneCountry             string      `json:"phoneCountry,omitempty"`
	SkipsRepresentedVisitors bool        `json:"skipsRepresentedVisitors"`
	Status                   string      `json:"status" gorm:"-"`
	StartedAt                *time.Time  `json:"startedAt,omitempty"`
	ManuallyEndedAt          *time.Time  `json:"manuallyEndedAt,omitempty"`
	EndedAt                  *time.Time  `json:"endedAt,omitempty"`
	IsFollowUpEnabled        bool        `json:"isFollowUpEnabled"`
	IsFollowUpCancelled      bool        `json:"isFollowUpCancelled"`
	FollowUpRequestedAt      *time.Time  `json:"followUpRequestedAt,omitempty"`
	PublicToken              string      `json:"publicToken"`
	ReportToken              *string     `json:"reportToken,omitempty"`
	ReportComment            string      `json:"reportComment,omitempty"`
	ReportQuestionIDs        []uuid.UUID `json:"reportQuestionIds" gorm:"column:report_question_ids;serializer:json"`
	ReceivedVisitorCount     int         `json:"-"`
	CreatedAt                time.Time   `json:"createdAt"`
}

// Collection names the record type in the sync feed.
func (OpenHouse) Collection() Collection { return OpenHouses }

// EndTime returns the earlier of the manual end and the automatic end. It may be in the future.
func (o OpenHouse) EndTime() time.Time {
	automaticEnd := o.EndsAt.Add(EndGracePeriod)
	if o.ManuallyEndedAt != nil && o.ManuallyEndedAt.Before(automaticEnd) {
		return *o.ManuallyEndedAt
	}
	return automaticEnd
}

// StatusAt derives the status from the timestamps.
func (o OpenHouse) StatusAt(now time.Time) string {
	switch {
	case o.ManuallyEndedAt != nil || !now.Before(o.EndTime()):
		return OpenHouseEnded
	case o.StartedAt != nil || !now.Before(o.StartsAt):
		return OpenHouseLive
	default:
		return OpenHouseScheduled
	}
}

// WithStatus returns the open house with Status derived for now.
func (o OpenHouse) WithStatus(now time.Time) OpenHouse {
	o.Status = o.StatusAt(now)
	return o
}

// Location returns the time zone in which the open house's times are shown.
func (o OpenHouse) Location() *time.Location {
	return loadLocation(o.TimeZone)
}

// Month returns the calendar month, as YYYY-MM, in which the open house counts against the free plan.
func (o OpenHouse) Month() string {
	return o.StartsAt.In(o.Location()).Format("2006-01")
}
