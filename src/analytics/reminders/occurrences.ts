import { findLowerBound } from '../../models/entryList';
import { MAX_DURATION_SECONDS } from '../../models/limits';
import { getMeasurement } from '../../models/measurement';
import type { Metric, Reminder } from '../../models/metric';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../utils/time';
import { getEntryDay, getTimestampDay } from '../calendar';
import { getWeekday, type DayIndex } from '../day';
import { computeGoalProgress } from '../goals';
import { getEntryOverview, type MetricHistory } from '../history';
import { getTimeOnDate, parseClockTime } from './clockTime';

/** An entry answers the reminders that are due within this time after it. */
const ANSWER_WINDOW_MS = MS_PER_HOUR;

export interface ReminderOccurrence {
  metric: Metric;
  /** Milliseconds since the epoch. */
  fireAt: number;
  /** Defined for a reminder with intervalDays when the metric has an entry. */
  daysSinceLastEntry?: number;
}

export type OccurrenceSequence = Generator<ReminderOccurrence, never>;

function findLastEntryDay(history: MetricHistory): DayIndex | undefined {
  const { lastEntry } = getEntryOverview(history);
  return lastEntry && getEntryDay(history.calendar, lastEntry, history.metric.dayAttribution);
}

/** Returns today, or the first day that a met goal does not cover. */
function findFirstUnmetDay(history: MetricHistory, lastEntryDay: DayIndex | undefined): DayIndex {
  const { today } = history.calendar;
  const progress = computeGoalProgress(history);
  if (progress?.status !== 'met') {
    return today;
  }
  if (getMeasurement(history.metric).aggregate === 'sum') {
    return progress.periodRange.lastDay + 1;
  }
  // An average can still fall below the goal, so it covers only a day that has an entry.
  return lastEntryDay === today ? today + 1 : today;
}

/** Returns the time spans, ending after now, in which an entry answers a reminder. */
function listAnsweredSpans({ entries }: MetricHistory, now: number) {
  const earliestStart = new Date(now - ANSWER_WINDOW_MS - MAX_DURATION_SECONDS * MS_PER_SECOND);
  const earliestEnd = new Date(now - ANSWER_WINDOW_MS).toISOString();
  return entries
    .slice(findLowerBound(entries, earliestStart.toISOString()))
    .filter(({ timestamp, endTimestamp = timestamp }) => endTimestamp > earliestEnd)
    .map(({ timestamp, endTimestamp = timestamp }) => ({
      startTime: Date.parse(timestamp),
      endTime: Date.parse(endTimestamp) + ANSWER_WINDOW_MS,
    }));
}

/**
 * Returns one infinite sequence for each reminder of the metric: its unanswered occurrences after
 * now, in time order, on the assumption that no further entry is logged.
 */
export function createOccurrenceSequences(
  history: MetricHistory,
  now: number,
): OccurrenceSequence[] {
  const { metric, calendar } = history;
  if (!metric.reminders?.length || metric.archived) {
    return [];
  }
  const lastEntryDay = findLastEntryDay(history);
  const intervalStartDay = lastEntryDay ?? getTimestampDay(calendar, metric.createdAt);
  const firstUnmetDay = findFirstUnmetDay(history, lastEntryDay);
  const answeredSpans = listAnsweredSpans(history, now);

  function* generateOccurrences({ time, weekdays, intervalDays }: Reminder): OccurrenceSequence {
    // A time before dayStartHour falls on the date after the day that it belongs to.
    const [hour] = parseClockTime(time);
    const dateOffset = hour < calendar.dayStartHour ? 1 : 0;
    const dueDay = intervalDays ? intervalStartDay + intervalDays : calendar.today;

    for (let day = Math.max(dueDay, firstUnmetDay); ; day++) {
      const date = day + dateOffset;
      if (weekdays?.length && !weekdays.includes(getWeekday(date))) {
        continue;
      }
      const fireAt = getTimeOnDate(date, time);
      const isAnswered = answeredSpans.some(
        ({ startTime, endTime }) => fireAt >= startTime && fireAt <= endTime,
      );
      if (fireAt > now && !isAnswered) {
        yield intervalDays && lastEntryDay !== undefined
          ? { metric, fireAt, daysSinceLastEntry: day - lastEntryDay }
          : { metric, fireAt };
      }
    }
  }

  return metric.reminders.map(generateOccurrences);
}
