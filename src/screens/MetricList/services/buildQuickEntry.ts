import type { Entry } from '../../../models/entry';
import type { MetricKind } from '../../../models/metric';
import type { EntryFields } from '../../../store/thunks/entryThunks';
import { MS_PER_SECOND } from '../../../utils/time';

/** Returns an event, a Yes or the values of lastEntry; undefined when there is no value to repeat. */
export function buildQuickEntry(
  kind: MetricKind,
  lastEntry: Entry | undefined,
  now: number,
): EntryFields | undefined {
  const timestamp = new Date(now).toISOString();
  if (kind === 'event') {
    return { timestamp };
  }
  if (kind === 'boolean') {
    return { timestamp, value1: 1 };
  }
  if (lastEntry?.value1 === undefined) {
    return undefined;
  }
  const { value1, value2 } = lastEntry;
  if (kind === 'duration') {
    const startTimestamp = new Date(now - value1 * MS_PER_SECOND).toISOString();
    return { timestamp: startTimestamp, endTimestamp: timestamp, value1, value2 };
  }
  return { timestamp, value1, value2 };
}
