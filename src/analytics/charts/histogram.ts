import range from 'lodash/range';
import { BIN_COUNT, type Grouping } from '../../models/chartConfig';
import { MAX_RATING, MIN_RATING } from '../../models/limits';
import type { Series } from '../series';
import { computeEqualWidthBins, computeValueBins, type Bin } from './bins';
import type { PlotPoint, SeriesPlotModel, XAxis } from './plotModel';
import { ENTRY_COUNT, type Quantity, type QuantityType } from './quantity';

export interface HistogramPoint extends PlotPoint {
  bin: Bin;
}

export interface HistogramData {
  type: 'histogram';
  bins: Bin[];
  /** The quantity of the bins' min and max. */
  quantity: Quantity;
  plot: SeriesPlotModel<HistogramPoint>;
}

const DISCRETE_VALUES: Partial<Record<QuantityType, number[]>> = {
  rating: range(MIN_RATING, MAX_RATING + 1),
  boolean: [0, 1],
};

/** Returns the values that each get their own bin, or undefined when binCount applies. */
export function findDiscreteValues(grouping: Grouping, quantity: Quantity): number[] | undefined {
  return grouping === 'none' ? DISCRETE_VALUES[quantity.type] : undefined;
}

function buildPlot(bins: Bin[], quantity: Quantity): SeriesPlotModel<HistogramPoint> {
  const isDiscrete = bins[0].min === bins[0].max;
  const xAxis: XAxis = isDiscrete
    ? { type: 'discreteValue', quantity, values: bins.map(bin => bin.min) }
    : { type: 'value', quantity, min: bins[0].min, max: bins[bins.length - 1].max };
  const points = bins.map((bin, index) => ({
    start: isDiscrete ? index : bin.min,
    end: isDiscrete ? index + 1 : bin.max,
    value: bin.count,
    bin,
  }));
  return { xAxis, scales: [ENTRY_COUNT], layers: [{ points, mark: 'bar', scaleIndex: 0 }] };
}

export function computeHistogram(
  series: Series,
  quantity: Quantity,
  binCount = BIN_COUNT.default,
): HistogramData {
  const values = series.points.map(point => point.value);
  const discreteValues = findDiscreteValues(series.grouping, quantity);
  const bins = discreteValues
    ? computeValueBins(values, discreteValues)
    : computeEqualWidthBins(values, binCount);
  return { type: 'histogram', bins, quantity, plot: buildPlot(bins, quantity) };
}
