import { useTranslation } from 'react-i18next';
import { getTimestampDay } from '../../../analytics/calendar';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSheet } from '../../../hooks/useSheet';
import { useAppDispatch } from '../../../store/hooks';
import { timerStarted, timerStopped } from '../../../store/slices/timersSlice';
import { buildRangeChanges } from '../services/entryDraft';
import { createTimerRange } from '../services/timeRange';
import type { EntryForm } from './useEntryForm';
import type { EntrySource } from './useEntrySource';

type TimerStatus = 'idle' | 'running' | 'stopped';

/** Stop changes only the draft, so the start time survives if the app closes before Save. */
export function useTimer(form: EntryForm, { history, timerStart }: EntrySource) {
  const { metric, calendar } = history;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useDeviceServices();
  const { formatRelativeDay, formatTime } = useFormatter();
  const discardSheet = useSheet();
  const { isTimerStopped } = form.draft;
  const startedStatus: TimerStatus = isTimerStopped ? 'stopped' : 'running';
  const status: TimerStatus = timerStart ? startedStatus : 'idle';

  function toggleTimer() {
    haptics.playFeedback('selection');
    if (!timerStart) {
      dispatch(timerStarted(metric.id));
    } else if (isTimerStopped) {
      const { range, time, value1 } = form.initialDraft;
      form.updateDraft({ range, time, value1, isTimerStopped: false });
    } else {
      const range = createTimerRange(Date.parse(timerStart), Date.now());
      form.updateDraft({ ...buildRangeChanges(range), isTimerStopped: true });
      form.setDurationMode('range');
    }
  }

  function removeTimer() {
    dispatch(timerStopped(metric.id));
  }

  return {
    status,
    timerStart,
    discardSheet,
    statusText: t(`entryEditor.timer.${status}`, {
      day: timerStart && formatRelativeDay(getTimestampDay(calendar, timerStart), calendar.today),
      time: timerStart && formatTime(timerStart),
    }),
    toggleTimer,
    removeTimer,
    removeStoppedTimer() {
      if (isTimerStopped) {
        removeTimer();
      }
    },
  };
}
