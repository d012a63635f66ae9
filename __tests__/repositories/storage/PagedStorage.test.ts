import fc from 'fast-check';
import { EMPTY_RECORDS } from '../../../src/models/localRecords';
import { PagedStorage } from '../../../src/repositories/storage/PagedStorage';
import { yieldToEventLoop } from '../../../src/utils/yieldToEventLoop';
import { buildEntrySequence } from '../../../test/buildEntrySequence';
import { buildEntry, buildMetric, TEST_NOW } from '../../../test/builders';
import { FakeStorage } from '../../../test/fakes/FakeStorage';

const metricId = buildMetric().id;
let storage, pagedStorage;

function resetStorage() {
  storage = new FakeStorage();
  pagedStorage = new PagedStorage(storage);
}

beforeEach(resetStorage);

function buildState(entries, slices = {}) {
  return { ...slices, records: { ...EMPTY_RECORDS, entriesByMetricId: { [metricId]: entries } } };
}

function spliceEntries(entries, index, removedCount, insertedCount) {
  const inserted = buildEntrySequence(metricId, insertedCount);
  return [...entries.slice(0, index), ...inserted, ...entries.slice(index + removedCount)];
}

function readAfterRestart() {
  return new PagedStorage(storage).readState();
}

describe('within the Android limits', () => {
  // Comparing JSON is much faster than toEqual on this many records.
  async function expectRoundTrip(records) {
    await pagedStorage.writeState({ records });
    const { records: storedRecords } = await readAfterRestart();
    for (const name of Object.keys(records)) {
      expect(JSON.stringify(storedRecords[name]) === JSON.stringify(records[name])).toBe(true);
    }
  }

  it('keeps 100,000 entries across a restart', async () => {
    await expectRoundTrip(buildState(buildEntrySequence(metricId, 100000)).records);
  });

  it('keeps 250,000 entries of 200 metrics with nearly empty last pages', async () => {
    const metrics = Array.from({ length: 200 }, () => buildMetric());
    const entriesByMetricId = Object.fromEntries(
      metrics.map(({ id }, index) => [id, buildEntrySequence(id, index === 0 ? 50801 : 1001)]),
    );

    await expectRoundTrip({ ...EMPTY_RECORDS, metrics, entriesByMetricId });
  });

  it('keeps entries whose notes have the longest encoding', async () => {
    const note = '\u0001'.repeat(500);
    const entries = Array.from({ length: 1000 }, () => buildEntry({ metricId, note }));

    await expectRoundTrip(buildState(entries).records);
  });

  it('keeps 30,000 tombstones', async () => {
    const entryTombstones = buildEntrySequence(metricId, 30000).map(({ id }) => ({
      id,
      metricId,
      updatedAt: TEST_NOW,
      deleted: true,
    }));

    await expectRoundTrip({ ...EMPTY_RECORDS, entryTombstones });
  });
});

describe('a write after a restart', () => {
  let entries;

  beforeEach(async () => {
    await new PagedStorage(storage).writeState(buildState(buildEntrySequence(metricId, 5200)));
    entries = (await pagedStorage.readState()).records.entriesByMetricId[metricId];
  });

  it.each([
    { change: 'an appended entry', splice: [5200, 0, 1], expectedPageCount: 1 },
    { change: 'an edited entry', splice: [700, 1, 1], expectedPageCount: 1 },
    { change: 'a deleted entry', splice: [700, 1, 0], expectedPageCount: 1 },
    { change: 'an entry backdated into a full page', splice: [700, 0, 1], expectedPageCount: 2 },
    { change: 'an entry before all others', splice: [0, 0, 1], expectedPageCount: 2 },
  ])('stores $expectedPageCount of 11 pages for $change', async ({ splice, expectedPageCount }) => {
    await pagedStorage.writeState(buildState(spliceEntries(entries, ...splice)));

    expect(storage.writtenKeys.at(-1).filter(key => key !== 'root')).toHaveLength(
      expectedPageCount,
    );
  });

  it('stores only the root when no record changed', async () => {
    await pagedStorage.writeState(buildState(entries, { settings: { theme: 'dark' } }));

    expect(storage.writtenKeys.at(-1)).toEqual(['root']);
  });

  it('stores nothing when the state is unchanged', async () => {
    await pagedStorage.writeState(buildState([...entries]));

    expect(storage.writtenKeys).toHaveLength(1);
  });

  it('is refused once another instance has written', async () => {
    const otherInstance = new PagedStorage(storage);
    await otherInstance.readState();
    await otherInstance.writeState(buildState([]));

    await expect(pagedStorage.writeState(buildState(entries.slice(1)))).rejects.toThrow(
      'another instance',
    );
    expect(await readAfterRestart()).toEqual(buildState([]));
  });

  it('removes the pages that are no longer used', async () => {
    await pagedStorage.writeState(buildState([]));

    expect([...storage.values.keys()]).toEqual(['root']);
  });

  it('removes the pages that an earlier run failed to remove', async () => {
    storage.failsRemovals = true;
    await pagedStorage.writeState(buildState([]));
    storage.failsRemovals = false;
    const restartedStorage = new PagedStorage(storage);
    await restartedStorage.writeState(await restartedStorage.readState());

    expect([...storage.values.keys()]).toEqual(['root']);
  });
});

describe('overlapping writes', () => {
  it('stores the last state although an earlier write is slower', async () => {
    const lastState = buildState(buildEntrySequence(metricId, 2));
    storage.writeDelayMs = 20;
    const slowWrite = pagedStorage.writeState(buildState(buildEntrySequence(metricId, 1)));
    await yieldToEventLoop();
    storage.writeDelayMs = 0;
    await Promise.all([slowWrite, pagedStorage.writeState(lastState)]);

    expect(await readAfterRestart()).toEqual(lastState);
  });

  it('stores the state as it was at the call, which redux-persist then mutates', async () => {
    const state = buildState([], { settings: { theme: 'dark' } });
    const write = pagedStorage.writeState(state);
    state.settings = { theme: 'light' };
    await write;

    expect((await readAfterRestart()).settings).toEqual({ theme: 'dark' });
  });
});

it('reads the last successful write after any edits, failures and restarts', async () => {
  const step = fc.record({
    index: fc.nat(3000),
    removedCount: fc.nat(600),
    insertedCount: fc.nat(600),
    failsWrites: fc.boolean(),
    failsRemovals: fc.boolean(),
    restarts: fc.boolean(),
  });
  const joinIds = entries => entries.map(entry => entry.id).join();

  const property = fc.asyncProperty(fc.array(step, { maxLength: 12 }), async steps => {
    let entries = buildEntrySequence(metricId, 2000);
    let expectedIds = joinIds(entries);
    await pagedStorage.writeState(buildState(entries));
    for (const { index, removedCount, insertedCount, restarts, ...failures } of steps) {
      Object.assign(storage, failures);
      entries = spliceEntries(entries, index, removedCount, insertedCount);
      await Promise.allSettled([pagedStorage.writeState(buildState(entries))]);
      expectedIds = failures.failsWrites ? expectedIds : joinIds(entries);
      if (restarts) {
        pagedStorage = new PagedStorage(storage);
        entries = (await pagedStorage.readState()).records.entriesByMetricId[metricId];
      }

      const { records } = await readAfterRestart();
      expect(joinIds(records.entriesByMetricId[metricId])).toBe(expectedIds);
    }
  });

  await fc.assert(property.beforeEach(resetStorage), { seed: 1, numRuns: 60 });
});
