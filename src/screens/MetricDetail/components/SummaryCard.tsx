import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { MetricHistory } from '../../../analytics/history';
import { Card } from '../../../components/Card';
import { MetricBadge } from '../../../components/MetricBadge';
import { Typography } from '../../../components/Typography';
import { useStyles } from '../styles/SummaryCard.styles';
import { useSummaryViewModel } from '../viewmodel/useSummaryViewModel';
import { GoalSummary } from './GoalSummary';
import { LongestRuns } from './LongestRuns';
import { StatisticGrid } from './StatisticGrid';
import { StatisticSheet } from './StatisticSheet';

export function SummaryCard({ history }: { history: MetricHistory }) {
  const styles = useStyles();
  const { metric } = history;
  const { headline, goalProgress, streaks, streakItems, streakSheet } =
    useSummaryViewModel(history);
  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        <MetricBadge metric={metric} />
        <View accessible style={styles.texts}>
          <View style={styles.value}>
            <Typography
              variant="title"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.valuePart}
            >
              {headline.figure}
            </Typography>
            {headline.unit !== undefined && (
              <Typography variant="inlineUnit" color="textSecondary" style={styles.valuePart}>
                {headline.unit}
              </Typography>
            )}
          </View>
          {headline.caption !== undefined && (
            <Typography variant="caption" color="textSecondary">
              {headline.caption}
            </Typography>
          )}
        </View>
      </View>
      {goalProgress && <GoalSummary metric={metric} progress={goalProgress} />}
      <Divider bold />
      <StatisticGrid items={streakItems} onSelect={streakSheet.open} />
      <StatisticSheet sheet={streakSheet}>
        <LongestRuns streaks={streaks} tint={metric.colour} />
      </StatisticSheet>
    </Card>
  );
}
