import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';
import { resolveChartOptions } from '../../../analytics/charts/availability';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';
import type { ChartFilters, ChartOptions } from '../../../models/chartConfig';
import { getMeasurement } from '../../../models/measurement';
import type { Metric } from '../../../models/metric';
import { DAYS_PER_WEEK } from '../../../utils/time';
import { FILTER_BOUNDS, toStoredBound, type ChartDraft, type FilterBound } from './chartDraft';

/** User text for each invalid field. */
export type ChartErrors = Partial<Record<FilterBound | 'weekdays', string>>;

export interface ParsedChart {
  /** Without the filters that have an error. */
  options: ChartOptions;
  errors: ChartErrors;
}

export function parseChartDraft(
  metric: Metric,
  { boundsByField, noteContains, weekdays, ...choices }: ChartDraft,
  { parseNumberInput }: Formatter,
): ParsedChart {
  const options = resolveChartOptions(metric, { ...choices, metricId: metric.id, filters: {} });
  const measurement = getMeasurement(metric, options.valueField);
  const filters: ChartFilters = { noteContains: noteContains.trim() || undefined };
  const errors: ChartErrors = {};

  FILTER_BOUNDS.forEach(bound => {
    const { value, error } = parseNumberInput(boundsByField[options.valueField][bound]);
    if (value === undefined) {
      errors[bound] = error;
    } else if (Number.isFinite(toStoredBound(value, measurement))) {
      filters[bound] = toStoredBound(value, measurement);
    } else {
      errors[bound] = i18n.t('chartSettings.filters.tooLarge');
    }
  });
  if (filters.min !== undefined && filters.max !== undefined && filters.min > filters.max) {
    errors.min = i18n.t('chartSettings.filters.minAboveMax');
    filters.min = undefined;
    filters.max = undefined;
  }

  if (weekdays.length === 0) {
    errors.weekdays = i18n.t('chartSettings.filters.noWeekday');
  } else if (weekdays.length < DAYS_PER_WEEK) {
    filters.weekdays = weekdays;
  }

  return {
    options: { ...options, filters: omitBy(filters, isUndefined) },
    errors: omitBy(errors, isUndefined),
  };
}
