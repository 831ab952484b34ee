package recordsync

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const revisionsPerPage = 2000

// ErrUnknownCheckpoint reports a device that has pulled changes which this database does not have.
var ErrUnknownCheckpoint = errors.New("unknown checkpoint or revision; push every record and pull from 0")

// Page is, as JSON, the contract's PullPage.
type Page struct {
	// Changes holds a slice of records for each table.
	Changes    map[string]any `json:"changes"`
	Cursor     int64          `json:"cursor"`
	Checkpoint *uuid.UUID     `json:"checkpoint"`
	HasMore    bool           `json:"hasMore"`
}

// Pull returns the records of the revisions that follow since. checkpointID is that of the device's
// previous pull, or nil.
func (s *Service) Pull(ctx context.Context, ownerID uuid.UUID, since int64, checkpointID *uuid.UUID) (Page, error) {
	db := s.DB.WithContext(ctx)
	if checkpointID != nil {
		if err := requireCheckpoint(db, ownerID, *checkpointID); err != nil {
			return Page{}, err
		}
	}
	// Every revision up to this one is committed. A row that changes during the queries below moves
	// above it, to the next pull, so they need no snapshot.
	latest, err := findLatestCheckpoint(db, ownerID)
	if err != nil {
		return Page{}, err
	}
	if since > latest.Revision {
		return Page{}, ErrUnknownCheckpoint
	}

	cursor := min(since+revisionsPerPage, latest.Revision)
	page := Page{Changes: map[string]any{}, Cursor: cursor, HasMore: cursor < latest.Revision}
	if latest.Revision > 0 {
		page.Checkpoint = &latest.ID
	}
	for tableName, table := range tables {
		if page.Changes[tableName], err = table.findRecords(db, ownerID, since, cursor); err != nil {
			return Page{}, fmt.Errorf("read %s: %w", tableName, err)
		}
	}
	return page, nil
}

func requireCheckpoint(db *gorm.DB, ownerID, checkpointID uuid.UUID) error {
	err := db.Take(&checkpoint{}, "owner_id = ? AND id = ?", ownerID, checkpointID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrUnknownCheckpoint
	}
	if err != nil {
		return fmt.Errorf("find checkpoint: %w", err)
	}
	return nil
}
