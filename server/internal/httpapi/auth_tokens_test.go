package httpapi_test

import (
	"net/http"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"reedwell/server/api"
	"reedwell/server/internal/apitest"
	"reedwell/server/internal/httpapi"
	"reedwell/server/internal/testenv"
)

const authSessionLifetime = 180 * 24 * time.Hour

// listAccessibleOperations calls every operation, and returns the ids of those that are not 401.
func listAccessibleOperations(client *apitest.Client) []string {
	pathParameter := regexp.MustCompile(`\{\w+\}`)
	var operationIDs []string
	for path, pathItem := range api.Contract().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			response := client.Send(method, pathParameter.ReplaceAllString(path, uuid.NewString()), nil)
			if response.Status != http.StatusUnauthorized {
				operationIDs = append(operationIDs, operation.OperationID)
			}
		}
	}
	return operationIDs
}

var publicOperations = []string{
	"getHealth", "requestLoginCode", "verifyLoginCode", "refreshAuthSession", "subscribeToEvents",
}

func TestOnlyPublicAndReadingOperationsWorkWithoutAToken(t *testing.T) {
	client := startServer(t).NewClient(t)

	expected := slices.Concat(publicOperations, []string{"listThreads", "listPosts"})
	assert.ElementsMatch(t, expected, listAccessibleOperations(client))
}

func TestOnlyPublicOperationsIgnoreAnInvalidToken(t *testing.T) {
	client := startServer(t).NewClient(t)
	client.Token = "invalid"

	assert.ElementsMatch(t, publicOperations, listAccessibleOperations(client))
}

func TestAccessTokenExpiresAfterFifteenMinutes(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)

	server.Clock.Advance(15*time.Minute - time.Second)
	player.Get("/profile").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	player.Get("/profile").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestAccessTokenThatTheServerDidNotSignIsRefused(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(player.Token, claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		player.Token, err = jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		player.Get("/profile").RequireError(http.StatusUnauthorized, "unauthorized")
	}
}

func TestRefreshReplacesAnExpiredAccessToken(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)
	server.Clock.Advance(time.Hour)

	player.RefreshTokens()

	player.Get("/profile").RequireStatus(http.StatusOK)
}

func TestRefreshTokenEndsWhenItsSuccessorIsUsed(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	firstToken := player.Refresh

	player.RefreshTokens()
	player.RefreshTokens()

	player.SendRefresh(firstToken).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestRefreshCanBeRepeatedLongAfterALostResponse(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)
	lost := apitest.Decode[httpapi.AuthSession](player.SendRefresh(player.Refresh))
	server.Clock.Advance(30 * 24 * time.Hour)

	player.RefreshTokens()

	assert.Equal(t, lost.Refresh, player.Refresh)
}

func TestDelayedRefreshRequestDoesNotEndTheTokenOfItsRetry(t *testing.T) {
	player := startServer(t).CreatePlayer(t)
	firstToken := player.Refresh
	player.RefreshTokens()

	player.SendRefresh(firstToken)

	player.SendRefresh(player.Refresh).RequireStatus(http.StatusOK)
}

func TestReplacingTheSecretSignsNoDeviceOut(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)

	restarted := server.StartInstance(t, apitest.Environment{"JWT_SECRET": uuid.NewString()})

	player.WithServer(restarted).SendRefresh(player.Refresh).RequireStatus(http.StatusOK)
}

func TestAuthSessionExpiresOnlyWithoutARefresh(t *testing.T) {
	server := startServer(t)
	active, idle := server.CreatePlayer(t), server.CreatePlayer(t)

	server.Clock.Advance(authSessionLifetime - time.Second)
	active.RefreshTokens()
	server.Clock.Advance(time.Second)

	active.SendRefresh(active.Refresh).RequireStatus(http.StatusOK)
	idle.SendRefresh(idle.Refresh).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestSignOutEndsBothTokensAtOnce(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	player.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	player.Get("/profile").RequireStatus(http.StatusUnauthorized)
	player.SendRefresh(player.Refresh).RequireStatus(http.StatusUnauthorized)
}

func TestSignOutLeavesOtherDevicesSignedIn(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.SignIn(t, playerEmail), server.SignIn(t, playerEmail)

	phone.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	tablet.Get("/profile").RequireStatus(http.StatusOK)
}

func TestScheduledJobRemovesOnlyExpiredCodesAndAuthSessions(t *testing.T) {
	server := startServer(t, apitest.Environment{"CLEANUP_INTERVAL": "1s"})
	server.CreatePlayer(t)
	server.Clock.Advance(authSessionLifetime - time.Hour)
	recent := server.CreatePlayer(t)

	server.Clock.Advance(time.Hour)

	testenv.WaitUntil(t, "the job has run", func() bool { return server.CountRows(t, "auth_sessions") < 2 })
	assert.Equal(t, 1, server.CountRows(t, "login_codes"))
	recent.SendRefresh(recent.Refresh).RequireStatus(http.StatusOK)
}
