import xor from 'lodash/xor';
import { View } from 'react-native';
import { listWeekdays } from '../analytics/day';
import { useCalendar } from '../hooks/useCalendar';
import { useFormatter } from '../hooks/useFormatter';
import { AppText } from './AppText';
import { useStyles } from './styles/WeekdaySelector.styles';
import { Touchable } from './Touchable';

interface WeekdaySelectorProps {
  /** 0 (Sunday) to 6, ascending. */
  weekdays: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdaySelector({ weekdays, onChange }: WeekdaySelectorProps) {
  const styles = useStyles();
  const { weekStart } = useCalendar();
  const { formatWeekday } = useFormatter();
  return (
    <View style={styles.row}>
      {listWeekdays(weekStart).map(weekday => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'long')}
            aria-checked={isSelected}
            onPress={() => onChange(xor(weekdays, [weekday]).sort())}
            style={styles.touchTarget}
          >
            <View style={[styles.circle, isSelected && styles.selected]}>
              <AppText
                variant="controlSmall"
                color={isSelected ? 'primary' : 'textSecondary'}
                numberOfLines={1}
              >
                {formatWeekday(weekday, 'short')}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
