package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"reedwell/server/internal/apitest"
	"reedwell/server/internal/httpapi"
	"reedwell/server/internal/testenv"
)

const closeUnauthorized = 4401

var (
	readyEvent          = object{"type": "ready"}
	recordsChangedEvent = object{"type": "records_changed"}
)

func newThreadChangedEvent(post httpapi.Post) object {
	return object{"type": "thread_changed", "threadId": post.ThreadID.String()}
}

func TestPushNotifiesADeviceOnAnotherInstance(t *testing.T) {
	server := startServer(t)
	phone := server.SignIn(t, playerEmail)
	socket := server.StartInstance(t).SignIn(t, playerEmail).Subscribe()

	phone.Push(apitest.NewJournal())

	assert.Equal(t, recordsChangedEvent, socket.ReadEvent())
}

func TestUploadNotifiesTheAccountsDevices(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	recording := player.PushRecording(nil)
	socket := player.Subscribe()

	player.Upload(recording, strings.NewReader("audio"))

	assert.Equal(t, recordsChangedEvent, socket.ReadEvent())
}

func TestPushNotifiesNeitherOtherAccountsNorSignedOutReaders(t *testing.T) {
	server := startServer(t)
	player := server.CreateAuthor(t, "Marta")
	sockets := []apitest.Socket{server.CreatePlayer(t).Subscribe(), server.NewClient(t).Subscribe()}

	player.Push(apitest.NewJournal())
	nextChange := player.CreateThread("Title", "Body")

	for _, socket := range sockets {
		assert.Equal(t, newThreadChangedEvent(nextChange), socket.ReadEvent())
	}
}

func TestEveryChangeOfAThreadReachesASignedOutReaderOnAnotherInstance(t *testing.T) {
	server := startServer(t)
	author, moderator := server.CreateAuthor(t, "Marta"), server.CreateModerator(t)
	socket := server.StartInstance(t).NewClient(t).Subscribe()

	thread := author.CreateThread("Title", "Body")
	expected := newThreadChangedEvent(thread)
	assert.Equal(t, expected, socket.ReadEvent(), "new thread")
	reply := author.CreateReply(thread.ID, "Reply")
	assert.Equal(t, expected, socket.ReadEvent(), "reply")
	moderator.HidePost(reply)
	assert.Equal(t, expected, socket.ReadEvent(), "hide")
	moderator.UnhidePost(reply)
	assert.Equal(t, expected, socket.ReadEvent(), "unhide")
	author.DeletePost(reply)
	assert.Equal(t, expected, socket.ReadEvent(), "delete")
	deleteAccount(author)
	assert.Equal(t, expected, socket.ReadEvent(), "anonymise")
}

func TestEventsStayInTheirRedisNamespace(t *testing.T) {
	server := startServer(t)
	_, otherNamespace := testenv.CreateRedisNamespace(t)
	author := server.CreateAuthor(t, "Marta")
	outsider := author.WithServer(server.StartInstance(t, apitest.Environment{"REDIS_NAMESPACE": otherNamespace}))
	socket := server.StartInstance(t).NewClient(t).Subscribe()

	outsider.CreateThread("Other namespace", "Body")
	nextChange := author.CreateThread("Same namespace", "Body")

	assert.Equal(t, newThreadChangedEvent(nextChange), socket.ReadEvent())
}

func TestBadFirstMessageClosesTheSocket(t *testing.T) {
	server := startServer(t)

	for name, test := range map[string]struct {
		message      string
		expectedCode int
	}{
		"invalid token":  {`{"token":"invalid"}`, closeUnauthorized},
		"not JSON":       {`token`, websocket.ClosePolicyViolation},
		"wrong type":     {`{"token":7}`, websocket.ClosePolicyViolation},
		"at the limit":   {strings.Repeat("a", 4096), websocket.ClosePolicyViolation},
		"past the limit": {strings.Repeat("a", 4097), websocket.CloseMessageTooBig},
	} {
		t.Run(name, func(t *testing.T) {
			socket := server.NewClient(t).OpenSocket()

			require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(test.message)))

			assert.Equal(t, test.expectedCode, socket.ReadCloseCode())
		})
	}
}

func TestSocketClosesWhenItsTokenExpires(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)
	server.Clock.Advance(15*time.Minute - time.Second)

	assert.Equal(t, closeUnauthorized, player.Subscribe().ReadCloseCode())
}

func TestSignOutClosesOnlyTheSocketOfThatDevice(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.SignIn(t, playerEmail), server.SignIn(t, playerEmail)
	phoneSocket, tabletSocket := phone.Subscribe(), tablet.Subscribe()

	phone.WithServer(server.StartInstance(t)).Post("/auth/logout", nil)

	assert.Equal(t, closeUnauthorized, phoneSocket.ReadCloseCode())
	tablet.Push(apitest.NewJournal())
	assert.Equal(t, recordsChangedEvent, tabletSocket.ReadEvent())
}

func TestAccountDeletionClosesTheSocketsOfItsOtherDevices(t *testing.T) {
	server := startServer(t)
	socket := server.SignIn(t, playerEmail).Subscribe()

	deleteAccount(server.SignIn(t, playerEmail))

	assert.Equal(t, closeUnauthorized, socket.ReadCloseCode())
}

func TestShutdownClosesSocketsAsGoingAway(t *testing.T) {
	server := startServer(t)
	socket := server.NewClient(t).Subscribe()

	server.Stop()

	assert.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode())
}

func TestEventsRequestWithoutUpgradeIsRefused(t *testing.T) {
	startServer(t).NewClient(t).Get("/events").RequireError(http.StatusBadRequest, "invalid_request")
}
