import { screen } from '@testing-library/react-native';
import type { Settings } from '../src/models/settings';
import { buildHistory } from './history';
import { openScreen, renderApp } from './renderApp';

type MetricDetailOptions = Parameters<typeof buildHistory>[0] & { settings?: Partial<Settings> };

/** Starts the app with one metric and opens its Metric Detail. */
export async function renderMetricDetail(options: MetricDetailOptions = {}) {
  const { metric, entries } = buildHistory(options);
  const records = { metrics: [metric], entries: [...entries] };
  const app = await renderApp({ records, settings: options.settings, now: options.now });
  await openScreen('MetricDetail', { metricId: metric.id });
  return { ...app, metric };
}

export function getStatistic(label: string) {
  return screen.getByLabelText(new RegExp(`^${label}, `));
}
