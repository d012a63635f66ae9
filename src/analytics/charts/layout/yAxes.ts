import { computeExtent, type Extent, type PlotLayer, type SeriesPlotModel } from '../plotModel';
import type { Quantity } from '../quantity';
import type { YAxis } from './frame';
import { computeValueTicks } from './valueTicks';
import type { AxisFormatter } from './viewport';

export const MAX_LABELLED_AXIS_COUNT = 2;
/** Two axes share their grid lines, and a rating's axis has this many ticks. */
const SHARED_TICK_COUNT = 3;
/** Marks a mirrored value, which a minus sign would misstate. */
const MIRRORED_LABEL_PREFIX = '↓';

export function buildYAxis(
  extent: Extent,
  quantity: Quantity,
  formatter: AxisFormatter,
  maxTickCount?: number,
): YAxis {
  const ticks = computeValueTicks(extent, quantity, maxTickCount);
  const labels = formatter.formatValueLabels(ticks.values, quantity);
  return { ...ticks, labels, side: 'right', span: [1, 0] };
}

/** The extent includes the goal, and 0 when the scale has bars. */
function computeScaleExtent({ layers, goalValue }: SeriesPlotModel, scaleIndex: number): Extent {
  const scaleLayers = layers.filter(layer => layer.scaleIndex === scaleIndex);
  const values = scaleLayers.flatMap(layer => layer.points.map(point => point.value));
  if (scaleLayers.some(layer => layer.mark === 'bar')) {
    values.push(0);
  }
  if (goalValue !== undefined && scaleIndex === layers[0].scaleIndex) {
    values.push(goalValue);
  }
  return computeExtent(values.filter(value => !Number.isNaN(value)));
}

/** Fits a layer into half of the plot. A half with negative values has its own centred baseline. */
function buildHalfAxis(model: SeriesPlotModel, layer: PlotLayer, formatter: AxisFormatter): YAxis {
  const quantity = model.scales[layer.scaleIndex];
  const extent = computeScaleExtent(model, layer.scaleIndex);
  const { max } = computeValueTicks({ min: 0, max: Math.max(-extent.min, extent.max) }, quantity);
  const min = extent.min < 0 ? -max : 0;
  const values = layer.isMirrored && min === 0 ? [max] : [0, max];
  const prefix = layer.isMirrored ? MIRRORED_LABEL_PREFIX : '';
  const labels = formatter.formatValueLabels(values, quantity).map(label => prefix + label);
  return { min, max, values, labels, side: 'right', span: [0.5, layer.isMirrored ? 1 : 0] };
}

export interface YAxisAssignment {
  axes: YAxis[];
  /** For each layer, its index into axes. */
  axisIndexes: number[];
}

export function assignYAxes(model: SeriesPlotModel, formatter: AxisFormatter): YAxisAssignment {
  const { layers, scales } = model;
  if (layers.some(layer => layer.isMirrored)) {
    return {
      axes: layers.map(layer => buildHalfAxis(model, layer, formatter)),
      axisIndexes: layers.map((_, index) => index),
    };
  }
  const maxTickCount = scales.length === MAX_LABELLED_AXIS_COUNT ? SHARED_TICK_COUNT : undefined;
  const axes = scales.map((quantity, index): YAxis => {
    const axis = buildYAxis(computeScaleExtent(model, index), quantity, formatter, maxTickCount);
    if (scales.length > MAX_LABELLED_AXIS_COUNT) {
      return { ...axis, labels: [] };
    }
    return index < scales.length - 1 ? { ...axis, side: 'left' } : axis;
  });
  return { axes, axisIndexes: layers.map(layer => layer.scaleIndex) };
}
