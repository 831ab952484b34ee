package httpapi_test

import (
	"bufio"
	"bytes"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"reedwell/server/internal/apitest"
	"reedwell/server/internal/httpapi"
	"reedwell/server/internal/testenv"
)

const maxFileBytes = 50_000_000

// rawUpload is an upload whose body the test sends piece by piece.
type rawUpload struct {
	net.Conn

	t *testing.T
}

// sendUploadHeader starts an upload of declaredBytes, and sends none of its body.
func sendUploadHeader(t *testing.T, player *apitest.Client, recording object, declaredBytes int) rawUpload {
	t.Helper()
	address := player.NewRequest(http.MethodPut, apitest.BuildMediaPath(recording), nil).URL
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", address.Host)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetDeadline(time.Now().Add(testenv.Timeout)))

	upload := rawUpload{Conn: connection, t: t}
	upload.sendText(fmt.Sprintf("PUT %s HTTP/1.1\r\nHost: %s\r\nAuthorization: Bearer %s\r\nContent-Length: %d\r\n\r\n",
		address.Path, address.Host, player.Token, declaredBytes))
	return upload
}

// sendFirstHalf sends 5 of 10 bytes, and waits until the server has streamed them to a new file.
func sendFirstHalf(t *testing.T, server *apitest.Server, player *apitest.Client, recording object) rawUpload {
	t.Helper()
	upload := sendUploadHeader(t, player, recording, 10)
	upload.sendText("01234")
	testenv.WaitUntil(t, "the first half is on disk", func() bool {
		return slices.ContainsFunc(server.ListMediaFiles(t), func(path string) bool {
			content, err := os.ReadFile(path)
			return err == nil && string(content) == "01234"
		})
	})
	return upload
}

func (u rawUpload) sendText(text string) {
	u.t.Helper()
	_, err := io.WriteString(u, text)
	require.NoError(u.t, err)
}

func (u rawUpload) readStatus() int {
	u.t.Helper()
	response, err := http.ReadResponse(bufio.NewReader(u), nil)
	require.NoError(u.t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestUploadChangesOnlyTheRemotePathOfTheRecord(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	recording := player.PushRecording(nil)
	previous := player.Pull()

	result := apitest.Decode[httpapi.UploadResult](player.Upload(recording, strings.NewReader("audio")))

	assert.Equal(t, apitest.BuildMediaPath(recording), result.RemotePath)
	expected := apitest.WithFields(recording, object{"remotePath": result.RemotePath})
	assert.Equal(t, []object{expected}, player.PullAfter(previous).Changes["recordings"])
}

func TestLaterPushKeepsTheRemotePath(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	recording := player.UploadRecording("audio", nil)

	player.PushRecords("recordings", apitest.WithFields(recording, object{"updatedAt": laterTime, "remotePath": nil}))

	assert.Equal(t, apitest.BuildMediaPath(recording), player.PullRecord("recordings")["remotePath"])
}

func TestUploadNeedsALiveRecordOfTheCaller(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)

	for name, recording := range map[string]object{
		"not pushed":      apitest.NewRecord("recordings", nil),
		"deleted":         player.PushRecording(object{"deleted": true}),
		"another account": server.CreatePlayer(t).PushRecording(nil),
	} {
		assert.Equal(t, http.StatusNotFound, player.Upload(recording, strings.NewReader("audio")).Status, name)
	}
	assert.Empty(t, server.ListMediaFiles(t))
}

func TestUploadWithTheSameIDDoesNotReplaceAnotherAccountsAudio(t *testing.T) {
	server := startServer(t)
	owner := server.CreatePlayer(t)
	recording := owner.UploadRecording("original", nil)

	server.CreatePlayer(t).UploadRecording("replacement", object{"id": recording["id"]})

	assert.Equal(t, "original", string(owner.Download(recording).Body))
}

func TestRecordingIDMustBeAUUID(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	for _, id := range []string{"audio.m4a", "%2E%2E", "..%2Ffile", "..%5Cfile", "%00"} {
		player.Upload(object{"id": id}, strings.NewReader("audio")).RequireError(http.StatusBadRequest, "invalid_request")
		player.Download(object{"id": id}).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestEmptyUploadIsRefused(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	player.Upload(player.PushRecording(nil), http.NoBody).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestUploadOfFiftyMegabytesIsStored(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	player.Upload(player.PushRecording(nil), bytes.NewReader(make([]byte, maxFileBytes))).RequireStatus(http.StatusOK)
}

func TestUploadDeclaredAboveFiftyMegabytesIsRefusedBeforeItsBody(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	upload := sendUploadHeader(t, player, player.PushRecording(nil), maxFileBytes+1)

	assert.Equal(t, http.StatusRequestEntityTooLarge, upload.readStatus())
}

func TestEarlyRefusalReachesAClientThatSendsItsWholeBodyFirst(t *testing.T) {
	server := startServer(t, tenByteQuota)
	player := server.CreatePlayer(t)
	recording := player.PushRecording(nil)
	body := strings.Repeat("a", 10_000_000)

	for expectedStatus, client := range map[int]*apitest.Client{
		http.StatusRequestEntityTooLarge: player,
		http.StatusNotFound:              server.CreatePlayer(t),
		http.StatusUnauthorized:          server.NewClient(t),
	} {
		upload := sendUploadHeader(t, client, recording, len(body))
		upload.sendText(body)
		assert.Equal(t, expectedStatus, upload.readStatus())
	}
}

func TestChunkedUploadAboveFiftyMegabytesLeavesNoFile(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)

	response := player.Upload(player.PushRecording(nil), hideLength(bytes.NewReader(make([]byte, maxFileBytes+1))))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "payload_too_large"), "50000000")
	assert.Empty(t, server.ListMediaFiles(t))
}

func TestUploadInProgressIsNotServed(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)
	recording := player.PushRecording(nil)

	sendFirstHalf(t, server, player, recording)

	player.Download(recording).RequireError(http.StatusNotFound, "not_found")
}

func TestCutOffUploadLeavesOnlyThePreviousFile(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)
	recording := player.UploadRecording("original", nil)

	require.NoError(t, sendFirstHalf(t, server, player, recording).Close())

	server.Log.WaitForText(t, "status=400")
	assert.Len(t, server.ListMediaFiles(t), 1)
	assert.Equal(t, "original", string(player.Download(recording).Body))
}

func TestRecordingDeletedDuringItsUploadStaysWithoutAudio(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)
	recording := player.PushRecording(nil)
	upload := sendFirstHalf(t, server, player, recording)

	player.PushRecords("recordings", markDeleted(recording))
	upload.sendText("56789")

	assert.Equal(t, http.StatusNotFound, upload.readStatus())
	assert.Empty(t, server.ListMediaFiles(t))
}

func TestShutdownLetsARunningUploadFinish(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)
	upload := sendFirstHalf(t, server, player, player.PushRecording(nil))

	go server.Stop()
	server.Log.WaitForText(t, "shutting down")
	upload.sendText("56789")

	assert.Equal(t, http.StatusOK, upload.readStatus())
}
