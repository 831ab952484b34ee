package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"
	"time"

	"reedwell/server/internal/app"
	"reedwell/server/internal/config"
	"reedwell/server/internal/database"
)

func serve(ctx context.Context, environment map[string]string, logOutput io.Writer) error {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	redisClient, err := database.OpenRedis(settings.RedisURL)
	if err != nil {
		return err
	}
	defer redisClient.Close()
	postgres, err := database.OpenPostgres(settings.Database)
	if err != nil {
		return err
	}
	defer postgres.Pool.Close()
	if err := database.Migrate(ctx, postgres.Pool); err != nil {
		return err
	}

	instance, err := app.New(settings, app.Dependencies{
		Postgres: postgres,
		Redis:    redisClient,
		Logger:   slog.New(slog.NewTextHandler(logOutput, nil)),
		Now:      time.Now,
	})
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("HTTP_ADDRESS is unusable: %w", err)
	}
	return instance.Run(ctx, listener)
}
