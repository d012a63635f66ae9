import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { Metric } from '../../../models/metric';

interface CombineEmptyStateProps {
  onlyMetric?: Metric;
  onCreateMetric(): void;
  onBrowsePresets(): void;
}

export function CombineEmptyState({
  onlyMetric,
  onCreateMetric,
  onBrowsePresets,
}: CombineEmptyStateProps) {
  const { t } = useTranslation();
  const message = onlyMetric
    ? t('combine.empty.oneMetric', { name: onlyMetric.name })
    : t('combine.empty.noMetrics');
  return (
    <EmptyState icon="chart-multiple" title={t('combine.empty.title')} message={message}>
      <Button icon="plus" label={t('metrics.create')} onPress={onCreateMetric} />
      <Button variant="secondary" label={t('metrics.browsePresets')} onPress={onBrowsePresets} />
    </EmptyState>
  );
}
