import { screen, within } from '@testing-library/react-native';
import type { ChartOptions } from '../src/models/chartConfig';
import { selectMetricCharts } from '../src/store/selectors/chartSelectors';
import { buildChartConfig } from './builders';
import type { HistoryOptions } from './chartData';
import { buildHistory } from './history';
import { advanceTime, openScreen, renderApp } from './renderApp';

/** Longer than the preview's throttle interval and a sheet's animation. */
export const UPDATE_DELAY_MS = 500;

/** Starts the app with one metric and its charts. */
async function renderAppWithCharts(
  charts: Partial<ChartOptions>[],
  historyOptions: HistoryOptions = {},
) {
  const { metric, entries } = buildHistory(historyOptions);
  const chartConfigs = charts.map((options, order) =>
    buildChartConfig({ metricId: metric.id, order, ...options }),
  );
  const records = { metrics: [metric], entries: [...entries], chartConfigs };
  const app = await renderApp({ records });

  async function pressControl(role: string, name: string | RegExp) {
    await app.user.press(screen.getByRole(role, { name }));
    await advanceTime(UPDATE_DELAY_MS);
  }

  const listStoredCharts = () => selectMetricCharts(app.store.getState(), metric.id);
  return { ...app, metric, pressControl, listStoredCharts };
}

export async function renderCharts(charts: Partial<ChartOptions>[], history?: HistoryOptions) {
  const app = await renderAppWithCharts(charts, history);
  await openScreen('MetricDetail', { metricId: app.metric.id });
  return app;
}

export async function renderChartSettings(chart: Partial<ChartOptions>, history?: HistoryOptions) {
  const app = await renderAppWithCharts([chart], history);
  const [{ id: chartId }] = app.listStoredCharts();
  await openScreen('ChartSettings', { metricId: app.metric.id, chartId });
  return app;
}

export function queryPreview() {
  return within(screen.getByLabelText('Preview'));
}

export function getPreviewPlot() {
  return queryPreview().getByRole('img');
}

/** Returns the type that each plot's spoken summary names, in display order. */
export function listPlotTypes(): string[] {
  return screen
    .queryAllByRole('img', { name: / chart/ })
    .map(plot => plot.props['aria-label'].split(' chart')[0]);
}
