import { Divider } from 'react-native-paper';
import type { DayIndex } from '../../../analytics/day';
import type { MetricHistory } from '../../../analytics/history';
import { Card } from '../../../components/Card';
import { useStyles } from '../styles/SummaryCard.styles';
import { useSummaryViewModel } from '../viewmodel/useSummaryViewModel';
import { GoalSummary } from './GoalSummary';
import { LongestRuns } from './LongestRuns';
import { StatisticGrid } from './StatisticGrid';
import { StatisticSheet } from './StatisticSheet';
import { SummaryHeadline } from './SummaryHeadline';

interface SummaryCardProps {
  history: MetricHistory;
  onOpenDay(day: DayIndex): void;
}

export function SummaryCard({ history, onOpenDay }: SummaryCardProps) {
  const styles = useStyles();
  const { metric } = history;
  const { headline, lastEntryDay, goalProgress, streaks, streakItems, streakSheet } =
    useSummaryViewModel(history);
  return (
    <Card style={styles.card}>
      <SummaryHeadline
        metric={metric}
        headline={headline}
        onPress={lastEntryDay === undefined ? undefined : () => onOpenDay(lastEntryDay)}
      />
      {goalProgress && <GoalSummary metric={metric} progress={goalProgress} />}
      <Divider bold />
      <StatisticGrid items={streakItems} onSelect={streakSheet.open} />
      <StatisticSheet sheet={streakSheet}>
        <LongestRuns streaks={streaks} tint={metric.colour} />
      </StatisticSheet>
    </Card>
  );
}
