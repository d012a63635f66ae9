import mapValues from 'lodash/mapValues';
import { formatDateKey } from '../../src/analytics/day';
import { computeSeries, hasTimeAxis } from '../../src/analytics/series';
import { computeStatistics } from '../../src/analytics/statistics';
import { computeStreaks } from '../../src/analytics/streaks';
import { buildChartConfig } from '../../test/builders';
import referenceCases from '../../test/fixtures/analyticsCases.json';
import { buildHistory } from '../../test/history';

const TOLERANCE = 1e-5;

function matchNumber(value) {
  // closeTo accepts a difference below 10 ** -digitCount / 2.
  return expect.closeTo(value, -Math.log10(2 * TOLERANCE));
}

function getPointKey(point, grouping) {
  if (grouping === 'none') {
    return point.entry.timestamp;
  }
  return hasTimeAxis(grouping) ? formatDateKey(point.key) : point.key;
}

function expectPoints(history, { chart, expected }) {
  const { points, grouping } = computeSeries(history, buildChartConfig(chart));

  expect(points.map(point => [getPointKey(point, grouping), point.value])).toEqual(
    expected.points.map(([key, value]) => [key, matchNumber(value)]),
  );
}

function expectStatistics(history, { range, expected }) {
  const statistics = { ...computeStatistics(history, range), ...computeStreaks(history) };

  expect(mapValues(expected, (_, name) => statistics[name] ?? null)).toEqual(
    mapValues(expected, value => (value === null ? null : matchNumber(value))),
  );
}

describe('reference cases', () => {
  it.each(referenceCases)('$name', referenceCase => {
    const metric = { createdAt: referenceCase.now, ...referenceCase.metric };
    const history = buildHistory({ ...referenceCase, metric });
    const expectResult = referenceCase.chart ? expectPoints : expectStatistics;

    expectResult(history, referenceCase);
  });
});
