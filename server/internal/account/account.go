// Package account owns accounts and their profiles.
package account

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"reedwell/server/internal/apperror"
	"reedwell/server/internal/plaintext"
)

// DeletedDisplayName is the author name on the posts of a deleted account. No account may use it.
const DeletedDisplayName = "Deleted player"

// ErrDeleted reports an account that was deleted while a request or job for it was under way.
var ErrDeleted = fmt.Errorf("%w: the account is deleted", apperror.ErrUnauthorized)

// Account is one player.
type Account struct {
	ID    uuid.UUID
	Email string
	// DisplayName is empty until the player chooses one.
	DisplayName string
	IsModerator bool
	CreatedAt   time.Time
}

// FindOrCreate returns the account of email, which must be normalised, and creates it if needed.
func FindOrCreate(tx *gorm.DB, email string, now time.Time) (Account, error) {
	candidate := Account{ID: uuid.New(), Email: email, CreatedAt: now}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&candidate).Error; err != nil {
		return Account{}, fmt.Errorf("create account: %w", err)
	}
	var stored Account
	if err := tx.Take(&stored, "email = ?", email).Error; err != nil {
		return Account{}, fmt.Errorf("find account: %w", err)
	}
	return stored, nil
}

// RunLocked runs work in a transaction that holds the lock on the account's row, which serialises
// the account's writes across instances. It returns ErrDeleted if there is no such account.
func RunLocked(ctx context.Context, db *gorm.DB, id uuid.UUID, work func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Unlike FOR UPDATE, this strength does not block inserts of rows that reference the account.
		err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Select("id").Take(&Account{}, "id = ?", id).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return ErrDeleted
		}
		if err != nil {
			return fmt.Errorf("lock account %s: %w", id, err)
		}
		return work(tx)
	})
}

// Delete removes an account and, through foreign keys, every row that it owns.
func Delete(tx *gorm.DB, id uuid.UUID) error {
	if err := tx.Delete(&Account{}, "id = ?", id).Error; err != nil {
		return fmt.Errorf("delete account %s: %w", id, err)
	}
	return nil
}

// Service changes profiles.
type Service struct {
	DB *gorm.DB
}

// SetDisplayName stores displayName, trimmed, and returns the updated account.
func (s *Service) SetDisplayName(ctx context.Context, id uuid.UUID, displayName string) (Account, error) {
	displayName, err := plaintext.TrimRequired("displayName", displayName)
	if err != nil {
		return Account{}, err
	}
	if strings.EqualFold(displayName, DeletedDisplayName) {
		return Account{}, fmt.Errorf("%w: displayName must not be %q", apperror.ErrInvalid, DeletedDisplayName)
	}
	updated := Account{ID: id}
	result := s.DB.WithContext(ctx).Model(&updated).Clauses(clause.Returning{}).Update("display_name", displayName)
	if result.Error != nil {
		return Account{}, fmt.Errorf("update display name: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Account{}, ErrDeleted
	}
	return updated, nil
}

// SetModerator grants or revokes moderator rights. It returns apperror.ErrNotFound if email has no
// account.
func (s *Service) SetModerator(ctx context.Context, email string, isModerator bool) error {
	email, err := NormalizeEmail(email)
	if err != nil {
		return err
	}
	result := s.DB.WithContext(ctx).Model(&Account{}).Where("email = ?", email).Update("is_moderator", isModerator)
	if result.Error != nil {
		return fmt.Errorf("update moderator flag: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("%w: %s has no account; it is created at the first sign-in", apperror.ErrNotFound, email)
	}
	return nil
}
