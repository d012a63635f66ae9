import { computeGoalProgress, satisfiesGoal } from '../../src/analytics/goals';
import { buildHistory } from '../../test/history';

function computeProgress(metric, valuesByDate) {
  return computeGoalProgress(buildHistory({ metric, valuesByDate }));
}

describe('satisfiesGoal', () => {
  it('tolerates floating-point error', () => {
    expect(satisfiesGoal(0.1 + 0.2, { direction: 'atMost', value: 0.3 })).toBe(true);
  });

  it('detects an overrun of 0.01 on a large goal', () => {
    expect(satisfiesGoal(50000000.01, { direction: 'atMost', value: 50000000 })).toBe(false);
  });
});

describe('computeGoalProgress', () => {
  it('is undefined without a goal', () => {
    expect(computeProgress({}, { '2026-06-30': 1 })).toBeUndefined();
  });

  it.each([
    ['atLeast', 25, { status: 'pending', isSatisfied: false, fraction: 0.25, overrun: 0 }],
    ['atLeast', 100, { status: 'met', isSatisfied: true, fraction: 1, overrun: 0 }],
    ['atLeast', 140, { status: 'met', isSatisfied: true, fraction: 1, overrun: 0 }],
    ['atMost', -5, { status: 'onTrack', isSatisfied: true, fraction: 0, overrun: 0 }],
    ['atMost', 100, { status: 'onTrack', isSatisfied: true, fraction: 1, overrun: 0 }],
    ['atMost', 140, { status: 'exceeded', isSatisfied: false, fraction: 1, overrun: 40 }],
  ])('evaluates %s 100 with value %i', (goalDirection, value, expectedProgress) => {
    const progress = computeProgress({ goalDirection, goalValue: 100 }, { '2026-06-30': value });

    expect(progress).toMatchObject(expectedProgress);
  });

  it('adds the days of the open week up to today', () => {
    const progress = computeProgress(
      { goalValue: 10, goalPeriod: 'week' },
      { '2026-06-28': 1, '2026-06-29': 2, '2026-06-30': 4, '2026-07-01': 8 },
    );

    expect(progress.value).toBe(6);
  });

  it('is on track for an atMost goal of 0 without entries', () => {
    const progress = computeProgress({ goalDirection: 'atMost', goalValue: 0 }, {});

    expect(progress).toMatchObject({ status: 'onTrack', fraction: 0 });
  });

  it('is pending for an averaged atMost goal without entries', () => {
    const progress = computeProgress(
      { aggregate: 'avg', goalDirection: 'atMost', goalValue: 80 },
      {},
    );

    expect(progress).toMatchObject({ status: 'pending', value: undefined });
  });
});
