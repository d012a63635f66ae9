import { View } from 'react-native';
import type { GoalProgress } from '../../../analytics/goals';
import { IconLabel } from '../../../components/IconLabel';
import { GoalStatusLabel } from '../../../components/metrics/GoalStatusLabel';
import { ProgressBar } from '../../../components/ProgressBar';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import { getMeasurement } from '../../../models/measurement';
import type { Metric } from '../../../models/metric';
import { useStyles } from '../styles/GoalSummary.styles';

interface GoalSummaryProps {
  metric: Metric;
  progress: GoalProgress;
}

export function GoalSummary({ metric, progress }: GoalSummaryProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { goal, status, fraction } = progress;
  const measurement = getMeasurement(metric);
  const goalText = useFormatter().formatGoal(goal, measurement);
  // An average does not accumulate toward an upper limit, so a bar would misrepresent it.
  const isAverageLimit = measurement.aggregate === 'avg' && goal.direction === 'atMost';
  return (
    <View style={styles.container}>
      {goal.value > 0 && !isAverageLimit && (
        <ProgressBar
          label={goalText}
          fraction={fraction}
          tint={status === 'exceeded' ? colors.error : metric.colour}
        />
      )}
      <View style={styles.labels}>
        <IconLabel icon="flag-outline" color="textSecondary" weight="regular">
          {goalText}
        </IconLabel>
        <GoalStatusLabel metric={metric} progress={progress} />
      </View>
    </View>
  );
}
