package media

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
	"time"

	"github.com/google/uuid"
)

const (
	directoryMode = 0o700
	fileMode      = 0o600
)

// Storage is the media directory. Every name in it is a UUID or is generated, never client text.
//
//	accounts/OWNER/RECORDING   complete audio files
//	temporary/                 uploads in progress
//	deleted/OWNER              empty markers of accounts whose audio is to be removed
type Storage struct {
	accountsDirectory  string
	temporaryDirectory string
	markerDirectory    string
}

// OpenStorage creates the missing parts of directory and returns its Storage.
func OpenStorage(directory string) (*Storage, error) {
	storage := &Storage{
		accountsDirectory:  filepath.Join(directory, "accounts"),
		temporaryDirectory: filepath.Join(directory, "temporary"),
		markerDirectory:    filepath.Join(directory, "deleted"),
	}
	for _, path := range []string{storage.accountsDirectory, storage.temporaryDirectory, storage.markerDirectory} {
		if err := os.MkdirAll(path, directoryMode); err != nil {
			return nil, err
		}
	}
	return storage, nil
}

// CreateDeletionMarker asks the cleanup to remove all audio of ownerID once that account is gone.
// The cleanup never acts on a missing account alone, so a wrong DATABASE_URL destroys nothing.
func (s *Storage) CreateDeletionMarker(ownerID uuid.UUID) error {
	if err := os.WriteFile(s.markerPath(ownerID), nil, fileMode); err != nil {
		return fmt.Errorf("create deletion marker: %w", err)
	}
	return syncDirectory(s.markerDirectory)
}

func (s *Storage) listDeletionMarkers() ([]uuid.UUID, error) {
	entries, err := os.ReadDir(s.markerDirectory)
	if err != nil {
		return nil, fmt.Errorf("list deletion markers: %w", err)
	}
	var ownerIDs []uuid.UUID
	for _, entry := range entries {
		if ownerID, err := uuid.Parse(entry.Name()); err == nil {
			ownerIDs = append(ownerIDs, ownerID)
		}
	}
	return ownerIDs, nil
}

func (s *Storage) removeDeletionMarker(ownerID uuid.UUID) error {
	return ignoreNotExist(os.Remove(s.markerPath(ownerID)))
}

func (s *Storage) removeAccountIfMarked(ownerID uuid.UUID) error {
	if _, err := os.Stat(s.markerPath(ownerID)); err != nil {
		return ignoreNotExist(err)
	}
	if err := os.RemoveAll(s.accountPath(ownerID)); err != nil {
		return err
	}
	return s.removeDeletionMarker(ownerID)
}

// writeTemporaryFile streams content to a new file and syncs it. On failure it leaves no file.
func (s *Storage) writeTemporaryFile(content io.Reader) (path string, sizeBytes int64, err error) {
	file, err := os.CreateTemp(s.temporaryDirectory, "upload-")
	if err != nil {
		return "", 0, err
	}
	sizeBytes, err = io.Copy(file, content)
	if err == nil {
		err = file.Sync()
	}
	if err := errors.Join(err, file.Close()); err != nil {
		discardTemporaryFile(file.Name())
		return "", 0, err
	}
	return file.Name(), sizeBytes, nil
}

// commitFile renames a temporary file into place, so that no reader sees part of it.
func (s *Storage) commitFile(temporaryPath string, ownerID, recordingID uuid.UUID) error {
	if err := os.MkdirAll(s.accountPath(ownerID), directoryMode); err != nil {
		return err
	}
	if err := os.Rename(temporaryPath, s.filePath(ownerID, recordingID)); err != nil {
		return err
	}
	return errors.Join(syncDirectory(s.accountPath(ownerID)), syncDirectory(s.accountsDirectory))
}

// checkMounted fails while the media volume is not mounted, when every file would appear absent.
func (s *Storage) checkMounted() error {
	if _, err := os.Stat(s.accountsDirectory); err != nil {
		return fmt.Errorf("MEDIA_DIRECTORY is unusable: %w", err)
	}
	return nil
}

func (s *Storage) openFile(ownerID, recordingID uuid.UUID) (*os.File, error) {
	return os.Open(s.filePath(ownerID, recordingID))
}

func (s *Storage) removeFile(ownerID, recordingID uuid.UUID) error {
	return ignoreNotExist(os.Remove(s.filePath(ownerID, recordingID)))
}

func (s *Storage) removeTemporaryFiles(modifiedBefore time.Time) error {
	entries, err := os.ReadDir(s.temporaryDirectory)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		info, err := entry.Info()
		if err == nil && info.ModTime().Before(modifiedBefore) {
			err = os.Remove(filepath.Join(s.temporaryDirectory, entry.Name()))
		}
		if ignoreNotExist(err) != nil {
			return err
		}
	}
	return nil
}

func (s *Storage) accountPath(ownerID uuid.UUID) string {
	return filepath.Join(s.accountsDirectory, ownerID.String())
}

func (s *Storage) filePath(ownerID, recordingID uuid.UUID) string {
	return filepath.Join(s.accountPath(ownerID), recordingID.String())
}

func (s *Storage) markerPath(ownerID uuid.UUID) string {
	return filepath.Join(s.markerDirectory, ownerID.String())
}

// discardTemporaryFile ignores failure: the file is already renamed, or the cleanup will remove it.
func discardTemporaryFile(path string) {
	_ = os.Remove(path)
}

// syncDirectory makes the creation or renaming of a file in path survive a power cut.
func syncDirectory(path string) error {
	if runtime.GOOS == "windows" {
		return nil // Windows cannot sync a directory.
	}
	directory, err := os.Open(filepath.Clean(path))
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func ignoreNotExist(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
