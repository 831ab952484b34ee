// Package media stores the audio files of recordings.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"reedwell/server/internal/account"
	"reedwell/server/internal/apperror"
	"reedwell/server/internal/events"
	"reedwell/server/internal/recordsync"
)

// ErrQuotaExceeded reports a file that does not fit in the account's quota.
var ErrQuotaExceeded = errors.New("audio quota exceeded")

// Service uploads, opens and removes audio files.
type Service struct {
	DB      *gorm.DB
	Storage *Storage
	Events  *events.Broker
	Now     func() time.Time
	// QuotaBytes limits the total size of one account's files.
	QuotaBytes int64
}

// Upload is an incoming audio file.
type Upload struct {
	OwnerID     uuid.UUID
	RecordingID uuid.UUID
	Content     io.Reader
	// DeclaredBytes is the size that the client announced, or 0 if it announced none.
	DeclaredBytes int64
}

type mediaFile struct {
	OwnerID     uuid.UUID `gorm:"primaryKey"`
	RecordingID uuid.UUID `gorm:"primaryKey"`
	SizeBytes   int64
}

// StoreFile stores upload and returns the recording's new remotePath. It returns
// apperror.ErrNotFound unless the owner has that recording, and ErrQuotaExceeded.
func (s *Service) StoreFile(ctx context.Context, upload Upload) (string, error) {
	// This check only spares writing a file that would be refused. The one under the lock decides.
	file := mediaFile{OwnerID: upload.OwnerID, RecordingID: upload.RecordingID, SizeBytes: upload.DeclaredBytes}
	if err := s.checkUpload(s.DB.WithContext(ctx), file); err != nil {
		return "", err
	}

	temporaryPath, sizeBytes, err := s.Storage.writeTemporaryFile(upload.Content)
	if err != nil {
		return "", err
	}
	defer discardTemporaryFile(temporaryPath)
	if sizeBytes == 0 {
		return "", fmt.Errorf("%w: the body is empty", apperror.ErrInvalid)
	}
	file.SizeBytes = sizeBytes

	remotePath := "/media/" + file.RecordingID.String()
	err = account.RunLocked(ctx, s.DB, file.OwnerID, func(tx *gorm.DB) error {
		if err := s.checkUpload(tx, file); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&file).Error; err != nil {
			return fmt.Errorf("store media file row: %w", err)
		}
		if err := recordsync.SetRemotePath(tx, file.OwnerID, file.RecordingID, &remotePath); err != nil {
			return err
		}
		return s.Storage.commitFile(temporaryPath, file.OwnerID, file.RecordingID)
	})
	if err != nil {
		return "", err
	}
	s.Events.PublishRecordsChanged(file.OwnerID)
	return remotePath, nil
}

// OpenFile opens the audio of a recording, or returns apperror.ErrNotFound. The caller closes it.
func (s *Service) OpenFile(ctx context.Context, ownerID, recordingID uuid.UUID) (*os.File, error) {
	if err := requireLiveRecording(s.DB.WithContext(ctx), ownerID, recordingID); err != nil {
		return nil, err
	}
	if err := s.Storage.checkMounted(); err != nil {
		return nil, err
	}
	file, err := s.Storage.openFile(ownerID, recordingID)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("%w: the audio of recording %s is not uploaded", apperror.ErrNotFound, recordingID)
	}
	return file, err
}

func (s *Service) checkUpload(db *gorm.DB, file mediaFile) error {
	if err := requireLiveRecording(db, file.OwnerID, file.RecordingID); err != nil {
		return err
	}
	var usedBytes int64
	err := db.Model(&mediaFile{}).
		Select("coalesce(sum(size_bytes), 0)::bigint").
		Where("owner_id = ? AND recording_id <> ?", file.OwnerID, file.RecordingID).
		Find(&usedBytes).Error
	if err != nil {
		return fmt.Errorf("sum media file sizes: %w", err)
	}
	if usedBytes+file.SizeBytes > s.QuotaBytes {
		return fmt.Errorf("%w: the account uses %d of %d bytes, and the file has %d",
			ErrQuotaExceeded, usedBytes, s.QuotaBytes, file.SizeBytes)
	}
	return nil
}

func requireLiveRecording(db *gorm.DB, ownerID, recordingID uuid.UUID) error {
	var recordingCount int64
	err := recordsync.SelectLiveRecordings(db).
		Where("recordings.owner_id = ? AND recordings.id = ?", ownerID, recordingID).
		Count(&recordingCount).Error
	if err != nil {
		return fmt.Errorf("find recording %s: %w", recordingID, err)
	}
	if recordingCount == 0 {
		return fmt.Errorf("%w: recording %s is unknown or deleted", apperror.ErrNotFound, recordingID)
	}
	return nil
}
