import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../styles/Calendar.styles';
import { useActivity } from '../viewmodel/useActivity';
import type { JournalProps } from '../viewmodel/useJournalViewModel';
import { DayCell } from './DayCell';
import { SwipeableCard } from './SwipeableCard';

export function WeekStrip({ viewModel }: JournalProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { selectedDay, selectDay, shiftWeek } = viewModel.selection;
  const { byDay } = useActivity(viewModel.histories, 'week', selectedDay);
  const accessibilityActions = [
    { name: 'previousWeek', label: t('journal.previous.week') },
    { name: 'nextWeek', label: t('journal.next.week') },
  ];
  return (
    <SwipeableCard onSwipe={shiftWeek}>
      <View style={styles.week}>
        {byDay.map(activity => (
          <DayCell
            key={activity.day}
            showsWeekday
            activity={activity}
            isSelected={activity.day === selectedDay}
            accessibilityActions={accessibilityActions}
            onAccessibilityAction={({ nativeEvent }) =>
              shiftWeek(nativeEvent.actionName === 'nextWeek' ? 1 : -1)
            }
            onPress={() => selectDay(activity.day)}
          />
        ))}
      </View>
    </SwipeableCard>
  );
}
