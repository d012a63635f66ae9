import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listWeekdays, type DayIndex } from '../../../analytics/day';
import { getPeriodRange } from '../../../analytics/periods';
import type { DayActivity } from '../../../analytics/timeline/activity';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useCalendar } from '../../../hooks/useCalendar';
import { useFormatter } from '../../../hooks/useFormatter';
import { DAYS_PER_WEEK } from '../../../utils/time';
import { useStyles } from '../styles/Calendar.styles';
import { DayCell } from './DayCell';
import { SwipeableCard } from './SwipeableCard';

const MONTHS_PER_YEAR = 12;

interface MonthCalendarProps {
  /** Every day of the month. */
  days: DayActivity[];
  selectedDay: DayIndex;
  isCurrentMonth: boolean;
  onSelectDay(day: DayIndex): void;
  onShiftMonth(monthCount: number): void;
}

export function MonthCalendar({
  days,
  selectedDay,
  isCurrentMonth,
  onSelectDay,
  onShiftMonth,
}: MonthCalendarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { formatDay, formatWeekday } = useFormatter();
  const weeks = groups(days, ({ day }) => getPeriodRange(calendar, 'week', day).firstDay);

  function renderWeek([firstDay, weekDays]: [DayIndex, DayActivity[]]) {
    const leadingCellCount = weekDays[0].day - firstDay;
    return (
      <View key={firstDay} style={styles.week}>
        <View style={{ flex: leadingCellCount }} />
        {weekDays.map(activity => (
          <DayCell
            key={activity.day}
            activity={activity}
            isSelected={activity.day === selectedDay}
            onPress={() => onSelectDay(activity.day)}
          />
        ))}
        <View style={{ flex: DAYS_PER_WEEK - leadingCellCount - weekDays.length }} />
      </View>
    );
  }

  return (
    <SwipeableCard onSwipe={onShiftMonth}>
      <View style={styles.navigation}>
        <IconButton
          icon="chevron-double-left"
          color="textSecondary"
          label={t('journal.previous.year')}
          onPress={() => onShiftMonth(-MONTHS_PER_YEAR)}
        />
        <IconButton
          icon="chevron-left"
          label={t('journal.previous.month')}
          onPress={() => onShiftMonth(-1)}
        />
        <AppText
          role="heading"
          aria-live="polite"
          weight="semibold"
          align="center"
          style={styles.label}
        >
          {formatDay(selectedDay, 'monthYear')}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('journal.next.month')}
          disabled={isCurrentMonth}
          onPress={() => onShiftMonth(1)}
        />
        <IconButton
          icon="chevron-double-right"
          color="textSecondary"
          label={t('journal.next.year')}
          disabled={isCurrentMonth}
          onPress={() => onShiftMonth(MONTHS_PER_YEAR)}
        />
      </View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {listWeekdays(calendar.weekStart).map(weekday => (
          <AppText
            key={weekday}
            variant="controlSmall"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            style={styles.label}
          >
            {formatWeekday(weekday, 'short')}
          </AppText>
        ))}
      </View>
      {weeks.map(renderWeek)}
    </SwipeableCard>
  );
}
