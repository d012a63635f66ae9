import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import type { JournalProps } from '../viewmodel/useJournalViewModel';

export function HeaderActions({ viewModel }: JournalProps) {
  const { t } = useTranslation();
  const { search, filterMetric, filterSheet, isMonthView, toggleMonthView } = viewModel;
  return (
    <>
      <IconButton
        icon="filter-variant"
        label={t('journal.filter')}
        color={filterMetric ? 'primary' : 'text'}
        onPress={() => filterSheet.open()}
      />
      <IconButton
        icon={search.isOpen ? 'close' : 'magnify'}
        label={t(search.isOpen ? 'journal.closeSearch' : 'journal.search')}
        onPress={search.toggleSearch}
      />
      {!search.isOpen && (
        <IconButton
          icon={isMonthView ? 'format-list-bulleted' : 'calendar-month-outline'}
          label={t(isMonthView ? 'journal.showList' : 'journal.showMonth')}
          onPress={toggleMonthView}
        />
      )}
    </>
  );
}
