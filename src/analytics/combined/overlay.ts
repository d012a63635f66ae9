import uniq from 'lodash/uniq';
import type { ChartOptions } from '../../models/chartConfig';
import { getMeasurement } from '../../models/measurement';
import type { Metric } from '../../models/metric';
import type { MetricHistory } from '../history';
import { toCustomRange } from '../ranges';
import { computeSeries, type Series } from '../series';
import { getUnitKey } from './availability';
import { resolveCombinedRange } from './combinedRange';

const MAX_AXIS_COUNT = 2;

export interface OverlayLayer {
  metric: Metric;
  series: Series;
  /** Layers with equal scaleIndex share a y-scale. */
  scaleIndex: number;
}

export interface Overlay {
  layers: OverlayLayer[];
  /** False above MAX_AXIS_COUNT units, where each layer is scaled to its own extent. */
  hasValueAxes: boolean;
}

export function computeOverlay(
  histories: MetricHistory[],
  options: Pick<ChartOptions, 'range' | 'grouping'>,
): Overlay {
  const range = toCustomRange(resolveCombinedRange(histories, options.range));
  const unitKeys = uniq(histories.map(({ metric }) => getUnitKey(metric)));
  const hasValueAxes = unitKeys.length <= MAX_AXIS_COUNT;
  const layers = histories.map((history, index) => {
    const { metric } = history;
    const { aggregate } = getMeasurement(metric);
    return {
      metric,
      series: computeSeries(history, { range, grouping: options.grouping, aggregate }),
      scaleIndex: hasValueAxes ? unitKeys.indexOf(getUnitKey(metric)) : index,
    };
  });
  return { layers, hasValueAxes };
}
