import { countDays } from '../../../analytics/day';
import type { Statistics } from '../../../analytics/statistics';
import type { metricDetail } from '../../../i18n/en/metricDetail';
import { formatInterval } from '../../../i18n/formatDuration';
import type { Formatter } from '../../../i18n/formatter';
import { i18n } from '../../../i18n/i18n';
import { roundAverage, type ValueParts } from '../../../i18n/valueFormatter';
import type { Measurement } from '../../../models/measurement';
import { SECONDS_PER_MINUTE } from '../../../utils/time';

/** A statistic as user text. */
export interface StatisticItem {
  label: string;
  /** Undefined when there is too little data. */
  value?: ValueParts;
  explanation: string;
  isActiveStreak?: boolean;
}

export interface StatisticsSource {
  statistics: Statistics;
  measurement: Measurement;
  formatter: Formatter;
}

function buildItem<Value>(
  name: keyof typeof metricDetail.statistics,
  value: Value | undefined,
  formatParts: (value: Value) => ValueParts,
): StatisticItem {
  return {
    label: i18n.t(`metricDetail.statistics.${name}.label`),
    value: value === undefined ? undefined : formatParts(value),
    explanation: i18n.t(`metricDetail.statistics.${name}.explanation`),
  };
}

function buildFrequencyItem({ statistics, formatter }: StatisticsSource): StatisticItem {
  const { frequency, entryCount, trackedDayCount } = statistics;
  return {
    label: i18n.t('metricDetail.frequency.label'),
    value: frequency && {
      figure: formatter.formatNumber(roundAverage(frequency.entryCount)),
      unit: i18n.t(`common.perPeriod.${frequency.period}`),
    },
    explanation: i18n.t('metricDetail.frequency.explanation', {
      entries: formatter.formatEntryCount(entryCount),
      trackedDays: formatter.formatPeriodCount(trackedDayCount, 'day'),
    }),
  };
}

function buildProbabilityItem(source: StatisticsSource): StatisticItem {
  const { probabilityPercent: percent, activeDayCount, range } = source.statistics;
  const { formatNumber, formatPercent, formatPeriodCount } = source.formatter;
  const explanationKey = source.measurement.kind === 'boolean' ? 'yesExplanation' : 'explanation';
  return {
    label: i18n.t('metricDetail.probability.label'),
    value: percent === undefined ? undefined : { figure: formatPercent(percent) },
    explanation: i18n.t(`metricDetail.probability.${explanationKey}`, {
      activeDays: formatNumber(activeDayCount),
      days: formatPeriodCount(countDays(range), 'day'),
    }),
  };
}

function buildActiveDaysItem(source: StatisticsSource): StatisticItem {
  const { statistics, measurement, formatter } = source;
  return buildItem(
    measurement.kind === 'boolean' ? 'yesDays' : 'activeDays',
    statistics.activeDayCount,
    dayCount => ({ figure: formatter.formatNumber(dayCount) }),
  );
}

function listIntervalItems(statistics: Statistics, secondsSinceLast?: number): StatisticItem[] {
  const formatParts = (seconds: number) => ({ figure: formatInterval(seconds) });
  return [
    // The clock updates once a minute, so a number of seconds would be out of date.
    buildItem('timeSinceLast', secondsSinceLast, seconds =>
      seconds < SECONDS_PER_MINUTE
        ? { figure: i18n.t('metricDetail.justNow') }
        : formatParts(seconds),
    ),
    buildItem('intervalAverage', statistics.intervalAverageSeconds, formatParts),
    buildItem('intervalMinimum', statistics.intervalMinSeconds, formatParts),
    buildItem('intervalMaximum', statistics.intervalMaxSeconds, formatParts),
  ];
}

/** Lists the statistics of a measurement's values. */
export function listValueItems(source: StatisticsSource): StatisticItem[] {
  const { statistics, measurement, formatter } = source;
  const { entryCount, valueSum = 0, valueAverage, valueMin, valueMax } = statistics;
  const formatAmount = (amount: number) => formatter.formatAmountParts(amount, measurement);
  const formatValue = (value: number) => formatter.formatValueParts(value, measurement);
  const totalItem = buildItem('total', valueSum, formatAmount);

  switch (measurement.kind) {
    case 'event':
      return [totalItem];
    case 'boolean':
      return [
        buildItem('yesRate', valueAverage, rate => ({
          figure: formatter.formatPercent(rate * 100),
        })),
        buildItem('yesCount', valueSum, formatAmount),
        buildItem('noCount', entryCount - valueSum, formatAmount),
      ];
    default:
      return [
        ...(measurement.aggregate === 'sum' ? [totalItem] : []),
        buildItem('average', valueAverage, average =>
          formatAmount(roundAverage(average, measurement.unit)),
        ),
        buildItem('minimum', valueMin, formatValue),
        buildItem('maximum', valueMax, formatValue),
      ];
  }
}

/** Lists the six statistics of a metric's first measurement. */
export function listMainItems(
  source: StatisticsSource,
  secondsSinceLast?: number,
): StatisticItem[] {
  const { kind, aggregate } = source.measurement;
  const rateItems = [buildFrequencyItem(source), buildProbabilityItem(source)];
  if (kind === 'event') {
    return [...rateItems, ...listIntervalItems(source.statistics, secondsSinceLast)];
  }
  if (kind === 'boolean' || aggregate === 'avg') {
    return [...rateItems, buildActiveDaysItem(source), ...listValueItems(source)];
  }
  return [...rateItems, ...listValueItems(source)];
}
