package config_test

import (
	"maps"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"reedwell/server/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL":    "postgres:///reedwell",
	"REDIS_URL":       "redis://127.0.0.1",
	"JWT_SECRET":      strings.Repeat("s", 32),
	"MEDIA_DIRECTORY": "media",
	"SMTP_HOST":       "smtp.example.com",
	"SMTP_PORT":       "587",
	"SMTP_FROM":       "no-reply@example.com",
}

func TestOptionalVariablesHaveSafeDefaults(t *testing.T) {
	actual, err := config.Load(requiredVariables)

	require.NoError(t, err)
	assert.Equal(t, ":8080", actual.HTTPAddress)
	assert.Equal(t, "reedwell", actual.RedisNamespace)
	assert.Equal(t, config.TLSModeStartTLS, actual.TLSMode)
	assert.Equal(t, int64(20_000_000_000), actual.MediaQuotaBytes)
	assert.Equal(t, 10*time.Minute, actual.CleanupInterval)
	assert.Empty(t, actual.TrustedProxies)
}

func TestMissingVariableIsNamed(t *testing.T) {
	for name := range requiredVariables {
		environment := maps.Clone(requiredVariables)
		delete(environment, name)

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"JWT_SECRET":                  strings.Repeat("s", 31),
		"DATABASE_MAX_CONNECTIONS":    "0",
		"REDIS_NAMESPACE":             "{reedwell}",
		"LOGIN_CODES_PER_IP_PER_HOUR": "0",
		"MEDIA_QUOTA_BYTES":           "20GB",
		"CLEANUP_INTERVAL":            "999ms",
		"SMTP_PORT":                   "65536",
		"SMTP_FROM":                   "Reedwell",
		"SMTP_TLS":                    "ssl",
		"SMTP_USERNAME":               "without a password",
	} {
		environment := maps.Clone(requiredVariables)
		environment[name] = value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}
