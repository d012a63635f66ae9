import { useEffect, useMemo, useState } from 'react';
import { includeDay } from '../../../analytics/timeline/daySections';
import { TimelineList } from '../../../components/entries/TimelineList';
import { useCalendar } from '../../../hooks/useCalendar';
import { useTimeline } from '../../../hooks/useTimeline';
import type { JournalProps } from '../viewmodel/useJournalViewModel';
import { NoSearchResults } from './NoSearchResults';
import { TodayButton } from './TodayButton';

/** Lists the search results of all time or, without a search, the days up to the anchor day. */
export function JournalList({ viewModel }: JournalProps) {
  const { today } = useCalendar();
  const { selection, filterMetric } = viewModel;
  const searchResult = viewModel.search.result;
  const histories = searchResult?.histories ?? viewModel.histories;
  const lastDay = searchResult ? undefined : selection.anchorDay;
  const resetKey = [filterMetric?.id, selection.anchorKey, searchResult?.query].join();
  const timeline = useTimeline(histories, { lastDay, resetKey });
  // The anchor day has a section even without entries, because its header holds the add button.
  const sections = useMemo(
    () => (searchResult ? timeline.sections : includeDay(timeline.sections, lastDay ?? today)),
    [searchResult, timeline.sections, lastDay, today],
  );

  // The list mounts in a task of its own, after the header and the week strip.
  const [showsList, setShowsList] = useState(false);
  useEffect(() => setShowsList(true), []);
  if (!showsList) {
    return null;
  }

  return (
    <TimelineList
      showsMetric
      searchQuery={searchResult?.query}
      sections={sections}
      resetKey={resetKey}
      header={lastDay === undefined ? undefined : <TodayButton onPress={selection.selectToday} />}
      emptyState={
        searchResult && <NoSearchResults viewModel={viewModel} query={searchResult.query} />
      }
      onEndReached={timeline.loadOlderEntries}
      onAddEntry={searchResult ? undefined : viewModel.addEntryToDay}
      onVisibleDayChange={selection.setVisibleDay}
    />
  );
}
