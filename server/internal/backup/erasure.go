package backup

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tallyline/server/internal/database"
)

// hiddenRecordRetention is how long a deleted metric can be revived with its entries and charts.
const hiddenRecordRetention = 30 * 24 * time.Hour

const usersWithExpiredRecordsQuery = `
	SELECT DISTINCT user_id FROM metrics
	WHERE deleted AND stored_at < ? AND (user_id, id) IN (
		SELECT user_id, metric_id FROM entries WHERE NOT deleted
		UNION ALL
		SELECT user_id, metric_id FROM chart_configs WHERE NOT deleted
	)`

// EraseHiddenRecords removes the live entries and charts of each metric whose tombstone was stored
// more than hiddenRecordRetention ago. A failure for one user does not stop it for the others.
func (s *Service) EraseHiddenRecords(ctx context.Context) error {
	deletedBefore := time.Now().Add(-hiddenRecordRetention)
	var userIDs []uuid.UUID
	if err := s.db.WithContext(ctx).Raw(usersWithExpiredRecordsQuery, deletedBefore).Scan(&userIDs).Error; err != nil {
		return fmt.Errorf("find users with expired hidden records: %w", err)
	}
	var errs []error
	for _, userID := range userIDs {
		_, err := s.withStore(ctx, userID, func(store *store) error { return store.eraseHiddenRecords(deletedBefore) })
		if !errors.Is(err, database.ErrUserNotFound) {
			errs = append(errs, err)
		}
	}
	return errors.Join(errs...)
}

func (s *store) eraseHiddenRecords(deletedBefore time.Time) error {
	for _, table := range childTables {
		metricIDs := s.queryDeletedMetricIDs().Where("stored_at < ?", deletedBefore)
		if err := deleteRows(s.queryLive(table).Where("metric_id IN (?)", metricIDs)); err != nil {
			return err
		}
	}
	s.expireCursors()
	return s.saveState()
}
