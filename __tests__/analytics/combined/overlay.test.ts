import { computeOverlay } from '../../../src/analytics/combined/overlay';
import { buildHistory } from '../../../test/history';

const OPTIONS = { range: 'all', grouping: 'day' };

function listLayerValues({ layers }) {
  return layers.map(layer => layer.points.map(point => point.value));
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
      buildHistory({
        metric: { createdAt: '2026-06-01T00:00:00.000Z' },
        valuesByDate: { '2026-06-30': 1 },
      }),
      buildHistory({ valuesByDate: { '2026-06-28': 5 } }),
    ];

    expect(listLayerValues(computeOverlay(histories, OPTIONS))).toEqual([
      [0, 0, 1],
      [5, 0, 0],
    ]);
  });

  it('starts each layer at its tracking start', () => {
    const histories = [
      buildHistory({ valuesByDate: { '2026-06-30': 1 } }),
      buildHistory({ valuesByDate: { '2026-06-29': 5 } }),
    ];

    expect(listLayerValues(computeOverlay(histories, OPTIONS))).toEqual([[1], [5, 0]]);
  });

  it.each([
    [['km', 'KM'], [0, 0], ['km']],
    [
      ['km', 'ml', 'km'],
      [0, 1, 0],
      ['km', 'ml'],
    ],
    [
      ['km', 'ml', 'kg', 'km'],
      [0, 1, 2, 3],
      ['km', 'ml', 'kg', 'km'],
    ],
  ])('assigns units %j to scales %j', (units, scaleIndices, scaleUnits) => {
    const histories = units.map(unit => buildHistory({ metric: { unit } }));

    expect(computeOverlay(histories, OPTIONS)).toMatchObject({
      scales: scaleUnits.map(unit => ({ unit })),
      layers: scaleIndices.map(scaleIndex => ({ scaleIndex })),
    });
  });
});
