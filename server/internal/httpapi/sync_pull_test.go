package httpapi_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"reedwell/server/internal/apitest"
)

// replica is a device's copy of the account's reeds.
type replica struct {
	lastPage  apitest.PullPage
	reedsByID map[any]object
}

func (r *replica) pullFrom(client *apitest.Client) {
	if r.reedsByID == nil {
		r.reedsByID = map[any]object{}
	}
	r.lastPage = client.PullAfter(r.lastPage)
	for _, reed := range r.lastPage.Changes["reeds"] {
		r.reedsByID[reed["id"]] = reed
	}
}

func assertNoChanges(t *testing.T, page apitest.PullPage) {
	t.Helper()
	for _, tableName := range apitest.ListTableNames() {
		assert.Empty(t, page.Changes[tableName], tableName)
	}
}

func TestPullAfterTheLatestRevisionIsEmpty(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	player.Push(apitest.NewJournal())

	assertNoChanges(t, player.PullAfter(player.Pull()))
}

func TestPullReturnsNoRecordOfAnotherAccount(t *testing.T) {
	server := startServer(t)
	server.CreatePlayer(t).Push(apitest.NewJournal())
	player := server.CreatePlayer(t)
	journal := apitest.NewJournal()

	player.Push(journal)

	assert.Equal(t, journal, player.Pull().Changes)
}

func TestEditMadeOfflineLongAgoIsPulled(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	player.PushRecords("reeds", apitest.NewRecord("reeds", object{"updatedAt": laterTime}))
	previous := player.Pull()
	oldEdit := apitest.NewRecord("reeds", object{"updatedAt": "2020-01-01T00:00:00.000Z"})

	player.PushRecords("reeds", oldEdit)

	assert.Equal(t, []object{oldEdit}, player.PullAfter(previous).Changes["reeds"])
}

func TestPullReturnsTwoThousandRevisionsAPage(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	records := apitest.NewRecords("instruments", 2001)
	for chunk := range slices.Chunk(records, 1000) {
		player.PushRecords("instruments", chunk...)
	}

	first := player.Pull()
	second := player.PullAfter(first)

	assert.Equal(t, records[:2000], first.Changes["instruments"])
	assert.True(t, first.HasMore)
	assert.Equal(t, records[2000:], second.Changes["instruments"])
	assert.False(t, second.HasMore)
}

func TestPullDuringConcurrentPushesMissesNoRecord(t *testing.T) {
	server := startServer(t)
	writer := server.CreatePlayer(t)
	reader := writer.WithServer(server.StartInstance(t))
	result := make(chan map[int]int, 1)
	go func() {
		result <- sendConcurrently(30, func(int) apitest.Response {
			return writer.Post("/sync/push", object{"changes": object{"reeds": apitest.NewRecords("reeds", 3)}})
		})
	}()

	var device replica
	for len(result) == 0 {
		device.pullFrom(reader)
	}
	device.pullFrom(reader)

	assert.Equal(t, map[int]int{http.StatusOK: 30}, <-result)
	assert.Len(t, device.reedsByID, 90)
}

func TestDevicesConvergeOnTheLatestVersionsInRandomHistories(t *testing.T) {
	server := startServer(t)

	for seed := range uint64(3) {
		random := rand.New(rand.NewPCG(seed, 0))
		player := server.CreatePlayer(t)
		reeds := apitest.NewRecords("reeds", 4)
		devices := make([]replica, 3)
		expected := map[any]object{}

		for step := range 25 {
			updatedAt := fmt.Sprintf("2028-01-01T10:00:%02d.000Z", random.IntN(10))
			edit := apitest.WithFields(reeds[random.IntN(len(reeds))], object{
				"label": fmt.Sprint("step ", step), "updatedAt": updatedAt, "deleted": random.IntN(4) == 0,
			})
			player.PushRecords("reeds", edit)
			if stored, ok := expected[edit["id"]]; !ok || updatedAt > stored["updatedAt"].(string) {
				expected[edit["id"]] = edit
			}

			device := &devices[random.IntN(len(devices))]
			device.pullFrom(player)
			require.Equal(t, expected, device.reedsByID, "seed %d, step %d", seed, step)
		}
	}
}

func TestRestoredDatabaseIsDetectedEvenAtTheSameRevision(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.SignIn(t, playerEmail), server.SignIn(t, playerEmail)
	phone.PushRecords("reeds", apitest.NewRecord("reeds", nil))
	beforeBackup := tablet.Pull()
	phone.PushRecords("reeds", apitest.NewRecord("reeds", nil))
	afterBackup := phone.Pull()

	server.ExecuteSQL(t, "DELETE FROM reeds WHERE revision > ?", beforeBackup.Cursor)
	server.ExecuteSQL(t, "DELETE FROM checkpoints WHERE revision > ?", beforeBackup.Cursor)
	tablet.PushRecords("reeds", apitest.NewRecord("reeds", nil))

	require.Equal(t, afterBackup.Cursor, tablet.PullAfter(beforeBackup).Cursor)
	phone.SendPull(afterBackup).RequireError(http.StatusConflict, "unknown_checkpoint")
}

func TestCheckpointOfAnotherAccountIsUnknown(t *testing.T) {
	server := startServer(t)
	owner, other := server.CreatePlayer(t), server.CreatePlayer(t)
	owner.Push(apitest.NewJournal())
	other.Push(apitest.NewJournal())

	other.SendPull(owner.Pull()).RequireError(http.StatusConflict, "unknown_checkpoint")
}

func TestCursorAboveTheRevisionIsUnknown(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	player.SendPull(apitest.PullPage{Cursor: 1}).RequireError(http.StatusConflict, "unknown_checkpoint")
}

func TestInvalidPullParameterIsNamed(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	for query, expectedName := range map[string]string{
		"":                           "since",
		"since=-1":                   "since",
		"since=2027-03-14":           "since",
		"since=99999999999999999999": "since",
		"since=0&checkpoint=1":       "checkpoint",
	} {
		message := player.Get("/sync/pull?"+query).RequireError(http.StatusBadRequest, "invalid_request")
		assert.Contains(t, message, expectedName, query)
	}
}

func TestPullIsCompressedForClientsThatAcceptGzip(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	response, err := player.HTTP.Do(player.NewRequest(http.MethodGet, "/sync/pull?since=0", nil))

	require.NoError(t, err)
	defer response.Body.Close()
	assert.True(t, response.Uncompressed, "the transport did not have to decompress the body")
}
