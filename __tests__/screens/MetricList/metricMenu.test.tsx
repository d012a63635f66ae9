import { fireEvent, screen } from '@testing-library/react-native';
import { selectActiveMetrics } from '../../../src/store/selectors/metricSelectors';
import { buildDailyEntries, buildMetric } from '../../../test/builders';
import { advanceTime, renderApp } from '../../../test/renderApp';

const water = buildMetric({ name: 'Water', order: 0 });
const steps = buildMetric({ name: 'Steps', order: 1 });
const records = {
  metrics: [water, steps],
  entries: buildDailyEntries(water, { '2026-06-29': 1, '2026-06-30': 2 }),
};

async function selectMenuItem(name, metrics = records.metrics) {
  const app = await renderApp({ records: { ...records, metrics } });
  await app.user.longPress(screen.getByText('Water'));
  await app.user.press(screen.getByRole('button', { name }));
  await advanceTime(500);
  return app;
}

describe('metric menu', () => {
  it('opens through an accessibility action', async () => {
    await renderApp({ records });

    fireEvent(screen.getByText('Water'), 'accessibilityAction', {
      nativeEvent: { actionName: 'options' },
    });

    expect(screen.getByRole('button', { name: 'Edit metric' })).toBeOnTheScreen();
  });

  it('removes an archived metric from the list', async () => {
    await selectMenuItem('Archive');

    expect(screen.queryByText('Water')).not.toBeOnTheScreen();
  });

  it('undoes archiving', async () => {
    const { user } = await selectMenuItem('Archive');

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.getByText('Water')).toBeOnTheScreen();
  });

  it('names the entry count before deleting', async () => {
    await selectMenuItem('Delete');

    expect(screen.getByText(/its charts and 2 entries/)).toBeOnTheScreen();
  });

  it('deletes the metric after confirmation', async () => {
    const { user } = await selectMenuItem('Delete');

    await user.press(screen.getByRole('button', { name: 'Delete metric' }));
    await advanceTime(500);

    expect(screen.queryByText('Water')).not.toBeOnTheScreen();
  });

  it('keeps the metric when the deletion is cancelled', async () => {
    const { user } = await selectMenuItem('Delete');

    await user.press(screen.getByRole('button', { name: 'Cancel' }));
    await advanceTime(500);

    expect(screen.getByText('Water')).toBeOnTheScreen();
  });

  it('moves a metric to the first index on a long press', async () => {
    const mood = buildMetric({ name: 'Mood', order: 2 });
    const { user, store } = await selectMenuItem('Reorder metrics', [water, steps, mood]);

    await user.longPress(screen.getByRole('button', { name: 'Move Mood up' }));

    expect(selectActiveMetrics(store.getState())[0].name).toBe('Mood');
  });

  it('omits reordering for a single metric', async () => {
    const { user } = await renderApp({ records: { metrics: [water] } });

    await user.longPress(screen.getByText('Water'));

    expect(screen.getByRole('button', { name: /(Edit|Reorder) metric/ })).toHaveTextContent(
      /Edit metric/,
    );
  });

  it('reorders metrics', async () => {
    const { user, store } = await selectMenuItem('Reorder metrics');

    await user.press(screen.getByRole('button', { name: 'Move Steps up' }));

    expect(selectActiveMetrics(store.getState()).map(({ name }) => name)).toEqual([
      'Steps',
      'Water',
    ]);
  });
});
