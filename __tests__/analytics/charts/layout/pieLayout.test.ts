import { computePieLayout, findSliceAt } from '../../../../src/analytics/charts/layout/pieLayout';

describe('findSliceAt', () => {
  it.each([
    [30, -30, 1],
    [30, 30, 3],
    [-30, -30, 3],
  ])('at (%d, %d) returns the slice with value %d', (x, y, expectedValue) => {
    const slices = [1, 3].map(value => ({ type: 'other' as const, value }));
    expect(findSliceAt(computePieLayout(slices, 50), { x, y })?.value).toBe(expectedValue);
  });
});
