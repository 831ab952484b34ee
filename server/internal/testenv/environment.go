package testenv

import (
	"crypto/rand"
	"net"
	"testing"

	"github.com/stretchr/testify/require"
)

// CreateEnvironment returns the environment variables of a server that shares nothing with any
// other, and sends its mail to mailbox.
func CreateEnvironment(t testing.TB, mailbox *Mailbox) map[string]string {
	t.Helper()
	redisURL, namespace := CreateRedisNamespace(t)
	smtpHost, smtpPort, err := net.SplitHostPort(mailbox.Address)
	require.NoError(t, err)
	return map[string]string{
		"DATABASE_URL":             CreateSchema(t),
		"DATABASE_MAX_CONNECTIONS": "4",
		"REDIS_URL":                redisURL,
		"REDIS_NAMESPACE":          namespace,
		"HTTP_ADDRESS":             "127.0.0.1:0",
		"JWT_SECRET":               rand.Text() + rand.Text(),
		"MEDIA_DIRECTORY":          t.TempDir(),
		"SMTP_HOST":                smtpHost,
		"SMTP_PORT":                smtpPort,
		"SMTP_FROM":                "Reedwell <no-reply@example.com>",
		"SMTP_TLS":                 "none",
	}
}

// Listen returns a listener on a free loopback port.
func Listen(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}
