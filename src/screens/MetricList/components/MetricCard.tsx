import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import type { Metric } from '../../../models/metric';
import { useStyles } from '../styles/MetricCard.styles';
import { useMetricCardViewModel } from '../viewmodel/useMetricCardViewModel';
import { CardGoalProgress } from './CardGoalProgress';
import { CardHeading } from './CardHeading';
import { CardValue } from './CardValue';
import { Sparkline } from './Sparkline';

interface MetricCardProps {
  metric: Metric;
  onOpenMenu(metric: Metric): void;
}

export const MetricCard = memo(function MetricCardContent({ metric, onOpenMenu }: MetricCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { summary, timerStart, openDetail, openEntryEditor, logQuickEntry } =
    useMetricCardViewModel(metric);
  if (!summary) {
    return null;
  }

  const openMenu = () => onOpenMenu(metric);
  // The two buttons are siblings, because screen readers cannot reach a nested button.
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityActions={[{ name: 'options', label: t('metricList.options') }]}
        onAccessibilityAction={openMenu}
        onLongPress={openMenu}
        onPress={openDetail}
        style={styles.content}
      >
        <CardHeading metric={metric} summary={summary} />
        <View style={styles.valueRow}>
          <CardValue metric={metric} lastEntry={summary.lastEntry} timerStart={timerStart} />
          <Sparkline metric={metric} values={summary.sparklineValues} />
        </View>
        {summary.goalProgress && (
          <CardGoalProgress metric={metric} progress={summary.goalProgress} />
        )}
      </Touchable>
      <IconButton
        isFilled
        icon={timerStart ? 'timer-outline' : 'plus'}
        label={t(timerStart ? 'metricList.openTimer' : 'metricList.addEntry', {
          name: metric.name,
        })}
        accessibilityActions={[{ name: 'quickLog', label: t('metricList.quickLog') }]}
        onAccessibilityAction={logQuickEntry}
        onLongPress={logQuickEntry}
        onPress={openEntryEditor}
        style={styles.addButton}
      />
    </Card>
  );
});
