import { useMemo } from 'react';
import type { DayIndex } from '../../../analytics/day';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  buildGoalHint,
  buildLastEntryHint,
  buildSavedValueHint,
  type ValueHint,
} from '../services/valueHint';
import type { EntryForm } from './useEntryForm';
import type { EntrySource } from './useEntrySource';

export function useValueHint(
  { fields, errors }: EntryForm,
  { history, entry }: EntrySource,
  entryDay: DayIndex,
): ValueHint {
  const formatter = useFormatter();
  const historyWithoutEntry = useMemo(
    () =>
      entry ? { ...history, entries: history.entries.filter(other => other !== entry) } : history,
    [history, entry],
  );
  const value = history.metric.kind === 'event' ? 1 : fields.value1;
  const validValue = errors.value1 ? undefined : value;
  const goalHint = buildGoalHint(historyWithoutEntry, entryDay, validValue, formatter);
  return (
    goalHint ??
    (entry
      ? buildSavedValueHint(entry, history.metric, formatter)
      : buildLastEntryHint(history, formatter))
  );
}
