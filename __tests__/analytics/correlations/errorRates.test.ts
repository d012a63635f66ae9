import times from 'lodash/times';
import { SeededRandom } from '../../../dev/demo/random';
import { buildDailyMetric, computeCorrelationReport } from '../../../test/correlations';

const DATA_SET_COUNT = 100;
const DAY_COUNT = 120;

function generateNoise(random, getMean = () => 0) {
  return times(DAY_COUNT, index => random.nextGaussian(getMean(index), 1));
}

function generateAutoregression(random, coefficient) {
  let value = 0;
  return generateNoise(random).map(noise => {
    value = coefficient * value + noise;
    return value;
  });
}

function generateOccurrences(random, getProbability) {
  return times(DAY_COUNT, index => (random.nextBoolean(getProbability(index)) ? 1 : undefined));
}

const GENERATORS = {
  noise: random => generateNoise(random),
  trend: random => generateNoise(random, index => index / 20),
  growth: random => generateNoise(random, () => 5).map((value, index) => value * 1.02 ** index),
  season: random => generateNoise(random, index => 2 * Math.sin(index / 20)),
  weekly: random => generateNoise(random, index => (index % 7 < 2 ? 3 : 0)),
  weeklyEvent: random => generateOccurrences(random, index => (index % 7 < 2 ? 0.7 : 0.15)),
  weekendHabit: random => generateOccurrences(random, index => (index % 7 === 0 ? 0.5 : 0.01)),
  rareEvent: random => generateOccurrences(random, () => 0.06),
  skewed: random => generateNoise(random).map(Math.exp),
  autocorrelated: random => generateAutoregression(random, 0.8),
  randomWalk: random => generateAutoregression(random, 1),
};

function generateUnrelatedMetrics(random, metricCount, generatorNames) {
  return times(metricCount, index => {
    const name = generatorNames[index % generatorNames.length];
    return buildDailyMetric({ name }, GENERATORS[name](random));
  });
}

function countDataSets(isCounted) {
  const random = new SeededRandom(1);
  return times(DATA_SET_COUNT, () => isCounted(random)).filter(Boolean).length;
}

describe('searchCorrelations on 100 data sets of 20 metrics', () => {
  it.each([
    [['noise', 'trend', 'season', 'weekly', 'weeklyEvent']],
    [['autocorrelated', 'randomWalk']],
    [['rareEvent', 'skewed']],
    [['weekendHabit']],
    [['growth']],
  ])('finds nothing in at least 90 when the metrics are unrelated: %j', generatorNames => {
    const emptyReportCount = countDataSets(random => {
      const metrics = generateUnrelatedMetrics(random, 20, generatorNames);
      return computeCorrelationReport(metrics).correlations.length === 0;
    });

    expect(emptyReportCount).toBeGreaterThanOrEqual(90);
  });

  it('finds a correlation of 0.5 over 120 days in at least 90', () => {
    const detectionCount = countDataSets(random => {
      const xValues = generateNoise(random);
      const yValues = xValues.map(x => random.nextGaussian(0.5 * x, Math.sqrt(0.75)));
      const { correlations } = computeCorrelationReport([
        buildDailyMetric({ name: 'x' }, xValues),
        buildDailyMetric({ name: 'y' }, yValues),
        ...generateUnrelatedMetrics(random, 18, Object.keys(GENERATORS)),
      ]);
      return correlations.some(
        ({ predictor, outcome }) => predictor.metric.name === 'x' && outcome.metric.name === 'y',
      );
    });

    expect(detectionCount).toBeGreaterThanOrEqual(90);
  });
});
