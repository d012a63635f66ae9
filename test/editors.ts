import { fireEvent, screen } from '@testing-library/react-native';
import type { Entry } from '../src/models/entry';
import type { Metric } from '../src/models/metric';
import type { RootStackParamList } from '../src/navigation/routes';
import { selectEntries } from '../src/store/selectors/entrySelectors';
import { selectMetrics } from '../src/store/selectors/metricSelectors';
import { openScreen, renderApp, type AppOptions } from './renderApp';

async function renderEditorApp(options: AppOptions) {
  const app = await renderApp(options);
  const { user } = app;
  return {
    ...app,
    pressButton: (name: string | RegExp) => user.press(screen.getByRole('button', { name })),
    selectOption: (name: string) => user.press(screen.getByRole('radio', { name })),
    toggleSwitch: (name: string | RegExp) => user.press(screen.getByRole('switch', { name })),
  };
}

export function replaceText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function openMetricEditor(
  params: RootStackParamList['MetricEditor'] = {},
  options: AppOptions = {},
) {
  const app = await renderEditorApp(options);
  await openScreen('MetricEditor', params);
  return {
    ...app,
    /** Presses Save and returns every metric in the store. */
    async saveMetric(): Promise<Metric[]> {
      await app.pressButton('Save metric');
      return selectMetrics(app.store.getState());
    },
  };
}

type EntryEditorOptions = Omit<AppOptions, 'records'> &
  Omit<RootStackParamList['EntryEditor'], 'metricId'> & { entries?: Entry[] };

export async function openEntryEditor(
  metric: Metric,
  { entries = [], entryId, day, ...options }: EntryEditorOptions = {},
) {
  const app = await renderEditorApp({ ...options, records: { metrics: [metric], entries } });
  await openScreen('EntryEditor', { metricId: metric.id, entryId, day });
  const getEntries = () => selectEntries(app.store.getState(), metric.id);
  return {
    ...app,
    getEntries,
    /** Presses one number pad key for each character. */
    async pressKeys(characters: string): Promise<void> {
      for (const character of characters) {
        await app.pressButton(/\d/.test(character) ? character : 'Decimal separator');
      }
    },
    /** Presses Save and returns the metric's entries. */
    async saveEntry(): Promise<Entry[]> {
      await app.pressButton('Save entry');
      return getEntries();
    },
  };
}
