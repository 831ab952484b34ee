package httpapi_test

import (
	"fmt"
	"math/rand/v2"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"reedwell/server/internal/apitest"
)

const (
	seededAuthorCount = 200
	postsPerThread    = 10
	// longThreadLength posts go to one thread, so that it fills a page.
	longThreadLength = 150
	// rareWord is in one post of every thousand.
	rareWord = "heckelphone"
)

var vocabulary = strings.Fields(`reed cane tip heart rail table bark soak dry warp scrape sand clip wire bocal
	ligature mouthpiece embouchure tone bright dark stiff soft squeak flat sharp register altissimo humid case
	rotate box strength brand synthetic oboe bassoon clarinet tenor alto concert rehearsal lesson week minute
	the a my is and with after when too very`)

// communityPaths are requests for a seeded community. Each ends in a query string.
type communityPaths struct {
	firstThreadsPage, deepThreadsPage, postsPage, commonWordSearch, rareWordSearch string
}

type seededPost struct {
	ID, ThreadID, AuthorID uuid.UUID
	Title                  *string
	Body                   string
	Hidden, Deleted        bool
	CreatedAt              time.Time
}

// seedCommunity inserts postCount posts, and makes reader block a few of their authors.
func seedCommunity(
	t testing.TB, server *apitest.Server, reader *apitest.Client, postCount int, seed uint64,
) communityPaths {
	t.Helper()
	var authorIDs []uuid.UUID
	require.NoError(t, server.DB.Raw(`
		INSERT INTO accounts
		SELECT gen_random_uuid(), 'author' || n || '@example.com', 'Author ' || n, false, now()
		FROM generate_series(1, ?) n
		RETURNING id`, seededAuthorCount).Scan(&authorIDs).Error)
	for _, authorID := range authorIDs[1:4] {
		server.ExecuteSQL(t, "INSERT INTO blocks VALUES (?, ?)", reader.Profile.ID, authorID)
	}

	posts := generatePosts(rand.New(rand.NewPCG(seed, 0)), authorIDs, postCount)
	var threads []object
	for _, post := range posts {
		if post.Title != nil {
			threads = append(threads, object{
				"id": post.ID, "reply_count": 0, "last_post_sequence": 0, "last_activity_at": post.CreatedAt,
			})
		}
	}
	require.NoError(t, server.DB.Table("threads").CreateInBatches(threads, 1000).Error)
	require.NoError(t, server.DB.Table("posts").CreateInBatches(posts, 1000).Error)
	server.ExecuteSQL(t, "ANALYZE threads, posts")
	server.ExecuteSQL(t, `
		UPDATE threads SET (reply_count, last_post_sequence, last_activity_at) = (
			SELECT count(*) - 1, max(sequence), max(created_at) FROM posts WHERE thread_id = threads.id AND NOT hidden
		)`)
	server.ExecuteSQL(t, "VACUUM ANALYZE accounts, blocks, threads, posts")

	var deepCursor int64
	require.NoError(t, server.DB.Raw(
		"SELECT percentile_disc(0.1) WITHIN GROUP (ORDER BY last_post_sequence) FROM threads",
	).Scan(&deepCursor).Error)
	return communityPaths{
		firstThreadsPage: "/threads?",
		deepThreadsPage:  fmt.Sprint("/threads?cursor=", deepCursor),
		postsPage:        apitest.BuildPostsPath(posts[0].ID) + "?",
		commonWordSearch: "/threads?query=reed",
		rareWordSearch:   "/threads?query=" + rareWord,
	}
}

// generatePosts returns posts in order of creation. The first starts the long thread, whose replies
// are spread over the whole history. Every other reply goes to a recent thread.
func generatePosts(random *rand.Rand, authorIDs []uuid.UUID, postCount int) []seededPost {
	posts := make([]seededPost, postCount)
	var threadIDs []uuid.UUID
	for index := range posts {
		post := seededPost{
			ID:        uuid.New(),
			AuthorID:  authorIDs[random.IntN(len(authorIDs))],
			Body:      generateText(random, 10+random.IntN(70)),
			CreatedAt: time.Date(2026, time.January, 1, 0, index, 0, 0, time.UTC),
		}
		switch {
		case index == 0 || random.IntN(postsPerThread) == 0:
			post.ThreadID, post.Title = post.ID, new(generateText(random, 6))
			threadIDs = append(threadIDs, post.ID)
		case index%(postCount/longThreadLength) == 0:
			post.ThreadID = threadIDs[0]
		default:
			post.ThreadID = threadIDs[max(0, len(threadIDs)-1-random.IntN(50))]
			post.Hidden = random.IntN(50) == 0
		}
		if index%1000 == 999 {
			post.Body += " " + rareWord
		}
		posts[index] = post
	}
	posts[0].AuthorID = authorIDs[0] // Not a blocked author.
	return posts
}

func generateText(random *rand.Rand, wordCount int) string {
	words := make([]string, wordCount)
	for index := range words {
		words[index] = vocabulary[random.IntN(len(vocabulary))]
		// Real text has a long tail of uncommon words, which sets the size of the search index.
		if random.IntN(5) == 0 {
			words[index] += strconv.Itoa(random.IntN(500))
		}
	}
	return strings.Join(words, " ")
}
