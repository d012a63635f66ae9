import { scaleLinear } from 'd3-scale';
import fc from 'fast-check';
import { computeDateTicks } from '../../../../src/analytics/charts/layout/dateTicks';
import { getXDomain } from '../../../../src/analytics/charts/layout/xAxis';
import { formatDateKey } from '../../../../src/analytics/day';
import { PERIODS, type Period } from '../../../../src/models/metric';
import { buildViewport, listTexts } from '../../../../test/chartData';
import { buildCalendar } from '../../../../test/history';

const viewport = buildViewport();

/** Returns each label with the date that lies at its position. */
function listTicks(dayCount: number, period: Period, { weekStart = 1, endOffset = 0 } = {}) {
  const calendar = buildCalendar({ settings: { weekStart } });
  const lastDay = calendar.today - endOffset;
  const range = { firstDay: lastDay - dayCount + 1, lastDay };
  const axis = { type: 'time', calendar, range, period } as const;
  const { min, max } = getXDomain(axis);
  const scaleX = scaleLinear([min, max], [12, 240]);
  return computeDateTicks(axis, scaleX, viewport).map(({ x, text }) => ({
    text,
    date: formatDateKey(Math.floor(scaleX.invert(x))),
  }));
}

describe('computeDateTicks', () => {
  it('names each weekday of 7 days', () => {
    expect(listTexts(listTicks(7, 'day')).join(' ')).toBe('Wed Thu Fri Sat Sun Mon Tue');
  });

  it('puts each label of 30 days at the date that it names', () => {
    expect(listTicks(30, 'day')).toEqual([
      { text: '1 Jun', date: '2026-06-01' },
      { text: '8 Jun', date: '2026-06-08' },
      { text: '15 Jun', date: '2026-06-15' },
      { text: '22 Jun', date: '2026-06-22' },
      { text: '29 Jun', date: '2026-06-29' },
    ]);
  });

  it('labels the first days of weeks that start on Sunday', () => {
    const ticks = listTicks(30, 'day', { weekStart: 0 });
    expect(listTexts(ticks)).toEqual(['7 Jun', '14 Jun', '21 Jun', '28 Jun']);
  });

  it('puts each month of a year at its first day and names January by its year', () => {
    expect(listTicks(365, 'day')).toEqual([
      { text: 'Jul', date: '2025-07-01' },
      { text: 'Oct', date: '2025-10-01' },
      { text: '2026', date: '2026-01-01' },
      { text: 'Apr', date: '2026-04-01' },
    ]);
  });

  it('centres each label on its month when the period is month', () => {
    expect(listTicks(61, 'month', { endOffset: 30 })[1]).toEqual({
      text: 'May',
      date: '2026-05-16',
    });
  });

  it('labels ten years by year', () => {
    expect(listTexts(listTicks(3650, 'day'))).toEqual(['2018', '2020', '2022', '2024', '2026']);
  });

  it('has at least one label and never repeats one', () => {
    const dayCount = fc.oneof(fc.integer({ min: 1, max: 800 }), fc.integer({ min: 1, max: 40000 }));
    fc.assert(
      fc.property(
        dayCount,
        fc.constantFrom(...PERIODS),
        fc.nat(400),
        (count, period, endOffset) => {
          const texts = listTexts(listTicks(count, period, { endOffset }));
          expect(texts).not.toHaveLength(0);
          expect(new Set(texts).size).toBe(texts.length);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
