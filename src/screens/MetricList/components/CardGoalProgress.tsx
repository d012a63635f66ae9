import { View } from 'react-native';
import type { GoalProgress } from '../../../analytics/goals';
import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import { joinValueParts } from '../../../i18n/valueFormatter';
import { getMeasurement } from '../../../models/measurement';
import type { Metric } from '../../../models/metric';
import { useStyles } from '../styles/CardGoalProgress.styles';

interface CardGoalProgressProps {
  metric: Metric;
  progress: GoalProgress;
}

/** Renders only while a total is accumulating toward a positive goal or limit. */
export function CardGoalProgress({ metric, progress }: CardGoalProgressProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatGoal, formatProgressParts } = useFormatter();
  const { goal, status, fraction, value = 0 } = progress;
  const measurement = getMeasurement(metric);
  if (measurement.aggregate === 'avg' || goal.value <= 0 || status === 'met') {
    return null;
  }
  return (
    <View style={styles.row}>
      <ProgressBar
        label={formatGoal(goal, measurement)}
        fraction={fraction}
        tint={status === 'exceeded' ? colors.error : metric.colour}
        style={styles.bar}
      />
      <AppText variant="caption" color="textSecondary">
        {joinValueParts(formatProgressParts(value, goal, measurement))}
      </AppText>
    </View>
  );
}
