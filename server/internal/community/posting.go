package community

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"reedwell/server/internal/account"
	"reedwell/server/internal/plaintext"
	"reedwell/server/internal/ratelimit"
)

const postsPerHour = 10

var (
	// ErrDisplayNameRequired reports an author who has not chosen a display name.
	ErrDisplayNameRequired = errors.New("set a display name before posting")
	// ErrIDConflict reports a post id that is in use, other than by a repeat of the same request.
	ErrIDConflict = errors.New("id belongs to another post, or to a hidden or deleted one")
)

// CreateThread starts a thread and returns its first post, whose id is also the thread's. Repeating
// the call with the same id returns the stored post. Above the limit of posts an hour, it returns a
// *ratelimit.ExceededError.
func (s *Service) CreateThread(
	ctx context.Context, author account.Account, id uuid.UUID, title, body string,
) (Post, error) {
	title, err := plaintext.TrimRequired("title", title)
	if err != nil {
		return Post{}, err
	}
	return s.createPost(ctx, author, postRow{ID: id, ThreadID: id, Title: &title, Body: body})
}

// CreateReply adds a post to a thread. It is repeatable and limited like CreateThread.
func (s *Service) CreateReply(
	ctx context.Context, author account.Account, threadID, id uuid.UUID, body string,
) (Post, error) {
	if id == threadID {
		return Post{}, ErrIDConflict
	}
	return s.createPost(ctx, author, postRow{ID: id, ThreadID: threadID, Body: body})
}

func (s *Service) createPost(ctx context.Context, author account.Account, draft postRow) (post Post, err error) {
	if draft.Body, err = plaintext.TrimRequired("body", draft.Body); err != nil {
		return Post{}, err
	}
	if author.DisplayName == "" {
		return Post{}, ErrDisplayNameRequired
	}

	var isRepeated bool
	// The account's lock makes the rate limit exact across requests and instances.
	err = account.RunLocked(ctx, s.DB, author.ID, func(tx *gorm.DB) (err error) {
		if !draft.isFirstPost() {
			if err := lockOpenThread(tx, author, draft.ThreadID); err != nil {
				return err
			}
		}
		if isRepeated, err = isAlreadyStored(tx, author, draft); err != nil {
			return err
		}
		if !isRepeated {
			if err := s.insertPost(tx, author, draft); err != nil {
				return err
			}
		}
		return wrapLookupError(selectPosts(tx, author).Take(&post, "posts.id = ?", draft.ID).Error, "post", draft.ID)
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Post{}, ErrIDConflict
	}
	if err != nil {
		return Post{}, err
	}
	// An event reaches every reader, and the rate limit does not count a repeated request.
	if !isRepeated {
		s.Events.PublishThreadChanged(post.ThreadID)
	}
	return post, nil
}

// isAlreadyStored reports whether an earlier request of author stored draft.
func isAlreadyStored(tx *gorm.DB, author account.Account, draft postRow) (bool, error) {
	var postCount int64
	err := tx.Model(&postRow{}).
		Where("id = ? AND thread_id = ? AND author_id = ?", draft.ID, draft.ThreadID, author.ID).
		Where("NOT hidden AND NOT deleted").
		Count(&postCount).Error
	if err != nil {
		return false, fmt.Errorf("find post %s: %w", draft.ID, err)
	}
	return postCount > 0, nil
}

// insertPost returns gorm.ErrDuplicatedKey if the id of draft is in use.
func (s *Service) insertPost(tx *gorm.DB, author account.Account, draft postRow) error {
	draft.AuthorID = &author.ID
	draft.CreatedAt = s.Now()
	err := ratelimit.Check(draft.CreatedAt, ratelimit.Limit{
		Rows:   tx.Model(&postRow{}).Where("author_id = ?", author.ID),
		Count:  postsPerHour,
		Window: time.Hour,
		Unit:   "posts an hour",
	})
	if err != nil {
		return err
	}
	if draft.isFirstPost() {
		if err := tx.Create(&threadRow{ID: draft.ThreadID}).Error; err != nil {
			return fmt.Errorf("create thread: %w", err)
		}
	}
	if err := tx.Create(&draft).Error; err != nil {
		return fmt.Errorf("create post: %w", err)
	}
	return updateThreadSummary(tx, draft.ThreadID)
}

// lockOpenThread locks a thread that author may reply to. A hidden thread takes no replies, not even
// from a moderator.
func lockOpenThread(tx *gorm.DB, author account.Account, threadID uuid.UUID) error {
	if err := lockThread(tx, threadID); err != nil {
		return err
	}
	author.IsModerator = false
	_, err := findThread(tx, author, threadID)
	return err
}
