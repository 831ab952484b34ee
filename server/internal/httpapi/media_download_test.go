package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"reedwell/server/internal/apitest"
)

func downloadRange(player *apitest.Client, recording object, byteRange string) apitest.Response {
	request := player.NewRequest(http.MethodGet, apitest.BuildMediaPath(recording), nil)
	request.Header.Set("Range", byteRange)
	return player.Do(request)
}

func TestSecondDeviceDownloadsIdenticalBytesFromAnotherInstance(t *testing.T) {
	server := startServer(t)
	content := strings.Repeat("\x00\xff\r\naudio", 20_000)
	recording := server.SignIn(t, playerEmail).UploadRecording(content, nil)

	response := server.StartInstance(t).SignIn(t, playerEmail).Download(recording)

	assert.Equal(t, content, string(response.RequireStatus(http.StatusOK).Body))
}

func TestDownloadReturnsTheRequestedRange(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	response := downloadRange(player, player.UploadRecording("0123456789", nil), "bytes=7-")

	assert.Equal(t, "789", string(response.RequireStatus(http.StatusPartialContent).Body))
	assert.Equal(t, "bytes 7-9/10", response.Header.Get("Content-Range"))
}

func TestRangeOutsideTheFileIsRefused(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	response := downloadRange(player, player.UploadRecording("0123456789", nil), "bytes=10-")

	response.RequireError(http.StatusRequestedRangeNotSatisfiable, "range_not_satisfiable")
	assert.Equal(t, "bytes */10", response.Header.Get("Content-Range"))
}

func TestAnotherAccountCannotDownloadAudioEvenWithARecordOfTheSameID(t *testing.T) {
	server := startServer(t)
	recording := server.CreatePlayer(t).UploadRecording("audio", nil)
	other := server.CreatePlayer(t)

	other.Download(recording).RequireError(http.StatusNotFound, "not_found")
	other.PushRecords("recordings", recording)
	other.Download(recording).RequireError(http.StatusNotFound, "not_found")
}
