package main

import (
	"context"
	"io"
	"maps"
	"net/http"
	"os"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"reedwell/server/internal/apitest"
	"reedwell/server/internal/testenv"
)

func TestMain(m *testing.M) {
	os.Exit(testenv.RunWithDatabase(m))
}

func runModeratorCommand(t *testing.T, server *apitest.Server, args ...string) error {
	t.Helper()
	return run(t.Context(), args, map[string]string{"DATABASE_URL": server.Environment["DATABASE_URL"]}, io.Discard)
}

func TestServeMigratesAnEmptyDatabaseAndStopsCleanly(t *testing.T) {
	t.Parallel()
	environment := testenv.CreateEnvironment(t, testenv.StartMailbox(t))
	ctx, stop := context.WithCancel(t.Context())
	defer stop()
	var log testenv.Log
	result := make(chan error, 1)

	go func() { result <- run(ctx, []string{"serve"}, environment, &log) }()

	log.WaitForText(t, "msg=listening")
	server := apitest.Server{Address: regexp.MustCompile(`address=(\S+)`).FindStringSubmatch(log.String())[1]}
	server.NewClient(t).Get("/threads").RequireStatus(http.StatusOK)
	stop()
	require.NoError(t, <-result)
	assert.NotContains(t, log.String(), "level=ERROR")
}

func TestServeNamesAnUnusableVariableWithoutItsPassword(t *testing.T) {
	t.Parallel()
	validEnvironment := testenv.CreateEnvironment(t, testenv.StartMailbox(t))

	for name, value := range map[string]string{
		"DATABASE_URL":    "postgres://user:password123@127.0.0.1:port",
		"REDIS_URL":       "redis://user:password123@127.0.0.1:port",
		"HTTP_ADDRESS":    "8080",
		"TRUSTED_PROXIES": "proxy",
		"MEDIA_DIRECTORY": os.DevNull,
	} {
		environment := maps.Clone(validEnvironment)
		environment[name] = value

		err := run(t.Context(), []string{"serve"}, environment, io.Discard)

		require.ErrorContains(t, err, name)
		assert.NotContains(t, err.Error(), "password123")
	}
}

func TestModeratorCommandsTakeEffectAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	player := server.SignIn(t, "player@example.com")

	require.NoError(t, runModeratorCommand(t, server, "grant-moderator", "Player@Example.com"))
	player.Get("/reports").RequireStatus(http.StatusOK)
	require.NoError(t, runModeratorCommand(t, server, "revoke-moderator", "player@example.com"))
	player.Get("/reports").RequireStatus(http.StatusForbidden)
}

func TestGrantModeratorNamesAnAddressWithoutAnAccount(t *testing.T) {
	t.Parallel()

	err := runModeratorCommand(t, apitest.StartServer(t), "grant-moderator", "unknown@example.com")

	assert.ErrorContains(t, err, "unknown@example.com has no account")
}

func TestWrongArgumentsAreAUsageError(t *testing.T) {
	for _, args := range [][]string{{}, {"unknown"}, {"serve", "extra"}, {"grant-moderator"}} {
		assert.ErrorIs(t, run(t.Context(), args, nil, io.Discard), errUsage, "%q", args)
	}
}
