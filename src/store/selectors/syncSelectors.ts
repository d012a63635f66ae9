import sumBy from 'lodash/sumBy';
import type { LocalRecords } from '../../models/localRecords';
import { MS_PER_DAY } from '../../utils/time';
import type { RootState } from '../rootReducer';
import { selectDefaultServerUrl, selectIsOnline, selectNow } from '../slices/deviceSlice';
import { selectAccount, selectIsSignedIn, selectLastServerUrl } from '../slices/sessionSlice';
import { purgeHiddenRecords } from '../sync/purgeRecords';

const SYNC_OVERDUE_MS = 7 * MS_PER_DAY;

export type ServerAccess = 'available' | 'signInRequired' | 'offline';

export function selectServerAccess(state: RootState): ServerAccess {
  if (!selectIsSignedIn(state)) {
    return 'signInRequired';
  }
  return selectIsOnline(state) ? 'available' : 'offline';
}

export function selectServerUrl(state: RootState): string {
  return selectLastServerUrl(state) ?? selectDefaultServerUrl(state);
}

/** Returns undefined while the default address is in use. */
export function selectCustomServerUrl(state: RootState): string | undefined {
  const serverUrl = selectServerUrl(state);
  return serverUrl === selectDefaultServerUrl(state) ? undefined : serverUrl;
}

/**
 * Returns the records that a sync without a cursor uploads. The first sync omits the entries and
 * charts of deleted metrics, because no other device has such a metric to revive.
 */
export function selectFullSyncRecords({ sync, records }: RootState): LocalRecords {
  return sync.userId === undefined ? purgeHiddenRecords(records) : records;
}

/** The number of records that the next sync uploads. */
export function selectPendingChangeCount(state: RootState): number {
  if (state.sync.cursor) {
    return state.sync.pendingIds.length;
  }
  const records = selectFullSyncRecords(state);
  const entryCount = sumBy(Object.values(records.entriesByMetricId), entries => entries.length);
  return (
    records.metrics.length +
    records.chartConfigs.length +
    records.entryTombstones.length +
    entryCount
  );
}

/** True when the user has an account and an edit has been unsynced for over 7 days. */
export function selectIsSyncOverdue(state: RootState): boolean {
  const { unsyncedSince = Infinity } = state.sync;
  return selectAccount(state) !== undefined && selectNow(state) - unsyncedSince > SYNC_OVERDUE_MS;
}

/** True when the device's records were last synchronized with another account. */
export function selectHasAccountChanged(state: RootState): boolean {
  const { userId } = state.sync;
  return userId !== undefined && userId !== selectAccount(state)?.userId;
}
