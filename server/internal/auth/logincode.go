package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/netip"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"reedwell/server/internal/account"
	"reedwell/server/internal/jobs"
	"reedwell/server/internal/mail"
)

const (
	loginCodeLifetime = 10 * time.Minute
	maxFailedAttempts = 5
)

// ErrInvalidCode is the one error for every refused code, so that it reveals nothing of the account.
var ErrInvalidCode = errors.New("the login code is wrong, expired or used")

type loginCode struct {
	ID             int64
	Email          string
	ClientNetwork  string
	CodeHash       []byte
	FailedAttempts int
	IsUsed         bool
	CreatedAt      time.Time
}

// RequestLoginCode queues a mail with a login code for email. It returns a *ratelimit.ExceededError
// if email or clientIP has requested too many.
func (s *Service) RequestLoginCode(ctx context.Context, email string, clientIP netip.Addr) error {
	email, err := account.NormalizeEmail(email)
	if err != nil {
		return err
	}
	request := loginCode{Email: email, ClientNetwork: formatClientNetwork(clientIP), CreatedAt: s.Now()}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.checkRequestLimits(tx, request); err != nil {
			return err
		}
		return tx.Create(&request).Error
	})
	if err != nil {
		return err
	}
	if err := s.Jobs.EnqueueLoginCodeMail(ctx, request.ID); err != nil {
		// A request that sends no mail must not count for the limits or replace the previous code.
		return errors.Join(err, s.DB.WithContext(context.WithoutCancel(ctx)).Delete(&request).Error)
	}
	return nil
}

// SendLoginCode generates the code for a request and mails it, unless the request is no longer
// usable. The job generates the code so that its plain text is in neither PostgreSQL nor Redis.
func (s *Service) SendLoginCode(ctx context.Context, loginCodeID int64) error {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate login code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)

	request := loginCode{ID: loginCodeID}
	result := s.DB.WithContext(ctx).Model(&request).Clauses(clause.Returning{}).
		Scopes(s.whereUsable).
		Update("code_hash", s.hashLoginCode(loginCodeID, code))
	if result.Error != nil {
		return fmt.Errorf("store login code hash: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}

	err = s.Mail.SendLoginCode(ctx, request.Email, code, loginCodeLifetime)
	if errors.Is(err, mail.ErrRejected) {
		return errors.Join(err, jobs.ErrSkipRetry)
	}
	return err
}

// VerifyLoginCode exchanges the latest code of email for a new auth session, and creates the account
// on its first sign-in. It returns ErrInvalidCode if it refuses code.
func (s *Service) VerifyLoginCode(ctx context.Context, email, code string) (Credentials, error) {
	email, err := account.NormalizeEmail(email)
	if err != nil {
		return Credentials{}, err
	}
	code = strings.Join(strings.Fields(code), "")

	var credentials Credentials
	var isAccepted bool
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		// A wrong code is not an error here, because the count of failed attempts must be committed.
		if isAccepted, err = s.redeemLoginCode(tx, email, code); err != nil || !isAccepted {
			return err
		}
		credentials, err = s.createAuthSession(tx, email)
		return err
	})
	if err != nil {
		return Credentials{}, fmt.Errorf("verify login code: %w", err)
	}
	if !isAccepted {
		return Credentials{}, ErrInvalidCode
	}
	return credentials, nil
}

// DeleteLoginCodes removes the login codes of email, which no foreign key ties to its account.
func DeleteLoginCodes(tx *gorm.DB, email string) error {
	if err := tx.Delete(&loginCode{}, "email = ?", email).Error; err != nil {
		return fmt.Errorf("delete login codes: %w", err)
	}
	return nil
}

// redeemLoginCode marks the usable code of email as used if it equals code, and otherwise counts a
// failed attempt.
func (s *Service) redeemLoginCode(tx *gorm.DB, email, code string) (isAccepted bool, err error) {
	var stored loginCode
	err = tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Scopes(s.whereUsable).
		Take(&stored, "email = ?", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return false, nil
	}
	if err != nil {
		return false, err
	}
	if !hmac.Equal(stored.CodeHash, s.hashLoginCode(stored.ID, code)) {
		return false, tx.Model(&stored).Update("failed_attempts", stored.FailedAttempts+1).Error
	}
	return true, tx.Model(&stored).Update("is_used", true).Error
}

// whereUsable is the scope of the login codes that are not used, exhausted, expired or replaced.
func (s *Service) whereUsable(db *gorm.DB) *gorm.DB {
	return db.
		Where("NOT is_used AND failed_attempts < ?", maxFailedAttempts).
		Where("created_at > ?", s.Now().Add(-loginCodeLifetime)).
		Where(`NOT EXISTS (
			SELECT FROM login_codes newer WHERE newer.email = login_codes.email AND newer.id > login_codes.id
		)`)
}

// hashLoginCode uses a key, because a plain hash of 6 digits is reversed by trying them all.
func (s *Service) hashLoginCode(loginCodeID int64, code string) []byte {
	return s.computeMAC("login code", fmt.Sprintf("%d:%s", loginCodeID, code))
}
