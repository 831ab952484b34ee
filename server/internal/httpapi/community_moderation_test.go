package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"reedwell/server/internal/apitest"
	"reedwell/server/internal/httpapi"
)

func TestHiddenTextIsInNoResponseToANormalUser(t *testing.T) {
	server := startServer(t)
	author, moderator := server.CreateAuthor(t, "Marta"), server.CreateModerator(t)
	visibleThread := author.CreateThread("Title", "Body")
	hiddenReply := author.CreateReply(visibleThread.ID, "secret reply")
	hiddenThread := author.CreateThread("secret title", "secret body")
	replyInHiddenThread := author.CreateReply(hiddenThread.ID, "secret by association")
	moderator.HidePost(hiddenReply)
	moderator.HidePost(hiddenThread)

	for _, reader := range []*apitest.Client{server.NewClient(t), server.CreateAuthor(t, "Other"), author} {
		for _, response := range []apitest.Response{
			reader.Get("/threads"),
			reader.Get("/reports"),
			reader.Get(apitest.BuildPostsPath(visibleThread.ID)),
			reader.Get(apitest.BuildPostsPath(hiddenThread.ID)),
			resendPost(reader, hiddenReply),
			resendPost(reader, hiddenThread),
			resendPost(reader, replyInHiddenThread),
		} {
			assert.NotContains(t, string(response.Body), "secret")
		}
		assert.Empty(t, reader.ListTitles("query=secret"))
	}
}

func TestHiddenReplyLeavesNoTraceInCountsTimesOrOrder(t *testing.T) {
	server := startServer(t)
	author, moderator := server.CreateAuthor(t, "Marta"), server.CreateModerator(t)
	older := author.CreateThread("Older", "Body")
	author.CreateThread("Newer", "Body")
	expected := author.ListThreads("")
	server.Clock.Advance(time.Minute)

	moderator.HidePost(author.CreateReply(older.ID, "Reply"))

	assert.Equal(t, expected, author.ListThreads(""))
}

func TestModeratorSeesHiddenPostsMarked(t *testing.T) {
	moderator := startServer(t).CreateModerator(t)
	thread := moderator.CreateThread("Title", "Body")
	hiddenReply, visibleReply := moderator.CreateReply(thread.ID, "Hidden"), moderator.CreateReply(thread.ID, "Visible")

	moderator.HidePost(thread)
	moderator.HidePost(hiddenReply)

	thread.Hidden, hiddenReply.Hidden = true, true
	assert.Equal(t, []httpapi.Post{thread, hiddenReply, visibleReply}, moderator.ListPosts(thread.ID, "").Posts)
	assert.True(t, moderator.ListThreads("").Threads[0].Hidden)
}

func TestUnhidingRestoresTheThreadAsItWas(t *testing.T) {
	server := startServer(t)
	moderator, reader := server.CreateModerator(t), server.NewClient(t)
	thread := createPosts(moderator, 2)
	expected := reader.ListPosts(thread.ID, "")

	for _, post := range expected.Posts {
		moderator.HidePost(post)
		moderator.UnhidePost(post)
	}

	assert.Equal(t, expected, reader.ListPosts(thread.ID, ""))
}

func TestHiddenThreadTakesNoReplyEvenFromAModerator(t *testing.T) {
	moderator := startServer(t).CreateModerator(t)
	thread := moderator.CreateThread("Title", "Body")

	moderator.HidePost(thread)

	moderator.SendReply(thread.ID, "Reply").RequireError(http.StatusNotFound, "not_found")
}

func TestHiddenPostIsAsUnknownToANormalUserAsAMissingOne(t *testing.T) {
	server := startServer(t)
	moderator, player := server.CreateModerator(t), server.CreatePlayer(t)
	thread := moderator.CreateThread("Title", "Body")
	reply := moderator.CreateReply(thread.ID, "Reply")
	moderator.HidePost(thread)

	for _, post := range []httpapi.Post{thread, reply, {ID: uuid.New()}} {
		player.Delete(apitest.BuildPostPath(post)).RequireStatus(http.StatusNotFound)
		player.Post(apitest.BuildPostPath(post)+"/report", object{"reason": "spam"}).RequireStatus(http.StatusNotFound)
	}
}

func TestOnlyModeratorsModerate(t *testing.T) {
	author := startServer(t).CreateAuthor(t, "Marta")
	thread := author.CreateThread("Title", "Body")

	for _, response := range []apitest.Response{
		author.Post(apitest.BuildPostPath(thread)+"/hide", nil),
		author.Post(apitest.BuildPostPath(thread)+"/unhide", nil),
		author.Get("/reports"),
		author.Delete("/reports/" + thread.ID.String()),
	} {
		response.RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestReportsOfAPostAreSummarisedOnceForEachReporter(t *testing.T) {
	server := startServer(t)
	moderator, reporter := server.CreateModerator(t), server.CreatePlayer(t)
	reply := moderator.CreateReply(moderator.CreateThread("Title", "Body").ID, "Reply")

	reporter.ReportPost(reply, "other")
	reporter.ReportPost(reply, "spam")
	server.Clock.Advance(time.Minute)
	server.CreatePlayer(t).ReportPost(reply, "abuse")

	expected := httpapi.ReportedPost{
		Post:        reply,
		ThreadTitle: "Title",
		ReportCount: 2,
		Reasons:     []httpapi.ReportReason{"abuse", "spam"},
		ReportedAt:  reply.CreatedAt,
	}
	assert.Equal(t, []httpapi.ReportedPost{expected}, moderator.ListReports("").Reports)
}

func TestReportsArePagedOldestFirst(t *testing.T) {
	moderator := startServer(t).CreateModerator(t)
	older, newer := moderator.CreateThread("Older", "Body"), moderator.CreateThread("Newer", "Body")
	moderator.ReportPost(newer, "spam")
	moderator.ReportPost(older, "spam")

	firstPage := moderator.ListReports("limit=1")
	secondPage := moderator.ListReports("limit=1&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, newer, firstPage.Reports[0].Post)
	assert.Equal(t, older, secondPage.Reports[0].Post)
}

func TestReportIsClosedByEachDecisionOnItsPost(t *testing.T) {
	moderator := startServer(t).CreateModerator(t)
	moderator.ReportPost(moderator.CreateThread("Unrelated", "Body"), "spam")
	expected := moderator.ListReports("")

	for name, decide := range map[string]func(httpapi.Post){
		"hide":          moderator.HidePost,
		"delete":        moderator.DeletePost,
		"delete thread": func(post httpapi.Post) { moderator.DeletePost(httpapi.Post{ID: post.ThreadID}) },
		"dismiss":       func(post httpapi.Post) { moderator.Delete("/reports/" + post.ID.String()) },
	} {
		reply := moderator.CreateReply(moderator.CreateThread("Title", "Body").ID, "Reply")
		moderator.ReportPost(reply, "spam")

		decide(reply)

		require.Equal(t, expected, moderator.ListReports(""), name)
	}
}
