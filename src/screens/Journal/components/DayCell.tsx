import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayActivity } from '../../../analytics/timeline/activity';
import { AppText } from '../../../components/AppText';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { useCalendar } from '../../../hooks/useCalendar';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStyles } from '../styles/DayCell.styles';

const MAX_DOT_COUNT = 4;

interface DayCellProps extends Omit<TouchableProps, 'children'> {
  activity: DayActivity;
  isSelected: boolean;
  showsWeekday?: boolean;
}

/** A date with dots in the colours of the metrics logged on it. */
export function DayCell({ activity, isSelected, showsWeekday, ...touchableProps }: DayCellProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { formatDay, formatMetricCount } = useFormatter();
  const { day, metrics } = activity;
  const highlightColor = isSelected || day === today ? 'primary' : undefined;
  return (
    <Touchable
      aria-label={t('journal.dayLabel', {
        day: formatDay(day, 'longWeekdayDayMonth'),
        metricCount: formatMetricCount(metrics.length),
      })}
      aria-selected={isSelected}
      disabled={day > today}
      style={[styles.cell, isSelected && styles.selected]}
      {...touchableProps}
    >
      {showsWeekday && (
        <AppText variant="controlSmall" color={highlightColor ?? 'textSecondary'} numberOfLines={1}>
          {formatDay(day, 'shortWeekday')}
        </AppText>
      )}
      <AppText variant="control" weight="semibold" color={highlightColor}>
        {formatDay(day, 'day')}
      </AppText>
      <View style={styles.dots}>
        {metrics.slice(0, MAX_DOT_COUNT).map(({ id, colour }) => (
          <View key={id} style={[styles.dot, { backgroundColor: colour }]} />
        ))}
      </View>
    </Touchable>
  );
}
