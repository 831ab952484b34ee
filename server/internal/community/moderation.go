package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"reedwell/server/internal/account"
	"reedwell/server/internal/apperror"
	"reedwell/server/internal/jsontime"
)

var errNotModerator = fmt.Errorf("%w: the account is not a moderator", apperror.ErrForbidden)

// ReportedPost is a post with a summary of its open reports.
type ReportedPost struct {
	Post

	ThreadTitle         string
	ReportCount         int
	Reasons             []string `gorm:"serializer:json"`
	ReportedAt          jsontime.Timestamp
	FirstReportSequence int64
}

// report is open for as long as its row exists.
type report struct {
	PostID     uuid.UUID `gorm:"primaryKey"`
	ReporterID uuid.UUID `gorm:"primaryKey"`
	Reason     string
	CreatedAt  time.Time
}

var oldestReportFirst = ordering[ReportedPost]{
	column:   "summaries.first_report_sequence",
	getValue: func(reported ReportedPost) int64 { return reported.FirstReportSequence },
}

// ReportPost stores reporter's report of a post, or replaces its reason. It returns
// apperror.ErrNotFound if reporter may not read the post.
func (s *Service) ReportPost(ctx context.Context, reporter account.Account, postID uuid.UUID, reason string) error {
	return account.RunLocked(ctx, s.DB, reporter.ID, func(tx *gorm.DB) error {
		post, err := lockPost(tx, postID)
		if err != nil {
			return err
		}
		if err := requireVisiblePost(tx, reporter, post); err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "post_id"}, {Name: "reporter_id"}},
			DoUpdates: clause.AssignmentColumns([]string{"reason"}),
		}).Create(&report{PostID: postID, ReporterID: reporter.ID, Reason: reason, CreatedAt: s.Now()}).Error
	})
}

// ListReports returns the posts that have open reports. Like the methods below, it returns
// apperror.ErrForbidden unless actor is a moderator.
func (s *Service) ListReports(
	ctx context.Context, actor account.Account, request PageRequest,
) (Page[ReportedPost], error) {
	if !actor.IsModerator {
		return Page[ReportedPost]{}, errNotModerator
	}
	db := s.DB.WithContext(ctx)
	summaries := db.Model(&report{}).
		Select(`post_id, count(*) AS report_count, json_agg(DISTINCT reason ORDER BY reason) AS reasons,
			min(created_at) AS reported_at, min(sequence) AS first_report_sequence`).
		Group("post_id")
	query := db.Table("(?) AS summaries", summaries).
		Select("summaries.*, first_posts.title AS thread_title, " + postColumns).
		Joins("JOIN posts ON posts.id = summaries.post_id").
		Joins("JOIN posts first_posts ON first_posts.id = posts.thread_id").
		Joins(authorJoin)
	return findPage(query, oldestReportFirst, request)
}

// DismissReports closes the reports of a post and leaves the post as it is.
func (s *Service) DismissReports(ctx context.Context, actor account.Account, postID uuid.UUID) error {
	if !actor.IsModerator {
		return errNotModerator
	}
	return closeReports(s.DB.WithContext(ctx), postID)
}

// HidePost hides a post, and with a first post its thread, and closes the post's reports.
func (s *Service) HidePost(ctx context.Context, actor account.Account, postID uuid.UUID) error {
	if !actor.IsModerator {
		return errNotModerator
	}
	return s.changePost(ctx, postID, func(tx *gorm.DB, post postRow) error {
		if err := setHidden(tx, post, true); err != nil {
			return err
		}
		return closeReports(tx, postID)
	})
}

// UnhidePost shows a hidden post again.
func (s *Service) UnhidePost(ctx context.Context, actor account.Account, postID uuid.UUID) error {
	if !actor.IsModerator {
		return errNotModerator
	}
	return s.changePost(ctx, postID, func(tx *gorm.DB, post postRow) error { return setHidden(tx, post, false) })
}

func setHidden(tx *gorm.DB, post postRow, isHidden bool) error {
	if post.Deleted {
		return newNotFoundError("post", post.ID)
	}
	if err := tx.Model(&postRow{}).Where("id = ?", post.ID).Update("hidden", isHidden).Error; err != nil {
		return fmt.Errorf("set hidden of post %s to %t: %w", post.ID, isHidden, err)
	}
	return nil
}

func closeReports(db *gorm.DB, postID uuid.UUID) error {
	if err := db.Delete(&report{}, "post_id = ?", postID).Error; err != nil {
		return fmt.Errorf("close reports of post %s: %w", postID, err)
	}
	return nil
}
