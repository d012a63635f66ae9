import type { Entry } from '../../models/entry';
import { getMeasurement } from '../../models/measurement';
import type { Metric } from '../../models/metric';
import { computeTrend, type ScatterPoint } from '../regression';
import type { Series } from '../series';
import type { ScatterPlotModel } from './plotModel';
import { getQuantity } from './quantity';

/** x is value1 and y is value2. */
export interface EntryPair extends ScatterPoint {
  entry: Entry;
}

export interface ScatterData {
  type: 'scatter';
  plot: ScatterPlotModel<EntryPair>;
}

/** series: the ungrouped value 1. Entries without value2 are omitted. */
export function computeScatter(series: Series, metric: Metric): ScatterData {
  const points: EntryPair[] = [];
  series.points.forEach(({ value, entry }) => {
    if (entry?.value2 !== undefined) {
      points.push({ x: value, y: entry.value2, entry });
    }
  });
  return {
    type: 'scatter',
    plot: {
      points,
      trend: computeTrend(points),
      xQuantity: getQuantity(getMeasurement(metric, 1)),
      yQuantity: getQuantity(getMeasurement(metric, 2)),
    },
  };
}
