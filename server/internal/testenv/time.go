package testenv

import (
	"sync/atomic"
	"testing"
	"time"
)

// Timeout is how long a test waits for something that must happen. It allows for a loaded machine.
const Timeout = 30 * time.Second

// Clock returns a fixed time until Advance is called.
type Clock struct {
	startTime time.Time
	elapsed   atomic.Int64
}

// NewClock starts at the current whole second, the precision of a token's expiry.
func NewClock() *Clock {
	return &Clock{startTime: time.Now().Truncate(time.Second)}
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return c.startTime.Add(time.Duration(c.elapsed.Load()))
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.elapsed.Add(int64(duration))
}

// WaitUntil polls condition on the test's goroutine, and fails the test after Timeout.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(Timeout); !condition(); time.Sleep(10 * time.Millisecond) {
		if time.Now().After(deadline) {
			t.Fatalf("timeout waiting until %s", description)
		}
	}
}
