import { selectEntries } from '../../../src/store/selectors/entrySelectors';
import {
  createEntry,
  deleteEntry,
  restoreEntry,
  updateEntry,
} from '../../../src/store/thunks/entryThunks';
import { deleteMetric } from '../../../src/store/thunks/metricThunks';
import { buildDailyEntries, buildMetric, TEST_NOW } from '../../../test/builders';
import { loadTestStore } from '../../../test/testStore';

const metric = buildMetric();
const entries = buildDailyEntries(metric, { '2026-06-01': 1, '2026-06-03': 3 });
let store;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(TEST_NOW) });
  store = await loadTestStore({ records: { metrics: [metric], entries } });
});

afterEach(() => {
  jest.useRealTimers();
});

function getValues() {
  return selectEntries(store.getState(), metric.id).map(entry => entry.value1);
}

describe('createEntry', () => {
  it('inserts a backdated entry in time order', () => {
    store.dispatch(createEntry(metric.id, { timestamp: '2026-06-02T10:00:00.000Z', value1: 2 }));

    expect(getValues()).toEqual([1, 2, 3]);
  });

  it('keeps entries with equal timestamps, the newest last', () => {
    store.dispatch(createEntry(metric.id, { timestamp: entries[0].timestamp, value1: 2 }));

    expect(getValues()).toEqual([1, 2, 3]);
  });

  it('refuses an entry of a deleted metric', () => {
    store.dispatch(deleteMetric(metric.id));

    expect(store.dispatch(createEntry(metric.id, { timestamp: TEST_NOW })).refusal).toBe(
      'notFound',
    );
  });

  it('refuses entry 250,001', async () => {
    jest.useRealTimers();
    store = await loadTestStore({
      records: { metrics: [metric], entries: Array(250000).fill(entries[0]) },
    });

    expect(store.dispatch(createEntry(metric.id, { timestamp: TEST_NOW })).refusal).toBe(
      'entryLimit',
    );
    expect(getValues()).toHaveLength(250000);
  });
});

describe('updateEntry', () => {
  it('moves the entry to its new timestamp', () => {
    store.dispatch(updateEntry(entries[0], { timestamp: TEST_NOW, value1: 4 }));

    expect(getValues()).toEqual([3, 4]);
  });

  it('sets updatedAt to now', () => {
    jest.setSystemTime(new Date('2026-07-01T00:00:00Z'));

    expect(store.dispatch(updateEntry(entries[0], entries[0])).record.updatedAt).toBe(
      '2026-07-01T00:00:00.000Z',
    );
  });

  it('sets updatedAt 1 ms after the previous version when the clock is behind it', () => {
    jest.setSystemTime(new Date('2026-06-30T17:00:00Z'));

    expect(store.dispatch(updateEntry(entries[0], entries[0])).record.updatedAt).toBe(
      '2026-06-30T18:00:00.001Z',
    );
  });
});

describe('deleteEntry', () => {
  beforeEach(() => {
    store.dispatch(deleteEntry(entries[0]));
  });

  it('replaces the entry with a tombstone that has no content', () => {
    expect(getValues()).toEqual([3]);
    expect(store.getState().records.entryTombstones).toEqual([
      {
        id: entries[0].id,
        metricId: metric.id,
        updatedAt: '2026-06-30T18:00:00.001Z',
        deleted: true,
      },
    ]);
  });

  it('is undone by restoreEntry', () => {
    store.dispatch(restoreEntry(entries[0]));

    expect(getValues()).toEqual([1, 3]);
    expect(store.getState().records.entryTombstones).toEqual([]);
  });

  it('is older than the restored entry', () => {
    expect(store.dispatch(restoreEntry(entries[0])).record.updatedAt).toBe(
      '2026-06-30T18:00:00.002Z',
    );
  });
});
