// Package accountdeletion deletes an account from every package that holds its data.
package accountdeletion

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"reedwell/server/internal/account"
	"reedwell/server/internal/auth"
	"reedwell/server/internal/community"
	"reedwell/server/internal/events"
	"reedwell/server/internal/jobs"
	"reedwell/server/internal/media"
)

// Service deletes accounts.
type Service struct {
	DB      *gorm.DB
	Storage *media.Storage
	Events  *events.Broker
	Jobs    *jobs.Queue
}

// DeleteAccount removes every row of owner and anonymises its posts. A job removes its audio.
func (s *Service) DeleteAccount(ctx context.Context, owner account.Account) error {
	var threadIDs []uuid.UUID
	err := account.RunLocked(ctx, s.DB, owner.ID, func(tx *gorm.DB) (err error) {
		if err := auth.DeleteLoginCodes(tx, owner.Email); err != nil {
			return err
		}
		if threadIDs, err = community.AnonymizePosts(tx, owner.ID); err != nil {
			return err
		}
		if err := account.Delete(tx, owner.ID); err != nil {
			return err
		}
		// The marker precedes the commit, so that neither a crash nor a lost job leaves audio behind.
		return s.Storage.CreateDeletionMarker(owner.ID)
	})
	if err != nil {
		return err
	}

	s.Jobs.EnqueueMediaCleanup(ctx, owner.ID)
	s.Events.PublishAccountDeleted(owner.ID)
	for _, threadID := range threadIDs {
		s.Events.PublishThreadChanged(threadID)
	}
	return nil
}
