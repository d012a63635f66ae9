import type { ChartOptions } from '../../models/chartConfig';
import { getMeasurement, hasSelectableAggregate } from '../../models/measurement';
import { countDays } from '../day';
import type { MetricHistory } from '../history';
import { toCustomRange } from '../ranges';
import { filterSamples } from '../samples';
import { computeSeries, type Series } from '../series';
import type { SeriesPoint } from '../seriesGrouping';
import { isFrequencyType } from './availability';
import type { SeriesPlotModel } from './plotModel';
import { ENTRY_COUNT, getQuantity, type Quantity } from './quantity';

/** The series that the negative view draws below the axis. */
export interface MirroredSeries {
  source: 'otherMeasurement' | 'precedingRange' | 'plottedValues';
  points: SeriesPoint[];
  /** Defined when the series has its own scale. */
  quantity?: Quantity;
}

/** A chart with one point for each hour of the day or each weekday. */
export interface CycleChartData {
  type: 'cycle';
  series: Series;
  mirroredSeries?: MirroredSeries;
  /** The plotted values, then mirroredSeries. */
  plot: SeriesPlotModel<SeriesPoint>;
}

/** Reads the plotted entries, because filters.min and filters.max refer to the plotted value. */
function computeOtherMeasurement(
  history: MetricHistory,
  options: ChartOptions,
  { range, grouping }: Series,
): MirroredSeries {
  const { valueField, filters } = options;
  const entries = filterSamples(history, { range, valueField, filters }).map(({ entry }) => entry);
  const other = getMeasurement(history.metric, valueField === 1 ? 2 : 1);
  const otherOptions = {
    range: toCustomRange(range),
    grouping,
    valueField: other.field,
    aggregate: hasSelectableAggregate(other.kind) ? options.aggregate : other.aggregate,
  };
  return {
    source: 'otherMeasurement',
    points: computeSeries({ ...history, entries }, otherOptions).points,
    quantity: getQuantity(other, otherOptions),
  };
}

function computePrecedingRange(
  history: MetricHistory,
  options: ChartOptions,
  series: Series,
): MirroredSeries {
  const { firstDay } = series.range;
  const range = toCustomRange({
    firstDay: firstDay - countDays(series.range),
    lastDay: firstDay - 1,
  });
  return { source: 'precedingRange', points: computeSeries(history, { ...options, range }).points };
}

function computeMirroredSeries(
  history: MetricHistory,
  options: ChartOptions,
  series: Series,
): MirroredSeries {
  const comparison = history.metric.value2Kind
    ? computeOtherMeasurement(history, options, series)
    : computePrecedingRange(history, options, series);
  return comparison.points.length > 0
    ? comparison
    : { source: 'plottedValues', points: series.points };
}

export function computeCycleChart(
  history: MetricHistory,
  options: ChartOptions,
  series: Series,
): CycleChartData {
  const { metric, calendar } = history;
  const countsEntries = isFrequencyType(options.type);
  const measurement = getMeasurement(metric, options.valueField);
  const points = countsEntries
    ? series.points.map(point => ({ ...point, value: point.entryCount }))
    : series.points;
  const plot: SeriesPlotModel<SeriesPoint> = {
    xAxis:
      options.grouping === 'weekday'
        ? { type: 'weekday', weekStart: calendar.weekStart }
        : { type: 'hourOfDay' },
    scales: [countsEntries ? ENTRY_COUNT : getQuantity(measurement, options)],
    layers: [{ points, mark: options.type === 'line' ? 'line' : 'bar', scaleIndex: 0 }],
  };
  if (!options.negative) {
    return { type: 'cycle', series, plot };
  }

  const mirroredSeries = computeMirroredSeries(history, options, series);
  if (mirroredSeries.quantity) {
    plot.scales.push(mirroredSeries.quantity);
  }
  const scaleIndex = plot.scales.length - 1;
  plot.layers.push({ points: mirroredSeries.points, mark: 'bar', scaleIndex, isMirrored: true });
  return { type: 'cycle', series, mirroredSeries, plot };
}
