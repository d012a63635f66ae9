import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  buildRangeChanges,
  createNewEntryDraft,
  createSavedEntryDraft,
  DURATION_MODES,
  type DurationMode,
  type EntryDraft,
} from '../services/entryDraft';
import { findEntryErrors, type EntryErrors } from '../services/entryErrors';
import { keepUneditedFields, parseEntryDraft } from '../services/parseEntryDraft';
import { hasLongDurations, suggestRange } from '../services/suggestions';
import type { EntrySource } from './useEntrySource';

function supportsTimer({ history, entry, day = history.calendar.today }: EntrySource): boolean {
  return !entry && day === history.calendar.today;
}

function getInitialMode(source: EntrySource): DurationMode | undefined {
  if (source.history.metric.kind !== 'duration') {
    return undefined;
  }
  if (source.timerStart && supportsTimer(source)) {
    return 'timer';
  }
  return source.entry || hasLongDurations(source.history) ? 'range' : 'length';
}

export function useEntryForm(source: EntrySource) {
  const { history, entry, day } = source;
  const { metric } = history;
  const formatter = useFormatter();
  const [openedAt] = useState(Date.now);
  const [initialDraft] = useState(() =>
    entry
      ? createSavedEntryDraft(entry, metric, formatter)
      : createNewEntryDraft(history, openedAt, day),
  );
  const [editedDraft, setEditedDraft] = useState(initialDraft);
  const [hasTimer] = useState(() => supportsTimer(source));
  const [durationMode, setDurationMode] = useState(() => getInitialMode(source));
  const [isSubmitted, setIsSubmitted] = useState(false);

  /** The suggestion is not stored in editedDraft, so it is not a change and leaves Length empty. */
  function completeRange(): EntryDraft {
    const range =
      parseEntryDraft(editedDraft, metric, formatter).range ??
      suggestRange(history, editedDraft.time, openedAt);
    return { ...editedDraft, ...buildRangeChanges(range) };
  }

  const draft = durationMode === 'range' ? completeRange() : editedDraft;
  const parsedEntry = parseEntryDraft(draft, metric, formatter);

  function findErrors(ignoresIncompleteValues: boolean): EntryErrors {
    const { isTimerStopped } = draft;
    return findEntryErrors(parsedEntry, history, { ignoresIncompleteValues, isTimerStopped });
  }

  return {
    draft,
    initialDraft,
    fields: entry
      ? keepUneditedFields(parsedEntry.fields, entry, metric, formatter)
      : parsedEntry.fields,
    errors: findErrors(!isSubmitted),
    hasChanges: !isEqual(editedDraft, initialDraft),
    /** Undefined unless value 1 is a duration. */
    durationMode,
    durationModes: DURATION_MODES.filter(mode => hasTimer || mode !== 'timer'),
    setDurationMode,
    updateDraft(changes: Partial<EntryDraft>) {
      setEditedDraft(previousDraft => ({ ...previousDraft, ...changes }));
      setIsSubmitted(false);
    },
    /** Shows and returns every error. */
    submitForm(): EntryErrors {
      setIsSubmitted(true);
      return findErrors(false);
    },
  };
}

export type EntryForm = ReturnType<typeof useEntryForm>;
