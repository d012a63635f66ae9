import { formatCorrelationTitle } from '../../../src/screens/Combine/services/correlationText';
import { buildMetric } from '../../../test/builders';

const running = { type: 'occurrence', metric: buildMetric({ name: 'Running' }) };
const headache = { type: 'occurrence', metric: buildMetric({ name: 'Headache', kind: 'event' }) };
const coffee = { type: 'amount', metric: buildMetric({ name: 'Coffee' }) };
const sleep = { type: 'amount', metric: buildMetric({ name: 'Sleep', kind: 'duration' }) };
const mood = { type: 'amount', metric: buildMetric({ name: 'Mood', kind: 'rating' }) };

describe('formatCorrelationTitle', () => {
  it.each([
    ['Mood is higher on Running days', running, mood, 0, 1],
    ['Less Coffee on Running days', running, coffee, 0, -1],
    ['Headache is less likely the day after Running', running, headache, 1, -1],
    ['More Sleep goes with higher Mood', sleep, mood, 0, 1],
    ['More Coffee goes with less Sleep the next day', coffee, sleep, 1, -1],
    ['Higher Mood goes with a higher chance of Running the next day', mood, running, 1, 1],
  ])('returns "%s"', (expectedTitle, predictor, outcome, lagDays, slope) => {
    expect(formatCorrelationTitle({ predictor, outcome, lagDays, trend: { slope } })).toBe(
      expectedTitle,
    );
  });
});
