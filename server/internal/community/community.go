// Package community owns threads, posts, reports and blocks.
//
// A transaction takes its locks in the order account, thread, post.
package community

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"reedwell/server/internal/account"
	"reedwell/server/internal/apperror"
	"reedwell/server/internal/events"
	"reedwell/server/internal/jsontime"
)

// authorDisplayColumn needs authorJoin.
const authorDisplayColumn = "coalesce(authors.display_name, '" + account.DeletedDisplayName + "') AS author_display"

const authorJoin = "LEFT JOIN accounts authors ON authors.id = posts.author_id"

const postColumns = `posts.id, posts.sequence, posts.thread_id, posts.author_id, posts.title, posts.body,
	posts.created_at, posts.hidden, ` + authorDisplayColumn

// Service reads and changes the community. Each method takes the account that acts; for reading,
// the zero account is a signed-out reader.
type Service struct {
	DB     *gorm.DB
	Events *events.Broker
	Now    func() time.Time
}

// Post is a post as a reader sees it.
type Post struct {
	ID       uuid.UUID
	Sequence int64
	ThreadID uuid.UUID
	// AuthorID is nil once the author's account is deleted.
	AuthorID      *uuid.UUID
	AuthorDisplay string
	// Title is nil on a reply.
	Title     *string
	Body      string
	CreatedAt jsontime.Timestamp
	Hidden    bool
}

type postRow struct {
	ID        uuid.UUID
	ThreadID  uuid.UUID
	AuthorID  *uuid.UUID
	Title     *string
	Body      string
	Hidden    bool
	Deleted   bool
	CreatedAt time.Time
}

func (postRow) TableName() string { return "posts" }

func (p postRow) isFirstPost() bool {
	return p.ID == p.ThreadID
}

func (p postRow) isWrittenBy(accountID uuid.UUID) bool {
	return p.AuthorID != nil && *p.AuthorID == accountID
}

// whereVisibleTo is the scope of the rows of "posts" that viewer may read.
func whereVisibleTo(viewer account.Account) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		db = db.Where("NOT posts.deleted")
		if !viewer.IsModerator {
			db = db.Where("NOT posts.hidden")
		}
		if viewer.ID != uuid.Nil {
			db = db.Where(`NOT EXISTS (
				SELECT FROM blocks WHERE blocks.blocker_id = ? AND blocks.author_id = posts.author_id
			)`, viewer.ID)
		}
		return db
	}
}

// selectPosts returns a query for the Post values that viewer may read.
func selectPosts(db *gorm.DB, viewer account.Account) *gorm.DB {
	return db.Table("posts").Select(postColumns).Joins(authorJoin).Scopes(whereVisibleTo(viewer))
}

// requireVisiblePost returns apperror.ErrNotFound unless viewer may read both post and its thread.
func requireVisiblePost(db *gorm.DB, viewer account.Account, post postRow) error {
	for _, id := range []uuid.UUID{post.ID, post.ThreadID} {
		if err := selectPosts(db, viewer).Take(&Post{}, "posts.id = ?", id).Error; err != nil {
			return wrapLookupError(err, "post", post.ID)
		}
	}
	return nil
}

// wrapLookupError turns a missing row into apperror.ErrNotFound. kind names what id identifies.
func wrapLookupError(err error, kind string, id uuid.UUID) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return newNotFoundError(kind, id)
	}
	if err != nil {
		return fmt.Errorf("find %s %s: %w", kind, id, err)
	}
	return nil
}

func newNotFoundError(kind string, id uuid.UUID) error {
	return fmt.Errorf("%w: %s %s", apperror.ErrNotFound, kind, id)
}
