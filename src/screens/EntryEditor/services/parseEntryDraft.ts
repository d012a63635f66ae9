import clamp from 'lodash/clamp';
import type { NumberFormatter, NumberInput } from '../../../i18n/numberFormatter';
import { parseValueText } from '../../../i18n/valueText';
import type { Entry } from '../../../models/entry';
import { MAX_DURATION_SECONDS } from '../../../models/limits';
import type { Metric } from '../../../models/metric';
import type { EntryFields } from '../../../store/thunks/entryThunks';
import { createSavedEntryDraft, type EntryDraft, type ValueKey } from './entryDraft';
import { toTimestamp } from './entryTime';
import { createRangeFromLength, type TimeRange } from './timeRange';

export interface ParsedEntry {
  fields: EntryFields;
  /** Defined for a duration that has a range or a length. */
  range?: TimeRange;
  /** User text for each value whose text is not a number. */
  parseErrors: Partial<Record<ValueKey, string>>;
}

function resolveRange(draft: EntryDraft, seconds: number | undefined): TimeRange | undefined {
  if (draft.range || seconds === undefined) {
    return draft.range;
  }
  // An unbounded length could put the start outside the range of Date. The schema refuses value1.
  return createRangeFromLength(clamp(seconds, 1, MAX_DURATION_SECONDS), draft.time);
}

export function parseEntryDraft(
  draft: EntryDraft,
  { kind, value2Kind }: Metric,
  formatter: NumberFormatter,
): ParsedEntry {
  const input1: NumberInput = kind === 'event' ? {} : parseValueText(draft.value1, kind, formatter);
  const input2: NumberInput = value2Kind ? parseValueText(draft.value2, value2Kind, formatter) : {};
  const range = kind === 'duration' ? resolveRange(draft, input1.value) : undefined;
  return {
    fields: {
      timestamp: toTimestamp(range?.start ?? draft.time),
      endTimestamp: range && toTimestamp(range.end),
      value1: input1.value,
      value2: input2.value,
      note: draft.note.trim() || undefined,
    },
    range,
    parseErrors: { value1: input1.error, value2: input2.error },
  };
}

/**
 * Restores the stored value of each field that was not edited. The form cannot represent every
 * valid record: it rounds durations to seconds and gives each an endTimestamp.
 */
export function keepUneditedFields(
  fields: EntryFields,
  entry: Entry,
  metric: Metric,
  formatter: NumberFormatter,
): EntryFields {
  const initialDraft = createSavedEntryDraft(entry, metric, formatter);
  const initialFields = parseEntryDraft(initialDraft, metric, formatter).fields;

  function resolveField<Key extends keyof EntryFields>(key: Key): EntryFields[Key] {
    return fields[key] === initialFields[key] ? entry[key] : fields[key];
  }

  return {
    timestamp: resolveField('timestamp'),
    endTimestamp: resolveField('endTimestamp'),
    value1: resolveField('value1'),
    value2: resolveField('value2'),
    note: resolveField('note'),
  };
}
