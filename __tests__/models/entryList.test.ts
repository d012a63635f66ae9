import { findLowerBound, findUpperBound, groupEntriesByMetric } from '../../src/models/entryList';
import { buildEntry } from '../../test/builders';

const MORNING = '2026-06-30T08:00:00.000Z';
const NOON = '2026-06-30T12:00:00.000Z';
const EVENING = '2026-06-30T20:00:00.000Z';

const ENTRIES = [MORNING, NOON, NOON, EVENING].map(timestamp =>
  buildEntry({ metricId: 'water', timestamp }),
);

describe('groupEntriesByMetric', () => {
  it('sorts by timestamp and keeps the order of equal timestamps', () => {
    const [first, second, third, fourth] = ENTRIES;

    expect(groupEntriesByMetric([fourth, second, third, first])).toEqual({ water: ENTRIES });
  });

  it('creates one list for each metric', () => {
    const moodEntry = buildEntry({ metricId: 'mood' });

    expect(groupEntriesByMetric([moodEntry, ...ENTRIES])).toEqual({
      mood: [moodEntry],
      water: ENTRIES,
    });
  });

  it('drops tombstones', () => {
    expect(groupEntriesByMetric([buildEntry({ metricId: 'water', deleted: true })])).toEqual({});
  });
});

describe('findLowerBound', () => {
  it('returns the first index among equal timestamps', () => {
    expect(findLowerBound(ENTRIES, NOON)).toBe(1);
  });

  it('returns 0 for an empty list', () => {
    expect(findLowerBound([], NOON)).toBe(0);
  });
});

describe('findUpperBound', () => {
  it('returns the index after equal timestamps', () => {
    expect(findUpperBound(ENTRIES, NOON)).toBe(3);
  });
});
