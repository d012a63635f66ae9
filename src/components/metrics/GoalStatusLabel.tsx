import { useTranslation } from 'react-i18next';
import type { GoalProgress } from '../../analytics/goals';
import { useFormatter } from '../../hooks/useFormatter';
import { getMeasurement, isCountKind } from '../../models/measurement';
import type { Metric } from '../../models/metric';
import { IconLabel } from '../IconLabel';

interface GoalStatusLabelProps {
  metric: Metric;
  progress: GoalProgress;
}

/** Shows "Done", "On track" or the overrun, and nothing while the goal is pending. */
export function GoalStatusLabel({ metric, progress: { status, overrun } }: GoalStatusLabelProps) {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatter();
  if (status === 'pending') {
    return null;
  }
  if (status === 'exceeded') {
    return (
      <IconLabel icon="arrow-up" color="error">
        {isCountKind(metric.kind)
          ? t('metrics.countOverrun', { amount: formatNumber(overrun) })
          : t('metrics.overrun', { amount: formatAmount(overrun, getMeasurement(metric)) })}
      </IconLabel>
    );
  }
  return (
    <IconLabel icon="check-circle" color="success" variant="controlSmall">
      {t(`metrics.goalStatus.${status}`)}
    </IconLabel>
  );
}
