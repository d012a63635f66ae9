// Package backup stores each user's records and implements save, restore, sync and delete.
package backup

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tallyline/server/internal/database"
	"tallyline/server/internal/encryption"
	"tallyline/server/internal/record"
)

const (
	maxMetricCount = 200
	maxEntryCount  = 250_000
)

// Errors caused by a request.
var (
	ErrCursorExpired  = errors.New("cursor is expired")
	ErrTooManyMetrics = fmt.Errorf("metric count exceeds %d", maxMetricCount)
	ErrTooManyEntries = fmt.Errorf("entry count exceeds %d", maxEntryCount)
)

// Summary describes one state of a backup. The counts are those of the visible records.
type Summary struct {
	// SavedAt is nil if there is no backup.
	SavedAt     *time.Time
	Cursor      string
	MetricCount int64
	EntryCount  int64
}

// Service implements the backup operations. Each is one transaction, serialized per user.
type Service struct {
	db      *gorm.DB
	keyring *encryption.Keyring
}

// NewService returns a Service.
func NewService(db *gorm.DB, keyring *encryption.Keyring) *Service {
	return &Service{db: db, keyring: keyring}
}

// GetSummary returns the last committed state, without waiting for a running operation.
func (s *Service) GetSummary(ctx context.Context, userID uuid.UUID) (Summary, error) {
	state, err := loadState(s.db.WithContext(ctx), userID)
	if err != nil {
		return Summary{}, err
	}
	return newSummary(state), nil
}

// RestoreRecords returns the visible records.
func (s *Service) RestoreRecords(ctx context.Context, userID uuid.UUID) (record.Set, Summary, error) {
	var records record.Set
	summary, err := s.withStore(ctx, userID, func(store *store) (err error) {
		records, err = store.loadSet(store.queryVisible)
		return err
	})
	return records, summary, err
}

// DeleteData removes every record, tombstone and workbook row. It leaves the workbook files.
func (s *Service) DeleteData(ctx context.Context, userID uuid.UUID) error {
	_, err := s.withStore(ctx, userID, func(store *store) error {
		for _, table := range allTables {
			if err := deleteRows(store.queryAll(table)); err != nil {
				return err
			}
		}
		if err := store.tx.Delete(&database.Workbook{}, "user_id = ?", userID).Error; err != nil {
			return fmt.Errorf("delete workbooks: %w", err)
		}
		store.state = database.Backup{UserID: userID}
		store.expireCursors()
		return store.saveState()
	})
	return err
}

// withStore runs operation under the user's lock and returns the summary that it leaves.
func (s *Service) withStore(ctx context.Context, userID uuid.UUID, operation func(*store) error) (Summary, error) {
	var summary Summary
	err := database.WithUserLock(ctx, s.db, userID, func(tx database.UserTx) error {
		store, err := openStore(tx, s.keyring)
		if err != nil {
			return err
		}
		if err := operation(store); err != nil {
			return err
		}
		summary = newSummary(store.state)
		return nil
	})
	if err != nil {
		return Summary{}, fmt.Errorf("backup of user id=%s: %w", userID, err)
	}
	return summary, nil
}

func newSummary(state database.Backup) Summary {
	return Summary{
		SavedAt:     state.SavedAt,
		Cursor:      formatCursor(state),
		MetricCount: state.MetricCount,
		EntryCount:  state.EntryCount,
	}
}
