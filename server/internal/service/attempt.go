package service

import (
	"context"
	"time"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

const (
	attemptWindow          = 15 * time.Minute
	maxWrongPasswordCount  = 10
	maxWrongResetCodeCount = 5
	maxResetEmailCount     = 5
)

// attemptLimit allows maxCount events of one kind per attemptWindow, for one email address.
type attemptLimit struct {
	email string
	// description names the counted events.
	description string
	// clientAddress is empty for a limit that all IP addresses share.
	clientAddress string
	maxCount      int
}

// newPasswordLimit is shared by every operation that checks a password.
func newPasswordLimit(email, clientAddress string) attemptLimit {
	return attemptLimit{email: email, description: "wrong passwords", clientAddress: clientAddress, maxCount: maxWrongPasswordCount}
}

func (l attemptLimit) buildKey() store.AttemptKey {
	return store.AttemptKey{EmailHash: auth.HashToken(l.email), ScopeHash: auth.HashToken(l.description + l.email + l.clientAddress)}
}

func (l attemptLimit) buildError() error {
	return model.NewError(model.KindRateLimited, "rate_limited", "at most %d %s in %.0f minutes are allowed",
		l.maxCount, l.description, attemptWindow.Minutes())
}

// countAttempt counts one event, and returns a rate_limited error when it exceeds limit.
func (s *Service) countAttempt(ctx context.Context, limit attemptLimit) error {
	attemptCount, err := s.Store.IncrementAttemptCount(ctx, limit.buildKey(), s.Now(), s.Now().Add(attemptWindow))
	if err == nil && attemptCount > limit.maxCount {
		return limit.buildError()
	}
	return err
}

// recordAttempt counts a wrong guess, and refuses any guess once limit is used up. It runs after the
// comparison, so concurrent guesses cannot all pass a check that precedes their counting.
func (s *Service) recordAttempt(ctx context.Context, limit attemptLimit, isCorrect bool) error {
	if !isCorrect {
		return s.countAttempt(ctx, limit)
	}
	attemptCount, err := s.Store.GetAttemptCount(ctx, limit.buildKey(), s.Now())
	if err == nil && attemptCount >= limit.maxCount {
		return limit.buildError()
	}
	return err
}
