package recordsync

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// SelectLiveRecordings returns a query on the table "recordings" for those that are not deleted,
// and whose session and reed are not deleted. A parent that has not arrived yet counts as live.
func SelectLiveRecordings(db *gorm.DB) *gorm.DB {
	return db.Table("recordings").
		Joins("LEFT JOIN sessions ON sessions.owner_id = recordings.owner_id AND sessions.id = recordings.session_id").
		// A session can move to another reed, and its recordings move with it.
		Joins(`LEFT JOIN reeds ON reeds.owner_id = recordings.owner_id
			AND reeds.id = coalesce(sessions.reed_id, recordings.reed_id)`).
		Where("NOT recordings.deleted AND sessions.deleted IS NOT TRUE AND reeds.deleted IS NOT TRUE")
}

// SetRemotePath sets or, with nil, clears the remotePath of a recording, and gives it the next
// revision. updatedAt stays, so this never wins over a device's edit. tx must hold the account's
// lock.
func SetRemotePath(tx *gorm.DB, ownerID, recordingID uuid.UUID, remotePath *string) error {
	revision, err := allocateRevisions(tx, ownerID, 1)
	if err != nil {
		return err
	}
	err = tx.Table("recordings").
		Where("owner_id = ? AND id = ?", ownerID, recordingID).
		Updates(map[string]any{"remote_path": remotePath, "revision": revision}).Error
	if err != nil {
		return fmt.Errorf("set remote path of recording %s: %w", recordingID, err)
	}
	return nil
}
