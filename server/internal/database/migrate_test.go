package database_test

import (
	"fmt"
	"io/fs"
	"os"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"reedwell/server/internal/config"
	"reedwell/server/internal/database"
	"reedwell/server/internal/testenv"
	"reedwell/server/migrations"
)

func TestMain(m *testing.M) {
	os.Exit(testenv.RunWithDatabase(m))
}

func openEmptySchema(t *testing.T) (database.Postgres, *goose.Provider) {
	t.Helper()
	postgres, err := database.OpenPostgres(config.Database{URL: testenv.CreateSchema(t), MaxConnections: 4})
	require.NoError(t, err)
	t.Cleanup(func() { _ = postgres.Pool.Close() })
	provider, err := goose.NewProvider(goose.DialectPostgres, postgres.Pool, migrations.Files)
	require.NoError(t, err)
	return postgres, provider
}

// migrateWithRows applies the migrations up to lastVersion, each followed by its testdata/rows_N.sql.
func migrateWithRows(t *testing.T, postgres database.Postgres, provider *goose.Provider, lastVersion int64) {
	t.Helper()
	for version := int64(1); version <= lastVersion; version++ {
		_, err := provider.UpTo(t.Context(), version)
		require.NoError(t, err)
		statements, err := os.ReadFile(fmt.Sprintf("testdata/rows_%d.sql", version))
		require.NoError(t, err, "each migration needs sample rows")
		_, err = postgres.Pool.ExecContext(t.Context(), string(statements))
		require.NoError(t, err)
	}
}

// readTables returns the rows of each table as a JSON array.
func readTables(t *testing.T, postgres database.Postgres) map[string]string {
	t.Helper()
	tableNames, err := postgres.DB.Migrator().GetTables()
	require.NoError(t, err)
	rowsByTable := map[string]string{}
	for _, tableName := range tableNames {
		var rows *string
		require.NoError(t, postgres.DB.Raw("SELECT jsonb_agg(t)::text FROM "+tableName+" t").Scan(&rows).Error)
		require.NotNil(t, rows, "%s has no sample rows", tableName)
		rowsByTable[tableName] = *rows
	}
	return rowsByTable
}

func requireLatestVersion(t *testing.T, provider *goose.Provider) {
	t.Helper()
	hasPending, err := provider.HasPending(t.Context())
	require.NoError(t, err)
	require.False(t, hasPending)
}

func TestRowsAtEachVersionSurviveTheUpgrade(t *testing.T) {
	files, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)

	for index, fileName := range files {
		t.Run(fileName, func(t *testing.T) {
			t.Parallel()
			postgres, provider := openEmptySchema(t)
			migrateWithRows(t, postgres, provider, int64(index+1))
			expected := readTables(t, postgres)

			require.NoError(t, database.Migrate(t.Context(), postgres.Pool))

			requireLatestVersion(t, provider)
			for tableName, rows := range expected {
				// Containment allows a migration to add columns and rows, but not to lose any.
				var isContained bool
				query := "SELECT jsonb_agg(t) @> ?::jsonb FROM " + tableName + " t"
				require.NoError(t, postgres.DB.Raw(query, rows).Scan(&isContained).Error)
				assert.True(t, isContained, "%s lost data", tableName)
			}
		})
	}
}

func TestInstancesCanMigrateAtTheSameTime(t *testing.T) {
	t.Parallel()
	postgres, provider := openEmptySchema(t)

	var instances errgroup.Group
	for range 2 {
		instances.Go(func() error { return database.Migrate(t.Context(), postgres.Pool) })
	}

	require.NoError(t, instances.Wait())
	requireLatestVersion(t, provider)
}
