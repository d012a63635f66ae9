import {
  selectCombinedCharts,
  selectMetricCharts,
} from '../../../src/store/selectors/chartSelectors';
import {
  selectActiveMetrics,
  selectArchivedMetrics,
} from '../../../src/store/selectors/metricSelectors';
import { settingsUpdated } from '../../../src/store/slices/settingsSlice';
import { selectTimerStart, timerStarted } from '../../../src/store/slices/timersSlice';
import {
  createMetric,
  deleteMetric,
  reorderMetrics,
  setMetricArchived,
  updateMetric,
} from '../../../src/store/thunks/metricThunks';
import { buildChartConfig, buildEntry, buildMetric } from '../../../test/builders';
import { getVisibleRecords, loadTestStore } from '../../../test/testStore';

const FIELDS = { name: 'Water', category: 'Health', kind: 'number', colour: '#0ea5e9' };
let store;

beforeEach(async () => {
  store = await loadTestStore();
});

function addMetric(fields = {}) {
  return store.dispatch(createMetric({ ...FIELDS, ...fields })).record;
}

function describeCharts(metric) {
  return selectMetricCharts(store.getState(), metric.id).map(
    chart =>
      `${chart.type} ${chart.aggregate} ${chart.grouping} ${chart.range} value${chart.valueField}`,
  );
}

function getActiveNames() {
  return selectActiveMetrics(store.getState()).map(metric => metric.name);
}

describe('createMetric', () => {
  it('adds a bar chart over the default range and a heatmap to a sum metric', () => {
    store.dispatch(settingsUpdated({ defaultRange: '7d' }));

    expect(describeCharts(addMetric())).toEqual([
      'bar sum day 7d value1',
      'heatmap sum day 90d value1',
    ]);
  });

  it.each([
    [{ kind: 'rating' }, 'line avg day 30d value1'],
    [{ goalValue: 3, goalPeriod: 'week' }, 'bar sum week 90d value1'],
    [{ goalValue: 3, goalPeriod: 'month' }, 'bar sum month 1y value1'],
  ])('gives %j the chart "%s"', (fields, expectedChart) => {
    expect(describeCharts(addMetric(fields))[0]).toBe(expectedChart);
  });

  it('adds a chart for the second measurement', () => {
    expect(describeCharts(addMetric({ value2Kind: 'rating' }))[1]).toBe('line avg day 30d value2');
  });

  it('omits undefined fields', () => {
    expect(addMetric({ unit: undefined })).not.toHaveProperty('unit');
  });

  it('refuses metric 201', async () => {
    const metrics = Array.from({ length: 200 }, () => buildMetric());
    store = await loadTestStore({ records: { metrics } });

    expect(store.dispatch(createMetric(FIELDS))).toEqual({ refusal: 'metricLimit' });
    expect(getActiveNames()).toHaveLength(200);
  });
});

describe('updateMetric', () => {
  it('clears an absent optional field', () => {
    const { record } = store.dispatch(updateMetric(addMetric({ goalValue: 8 }).id, FIELDS));

    expect(record).not.toHaveProperty('goalValue');
  });

  it('adds a chart for a new second measurement', () => {
    const metric = addMetric();
    store.dispatch(updateMetric(metric.id, { ...FIELDS, value2Kind: 'number' }));

    expect(describeCharts(metric)[2]).toBe('bar sum day 30d value2');
  });

  it('deletes the charts of a removed second measurement', () => {
    const metric = addMetric({ value2Kind: 'number' });
    store.dispatch(updateMetric(metric.id, FIELDS));

    expect(describeCharts(metric)).toEqual([
      'bar sum day 30d value1',
      'heatmap sum day 90d value1',
    ]);
  });

  it('applies a changed aggregate to the charts that used the previous one', () => {
    const metric = addMetric();
    store.dispatch(updateMetric(metric.id, { ...FIELDS, aggregate: 'avg' }));

    expect(describeCharts(metric)).toEqual([
      'bar avg day 30d value1',
      'heatmap avg day 90d value1',
    ]);
  });

  it('refuses a deleted metric', () => {
    const metric = addMetric();
    store.dispatch(deleteMetric(metric.id));

    expect(store.dispatch(updateMetric(metric.id, FIELDS))).toEqual({ refusal: 'notFound' });
  });
});

it('moves an archived metric out of the active list', () => {
  store.dispatch(setMetricArchived(addMetric().id, true));

  expect(getActiveNames()).toEqual([]);
  expect(selectArchivedMetrics(store.getState())).toMatchObject([{ name: 'Water' }]);
});

describe('reorderMetrics', () => {
  const metrics = ['A', 'B', 'C'].map((name, index) =>
    buildMetric({ name, createdAt: `2020-01-0${index + 1}T10:00:00.000Z` }),
  );
  const [firstId, secondId, thirdId] = metrics.map(metric => metric.id);

  it('lists a new metric after the reordered ones', async () => {
    store = await loadTestStore({ records: { metrics } });
    store.dispatch(reorderMetrics([thirdId, firstId, secondId]));
    addMetric({ name: 'D' });

    expect(getActiveNames()).toEqual(['C', 'A', 'B', 'D']);
  });

  it('moves metrics that have the same order', async () => {
    const tiedMetrics = metrics.map(metric => ({ ...metric, order: 0 }));
    store = await loadTestStore({ records: { metrics: tiedMetrics } });
    store.dispatch(reorderMetrics([thirdId, secondId, firstId]));

    expect(getActiveNames()).toEqual(['C', 'B', 'A']);
  });
});

describe('deleteMetric', () => {
  const metrics = [buildMetric({ kind: 'duration' }), buildMetric(), buildMetric()];
  const [metricId, secondId, thirdId] = metrics.map(metric => metric.id);

  async function deleteFirstMetric(records) {
    store = await loadTestStore({ records: { metrics, ...records } });
    store.dispatch(timerStarted(metricId));
    store.dispatch(deleteMetric(metricId));
  }

  it('hides its entries and charts', async () => {
    await deleteFirstMetric({
      entries: [buildEntry({ metricId })],
      chartConfigs: [buildChartConfig({ metricId })],
    });

    expect(getVisibleRecords(store)).toEqual({
      metrics: metrics.slice(1),
      entries: [],
      chartConfigs: [],
    });
  });

  it('removes it from a combined chart', async () => {
    await deleteFirstMetric({
      chartConfigs: [buildChartConfig({ combinedMetricIds: [metricId, secondId, thirdId] })],
    });

    expect(selectCombinedCharts(store.getState())).toMatchObject([
      { combinedMetricIds: [secondId, thirdId] },
    ]);
  });

  it('deletes a combined chart that is left with one metric', async () => {
    await deleteFirstMetric({
      chartConfigs: [buildChartConfig({ combinedMetricIds: [metricId, secondId] })],
    });

    expect(store.getState().records.chartConfigs).toMatchObject([{ deleted: true }]);
  });

  it('stops its timer', async () => {
    await deleteFirstMetric({});

    expect(selectTimerStart(store.getState(), metricId)).toBeUndefined();
  });
});
