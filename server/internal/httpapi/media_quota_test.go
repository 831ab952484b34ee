package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"reedwell/server/internal/apitest"
	"reedwell/server/internal/testenv"
)

var tenByteQuota = apitest.Environment{"MEDIA_QUOTA_BYTES": "10"}

func TestUploadPastTheQuotaIsRefusedWithTheFigures(t *testing.T) {
	player := startServer(t, tenByteQuota).CreatePlayer(t)
	player.UploadRecording("0123456789", nil)

	response := player.Upload(player.PushRecording(nil), strings.NewReader("a"))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "quota_exceeded"), "10 of 10 bytes")
}

func TestQuotaIsExactUnderConcurrentChunkedUploads(t *testing.T) {
	player := startServer(t, tenByteQuota).CreatePlayer(t)
	recordings := apitest.NewRecords("recordings", 12)
	player.PushRecords("recordings", recordings...)

	actual := sendConcurrently(len(recordings), func(index int) apitest.Response {
		return player.Upload(recordings[index], hideLength(strings.NewReader("ab")))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 5, http.StatusRequestEntityTooLarge: 7}, actual)
}

func TestRepeatedUploadCountsOnceForTheQuota(t *testing.T) {
	player := startServer(t, tenByteQuota).CreatePlayer(t)
	recording := player.UploadRecording("0123456789", nil)

	player.Upload(recording, strings.NewReader("0123456789")).RequireStatus(http.StatusOK)
}

func TestEachAccountHasItsOwnQuota(t *testing.T) {
	server := startServer(t, tenByteQuota)
	server.CreatePlayer(t).UploadRecording("0123456789", nil)
	other := server.CreatePlayer(t)

	other.Upload(other.PushRecording(nil), strings.NewReader("0123456789")).RequireStatus(http.StatusOK)
}

func TestDeletingARecordingFreesItsQuota(t *testing.T) {
	server := startServer(t, tenByteQuota)
	player := server.CreatePlayer(t)

	player.PushRecords("recordings", markDeleted(player.UploadRecording("0123456789", nil)))
	testenv.WaitUntil(t, "the job has run", func() bool { return server.CountRows(t, "media_files") == 0 })

	player.Upload(player.PushRecording(nil), strings.NewReader("0123456789")).RequireStatus(http.StatusOK)
}
