import { act, screen } from '@testing-library/react-native';
import { timerStarted } from '../../../src/store/slices/timersSlice';
import { buildDailyEntries, buildEntry, buildMetric } from '../../../test/builders';
import { advanceTime, renderApp } from '../../../test/renderApp';

function renderCard(metricFields, valuesByDate) {
  const metric = buildMetric(metricFields);
  return renderApp({
    records: { metrics: [metric], entries: buildDailyEntries(metric, valuesByDate) },
  });
}

describe('metric card', () => {
  it.each([
    ['last value', '350 ml'],
    ['entry count', '2 entries'],
    ['current streak', '2 days'],
  ])('shows the %s', async (_name, expectedText) => {
    await renderCard({ unit: 'ml' }, { '2026-06-29': 200, '2026-06-30': 350 });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['2026-06-30T17:40:00.000Z', '20 min ago'],
    ['2026-06-30T14:30:00.000Z', '3 h ago'],
    ['2026-06-29T23:00:00.000Z', 'Yesterday'],
    ['2026-06-26T23:00:00.000Z', '4 days ago'],
  ])('shows the age of an entry at %s as "%s"', async (timestamp, expectedText) => {
    const metric = buildMetric();
    const entry = buildEntry({
      metricId: metric.id,
      timestamp,
      value1: 1,
    });

    await renderApp({ records: { metrics: [metric], entries: [entry] } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['atLeast', 60, '60 of 100 € today'],
    ['atLeast', 100, 'Done'],
    ['atMost', 60, 'On track'],
    ['atMost', 140, '40 € over'],
  ])(
    'shows an %s goal of 100 with a total of %d as "%s"',
    async (goalDirection, total, expectedText) => {
      await renderCard({ unit: '€', goalValue: 100, goalDirection }, { '2026-06-30': total });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('shows the overrun of a yes/no metric as a count', async () => {
    await renderCard(
      { kind: 'boolean', goalValue: 0, goalDirection: 'atMost' },
      { '2026-06-30': 1 },
    );

    expect(screen.getByText('1 too many')).toBeOnTheScreen();
  });

  it('hides the streak once an atMost goal is exceeded', async () => {
    await renderCard(
      { goalValue: 100, goalDirection: 'atMost' },
      { '2026-06-29': 10, '2026-06-30': 140 },
    );

    expect(screen.queryByLabelText(/Streak/)).not.toBeOnTheScreen();
  });

  it('does not prompt for a first entry when the goal is at most 0', async () => {
    await renderCard({ kind: 'event', goalValue: 0, goalDirection: 'atMost' }, {});

    expect(screen.getByText('None so far')).toBeOnTheScreen();
  });

  it('shows the elapsed time of a running timer', async () => {
    const metric = buildMetric({ kind: 'duration' });
    const { store } = await renderApp({ records: { metrics: [metric] } });

    await act(async () => store.dispatch(timerStarted(metric.id)));
    await advanceTime(5000);

    expect(screen.getByText('00:05')).toBeOnTheScreen();
  });
});

describe('daily goals card', () => {
  it('counts daily goals only', async () => {
    const water = buildMetric({ name: 'Water', goalValue: 1 });
    const metrics = [
      water,
      buildMetric({ name: 'Steps', goalValue: 1 }),
      buildMetric({ name: 'Running', goalValue: 1, goalPeriod: 'week' }),
    ];

    await renderApp({
      records: { metrics, entries: buildDailyEntries(water, { '2026-06-30': 1 }) },
    });

    expect(screen.getByText('1 of 2 goals met today')).toBeOnTheScreen();
  });

  it('names the pending goals', async () => {
    await renderCard({ name: 'Steps', goalValue: 8000 }, {});

    expect(screen.getByText('Steps to go')).toBeOnTheScreen();
  });
});
