import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import uniqWith from 'lodash/uniqWith';
import { listWeekdays } from '../../analytics/day';
import type { Formatter } from '../../i18n/formatter';
import { MAX_REMINDER_INTERVAL_DAYS } from '../../models/limits';
import type { Reminder } from '../../models/metric';
import { DAYS_PER_WEEK } from '../../utils/time';

export const REPEAT_MODES = ['weekdays', 'interval'] as const;

const SUGGESTED_TIMES = [
  '20:00',
  '09:00',
  '13:00',
  '17:00',
  '11:00',
  '15:00',
  '22:00',
  '07:00',
  '19:00',
  '12:00',
];
const DEFAULT_INTERVAL_DAYS = 7;

export interface ReminderDraft {
  time: string;
  repeatMode: (typeof REPEAT_MODES)[number];
  weekdays: number[];
  intervalText: string;
}

export function createDraft({ time, weekdays, intervalDays }: Reminder): ReminderDraft {
  return {
    time,
    repeatMode: intervalDays ? 'interval' : 'weekdays',
    weekdays: weekdays?.length ? weekdays : listWeekdays(0),
    intervalText: String(intervalDays ?? DEFAULT_INTERVAL_DAYS),
  };
}

/** Returns a daily reminder at a time that is not in reminders. */
export function suggestReminder(reminders: Reminder[]): Reminder {
  const unusedTime = SUGGESTED_TIMES.find(time =>
    reminders.every(reminder => reminder.time !== time),
  );
  return { time: unusedTime ?? SUGGESTED_TIMES[0] };
}

/** Returns undefined when the field of the draft's repeatMode is invalid. */
export function parseDraft(
  { time, repeatMode, weekdays, intervalText }: ReminderDraft,
  { parseNumberInput }: Formatter,
): Reminder | undefined {
  if (repeatMode === 'interval') {
    const intervalDays = parseNumberInput(intervalText).value ?? 0;
    const isValid =
      Number.isInteger(intervalDays) &&
      intervalDays >= 1 &&
      intervalDays <= MAX_REMINDER_INTERVAL_DAYS;
    return isValid ? { time, intervalDays } : undefined;
  }
  if (weekdays.length === 0) {
    return undefined;
  }
  return weekdays.length === DAYS_PER_WEEK ? { time } : { time, weekdays };
}

/** Returns the reminders sorted by time, without duplicates. */
export function insertReminder(reminders: Reminder[], reminder: Reminder): Reminder[] {
  return sortBy(uniqWith([...reminders, reminder], isEqual), 'time');
}
