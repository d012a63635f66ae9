import { act, screen } from '@testing-library/react-native';
import { deleteMetric } from '../../../src/store/thunks/metricThunks';
import { buildMetric } from '../../../test/builders';
import { renderCombineScreen } from '../../../test/combineScreen';

const METRICS = [
  { name: 'Running', unit: 'km' },
  { name: 'Cycling', unit: 'km' },
  { name: 'Water', unit: 'ml' },
  { name: 'Weight', unit: 'kg' },
  { name: 'Mood', kind: 'rating' },
].map((fields, order) => buildMetric({ ...fields, order }));

describe('with fewer than two active metrics', () => {
  it('asks for two metrics', async () => {
    await renderCombineScreen({});

    expect(screen.getByText(/^Create two metrics/)).toBeOnTheScreen();
  });

  it('asks for one more metric and ignores archived ones', async () => {
    await renderCombineScreen({ metrics: [METRICS[0], buildMetric({ archived: true })] });

    expect(screen.getByText(/^Create one more metric to see it beside Running/)).toBeOnTheScreen();
  });
});

describe('operations', () => {
  it('acceptance 9: disables Sum and shows the reason for two metrics with different units', async () => {
    const { toggleMetrics } = await renderCombineScreen({ metrics: METRICS });

    await toggleMetrics('Running', 'Cycling', 'Water', 'Weight');

    expect(screen.getByRole('radio', { name: 'Sum' })).toBeDisabled();
    expect(
      screen.getByText(
        'Sum and difference need the same kind and unit. Water is in ml and Weight is in kg.',
      ),
    ).toBeOnTheScreen();
  });

  it('names the kinds when they differ', async () => {
    await renderCombineScreen({ metrics: [METRICS[0], METRICS[4]] });

    expect(screen.getByText(/Running is a number and Mood is a rating\.$/)).toBeOnTheScreen();
  });

  it('enables every operation for two metrics with the same unit', async () => {
    await renderCombineScreen({ metrics: METRICS });

    ['Overlay', 'Sum', 'Difference', 'A against B'].forEach(name => {
      expect(screen.getByRole('radio', { name })).toBeEnabled();
    });
  });

  it('disables A against B and shows the reason for three metrics', async () => {
    const { toggleMetrics } = await renderCombineScreen({ metrics: METRICS });

    await toggleMetrics('Water');

    expect(screen.getByRole('radio', { name: 'A against B' })).toBeDisabled();
    expect(screen.getByText('“A against B” needs exactly two metrics.')).toBeOnTheScreen();
  });

  it('falls back to Overlay when an added metric rules out Sum', async () => {
    const { selectOption, toggleMetrics } = await renderCombineScreen({ metrics: METRICS });
    await selectOption('Sum');

    await toggleMetrics('Water');

    expect(screen.getByRole('radio', { name: 'Overlay' })).toBeChecked();
  });
});

describe('metric selection', () => {
  it('asks for one more metric when only one is selected', async () => {
    const { pressButton } = await renderCombineScreen({ metrics: METRICS });

    await pressButton('Remove Cycling');

    expect(screen.getByText('Choose one more metric')).toBeOnTheScreen();
  });

  it('disables a fifth metric', async () => {
    const { user, pressButton } = await renderCombineScreen({ metrics: METRICS });
    await pressButton('Add metric');

    await user.press(screen.getByRole('checkbox', { name: 'Water' }));
    await user.press(screen.getByRole('checkbox', { name: 'Weight' }));

    expect(screen.getByRole('checkbox', { name: 'Mood' })).toBeDisabled();
  });

  it('drops a selected metric that is deleted', async () => {
    const { store, toggleMetrics } = await renderCombineScreen({ metrics: METRICS });
    await toggleMetrics('Water');

    await act(async () => store.dispatch(deleteMetric(METRICS[2].id)));

    expect(screen.queryByRole('button', { name: 'Remove Water' })).not.toBeOnTheScreen();
  });
});
