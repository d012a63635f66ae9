import { computeTrend } from '../../src/analytics/regression';

function buildPoints(pointCount, getY) {
  return Array.from({ length: pointCount }, (_, x) => ({ x, y: getY(x) }));
}

describe('computeTrend', () => {
  it("fits the first data set of Anscombe's quartet", () => {
    const xValues = [10, 8, 13, 9, 11, 14, 6, 4, 12, 7, 5];
    const yValues = [8.04, 6.95, 7.58, 8.81, 8.33, 9.96, 7.24, 4.26, 10.84, 4.82, 5.68];

    expect(computeTrend(xValues.map((x, index) => ({ x, y: yValues[index] })))).toEqual({
      slope: expect.closeTo(0.5, 3),
      intercept: expect.closeTo(3, 3),
      correlation: expect.closeTo(0.816, 3),
    });
  });

  it('has a correlation of -1 for 10 points on a falling line', () => {
    expect(computeTrend(buildPoints(10, x => -1e15 * x)).correlation).toBeCloseTo(-1);
  });

  it('is undefined for 9 points', () => {
    expect(computeTrend(buildPoints(9, x => x))).toBeUndefined();
  });

  it('is undefined when y varies only by rounding error', () => {
    expect(computeTrend(buildPoints(10, x => (x < 5 ? 0.3 : 0.1 + 0.2)))).toBeUndefined();
  });

  it('is undefined when the sums of squares overflow', () => {
    expect(computeTrend(buildPoints(10, x => 1e200 * x))).toBeUndefined();
  });
});
