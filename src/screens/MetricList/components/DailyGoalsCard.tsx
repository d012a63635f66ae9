import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconLabel } from '../../../components/IconLabel';
import { useStyles } from '../styles/DailyGoalsCard.styles';
import { useDailyGoals } from '../viewmodel/useDailyGoals';

const MAX_LISTED_NAME_COUNT = 2;
const MAX_SEGMENT_COUNT = 20;

export function DailyGoalsCard() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { goalCount, metCount, pendingNames } = useDailyGoals();
  if (goalCount === 0) {
    return null;
  }

  const segmentCount = Math.min(goalCount, MAX_SEGMENT_COUNT);
  const filledCount = Math.floor((metCount * segmentCount) / goalCount);
  const names =
    pendingNames.length > MAX_LISTED_NAME_COUNT
      ? String(pendingNames.length)
      : pendingNames.join(', ');
  return (
    <Card accessible style={styles.card}>
      <View style={styles.titleRow}>
        <AppText weight="semibold">
          {t('metricList.goalsMet', { metCount, count: goalCount })}
        </AppText>
        {pendingNames.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t('metricList.goalsToGo', { names })}
          </AppText>
        )}
        {metCount === goalCount && (
          <IconLabel icon="check-circle" color="success">
            {t('metricList.allGoalsMet')}
          </IconLabel>
        )}
      </View>
      <View style={styles.segments}>
        {range(segmentCount).map(index => (
          <View key={index} style={[styles.segment, index < filledCount && styles.filledSegment]} />
        ))}
      </View>
    </Card>
  );
}
