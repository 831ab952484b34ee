// Package jobs queues and runs background work on asynq.
package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"reedwell/server/internal/apperror"
)

const (
	taskSendLoginCode     = "auth:send_login_code"
	taskDeleteExpiredAuth = "auth:delete_expired"
	taskCleanAccountMedia = "media:clean_account"
	taskCleanAllMedia     = "media:clean_all"
)

const enqueueTimeout = 3 * time.Second

// Queue enqueues jobs for any instance's Worker in the same namespace.
type Queue struct {
	client    *asynq.Client
	namespace string
	logger    *slog.Logger
	pending   sync.WaitGroup
}

// NewQueue returns a Queue for the asynq queue named namespace.
func NewQueue(redisClient *redis.Client, namespace string, logger *slog.Logger) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(redisClient), namespace: namespace, logger: logger}
}

// EnqueueLoginCodeMail queues the mail of a login code. It returns apperror.ErrUnavailable if Redis
// is unreachable.
func (q *Queue) EnqueueLoginCodeMail(ctx context.Context, loginCodeID int64) error {
	return q.enqueue(ctx, taskSendLoginCode, loginCodeID)
}

// EnqueueMediaCleanup queues the removal of an account's deleted audio, without waiting for Redis.
// If that fails, the scheduled cleanup does the work.
func (q *Queue) EnqueueMediaCleanup(ctx context.Context, ownerID uuid.UUID) {
	q.pending.Go(func() {
		if err := q.enqueue(context.WithoutCancel(ctx), taskCleanAccountMedia, ownerID); err != nil {
			q.logger.Warn("media cleanup left to the schedule", "error", err)
		}
	})
}

// Wait blocks until every EnqueueMediaCleanup has reached Redis or failed.
func (q *Queue) Wait() {
	q.pending.Wait()
}

func (q *Queue) enqueue(ctx context.Context, taskType string, argument any) error {
	payload, err := json.Marshal(argument)
	if err != nil {
		return fmt.Errorf("encode %s: %w", taskType, err)
	}
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	task := asynq.NewTask(taskType, payload, asynq.Queue(q.namespace), asynq.MaxRetry(maxRetryCount))
	if _, err := q.client.EnqueueContext(ctx, task); err != nil {
		return fmt.Errorf("%w: enqueue %s: %w", apperror.ErrUnavailable, taskType, err)
	}
	return nil
}
