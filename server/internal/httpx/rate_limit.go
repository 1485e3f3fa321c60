package httpx

import (
	"sync"
	"time"

	"doorbook/server/internal/model"
)

// RateLimiter counts requests per key in one-minute windows. It counts per instance and in memory,
// so it keeps working without Redis.
type RateLimiter struct {
	limit int
	now   func() time.Time

	mutex       sync.Mutex
	windowStart time.Time
	counts      map[string]int
}

// NewRateLimiter returns a limiter that allows limit requests a minute for each key.
func NewRateLimiter(limit int, now func() time.Time) *RateLimiter {
	return &RateLimiter{limit: limit, now: now}
}

// CountRequest returns a rate_limited error when key has used up the current window.
func (l *RateLimiter) CountRequest(key string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if now := l.now(); l.counts == nil || now.Sub(l.windowStart) >= time.Minute {
		l.windowStart, l.counts = now, map[string]int{}
	}
	l.counts[key]++
	if l.counts[key] > l.limit {
		return model.NewError(model.KindRateLimited, "rate_limited", "at most %d requests a minute are allowed", l.limit)
	}
	return nil
}
