package backup

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"tallyline/server/internal/record"
)

// initialRevision is the revision of saved rows. A save expires every earlier cursor, so its rows are
// never a change since a valid one.
const initialRevision = 0

// SaveRecords makes the live records equal to those of upload, whatever their timestamps, and adds the
// tombstones of upload to the stored ones. It may modify the slices of upload.
func (s *Service) SaveRecords(ctx context.Context, userID uuid.UUID, upload record.Set) (Summary, error) {
	return s.withStore(ctx, userID, func(store *store) error {
		for table, records := range groupByTable(upload) {
			if err := store.replaceLiveRecords(table, records); err != nil {
				return err
			}
		}
		if err := store.recountRecords(); err != nil {
			return err
		}
		store.expireCursors()
		store.state.SavedAt = new(time.Now())
		return store.saveState()
	})
}

func (s *store) replaceLiveRecords(table string, records []record.Record) error {
	tombstonesByID, err := loadMetadata(s.queryTombstones(table))
	if err != nil {
		return err
	}
	if err := deleteRows(s.queryLive(table)); err != nil {
		return err
	}
	// Of two tombstones the newer one stays, or an edit between their timestamps could revive the record.
	records = slices.DeleteFunc(records, func(uploaded record.Record) bool {
		stored, isStored := tombstonesByID[uploaded.ID]
		return uploaded.Deleted && isStored && !shouldReplace(stored, uploaded)
	})
	return s.writeRecords(table, records, tombstonesByID, initialRevision)
}
