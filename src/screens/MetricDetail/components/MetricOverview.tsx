import { memo, useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayIndex } from '../../../analytics/day';
import type { MetricHistory } from '../../../analytics/history';
import { MetricChartList } from '../../../components/charts/MetricChartList';
import { HelperText } from '../../../components/HelperText';
import { useStyles } from '../styles/MetricOverview.styles';
import { FirstEntryCard } from './FirstEntryCard';
import { StatisticsCard } from './StatisticsCard';
import { SummaryCard } from './SummaryCard';

interface MetricOverviewProps {
  history: MetricHistory;
  onOpenDay(day: DayIndex): void;
  onChartsRendered(): void;
}

/** Everything above the timeline. It is memoized so that loading older entries skips the charts. */
export const MetricOverview = memo(function MetricOverviewContent({
  history,
  onOpenDay,
  onChartsRendered,
}: MetricOverviewProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { metric, entries } = history;
  // The charts render in the background, after the cards above them are visible.
  const showsCharts = useDeferredValue(true, false);
  // After an edit, the statistics also update in the background: they can read every entry.
  const deferredHistory = useDeferredValue(history);

  useEffect(() => {
    if (showsCharts) {
      onChartsRendered();
    }
  }, [showsCharts, onChartsRendered]);

  return (
    <View style={styles.container}>
      {metric.archived && <HelperText text={t('metricDetail.archivedNotice')} />}
      <SummaryCard history={history} onOpenDay={onOpenDay} />
      {entries.length === 0 && <FirstEntryCard metric={metric} />}
      <StatisticsCard history={deferredHistory} />
      {showsCharts && <MetricChartList metricId={metric.id} onOpenDay={onOpenDay} />}
    </View>
  );
});
