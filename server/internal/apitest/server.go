// Package apitest runs the whole server inside a test, and calls it over HTTP as a device would.
package apitest

import (
	"context"
	"log/slog"
	"maps"
	"sync"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"reedwell/server/internal/app"
	"reedwell/server/internal/config"
	"reedwell/server/internal/database"
	"reedwell/server/internal/testenv"
	"reedwell/server/migrations"
)

// Environment holds environment variables.
type Environment = map[string]string

// Server is a running instance.
type Server struct {
	Address     string
	Environment Environment
	Clock       *testenv.Clock
	Mailbox     *testenv.Mailbox
	Log         *testenv.Log
	// DB is the instance's own handle.
	DB *gorm.DB
	// Stop shuts the instance down and waits for it. It is also called after the test.
	Stop func()
}

// StartServer starts an instance on empty storage. overrides replace its default variables.
func StartServer(t testing.TB, overrides ...Environment) *Server {
	t.Helper()
	mailbox := testenv.StartMailbox(t)
	template := Server{Environment: testenv.CreateEnvironment(t, mailbox), Clock: testenv.NewClock(), Mailbox: mailbox}
	return template.StartInstance(t, overrides...)
}

// StartInstance starts another instance that shares the storage, mailbox and clock of s.
func (s *Server) StartInstance(t testing.TB, overrides ...Environment) *Server {
	t.Helper()
	instance := &Server{Environment: maps.Clone(s.Environment), Clock: s.Clock, Mailbox: s.Mailbox, Log: &testenv.Log{}}
	for _, override := range overrides {
		maps.Copy(instance.Environment, override)
	}
	application := instance.createApp(t)
	listener := testenv.Listen(t)
	instance.Address = listener.Addr().String()

	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	result := make(chan error, 1)
	go func() { result <- application.Run(ctx, listener) }()
	instance.Stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-result)
	})
	t.Cleanup(func() {
		instance.Stop()
		if t.Failed() {
			t.Logf("server log:\n%.10000s", instance.Log)
		}
	})
	instance.Log.WaitForText(t, "subscribed to events")
	return instance
}

func (s *Server) createApp(t testing.TB) *app.App {
	t.Helper()
	settings, err := config.Load(s.Environment)
	require.NoError(t, err)

	postgres, err := database.OpenPostgres(settings.Database)
	require.NoError(t, err)
	t.Cleanup(func() { _ = postgres.Pool.Close() })
	s.DB = postgres.DB
	// database.Migrate would make parallel tests wait for its lock, which covers all their schemas.
	migrator, err := goose.NewProvider(goose.DialectPostgres, postgres.Pool, migrations.Files)
	require.NoError(t, err)
	_, err = migrator.Up(t.Context())
	require.NoError(t, err)

	redisClient, err := database.OpenRedis(settings.RedisURL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = redisClient.Close() })

	application, err := app.New(settings, app.Dependencies{
		Postgres: postgres,
		Redis:    redisClient,
		Logger:   slog.New(slog.NewTextHandler(s.Log, nil)),
		Now:      s.Clock.Now,
	})
	require.NoError(t, err)
	return application
}
