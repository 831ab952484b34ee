package apitest

import (
	"errors"
	"io/fs"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// ExecuteSQL runs statement on the server's database.
func (s *Server) ExecuteSQL(t testing.TB, statement string, values ...any) {
	t.Helper()
	require.NoError(t, s.DB.Exec(statement, values...).Error)
}

// CountRows returns the number of rows in a table.
func (s *Server) CountRows(t testing.TB, tableName string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, s.DB.Table(tableName).Count(&rowCount).Error)
	return int(rowCount)
}

// DumpDatabase returns every row of every table, a line each.
func (s *Server) DumpDatabase(t testing.TB) string {
	t.Helper()
	tableNames, err := s.DB.Migrator().GetTables()
	require.NoError(t, err)
	var lines []string
	for _, tableName := range tableNames {
		var rows []string
		require.NoError(t, s.DB.Table(tableName).Pluck("to_json("+tableName+")::text", &rows).Error)
		for _, row := range rows {
			lines = append(lines, tableName+" "+row)
		}
	}
	slices.Sort(lines)
	return strings.Join(lines, "\n")
}

// ListMediaFiles returns the path of every file under MEDIA_DIRECTORY.
func (s *Server) ListMediaFiles(t testing.TB) []string {
	t.Helper()
	var paths []string
	err := filepath.WalkDir(s.Environment["MEDIA_DIRECTORY"], func(path string, entry fs.DirEntry, err error) error {
		if errors.Is(err, fs.ErrNotExist) {
			return nil // A job has just removed it.
		}
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	})
	require.NoError(t, err)
	return paths
}
