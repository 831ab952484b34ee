package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"reedwell/server/internal/apitest"
	"reedwell/server/internal/httpapi"
)

// createPosts starts a thread that has postCount posts, and returns the first.
func createPosts(author *apitest.Client, postCount int) httpapi.Post {
	thread := author.CreateThread("Title", "Body")
	for range postCount - 1 {
		author.CreateReply(thread.ID, "Reply")
	}
	return thread
}

// resendPost repeats the request that created post.
func resendPost(author *apitest.Client, post httpapi.Post) apitest.Response {
	if post.Title != nil {
		return author.Post("/threads", object{"id": post.ID, "title": post.Title, "body": post.Body})
	}
	return author.Post(apitest.BuildPostsPath(post.ThreadID), object{"id": post.ID, "body": post.Body})
}

func TestPostTextIsTrimmedAndOtherwiseUnchanged(t *testing.T) {
	author := startServer(t).CreateAuthor(t, "Marta")

	post := author.CreateThread(" "+specialText+" ", "\n"+specialText+"\n\n"+specialText+"\n")

	assert.Equal(t, specialText, *post.Title)
	assert.Equal(t, specialText+"\n\n"+specialText, post.Body)
}

func TestPostNeedsADisplayName(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	player.SendThread("Title", "Body").RequireError(http.StatusForbidden, "display_name_required")
}

func TestPostAtTheLengthLimitsIsStored(t *testing.T) {
	author := startServer(t).CreateAuthor(t, "Marta")
	body := strings.Repeat(emoji, 4000)

	thread := author.CreateThread(strings.Repeat(emoji, 120), body)

	assert.Equal(t, body, author.CreateReply(thread.ID, body).Body)
}

func TestLongOrBlankPostIsRefusedWithItsCause(t *testing.T) {
	server := startServer(t)
	author := server.CreateAuthor(t, "Marta")
	thread := author.CreateThread("Title", "Body")

	for _, test := range []struct {
		response      apitest.Response
		expectedCause string
	}{
		{author.SendThread(strings.Repeat("a", 121), "Body"), "title.*120"},
		{author.SendThread("Title", strings.Repeat("a", 4001)), "body.*4000"},
		{author.SendReply(thread.ID, strings.Repeat("a", 4001)), "body.*4000"},
		{author.SendThread(" \u00A0", "Body"), "title.*blank"},
		{author.SendThread("\u3164\u2800", "Body"), "title.*blank"},
		{author.SendThread("Title", "\n\t"), "body.*blank"},
		{author.SendReply(thread.ID, "\u200B\x00"), "body.*blank"},
	} {
		assert.Regexp(t, test.expectedCause, test.response.RequireError(http.StatusBadRequest, "invalid_request"))
	}
	assert.Equal(t, 1, server.CountRows(t, "posts"))
}

func TestReplyToAnUnknownThreadIsNotFound(t *testing.T) {
	author := startServer(t).CreateAuthor(t, "Marta")

	author.SendReply(uuid.New(), "Reply").RequireError(http.StatusNotFound, "not_found")
}

func TestConcurrentRetriesOfAPostStoreItOnce(t *testing.T) {
	server := startServer(t)
	author := server.CreateAuthor(t, "Marta")
	request := object{"id": uuid.New(), "title": "Title", "body": "Body"}

	actual := sendConcurrently(15, func(int) apitest.Response { return author.Post("/threads", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 15}, actual)
	assert.Equal(t, 1, server.CountRows(t, "posts"))
}

func TestRetryOfTheTenthPostReturnsItDespiteTheRateLimit(t *testing.T) {
	author := startServer(t).CreateAuthor(t, "Marta")
	tenth := author.CreateReply(createPosts(author, 9).ID, "Tenth")

	response := resendPost(author, tenth).RequireStatus(http.StatusCreated)

	assert.Equal(t, tenth, apitest.Decode[httpapi.Post](response))
}

func TestPostIDInUseIsAConflict(t *testing.T) {
	server := startServer(t)
	author, other := server.CreateAuthor(t, "Marta"), server.CreateAuthor(t, "Other")
	thread := author.CreateThread("Title", "Body")
	reply, deletedReply := author.CreateReply(thread.ID, "Reply"), author.CreateReply(thread.ID, "Deleted")
	author.DeletePost(deletedReply)
	expected := server.DumpDatabase(t)

	for _, response := range []apitest.Response{
		resendPost(other, thread),
		resendPost(other, reply),
		resendPost(author, deletedReply),
		author.Post("/threads", object{"id": reply.ID, "title": "Title", "body": "Body"}),
		author.Post(apitest.BuildPostsPath(thread.ID), object{"id": thread.ID, "body": "Body"}),
	} {
		response.RequireError(http.StatusConflict, "id_conflict")
	}
	assert.Equal(t, expected, server.DumpDatabase(t))
}

func TestThirtySimultaneousPostsOnTwoInstancesStoreExactlyTen(t *testing.T) {
	server := startServer(t)
	author := server.CreateAuthor(t, "Marta")
	devices := []*apitest.Client{author, author.WithServer(server.StartInstance(t))}

	actual := sendConcurrently(30, func(index int) apitest.Response {
		return devices[index%2].SendThread("Title", "Body")
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusTooManyRequests: 20}, actual)
	assert.Equal(t, 10, server.CountRows(t, "posts"))
}

func TestEleventhPostWaitsUntilTheFirstIsAnHourOld(t *testing.T) {
	server := startServer(t)
	author := server.CreateAuthor(t, "Marta")
	createPosts(author, 1)
	server.Clock.Advance(10 * time.Minute)
	createPosts(author, 9)

	response := author.SendThread("Title", "Body")

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "3000", response.Header.Get("Retry-After"))
	server.Clock.Advance(3000 * time.Second)
	author.RefreshTokens()
	author.SendThread("Title", "Body").RequireStatus(http.StatusCreated)
	author.SendThread("Title", "Body").RequireStatus(http.StatusTooManyRequests)
}

func TestDeletingPostsDoesNotResetTheRateLimit(t *testing.T) {
	author := startServer(t).CreateAuthor(t, "Marta")

	author.DeletePost(createPosts(author, 10))

	author.SendThread("Title", "Body").RequireStatus(http.StatusTooManyRequests)
}

func TestConcurrentRepliesOfSeveralAuthorsAreAllCounted(t *testing.T) {
	server := startServer(t)
	authors := []*apitest.Client{server.CreateAuthor(t, "A"), server.CreateAuthor(t, "B"), server.CreateAuthor(t, "C")}
	thread := authors[0].CreateThread("Title", "Body")

	sendConcurrently(24, func(index int) apitest.Response { return authors[index%3].SendReply(thread.ID, "Reply") })

	assert.Equal(t, 24, authors[0].ListPosts(thread.ID, "").Thread.ReplyCount)
}

func TestDeletingAReplyRestoresTheThreadAsItWas(t *testing.T) {
	server := startServer(t)
	author := server.CreateAuthor(t, "Marta")
	thread := author.CreateThread("Title", "Body")
	expected := author.ListPosts(thread.ID, "")
	server.Clock.Advance(time.Minute)

	author.DeletePost(author.CreateReply(thread.ID, "Reply"))

	assert.Equal(t, expected, author.ListPosts(thread.ID, ""))
}

func TestDeletingAFirstPostErasesItsThreadEvenForModerators(t *testing.T) {
	server := startServer(t)
	author, moderator := server.CreateAuthor(t, "Marta"), server.CreateModerator(t)
	thread := author.CreateThread("secret title", "secret body")
	moderator.CreateReply(thread.ID, "secret reply")

	author.DeletePost(thread)

	assert.Empty(t, moderator.ListTitles(""))
	moderator.Get(apitest.BuildPostsPath(thread.ID)).RequireStatus(http.StatusNotFound)
	assert.NotContains(t, server.DumpDatabase(t), "secret")
}

func TestDeletingAPostCanBeRepeated(t *testing.T) {
	author := startServer(t).CreateAuthor(t, "Marta")
	thread := author.CreateThread("Title", "Body")
	author.DeletePost(thread)

	author.Delete(apitest.BuildPostPath(thread)).RequireStatus(http.StatusNoContent)
}

func TestOnlyItsAuthorCanDeleteAPost(t *testing.T) {
	server := startServer(t)
	thread := server.CreateAuthor(t, "Marta").CreateThread("Title", "Body")

	for _, other := range []*apitest.Client{server.CreatePlayer(t), server.CreateModerator(t)} {
		other.Delete(apitest.BuildPostPath(thread)).RequireError(http.StatusForbidden, "forbidden")
	}
	assert.Equal(t, []string{"Title"}, server.NewClient(t).ListTitles(""))
}
