import uniqBy from 'lodash/uniqBy';
import { getMeasurement } from '../../models/measurement';
import { MAX_LABELLED_AXIS_COUNT } from '../charts/layout/yAxes';
import type { SeriesPlotModel } from '../charts/plotModel';
import { getQuantity } from '../charts/quantity';
import { computeTrackedSeries } from '../charts/trackedSeries';
import type { MetricHistory } from '../history';
import { toCustomRange } from '../ranges';
import type { SeriesPoint } from '../seriesGrouping';
import { getUnitKey } from './availability';
import {
  findEarliestTrackingStartDay,
  resolveCombinedRange,
  type CombinedChartOptions,
} from './combinedOptions';

/**
 * Returns one layer for each metric, from its tracking start. Each unit has one scale; above
 * MAX_LABELLED_AXIS_COUNT units, each metric has its own.
 */
export function computeOverlay(
  histories: MetricHistory[],
  options: CombinedChartOptions,
): SeriesPlotModel<SeriesPoint> {
  const { grouping, type: mark } = options;
  const range = resolveCombinedRange(histories, options.range);
  const metrics = histories.map(history => history.metric);
  const unitMetrics = uniqBy(metrics, getUnitKey);
  const unitKeys = unitMetrics.map(getUnitKey);
  const sharesScales = unitKeys.length <= MAX_LABELLED_AXIS_COUNT;
  const scaleMetrics = sharesScales ? unitMetrics : metrics;

  return {
    xAxis: {
      type: 'time',
      calendar: histories[0].calendar,
      range,
      period: grouping,
      trackingStartDay: findEarliestTrackingStartDay(histories),
    },
    scales: scaleMetrics.map(metric => getQuantity(getMeasurement(metric), { grouping })),
    layers: histories.map((history, index) => {
      const { aggregate } = getMeasurement(history.metric);
      const { points } = computeTrackedSeries(history, {
        range: toCustomRange(range),
        grouping,
        aggregate,
      });
      const scaleIndex = sharesScales ? unitKeys.indexOf(getUnitKey(history.metric)) : index;
      return { points, mark, scaleIndex };
    }),
  };
}
