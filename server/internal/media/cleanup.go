package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"reedwell/server/internal/account"
	"reedwell/server/internal/recordsync"
)

// abandonedUploadAge is longer than the HTTP timeout of an upload.
const abandonedUploadAge = time.Hour

// CleanAll runs CleanAccount for every account that needs it, and removes the temporary files that
// a stopped process left behind.
func (s *Service) CleanAll(ctx context.Context) error {
	var ownerIDs []uuid.UUID
	if err := selectObsoleteFiles(s.DB.WithContext(ctx)).Distinct().Pluck("owner_id", &ownerIDs).Error; err != nil {
		return fmt.Errorf("find accounts with obsolete audio: %w", err)
	}
	markedIDs, err := s.Storage.listDeletionMarkers()
	for _, ownerID := range append(ownerIDs, markedIDs...) {
		err = errors.Join(err, s.CleanAccount(ctx, ownerID))
	}
	return errors.Join(err, s.Storage.removeTemporaryFiles(s.Now().Add(-abandonedUploadAge)))
}

// CleanAccount removes the audio of an account's deleted recordings, sessions and reeds, or all its
// audio if the account itself is deleted.
func (s *Service) CleanAccount(ctx context.Context, ownerID uuid.UUID) error {
	if err := s.Storage.checkMounted(); err != nil {
		return err
	}
	var obsoleteFiles []mediaFile
	err := account.RunLocked(ctx, s.DB, ownerID, func(tx *gorm.DB) error {
		if err := selectObsoleteFiles(tx).Find(&obsoleteFiles, "owner_id = ?", ownerID).Error; err != nil {
			return err
		}
		for _, file := range obsoleteFiles {
			if err := s.removeFile(tx, file); err != nil {
				return err
			}
		}
		if err := s.removeOrphanedFiles(tx, ownerID); err != nil {
			return err
		}
		// The account exists, so a marker can only be from a deletion that was rolled back.
		return s.Storage.removeDeletionMarker(ownerID)
	})
	if errors.Is(err, account.ErrDeleted) {
		err = s.Storage.removeAccountIfMarked(ownerID)
	}
	if err != nil {
		return fmt.Errorf("clean audio of account %s: %w", ownerID, err)
	}
	if len(obsoleteFiles) > 0 {
		s.Events.PublishRecordsChanged(ownerID)
	}
	return nil
}

// removeFile also clears remotePath: if a later edit revives the recording, a device that still has
// the audio uploads it again.
func (s *Service) removeFile(tx *gorm.DB, file mediaFile) error {
	if err := tx.Delete(&file).Error; err != nil {
		return err
	}
	if err := recordsync.SetRemotePath(tx, file.OwnerID, file.RecordingID, nil); err != nil {
		return err
	}
	return s.Storage.removeFile(file.OwnerID, file.RecordingID)
}

// removeOrphanedFiles removes the audio of deleted recordings that has no mediaFile row, because its
// upload was rolled back after the rename. A file without a record stays: the database may have been
// restored from a backup.
func (s *Service) removeOrphanedFiles(tx *gorm.DB, ownerID uuid.UUID) error {
	liveIDs := recordsync.SelectLiveRecordings(tx).Select("recordings.id").Where("recordings.owner_id = ?", ownerID)
	var deletedIDs []uuid.UUID
	err := tx.Table("recordings").Where("owner_id = ? AND id NOT IN (?)", ownerID, liveIDs).Pluck("id", &deletedIDs).Error
	if err != nil {
		return fmt.Errorf("find deleted recordings: %w", err)
	}
	for _, recordingID := range deletedIDs {
		if err := s.Storage.removeFile(ownerID, recordingID); err != nil {
			return err
		}
	}
	return nil
}

func selectObsoleteFiles(db *gorm.DB) *gorm.DB {
	liveRecording := recordsync.SelectLiveRecordings(db).
		Select("1").
		Where("recordings.owner_id = media_files.owner_id AND recordings.id = media_files.recording_id")
	return db.Model(&mediaFile{}).Where("NOT EXISTS (?)", liveRecording)
}
