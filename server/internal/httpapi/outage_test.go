package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"reedwell/server/internal/apitest"
	"reedwell/server/internal/httpapi"
	"reedwell/server/internal/testenv"
)

func startBehindRedisProxy(t *testing.T, server *apitest.Server) (*apitest.Server, *testenv.Proxy) {
	t.Helper()
	proxy := testenv.StartRedisProxy(t, server.Environment["REDIS_URL"])
	return server.StartInstance(t, apitest.Environment{"REDIS_URL": proxy.URL}), proxy
}

func startBehindPostgresProxy(t *testing.T, server *apitest.Server) (*apitest.Server, *testenv.Proxy) {
	t.Helper()
	proxy := testenv.StartPostgresProxy(t, server.Environment["DATABASE_URL"])
	return server.StartInstance(t, apitest.Environment{"DATABASE_URL": proxy.URL}), proxy
}

func getHealthStatus(client *apitest.Client) httpapi.HealthStatus {
	return apitest.Decode[httpapi.Health](client.Get("/health")).Status
}

func waitUntilHealthy(t *testing.T, client *apitest.Client) {
	t.Helper()
	testenv.WaitUntil(t, "the server is healthy", func() bool { return getHealthStatus(client) == httpapi.HealthStatusOk })
}

func TestHealthIsDegradedWhileRedisIsDown(t *testing.T) {
	server, proxy := startBehindRedisProxy(t, startServer(t))

	proxy.Disconnect()

	assert.Equal(t, httpapi.HealthStatusDegraded, getHealthStatus(server.NewClient(t)))
}

func TestSyncWorksWhileRedisIsDown(t *testing.T) {
	server, proxy := startBehindRedisProxy(t, startServer(t))
	player := server.CreatePlayer(t)
	reed := markDeleted(apitest.NewRecord("reeds", nil))
	proxy.Disconnect()

	player.RefreshTokens()
	player.PushRecords("reeds", reed)

	assert.Equal(t, reed, player.PullRecord("reeds"))
}

func TestLocalEventsWorkWhileRedisIsDown(t *testing.T) {
	server, proxy := startBehindRedisProxy(t, startServer(t))
	player := server.CreatePlayer(t)
	reed := markDeleted(apitest.NewRecord("reeds", nil))
	proxy.Disconnect()

	player.RefreshTokens()
	socket := player.Subscribe()
	player.PushRecords("reeds", reed)

	assert.Equal(t, recordsChangedEvent, socket.ReadEvent())
}

func TestCodeRequestWhileRedisIsDownKeepsThePreviousCode(t *testing.T) {
	server, proxy := startBehindRedisProxy(t, startServer(t))
	client := server.NewClient(t)
	code := client.ObtainCode(playerEmail)
	proxy.Disconnect()

	client.RequestCode(playerEmail).RequireError(http.StatusServiceUnavailable, "service_unavailable")

	client.VerifyCode(playerEmail, code).RequireStatus(http.StatusOK)
}

func TestSignInWorksAgainAfterRedisReturns(t *testing.T) {
	direct := startServer(t)
	server, proxy := startBehindRedisProxy(t, direct)
	direct.Stop()
	client := server.NewClient(t)
	proxy.Disconnect()
	client.RequestCode(playerEmail).RequireStatus(http.StatusServiceUnavailable)

	proxy.Reconnect()

	waitUntilHealthy(t, client)
	client.VerifyCode(playerEmail, client.ObtainCode(playerEmail)).RequireStatus(http.StatusOK)
}

func TestDeviceIsToldToSyncAfterItsInstanceCouldNotReceiveEvents(t *testing.T) {
	server, proxy := startBehindRedisProxy(t, startServer(t))
	socket := server.CreatePlayer(t).Subscribe()

	proxy.Disconnect()
	proxy.Reconnect()

	assert.Equal(t, readyEvent, socket.ReadEvent())
}

func TestDeviceIsToldToSyncAfterAnotherInstanceCouldNotPublishEvents(t *testing.T) {
	direct := startServer(t)
	isolated, proxy := startBehindRedisProxy(t, direct)
	player := direct.CreatePlayer(t)
	socket := player.Subscribe()
	proxy.Disconnect()
	player.WithServer(isolated).Push(apitest.NewJournal())
	isolated.Log.WaitForText(t, "events are not reaching other instances")

	proxy.Reconnect()

	assert.Equal(t, readyEvent, socket.ReadEvent())
}

func TestAudioDeletedWhileRedisIsDownIsRemovedLater(t *testing.T) {
	direct := startServer(t, apitest.Environment{"CLEANUP_INTERVAL": "1s"})
	isolated, proxy := startBehindRedisProxy(t, direct)
	remaining, leaving := isolated.CreatePlayer(t), isolated.CreatePlayer(t)
	recording := remaining.UploadRecording("audio", nil)
	leaving.UploadRecording("audio", nil)
	proxy.Disconnect()

	remaining.PushRecords("recordings", markDeleted(recording))
	deleteAccount(leaving)

	waitUntilNoMediaFiles(t, direct)
}

func TestPostgresOutageIsUnavailableAndNeverUnauthorized(t *testing.T) {
	server, proxy := startBehindPostgresProxy(t, startServer(t))
	player := server.CreatePlayer(t)

	proxy.Disconnect()

	for _, response := range []apitest.Response{
		player.SendPull(apitest.PullPage{}), player.SendRefresh(player.Refresh), player.Get("/health"),
	} {
		response.RequireError(http.StatusServiceUnavailable, "service_unavailable")
	}
}

func TestSyncWorksAgainAfterPostgresReturns(t *testing.T) {
	server, proxy := startBehindPostgresProxy(t, startServer(t))
	player := server.CreatePlayer(t)
	journal := apitest.NewJournal()
	proxy.Disconnect()
	player.Post("/sync/push", object{"changes": journal}).RequireStatus(http.StatusServiceUnavailable)

	proxy.Reconnect()

	testenv.WaitUntil(t, "the push succeeds", func() bool {
		return player.Post("/sync/push", object{"changes": journal}).Status == http.StatusOK
	})
	assert.Equal(t, journal, player.Pull().Changes)
}
