// Package app wires the packages into one server instance, for the serve command and for tests.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"

	"reedwell/server/internal/account"
	"reedwell/server/internal/accountdeletion"
	"reedwell/server/internal/auth"
	"reedwell/server/internal/community"
	"reedwell/server/internal/config"
	"reedwell/server/internal/database"
	"reedwell/server/internal/events"
	"reedwell/server/internal/httpapi"
	"reedwell/server/internal/jobs"
	"reedwell/server/internal/mail"
	"reedwell/server/internal/media"
	"reedwell/server/internal/recordsync"
)

// Dependencies are what an App uses but does not own. The database must be migrated.
type Dependencies struct {
	Postgres database.Postgres
	Redis    *redis.Client
	Logger   *slog.Logger
	Now      func() time.Time
}

// App is one server instance: the HTTP API, the job worker and the event broker.
type App struct {
	router  http.Handler
	broker  *events.Broker
	gateway *events.Gateway
	queue   *jobs.Queue
	worker  *jobs.Worker
	logger  *slog.Logger
}

// New returns an App that is ready to Run.
func New(settings config.Config, dependencies Dependencies) (*App, error) {
	db, redisClient, logger, now := dependencies.Postgres.DB, dependencies.Redis, dependencies.Logger, dependencies.Now
	storage, err := media.OpenStorage(settings.MediaDirectory)
	if err != nil {
		return nil, fmt.Errorf("MEDIA_DIRECTORY is unusable: %w", err)
	}
	broker := events.NewBroker(redisClient, settings.RedisNamespace, logger)
	queue := jobs.NewQueue(redisClient, settings.RedisNamespace, logger)
	authService := &auth.Service{
		DB:                     db,
		Mail:                   &mail.Sender{SMTP: settings.SMTP},
		Events:                 broker,
		Jobs:                   queue,
		Now:                    now,
		Secret:                 []byte(settings.JWTSecret),
		LoginCodesPerIPPerHour: settings.LoginCodesPerIPPerHour,
	}
	mediaService := &media.Service{
		DB:         db,
		Storage:    storage,
		Events:     broker,
		Now:        now,
		QuotaBytes: settings.MediaQuotaBytes,
	}
	gateway := events.NewGateway(broker, authService.IdentifySubscriber, logger)

	router, err := httpapi.NewRouter(&httpapi.Handlers{
		Auth:            authService,
		Accounts:        &account.Service{DB: db},
		AccountDeletion: &accountdeletion.Service{DB: db, Storage: storage, Events: broker, Jobs: queue},
		Sync:            &recordsync.Service{DB: db, Events: broker, Jobs: queue},
		Media:           mediaService,
		Community:       &community.Service{DB: db, Events: broker, Now: now},
		Gateway:         gateway,
		PingPostgres:    dependencies.Postgres.Pool.PingContext,
		PingRedis:       func(ctx context.Context) error { return redisClient.Ping(ctx).Err() },
	}, settings.TrustedProxies, logger)
	if err != nil {
		return nil, err
	}

	worker := &jobs.Worker{
		Redis:             redisClient,
		Namespace:         settings.RedisNamespace,
		Logger:            logger,
		SendLoginCode:     authService.SendLoginCode,
		CleanAccountMedia: mediaService.CleanAccount,
		CleanupInterval:   settings.CleanupInterval,
		DeleteExpiredAuth: authService.DeleteExpired,
		CleanAllMedia:     mediaService.CleanAll,
	}
	return &App{router: router, broker: broker, gateway: gateway, queue: queue, worker: worker, logger: logger}, nil
}
