import type { CombineOperation } from '../../models/chartConfig';
import type { Metric } from '../../models/metric';

const PARAM_VALUE_METRIC_COUNT = 2;

export type UnavailableReason =
  | { cause: 'kindMismatch' | 'unitMismatch'; firstMetric: Metric; otherMetric: Metric }
  | { cause: 'tooManyMetrics' };

/** Metrics with equal unit keys can be added, and share an axis. */
export function getUnitKey({ kind, unit = '' }: Metric): string {
  return `${kind}:${unit.trim().toLowerCase()}`;
}

function findMismatch([firstMetric, ...otherMetrics]: Metric[]): UnavailableReason | undefined {
  const otherMetric = otherMetrics.find(metric => getUnitKey(metric) !== getUnitKey(firstMetric));
  if (!otherMetric) {
    return undefined;
  }
  const cause = otherMetric.kind === firstMetric.kind ? 'unitMismatch' : 'kindMismatch';
  return { cause, firstMetric, otherMetric };
}

/** Returns undefined when operation accepts metrics. */
export function findUnavailableReason(
  operation: CombineOperation,
  metrics: Metric[],
): UnavailableReason | undefined {
  switch (operation) {
    case 'overlay':
      return undefined;
    case 'sum':
    case 'difference':
      return findMismatch(metrics);
    case 'paramValue':
      return metrics.length > PARAM_VALUE_METRIC_COUNT ? { cause: 'tooManyMetrics' } : undefined;
  }
}
