import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MetricSummary } from '../../../analytics/metricSummary';
import { AppText } from '../../../components/AppText';
import { IconLabel } from '../../../components/IconLabel';
import { MetricBadge } from '../../../components/MetricBadge';
import { GoalStatusLabel } from '../../../components/metrics/GoalStatusLabel';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Metric } from '../../../models/metric';
import { useStyles } from '../styles/CardHeading.styles';

interface CardHeadingProps {
  metric: Metric;
  summary: MetricSummary;
}

export function CardHeading({ metric, summary }: CardHeadingProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatEntryCount, formatPeriodCount } = useFormatter();
  const { entryCount, currentStreak, streakPeriod, goalProgress } = summary;
  const isExceeded = goalProgress?.status === 'exceeded';
  const streakLength = formatPeriodCount(currentStreak, streakPeriod);
  return (
    <View style={styles.heading}>
      <MetricBadge metric={metric} />
      <View style={styles.titles}>
        <View style={styles.nameRow}>
          <AppText weight="semibold" numberOfLines={2} style={styles.name}>
            {metric.name}
          </AppText>
          {goalProgress?.isSatisfied && <GoalStatusLabel metric={metric} progress={goalProgress} />}
        </View>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {formatEntryCount(entryCount)}
          </AppText>
          {isExceeded && <GoalStatusLabel metric={metric} progress={goalProgress} />}
          {!isExceeded && currentStreak > 0 && (
            <IconLabel
              icon="fire"
              color="streak"
              aria-label={t('metrics.streak', { length: streakLength })}
            >
              {streakLength}
            </IconLabel>
          )}
        </View>
      </View>
    </View>
  );
}
