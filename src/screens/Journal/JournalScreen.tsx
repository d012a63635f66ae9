import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import { DayList } from './components/DayList';
import { EmptyJournal } from './components/EmptyJournal';
import { HeaderActions } from './components/HeaderActions';
import { JournalControls } from './components/JournalControls';
import { JournalSheets } from './components/JournalSheets';
import { MonthView } from './components/MonthView';
import { SearchResults } from './components/SearchResults';
import { useJournalViewModel } from './viewmodel/useJournalViewModel';

export function JournalScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const viewModel = useJournalViewModel();
  const { selection, search, filterMetric } = viewModel;
  const hasMetrics = viewModel.metrics.length > 0;

  // A new key restarts a list at its first row and drops the entries that it has loaded.
  function renderList() {
    if (search.result) {
      const key = `${filterMetric?.id}:${search.result.query}`;
      return <SearchResults key={key} viewModel={viewModel} result={search.result} />;
    }
    if (viewModel.isMonthView) {
      return <MonthView viewModel={viewModel} />;
    }
    const key = `${filterMetric?.id}:${selection.anchorKey}`;
    return viewModel.hasEntries && <DayList key={key} viewModel={viewModel} />;
  }

  const list = hasMetrics && renderList();
  return (
    <>
      <Screen
        type="tab"
        title={t('app.tabs.Journal')}
        overline={
          search.result
            ? t('common.range.long.all')
            : formatDay(selection.selectedDay, 'longMonthYear')
        }
        isScrollable={!list}
        actions={hasMetrics && <HeaderActions viewModel={viewModel} />}
        pinnedContent={hasMetrics && <JournalControls viewModel={viewModel} />}
      >
        {list || <EmptyJournal viewModel={viewModel} />}
      </Screen>
      <JournalSheets viewModel={viewModel} />
    </>
  );
}
