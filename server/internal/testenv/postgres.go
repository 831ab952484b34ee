// Package testenv gives tests their own share of PostgreSQL and Redis, an SMTP listener, a clock and
// a proxy that can be cut. A missing service fails the tests instead of skipping them.
package testenv

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"flag"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// defaultDatabaseURL reaches a stock local PostgreSQL through its socket, as the current user.
const defaultDatabaseURL = "postgres:///postgres"

// databaseName is the database of this test process. Dropping a database forces a checkpoint, so
// each test gets a schema in it instead of a database of its own.
var databaseName = generateName()

// parallelTestCount replaces the default of -parallel, the number of CPUs. The tests mostly wait, so
// a small machine can run more, and a large one must stay within PostgreSQL's 100 connections.
const parallelTestCount = "8"

// RunWithDatabase creates a database, runs the tests, drops it and returns the exit code.
func RunWithDatabase(m *testing.M) int {
	if err := flag.Set("test.parallel", parallelTestCount); err != nil {
		panic(err)
	}
	err := executeStatement("postgres", "CREATE DATABASE "+databaseName+" TEMPLATE template0 ENCODING 'UTF8'")
	if err != nil {
		fmt.Fprintln(os.Stderr, "The tests need PostgreSQL. Start it, or set DATABASE_URL to a role with CREATEDB:", err)
		return 1
	}
	exitCode := m.Run()
	if err := executeStatement("postgres", "DROP DATABASE "+databaseName+" WITH (FORCE)"); err != nil {
		fmt.Fprintln(os.Stderr, "drop test database:", err)
		return 1
	}
	return exitCode
}

// CreateSchema returns a DATABASE_URL that sees only a new, empty schema. The package's TestMain
// must call RunWithDatabase.
func CreateSchema(t testing.TB) string {
	t.Helper()
	schemaName := generateName()
	require.NoError(t, executeStatement(databaseName, "CREATE SCHEMA "+schemaName))
	address, err := buildDatabaseURL(databaseName)
	require.NoError(t, err)
	query := address.Query()
	query.Set("search_path", schemaName)
	query.Set("synchronous_commit", "off")
	address.RawQuery = query.Encode()
	return address.String()
}

func buildDatabaseURL(name string) (*url.URL, error) {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	// dbname would override the path, and point the tests at the development database.
	if err != nil || address.Scheme == "" || address.Query().Has("dbname") {
		return nil, errors.New("DATABASE_URL must be a postgres:// URL without a dbname parameter")
	}
	address.Path = "/" + name
	return address, nil
}

func executeStatement(database, statement string) error {
	address, err := buildDatabaseURL(database)
	if err != nil {
		return err
	}
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, address.String())
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}

func generateName() string {
	return "reedwell_test_" + strings.ToLower(rand.Text())
}
