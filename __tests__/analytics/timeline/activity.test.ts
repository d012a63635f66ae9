import { parseDateKey } from '../../../src/analytics/day';
import { computeActivity } from '../../../src/analytics/timeline/activity';
import { buildHistory } from '../../../test/history';

const range = { firstDay: parseDateKey('2026-06-28'), lastDay: parseDateKey('2026-06-30') };
const histories = [
  buildHistory({
    metric: { name: 'Water' },
    entries: [{}],
    valuesByDate: { '2026-06-28': 1, '2026-06-30': 1 },
  }),
  buildHistory({ metric: { name: 'Running' }, valuesByDate: { '2026-06-30': 1 } }),
  buildHistory({ metric: { name: 'Reading' }, valuesByDate: { '2026-06-27': 1 } }),
];

describe('computeActivity', () => {
  it('lists the metrics of each day, the rarest first', () => {
    const { byDay } = computeActivity(histories, range);

    expect(byDay.map(({ metrics }) => metrics.map(({ name }) => name))).toEqual([
      ['Water'],
      [],
      ['Running', 'Water'],
    ]);
  });

  it('counts the entries and days of each metric that has an entry in range', () => {
    const { byMetric } = computeActivity(histories, range);

    expect(
      byMetric.map(({ metric, entryCount, days }) => [metric.name, entryCount, days.size]),
    ).toEqual([
      ['Water', 3, 2],
      ['Running', 1, 1],
    ]);
  });
});
