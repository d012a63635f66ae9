import { screen } from '@testing-library/react-native';
import { selectCombinedCharts } from '../../../src/store/selectors/chartSelectors';
import { buildChartConfig, buildMetric } from '../../../test/builders';
import { renderCombineScreen } from '../../../test/combineScreen';

const metrics = ['Running', 'Cycling', 'Walking'].map((name, order) =>
  buildMetric({ name, order, unit: 'km' }),
);
const [running, cycling, walking] = metrics;
const savedChart = buildChartConfig({
  combinedMetricIds: [walking.id, running.id],
  operation: 'difference',
  type: 'bar',
  range: '90d',
  grouping: 'week',
});

describe('saved charts', () => {
  it('saves the open chart with its options', async () => {
    const { store, pressButton, selectOption } = await renderCombineScreen({ metrics });
    await selectOption('Sum');
    await selectOption('1 year');
    await selectOption('Month');
    await selectOption('Bar');

    await pressButton('Save this chart');

    expect(selectCombinedCharts(store.getState())).toMatchObject([
      {
        combinedMetricIds: [running.id, cycling.id],
        operation: 'sum',
        type: 'bar',
        range: '1y',
        grouping: 'month',
      },
    ]);
  });

  it('reopens a saved chart with its options', async () => {
    const { pressButton } = await renderCombineScreen({ metrics, chartConfigs: [savedChart] });

    await pressButton(/^Walking − Running/);

    ['Difference', '90 days', 'Week', 'Bar'].forEach(name => {
      expect(screen.getByRole('radio', { name })).toBeChecked();
    });
  });

  it('reopens a saved chart that includes an archived metric', async () => {
    const { pressButton } = await renderCombineScreen({
      metrics: [running, cycling, { ...walking, archived: true }],
      chartConfigs: [savedChart],
    });

    await pressButton(/^Walking − Running/);

    expect(screen.getByRole('button', { name: 'Remove Walking' })).toBeOnTheScreen();
  });

  it('deletes the open chart with the bookmark button', async () => {
    const { pressButton } = await renderCombineScreen({ metrics });
    await pressButton('Save this chart');

    await pressButton('Remove from saved charts');

    expect(screen.queryByText('Saved charts')).not.toBeOnTheScreen();
  });

  it('deletes a chart from the list', async () => {
    const { store, pressButton } = await renderCombineScreen({
      metrics,
      chartConfigs: [savedChart],
    });

    await pressButton('Delete Walking − Running');

    expect(selectCombinedCharts(store.getState())).toEqual([]);
  });

  it('restores a deleted chart on Undo', async () => {
    const { pressButton } = await renderCombineScreen({ metrics, chartConfigs: [savedChart] });
    await pressButton('Delete Walking − Running');

    await pressButton('Undo');

    expect(screen.getByText('Weekly bar chart · 90 days')).toBeOnTheScreen();
  });
});
