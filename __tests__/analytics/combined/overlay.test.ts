import { computeOverlay } from '../../../src/analytics/combined/overlay';
import { buildHistory } from '../../../test/history';

const OPTIONS = { range: 'all', grouping: 'day' };

function listLayerValues({ layers }) {
  return layers.map(layer => layer.series.points.map(point => point.value));
}

describe('computeOverlay', () => {
  it('aggregates each metric by its own aggregate', () => {
    const entries = [{ value1: 2 }, { value1: 4 }];
    const histories = [
      buildHistory({ entries }),
      buildHistory({ metric: { kind: 'rating' }, entries }),
    ];

    expect(listLayerValues(computeOverlay(histories, OPTIONS))).toEqual([[6], [3]]);
  });

  it('starts range all at the earliest entry of any metric', () => {
    const histories = [
      buildHistory({ valuesByDate: { '2026-06-30': 1 } }),
      buildHistory({ valuesByDate: { '2026-06-28': 5 } }),
    ];

    expect(listLayerValues(computeOverlay(histories, OPTIONS))).toEqual([
      [0, 0, 1],
      [5, 0, 0],
    ]);
  });

  it.each([
    [['km', 'KM'], [0, 0], true],
    [['km', 'ml', 'km'], [0, 1, 0], true],
    [['km', 'ml', 'kg', 'km'], [0, 1, 2, 3], false],
  ])('assigns units %j to scales %j', (units, scaleIndices, hasValueAxes) => {
    const histories = units.map(unit => buildHistory({ metric: { unit } }));

    expect(computeOverlay(histories, OPTIONS)).toMatchObject({
      hasValueAxes,
      layers: scaleIndices.map(scaleIndex => ({ scaleIndex })),
    });
  });
});
