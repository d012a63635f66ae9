// Package workbook keeps exported workbooks: one database row and one encrypted file for each.
package workbook

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tallyline/server/internal/database"
	"tallyline/server/internal/encryption"
)

const (
	maxWorkbookCount = 10

	nameScope    = "workbook_name"
	contentScope = "workbook_content"
)

// Errors caused by a request.
var (
	ErrNotFound         = errors.New("workbook not found")
	ErrTooManyWorkbooks = fmt.Errorf("workbook count exceeds %d", maxWorkbookCount)
)

// Workbook is the metadata of a stored file.
type Workbook struct {
	ID uuid.UUID
	// Name is for display and is never part of a path.
	Name      string
	SizeBytes int
	CreatedAt time.Time
}

// Service implements the workbook operations. It accesses a user's files only under the user's lock.
type Service struct {
	db        *gorm.DB
	keyring   *encryption.Keyring
	directory fileDirectory
}

// NewService returns a Service that stores its files in directoryPath, which it creates if missing.
func NewService(db *gorm.DB, keyring *encryption.Keyring, directoryPath string) (*Service, error) {
	directory, err := openFileDirectory(directoryPath)
	if err != nil {
		return nil, err
	}
	return &Service{db: db, keyring: keyring, directory: directory}, nil
}

// CreateWorkbook stores content under a new id.
func (s *Service) CreateWorkbook(ctx context.Context, userID uuid.UUID, name string, content []byte) (Workbook, error) {
	workbook := Workbook{ID: uuid.New(), Name: name, SizeBytes: len(content), CreatedAt: time.Now()}
	err := s.withUserKey(ctx, userID, func(tx database.UserTx, key encryption.UserKey) error {
		var workbookCount int64
		if err := queryWorkbooks(tx).Count(&workbookCount).Error; err != nil {
			return fmt.Errorf("count workbooks: %w", err)
		}
		if workbookCount >= maxWorkbookCount {
			return ErrTooManyWorkbooks
		}
		row := database.Workbook{
			UserID:         userID,
			ID:             workbook.ID,
			NameCiphertext: key.Encrypt(nameScope, workbook.ID, []byte(name)),
			SizeBytes:      workbook.SizeBytes,
			CreatedAt:      workbook.CreatedAt,
		}
		if err := tx.Create(&row).Error; err != nil {
			return fmt.Errorf("create workbook: %w", err)
		}
		return s.directory.writeFile(userID, workbook.ID, key.Encrypt(contentScope, workbook.ID, content))
	})
	return workbook, err
}

// ListWorkbooks returns the user's workbooks, newest first.
func (s *Service) ListWorkbooks(ctx context.Context, userID uuid.UUID) ([]Workbook, error) {
	var workbooks []Workbook
	err := s.withUserKey(ctx, userID, func(tx database.UserTx, key encryption.UserKey) (err error) {
		workbooks, err = loadWorkbooks(queryWorkbooks(tx).Order("created_at DESC"), key)
		return err
	})
	return workbooks, err
}

// ReadWorkbook returns the name and the content of a workbook.
func (s *Service) ReadWorkbook(ctx context.Context, userID, workbookID uuid.UUID) (name string, content []byte, err error) {
	err = s.withUserKey(ctx, userID, func(tx database.UserTx, key encryption.UserKey) error {
		workbooks, err := loadWorkbooks(queryWorkbooks(tx).Where("id = ?", workbookID), key)
		if err != nil {
			return err
		}
		if len(workbooks) == 0 {
			return ErrNotFound
		}
		ciphertext, err := s.directory.readFile(userID, workbookID)
		if err != nil {
			return err
		}
		name = workbooks[0].Name
		content, err = key.Decrypt(contentScope, workbookID, ciphertext)
		return err
	})
	return name, content, err
}

// DeleteWorkbook removes the row of a workbook. It leaves the file for RemoveOrphanedFiles, so that a failed
// commit cannot leave a row without a file.
func (s *Service) DeleteWorkbook(ctx context.Context, userID, workbookID uuid.UUID) error {
	return database.WithUserLock(ctx, s.db, userID, func(tx database.UserTx) error {
		result := queryWorkbooks(tx).Delete(&database.Workbook{}, "id = ?", workbookID)
		if result.Error != nil {
			return fmt.Errorf("delete workbook id=%s: %w", workbookID, result.Error)
		}
		if result.RowsAffected == 0 {
			return ErrNotFound
		}
		return nil
	})
}

// RemoveOrphanedFiles removes the user's files that have no row, which is all of a deleted user's.
func (s *Service) RemoveOrphanedFiles(ctx context.Context, userID uuid.UUID) error {
	err := database.WithUserLock(ctx, s.db, userID, func(tx database.UserTx) error {
		var workbookIDs []uuid.UUID
		if err := queryWorkbooks(tx).Pluck("id", &workbookIDs).Error; err != nil {
			return fmt.Errorf("list workbook ids: %w", err)
		}
		return s.directory.removeFilesExcept(userID, workbookIDs)
	})
	if errors.Is(err, database.ErrUserNotFound) {
		return s.directory.removeUser(userID)
	}
	return err
}

// RemoveAllOrphanedFiles runs RemoveOrphanedFiles for every user that has files.
func (s *Service) RemoveAllOrphanedFiles(ctx context.Context) error {
	userIDs, err := s.directory.listUserIDs()
	if err != nil {
		return err
	}
	var errs []error
	for _, userID := range userIDs {
		errs = append(errs, s.RemoveOrphanedFiles(ctx, userID))
	}
	return errors.Join(errs...)
}

func (s *Service) withUserKey(
	ctx context.Context, userID uuid.UUID, operation func(database.UserTx, encryption.UserKey) error,
) error {
	return database.WithUserLock(ctx, s.db, userID, func(tx database.UserTx) error {
		key, err := s.keyring.UnwrapUserKey(userID, tx.User.Key)
		if err != nil {
			return err
		}
		return operation(tx, key)
	})
}

func queryWorkbooks(tx database.UserTx) *gorm.DB {
	return tx.Model(&database.Workbook{}).Where("user_id = ?", tx.User.ID)
}

func loadWorkbooks(query *gorm.DB, key encryption.UserKey) ([]Workbook, error) {
	var rows []database.Workbook
	if err := query.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load workbooks: %w", err)
	}
	workbooks := make([]Workbook, len(rows))
	for index, row := range rows {
		name, err := key.Decrypt(nameScope, row.ID, row.NameCiphertext)
		if err != nil {
			return nil, err
		}
		workbooks[index] = Workbook{ID: row.ID, Name: string(name), SizeBytes: row.SizeBytes, CreatedAt: row.CreatedAt}
	}
	return workbooks, nil
}
