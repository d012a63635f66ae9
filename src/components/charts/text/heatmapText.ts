import { OUTLINE_SHADE, type HeatmapData } from '../../../analytics/charts/heatmap';
import type { DayIndex } from '../../../analytics/day';
import { i18n } from '../../../i18n/i18n';
import type { ValueParts } from '../../../i18n/valueFormatter';
import { getMeasurement } from '../../../models/measurement';
import type { ChartContext, ChartText, Readout } from './chartContext';
import { formatPointValue } from './pointText';
import { formatSummary } from './summaryText';

export function isBooleanChart({ metric, options }: ChartContext): boolean {
  return getMeasurement(metric, options.valueField).kind === 'boolean';
}

export function buildHeatmapText(context: ChartContext, data: HeatmapData): ChartText<DayIndex> {
  const { formatter, calendar } = context;
  const isBoolean = isBooleanChart(context);

  function formatDayValue(day: DayIndex): ValueParts {
    const point = data.cells.get(day)?.point;
    if (!point) {
      return { figure: i18n.t('common.noValue') };
    }
    return isBoolean && (point.entryCount === 1 || point.value === 0)
      ? formatter.formatValueParts(point.value, { kind: 'boolean' })
      : formatPointValue(context, point, data.quantity);
  }

  function formatReadout(day: DayIndex): Readout {
    return {
      title: formatter.formatRelativeDay(day, calendar.today),
      headline: formatDayValue(day),
    };
  }

  const cells = Array.from(data.cells.values());
  const points = cells.map(cell => cell.point);
  const count = cells.filter(cell => cell.shade !== OUTLINE_SHADE).length;
  return {
    headline: {
      figure: formatter.formatNumber(count),
      unit: i18n.t(`charts.headline.${isBoolean ? 'yesDays' : 'activeDays'}`, { count }),
    },
    summary: formatSummary(context, points, point => formatReadout(point.key)),
    formatReadout,
  };
}
