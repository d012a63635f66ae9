import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { createCalendar, type Calendar } from '../../analytics/calendar';
import type { MetricHistory } from '../../analytics/history';
import { computeMetricSummary } from '../../analytics/metricSummary';
import { selectLocale, selectNow } from '../slices/deviceSlice';
import { selectSettings } from '../slices/settingsSlice';
import { selectEntries } from './entrySelectors';
import { selectMetric } from './metricSelectors';

function isSameCalendar(first: Calendar, second: Calendar): boolean {
  return (
    first.today === second.today &&
    first.weekStart === second.weekStart &&
    first.dayStartHour === second.dayStartHour &&
    first.timeZone === second.timeZone
  );
}

/** Returns the same object until the day, a calendar setting or the time zone changes. */
export const selectCalendar = createSelector(
  [selectNow, selectSettings, selectLocale],
  (now, settings, locale) => createCalendar(now, settings, locale.timeZone),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isSameCalendar } },
);

/** The input of the analytics functions. Returns undefined for a deleted metric. */
export const selectMetricHistory = createSelector(
  [selectMetric, selectEntries, selectCalendar],
  (metric, entries, calendar): MetricHistory | undefined => metric && { metric, entries, calendar },
);

export const selectMetricSummary = createSelector(
  [selectMetricHistory],
  history => history && computeMetricSummary(history),
);
