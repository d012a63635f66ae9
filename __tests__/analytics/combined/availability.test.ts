import { findUnavailableReason } from '../../../src/analytics/combined/availability';
import { buildMetric } from '../../../test/builders';

const running = buildMetric({ unit: 'km' });
const cycling = buildMetric({ unit: ' KM ' });
const water = buildMetric({ unit: 'ml' });
const mood = buildMetric({ kind: 'rating' });

describe.each(['sum', 'difference'])('%s', operation => {
  it('accepts units that differ in case and surrounding spaces', () => {
    expect(findUnavailableReason(operation, [running, cycling])).toBeUndefined();
  });

  it('names the first metric with another unit', () => {
    expect(findUnavailableReason(operation, [running, cycling, water])).toEqual({
      cause: 'unitMismatch',
      firstMetric: running,
      otherMetric: water,
    });
  });

  it('rejects different kinds without units', () => {
    expect(findUnavailableReason(operation, [buildMetric(), mood]).cause).toBe('kindMismatch');
  });
});

describe('paramValue', () => {
  it('accepts two metrics of any kind', () => {
    expect(findUnavailableReason('paramValue', [running, mood])).toBeUndefined();
  });

  it('rejects three metrics', () => {
    expect(findUnavailableReason('paramValue', [running, water, mood])).toEqual({
      cause: 'tooManyMetrics',
    });
  });
});

describe('overlay', () => {
  it('accepts any metrics', () => {
    expect(findUnavailableReason('overlay', [running, cycling, water, mood])).toBeUndefined();
  });
});
