import fc from 'fast-check';
import { DEFAULT_CHART_OPTIONS } from '../src/models/chartConfig';
import type { AppStore } from '../src/store/createStore';
import { syncWithServer } from '../src/store/thunks/backupThunks';
import { createChart, deleteChart, updateChart } from '../src/store/thunks/chartThunks';
import {
  createEntry,
  deleteEntry,
  restoreEntry,
  updateEntry,
} from '../src/store/thunks/entryThunks';
import { createMetric, deleteMetric, updateMetric } from '../src/store/thunks/metricThunks';
import { MS_PER_DAY } from '../src/utils/time';
import { buildMetric, TEST_NOW } from './builders';
import { getVisibleRecords } from './testStore';

export const DEVICE_COUNT = 3;

const OPERATION_WEIGHTS = {
  sync: 6,
  createMetric: 2,
  renameMetric: 2,
  deleteMetric: 1,
  createEntry: 6,
  updateEntry: 3,
  deleteEntry: 2,
  undoEntryDeletion: 1,
  combineMetrics: 1,
  updateChart: 1,
  deleteChart: 1,
};
type Operation = keyof typeof OPERATION_WEIGHTS;

interface Step {
  deviceIndex: number;
  operation: Operation;
  /** Selects the record to change and its new value. */
  argument: number;
}

const weightedOperations = Object.entries(OPERATION_WEIGHTS).map(([operation, weight]) => ({
  weight,
  arbitrary: fc.constant(operation as Operation),
}));

/** Generates interleaved edits, deletions and syncs of DEVICE_COUNT devices. */
export const syncScenario: fc.Arbitrary<Step[]> = fc.array(
  fc.record({
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    operation: fc.oneof(...weightedOperations),
    argument: fc.nat(30),
  }),
  { maxLength: 150, size: 'max' },
);

function runStep(store: AppStore, { operation, argument }: Step): unknown {
  const { dispatch } = store;
  const { metrics, entries, chartConfigs } = getVisibleRecords(store);
  const metric = metrics.at(argument % metrics.length);
  const entry = entries.at(argument % entries.length);
  const chart = chartConfigs.at(argument % chartConfigs.length);
  const name = `Metric ${argument}`;
  const timestamp = new Date(Date.parse(TEST_NOW) - argument * MS_PER_DAY).toISOString();
  const combinedMetricIds = metrics.slice(0, 3).map(({ id }) => id);

  switch (operation) {
    case 'sync':
      return dispatch(syncWithServer());
    case 'createMetric':
      return dispatch(createMetric(buildMetric({ name })));
    case 'renameMetric':
      return metric && dispatch(updateMetric(metric.id, { ...metric, name }));
    case 'deleteMetric':
      return metric && dispatch(deleteMetric(metric.id));
    case 'createEntry':
      return metric && dispatch(createEntry(metric.id, { timestamp, value1: argument }));
    case 'updateEntry':
      return entry && dispatch(updateEntry(entry, { timestamp, value1: argument, note: name }));
    case 'deleteEntry':
      return entry && dispatch(deleteEntry(entry));
    case 'undoEntryDeletion':
      return entry && [dispatch(deleteEntry(entry)), dispatch(restoreEntry(entry))];
    case 'combineMetrics':
      return (
        combinedMetricIds.length >= 2 &&
        dispatch(createChart({ ...DEFAULT_CHART_OPTIONS, combinedMetricIds, operation: 'overlay' }))
      );
    case 'updateChart':
      return chart && dispatch(updateChart(chart.id, { filters: { min: argument } }));
    case 'deleteChart':
      return chart && dispatch(deleteChart(chart.id));
  }
}

export async function syncInOrder(...stores: AppStore[]): Promise<void> {
  for (const store of stores) {
    await store.dispatch(syncWithServer());
  }
}

/** Runs the steps, then syncs each store twice, so that every change reaches every store. */
export async function runSyncScenario(stores: AppStore[], steps: Step[]): Promise<void> {
  for (const step of steps) {
    await runStep(stores[step.deviceIndex], step);
  }
  await syncInOrder(...stores, ...stores);
}
