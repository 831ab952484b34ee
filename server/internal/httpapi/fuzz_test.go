package httpapi_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"unicode"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"reedwell/server/internal/apitest"
)

// Besides what each target requires, the client checks every response against the contract.

// bindClient returns the device signedIn, reporting its failures to the fuzz input's t.
func bindClient(t *testing.T, server *apitest.Server, signedIn *apitest.Client) *apitest.Client {
	client := server.NewClient(t)
	client.AuthSession, client.HTTP = signedIn.AuthSession, signedIn.HTTP
	return client
}

func requireNoServerError(t *testing.T, response apitest.Response) {
	t.Helper()
	require.Less(t, response.Status, http.StatusInternalServerError)
}

func FuzzPushBody(f *testing.F) {
	server := apitest.StartServer(f)
	player := server.CreatePlayer(f)
	f.Add([]byte(`{"changes":{"reeds":[null,1e999,{"id":{}}],"reeds":[]}}`))
	for tableName, records := range apitest.NewJournal() {
		f.Add(encodeJSON(f, object{"changes": object{tableName: records}}))
	}

	var lastPage apitest.PullPage
	f.Fuzz(func(t *testing.T, body []byte) {
		client := bindClient(t, server, player)
		requireNoServerError(t, client.Post("/sync/push", bytes.NewReader(body)))
		lastPage = client.PullAfter(lastPage)
	})
}

// FuzzRecordField puts one value in each field of each kind of record in turn. Whatever is accepted
// must come back in a form that the contract allows.
func FuzzRecordField(f *testing.F) {
	server := apitest.StartServer(f)
	player := server.CreatePlayer(f)
	for _, value := range []string{
		"-0", "1.0", "1e2", "2147483648", "-5e-324", "null", "[1.0]", `"\u0000"`, `"\ud83c"`,
		"1582-10-10", "0000-01-01", "9999-12-31T23:59:59.9999999999Z", "0001-01-01T00:00:00+23:59",
	} {
		f.Add(value)
	}

	var lastPage apitest.PullPage
	f.Fuzz(func(t *testing.T, text string) {
		var value any = text
		if json.Valid([]byte(text)) {
			value = json.RawMessage(text)
		}
		changes := apitest.Changes{}
		for tableName, records := range apitest.NewJournal() {
			for field := range records[0] {
				changes[tableName] = append(changes[tableName], apitest.NewRecord(tableName, object{field: value}))
			}
		}
		client := bindClient(t, server, player)
		client.Push(changes)
		lastPage = client.PullAfter(lastPage)
	})
}

func FuzzJSONBody(f *testing.F) {
	server := apitest.StartServer(f)
	author := server.CreateAuthor(f, "Marta")
	thread := author.CreateThread("Title", "Body")
	routes := []struct {
		method, path string
		example      object
	}{
		{http.MethodPost, "/auth/request", object{"email": playerEmail}},
		{http.MethodPost, "/auth/verify", object{"email": playerEmail, "code": "481 907"}},
		{http.MethodPost, "/auth/refresh", object{"refresh": "token\x00"}},
		{http.MethodPatch, "/profile", object{"displayName": specialText + "\x00"}},
		{http.MethodPost, "/threads", object{"id": uuid.Nil, "title": specialText, "body": "a\x00"}},
		{http.MethodPost, apitest.BuildPostsPath(thread.ID), object{"id": uuid.Max, "body": specialText}},
		{http.MethodPost, apitest.BuildPostPath(thread) + "/report", object{"reason": "spam"}},
	}
	for index, route := range routes {
		f.Add(uint(index), encodeJSON(f, route.example))
	}

	f.Fuzz(func(t *testing.T, routeIndex uint, body []byte) {
		// The rate limits would otherwise stop later inputs early.
		server.ExecuteSQL(t, "DELETE FROM login_codes")
		server.ExecuteSQL(t, "DELETE FROM posts WHERE id <> ?", thread.ID)
		server.ExecuteSQL(t, "DELETE FROM threads WHERE id <> ?", thread.ID)
		route := routes[routeIndex%uint(len(routes))]
		requireNoServerError(t, bindClient(t, server, author).Send(route.method, route.path, bytes.NewReader(body)))
	})
}

func FuzzParameter(f *testing.F) {
	server := apitest.StartServer(f)
	moderator := server.CreateModerator(f)
	thread := moderator.CreateThread("Title", "Body")
	requests := []string{
		"GET /sync/pull?since={}", "GET /sync/pull?since=0&checkpoint={}", "GET /media/{}", "PUT /media/{}",
		"GET /threads?query={}", "GET /threads?cursor={}", "GET /threads?limit={}", "GET /threads/{}/posts",
		"GET " + apitest.BuildPostsPath(thread.ID) + "?cursor={}", "DELETE /posts/{}", "POST /posts/{}/hide",
		"GET /reports?cursor={}", "DELETE /reports/{}", "GET /blocks?cursor={}", "PUT /blocks/{}", "DELETE /blocks/{}",
	}
	for _, value := range []string{
		"", "0", "-1", "9223372036854775807", "0x10", "a/b", "\x00\xff", specialText, uuid.Nil.String(),
	} {
		f.Add(value)
	}

	f.Fuzz(func(t *testing.T, value string) {
		// net/http itself refuses a very long request line.
		escapedValue := url.QueryEscape(value[:min(len(value), 1000)])
		client := bindClient(t, server, moderator)
		for _, request := range requests {
			method, path, _ := strings.Cut(strings.Replace(request, "{}", escapedValue, 1), " ")
			requireNoServerError(t, client.Send(method, path, nil))
		}
	})
}

func FuzzHeader(f *testing.F) {
	server := apitest.StartServer(f)
	player := server.CreatePlayer(f)
	recording := player.UploadRecording("0123456789", nil)
	for _, value := range []string{
		"bytes=0-", "bytes=-0", "bytes=5-1", "bytes=0-1,4-5", "Bearer", "Bearer e30.e30.", "*",
	} {
		f.Add(value)
	}

	f.Fuzz(func(t *testing.T, value string) {
		// net/http itself refuses control characters and very long headers.
		value = strings.Join(strings.FieldsFunc(value[:min(len(value), 1000)], unicode.IsControl), "")
		client := bindClient(t, server, player)
		for _, name := range []string{"Authorization", "Range", "If-Match", "If-None-Match"} {
			request := client.NewRequest(http.MethodGet, apitest.BuildMediaPath(recording), nil)
			request.Header.Set(name, value)
			requireNoServerError(t, client.Do(request))
		}
	})
}

func FuzzSubscribeMessage(f *testing.F) {
	server := apitest.StartServer(f)
	for _, message := range []string{``, `{}`, `null`, `{"token":null}`, `{"token":"e30.e30."}`, `{"other":[{}]}`} {
		f.Add([]byte(message))
	}

	f.Fuzz(func(t *testing.T, message []byte) {
		socket := server.NewClient(t).OpenSocket()
		require.NoError(t, socket.WriteMessage(websocket.TextMessage, message[:min(len(message), 4096)]))

		_, reply, err := socket.ReadMessage()

		if !websocket.IsCloseError(err, websocket.ClosePolicyViolation, closeUnauthorized) {
			require.NoError(t, err)
			require.JSONEq(t, `{"type":"ready"}`, string(reply))
		}
	})
}
