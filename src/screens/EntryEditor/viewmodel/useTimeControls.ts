import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getLocalDay, toLocalDate, type DayIndex } from '../../../analytics/day';
import type { DateTimeRequest } from '../../../components/DateTimePickerSheet';
import { useCalendar } from '../../../hooks/useCalendar';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSheet } from '../../../hooks/useSheet';
import { buildRangeChanges } from '../services/entryDraft';
import { getTimeDay, replaceClock, replaceDay } from '../services/entryTime';
import {
  replaceRangeClock,
  replaceRangeDay,
  type RangeBound,
  type TimeRange,
} from '../services/timeRange';
import type { EntryForm } from './useEntryForm';

export interface PickerButton {
  text: string;
  accessibilityLabel: string;
  showPicker(): void;
}

export interface TimeControl {
  dateButton: PickerButton;
  timeButton: PickerButton;
  /** Names the calendar date when dayStartHour makes it differ from the day on dateButton. */
  dayStartHint?: string;
}

interface TimeControlOptions {
  time: number;
  dateTitle: string;
  timeTitle: string;
  onDayChange(day: DayIndex): void;
  onClockChange(clock: Date): void;
}

export function useTimeControls({ draft, durationMode, updateDraft }: EntryForm) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { formatDay, formatHour, formatRelativeDay, formatTime } = useFormatter();
  const pickerSheet = useSheet<DateTimeRequest>();

  function createButton(text: string, request: DateTimeRequest): PickerButton {
    return {
      text,
      accessibilityLabel: t('entryEditor.qualifiedLabel', { name: request.title, detail: text }),
      showPicker() {
        Keyboard.dismiss();
        pickerSheet.open(request);
      },
    };
  }

  function createControl({ time, ...options }: TimeControlOptions): TimeControl {
    const day = getTimeDay(calendar, time);
    const date = getLocalDay(new Date(time));
    return {
      dateButton: createButton(formatRelativeDay(day, calendar.today), {
        mode: 'date',
        title: options.dateTitle,
        value: toLocalDate(day),
        maximumDate: toLocalDate(calendar.today),
        onConfirm: value => options.onDayChange(getLocalDay(value)),
      }),
      timeButton: createButton(formatTime(time), {
        mode: 'time',
        title: options.timeTitle,
        value: new Date(time),
        onConfirm: options.onClockChange,
      }),
      dayStartHint:
        date === day
          ? undefined
          : t('entryEditor.beforeDayStart', {
              dayStart: formatHour(calendar.dayStartHour),
              time: formatTime(time),
              date: formatDay(date, 'weekdayDayMonth'),
            }),
    };
  }

  function createBoundControl(range: TimeRange, bound: RangeBound): TimeControl {
    const setRange = (updatedRange: TimeRange) => updateDraft(buildRangeChanges(updatedRange));
    return createControl({
      time: range[bound],
      dateTitle: t(`entryEditor.${bound}.date`),
      timeTitle: t(`entryEditor.${bound}.time`),
      onDayChange: day => setRange(replaceRangeDay(calendar, range, bound, day)),
      onClockChange: clock =>
        setRange(replaceRangeClock(calendar, range, bound, clock, Date.now())),
    });
  }

  function createTimeControl(): TimeControl {
    const setTime = (time: number) => updateDraft({ time, range: undefined });
    return createControl({
      time: draft.time,
      dateTitle: t(durationMode ? 'entryEditor.end.date' : 'entryEditor.date'),
      timeTitle: t(durationMode ? 'entryEditor.end.time' : 'entryEditor.time'),
      onDayChange: day => setTime(replaceDay(calendar, draft.time, day)),
      onClockChange: clock => setTime(replaceClock(calendar, draft.time, clock, Date.now())),
    });
  }

  return { pickerSheet, createTimeControl, createBoundControl };
}
