import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { resolveChartOptions } from '../../../analytics/charts/availability';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ChartConfig } from '../../../models/chartConfig';
import type { Metric } from '../../../models/metric';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectMetricHistory } from '../../../store/selectors/analyticsSelectors';
import { selectMetricCharts } from '../../../store/selectors/chartSelectors';
import { reorderCharts, updateChart } from '../../../store/thunks/chartThunks';
import { formatChartTitle } from '../text/chartTitle';

export interface ChartItem {
  chart: ChartConfig;
  title: string;
  typeName: string;
}

export function useMetricCharts(metricId: string) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const history = useAppSelector(state => selectMetricHistory(state, metricId));
  const charts = useAppSelector(state => selectMetricCharts(state, metricId));

  function buildItem(metric: Metric, chart: ChartConfig): ChartItem {
    const options = resolveChartOptions(metric, chart);
    const title = formatChartTitle({ metric, options, formatter });
    return { chart, title, typeName: t(`charts.type.${chart.type}`) };
  }

  const items = history ? charts.map(chart => buildItem(history.metric, chart)) : [];
  const [visibleItems, hiddenItems] = partition(items, ({ chart }) => chart.visible);

  return {
    history,
    visibleItems,
    hiddenItems,
    /** Without chartId, creates a chart. */
    openSettings: (chartId?: string) => navigation.navigate('ChartSettings', { metricId, chartId }),
    showChart: (chartId: string) => dispatch(updateChart(chartId, { visible: true })),
    reorderVisibleCharts: (chartIds: string[]) =>
      dispatch(reorderCharts([...chartIds, ...hiddenItems.map(({ chart }) => chart.id)])),
  };
}
