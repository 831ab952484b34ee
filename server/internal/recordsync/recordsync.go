// Package recordsync stores each account's journal records and serves them in revision order. Of
// two versions of a record, the one with the later updatedAt wins.
package recordsync

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"reedwell/server/internal/events"
	"reedwell/server/internal/jobs"
)

// Service handles pushes and pulls.
type Service struct {
	DB     *gorm.DB
	Events *events.Broker
	Jobs   *jobs.Queue
}

// checkpoint marks one committed change of an account's records. Its id is random, so a database
// restored from a backup never knows a later one, even when it reaches the same revision again.
type checkpoint struct {
	OwnerID  uuid.UUID `gorm:"primaryKey"`
	ID       uuid.UUID `gorm:"primaryKey"`
	Revision int64
}

// findLatestCheckpoint returns the zero value for an account that has stored no record.
func findLatestCheckpoint(db *gorm.DB, ownerID uuid.UUID) (checkpoint, error) {
	var latest checkpoint
	if err := db.Where("owner_id = ?", ownerID).Order("revision DESC").Limit(1).Find(&latest).Error; err != nil {
		return checkpoint{}, fmt.Errorf("find latest checkpoint: %w", err)
	}
	return latest, nil
}

// allocateRevisions takes the account's next count revisions and returns the first. tx must hold
// the account's lock, so that revisions are committed in order.
func allocateRevisions(tx *gorm.DB, ownerID uuid.UUID, count int) (int64, error) {
	latest, err := findLatestCheckpoint(tx, ownerID)
	if err != nil {
		return 0, err
	}
	next := checkpoint{OwnerID: ownerID, ID: uuid.New(), Revision: latest.Revision + int64(count)}
	if err := tx.Create(&next).Error; err != nil {
		return 0, fmt.Errorf("create checkpoint: %w", err)
	}
	return latest.Revision + 1, nil
}
