import pickBy from 'lodash/pickBy';
import { getDayStart } from '../../../analytics/calendar';
import type { MetricHistory } from '../../../analytics/history';
import { i18n } from '../../../i18n/i18n';
import { MIN_ENTRY_YEAR, validateEntry } from '../../../models/entrySchema';
import { MAX_NOTE_LENGTH } from '../../../models/limits';
import type { MetricKind } from '../../../models/metric';
import type { Violation } from '../../../models/validation';
import type { EntryFields } from '../../../store/thunks/entryThunks';
import type { ValueKey } from './entryDraft';
import type { ParsedEntry } from './parseEntryDraft';

/** User text for each invalid field. */
export type EntryErrors = Partial<Record<keyof EntryFields, string>>;

interface ErrorOptions {
  /** Omits the errors that further typing can resolve, as for "", "-" or 0 hours. */
  ignoresIncompleteValues: boolean;
  isTimerStopped: boolean;
}

function isIncomplete(violation: Violation | undefined, kind?: MetricKind): boolean {
  return violation === 'required' || (kind === 'duration' && violation === 'belowMinimum');
}

function describeValueViolation(violation: Violation, kind: MetricKind = 'number'): string {
  if (kind === 'rating' && violation !== 'required') {
    return i18n.t('entryEditor.errors.rating');
  }
  if (kind === 'duration' && violation !== 'required') {
    return violation === 'belowMinimum'
      ? i18n.t('entryEditor.errors.durationTooShort')
      : i18n.t('entryEditor.errors.durationTooLong');
  }
  return i18n.t(`entryEditor.errors.required.${kind === 'event' ? 'number' : kind}`);
}

function describeTimestampViolation(violation: Violation): string {
  return violation === 'belowMinimum'
    ? i18n.t('entryEditor.errors.tooEarly', { year: MIN_ENTRY_YEAR })
    : i18n.t('entryEditor.errors.futureDay');
}

export function findEntryErrors(
  { fields, parseErrors }: ParsedEntry,
  { metric, calendar }: MetricHistory,
  { ignoresIncompleteValues, isTimerStopped }: ErrorOptions,
): EntryErrors {
  const violations = validateEntry(fields, metric, getDayStart(calendar, calendar.today + 1));

  function describeValue(key: ValueKey, kind?: MetricKind): string | undefined {
    const violation = violations[key];
    if (ignoresIncompleteValues && (parseErrors[key] || isIncomplete(violation, kind))) {
      return undefined;
    }
    if (key === 'value1' && isTimerStopped && violation === 'aboveMaximum') {
      return i18n.t('entryEditor.errors.timerTooLong');
    }
    return parseErrors[key] ?? (violation && describeValueViolation(violation, kind));
  }

  return pickBy({
    // An end before the start also leaves value1 without a length; one message covers both.
    value1: violations.endTimestamp ? undefined : describeValue('value1', metric.kind),
    value2: describeValue('value2', metric.value2Kind),
    timestamp: violations.timestamp && describeTimestampViolation(violations.timestamp),
    endTimestamp: violations.endTimestamp && i18n.t('entryEditor.errors.endBeforeStart'),
    note: violations.note && i18n.t('entryEditor.errors.noteTooLong', { limit: MAX_NOTE_LENGTH }),
  });
}
