import type { DayIndex } from '../../../analytics/day';
import type { MetricHistory } from '../../../analytics/history';
import type { NumberFormatter } from '../../../i18n/numberFormatter';
import {
  EMPTY_VALUE_TEXT,
  formatDurationText,
  formatValueText,
  type ValueText,
} from '../../../i18n/valueText';
import type { Entry } from '../../../models/entry';
import type { Metric } from '../../../models/metric';
import { replaceDay } from './entryTime';
import { getEntryRange, getRangeSeconds, type TimeRange } from './timeRange';

export const DURATION_MODES = ['range', 'length', 'timer'] as const;
export type DurationMode = (typeof DURATION_MODES)[number];

export type ValueKey = 'value1' | 'value2';

export interface EntryDraft extends Record<ValueKey, ValueText> {
  /** The entry's time, or the end of a duration that is typed as a length. */
  time: number;
  /** A duration's start and end. Editing value1 or time clears it. */
  range?: TimeRange;
  /** True once Stop has set range. The stored timer remains until the draft is saved or discarded. */
  isTimerStopped: boolean;
  note: string;
}

/** Returns the changes that set range together with the length and end that it implies. */
export function buildRangeChanges(range: TimeRange): Pick<EntryDraft, 'range' | 'time' | 'value1'> {
  return { range, time: range.end, value1: formatDurationText(getRangeSeconds(range)) };
}

export function createNewEntryDraft(
  { metric, calendar }: MetricHistory,
  now: number,
  day?: DayIndex,
): EntryDraft {
  return {
    value1: { ...EMPTY_VALUE_TEXT, number: metric.kind === 'boolean' ? '1' : '' },
    value2: EMPTY_VALUE_TEXT,
    time: day === undefined ? now : replaceDay(calendar, now, day),
    range: undefined,
    isTimerStopped: false,
    note: '',
  };
}

export function createSavedEntryDraft(
  entry: Entry,
  metric: Metric,
  formatter: NumberFormatter,
): EntryDraft {
  return {
    value1: formatValueText(entry.value1, metric.kind, formatter),
    value2: formatValueText(entry.value2, metric.value2Kind, formatter),
    time: Date.parse(entry.timestamp),
    range: undefined,
    isTimerStopped: false,
    note: entry.note ?? '',
    ...(metric.kind === 'duration' && buildRangeChanges(getEntryRange(entry))),
  };
}
