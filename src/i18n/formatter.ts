import type { DeviceLocale } from '../device/DeviceServices';
import { MAX_ENTRY_COUNT, MAX_METRIC_COUNT } from '../models/limits';
import { isCategory, type Period } from '../models/metric';
import type { EditRefusal } from '../store/thunks/editResult';
import { createDateFormatter } from './dateFormatter';
import { i18n } from './i18n';
import { createNumberFormatter } from './numberFormatter';
import { createValueFormatter } from './valueFormatter';

export function createFormatter(locale: DeviceLocale) {
  const numberFormatter = createNumberFormatter(locale);
  const { formatNumber, getCountOptions } = numberFormatter;
  return {
    locale,
    ...numberFormatter,
    ...createDateFormatter(locale),
    ...createValueFormatter(numberFormatter),
    formatEntryCount: (count: number) => i18n.t('common.entryCount', getCountOptions(count)),
    formatMetricCount: (count: number) => i18n.t('common.metricCount', getCountOptions(count)),
    formatPeriodCount: (count: number, period: Period) =>
      i18n.t(`common.periodCount.${period}`, getCountOptions(count)),
    formatRefusal: (refusal: EditRefusal) =>
      i18n.t(`common.refusal.${refusal}`, {
        metricLimit: formatNumber(MAX_METRIC_COUNT),
        entryLimit: formatNumber(MAX_ENTRY_COUNT),
      }),
    formatCategory: (category: string) =>
      isCategory(category) ? i18n.t(`common.category.${category}`) : category,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
