import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';

export function FirstEntryCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        icon="chart-timeline-variant"
        title={t('entries.emptyTitle')}
        message={t('metricDetail.emptyMessage')}
      />
    </Card>
  );
}
