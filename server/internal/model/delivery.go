package model

import (
	"time"

	"github.com/google/uuid"
)

// The values of Agent.CRMError.
const (
	CRMRefused     = "refused"
	CRMUnreachable = "unreachable"
)

const (
	firstRetryDelay = 5 * time.Second
	maxRetryDelay   = 30 * time.Minute
	retryPeriod     = 24 * time.Hour
)

// Delivery is the schedule, lease and retry state of one outgoing email: the follow-up EmailMessageID,
// whose id it shares, or the CRM lead of VisitorID. While IsLeased, NextAttemptAt is the lease's expiry.
type Delivery struct {
	ID             uuid.UUID
	AgentID        uuid.UUID
	EmailMessageID *uuid.UUID
	VisitorID      *uuid.UUID
	NextAttemptAt  time.Time
	FirstAttemptAt *time.Time
	AttemptCount   int
	IsLeased       bool
}

// GetRetryTime returns when a claimed delivery that failed at now is retried, with exponential backoff.
// canRetry is false 24 h after the first attempt.
func (d Delivery) GetRetryTime(now time.Time) (retryAt time.Time, canRetry bool) {
	const maxExponent = 16 // Keeps the shift from overflowing.
	delay := min(firstRetryDelay<<min(d.AttemptCount-1, maxExponent), maxRetryDelay)
	return now.Add(delay), now.Sub(*d.FirstAttemptAt) < retryPeriod
}
