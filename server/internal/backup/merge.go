package backup

import (
	"github.com/google/uuid"

	"tallyline/server/internal/record"
)

// mergeResult is the outcome of comparing the uploaded records of one table with the stored ones.
type mergeResult struct {
	// storedByID holds, for each uploaded record that had one, the metadata of its row before the merge.
	storedByID recordMap
	accepted   []record.Record
	rejected   []record.Record
}

// shouldReplace is the merge rule: the newest UpdatedAt wins; on a tie a tombstone, then stored.
func shouldReplace(stored, uploaded record.Record) bool {
	if uploaded.UpdatedAt.Equal(stored.UpdatedAt) {
		return uploaded.Deleted && !stored.Deleted
	}
	return uploaded.UpdatedAt.After(stored.UpdatedAt)
}

func mergeRecords(storedByID recordMap, records []record.Record) mergeResult {
	result := mergeResult{storedByID: storedByID}
	for _, uploaded := range records {
		if stored, isStored := storedByID[uploaded.ID]; !isStored || shouldReplace(stored, uploaded) {
			result.accepted = append(result.accepted, uploaded)
		} else {
			result.rejected = append(result.rejected, uploaded)
		}
	}
	return result
}

// listRevivedIDs returns the records in which a live upload replaced a tombstone.
func (r mergeResult) listRevivedIDs() []uuid.UUID {
	var ids []uuid.UUID
	for _, uploaded := range r.accepted {
		if !uploaded.Deleted && r.storedByID[uploaded.ID].Deleted {
			ids = append(ids, uploaded.ID)
		}
	}
	return ids
}

// listRejectedDeletionIDs returns the records in which an uploaded tombstone lost to a live row.
func (r mergeResult) listRejectedDeletionIDs() []uuid.UUID {
	var ids []uuid.UUID
	for _, uploaded := range r.rejected {
		if uploaded.Deleted && !r.storedByID[uploaded.ID].Deleted {
			ids = append(ids, uploaded.ID)
		}
	}
	return ids
}

// hasDeletionOrRevival reports whether the merge changed the set of ids that have a tombstone.
func (r mergeResult) hasDeletionOrRevival() bool {
	for _, uploaded := range r.accepted {
		if uploaded.Deleted != r.storedByID[uploaded.ID].Deleted {
			return true
		}
	}
	return false
}

// computeCountDelta returns the change in the number of visible records.
func (r mergeResult) computeCountDelta(deletedMetricsByID recordMap) int64 {
	isVisible := func(candidate record.Record) bool {
		hasDeletedParent := candidate.MetricID.Valid && deletedMetricsByID[candidate.MetricID.UUID].Deleted
		return !candidate.Deleted && !hasDeletedParent
	}
	var delta int64
	for _, uploaded := range r.accepted {
		if isVisible(uploaded) {
			delta++
		}
		if stored, isStored := r.storedByID[uploaded.ID]; isStored && isVisible(stored) {
			delta--
		}
	}
	return delta
}

func listIDs(records []record.Record) []uuid.UUID {
	ids := make([]uuid.UUID, len(records))
	for index := range records {
		ids[index] = records[index].ID
	}
	return ids
}
