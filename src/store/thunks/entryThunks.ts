import type { Entry } from '../../models/entry';
import { MAX_ENTRY_COUNT } from '../../models/limits';
import type { AppThunk } from '../appThunk';
import { selectEntry, selectEntryCount } from '../selectors/entrySelectors';
import { selectMetric } from '../selectors/metricSelectors';
import { recordsEdited } from '../slices/recordsSlice';
import type { EditResult } from './editResult';
import { createFirstVersion, createNextVersion, createTombstone } from './recordVersions';

export type EntryFields = Omit<Entry, 'id' | 'metricId' | 'updatedAt' | 'deleted'>;
export type EntryKey = Pick<Entry, 'id' | 'metricId'>;

function addEntry(entry: Entry): AppThunk<EditResult<Entry>> {
  return (dispatch, getState) => {
    if (!selectMetric(getState(), entry.metricId)) {
      return { refusal: 'notFound' };
    }
    if (selectEntryCount(getState()) >= MAX_ENTRY_COUNT) {
      return { refusal: 'entryLimit' };
    }
    dispatch(recordsEdited({ entries: [entry] }));
    return { record: entry };
  };
}

export function createEntry(metricId: string, fields: EntryFields): AppThunk<EditResult<Entry>> {
  return dispatch =>
    dispatch(addEntry(createFirstVersion({ ...fields, metricId, deleted: false })));
}

/** Replaces every field: an optional field that is absent from `fields` is cleared. */
export function updateEntry(
  { id, metricId }: EntryKey,
  fields: EntryFields,
): AppThunk<EditResult<Entry>> {
  return (dispatch, getState) => {
    const previous = selectEntry(getState(), metricId, id);
    if (!previous) {
      return { refusal: 'notFound' };
    }
    const entry = createNextVersion(previous, { ...fields, metricId, deleted: false });
    dispatch(recordsEdited({ entries: [entry] }));
    return { record: entry };
  };
}

export function deleteEntry({ id, metricId }: EntryKey): AppThunk {
  return (dispatch, getState) => {
    const entry = selectEntry(getState(), metricId, id);
    if (entry) {
      dispatch(recordsEdited({ entries: [{ ...createTombstone(entry), metricId }] }));
    }
  };
}

/** Undoes deleteEntry. `entry` is the record as it was before the deletion. */
export function restoreEntry(entry: Entry): AppThunk<EditResult<Entry>> {
  return (dispatch, getState) => {
    const tombstone = getState().records.entryTombstones.find(({ id }) => id === entry.id);
    if (!tombstone) {
      return { refusal: 'notFound' };
    }
    return dispatch(addEntry(createNextVersion(tombstone, entry)));
  };
}
