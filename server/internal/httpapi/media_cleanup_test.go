package httpapi_test

import (
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"reedwell/server/internal/apitest"
	"reedwell/server/internal/media"
	"reedwell/server/internal/testenv"
)

func waitUntilNoMediaFiles(t *testing.T, server *apitest.Server) {
	t.Helper()
	testenv.WaitUntil(t, "no media file is left", func() bool { return len(server.ListMediaFiles(t)) == 0 })
}

func createTemporaryFile(t *testing.T, server *apitest.Server, age time.Duration) string {
	t.Helper()
	path := filepath.Join(server.Environment["MEDIA_DIRECTORY"], "temporary", "upload-"+age.String())
	require.NoError(t, os.WriteFile(path, []byte("partial"), 0o600))
	require.NoError(t, os.Chtimes(path, time.Time{}, server.Clock.Now().Add(-age)))
	return path
}

// waitForScheduledCleanup waits for the removal of an abandoned upload, the cleanup's last step.
func waitForScheduledCleanup(t *testing.T, server *apitest.Server) {
	t.Helper()
	// The first run may have started before this call.
	for range 2 {
		path := createTemporaryFile(t, server, 61*time.Minute)
		testenv.WaitUntil(t, "the cleanup has run", func() bool { return !slices.Contains(server.ListMediaFiles(t), path) })
	}
}

func TestDeletionRemovesOnlyTheAffectedAudio(t *testing.T) {
	t.Parallel()
	for _, tableName := range []string{"recordings", "sessions", "reeds"} {
		t.Run(tableName, func(t *testing.T) {
			server := startServer(t)
			player := server.CreatePlayer(t)
			reed := apitest.NewRecord("reeds", nil)
			session := apitest.NewRecord("sessions", object{"reedId": reed["id"]})
			recording := player.UploadRecording("audio", object{"reedId": reed["id"], "sessionId": session["id"]})
			journal := apitest.Changes{"reeds": {reed}, "sessions": {session}, "recordings": {recording}}
			player.Push(journal)
			unrelated := player.UploadRecording("audio", nil)

			player.PushRecords(tableName, markDeleted(journal[tableName][0]))

			player.Download(recording).RequireStatus(http.StatusNotFound)
			testenv.WaitUntil(t, "one file is left", func() bool { return len(server.ListMediaFiles(t)) == 1 })
			player.Download(unrelated).RequireStatus(http.StatusOK)
		})
	}
}

func TestAudioOfASessionMovedToAnotherReedOutlivesTheFirstReed(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	reeds := apitest.NewRecords("reeds", 2)
	movedSession := apitest.NewRecord("sessions", object{"reedId": reeds[1]["id"]})
	recording := player.UploadRecording("audio", object{"reedId": reeds[0]["id"], "sessionId": movedSession["id"]})

	player.Push(apitest.Changes{"reeds": {markDeleted(reeds[0]), reeds[1]}, "sessions": {movedSession}})

	player.Download(recording).RequireStatus(http.StatusOK)
}

func TestAnotherAccountsDeletedReedDoesNotAffectAudio(t *testing.T) {
	server := startServer(t)
	owner := server.CreatePlayer(t)
	recording := owner.UploadRecording("audio", nil)

	server.CreatePlayer(t).PushRecords("reeds", markDeleted(apitest.NewRecord("reeds", object{"id": recording["reedId"]})))

	owner.Download(recording).RequireStatus(http.StatusOK)
}

func TestRecordingRevivedAfterItsAudioWasRemovedHasNoRemotePath(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)
	recording := player.UploadRecording("audio", nil)
	player.PushRecords("recordings", markDeleted(recording))
	waitUntilNoMediaFiles(t, server)

	player.PushRecords("recordings", apitest.WithFields(recording, object{"updatedAt": laterTime}))

	assert.Nil(t, player.PullRecord("recordings")["remotePath"])
}

func TestScheduledCleanupRemovesOnlyAbandonedTemporaryFiles(t *testing.T) {
	server := startServer(t, apitest.Environment{"CLEANUP_INTERVAL": "1s"})
	recentPath := createTemporaryFile(t, server, 59*time.Minute)

	waitForScheduledCleanup(t, server)

	assert.Equal(t, []string{recentPath}, server.ListMediaFiles(t))
}

func TestScheduledCleanupKeepsTheAudioAfterARolledBackAccountDeletion(t *testing.T) {
	server := startServer(t, apitest.Environment{"CLEANUP_INTERVAL": "1s"})
	player := server.CreatePlayer(t)
	player.UploadRecording("audio", nil)
	expected := server.ListMediaFiles(t)
	storage, err := media.OpenStorage(server.Environment["MEDIA_DIRECTORY"])
	require.NoError(t, err)

	require.NoError(t, storage.CreateDeletionMarker(player.Profile.ID))
	waitForScheduledCleanup(t, server)

	assert.Equal(t, expected, server.ListMediaFiles(t))
}

func TestScheduledCleanupKeepsTheAudioWhenTheDatabaseIsEmpty(t *testing.T) {
	server := startServer(t, apitest.Environment{"CLEANUP_INTERVAL": "1s"})
	server.CreatePlayer(t).UploadRecording("audio", nil)

	server.ExecuteSQL(t, "DELETE FROM accounts")
	waitForScheduledCleanup(t, server)

	assert.Len(t, server.ListMediaFiles(t), 1)
}
