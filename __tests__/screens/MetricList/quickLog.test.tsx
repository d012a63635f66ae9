import { screen } from '@testing-library/react-native';
import { Sparkline } from '../../../src/screens/MetricList/components/Sparkline';
import { selectEntries } from '../../../src/store/selectors/entrySelectors';
import { buildDailyEntries, buildMetric } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

async function logQuickEntry(kind, valuesByDate = {}) {
  const metric = buildMetric({ name: 'Habit', kind });
  const app = await renderApp({
    records: { metrics: [metric], entries: buildDailyEntries(metric, valuesByDate) },
  });
  await app.user.longPress(screen.getByRole('button', { name: 'Add entry to Habit' }));
  return { ...app, getEntries: () => selectEntries(app.store.getState(), metric.id) };
}

describe('quick log', () => {
  it('logs a Yes after a No', async () => {
    const { getEntries } = await logQuickEntry('boolean', { '2026-06-29': 0 });

    expect(getEntries()).toMatchObject([{ value1: 0 }, { value1: 1 }]);
  });

  it('repeats the last value', async () => {
    const { getEntries } = await logQuickEntry('number', { '2026-06-29': 350 });

    expect(getEntries()).toMatchObject([{ value1: 350 }, { value1: 350 }]);
  });

  it('ends a repeated duration now', async () => {
    const { getEntries } = await logQuickEntry('duration', { '2026-06-29': 1800 });

    expect(getEntries()[1]).toMatchObject({
      timestamp: expect.stringContaining('2026-06-30T17:30'),
      endTimestamp: expect.stringContaining('2026-06-30T18:00'),
    });
  });

  it('opens the entry editor when there is no value to repeat', async () => {
    await logQuickEntry('number');

    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  it('plays haptic feedback', async () => {
    const { services } = await logQuickEntry('event');

    expect(services.haptics.playFeedback).toHaveBeenCalledWith('success');
  });

  it('deletes the entry on Undo', async () => {
    const { user, getEntries } = await logQuickEntry('event');

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(getEntries()).toEqual([]);
  });

  it('re-renders only the card of its metric', async () => {
    const metrics = ['Coffee', 'Tea', 'Juice'].map((name, order) =>
      buildMetric({ name, order, kind: 'event' }),
    );
    const { user } = await renderApp({ records: { metrics } });
    // A card passes a new props object to its Sparkline on each render.
    const listSparklineProps = () =>
      screen.UNSAFE_getAllByType(Sparkline).map(({ props }) => props);
    const previousProps = listSparklineProps();

    await user.longPress(screen.getByRole('button', { name: 'Add entry to Tea' }));

    const changedProps = listSparklineProps().filter(props => !previousProps.includes(props));
    expect(changedProps.map(({ metric }) => metric.name)).toEqual(['Tea']);
  });
});
