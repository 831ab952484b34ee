package community

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"reedwell/server/internal/account"
	"reedwell/server/internal/apperror"
)

// BlockedAuthor is an author whose posts one account does not see.
type BlockedAuthor struct {
	ID          uuid.UUID
	DisplayName string
	Sequence    int64
}

type block struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	AuthorID  uuid.UUID `gorm:"primaryKey"`
}

var latestBlockFirst = ordering[BlockedAuthor]{
	column:       "blocks.sequence",
	isDescending: true,
	getValue:     func(author BlockedAuthor) int64 { return author.Sequence },
}

// BlockAuthor removes the posts of authorID from what blocker reads. It returns
// apperror.ErrNotFound if authorID has no account.
func (s *Service) BlockAuthor(ctx context.Context, blocker account.Account, authorID uuid.UUID) error {
	if authorID == blocker.ID {
		return fmt.Errorf("%w: authorId is the caller's own id", apperror.ErrInvalid)
	}
	err := s.DB.WithContext(ctx).
		Clauses(clause.OnConflict{DoNothing: true}).
		Create(&block{BlockerID: blocker.ID, AuthorID: authorID}).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return newNotFoundError("author", authorID)
	}
	if err != nil {
		return fmt.Errorf("block author %s: %w", authorID, err)
	}
	return nil
}

// UnblockAuthor undoes BlockAuthor.
func (s *Service) UnblockAuthor(ctx context.Context, blocker account.Account, authorID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Delete(&block{}, "blocker_id = ? AND author_id = ?", blocker.ID, authorID).Error
	if err != nil {
		return fmt.Errorf("unblock author %s: %w", authorID, err)
	}
	return nil
}

// ListBlockedAuthors returns the authors whom blocker has blocked.
func (s *Service) ListBlockedAuthors(
	ctx context.Context, blocker account.Account, request PageRequest,
) (Page[BlockedAuthor], error) {
	query := s.DB.WithContext(ctx).Table("blocks").
		Select("authors.id, authors.display_name, blocks.sequence").
		Joins("JOIN accounts authors ON authors.id = blocks.author_id").
		Where("blocks.blocker_id = ?", blocker.ID)
	return findPage(query, latestBlockFirst, request)
}
