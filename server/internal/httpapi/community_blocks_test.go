package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"reedwell/server/internal/apitest"
	"reedwell/server/internal/httpapi"
)

func TestBlockedAuthorsThreadsDisappearOnlyForTheBlocker(t *testing.T) {
	server := startServer(t)
	author, blocker := server.CreateAuthor(t, "Marta"), server.CreatePlayer(t)
	thread := author.CreateThread("Title", "Body")

	blocker.BlockAuthor(author)

	assert.Empty(t, blocker.ListTitles(""))
	blocker.Get(apitest.BuildPostsPath(thread.ID)).RequireStatus(http.StatusNotFound)
	assert.Equal(t, []string{"Title"}, server.CreatePlayer(t).ListTitles(""))
}

func TestBlockedAuthorsRepliesAreNotListedCountedOrFound(t *testing.T) {
	server := startServer(t)
	author, blocker := server.CreateAuthor(t, "Marta"), server.CreateAuthor(t, "Blocker")
	thread := blocker.CreateThread("Title", "Body")
	author.CreateReply(thread.ID, "insult")
	author.DeletePost(author.CreateReply(thread.ID, "deleted"))
	ownReply := blocker.CreateReply(thread.ID, "Reply")

	blocker.BlockAuthor(author)

	page := blocker.ListPosts(thread.ID, "")
	assert.Equal(t, []httpapi.Post{thread, ownReply}, page.Posts)
	assert.Equal(t, 1, page.Thread.ReplyCount)
	assert.Empty(t, blocker.ListTitles("query=insult"))
}

func TestUnblockingAffectsOnlyTheCaller(t *testing.T) {
	server := startServer(t)
	author, first, second := server.CreateAuthor(t, "Marta"), server.CreatePlayer(t), server.CreatePlayer(t)
	author.CreateThread("Title", "Body")
	first.BlockAuthor(author)
	second.BlockAuthor(author)

	first.Delete("/blocks/" + author.Profile.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Title"}, first.ListTitles(""))
	assert.Empty(t, second.ListTitles(""))
}

func TestCallersBlockedAuthorsArePagedLatestFirstAndOnceEach(t *testing.T) {
	server := startServer(t)
	blocker, first, second := server.CreatePlayer(t), server.CreateAuthor(t, "First"), server.CreateAuthor(t, "Second")
	blocker.BlockAuthor(first)
	blocker.BlockAuthor(second)
	blocker.BlockAuthor(second)
	first.BlockAuthor(blocker)

	firstPage := blocker.ListBlockedAuthors("limit=1")
	secondPage := blocker.ListBlockedAuthors("cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []httpapi.BlockedAuthor{{ID: second.Profile.ID, DisplayName: "Second"}}, firstPage.Authors)
	assert.Equal(t, []httpapi.BlockedAuthor{{ID: first.Profile.ID, DisplayName: "First"}}, secondPage.Authors)
}

func TestBlockingOneselfIsRefused(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	player.Send(http.MethodPut, "/blocks/"+player.Profile.ID.String(), nil).RequireStatus(http.StatusBadRequest)
}

func TestBlockingAnUnknownAuthorIsNotFound(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	player.Send(http.MethodPut, "/blocks/"+uuid.NewString(), nil).RequireStatus(http.StatusNotFound)
}
