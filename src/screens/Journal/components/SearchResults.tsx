import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { TimelineList } from '../../../components/entries/TimelineList';
import { useTimeline } from '../../../hooks/useTimeline';
import type { SearchResult } from '../viewmodel/useJournalSearch';
import type { JournalProps } from '../viewmodel/useJournalViewModel';

export function SearchResults({ viewModel, result }: JournalProps & { result: SearchResult }) {
  const { t } = useTranslation();
  const { sections, loadOlderEntries } = useTimeline(result.histories);
  const emptyState = (
    <EmptyState
      icon="magnify"
      title={t('journal.noMatch.title')}
      message={t('journal.noMatch.message', { query: result.query })}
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
  return (
    <TimelineList
      showsMetric
      searchQuery={result.query}
      sections={sections}
      emptyState={emptyState}
      onEndReached={loadOlderEntries}
    />
  );
}
