// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"reflect"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// The values of SMTP_TLS.
const (
	TLSModeStartTLS = "starttls"
	TLSModeImplicit = "tls"
	TLSModeNone     = "none"
)

var namespacePattern = regexp.MustCompile(`^[\w.:-]+$`)

// Config is the configuration of the serve command.
type Config struct {
	Database
	SMTP

	RedisURL               string        `env:"REDIS_URL,notEmpty"`
	RedisNamespace         string        `env:"REDIS_NAMESPACE" envDefault:"reedwell"`
	HTTPAddress            string        `env:"HTTP_ADDRESS" envDefault:":8080"`
	TrustedProxies         []string      `env:"TRUSTED_PROXIES"`
	JWTSecret              string        `env:"JWT_SECRET,notEmpty"`
	LoginCodesPerIPPerHour int           `env:"LOGIN_CODES_PER_IP_PER_HOUR" envDefault:"60"`
	MediaDirectory         string        `env:"MEDIA_DIRECTORY,notEmpty"`
	MediaQuotaBytes        int64         `env:"MEDIA_QUOTA_BYTES" envDefault:"20000000000"`
	CleanupInterval        time.Duration `env:"CLEANUP_INTERVAL" envDefault:"10m"`
}

// Database is the part of the configuration that every command needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"10"`
}

// SMTP describes the mail server.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     uint16 `env:"SMTP_PORT,notEmpty"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
	TLSMode  string `env:"SMTP_TLS" envDefault:"starttls"`
}

// Load reads Config from environment. The error names each missing or invalid variable.
func Load(environment map[string]string) (Config, error) {
	return load[Config](environment)
}

// LoadDatabase is Load for the commands that use only PostgreSQL.
func LoadDatabase(environment map[string]string) (Database, error) {
	return load[Database](environment)
}

func load[T interface{ validate() error }](environment map[string]string) (T, error) {
	values, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		// The library names the struct field, which an operator does not know.
		field, _ := reflect.TypeFor[T]().FieldByName(parseError.Name)
		variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return values, fmt.Errorf("%s is invalid: %w", variable, parseError.Err)
	}
	if err != nil {
		return values, err
	}
	return values, values.validate()
}

func (c Config) validate() error {
	return errors.Join(
		c.Database.validate(),
		c.SMTP.validate(),
		check(namespacePattern.MatchString(c.RedisNamespace), "REDIS_NAMESPACE may contain only letters, digits and _ . : -"),
		check(len(c.JWTSecret) >= 32, "JWT_SECRET must have at least 32 bytes"),
		check(c.LoginCodesPerIPPerHour > 0, "LOGIN_CODES_PER_IP_PER_HOUR must be positive"),
		check(c.MediaQuotaBytes > 0, "MEDIA_QUOTA_BYTES must be positive"),
		check(c.CleanupInterval >= time.Second, "CLEANUP_INTERVAL must be at least 1s"),
	)
}

func (d Database) validate() error {
	return check(d.MaxConnections > 0, "DATABASE_MAX_CONNECTIONS must be positive")
}

func (s SMTP) validate() error {
	_, addressError := mail.ParseAddress(s.From)
	tlsModes := []string{TLSModeStartTLS, TLSModeImplicit, TLSModeNone}
	return errors.Join(
		check(s.Port > 0, "SMTP_PORT must be positive"),
		check(addressError == nil, "SMTP_FROM must be an email address, with or without a name"),
		check(slices.Contains(tlsModes, s.TLSMode), "SMTP_TLS must be starttls, tls or none"),
		check((s.Username == "") == (s.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
	)
}

func check(isValid bool, message string) error {
	if isValid {
		return nil
	}
	return errors.New(message)
}
