package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRepeatedPostNotifiesNoReader(t *testing.T) {
	author := startServer(t).CreateAuthor(t, "Marta")
	thread := author.CreateThread("Title", "Body")
	socket := author.Subscribe()

	author.Post("/threads", object{"id": thread.ID, "title": "Title", "body": "Body"}).RequireStatus(http.StatusCreated)

	nextChange := author.CreateThread("Next", "Body")
	assert.Equal(t, newThreadChangedEvent(nextChange), socket.ReadEvent())
}

func TestRepeatedPostDeletionNotifiesNoReader(t *testing.T) {
	author := startServer(t).CreateAuthor(t, "Marta")
	thread := author.CreateThread("Title", "Body")
	author.DeletePost(thread)
	socket := author.Subscribe()

	author.DeletePost(thread)

	nextChange := author.CreateThread("Next", "Body")
	assert.Equal(t, newThreadChangedEvent(nextChange), socket.ReadEvent())
}
