import { useMemo } from 'react';
import { includeDay } from '../../../analytics/timeline/daySections';
import { TimelineList } from '../../../components/entries/TimelineList';
import { useCalendar } from '../../../hooks/useCalendar';
import { useTimeline } from '../../../hooks/useTimeline';
import type { JournalProps } from '../viewmodel/useJournalViewModel';
import { TodayButton } from './TodayButton';

/** Lists the entries from the anchor day backwards. */
export function DayList({ viewModel }: JournalProps) {
  const { today } = useCalendar();
  const { anchorDay, selectToday, setVisibleDay } = viewModel.selection;
  const timeline = useTimeline(viewModel.histories, anchorDay);
  // The first day has a section even without entries, because its header holds the add button.
  const sections = useMemo(
    () => includeDay(timeline.sections, anchorDay ?? today),
    [timeline.sections, anchorDay, today],
  );
  return (
    <TimelineList
      showsMetric
      sections={sections}
      header={anchorDay === undefined ? undefined : <TodayButton onPress={selectToday} />}
      onEndReached={timeline.loadOlderEntries}
      onAddEntry={viewModel.addEntryToDay}
      onVisibleDayChange={setVisibleDay}
    />
  );
}
