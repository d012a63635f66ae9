import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { JournalProps } from '../viewmodel/useJournalViewModel';

export function NoSearchResults({ viewModel, query }: JournalProps & { query: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('journal.noMatch.title')}
      message={t('journal.noMatch.message', { query })}
    >
      {viewModel.filterMetric && (
        <Button
          variant="secondary"
          label={t('journal.showAllMetrics')}
          onPress={viewModel.clearFilter}
        />
      )}
    </EmptyState>
  );
}
