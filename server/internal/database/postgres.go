// Package database connects to PostgreSQL and Redis, and applies the migrations.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"reedwell/server/internal/config"
)

const (
	connectTimeout     = 5 * time.Second
	connectionIdleTime = 5 * time.Minute
)

// Postgres is a connection pool and the GORM handle that uses it.
type Postgres struct {
	Pool *sql.DB
	DB   *gorm.DB
}

// OpenPostgres connects to PostgreSQL. The caller closes Pool.
func OpenPostgres(settings config.Database) (Postgres, error) {
	connection, err := pgx.ParseConfig(settings.URL)
	if err != nil {
		return Postgres{}, fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	if connection.ConnectTimeout == 0 {
		connection.ConnectTimeout = connectTimeout
	}
	// Every batch size is another statement, so prepared statements would accumulate in PostgreSQL.
	connection.DefaultQueryExecMode = pgx.QueryExecModeCacheDescribe
	connection.DescriptionCacheCapacity = 64
	// A transaction whose connection was cut must not keep an account locked.
	connection.RuntimeParams["idle_in_transaction_session_timeout"] = "30s"

	pool := stdlib.OpenDB(*connection)
	pool.SetMaxOpenConns(settings.MaxConnections)
	pool.SetMaxIdleConns(settings.MaxConnections)
	pool.SetConnMaxIdleTime(connectionIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM would log parameter values. Errors are logged where they are handled.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return Postgres{}, errors.Join(fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err), pool.Close())
	}
	return Postgres{Pool: pool, DB: db}, nil
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable or busy, so that the same
// request can succeed later.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsOperatorIntervention(serverError.Code) ||
			pgerrcode.IsInsufficientResources(serverError.Code) ||
			pgerrcode.IsTransactionRollback(serverError.Code)
	}
	return errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, context.DeadlineExceeded)
}
