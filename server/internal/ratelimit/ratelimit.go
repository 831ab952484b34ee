// Package ratelimit enforces sliding-window limits by counting the rows that the limited action
// creates.
package ratelimit

import (
	"fmt"
	"time"

	"gorm.io/gorm"
)

// Limit allows Count rows in any Window.
type Limit struct {
	// Rows selects the rows that count. They have a created_at column.
	Rows   *gorm.DB
	Count  int
	Window time.Duration
	// Unit follows Count in the error message, such as "posts an hour".
	Unit string
}

// ExceededError reports a limit that one more row would exceed.
type ExceededError struct {
	RetryAfter time.Duration
	limit      Limit
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("the limit is %d %s", e.limit.Count, e.limit.Unit)
}

// Check returns an *ExceededError for the reached limit that has the longest wait, if any. For an
// exact result, the caller holds a lock from before Check until it has inserted its row.
func Check(now time.Time, limits ...Limit) error {
	var longest ExceededError
	for _, limit := range limits {
		var creationTimes []time.Time
		err := limit.Rows.
			Where("created_at > ?", now.Add(-limit.Window)).
			Order("created_at DESC").Offset(limit.Count-1).Limit(1).
			Pluck("created_at", &creationTimes).Error
		if err != nil {
			return fmt.Errorf("count %s: %w", limit.Unit, err)
		}
		if len(creationTimes) == 0 {
			continue
		}
		if retryAfter := creationTimes[0].Add(limit.Window).Sub(now); retryAfter > longest.RetryAfter {
			longest = ExceededError{RetryAfter: retryAfter, limit: limit}
		}
	}
	if longest.RetryAfter > 0 {
		return &longest
	}
	return nil
}
