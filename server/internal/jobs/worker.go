package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	concurrency = 8
	// pollInterval is short, because a player is waiting for the login code.
	pollInterval = 100 * time.Millisecond
	// The retries of a job together outlast a login code.
	maxRetryCount = 25
	maxRetryDelay = 30 * time.Second
)

// ErrSkipRetry ends a job without a retry, when its handler's error wraps it.
var ErrSkipRetry = asynq.SkipRetry

// Worker runs the queued and the scheduled jobs of a namespace. Its handlers must be safe to repeat.
type Worker struct {
	Redis     *redis.Client
	Namespace string
	Logger    *slog.Logger

	SendLoginCode     func(ctx context.Context, loginCodeID int64) error
	CleanAccountMedia func(ctx context.Context, ownerID uuid.UUID) error

	// DeleteExpiredAuth and CleanAllMedia run every CleanupInterval.
	CleanupInterval   time.Duration
	DeleteExpiredAuth func(ctx context.Context) error
	CleanAllMedia     func(ctx context.Context) error
}

// Run processes jobs until ctx ends, and then waits for the running ones.
func (w *Worker) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(w.Redis, asynq.Config{
		Queues:                   map[string]int{w.Namespace: 1},
		Concurrency:              concurrency,
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc:           calculateRetryDelay,
		ErrorHandler:             asynq.ErrorHandlerFunc(w.logFailure),
		Logger:                   asynqLogger{w.Logger},
		LogLevel:                 asynq.WarnLevel,
	})
	if err := server.Start(w.newMux()); err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer server.Shutdown()
	return w.runScheduler(ctx)
}

func (w *Worker) runScheduler(ctx context.Context) error {
	// The scheduler closes its client when it stops, so it cannot share ours.
	options := w.Redis.Options()
	connection := asynq.RedisClientOpt{
		Network:   options.Network,
		Addr:      options.Addr,
		Username:  options.Username,
		Password:  options.Password,
		DB:        options.DB,
		TLSConfig: options.TLSConfig,
	}
	scheduler := asynq.NewScheduler(connection, &asynq.SchedulerOpts{
		Logger:   asynqLogger{w.Logger},
		LogLevel: asynq.WarnLevel,
	})
	for _, taskType := range []string{taskDeleteExpiredAuth, taskCleanAllMedia} {
		// The next run is the retry. Unique keeps the instances from queuing one task together.
		task := asynq.NewTask(taskType, nil, asynq.Queue(w.Namespace), asynq.MaxRetry(0), asynq.Unique(w.CleanupInterval))
		if _, err := scheduler.Register("@every "+w.CleanupInterval.String(), task); err != nil {
			return fmt.Errorf("schedule %s: %w", taskType, err)
		}
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	<-ctx.Done()
	scheduler.Shutdown()
	return nil
}

func (w *Worker) newMux() *asynq.ServeMux {
	mux := asynq.NewServeMux()
	mux.Handle(taskSendLoginCode, newQueuedHandler(w.SendLoginCode))
	mux.Handle(taskCleanAccountMedia, newQueuedHandler(w.CleanAccountMedia))
	mux.Handle(taskDeleteExpiredAuth, newScheduledHandler(w.DeleteExpiredAuth))
	mux.Handle(taskCleanAllMedia, newScheduledHandler(w.CleanAllMedia))
	return mux
}

func (w *Worker) logFailure(ctx context.Context, task *asynq.Task, err error) {
	retryCount, _ := asynq.GetRetryCount(ctx)
	w.Logger.ErrorContext(ctx, "job failed", "type", task.Type(), "retry_count", retryCount, "error", err)
}

func newQueuedHandler[T any](run func(context.Context, T) error) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		var argument T
		if err := json.Unmarshal(task.Payload(), &argument); err != nil {
			return errors.Join(fmt.Errorf("decode payload: %w", err), ErrSkipRetry)
		}
		return run(ctx, argument)
	}
}

func newScheduledHandler(run func(context.Context) error) asynq.HandlerFunc {
	return func(ctx context.Context, _ *asynq.Task) error { return run(ctx) }
}

func calculateRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Second<<retryCount, maxRetryDelay)
}
