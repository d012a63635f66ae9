import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { JournalProps } from '../viewmodel/useJournalViewModel';

export function EmptyJournal({ viewModel }: JournalProps) {
  const { t } = useTranslation();
  const { metrics, filterMetric, selection, addEntryToDay } = viewModel;
  if (metrics.length === 0) {
    return (
      <EmptyState
        icon="notebook-outline"
        title={t('journal.noMetrics.title')}
        message={t('journal.noMetrics.message')}
      >
        <Button icon="plus" label={t('metrics.create')} onPress={viewModel.openMetricEditor} />
        <Button
          variant="secondary"
          label={t('metrics.browsePresets')}
          onPress={viewModel.openPresetGallery}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="notebook-outline"
      title={t('entries.emptyTitle')}
      message={t('journal.noEntries')}
    >
      {addEntryToDay && (
        <Button
          icon="plus"
          label={t('entries.add')}
          onPress={() => addEntryToDay(selection.selectedDay)}
        />
      )}
      {filterMetric && (
        <Button
          variant="secondary"
          label={t('journal.showAllMetrics')}
          onPress={viewModel.clearFilter}
        />
      )}
    </EmptyState>
  );
}
