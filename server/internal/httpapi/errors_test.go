package httpapi_test

import (
	"context"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"testing"

	"reedwell/server/internal/httpapi"
	"reedwell/server/internal/testenv"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// hideLength makes a request chunked, so that it has no Content-Length.
func hideLength(body io.Reader) io.Reader {
	return io.MultiReader(body)
}

func padJSON(document string, sizeBytes int) *strings.Reader {
	return strings.NewReader(strings.Repeat(" ", sizeBytes-len(document)) + document)
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	startServer(t).NewClient(t).Get("/unknown").RequireError(http.StatusNotFound, "not_found")
}

func TestUnknownMethodIsNotAllowed(t *testing.T) {
	startServer(t).NewClient(t).Delete("/health").RequireError(http.StatusMethodNotAllowed, "method_not_allowed")
}

func TestMalformedBodyIsRefusedWithItsCause(t *testing.T) {
	client := startServer(t).NewClient(t)

	for body, expectedCause := range map[string]string{
		``:                                 "malformed JSON",
		`{"email":`:                        "malformed JSON",
		`{"email":"a@example.com"} {}`:     "malformed JSON",
		strings.Repeat("[", 20_000):        "malformed JSON",
		`[]`:                               "must be an object",
		`{}`:                               `"email" is missing`,
		`{"email":7}`:                      "email: value must be a string",
		`{"email":"a@b.com","EMAIL":"a@"}`: `"EMAIL" is unsupported`,
	} {
		response := client.Post("/auth/request", strings.NewReader(body))
		assert.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_request"), expectedCause)
	}
}

func TestJSONBodyHasASizeLimit(t *testing.T) {
	server := startServer(t)

	for _, test := range []struct {
		path, document string
		maxBytes       int
	}{
		{"/threads", `{"id":"8d5f2a79-0c64-4e31-b7a2-4f9e1c6b3d85","title":"a","body":"b"}`, 64_000},
		{"/sync/push", `{"changes":{}}`, 48_000_000},
	} {
		t.Run(test.path, func(t *testing.T) {
			author := server.CreateAuthor(t, "Marta")

			assert.Less(t, author.Post(test.path, padJSON(test.document, test.maxBytes)).Status, http.StatusMultipleChoices)

			response := author.Post(test.path, hideLength(padJSON(test.document, test.maxBytes+1)))
			message := response.RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
			assert.Contains(t, message, strconv.Itoa(test.maxBytes))
		})
	}
}

func TestInternalErrorIsLoggedButNotRevealed(t *testing.T) {
	server := startServer(t)
	server.ExecuteSQL(t, "DROP TABLE blocks")

	message := server.NewClient(t).Get("/threads").RequireError(http.StatusInternalServerError, "internal_error")

	assert.Equal(t, "internal server error", message)
	server.Log.WaitForText(t, `relation \"blocks\" does not exist`)
}

func TestPanicIsLoggedAndBecomesAnInternalError(t *testing.T) {
	t.Parallel()
	var log testenv.Log
	router, err := httpapi.NewRouter(&httpapi.Handlers{
		PingPostgres: func(context.Context) error { panic("unexpected state") },
	}, nil, slog.New(slog.NewTextHandler(&log, nil)))
	require.NoError(t, err)
	recorder := httptest.NewRecorder()

	router.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/health", nil))

	assert.Equal(t, http.StatusInternalServerError, recorder.Code)
	assert.JSONEq(t, `{"code":"internal_error","message":"internal server error"}`, recorder.Body.String())
	assert.Contains(t, log.String(), "unexpected state")
}
