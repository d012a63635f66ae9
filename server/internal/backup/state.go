package backup

import (
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tallyline/server/internal/database"
	"tallyline/server/internal/pubsub"
)

func loadState(db *gorm.DB, userID uuid.UUID) (database.Backup, error) {
	var state database.Backup
	err := db.Take(&state, "user_id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return database.Backup{}, database.ErrUserNotFound
	}
	if err != nil {
		return database.Backup{}, fmt.Errorf("load backup state: %w", err)
	}
	return state, nil
}

// saveState checks the account limits, writes s.state and publishes the change.
func (s *store) saveState() error {
	if s.state.MetricCount > maxMetricCount {
		return ErrTooManyMetrics
	}
	if s.state.EntryCount > maxEntryCount {
		return ErrTooManyEntries
	}
	if err := s.tx.Save(&s.state).Error; err != nil {
		return fmt.Errorf("save backup state: %w", err)
	}
	return pubsub.Publish(s.tx.DB, s.state.UserID)
}

// recountRecords sets the counts of s.state. Its cost is linear in the user's rows.
func (s *store) recountRecords() error {
	if err := s.queryVisible(database.MetricsTable).Count(&s.state.MetricCount).Error; err != nil {
		return fmt.Errorf("count metrics: %w", err)
	}
	if err := s.queryVisible(database.EntriesTable).Count(&s.state.EntryCount).Error; err != nil {
		return fmt.Errorf("count entries: %w", err)
	}
	return nil
}

// expireCursors makes every device sync in full. A device with a cursor uploads only its pending
// records, so it would never replace rows that were removed without tombstones.
func (s *store) expireCursors() {
	s.state.Generation = uuid.New()
}

func formatCursor(state database.Backup) string {
	return fmt.Sprintf("%s.%d", state.Generation, state.Revision)
}

// parseCursor returns the revision in cursor. Any cursor that state cannot have issued, such as one of
// another account, is ErrCursorExpired, from which the app recovers with a full sync.
func parseCursor(cursor string, state database.Backup) (int64, error) {
	generation, revisionText, _ := strings.Cut(cursor, ".")
	revision, err := strconv.ParseInt(revisionText, 10, 64)
	if err != nil || generation != state.Generation.String() || revision > state.Revision {
		return 0, ErrCursorExpired
	}
	return revision, nil
}
