import fc from 'fast-check';
import { buildYAxis } from '../../../../src/analytics/charts/layout/yAxes';
import { buildViewport } from '../../../../test/chartData';
import { GERMAN_LOCALE } from '../../../../test/locales';

const { formatter } = buildViewport();

describe('value axis', () => {
  it.each([
    ['number', 11.58, 11.62, ['11.58', '11.60', '11.62']],
    ['occurrences', 0, 3, ['0', '1', '2', '3']],
    ['entryCount', 0, 1, ['0', '1']],
    ['number', 0, 2, ['0', '1', '2']],
    ['number', 0, 2561, ['0', '1k', '2k', '3k']],
    ['number', 1001, 1003, ['1,001', '1,002', '1,003']],
    ['number', -35, 18, ['-40', '-20', '0', '20']],
    ['number', 0, 0, ['0', '1']],
    ['number', 5, 5, ['4', '5', '6']],
    ['number', 0, 0.1 + 0.2, ['0', '0.1', '0.2', '0.3']],
    ['number', 0, 1e15, ['0', '500T', '1,000T']],
    ['number', 0, 3e21, ['0', '1e21', '2e21', '3e21']],
    ['duration', 0, 2500, ['0', '15m', '30m', '45m']],
    ['duration', 0, 30000, ['0', '3h', '6h', '9h']],
    ['rating', 2.5, 4, ['1', '3', '5']],
    ['boolean', 1, 1, ['No', 'Yes']],
    ['yesShare', 0.2, 0.7, ['0', '50%', '100%']],
  ] as const)('labels %s from %d to %d as %j', (type, min, max, expectedLabels) => {
    expect(buildYAxis({ min, max }, { type }, formatter).labels).toEqual(expectedLabels);
  });

  it("uses the device's decimal separator", () => {
    const germanFormatter = buildViewport({ locale: GERMAN_LOCALE }).formatter;
    const { labels } = buildYAxis({ min: 11.58, max: 11.62 }, { type: 'number' }, germanFormatter);
    expect(labels).toEqual(['11,58', '11,60', '11,62']);
  });

  it.each([3, 4])('has 2 to %d distinct labels for any finite extent', maxTickCount => {
    const value = fc.oneof(
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      fc.integer({ min: -1e7, max: 1e7 }).map(cents => cents / 100),
    );
    const relativeSpan = fc.integer({ min: -17, max: 1 }).map(exponent => 10 ** exponent);
    const extent = fc.oneof(
      fc.tuple(value, value),
      fc.tuple(value, relativeSpan).map(([base, span]) => [base, base / (1 + span)]),
    );
    const type = fc.constantFrom(...(['number', 'occurrences'] as const));
    fc.assert(
      fc.property(extent, type, (bounds, quantityType) => {
        const [min, max] = [Math.min(...bounds), Math.max(...bounds)];
        const { labels } = buildYAxis(
          { min, max },
          { type: quantityType },
          formatter,
          maxTickCount,
        );
        expect([2, 3, maxTickCount]).toContain(labels.length);
        expect(new Set(labels).size).toBe(labels.length);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it('has distinct labels for any extent of durations', () => {
    const seconds = fc.integer({ min: -700000, max: 700000 });
    fc.assert(
      fc.property(seconds, fc.nat(4000), (min, span) => {
        const { labels } = buildYAxis({ min, max: min + span }, { type: 'duration' }, formatter);
        expect(new Set(labels).size).toBe(labels.length);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
