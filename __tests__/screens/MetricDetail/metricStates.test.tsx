import { act, screen } from '@testing-library/react-native';
import { deleteMetric } from '../../../src/store/thunks/metricThunks';
import { renderMetricDetail } from '../../../test/metricDetail';
import { advanceTime } from '../../../test/renderApp';

describe('Metric Detail', () => {
  it('asks for the first entry of a new metric', async () => {
    await renderMetricDetail();

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  it('does not ask for an entry when the goal is met without one', async () => {
    await renderMetricDetail({ metric: { kind: 'event', goalValue: 0, goalDirection: 'atMost' } });

    expect(screen.getByText(/^Add one only when there is something to count/)).toBeOnTheScreen();
  });

  it('opens Entry Editor from the footer', async () => {
    const { user } = await renderMetricDetail();

    await user.press(screen.getByRole('button', { name: 'Add entry' }));

    expect(screen.getByRole('button', { name: 'Save entry' })).toBeOnTheScreen();
  });

  it('opens Metric Editor from the header', async () => {
    const { user } = await renderMetricDetail();

    await user.press(screen.getByRole('button', { name: 'Edit metric' }));

    expect(screen.getByDisplayValue('Water')).toBeOnTheScreen();
  });

  it('has no add button for an archived metric', async () => {
    await renderMetricDetail({ metric: { archived: true } });

    expect(screen.getByText(/This metric is archived/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add entry' })).not.toBeOnTheScreen();
  });

  it('restores an archived metric', async () => {
    const { user } = await renderMetricDetail({ metric: { archived: true } });

    await user.press(screen.getByRole('button', { name: 'Restore metric' }));

    expect(screen.getByRole('button', { name: 'Add entry' })).toBeOnTheScreen();
  });

  it('returns home after the metric is deleted from its menu', async () => {
    const { user } = await renderMetricDetail();

    for (const name of ['More options', 'Delete', 'Delete metric']) {
      await user.press(screen.getByRole('button', { name }));
      await advanceTime(500);
    }

    expect(screen.getByText('No metrics yet')).toBeOnTheScreen();
  });

  it('reports a metric that is deleted while the screen is open', async () => {
    const { store, metric } = await renderMetricDetail({ entries: [{ value1: 1 }] });

    await act(async () => store.dispatch(deleteMetric(metric.id)));

    expect(screen.getByText('This metric was deleted')).toBeOnTheScreen();
  });
});
