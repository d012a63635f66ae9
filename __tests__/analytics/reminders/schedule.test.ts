import moment from 'moment';
import { createCalendar } from '../../../src/analytics/calendar';
import { computeReminderSchedule } from '../../../src/analytics/reminders/schedule';
import { buildEntry, buildMetric, TEST_NOW } from '../../../test/builders';

// TEST_NOW is Tuesday 2026-06-30 18:00 UTC.
const DAILY_REMINDERS = [{ time: '20:00' }];
const WATER_TIMES = ['08:00', '10:00', '12:00', '14:00', '16:00', '19:00', '20:00', '22:00'];
const WATER = { name: 'Water', reminders: WATER_TIMES.map(time => ({ time })) };

/** Each element of metrics holds Metric fields and, optionally, `entries`. */
function computeSchedule(metrics, { now = TEST_NOW, timeZone = 'UTC', dayStartHour = 0 } = {}) {
  setTimeZone(timeZone);
  const calendar = createCalendar(Date.parse(now), { weekStart: 1, dayStartHour }, timeZone);
  const histories = metrics.map(({ entries = [], ...fields }) => {
    const metric = buildMetric(fields);
    return {
      metric,
      calendar,
      entries: entries.map(entry => buildEntry({ metricId: metric.id, value1: 1, ...entry })),
    };
  });
  return computeReminderSchedule(histories, Date.parse(now));
}

/** Returns the first count times of the metric's schedule, in UTC. */
function listTimes(count, metric, options) {
  return computeSchedule([metric], options)
    .slice(0, count)
    .map(({ fireAt }) => moment.utc(fireAt).format('MM-DD HH:mm'));
}

describe('a reminder on weekdays', () => {
  it('fires every day when weekdays is absent', () => {
    expect(listTimes(2, { reminders: DAILY_REMINDERS })).toEqual(['06-30 20:00', '07-01 20:00']);
  });

  it('fires every day when weekdays is empty', () => {
    const reminders = [{ time: '20:00', weekdays: [] }];

    expect(listTimes(2, { reminders })).toEqual(['06-30 20:00', '07-01 20:00']);
  });

  it('starts tomorrow when its time is not after now', () => {
    expect(listTimes(1, { reminders: [{ time: '18:00' }] })).toEqual(['07-01 18:00']);
  });

  it('fires only on the listed weekdays', () => {
    const reminders = [{ time: '07:30', weekdays: [0, 4] }];

    expect(listTimes(3, { reminders })).toEqual(['07-02 07:30', '07-05 07:30', '07-09 07:30']);
  });

  it('is merged in time order with the other reminders of the metric', () => {
    const reminders = [{ time: '08:00' }, { time: '20:00' }];

    expect(listTimes(3, { reminders })).toEqual(['06-30 20:00', '07-01 08:00', '07-01 20:00']);
  });

  it('fires once when it coincides with another reminder of the metric', () => {
    const reminders = [{ time: '20:00' }, { time: '20:00', weekdays: [2] }];

    expect(listTimes(2, { reminders })).toEqual(['06-30 20:00', '07-01 20:00']);
  });

  it('uses the weekday of the clock before dayStartHour', () => {
    const reminders = [{ time: '01:00', weekdays: [3] }];

    expect(listTimes(1, { reminders }, { dayStartHour: 4 })).toEqual(['07-01 01:00']);
  });
});

describe('a reminder with intervalDays', () => {
  const reminders = [{ time: '09:00', intervalDays: 14 }];

  it('fires intervalDays after the last entry, then daily', () => {
    const entries = [{ timestamp: '2026-06-25T15:00:00.000Z' }];

    expect(listTimes(2, { reminders, entries })).toEqual(['07-09 09:00', '07-10 09:00']);
  });

  it('counts from the creation of a metric without entries', () => {
    const createdAt = '2026-06-20T12:00:00.000Z';

    expect(listTimes(1, { reminders, createdAt })).toEqual(['07-04 09:00']);
  });

  it('fires at its next time when it is overdue', () => {
    const entries = [{ timestamp: '2026-01-01T15:00:00.000Z' }];

    expect(listTimes(1, { reminders, entries })).toEqual(['07-01 09:00']);
  });

  it('counts an entry before dayStartHour on the previous day', () => {
    const entries = [{ timestamp: '2026-06-25T02:00:00.000Z' }];

    expect(listTimes(1, { reminders, entries }, { dayStartHour: 4 })).toEqual(['07-08 09:00']);
  });

  it('reports the days since the last entry', () => {
    const entries = [{ timestamp: '2026-06-25T15:00:00.000Z' }];

    const [first, second] = computeSchedule([{ reminders, entries }]);

    expect([first.daysSinceLastEntry, second.daysSinceLastEntry]).toEqual([14, 15]);
  });
});

describe('an entry', () => {
  const reminders = [{ time: '18:30' }];

  it('answers a reminder 60 minutes later', () => {
    const entries = [{ timestamp: '2026-06-30T17:30:00.000Z' }];

    expect(listTimes(1, { reminders, entries })).toEqual(['07-01 18:30']);
  });

  it('does not answer a reminder 61 minutes later', () => {
    const entries = [{ timestamp: '2026-06-30T17:29:00.000Z' }];

    expect(listTimes(1, { reminders, entries })).toEqual(['06-30 18:30']);
  });

  it('answers a reminder within an hour of its endTimestamp', () => {
    const entries = [
      { timestamp: '2026-06-30T09:00:00.000Z', endTimestamp: '2026-06-30T17:45:00.000Z' },
    ];

    expect(listTimes(1, { kind: 'duration', reminders, entries })).toEqual(['07-01 18:30']);
  });

  it('does not answer a reminder that precedes it', () => {
    const entries = [{ timestamp: '2026-06-30T22:00:00.000Z' }];

    expect(listTimes(1, { reminders, entries })).toEqual(['06-30 18:30']);
  });
});

describe('a goal', () => {
  const metric = {
    reminders: DAILY_REMINDERS,
    goalValue: 3,
    entries: [{ timestamp: '2026-06-30T08:00:00.000Z', value1: 3 }],
  };

  it.each([
    ['day', '07-01 20:00'],
    ['week', '07-06 20:00'],
  ])('answers the reminders of the %s in which it is met', (goalPeriod, expectedTime) => {
    expect(listTimes(1, { ...metric, goalPeriod })).toEqual([expectedTime]);
  });

  it('answers a reminder after midnight and before dayStartHour', () => {
    const reminders = [{ time: '01:00' }];

    expect(listTimes(1, { ...metric, reminders }, { dayStartHour: 4 })).toEqual(['07-02 01:00']);
  });

  it('answers nothing while it is unmet', () => {
    expect(listTimes(1, { ...metric, goalValue: 4 })).toEqual(['06-30 20:00']);
  });

  it('answers nothing when its direction is atMost', () => {
    expect(listTimes(1, { ...metric, goalDirection: 'atMost' })).toEqual(['06-30 20:00']);
  });

  it('answers only the day of the entry when a weekly average meets it', () => {
    expect(listTimes(1, { ...metric, kind: 'rating', goalPeriod: 'week' })).toEqual([
      '07-01 20:00',
    ]);
  });

  it('does not answer a day without entries when a weekly average meets it', () => {
    const averagedMetric = { ...metric, kind: 'rating', goalPeriod: 'week' };

    expect(listTimes(1, averagedMetric, { now: '2026-07-01T12:00:00Z' })).toEqual(['07-01 20:00']);
  });
});

describe('local time', () => {
  it('follows the time zone', () => {
    const options = { timeZone: 'America/New_York' };

    expect(listTimes(1, { reminders: DAILY_REMINDERS }, options)).toEqual(['07-01 00:00']);
  });

  it.each([
    ['start', '2026-03-28T12:00:00Z', ['03-28 19:00', '03-29 18:00']],
    ['end', '2026-10-24T12:00:00Z', ['10-24 18:00', '10-25 19:00']],
  ])('is kept across the %s of daylight saving time', (_transition, now, expectedTimes) => {
    const options = { now, timeZone: 'Europe/Berlin' };

    expect(listTimes(2, { reminders: DAILY_REMINDERS }, options)).toEqual(expectedTimes);
  });

  it.each([
    ['skipped', '2026-03-28T12:00:00Z', ['03-29 01:30', '03-30 00:30']],
    ['repeated', '2026-10-24T12:00:00Z', ['10-25 00:30', '10-26 01:30']],
  ])('yields one occurrence in the %s hour', (_hour, now, expectedTimes) => {
    const options = { now, timeZone: 'Europe/Berlin' };

    expect(listTimes(2, { reminders: [{ time: '02:30' }] }, options)).toEqual(expectedTimes);
  });
});

describe('the schedule', () => {
  it('is empty without reminders', () => {
    expect(computeSchedule([{ name: 'Water' }])).toEqual([]);
  });

  it('omits an archived metric', () => {
    expect(computeSchedule([{ ...WATER, archived: true }])).toEqual([]);
  });

  it('holds 64 occurrences', () => {
    expect(computeSchedule([WATER, WATER])).toHaveLength(64);
  });

  it('includes a reminder in 14 days beside eight daily reminders', () => {
    const plant = { name: 'Fern', reminders: [{ time: '09:00', intervalDays: 14 }] };

    const schedule = computeSchedule([WATER, plant]);

    expect(schedule[63]).toMatchObject({
      metric: { name: 'Fern' },
      fireAt: Date.parse('2026-07-14T09:00:00Z'),
    });
  });

  it('includes every metric when there are more than 64 reminders', () => {
    const plant = { name: 'Fern', reminders: [{ time: '09:00', intervalDays: 14 }] };

    const schedule = computeSchedule([...Array(10).fill(WATER), plant]);

    expect(new Set(schedule.map(({ metric }) => metric.id)).size).toBe(11);
  });

  it('includes the rare reminder of a metric that also has frequent ones', () => {
    const reminders = [...WATER.reminders, { time: '09:00', intervalDays: 30 }];

    expect(listTimes(64, { reminders })).toContain('07-30 09:00');
  });

  it('keeps the metrics that are due first when more than 64 have reminders', () => {
    const metrics = Array.from({ length: 70 }, (_, index) => ({
      reminders: [{ time: '09:00', intervalDays: 70 - index }],
    }));

    const schedule = computeSchedule(metrics);

    expect(schedule[63].metric.reminders).toEqual([{ time: '09:00', intervalDays: 64 }]);
  });
});
