package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"reedwell/server/internal/account"
	"reedwell/server/internal/apperror"
)

// DeletePost erases a post of author, and with a first post its whole thread. For a post of someone
// else it returns apperror.ErrForbidden, or apperror.ErrNotFound if author may not read it.
func (s *Service) DeletePost(ctx context.Context, author account.Account, postID uuid.UUID) error {
	return s.changePost(ctx, postID, func(tx *gorm.DB, post postRow) error {
		if !post.isWrittenBy(author.ID) {
			if err := requireVisiblePost(tx, author, post); err != nil {
				return err
			}
			return fmt.Errorf("%w: only its author can delete a post", apperror.ErrForbidden)
		}
		// The thread_id of other posts equals postID only if this is a first post.
		erasedIDs := tx.Model(&postRow{}).Select("id").Where("id = ? OR thread_id = ?", postID, postID)
		err := tx.Model(&postRow{}).
			Where("id IN (?)", erasedIDs).
			Updates(map[string]any{"deleted": true, "title": nil, "body": ""}).Error
		if err != nil {
			return fmt.Errorf("erase post %s: %w", postID, err)
		}
		return tx.Delete(&report{}, "post_id IN (?)", erasedIDs).Error
	})
}

// AnonymizePosts removes authorID from its posts, and returns the ids of their threads. tx must hold
// the account's lock.
func AnonymizePosts(tx *gorm.DB, authorID uuid.UUID) ([]uuid.UUID, error) {
	// Locking in id order avoids a deadlock with the deletion of another author in the same threads.
	var threadIDs []uuid.UUID
	err := tx.Model(&threadRow{}).Clauses(forUpdate).
		Where("id IN (SELECT thread_id FROM posts WHERE author_id = ?)", authorID).
		Order("id").
		Pluck("id", &threadIDs).Error
	if err != nil {
		return nil, fmt.Errorf("lock threads of author %s: %w", authorID, err)
	}
	if err := tx.Model(&postRow{}).Where("author_id = ?", authorID).Update("author_id", nil).Error; err != nil {
		return nil, fmt.Errorf("anonymise posts of author %s: %w", authorID, err)
	}
	return threadIDs, nil
}
