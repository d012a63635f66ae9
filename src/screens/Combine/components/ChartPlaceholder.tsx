import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import type { Metric } from '../../../models/metric';

/** Replaces the chart while fewer than two metrics are selected. */
export function ChartPlaceholder({ selectedMetric }: { selectedMetric?: Metric }) {
  const { t } = useTranslation();
  const state = selectedMetric ? 'oneSelected' : 'noneSelected';
  return (
    <Card>
      <EmptyState
        icon="chart-multiple"
        title={t(`combine.${state}.title`)}
        message={t(`combine.${state}.message`, { name: selectedMetric?.name })}
      />
    </Card>
  );
}
