import { screen } from '@testing-library/react-native';
import { buildMetric } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

describe('metric list without active metrics', () => {
  it('acceptance 1: shows the empty state with both buttons on a fresh install', async () => {
    await renderApp();

    expect(screen.getByText('No metrics yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create metric' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Browse presets' })).toBeOnTheScreen();
  });

  it('links to the backup', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen();
  });

  it('links to archived metrics when all metrics are archived', async () => {
    const { user } = await renderApp({ records: { metrics: [buildMetric({ archived: true })] } });

    await user.press(screen.getByRole('button', { name: 'Archived metrics' }));

    expect(screen.getByRole('button', { name: 'Restore Water' })).toBeOnTheScreen();
  });
});
