package auth

import (
	"fmt"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"reedwell/server/internal/ratelimit"
)

const (
	loginCodesPerEmailPerHour = 5
	loginCodesPerEmailPerDay  = 10
	dailyLimitWindow          = 24 * time.Hour
)

// Classes of PostgreSQL advisory locks. An address may have no account, so there is no row to lock.
const (
	emailLockClass = iota + 1
	networkLockClass
)

// checkRequestLimits locks the address and the network of request until tx ends, and returns a
// *ratelimit.ExceededError if either has reached a limit.
func (s *Service) checkRequestLimits(tx *gorm.DB, request loginCode) error {
	err := tx.Exec(
		"SELECT pg_advisory_xact_lock(?, hashtext(?)), pg_advisory_xact_lock(?, hashtext(?))",
		emailLockClass, request.Email, networkLockClass, request.ClientNetwork,
	).Error
	if err != nil {
		return fmt.Errorf("lock login code requests: %w", err)
	}
	return ratelimit.Check(s.Now(),
		ratelimit.Limit{
			Rows:   tx.Model(&loginCode{}).Where("email = ?", request.Email),
			Count:  loginCodesPerEmailPerHour,
			Window: time.Hour,
			Unit:   "login codes an hour for an email address",
		},
		ratelimit.Limit{
			Rows:   tx.Model(&loginCode{}).Where("email = ?", request.Email),
			Count:  loginCodesPerEmailPerDay,
			Window: dailyLimitWindow,
			Unit:   "login codes a day for an email address",
		},
		ratelimit.Limit{
			Rows:   tx.Model(&loginCode{}).Where("client_network = ?", request.ClientNetwork),
			Count:  s.LoginCodesPerIPPerHour,
			Window: time.Hour,
			Unit:   "login codes an hour for an IP address",
		},
	)
}

// formatClientNetwork returns the key of the limit per IP address. An IPv6 client owns a whole /64.
func formatClientNetwork(clientIP netip.Addr) string {
	clientIP = clientIP.Unmap()
	if clientIP.Is6() {
		return netip.PrefixFrom(clientIP, 64).Masked().String()
	}
	return clientIP.String()
}
