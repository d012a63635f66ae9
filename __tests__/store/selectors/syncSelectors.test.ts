import {
  selectHasAccountChanged,
  selectIsSyncOverdue,
  selectPendingChangeCount,
} from '../../../src/store/selectors/syncSelectors';
import { clockUpdated } from '../../../src/store/slices/deviceSlice';
import { createAccount, signIn, signOut } from '../../../src/store/thunks/accountThunks';
import { syncWithServer } from '../../../src/store/thunks/backupThunks';
import { setMetricArchived } from '../../../src/store/thunks/metricThunks';
import { MS_PER_DAY } from '../../../src/utils/time';
import { buildEntry, buildMetric } from '../../../test/builders';
import { FAKE_CREDENTIALS, FakeServer } from '../../../test/fakes/FakeServer';
import { loadSignedInStore } from '../../../test/testStore';

const metric = buildMetric();
let store;

beforeEach(async () => {
  const records = { metrics: [metric], entries: [buildEntry({ metricId: metric.id })] };
  store = await loadSignedInStore(new FakeServer(), { records });
  await store.dispatch(syncWithServer());
  store.dispatch(setMetricArchived(metric.id, true));
});

describe('selectPendingChangeCount', () => {
  it('counts a record that was edited twice once', () => {
    store.dispatch(setMetricArchived(metric.id, false));

    expect(selectPendingChangeCount(store.getState())).toBe(1);
  });

  it('counts every record without a cursor', async () => {
    await store.dispatch(signOut());

    expect(selectPendingChangeCount(store.getState())).toBe(2);
  });
});

describe('selectIsSyncOverdue', () => {
  function isOverdueAfter(dayCount) {
    store.dispatch(clockUpdated(Date.now() + dayCount * MS_PER_DAY));
    return selectIsSyncOverdue(store.getState());
  }

  it('becomes true 7 days after an edit', () => {
    expect([isOverdueAfter(6.9), isOverdueAfter(7.1)]).toEqual([false, true]);
  });

  it('is false once the edit is synced', async () => {
    await store.dispatch(syncWithServer());

    expect(isOverdueAfter(8)).toBe(false);
  });

  it('is false after the user signs out', async () => {
    await store.dispatch(signOut());

    expect(isOverdueAfter(8)).toBe(false);
  });
});

describe('selectHasAccountChanged', () => {
  beforeEach(() => store.dispatch(signOut()));

  it('is false for the account of the last sync', async () => {
    await store.dispatch(signIn(FAKE_CREDENTIALS));

    expect(selectHasAccountChanged(store.getState())).toBe(false);
  });

  it('is true for another account', async () => {
    await store.dispatch(createAccount({ ...FAKE_CREDENTIALS, email: 'other@example.com' }));

    expect(selectHasAccountChanged(store.getState())).toBe(true);
  });
});
