package database

import (
	"errors"

	"github.com/redis/go-redis/v9"
)

// OpenRedis returns a client that connects on first use, so the server starts while Redis is down.
// The caller closes it.
func OpenRedis(url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		// The cause can contain the URL, and so the password.
		return nil, errors.New("REDIS_URL must have the form redis://[user:password@]host[:port][/database]")
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}
