import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import { EmptyJournal } from './components/EmptyJournal';
import { HeaderActions } from './components/HeaderActions';
import { JournalControls } from './components/JournalControls';
import { JournalList } from './components/JournalList';
import { JournalSheets } from './components/JournalSheets';
import { MonthView } from './components/MonthView';
import { useJournalViewModel } from './viewmodel/useJournalViewModel';

export function JournalScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const viewModel = useJournalViewModel();
  const { selection, search, isMonthView, hasEntries } = viewModel;
  const hasMetrics = viewModel.metrics.length > 0;
  const showsMonth = hasMetrics && isMonthView && !search.result;
  const showsList = hasEntries && !showsMonth;
  const isEmpty = !showsMonth && !showsList;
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
        isScrollable={isEmpty}
        actions={hasMetrics && <HeaderActions viewModel={viewModel} />}
        pinnedContent={hasMetrics && <JournalControls viewModel={viewModel} />}
      >
        {showsMonth && <MonthView viewModel={viewModel} />}
        {showsList && <JournalList viewModel={viewModel} />}
        {isEmpty && <EmptyJournal viewModel={viewModel} />}
      </Screen>
      <JournalSheets viewModel={viewModel} />
    </>
  );
}
