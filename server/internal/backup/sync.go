package backup

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tallyline/server/internal/database"
	"tallyline/server/internal/record"
)

// SyncRecords merges upload into the backup. Without a cursor it returns every visible record and tombstone.
// With one it returns those that the device lacks, or ErrCursorExpired.
func (s *Service) SyncRecords(ctx context.Context, userID uuid.UUID, upload record.Upload) (record.Set, Summary, error) {
	var response record.Set
	summary, err := s.withStore(ctx, userID, func(store *store) (err error) {
		if upload.Cursor == "" {
			response, err = store.syncAll(upload.Records)
		} else {
			response, err = store.syncChanges(upload.Records, upload.Cursor)
		}
		return err
	})
	return response, summary, err
}

func (s *store) syncAll(upload record.Set) (record.Set, error) {
	if _, err := s.mergeSet(upload); err != nil {
		return record.Set{}, err
	}
	return s.loadSet(s.queryVisibleAndTombstones)
}

func (s *store) syncChanges(upload record.Set, cursor string) (record.Set, error) {
	cursorRevision, err := parseCursor(cursor, s.state)
	if err != nil {
		return record.Set{}, err
	}
	resultsByTable, err := s.mergeSet(upload)
	if err != nil {
		return record.Set{}, err
	}
	// To the device that deleted it, a metric that stays live is a revived one and needs its children.
	undeletedMetricIDs := resultsByTable[database.MetricsTable].listRejectedDeletionIDs()

	return s.loadSet(func(table string) *gorm.DB {
		result := resultsByTable[table]
		isMissingOnDevice := s.tx.Where("revision > ?", cursorRevision)
		if len(result.rejected) > 0 {
			isMissingOnDevice = isMissingOnDevice.Or("id = ANY(?)", convertToArray(listIDs(result.rejected)))
		}
		if len(undeletedMetricIDs) > 0 {
			isMissingOnDevice = isMissingOnDevice.Or("metric_id = ANY(?)", convertToArray(undeletedMetricIDs))
		}
		return s.queryVisibleAndTombstones(table).
			Where(isMissingOnDevice).
			Where("id <> ALL(?)", convertToArray(listIDs(result.accepted)))
	})
}

// mergeSet stores the records of upload that win. If none does, the cursor and the save time stay.
func (s *store) mergeSet(upload record.Set) (map[string]mergeResult, error) {
	resultsByTable := map[string]mergeResult{}
	acceptedCount := 0
	nextRevision := s.state.Revision + 1
	for table, records := range groupByTable(upload) {
		result, err := s.mergeTable(table, records, nextRevision)
		if err != nil {
			return nil, err
		}
		resultsByTable[table] = result
		acceptedCount += len(result.accepted)
	}
	if acceptedCount == 0 {
		return resultsByTable, nil
	}

	metrics, entries := resultsByTable[database.MetricsTable], resultsByTable[database.EntriesTable]
	if err := s.markChildrenChanged(metrics.listRevivedIDs(), nextRevision); err != nil {
		return nil, err
	}
	if err := s.updateCounts(metrics, entries); err != nil {
		return nil, err
	}
	s.state.Revision = nextRevision
	s.state.SavedAt = new(time.Now())
	return resultsByTable, s.saveState()
}

func (s *store) mergeTable(table string, records []record.Record, revision int64) (mergeResult, error) {
	if len(records) == 0 {
		return mergeResult{}, nil
	}
	storedByID, err := loadMetadata(s.queryAll(table).Where("id = ANY(?)", convertToArray(listIDs(records))))
	if err != nil {
		return mergeResult{}, err
	}
	result := mergeRecords(storedByID, records)
	return result, s.writeRecords(table, result.accepted, storedByID, revision)
}

// markChildrenChanged makes every device receive the entries and charts of metricIDs again.
func (s *store) markChildrenChanged(metricIDs []uuid.UUID, revision int64) error {
	if len(metricIDs) == 0 {
		return nil
	}
	for _, table := range childTables {
		children := s.queryLive(table).Where("metric_id = ANY(?)", convertToArray(metricIDs))
		if err := children.Update("revision", revision).Error; err != nil {
			return fmt.Errorf("update revisions in table=%s: %w", table, err)
		}
	}
	return nil
}

// updateCounts reads the whole account only when a metric's deletion or revival changes which stored
// entries are visible. The cost of any other sync is independent of the account's size.
func (s *store) updateCounts(metrics, entries mergeResult) error {
	if metrics.hasDeletionOrRevival() {
		return s.recountRecords()
	}
	deletedMetricsByID, err := loadMetadata(s.queryTombstones(database.MetricsTable))
	if err != nil {
		return err
	}
	s.state.MetricCount += metrics.computeCountDelta(deletedMetricsByID)
	s.state.EntryCount += entries.computeCountDelta(deletedMetricsByID)
	return nil
}
