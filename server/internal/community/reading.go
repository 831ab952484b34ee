package community

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"reedwell/server/internal/account"
	"reedwell/server/internal/jsontime"
)

const previewLength = 200

// Thread is a thread as a reader sees it.
type Thread struct {
	ID               uuid.UUID
	Title            string
	Preview          string
	AuthorID         *uuid.UUID
	AuthorDisplay    string
	ReplyCount       int
	CreatedAt        jsontime.Timestamp
	LastActivityAt   jsontime.Timestamp
	LastPostSequence int64
	Hidden           bool
}

var latestActivityFirst = ordering[Thread]{
	column:       "threads.last_post_sequence",
	isDescending: true,
	getValue:     func(thread Thread) int64 { return thread.LastPostSequence },
}

var oldestPostFirst = ordering[Post]{
	column:   "posts.sequence",
	getValue: func(post Post) int64 { return post.Sequence },
}

// ListThreads returns the threads that viewer may read. Unless searchText is blank, it returns only
// those with a matching post that viewer may read.
func (s *Service) ListThreads(
	ctx context.Context, viewer account.Account, searchText string, request PageRequest,
) (Page[Thread], error) {
	db := s.DB.WithContext(ctx)
	query := selectThreads(db, viewer)
	if searchText = sanitizeSearchText(searchText); searchText != "" {
		matches := db.Table("posts").Select("posts.thread_id").
			Scopes(whereVisibleTo(viewer)).
			Where("posts.search_vector @@ plainto_tsquery('english', remove_accents(?))", searchText)
		query = query.Where("threads.id IN (?)", matches)
	}
	return findPage(query, latestActivityFirst, request)
}

// ListPosts returns a thread and the posts in it that viewer may read, or apperror.ErrNotFound if
// viewer may not read the thread.
func (s *Service) ListPosts(
	ctx context.Context, viewer account.Account, threadID uuid.UUID, request PageRequest,
) (Thread, Page[Post], error) {
	db := s.DB.WithContext(ctx)
	thread, err := findThread(db, viewer, threadID)
	if err != nil {
		return Thread{}, Page[Post]{}, err
	}
	page, err := findPage(selectPosts(db, viewer).Where("posts.thread_id = ?", threadID), oldestPostFirst, request)
	return thread, page, err
}

func findThread(db *gorm.DB, viewer account.Account, threadID uuid.UUID) (Thread, error) {
	var thread Thread
	err := selectThreads(db, viewer).Take(&thread, "threads.id = ?", threadID).Error
	return thread, wrapLookupError(err, "thread", threadID)
}

// selectThreads returns a query for the Thread values whose first post viewer may read.
func selectThreads(db *gorm.DB, viewer account.Account) *gorm.DB {
	blockedReplyCount := db.Table("posts replies").Select("count(*)").
		Joins("JOIN blocks ON blocks.author_id = replies.author_id AND blocks.blocker_id = ?", viewer.ID).
		Where("replies.thread_id = threads.id AND NOT replies.hidden AND NOT replies.deleted")
	return db.Table("threads").
		Select(`threads.id, threads.last_activity_at, threads.last_post_sequence,
			threads.reply_count - (?) AS reply_count, left(posts.body, ?) AS preview,
			posts.title, posts.author_id, posts.created_at, posts.hidden, `+authorDisplayColumn,
			blockedReplyCount, previewLength).
		Joins("JOIN posts ON posts.id = threads.id").
		Joins(authorJoin).
		Scopes(whereVisibleTo(viewer))
}

// sanitizeSearchText removes what a URL can carry but PostgreSQL refuses: U+0000 and invalid UTF-8.
func sanitizeSearchText(text string) string {
	return strings.TrimSpace(strings.ReplaceAll(strings.ToValidUTF8(text, " "), "\x00", " "))
}
