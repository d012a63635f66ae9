import { useState } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { useSheet } from '../../hooks/useSheet';
import type { Reminder } from '../../models/metric';
import {
  createDraft,
  insertReminder,
  parseDraft,
  suggestReminder,
  type ReminderDraft,
} from './reminderDraft';

export type ReminderEditor = ReturnType<typeof useReminderEditor>;

export function useReminderEditor(
  reminders: Reminder[],
  onChange: (reminders: Reminder[]) => void,
) {
  const formatter = useFormatter();
  const permission = useReminderPermission();
  const sheet = useSheet<number | undefined>();
  const [draft, setDraft] = useState(() => createDraft(suggestReminder(reminders)));
  const editedIndex = sheet.value;
  const otherReminders = reminders.filter((_, index) => index !== editedIndex);
  const parsedReminder = parseDraft(draft, formatter);

  /** index: that of the reminder to edit; undefined starts a new one. */
  function openSheet(index?: number) {
    setDraft(createDraft(index === undefined ? suggestReminder(reminders) : reminders[index]));
    sheet.open(index);
  }

  function saveReminder() {
    // The button stays pressable while the sheet closes, when editedIndex may be stale.
    if (parsedReminder && sheet.isOpen) {
      onChange(insertReminder(otherReminders, parsedReminder));
      sheet.close();
      permission.requestPermission();
    }
  }

  function removeReminder() {
    if (sheet.isOpen) {
      onChange(otherReminders);
      sheet.close();
    }
  }

  return {
    permission,
    sheet,
    draft,
    isNew: editedIndex === undefined,
    isValid: parsedReminder !== undefined,
    openSheet,
    updateDraft: (changes: Partial<ReminderDraft>) =>
      setDraft(current => ({ ...current, ...changes })),
    saveReminder,
    removeReminder,
  };
}
