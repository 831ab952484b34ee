package httpapi_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"reedwell/server/internal/apitest"
	"reedwell/server/internal/testenv"
)

// unmountMedia moves MEDIA_DIRECTORY away, and returns the function that moves it back.
func unmountMedia(t *testing.T, server *apitest.Server) (mountMedia func()) {
	t.Helper()
	directory, movedDirectory := server.Environment["MEDIA_DIRECTORY"], filepath.Join(t.TempDir(), "media")
	require.NoError(t, os.Rename(directory, movedDirectory))
	return func() { require.NoError(t, os.Rename(movedDirectory, directory)) }
}

// rollBackUploads leaves the files without their rows, as a crash before the commit does, or a
// database restored from a backup.
func rollBackUploads(t *testing.T, server *apitest.Server) {
	t.Helper()
	server.ExecuteSQL(t, "DELETE FROM media_files")
	server.ExecuteSQL(t, "UPDATE recordings SET remote_path = NULL")
}

func TestDownloadWhileMediaIsUnmountedIsAServerError(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)
	recording := player.UploadRecording("audio", nil)

	unmountMedia(t, server)

	player.Download(recording).RequireError(http.StatusInternalServerError, "internal_error")
}

func TestAudioDeletedWhileMediaIsUnmountedIsRemovedLater(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)
	recording := player.UploadRecording("audio", nil)
	mountMedia := unmountMedia(t, server)
	player.PushRecords("recordings", markDeleted(recording))
	server.Log.WaitForText(t, `msg="job failed" type=media:clean_account`)

	mountMedia()

	waitUntilNoMediaFiles(t, server)
}

func TestDeletionRemovesTheFileOfARolledBackUpload(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)
	recording := player.UploadRecording("audio", nil)
	rollBackUploads(t, server)

	player.PushRecords("recordings", markDeleted(recording))

	waitUntilNoMediaFiles(t, server)
}

func TestCleanupKeepsAFileWhoseRecordIsMissingAfterARestore(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)
	missing := player.UploadRecording("audio", nil)
	rollBackUploads(t, server)
	server.ExecuteSQL(t, "DELETE FROM recordings")

	player.PushRecords("recordings", markDeleted(player.UploadRecording("other audio", nil)))
	testenv.WaitUntil(t, "the job has run", func() bool { return server.CountRows(t, "media_files") == 0 })

	player.PushRecords("recordings", missing)
	assert.Equal(t, "audio", string(player.Download(missing).Body))
}
