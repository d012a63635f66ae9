import { mean, sum } from 'd3-array';
import type { DaySection } from '../../analytics/timeline/daySections';
import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';
import { roundAverage } from '../../i18n/valueFormatter';
import { getEntryValue, getMeasurement } from '../../models/measurement';

/**
 * Returns the total or average of a day's entries, or their count when they belong to several
 * metrics. Returns undefined below two entries, where it would repeat the only row.
 */
export function formatDayTotal({ entries }: DaySection, formatter: Formatter): string | undefined {
  if (entries.length < 2) {
    return undefined;
  }
  const { metric } = entries[0];
  if (entries.some(other => other.metric !== metric)) {
    return formatter.formatEntryCount(entries.length);
  }
  const measurement = getMeasurement(metric);
  const values = entries.map(({ entry }) => getEntryValue(entry, measurement));
  if (measurement.aggregate === 'sum') {
    return formatter.formatAmount(sum(values), measurement);
  }
  const average = roundAverage(mean(values) ?? 0, measurement.unit);
  return i18n.t('entries.dayAverage', { amount: formatter.formatAmount(average, measurement) });
}
