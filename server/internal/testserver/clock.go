package testserver

import (
	"sync"
	"time"
)

// Clock is a clock that moves only when a test advances it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// newClock starts on a Sunday at 1:30 PM in Chicago.
func newClock() *Clock {
	return &Clock{now: time.Date(2027, time.January, 10, 19, 30, 0, 0, time.UTC)}
}

// Now returns the current time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
