import fc from 'fast-check';
import times from 'lodash/times';
import { getEntryDay } from '../../../src/analytics/calendar';
import { formatDateKey, parseDateKey } from '../../../src/analytics/day';
import { readTimeline } from '../../../src/analytics/timeline/readTimeline';
import { MS_PER_HOUR } from '../../../src/utils/time';
import { TEST_NOW } from '../../../test/builders';
import { buildHistory } from '../../../test/history';

const valuesByDate = { '2016-01-01': 1, '2020-03-05': 2, '2026-06-29': 3, '2026-06-30': 4 };

const listDates = ({ sections }) => sections.map(({ day }) => formatDateKey(day));
const subtractHours = hours => new Date(Date.parse(TEST_NOW) - hours * MS_PER_HOUR).toISOString();

describe('readTimeline', () => {
  it('returns no sections without entries', () => {
    expect(readTimeline([buildHistory()], { entryCount: 10 })).toEqual({
      sections: [],
      hasOlderEntries: false,
    });
  });

  it('stops after entryCount entries, across gaps of years', () => {
    const timeline = readTimeline([buildHistory({ valuesByDate })], { entryCount: 3 });

    expect(listDates(timeline)).toEqual(['2026-06-30', '2026-06-29', '2020-03-05']);
    expect(timeline.hasOlderEntries).toBe(true);
  });

  it('reports no older entries once the first entry is read', () => {
    expect(readTimeline([buildHistory({ valuesByDate })], { entryCount: 4 }).hasOlderEntries).toBe(
      false,
    );
  });

  it('never splits a day', () => {
    const { sections } = readTimeline([buildHistory({ entries: [{}, {}, {}] })], { entryCount: 1 });

    expect(sections[0].entries).toHaveLength(3);
  });

  it('starts at lastDay', () => {
    const query = { lastDay: parseDateKey('2020-03-05'), entryCount: 10 };

    expect(listDates(readTimeline([buildHistory({ valuesByDate })], query))).toEqual([
      '2020-03-05',
      '2016-01-01',
    ]);
  });

  it('returns no sections when lastDay precedes the first entry', () => {
    const query = { lastDay: parseDateKey('2015-01-01'), entryCount: 10 };

    expect(readTimeline([buildHistory({ valuesByDate })], query)).toEqual({
      sections: [],
      hasOlderEntries: false,
    });
  });

  it('includes an entry that ends after today', () => {
    const history = buildHistory({ entries: [{ endTimestamp: '2026-07-01T06:00:00.000Z' }] });

    expect(listDates(readTimeline([history], { entryCount: 10 }))).toEqual(['2026-07-01']);
  });

  it('reads fewer than 1,000 of 20,000 entries for the first 100', () => {
    const history = buildHistory({
      entries: times(20000, index => ({ timestamp: subtractHours(4 * index) })),
    });
    const readKeys = new Set();
    const entries = new Proxy(history.entries, {
      get(target, key) {
        readKeys.add(key);
        return target[key];
      },
    });

    readTimeline([{ ...history, entries }], { entryCount: 100 });

    expect(readKeys.size).toBeLessThan(1000);
  });

  it('omits no entry that counts on or after its oldest day', () => {
    const entryArbitrary = fc
      .tuple(fc.nat(3000), fc.integer({ min: 1, max: 168 }))
      .map(([ageHours, lengthHours]) => ({
        timestamp: subtractHours(ageHours),
        endTimestamp: subtractHours(ageHours - lengthHours),
      }));
    const property = fc.property(
      fc.array(entryArbitrary, { minLength: 1, maxLength: 40 }),
      fc.integer({ min: 1, max: 20 }),
      (entries, entryCount) => {
        const history = buildHistory({ entries, timeZone: 'Europe/Berlin' });
        const { sections } = readTimeline([history], { entryCount });
        const expectedIds = history.entries
          .filter(entry => getEntryDay(history.calendar, entry, 'end') >= sections.at(-1).day)
          .map(({ id }) => id);

        const ids = sections.flatMap(section => section.entries.map(({ entry }) => entry.id));

        expect(ids.sort()).toEqual(expectedIds.sort());
        expect(ids.length).toBeGreaterThanOrEqual(Math.min(entryCount, entries.length));
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
