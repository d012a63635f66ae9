package workbook

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"slices"

	"github.com/google/uuid"
)

const (
	directoryMode = 0o700
	fileMode      = 0o600
)

// fileDirectory stores each file at <root>/<user id>/<workbook id>. It ignores names that are not UUIDs.
type fileDirectory struct {
	root string
}

func openFileDirectory(root string) (fileDirectory, error) {
	return fileDirectory{root: root}, os.MkdirAll(root, directoryMode)
}

func (d fileDirectory) getUserPath(userID uuid.UUID) string {
	return filepath.Join(d.root, userID.String())
}

func (d fileDirectory) getFilePath(userID, workbookID uuid.UUID) string {
	return filepath.Join(d.getUserPath(userID), workbookID.String())
}

// writeFile flushes content to disk, so that the row committed afterwards does not outlive it in a crash.
func (d fileDirectory) writeFile(userID, workbookID uuid.UUID, content []byte) error {
	if err := os.MkdirAll(d.getUserPath(userID), directoryMode); err != nil {
		return err
	}
	file, err := os.OpenFile(d.getFilePath(userID, workbookID), os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func (d fileDirectory) readFile(userID, workbookID uuid.UUID) ([]byte, error) {
	return os.ReadFile(d.getFilePath(userID, workbookID))
}

func (d fileDirectory) removeFilesExcept(userID uuid.UUID, retainedIDs []uuid.UUID) error {
	workbookIDs, err := listIDs(d.getUserPath(userID))
	if err != nil {
		return err
	}
	var errs []error
	for _, workbookID := range workbookIDs {
		if !slices.Contains(retainedIDs, workbookID) {
			errs = append(errs, os.Remove(d.getFilePath(userID, workbookID)))
		}
	}
	return errors.Join(errs...)
}

func (d fileDirectory) removeUser(userID uuid.UUID) error {
	return os.RemoveAll(d.getUserPath(userID))
}

func (d fileDirectory) listUserIDs() ([]uuid.UUID, error) {
	return listIDs(d.root)
}

// listIDs returns the names in directoryPath that are UUIDs. A missing directory has none.
func listIDs(directoryPath string) ([]uuid.UUID, error) {
	directoryEntries, err := os.ReadDir(directoryPath)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, err
	}
	var ids []uuid.UUID
	for _, directoryEntry := range directoryEntries {
		if id, err := uuid.Parse(directoryEntry.Name()); err == nil {
			ids = append(ids, id)
		}
	}
	return ids, nil
}
