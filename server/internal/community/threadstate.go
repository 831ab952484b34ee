package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

var forUpdate = clause.Locking{Strength: clause.LockingStrengthUpdate}

type threadRow struct {
	ID               uuid.UUID
	ReplyCount       int
	LastPostSequence int64
	LastActivityAt   time.Time
}

func (threadRow) TableName() string { return "threads" }

// changePost runs change on a post while its thread is locked, then updates the thread's summary
// and tells the readers.
func (s *Service) changePost(ctx context.Context, postID uuid.UUID, change func(*gorm.DB, postRow) error) error {
	var original postRow
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if original, err = lockPost(tx, postID); err != nil {
			return err
		}
		if err := change(tx, original); err != nil {
			return err
		}
		return updateThreadSummary(tx, original.ThreadID)
	})
	if err != nil {
		return err
	}
	// An event reaches every reader, so repeating a deletion must not cause another.
	if !original.Deleted {
		s.Events.PublishThreadChanged(original.ThreadID)
	}
	return nil
}

// lockThread serialises changes to the posts of a thread until tx ends.
func lockThread(tx *gorm.DB, threadID uuid.UUID) error {
	err := tx.Clauses(forUpdate).Take(&threadRow{}, "id = ?", threadID).Error
	return wrapLookupError(err, "thread", threadID)
}

// lockPost locks the thread of a post, and returns the post even if it is hidden or deleted.
func lockPost(tx *gorm.DB, postID uuid.UUID) (postRow, error) {
	var post postRow
	err := tx.Clauses(forUpdate).Take(&threadRow{}, "id = (SELECT thread_id FROM posts WHERE id = ?)", postID).Error
	if err == nil {
		err = tx.Take(&post, "id = ?", postID).Error
	}
	return post, wrapLookupError(err, "post", postID)
}

// updateThreadSummary recalculates a locked thread's row from its first post and visible replies.
func updateThreadSummary(tx *gorm.DB, threadID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE threads SET (reply_count, last_post_sequence, last_activity_at) = (
			SELECT count(*) - 1, max(sequence), max(created_at)
			FROM posts
			WHERE thread_id = threads.id AND (posts.id = threads.id OR NOT (hidden OR deleted))
		)
		WHERE id = ?`, threadID).Error
	if err != nil {
		return fmt.Errorf("update summary of thread %s: %w", threadID, err)
	}
	return nil
}
