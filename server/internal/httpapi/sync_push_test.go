package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"reedwell/server/internal/apitest"
)

func TestEveryKindOfRecordReachesASecondDeviceUnchanged(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.SignIn(t, playerEmail), server.SignIn(t, playerEmail)
	journal := apitest.NewJournal()

	assert.Empty(t, phone.Push(journal))

	assert.Equal(t, journal, tablet.Pull().Changes)
}

func TestRecordsOfANewDeviceJoinThoseOfTheAccount(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.SignIn(t, playerEmail), server.SignIn(t, playerEmail)
	reeds := apitest.NewRecords("reeds", 2)

	phone.PushRecords("reeds", reeds[0])
	tablet.PushRecords("reeds", reeds[1])

	assert.Equal(t, reeds, phone.Pull().Changes["reeds"])
	assert.Equal(t, reeds, tablet.Pull().Changes["reeds"])
}

func TestOnlyAStrictlyLaterVersionWins(t *testing.T) {
	server := startServer(t)

	for name, test := range map[string]struct{ firstTime, secondTime, expectedLabel string }{
		"later":   {earlierTime, laterTime, "second"},
		"equal":   {earlierTime, earlierTime, "first"},
		"earlier": {laterTime, earlierTime, "first"},
	} {
		first := apitest.NewRecord("reeds", object{"label": "first", "updatedAt": test.firstTime})
		second := apitest.WithFields(first, object{"label": "second", "updatedAt": test.secondTime})

		t.Run(name+" in the next push", func(t *testing.T) {
			player := server.CreatePlayer(t)
			player.PushRecords("reeds", first)
			player.PushRecords("reeds", second)
			assert.Equal(t, test.expectedLabel, player.PullRecord("reeds")["label"])
		})
		t.Run(name+" in the same push", func(t *testing.T) {
			player := server.CreatePlayer(t)
			player.PushRecords("reeds", first, second)
			assert.Equal(t, test.expectedLabel, player.PullRecord("reeds")["label"])
		})
	}
}

func TestLaterVersionCanClearFields(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	session := apitest.NewRecord("sessions", nil)
	cleared := apitest.WithFields(session, object{
		"updatedAt": laterTime, "notes": "", "rating": nil, "endedAt": nil, "mouthpieceId": nil,
		"isBreakIn": false, "durationSec": 0.0,
	})

	player.PushRecords("sessions", session)
	player.PushRecords("sessions", cleared)

	assert.Equal(t, cleared, player.PullRecord("sessions"))
}

func TestDeletionOfEveryKindOfRecordIsPulled(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	journal := apitest.NewJournal()
	player.Push(journal)
	previous := player.Pull()
	for _, records := range journal {
		records[0] = markDeleted(records[0])
	}

	player.Push(journal)

	assert.Equal(t, journal, player.PullAfter(previous).Changes)
}

func TestDeviceWhoseVersionLostPullsTheWinner(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	winner := apitest.NewRecord("reeds", object{"updatedAt": laterTime})
	player.PushRecords("reeds", winner)
	previous := player.Pull()

	player.PushRecords("reeds", apitest.WithFields(winner, object{"label": "stale", "updatedAt": earlierTime}))

	assert.Equal(t, []object{winner}, player.PullAfter(previous).Changes["reeds"])
}

func TestPushRepeatedAfterALostResponseStoresNoDuplicate(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	journal := apitest.NewJournal()

	player.Push(journal)
	assert.Empty(t, player.Push(journal))

	assert.Equal(t, journal, player.Pull().Changes)
}

func TestPushCannotOverwriteAnotherAccountsRecords(t *testing.T) {
	server := startServer(t)
	owner, other := server.CreatePlayer(t), server.CreatePlayer(t)
	journal := apitest.NewJournal()
	owner.Push(journal)
	expected := owner.Pull()

	for tableName, records := range journal {
		other.PushRecords(tableName, apitest.WithFields(markDeleted(records[0]), object{"ownerId": owner.Profile.ID}))
	}

	assert.Equal(t, expected, owner.Pull())
}

func TestPushCannotSetRemotePath(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	player.PushRecording(object{"remotePath": "/media/other"})

	assert.Nil(t, player.PullRecord("recordings")["remotePath"])
}

func TestEmptyPushTakesNoRevision(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	player.Push(apitest.Changes{"reeds": {}})

	assert.Zero(t, player.Pull().Cursor)
}

func TestPushOfOneThousandRecordsIsStored(t *testing.T) {
	server := startServer(t)

	server.CreatePlayer(t).PushRecords("reeds", apitest.NewRecords("reeds", 1000)...)

	assert.Equal(t, 1000, server.CountRows(t, "reeds"))
}

func TestPushOfMoreThanOneThousandRecordsChangesNothing(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	changes := apitest.Changes{
		"instruments": apitest.NewRecords("instruments", 1000),
		"reeds":       apitest.NewRecords("reeds", 1),
	}

	response := player.Post("/sync/push", object{"changes": changes})

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "payload_too_large"), "1000 records")
	assert.Zero(t, player.Pull().Cursor)
}

func TestMalformedPushChangesNothing(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	reed := string(encodeJSON(t, apitest.NewRecord("reeds", nil)))

	for _, body := range []string{
		``, `null`, `[]`, `{}`, `{"changes":null}`, `{"changes":{"reeds":{}}}`,
		`{"changes":{"reeds":[` + reed,
		`{"changes":{"reeds":[` + reed + `],"accounts":[]}}`,
		`{"changes":{"reeds":[` + reed + `]},"extra":1}`,
		`{"changes":{"reeds":[` + reed + `]}} {}`,
	} {
		player.Post("/sync/push", strings.NewReader(body)).RequireError(http.StatusBadRequest, "invalid_request")
	}

	assert.Zero(t, player.Pull().Cursor)
}

func TestPushThatFailsInOneTableStoresNothing(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)
	server.ExecuteSQL(t, "ALTER TABLE sessions ADD CHECK (false)")
	expected := server.DumpDatabase(t)

	player.Post("/sync/push", object{"changes": apitest.NewJournal()}).RequireStatus(http.StatusInternalServerError)

	assert.Equal(t, expected, server.DumpDatabase(t))
}
