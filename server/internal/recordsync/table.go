package recordsync

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"reedwell/server/api"
)

// maxRecordBytes bounds the memory that decoding takes. The largest valid record, a routine with
// every character escaped, has about 365,000 bytes.
const maxRecordBytes = 500_000

// tables is keyed by the table's name, which is the same in SQL and on the wire.
var tables = map[string]table{
	"reeds":       typedTable[*reed]{schemaName: "Reed"},
	"routines":    typedTable[*routine]{schemaName: "Routine"},
	"instruments": typedTable[*instrument]{schemaName: "Instrument"},
	"mouthpieces": typedTable[*mouthpiece]{schemaName: "Mouthpiece"},
	"sessions":    typedTable[*session]{schemaName: "Session"},
	"recordings":  typedTable[*recording]{schemaName: "Recording"},
	"adjustments": typedTable[*adjustment]{schemaName: "Adjustment"},
	"settings":    typedTable[*settings]{schemaName: "Settings"},
}

// table decodes, writes and reads the records of one kind.
type table interface {
	decodeRecord(data []byte) (record, error)
	// upsertRecords takes records from decodeRecord that have distinct ids.
	upsertRecords(tx *gorm.DB, records []record) error
	// findRecords returns a slice of the records with a revision above since and at most until.
	findRecords(db *gorm.DB, ownerID uuid.UUID, since, until int64) (any, error)
}

type typedTable[R record] struct {
	schemaName string
}

func (t typedTable[R]) decodeRecord(data []byte) (record, error) {
	if len(data) > maxRecordBytes {
		return nil, fmt.Errorf("a record may have at most %d bytes", maxRecordBytes)
	}
	var decoded R
	if err := api.DecodeJSON(data, api.Schema(t.schemaName), &decoded); err != nil {
		return nil, err
	}
	return decoded, nil
}

func (typedTable[R]) upsertRecords(tx *gorm.DB, records []record) error {
	rows := make([]R, len(records))
	for index, untyped := range records {
		rows[index] = untyped.(R)
	}
	onConflict, err := buildConflictClause(tx, rows)
	if err != nil {
		return err
	}
	return tx.Clauses(onConflict).Create(rows).Error
}

func (typedTable[R]) findRecords(db *gorm.DB, ownerID uuid.UUID, since, until int64) (any, error) {
	rows := []R{}
	err := db.Omit("owner_id", "revision").
		Where("owner_id = ? AND revision > ? AND revision <= ?", ownerID, since, until).
		Order("revision").
		Find(&rows).Error
	return rows, err
}

// buildConflictClause replaces a stored row's values only if the incoming updated_at is strictly
// later. The row takes the new revision either way, so the device whose version lost pulls the
// winner.
func buildConflictClause(tx *gorm.DB, model any) (clause.OnConflict, error) {
	statement := gorm.Statement{DB: tx}
	if err := statement.Parse(model); err != nil {
		return clause.OnConflict{}, fmt.Errorf("parse model %T: %w", model, err)
	}
	assignments := map[string]any{}
	for _, field := range statement.Schema.Fields {
		if field.Creatable && !field.PrimaryKey {
			assignments[field.DBName] = gorm.Expr(
				"CASE WHEN excluded.updated_at > ? THEN ? ELSE ? END",
				clause.Column{Table: clause.CurrentTable, Name: "updated_at"},
				clause.Column{Table: "excluded", Name: field.DBName},
				clause.Column{Table: clause.CurrentTable, Name: field.DBName},
			)
		}
	}
	assignments["revision"] = gorm.Expr("excluded.revision")
	return clause.OnConflict{
		Columns:   []clause.Column{{Name: "owner_id"}, {Name: "id"}},
		DoUpdates: clause.Assignments(assignments),
	}, nil
}
