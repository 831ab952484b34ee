package httpapi_test

import (
	"encoding/json"
	"math"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"reedwell/server/internal/apitest"
)

// boundary is a value at a field's limit and one just past it.
type boundary struct {
	tableName, field string
	valid, invalid   any
}

func newTextBoundary(tableName, field string, maxLength int) boundary {
	return boundary{tableName, field, strings.Repeat(emoji, maxLength), strings.Repeat("a", maxLength+1)}
}

func newSteps(stepCount int, overrides object) []object {
	step := apitest.WithFields(object{"day": 1, "minutes": 5, "instruction": ""}, overrides)
	return slices.Repeat([]object{step}, stepCount)
}

func newStepBoundary(field string, valid, invalid any) boundary {
	return boundary{"routines", "steps", newSteps(1, object{field: valid}), newSteps(1, object{field: invalid})}
}

var recordBoundaries = []boundary{
	newTextBoundary("reeds", "label", 30),
	newTextBoundary("reeds", "brand", 100),
	newTextBoundary("reeds", "cut", 100),
	newTextBoundary("reeds", "strength", 100),
	newTextBoundary("reeds", "box", 100),
	newTextBoundary("reeds", "notes", 10_000),
	newTextBoundary("routines", "name", 100),
	newTextBoundary("instruments", "name", 100),
	newTextBoundary("mouthpieces", "name", 100),
	newTextBoundary("sessions", "notes", 10_000),
	newTextBoundary("adjustments", "notes", 10_000),
	newStepBoundary("day", 1, 0),
	newStepBoundary("day", 365, 366),
	newStepBoundary("minutes", 1, 0),
	newStepBoundary("minutes", 240, 241),
	newStepBoundary("instruction", strings.Repeat(emoji, 500), strings.Repeat("a", 501)),
	{"routines", "steps", newSteps(1, nil), newSteps(0, nil)},
	{"routines", "steps", newSteps(60, nil), newSteps(61, nil)},
	{"reeds", "label", "a", ""},
	{"reeds", "notes", "", nil},
	{"reeds", "instrument", "other", "flute"},
	{"reeds", "retireReason", "lost", "stolen"},
	{"reeds", "routineId", "0b6f1c52-7d0e-4a39-9c41-5e8a2f7d3b10", "0B6F1C52-7D0E-4A39-9C41-5E8A2F7D3B10"},
	{"reeds", "openedOn", "0001-01-01", "0000-12-31"},
	{"reeds", "openedOn", "9999-12-31", "10000-01-01"},
	{"reeds", "retiredOn", "2028-02-29", "2027-02-29"},
	{"reeds", "createdAt", "0001-01-01T00:00:00.000Z", "0001-01-01T00:00:00.000+00:01"},
	{"reeds", "updatedAt", "0001-01-01T00:00:00.000Z", "0000-12-31T23:59:59.999Z"},
	{"reeds", "updatedAt", "9999-12-31T23:59:59.999Z", "9999-12-31T23:59:59.999-00:01"},
	{"sessions", "endedAt", "2016-12-31T23:59:59.000Z", "2016-12-31T23:59:60.000Z"},
	{"sessions", "durationSec", 0, -1},
	{"sessions", "durationSec", math.MaxInt32, math.MaxInt32 + 1},
	{"sessions", "stepIndex", 0, -1},
	{"sessions", "stepIndex", math.MaxInt32, math.MaxInt32 + 1},
	{"sessions", "stepCount", math.MaxInt32, math.MaxInt32 + 1},
	{"sessions", "targetDurationSec", math.MaxInt32, math.MaxInt32 + 1},
	{"sessions", "rating", 1, 0},
	{"sessions", "rating", 5, 6},
	{"sessions", "rating", nil, 2.5},
	{"recordings", "durationSec", math.MaxInt32, math.MaxInt32 + 1},
	{"recordings", "sizeBytes", math.MaxInt32, math.MaxInt32 + 1},
	{"recordings", "waveform", []int{}, nil},
	{"recordings", "waveform", make([]int, 128), make([]int, 129)},
	{"recordings", "waveform", []int{100}, []int{101}},
	{"recordings", "loudnessDb", -120, math.Nextafter(-120, -121)},
	{"recordings", "loudnessDb", -math.SmallestNonzeroFloat64, math.SmallestNonzeroFloat64},
	{"settings", "id", "settings", "other"},
	{"settings", "retireMinRating", math.Nextafter(1, 2), math.Nextafter(1, 0)},
	{"settings", "retireMinRating", 5, math.Nextafter(5, 6)},
	{"settings", "retireWindow", 1, 0},
	{"settings", "retireWindow", 50, 51},
	{"settings", "retireMaxHours", math.SmallestNonzeroFloat64, 0},
	{"settings", "retireMaxHours", 10_000, 10_000.1},
}

func encodeJSON(t testing.TB, value any) []byte {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return encoded
}

func TestValueAtEachLimitIsReturnedExactly(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)

	for _, test := range recordBoundaries {
		expected := apitest.NewRecord(test.tableName, object{test.field: test.valid})
		player.PushRecords(test.tableName, expected)

		actual := player.PullRecord(test.tableName)

		assert.JSONEq(t, string(encodeJSON(t, expected)), string(encodeJSON(t, actual)))
		server.ExecuteSQL(t, "DELETE FROM "+test.tableName)
	}
}

func TestValuePastEachLimitIsRejected(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	for _, test := range recordBoundaries {
		record := apitest.NewRecord(test.tableName, object{test.field: test.invalid})

		rejected := player.Push(apitest.Changes{test.tableName: {record}})

		assert.Len(t, rejected, 1, "%s.%s = %.50v", test.tableName, test.field, test.invalid)
	}
	assert.Zero(t, player.Pull().Cursor)
}

func TestEveryFieldOfEveryRecordIsRequired(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	for tableName, records := range apitest.NewJournal() {
		for field := range records[0] {
			incomplete := apitest.NewRecord(tableName, nil)
			delete(incomplete, field)

			assert.Len(t, player.Push(apitest.Changes{tableName: {incomplete}}), 1, "%s.%s", tableName, field)
		}
	}
}

func TestRejectionNamesTheRecordTheFieldAndTheLimit(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	invalid := apitest.NewRecord("reeds", object{"label": strings.Repeat("a", 31)})

	rejected := player.Push(apitest.Changes{"reeds": {invalid}})

	require.Len(t, rejected, 1)
	assert.EqualValues(t, "reeds", rejected[0].Table)
	assert.Equal(t, invalid["id"], rejected[0].ID)
	assert.Regexp(t, "label.*30", rejected[0].Reason)
}

func TestInvalidRecordsDoNotStopTheOthers(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	valid := apitest.NewRecord("reeds", nil)
	oversized := apitest.NewRecord("reeds", object{"unknown": strings.Repeat("a", 500_000)})

	rejected := player.Push(object{"reeds": []any{nil, 7, "text", object{"id": 7}, oversized, valid}})

	assert.Len(t, rejected, 5)
	assert.Equal(t, valid, player.PullRecord("reeds"))
}

func TestLargestValidRecordIsAcceptedWithEveryCharacterEscaped(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	instruction := json.RawMessage(`"` + strings.Repeat(`\ud83c\udfb7`, 500) + `"`)
	routine := apitest.NewRecord("routines", object{"steps": newSteps(60, object{"instruction": instruction})})

	assert.Empty(t, player.Push(apitest.Changes{"routines": {routine}}))
}

func TestUnknownFieldsAreIgnoredWhateverTheirCase(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	session := apitest.NewRecord("sessions", nil)

	player.PushRecords("sessions", apitest.WithFields(session, object{"reedid": "not a UUID", "status": "active"}))

	assert.Equal(t, session, player.PullRecord("sessions"))
}

func TestRecordTextStaysText(t *testing.T) {
	server := startServer(t)

	for name, test := range map[string]struct {
		sent     any
		expected string
	}{
		"special characters": {specialText, specialText},
		"white space":        {" a\r\n\tb ", " a\r\n\tb "},
		"escape as text":     {`\u0000`, `\u0000`},
		"U+0000":             {"a\x00b", "a\uFFFDb"},
		"lone surrogate":     {json.RawMessage(`"a\ud83cb"`), "a\uFFFDb"},
		"invalid UTF-8":      {json.RawMessage("\"a\xffb\""), "a\uFFFDb"},
	} {
		t.Run(name, func(t *testing.T) {
			player := server.CreatePlayer(t)
			steps := newSteps(1, object{"instruction": test.sent})

			player.PushRecords("routines", apitest.NewRecord("routines", object{"name": test.sent, "steps": steps}))

			actual := player.PullRecord("routines")
			assert.Equal(t, test.expected, actual["name"])
			assert.Equal(t, test.expected, actual["steps"].([]any)[0].(object)["instruction"])
		})
	}
}

func TestTimestampIsReturnedInUTCWithMilliseconds(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	player.PushRecords("reeds", apitest.NewRecord("reeds", object{
		"updatedAt": "2027-03-14T09:30:00.1239999+09:00",
		"createdAt": "2027-03-14T09:30:00Z",
	}))

	actual := player.PullRecord("reeds")
	assert.Equal(t, "2027-03-14T00:30:00.123Z", actual["updatedAt"])
	assert.Equal(t, "2027-03-14T09:30:00.000Z", actual["createdAt"])
}
