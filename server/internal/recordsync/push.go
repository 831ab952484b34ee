package recordsync

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"reedwell/server/internal/account"
)

// Rejection describes a pushed record that is invalid, and so was not stored.
type Rejection struct {
	TableName string
	// ID is empty if the record has no string id.
	ID     string
	Reason string
}

// Push stores the valid records among changes in one transaction, and returns the others.
func (s *Service) Push(ctx context.Context, ownerID uuid.UUID, changes []Change) ([]Rejection, error) {
	var rejections []Rejection
	accepted := newBatch()
	for _, change := range changes {
		decoded, err := tables[change.tableName].decodeRecord(change.data)
		if err != nil {
			rejections = append(rejections, newRejection(change, err))
			continue
		}
		accepted.add(change.tableName, decoded)
	}
	if accepted.size() == 0 {
		return rejections, nil
	}

	err := account.RunLocked(ctx, s.DB, ownerID, func(tx *gorm.DB) error { return accepted.store(tx, ownerID) })
	if err != nil {
		return nil, err
	}
	s.Events.PublishRecordsChanged(ownerID)
	if accepted.hasDeletion {
		s.Jobs.EnqueueMediaCleanup(ctx, ownerID)
	}
	return rejections, nil
}

func newRejection(change Change, cause error) Rejection {
	var identified struct {
		ID string `json:"id"`
	}
	// On failure the id stays empty, as the contract says.
	_ = json.Unmarshal(change.data, &identified)
	return Rejection{TableName: change.tableName, ID: identified.ID, Reason: cause.Error()}
}

type recordKey struct {
	tableName string
	id        string
}

// batch holds the latest version of each record of a push, because one upsert cannot write a row
// twice.
type batch struct {
	recordsByTable map[string][]record
	indexByKey     map[recordKey]int
	hasDeletion    bool
}

func newBatch() *batch {
	return &batch{recordsByTable: map[string][]record{}, indexByKey: map[recordKey]int{}}
}

func (b *batch) size() int {
	return len(b.indexByKey)
}

func (b *batch) add(tableName string, added record) {
	b.hasDeletion = b.hasDeletion || added.metadata().Deleted
	key := recordKey{tableName: tableName, id: added.metadata().ID}
	records := b.recordsByTable[tableName]
	index, isDuplicate := b.indexByKey[key]
	if !isDuplicate {
		b.indexByKey[key] = len(records)
		b.recordsByTable[tableName] = append(records, added)
	} else if added.metadata().UpdatedAt.After(records[index].metadata().UpdatedAt) {
		records[index] = added
	}
}

func (b *batch) store(tx *gorm.DB, ownerID uuid.UUID) error {
	revision, err := allocateRevisions(tx, ownerID, b.size())
	if err != nil {
		return err
	}
	for tableName, records := range b.recordsByTable {
		for _, stored := range records {
			stored.metadata().OwnerID = ownerID
			stored.metadata().Revision = revision
			revision++
		}
		if err := tables[tableName].upsertRecords(tx, records); err != nil {
			return fmt.Errorf("store %s: %w", tableName, err)
		}
	}
	return nil
}
