import times from 'lodash/times';
import { SeededRandom } from '../../../dev/demo/random';
import { buildDailyMetric, computeCorrelationReport } from '../../../test/correlations';

let random;

beforeEach(() => {
  random = new SeededRandom(1);
});

function generateAmounts(dayCount) {
  return times(dayCount, () => random.nextGaussian(50, 10));
}

/** The last day is always a Running day. */
function generateRunningValues(dayCount) {
  return [...times(dayCount - 1, () => (random.nextBoolean(0.4) ? 5 : undefined)), 5];
}

function buildMood(runningValues) {
  return buildDailyMetric(
    { name: 'Mood', kind: 'rating' },
    runningValues.map(value => (value ? 4 : 3)),
  );
}

describe('searchCorrelations', () => {
  it('compares the outcome on days with and without an occurrence', () => {
    const runningValues = generateRunningValues(60);

    const { correlations } = computeCorrelationReport([
      buildMood(runningValues),
      buildDailyMetric({ name: 'Running' }, runningValues),
    ]);

    expect(correlations).toMatchObject([
      {
        predictor: { type: 'occurrence', metric: { name: 'Running' } },
        outcome: { type: 'amount', metric: { name: 'Mood' } },
        lagDays: 0,
        highGroup: { outcomeAverage: 4 },
        lowGroup: { outcomeAverage: 3 },
      },
    ]);
  });

  it('finds a correlation with the next day', () => {
    const coffeeValues = generateAmounts(60);
    const sleepValues = coffeeValues.slice(0, -1).map(value => 100 - value);

    const { correlations } = computeCorrelationReport([
      buildDailyMetric({ name: 'Sleep' }, sleepValues),
      buildDailyMetric({ name: 'Coffee' }, coffeeValues),
    ]);

    expect(correlations).toMatchObject([
      {
        predictor: { metric: { name: 'Coffee' } },
        lagDays: 1,
        trend: { correlation: expect.closeTo(-1) },
      },
    ]);
  });

  it('omits the days before a metric was tracked', () => {
    const runningValues = generateRunningValues(150);

    const { correlations } = computeCorrelationReport([
      buildMood(runningValues),
      buildDailyMetric({}, runningValues.slice(-50)),
    ]);

    expect(correlations[0].pairs).toHaveLength(50);
  });

  it('reads only the last 180 days', () => {
    const values = generateAmounts(400);

    const { correlations } = computeCorrelationReport(times(2, () => buildDailyMetric({}, values)));

    expect(correlations[0].pairs).toHaveLength(180);
  });

  it('lists the stronger correlation first', () => {
    const metrics = [
      ['weak', 10],
      ['strong', 2],
    ].flatMap(([name, noise]) => {
      const values = generateAmounts(120);
      const noisyValues = values.map(value => random.nextGaussian(value, noise));
      return [buildDailyMetric({ name }, values), buildDailyMetric({}, noisyValues)];
    });

    const { correlations } = computeCorrelationReport(metrics);

    expect(correlations.map(({ predictor }) => predictor.metric.name)).toEqual(['strong', 'weak']);
  });

  it('lists at most 8 correlations', () => {
    const values = generateAmounts(60);

    const { correlations } = computeCorrelationReport(times(6, () => buildDailyMetric({}, values)));

    expect(correlations).toHaveLength(8);
  });

  it('ignores an outlier that two metrics share', () => {
    const metrics = times(2, () =>
      buildDailyMetric({}, [...generateAmounts(30), 5000, ...generateAmounts(30)]),
    );

    expect(computeCorrelationReport(metrics).correlations).toEqual([]);
  });

  it('ignores two habits on the same fixed weekdays', () => {
    const values = times(120, index => (index % 7 < 3 ? 1 : undefined));
    const metrics = times(2, () => buildDailyMetric({ kind: 'event' }, values));

    expect(computeCorrelationReport(metrics).correlations).toEqual([]);
  });

  it('ignores the days on which none of several habits was logged', () => {
    const isLoggedByDay = times(180, () => random.nextBoolean(0.8));
    const metrics = times(5, () =>
      buildDailyMetric(
        { kind: 'boolean' },
        isLoggedByDay.map(isLogged => (isLogged && random.nextBoolean(0.85) ? 1 : undefined)),
      ),
    );

    expect(computeCorrelationReport(metrics).correlations).toEqual([]);
  });

  it('ignores that two amounts are logged together on only half of the days', () => {
    const isLoggedByDay = times(180, () => random.nextBoolean(0.5));
    const metrics = times(2, () =>
      buildDailyMetric(
        {},
        generateAmounts(180).map((value, index) => (isLoggedByDay[index] ? value : undefined)),
      ),
    );

    expect(computeCorrelationReport(metrics).correlations).toEqual([]);
  });

  it.each([
    [0, 30],
    [12, 18],
    [29, 1],
    [30, 0],
  ])('with %i paired days reports %i missing days', (dayCount, missingDayCount) => {
    const metrics = [100, dayCount].map(count => buildDailyMetric({}, generateAmounts(count)));

    expect(computeCorrelationReport(metrics)).toEqual({ correlations: [], missingDayCount });
  });
});
