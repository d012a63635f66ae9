import fc from 'fast-check';
import countBy from 'lodash/countBy';
import memoize from 'lodash/memoize';
import moment from 'moment';
import { formatDateKey } from '../../src/analytics/day';
import { findFirstEntryDay, getEntryOverview } from '../../src/analytics/history';
import { computeSeries } from '../../src/analytics/series';
import { MS_PER_MINUTE } from '../../src/utils/time';
import { buildHistory } from '../../test/history';

const PARAMETERS = { seed: 1, numRuns: 100 };
const STEP_MS = 15 * MS_PER_MINUTE;
const STEPS_PER_DAY = 96;

const OFFSET_CHANGES = [
  ['Europe/Berlin', '2026-03-29'],
  ['Europe/Berlin', '2026-10-25'],
  ['America/Santiago', '2026-04-05'],
  ['America/Santiago', '2026-09-06'],
  ['America/Havana', '2026-11-01'],
  ['America/St_Johns', '2026-03-08'],
  ['America/Nuuk', '2026-03-29'],
  ['Australia/Lord_Howe', '2026-04-05'],
  ['Australia/Lord_Howe', '2026-10-04'],
  ['Pacific/Chatham', '2026-09-27'],
  ['Antarctica/Troll', '2026-03-29'],
  ['Pacific/Apia', '2011-12-30'],
  ['Asia/Kathmandu', '1986-01-01'],
];

const stepArbitrary = fc.oneof(
  fc.integer({ min: -STEPS_PER_DAY, max: STEPS_PER_DAY }),
  fc.integer({ min: -20 * STEPS_PER_DAY, max: 10 * STEPS_PER_DAY }),
);

const scenarioArbitrary = fc.record({
  offsetChange: fc.constantFrom(...OFFSET_CHANGES),
  settings: fc.record({ weekStart: fc.nat(6), dayStartHour: fc.nat(6) }),
  dayAttribution: fc.constantFrom('start', 'end'),
  nowStep: stepArbitrary,
  spans: fc.array(
    fc.tuple(stepArbitrary, fc.option(fc.integer({ min: 1, max: 7 * STEPS_PER_DAY }), { freq: 2 })),
    { maxLength: 60, size: 'max' },
  ),
});

function buildScenarioHistory({ offsetChange, settings, dayAttribution, nowStep, spans }) {
  const [timeZone, date] = offsetChange;
  const toTimestamp = step => new Date(Date.parse(date) + step * STEP_MS).toISOString();
  const entries = spans.map(([startStep, stepCount]) => ({
    timestamp: toTimestamp(startStep),
    endTimestamp: stepCount ? toTimestamp(startStep + stepCount) : undefined,
    value1: 1,
  }));
  const metric = { kind: 'duration', dayAttribution };
  const now = toTimestamp(nowStep);
  return { ...buildHistory({ timeZone, settings, now, metric, entries }), now };
}

function assertForEachHistory(assertHistory) {
  fc.assert(
    fc.property(scenarioArbitrary, scenario => assertHistory(buildScenarioHistory(scenario))),
    PARAMETERS,
  );
}

// The oracle reads each entry's local clock from Intl and shares no code with the calendar.
const getClockFormat = memoize(
  timeZone =>
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
);

function readClock({ timeZone }, timestamp) {
  return moment.utc(getClockFormat(timeZone).format(new Date(timestamp)));
}

function readDate(calendar, timestamp) {
  return readClock(calendar, timestamp).subtract(calendar.dayStartHour, 'hours').startOf('day');
}

function listOracleEntries({ metric, entries, calendar, now }, dayCount = Infinity) {
  const today = readDate(calendar, now);
  return entries
    .map(({ timestamp, endTimestamp = timestamp }) => ({
      date: readDate(calendar, metric.dayAttribution === 'end' ? endTimestamp : timestamp),
      hour: readClock(calendar, timestamp).hour(),
    }))
    .filter(({ date }) => !date.isAfter(today) && today.diff(date, 'days') < dayCount);
}

function formatPeriodStart(date, period, weekStart) {
  const start = date.clone().startOf(period === 'month' ? 'month' : 'day');
  while (period === 'week' && start.day() !== weekStart) {
    start.subtract(1, 'day');
  }
  return start.format('YYYY-MM-DD');
}

function countByPointKey(history, range, grouping, formatKey) {
  const { points } = computeSeries(history, { range, grouping, aggregate: 'avg' });
  return Object.fromEntries(points.map(point => [formatKey(point.key), point.entryCount]));
}

describe.each([
  ['7d', 7],
  ['all', Infinity],
])('grouping over range %s', (range, dayCount) => {
  it.each(['day', 'week', 'month'])('matches the oracle by %s', period => {
    assertForEachHistory(history => {
      const expectedCounts = countBy(listOracleEntries(history, dayCount), ({ date }) =>
        formatPeriodStart(date, period, history.calendar.weekStart),
      );

      expect(countByPointKey(history, range, period, formatDateKey)).toEqual(expectedCounts);
    });
  });

  it('matches the oracle by hourOfDay', () => {
    assertForEachHistory(history => {
      const expectedCounts = countBy(listOracleEntries(history, dayCount), ({ hour }) => hour);

      expect(countByPointKey(history, range, 'hourOfDay', String)).toEqual(expectedCounts);
    });
  });

  it('matches the oracle by weekday', () => {
    assertForEachHistory(history => {
      const expectedCounts = countBy(listOracleEntries(history, dayCount), ({ date }) =>
        date.day(),
      );

      expect(countByPointKey(history, range, 'weekday', String)).toEqual(expectedCounts);
    });
  });

  it('keeps ungrouped points sorted and inside the range', () => {
    assertForEachHistory(history => {
      const series = computeSeries(history, { range, grouping: 'none', aggregate: 'sum' });
      const { firstDay, lastDay } = series.range;
      const positions = [firstDay, ...series.points.map(point => point.start), lastDay + 1];

      expect(positions).toEqual([...positions].sort((first, second) => first - second));
    });
  });
});

describe('getEntryOverview', () => {
  it('matches the entry count of the oracle', () => {
    assertForEachHistory(history => {
      expect(getEntryOverview(history).entryCount).toBe(listOracleEntries(history).length);
    });
  });
});

describe('findFirstEntryDay', () => {
  it('matches the earliest date of the oracle', () => {
    assertForEachHistory(history => {
      const dates = listOracleEntries(history).map(({ date }) => date);
      const expectedDate = moment.min([readDate(history.calendar, history.now), ...dates]);

      expect(formatDateKey(findFirstEntryDay(history))).toBe(expectedDate.format('YYYY-MM-DD'));
    });
  });
});
