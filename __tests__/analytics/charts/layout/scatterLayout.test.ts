import times from 'lodash/times';
import { SeededRandom } from '../../../../dev/demo/random';
import {
  computeScatterLayout,
  findNearestScatterPoint,
} from '../../../../src/analytics/charts/layout/scatterLayout';
import type { QuantityType } from '../../../../src/analytics/charts/quantity';
import type { ScatterPoint } from '../../../../src/analytics/regression';
import { buildViewport, listTexts } from '../../../../test/chartData';

function computeLayout(points: ScatterPoint[], xType: QuantityType = 'number') {
  const model = { points, xQuantity: { type: xType }, yQuantity: { type: 'number' } as const };
  return computeScatterLayout(model, buildViewport());
}

describe('computeScatterLayout', () => {
  it('draws 20,000 points as a bounded number of dots that includes an outlier', () => {
    const random = new SeededRandom(1);
    const outlier = { x: 1.2, y: -0.2 };
    const points = times(20000, () => ({ x: random.nextFloat(), y: random.nextFloat() }));
    const { marks } = computeLayout([outlier, ...points]);
    expect(marks.length).toBeLessThan(2000);
    expect(marks.map(mark => mark.point)).toContain(outlier);
  });

  it.each([
    ['rating', ['1', '2', '3', '4', '5']],
    ['boolean', ['No', 'Yes']],
  ] as const)('labels every possible %s on the x-axis', (xType, expectedLabels) => {
    expect(listTexts(computeLayout([{ x: 1, y: 1 }], xType).frame.xLabels)).toEqual(expectedLabels);
  });
});

describe('findNearestScatterPoint', () => {
  it('distinguishes points with the same x by y', () => {
    const layout = computeLayout([
      { x: 5, y: 1 },
      { x: 5, y: 9 },
    ]);
    expect(findNearestScatterPoint(layout, { x: 100, y: 0 })).toEqual({ x: 5, y: 9 });
  });
});
