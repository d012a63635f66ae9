import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { getMeasurement } from '../../../models/measurement';
import { getGoal, type Metric } from '../../../models/metric';

export function FirstEntryCard({ metric }: { metric: Metric }) {
  const { t } = useTranslation();
  const hasTotalLimit =
    getGoal(metric)?.direction === 'atMost' && getMeasurement(metric).aggregate === 'sum';
  return (
    <Card>
      <EmptyState
        icon="chart-timeline-variant"
        title={t('entries.emptyTitle')}
        message={t(hasTotalLimit ? 'metricDetail.emptyLimitMessage' : 'metricDetail.emptyMessage')}
      />
    </Card>
  );
}
