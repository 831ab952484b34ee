// Package auth signs players in with emailed login codes, and issues and checks their tokens.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"gorm.io/gorm"

	"reedwell/server/internal/events"
	"reedwell/server/internal/jobs"
	"reedwell/server/internal/mail"
)

// Service owns login codes and auth sessions.
type Service struct {
	DB     *gorm.DB
	Mail   *mail.Sender
	Events *events.Broker
	Jobs   *jobs.Queue
	Now    func() time.Time
	// Secret signs access tokens, and is the key for login code hashes and refresh token successors.
	Secret                 []byte
	LoginCodesPerIPPerHour int
}

// DeleteExpired removes expired auth sessions, and the login codes that no rate limit still counts.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	if err := db.Delete(&loginCode{}, "created_at <= ?", s.Now().Add(-dailyLimitWindow)).Error; err != nil {
		return fmt.Errorf("delete expired login codes: %w", err)
	}
	if err := db.Delete(&authSession{}, "expires_at <= ?", s.Now()).Error; err != nil {
		return fmt.Errorf("delete expired auth sessions: %w", err)
	}
	return nil
}

// computeMAC returns a keyed hash of value. purpose keeps the uses of the one secret apart.
func (s *Service) computeMAC(purpose, value string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte(purpose + "\x00" + value))
	return mac.Sum(nil)
}
