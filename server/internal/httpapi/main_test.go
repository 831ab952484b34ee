package httpapi_test

import (
	"os"
	"sync"
	"testing"

	"reedwell/server/internal/apitest"
	"reedwell/server/internal/testenv"
)

const (
	playerEmail = "player@example.com"
	// Both are later than the updatedAt of the contract's examples.
	earlierTime = "2028-01-01T10:00:00.000Z"
	laterTime   = "2028-01-01T10:00:00.001Z"
	// emoji is 1 code point, 2 UTF-16 units and 4 bytes.
	emoji = "🎷"
	// specialText has characters that mean something in SQL, LIKE, HTML, JSON or a format string.
	specialText = "🎷 قصبة 'a' \"b\" %s _ \\ ? <i>"
)

type object = apitest.Object

func TestMain(m *testing.M) {
	os.Exit(testenv.RunWithDatabase(m))
}

// startServer marks the test as parallel and starts a server for it.
func startServer(t *testing.T, overrides ...apitest.Environment) *apitest.Server {
	t.Helper()
	t.Parallel()
	return apitest.StartServer(t, overrides...)
}

// sendConcurrently calls send requestCount times at once, and counts the responses by status.
func sendConcurrently(requestCount int, send func(index int) apitest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = send(index).Status })
	}
	requests.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}

func markDeleted(record object) object {
	return apitest.WithFields(record, object{"deleted": true, "updatedAt": earlierTime})
}
