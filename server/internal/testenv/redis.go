package testenv

import (
	"cmp"
	"context"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
	"github.com/stretchr/testify/require"
)

func init() {
	logging.Disable()
}

// CreateRedisNamespace returns REDIS_URL and a new REDIS_NAMESPACE, whose keys are removed after
// the test.
func CreateRedisNamespace(t testing.TB) (redisURL, namespace string) {
	t.Helper()
	redisURL = cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	require.NoError(t, client.Ping(t.Context()).Err(), "The tests need Redis. Start it, or set REDIS_URL.")

	namespace = generateName()
	t.Cleanup(func() {
		defer client.Close()
		ctx := context.WithoutCancel(t.Context())
		keys := client.Scan(ctx, 0, "*"+namespace+"*", 1000).Iterator()
		for key := range keys.Vals(ctx) {
			require.NoError(t, client.Del(ctx, key).Err())
		}
		require.NoError(t, keys.Err())
		require.NoError(t, client.SRem(ctx, "asynq:queues", namespace).Err())
	})
	return redisURL, namespace
}
