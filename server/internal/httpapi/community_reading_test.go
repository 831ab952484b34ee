package httpapi_test

import (
	"net/http"
	"net/url"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"reedwell/server/internal/apitest"
	"reedwell/server/internal/httpapi"
)

func TestSignedOutReaderGetsAThreadWithItsSummaryAndPosts(t *testing.T) {
	server := startServer(t)
	author, reader := server.CreateAuthor(t, "Marta"), server.NewClient(t)
	first := author.CreateThread("Title", strings.Repeat(emoji, 201))
	server.Clock.Advance(time.Minute)
	reply := server.CreateAuthor(t, "Other").CreateReply(first.ID, "Reply")

	expected := httpapi.Thread{
		ID:             first.ID,
		Title:          "Title",
		Preview:        strings.Repeat(emoji, 200),
		AuthorID:       &author.Profile.ID,
		AuthorDisplay:  "Marta",
		ReplyCount:     1,
		CreatedAt:      first.CreatedAt,
		LastActivityAt: reply.CreatedAt,
	}
	assert.Equal(t, []httpapi.Thread{expected}, reader.ListThreads("").Threads)
	expectedPage := httpapi.PostPage{Thread: expected, Posts: []httpapi.Post{first, reply}}
	assert.Equal(t, expectedPage, reader.ListPosts(first.ID, ""))
}

func TestThreadsAreOrderedByLatestActivity(t *testing.T) {
	author := startServer(t).CreateAuthor(t, "Marta")
	first := author.CreateThread("First", "Body")
	author.CreateThread("Second", "Body")
	author.CreateThread("Third", "Body")

	author.CreateReply(first.ID, "Reply")

	assert.Equal(t, []string{"First", "Third", "Second"}, author.ListTitles(""))
}

func TestNewThreadDoesNotShiftTheNextPage(t *testing.T) {
	author := startServer(t).CreateAuthor(t, "Marta")
	for _, title := range []string{"1", "2", "3", "4"} {
		author.CreateThread(title, "Body")
	}
	nextPageQuery := "limit=2&cursor=" + *author.ListThreads("limit=2").NextCursor

	author.CreateThread("5", "Body")

	assert.Equal(t, []string{"2", "1"}, author.ListTitles(nextPageQuery))
	assert.Nil(t, author.ListThreads(nextPageQuery).NextCursor)
}

func TestPostsArePagedOldestFirst(t *testing.T) {
	author := startServer(t).CreateAuthor(t, "Marta")
	first := author.CreateThread("Title", "1")
	second, third := author.CreateReply(first.ID, "2"), author.CreateReply(first.ID, "3")

	firstPage := author.ListPosts(first.ID, "limit=2")
	secondPage := author.ListPosts(first.ID, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []httpapi.Post{first, second}, firstPage.Posts)
	assert.Equal(t, []httpapi.Post{third}, secondPage.Posts)
	assert.Nil(t, secondPage.NextCursor)
}

func TestListParametersHaveLimits(t *testing.T) {
	reader := startServer(t).NewClient(t)

	for query, expectedStatus := range map[string]int{
		"limit=0":     http.StatusBadRequest,
		"limit=1":     http.StatusOK,
		"limit=100":   http.StatusOK,
		"limit=101":   http.StatusBadRequest,
		"limit=0144":  http.StatusBadRequest,
		"limit=":      http.StatusBadRequest,
		"cursor=text": http.StatusBadRequest,
		"query=" + url.QueryEscape(strings.Repeat(emoji, 100)): http.StatusOK,
		"query=" + strings.Repeat("a", 101):                    http.StatusBadRequest,
	} {
		assert.Equal(t, expectedStatus, reader.Get("/threads?"+query).Status, query)
	}
}

func TestNewDisplayNameAppearsOnEarlierPosts(t *testing.T) {
	author := startServer(t).CreateAuthor(t, "Marta")
	thread := author.CreateThread("Title", "Body")

	author.SetDisplayName("Marta K.")

	assert.Equal(t, "Marta K.", author.ListPosts(thread.ID, "").Posts[0].AuthorDisplay)
}

func TestSearchMatchesWordsInTitlesBodiesAndReplies(t *testing.T) {
	author := startServer(t).CreateAuthor(t, "Marta")
	soaking := author.CreateThread("Soaking times", "How long in warm water?")
	author.CreateReply(soaking.ID, "My oboe reeds need two minutes.")
	author.CreateThread("Squeaks", "A clarinet reed that chirps.")

	for searchText, expectedTitles := range map[string][]string{
		"soak":                  {"Soaking times"},
		"WATER":                 {"Soaking times"},
		"oboe reed":             {"Soaking times"},
		"reeds":                 {"Squeaks", "Soaking times"},
		"":                      {"Squeaks", "Soaking times"},
		" ":                     {"Squeaks", "Soaking times"},
		"bassoon":               nil,
		"%":                     nil,
		"clarinet' & ! ( :* \\": {"Squeaks"},
		"clarinet\x00\xff":      {"Squeaks"},
	} {
		assert.Equal(t, expectedTitles, author.ListTitles("query="+url.QueryEscape(searchText)), "%q", searchText)
	}
}

func TestCommunityResponsesContainNoEmailAddress(t *testing.T) {
	server := startServer(t)
	author, moderator := server.CreateAuthor(t, "Marta"), server.CreateModerator(t)
	thread := author.CreateThread("Title", "Body")
	moderator.ReportPost(thread, "spam")
	author.BlockAuthor(moderator)

	for _, response := range []apitest.Response{
		author.SendReply(thread.ID, "Reply"),
		author.Get("/blocks"),
		moderator.Get("/threads"),
		moderator.Get(apitest.BuildPostsPath(thread.ID)),
		moderator.Get("/reports"),
	} {
		assert.Regexp(t, "Marta|Moderator", string(response.Body))
		assert.NotContains(t, string(response.Body), "@")
	}
}

func TestPageTakesAFixedNumberOfQueriesWhateverItsSize(t *testing.T) {
	server := startServer(t)
	var queryCount atomic.Int32
	countQuery := func(db *gorm.DB) {
		if !db.DryRun { // GORM builds each subquery with a dry run.
			queryCount.Add(1)
		}
	}
	require.NoError(t, server.DB.Callback().Query().Register("count", countQuery))
	require.NoError(t, server.DB.Callback().Row().Register("count", countQuery))
	reader := server.CreatePlayer(t)
	paths := seedCommunity(t, server, reader, 2000, 1)

	// Each count includes the query that checks the token.
	for path, expectedCount := range map[string]int32{
		paths.firstThreadsPage: 2, paths.deepThreadsPage: 2, paths.commonWordSearch: 2, paths.postsPage: 3,
	} {
		for _, limit := range []string{"1", "100"} {
			queryCount.Store(0)
			reader.Get(path + "&limit=" + limit).RequireStatus(http.StatusOK)
			assert.Equal(t, expectedCount, queryCount.Load(), "%s with limit %s", path, limit)
		}
	}
}

func TestSearchIgnoresAccents(t *testing.T) {
	author := startServer(t).CreateAuthor(t, "Marta")
	author.CreateThread("Légère strengths", "Do they match cane?")
	author.CreateThread("Legere in the cold", "Mine feels harder.")

	for _, searchText := range []string{"legere", "Légère"} {
		assert.Len(t, author.ListTitles("query="+url.QueryEscape(searchText)), 2, "%q", searchText)
	}
}
