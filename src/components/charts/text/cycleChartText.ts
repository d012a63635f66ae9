import inRange from 'lodash/inRange';
import uniq from 'lodash/uniq';
import { isFrequencyType } from '../../../analytics/charts/availability';
import type { CycleChartData } from '../../../analytics/charts/cycleChart';
import { getTrackedRange } from '../../../analytics/charts/trackedSeries';
import { countDays } from '../../../analytics/day';
import type { SeriesPoint } from '../../../analytics/seriesGrouping';
import { i18n } from '../../../i18n/i18n';
import { formatValue2Name } from '../../../i18n/valueFormatter';
import { DAYS_PER_WEEK } from '../../../utils/time';
import type { ChartContext, ChartText, Readout } from './chartContext';
import { formatMeasure } from './chartTitle';
import { formatPointLabel, formatPointValue } from './pointText';
import { appendCaption, formatQuantity } from './quantityText';
import { findPeak, formatSummary } from './summaryText';

/** From this many weeks, one more day raises a weekday's total by at most 5%. */
const EVEN_WEEK_COUNT = 20;

/** Returns the names of the plotted value and the other value. */
function listValueNames({ metric, options }: ChartContext): string[] {
  const names = [metric.name, formatValue2Name(metric)];
  return options.valueField === 1 ? names : names.reverse();
}

/** Returns the names of the series above and below the axis; none without the negative view. */
export function listMirroredLabels(
  context: ChartContext,
  { series, mirroredSeries }: CycleChartData,
): string[] {
  const { options, formatter } = context;
  const rangeText = formatter.formatRange(options.range);
  const length = formatter.formatPeriodCount(countDays(series.range), 'day');
  const isRecentRange = typeof options.range === 'string' && options.range !== 'all';
  const rangeLabel = isRecentRange
    ? i18n.t('charts.legend.currentRange', { range: length })
    : rangeText;
  switch (mirroredSeries?.source) {
    case 'otherMeasurement':
      return listValueNames(context);
    case 'precedingRange':
      return [rangeLabel, i18n.t('charts.legend.precedingRange', { range: length })];
    case 'plottedValues':
      return [rangeLabel, i18n.t('charts.legend.mirrored')];
    default:
      return [];
  }
}

/** Names the weekdays whose totals are higher because the tracked range holds one more of each. */
export function formatUnevenWeekdays(
  { options, formatter }: ChartContext,
  { series }: CycleChartData,
): string | undefined {
  const range = getTrackedRange(series.range, series.trackingStartDay);
  const weekCount = Math.floor(countDays(range) / DAYS_PER_WEEK);
  const extraDayCount = countDays(range) % DAYS_PER_WEEK;
  const plotsWeekdayTotals = options.grouping === 'weekday' && options.aggregate === 'sum';
  if (!plotsWeekdayTotals || extraDayCount === 0 || !inRange(weekCount, 1, EVEN_WEEK_COUNT)) {
    return undefined;
  }
  const days = uniq([range.firstDay, range.firstDay + extraDayCount - 1])
    .map(day => formatter.formatDay(day, 'shortWeekday'))
    .join('–');
  return i18n.t('charts.legend.unevenWeekdays', {
    days,
    count: weekCount + 1,
    otherCount: weekCount,
  });
}

function formatMirroredValue(
  context: ChartContext,
  { mirroredSeries, plot }: CycleChartData,
  { key }: SeriesPoint,
): string | undefined {
  const point = mirroredSeries?.points.find(candidate => candidate.key === key);
  if (!mirroredSeries || !point || mirroredSeries.source === 'plottedValues') {
    return undefined;
  }
  const quantity = mirroredSeries.quantity ?? plot.scales[0];
  return i18n.t(`charts.readout.${mirroredSeries.source}`, {
    amount: formatQuantity(context.formatter, point.value, quantity),
    name: listValueNames(context)[1],
  });
}

export function buildCycleChartText(
  context: ChartContext,
  data: CycleChartData,
): ChartText<SeriesPoint> {
  const { type, grouping, difference } = context.options;
  const { points } = data.plot.layers[0];

  /** selectedPoint can belong to the mirrored series, in a group that has no plotted average. */
  function formatReadout(selectedPoint: SeriesPoint): Readout {
    const point = points.find(({ key }) => key === selectedPoint.key);
    const value = point
      ? formatPointValue(context, point, data.plot.scales[0])
      : { figure: i18n.t('common.noValue') };
    return {
      title: formatPointLabel(context, selectedPoint, grouping),
      headline: appendCaption(value, formatMirroredValue(context, data, selectedPoint)),
    };
  }

  // With only negative totals, the 0 of a group without entries would be the highest.
  const candidates = points.filter(point => point.entryCount > 0 || difference);
  const peak = findPeak(
    candidates,
    isFrequencyType(type)
      ? i18n.t('charts.headline.mostEntries')
      : i18n.t('charts.headline.highest', { measure: formatMeasure(context) }),
  );
  return {
    headline: { figure: formatPointLabel(context, peak.item, grouping), unit: peak.caption },
    summary: formatSummary(context, points, formatReadout),
    formatReadout,
  };
}
