package recordsync

import (
	"github.com/google/uuid"

	"reedwell/server/internal/jsontime"
)

// record is a pointer to one of the models below. Each is both a row and, as JSON, the contract's
// schema of the same name, which holds its rules.
type record interface {
	metadata() *Metadata
}

// Metadata is the part that all records share.
type Metadata struct {
	OwnerID   uuid.UUID          `json:"-" gorm:"primaryKey"`
	ID        string             `json:"id" gorm:"primaryKey"`
	Revision  int64              `json:"-"`
	UpdatedAt jsontime.Timestamp `json:"updatedAt" gorm:"autoUpdateTime:false"`
	Deleted   bool               `json:"deleted"`
}

func (m *Metadata) metadata() *Metadata { return m }

type reed struct {
	Metadata

	Label            string             `json:"label"`
	Instrument       string             `json:"instrument"`
	InstrumentID     *string            `json:"instrumentId"`
	Brand            string             `json:"brand"`
	Cut              string             `json:"cut"`
	Strength         string             `json:"strength"`
	Box              string             `json:"box"`
	OpenedOn         jsontime.Date      `json:"openedOn"`
	RoutineID        *string            `json:"routineId"`
	IsBreakInSkipped bool               `json:"isBreakInSkipped"`
	RetiredOn        *jsontime.Date     `json:"retiredOn"`
	RetireReason     *string            `json:"retireReason"`
	Notes            string             `json:"notes"`
	CreatedAt        jsontime.Timestamp `json:"createdAt" gorm:"autoCreateTime:false"`
}

type routine struct {
	Metadata

	Name  string        `json:"name"`
	Steps []routineStep `json:"steps" gorm:"serializer:json"`
}

type routineStep struct {
	Day         int    `json:"day"`
	Minutes     int    `json:"minutes"`
	Instruction string `json:"instruction"`
}

type instrument struct {
	Metadata

	Name string `json:"name"`
	Type string `json:"type"`
}

type mouthpiece struct {
	Metadata

	Name         string `json:"name"`
	InstrumentID string `json:"instrumentId"`
}

type session struct {
	Metadata

	ReedID            string              `json:"reedId"`
	InstrumentID      string              `json:"instrumentId"`
	MouthpieceID      *string             `json:"mouthpieceId"`
	StartedAt         jsontime.Timestamp  `json:"startedAt"`
	EndedAt           *jsontime.Timestamp `json:"endedAt"`
	DurationSec       int                 `json:"durationSec"`
	LocalDate         jsontime.Date       `json:"localDate"`
	IsBreakIn         bool                `json:"isBreakIn"`
	StepIndex         *int                `json:"stepIndex"`
	RoutineID         *string             `json:"routineId"`
	StepCount         *int                `json:"stepCount"`
	TargetDurationSec *int                `json:"targetDurationSec"`
	Rating            *int                `json:"rating"`
	Notes             string              `json:"notes"`
}

type recording struct {
	Metadata

	SessionID   string             `json:"sessionId"`
	ReedID      string             `json:"reedId"`
	RecordedAt  jsontime.Timestamp `json:"recordedAt"`
	DurationSec int                `json:"durationSec"`
	SizeBytes   int                `json:"sizeBytes"`
	Waveform    []int              `json:"waveform" gorm:"serializer:json"`
	LoudnessDB  float64            `json:"loudnessDb"`
	// RemotePath is read-only, so a push cannot set it. See SetRemotePath.
	RemotePath *string `json:"remotePath" gorm:"->"`
}

type adjustment struct {
	Metadata

	ReedID     string             `json:"reedId"`
	Type       string             `json:"type"`
	AdjustedAt jsontime.Timestamp `json:"adjustedAt"`
	LocalDate  jsontime.Date      `json:"localDate"`
	Notes      string             `json:"notes"`
}

type settings struct {
	Metadata

	Theme           string   `json:"theme"`
	Accent          string   `json:"accent"`
	TimerStyle      string   `json:"timerStyle"`
	RetireMinRating float64  `json:"retireMinRating"`
	RetireWindow    int      `json:"retireWindow"`
	RetireMaxHours  *float64 `json:"retireMaxHours"`
}
