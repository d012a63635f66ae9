import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DaySheet } from '../../../components/entries/DaySheet';
import { useCalendar } from '../../../hooks/useCalendar';
import { useFormatter } from '../../../hooks/useFormatter';
import type { JournalProps } from '../viewmodel/useJournalViewModel';
import { MetricSheet } from './MetricSheet';

export function JournalSheets({ viewModel }: JournalProps) {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { formatRelativeDay } = useFormatter();
  const { filterSheet, addSheet } = viewModel;
  const addDay = addSheet.value ?? today;

  function applyFilter(metricId: string | undefined) {
    filterSheet.close();
    viewModel.setFilterMetricId(metricId);
  }

  return (
    <>
      <MetricSheet
        sheet={filterSheet}
        title={t('journal.filter')}
        metrics={viewModel.metrics}
        selectedMetric={viewModel.filterMetric}
        footer={
          <Button
            variant="secondary"
            label={t('journal.showAllMetrics')}
            onPress={() => applyFilter(undefined)}
          />
        }
        onSelect={({ id }) => applyFilter(id)}
      />
      <MetricSheet
        sheet={addSheet}
        title={t('journal.addTitle', { day: formatRelativeDay(addDay, today) })}
        metrics={viewModel.loggableMetrics}
        footer={<Button variant="secondary" label={t('common.cancel')} onPress={addSheet.close} />}
        onSelect={({ id }) => addSheet.closeAndRun(() => viewModel.addEntry(id, addDay))}
      />
      <DaySheet
        showsMetric
        sheet={viewModel.daySheet}
        histories={viewModel.histories}
        onAddEntry={viewModel.addEntryToDay}
      />
    </>
  );
}
