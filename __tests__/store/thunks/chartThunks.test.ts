import { DEFAULT_CHART_OPTIONS } from '../../../src/models/chartConfig';
import { selectChart, selectMetricCharts } from '../../../src/store/selectors/chartSelectors';
import {
  createChart,
  deleteChart,
  reorderCharts,
  updateChart,
} from '../../../src/store/thunks/chartThunks';
import { buildChartConfig, buildMetric } from '../../../test/builders';
import { loadTestStore } from '../../../test/testStore';

const metric = buildMetric();
const lineChart = buildChartConfig({ metricId: metric.id, type: 'line', order: 0 });
const pieChart = buildChartConfig({ metricId: metric.id, type: 'pie', order: 5 });
let store;

beforeEach(async () => {
  store = await loadTestStore({
    records: { metrics: [metric], chartConfigs: [pieChart, lineChart] },
  });
});

function getChartTypes() {
  return selectMetricCharts(store.getState(), metric.id).map(chart => chart.type);
}

it('adds a chart after the existing ones', () => {
  store.dispatch(createChart({ ...DEFAULT_CHART_OPTIONS, metricId: metric.id, type: 'hours' }));

  expect(getChartTypes()).toEqual(['line', 'pie', 'hours']);
});

it('changes only the given options', () => {
  store.dispatch(updateChart(pieChart.id, { visible: false }));

  expect(selectChart(store.getState(), pieChart.id)).toMatchObject({
    type: 'pie',
    order: 5,
    visible: false,
  });
});

it('reorders charts', () => {
  store.dispatch(reorderCharts([pieChart.id, lineChart.id]));

  expect(getChartTypes()).toEqual(['pie', 'line']);
});

it('deletes a chart', () => {
  store.dispatch(deleteChart(lineChart.id));

  expect(getChartTypes()).toEqual(['pie']);
});
