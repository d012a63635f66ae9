import { act, screen } from '@testing-library/react-native';
import { CHART_TYPES } from '../../../src/models/chartConfig';
import { METRIC_KINDS } from '../../../src/models/metric';
import { createEntry } from '../../../src/store/thunks/entryThunks';
import { TEST_NOW } from '../../../test/builders';
import { listPlotTypes, renderCharts } from '../../../test/chartScreens';

const history = { entries: [{ value1: 5 }] };

describe('MetricChartList', () => {
  it('acceptance 8: leaves out a hidden chart, and restores it when it is shown again', async () => {
    const { pressControl } = await renderCharts([{ type: 'bar' }, { type: 'heatmap' }], history);
    await pressControl('button', 'Chart settings: Daily total · 30 days');
    await pressControl('switch', /^Visible/);
    await pressControl('button', 'Save chart');
    expect(listPlotTypes()).toEqual(['Calendar']);

    await pressControl('button', '1 hidden chart');
    await pressControl('button', 'Show Daily total · 30 days');
    expect(listPlotTypes()).toEqual(['Bar', 'Calendar']);
  });

  it('opens the settings of a hidden chart', async () => {
    const { pressControl } = await renderCharts([{ visible: false }], history);
    await pressControl('button', '1 hidden chart');
    await pressControl('button', /^Chart settings/);
    expect(screen.getByRole('switch', { name: /^Visible/ })).not.toBeChecked();
  });

  it('reorders the charts', async () => {
    const { pressControl } = await renderCharts([{ type: 'bar' }, { type: 'heatmap' }], history);
    await pressControl('button', 'Reorder charts');
    await pressControl('button', 'Move Calendar up');
    await pressControl('button', 'Done');
    expect(listPlotTypes()).toEqual(['Calendar', 'Bar']);
  });

  it('adds a chart after the others', async () => {
    const { pressControl } = await renderCharts([{ type: 'bar' }], history);
    await pressControl('button', 'Add chart');
    await pressControl('radio', 'Hours');
    await pressControl('button', 'Save chart');
    expect(listPlotTypes()).toEqual(['Bar', 'Hours']);
  });

  it('shows "No entries in this range" for a chart without data', async () => {
    await renderCharts([{ range: '7d' }], { valuesByDate: { '2026-06-10': 5 } });
    expect(screen.getByText('No entries in this range')).toBeOnTheScreen();
  });

  it('names a tracking start that lies within the range', async () => {
    await renderCharts([{ type: 'bar' }], { valuesByDate: { '2026-06-28': 5 } });
    expect(screen.getByText('Tracked since 28 Jun')).toBeOnTheScreen();
  });

  it('explains a pie with a negative total', async () => {
    await renderCharts([{ type: 'pie' }], { entries: [{ value1: -5 }] });
    expect(screen.getByText('A pie can’t show negative totals')).toBeOnTheScreen();
  });

  it('redraws a chart when an entry is added', async () => {
    const { store, metric } = await renderCharts([{ type: 'bar' }], history);
    await act(async () =>
      store.dispatch(createEntry(metric.id, { timestamp: TEST_NOW, value1: 2 })),
    );
    expect(screen.getByRole('img', { name: 'Bar chart. Today: 7.' })).toBeOnTheScreen();
  });

  it.each(METRIC_KINDS)('draws every type for kind %s', async kind => {
    const charts = CHART_TYPES.map(type => ({ type }));
    const entries = [{ value1: kind === 'event' ? undefined : 1, value2: 4 }];
    await renderCharts(charts, { metric: { kind, value2Kind: 'rating' }, entries });
    expect(listPlotTypes()).toHaveLength(10);
  });
});
