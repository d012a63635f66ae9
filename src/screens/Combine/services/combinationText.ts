import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import {
  findUnavailableReason,
  type UnavailableReason,
} from '../../../analytics/combined/availability';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';
import { COMBINE_OPERATIONS, type CombineOperation } from '../../../models/chartConfig';
import type { Metric } from '../../../models/metric';
import type { Combination } from './combination';

export function formatCombinationTitle(operation: CombineOperation, metrics: Metric[]): string {
  const names = metrics.map(metric => metric.name);
  switch (operation) {
    case 'overlay':
      return i18n.t('combine.overlayTitle', {
        names: names.slice(0, -1).join(', '),
        lastName: names[names.length - 1],
      });
    case 'sum':
      return names.join(' + ');
    case 'difference':
      return names.join(' − ');
    case 'paramValue':
      return i18n.t('charts.title.scatter', { x: names[0], y: names[1] });
  }
}

/** An overlay names its metrics below its figures, so its title says what the figures are. */
export function formatCardTitle(
  { operation, grouping, range }: Combination,
  metrics: Metric[],
  formatter: Formatter,
): string {
  const subject =
    operation === 'overlay'
      ? i18n.t('combine.overlay.title', { period: i18n.t(`common.periodic.${grouping}`) })
      : formatCombinationTitle(operation, metrics);
  return `${subject} · ${formatter.formatRange(range)}`;
}

function formatKindClause({ name, kind }: Metric): string {
  return i18n.t(`combine.unavailable.kind.${kind}`, { name });
}

function formatUnitClause({ name, unit }: Metric): string {
  return unit
    ? i18n.t('combine.unavailable.unit', { name, unit })
    : i18n.t('combine.unavailable.noUnit', { name });
}

function formatUnavailableReason(reason: UnavailableReason): string {
  if (reason.cause === 'tooManyMetrics') {
    return i18n.t('combine.unavailable.tooManyMetrics');
  }
  const formatClause = reason.cause === 'kindMismatch' ? formatKindClause : formatUnitClause;
  return i18n.t('combine.unavailable.mismatch', {
    first: formatClause(reason.firstMetric),
    other: formatClause(reason.otherMetric),
  });
}

/** Operations that are unavailable for the same reason share one text. */
export function formatUnavailableReasons(metrics: Metric[]): string[] {
  const reasons = COMBINE_OPERATIONS.map(operation => findUnavailableReason(operation, metrics));
  return uniq(compact(reasons).map(formatUnavailableReason));
}

/** Returns text such as "Weekly bar chart · 90 days". */
export function formatCombinationOptions(
  { operation, type, grouping, range }: Combination,
  formatter: Formatter,
): string {
  return i18n.t(`combine.saved.options.${operation === 'paramValue' ? operation : type}`, {
    period: i18n.t(`common.periodic.${grouping}`),
    range: formatter.formatRange(range),
  });
}
