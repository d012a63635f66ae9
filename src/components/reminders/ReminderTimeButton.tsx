import { useTranslation } from 'react-i18next';
import { parseDateKey } from '../../analytics/day';
import { getClockTime, getTimeOnDate, parseClockTime } from '../../analytics/reminders/clockTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useSheet } from '../../hooks/useSheet';
import { AppText } from '../AppText';
import { DateTimePickerSheet, type DateTimeRequest } from '../DateTimePickerSheet';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './styles/ReminderTimeButton.styles';

/** A date without a daylight saving transition, so that every time of day exists on it. */
const PICKER_DATE = parseDateKey('2026-01-01');

interface ReminderTimeButtonProps {
  /** HH:mm. */
  time: string;
  onChange(time: string): void;
}

export function ReminderTimeButton({ time, onChange }: ReminderTimeButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pickerSheet = useSheet<DateTimeRequest>();
  const timeText = useFormatter().formatClockTime(...parseClockTime(time));

  function showPicker() {
    pickerSheet.open({
      mode: 'time',
      title: t('reminders.time'),
      value: new Date(getTimeOnDate(PICKER_DATE, time)),
      onConfirm: date => onChange(getClockTime(date)),
    });
  }

  return (
    <>
      <Touchable
        aria-label={t('reminders.changeTimeLabel', { time: timeText })}
        onPress={showPicker}
        style={styles.button}
      >
        <Icon name="clock-outline" />
        <AppText variant="title" style={styles.time}>
          {timeText}
        </AppText>
        <AppText variant="control" weight="semibold" color="primary">
          {t('reminders.changeTime')}
        </AppText>
      </Touchable>
      <DateTimePickerSheet sheet={pickerSheet} />
    </>
  );
}
