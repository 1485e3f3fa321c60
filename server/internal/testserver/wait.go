package testserver

import (
	"testing"
	"time"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

// WaitUntil polls condition on the test's goroutine, and fails the test after waitTimeout.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	timeout, poll := time.After(waitTimeout), time.Tick(pollInterval)
	for !condition() {
		select {
		case <-timeout:
			t.Fatalf("condition is still false after %s", waitTimeout)
		case <-poll:
		}
	}
}
