import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Logo } from '../../../components/Logo';
import type { MetricListProps } from '../viewmodel/useMetricListViewModel';

const LOGO_SIZE = 112;

export function EmptyMetricList({ viewModel }: MetricListProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<Logo size={LOGO_SIZE} />}
      title={t('metricList.empty.title')}
      message={t('metricList.empty.message')}
    >
      <Button
        icon="plus"
        label={t('metrics.create')}
        onPress={() => viewModel.openMetricEditor()}
      />
      <Button
        variant="secondary"
        label={t('metrics.browsePresets')}
        onPress={viewModel.openPresetGallery}
      />
      {viewModel.hasArchivedMetrics ? (
        <Button
          variant="text"
          label={t('metricList.archived.title')}
          onPress={viewModel.openArchivedMetrics}
        />
      ) : (
        <Button
          variant="text"
          label={t('metricList.empty.restore')}
          onPress={viewModel.openAccount}
        />
      )}
    </EmptyState>
  );
}
