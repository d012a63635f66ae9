import { extent, mean, pairs, sum } from 'd3-array';
import type { DateRange } from '../models/dateRange';
import { getMeasurement, type Measurement, type ValueField } from '../models/measurement';
import { PERIODS, type Period } from '../models/metric';
import { DAYS_PER_WEEK, MS_PER_SECOND } from '../utils/time';
import { countDays, type DayRange } from './day';
import { findTrackingStartDay, type MetricHistory } from './history';
import { resolveRange } from './ranges';
import { filterSamples, type Sample } from './samples';

export interface Frequency {
  entryCount: number;
  period: Period;
}

/** A statistic is undefined when the range holds too little data for it. */
export interface Statistics {
  range: DayRange;
  entryCount: number;
  /** The days of range since tracking started. */
  trackedDayCount: number;
  entriesPerDay?: number;
  /** entriesPerDay in the shortest period that has at least one entry on average. */
  frequency?: Frequency;
  /** The days with an entry; for a boolean, the days with a true value. */
  activeDayCount: number;
  probabilityPercent?: number;
  valueAverage?: number;
  valueMin?: number;
  valueMax?: number;
  /** Defined only when the measurement's aggregate is 'sum'. */
  valueSum?: number;
  intervalAverageSeconds?: number;
  intervalMinSeconds?: number;
  intervalMaxSeconds?: number;
}

const DAYS_PER_PERIOD = { day: 1, week: DAYS_PER_WEEK, month: 30 };

function computeFrequencyStatistics(entryCount: number, trackedDayCount: number) {
  if (trackedDayCount === 0) {
    return {};
  }
  const scaleEntryCount = (period: Period) =>
    (entryCount * DAYS_PER_PERIOD[period]) / trackedDayCount;
  const period = PERIODS.find(candidate => scaleEntryCount(candidate) >= 1) ?? 'month';
  return {
    entriesPerDay: scaleEntryCount('day'),
    frequency: { entryCount: scaleEntryCount(period), period },
  };
}

function computeProbabilityStatistics(samples: Sample[], { kind }: Measurement, dayCount: number) {
  const activeSamples = kind === 'boolean' ? samples.filter(({ value }) => value === 1) : samples;
  const activeDayCount = new Set(activeSamples.map(sample => sample.day)).size;
  return {
    activeDayCount,
    probabilityPercent: dayCount > 0 ? (activeDayCount * 100) / dayCount : undefined,
  };
}

function computeValueStatistics(samples: Sample[], { aggregate }: Measurement) {
  const values = samples.map(sample => sample.value);
  const [valueMin, valueMax] = extent(values);
  const valueSum = aggregate === 'sum' ? sum(values) : undefined;
  return { valueAverage: mean(values), valueMin, valueMax, valueSum };
}

function computeIntervalStatistics(samples: Sample[]) {
  const times = samples.map(sample => Date.parse(sample.entry.timestamp));
  const intervals = pairs(times, (previous, next) => (next - previous) / MS_PER_SECOND);
  const [intervalMinSeconds, intervalMaxSeconds] = extent(intervals);
  return { intervalAverageSeconds: mean(intervals), intervalMinSeconds, intervalMaxSeconds };
}

/** With valueField 2, every statistic covers only the entries that have a value2. */
export function computeStatistics(
  history: MetricHistory,
  dateRange: DateRange,
  valueField: ValueField = 1,
): Statistics {
  const measurement = getMeasurement(history.metric, valueField);
  const range = resolveRange(history, dateRange);
  const samples = filterSamples(history, { range, valueField });
  const firstTrackedDay = Math.max(range.firstDay, findTrackingStartDay(history));
  const trackedDayCount = countDays({ firstDay: firstTrackedDay, lastDay: range.lastDay });
  return {
    range,
    entryCount: samples.length,
    trackedDayCount,
    ...computeFrequencyStatistics(samples.length, trackedDayCount),
    ...computeProbabilityStatistics(samples, measurement, countDays(range)),
    ...computeValueStatistics(samples, measurement),
    ...computeIntervalStatistics(samples),
  };
}
