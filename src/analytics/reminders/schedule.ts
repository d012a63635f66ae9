import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { MetricHistory } from '../history';
import { createOccurrenceSequences, type ReminderOccurrence } from './occurrences';

/** iOS discards pending notifications beyond this count. */
const MAX_PENDING_NOTIFICATION_COUNT = 64;

/** Two reminders of one metric that coincide have the same id, and fire once. */
export function getOccurrenceId({ metric, fireAt }: ReminderOccurrence): string {
  return `${metric.id}@${fireAt}`;
}

/**
 * Returns the occurrences to schedule, in time order. The limited count goes first to the next
 * occurrence of each metric, then to that of each reminder, then to the earliest of the rest.
 */
export function computeReminderSchedule(
  histories: MetricHistory[],
  now: number,
): ReminderOccurrence[] {
  const queues = histories
    .flatMap(history => createOccurrenceSequences(history, now))
    .map(sequence => ({ sequence, head: sequence.next().value }));
  const nextOfEachReminder = sortBy(
    queues.map(queue => queue.head),
    'fireAt',
  );
  const nextOfEachMetric = uniqBy(nextOfEachReminder, occurrence => occurrence.metric.id);

  const earliestById = new Map<string, ReminderOccurrence>();
  while (queues.length > 0 && earliestById.size < MAX_PENDING_NOTIFICATION_COUNT) {
    const queue = queues.reduce((earliest, candidate) =>
      candidate.head.fireAt < earliest.head.fireAt ? candidate : earliest,
    );
    earliestById.set(getOccurrenceId(queue.head), queue.head);
    queue.head = queue.sequence.next().value;
  }

  const byPriority = [...nextOfEachMetric, ...nextOfEachReminder, ...earliestById.values()];
  const schedule = uniqBy(byPriority, getOccurrenceId).slice(0, MAX_PENDING_NOTIFICATION_COUNT);
  return sortBy(schedule, 'fireAt');
}
