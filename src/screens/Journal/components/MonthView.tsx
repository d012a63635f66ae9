import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import type { DayIndex } from '../../../analytics/day';
import type { MetricActivity } from '../../../analytics/timeline/activity';
import { AppText } from '../../../components/AppText';
import { RowFrame } from '../../../components/entries/RowFrame';
import { HelperText } from '../../../components/HelperText';
import { ListRow } from '../../../components/ListRow';
import { MetricBadge } from '../../../components/MetricBadge';
import { useCalendar } from '../../../hooks/useCalendar';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStyles } from '../styles/MonthView.styles';
import { useActivity } from '../viewmodel/useActivity';
import type { JournalProps } from '../viewmodel/useJournalViewModel';
import { MonthCalendar } from './MonthCalendar';
import { TodayButton } from './TodayButton';

/** The month calendar above the metrics logged in that month. Pressing a metric filters by it. */
export function MonthView({ viewModel }: JournalProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { formatDay, formatEntryCount, formatPeriodCount } = useFormatter();
  const { selectedDay, selectDay, selectToday, shiftMonth } = viewModel.selection;
  const { byDay, byMetric } = useActivity(viewModel.histories, 'month', selectedDay);
  const isCurrentMonth = byDay.some(({ day }) => day === today);

  function openDay(day: DayIndex) {
    selectDay(day);
    viewModel.daySheet.open(day);
  }

  function renderMetric({ item, index }: ListRenderItemInfo<MetricActivity>) {
    const { metric, days, entryCount } = item;
    return (
      <RowFrame isFirst={index === 0} isLast={index === byMetric.length - 1}>
        <ListRow
          leading={<MetricBadge metric={metric} />}
          title={metric.name}
          subtitle={formatEntryCount(entryCount)}
          value={formatPeriodCount(days.size, 'day')}
          accessibilityHint={t(
            viewModel.filterMetric ? 'journal.showAllMetrics' : 'journal.filter',
          )}
          onPress={() =>
            viewModel.setFilterMetricId(viewModel.filterMetric ? undefined : metric.id)
          }
        />
      </RowFrame>
    );
  }

  const header = (
    <View style={styles.header}>
      <MonthCalendar
        days={byDay}
        selectedDay={selectedDay}
        isCurrentMonth={isCurrentMonth}
        onSelectDay={openDay}
        onShiftMonth={shiftMonth}
      />
      {!isCurrentMonth && <TodayButton onPress={selectToday} />}
      <AppText role="heading" variant="label" color="textSecondary" style={styles.summaryTitle}>
        {t('journal.monthSummary', { month: formatDay(selectedDay, 'longMonthYear') })}
      </AppText>
    </View>
  );

  return (
    <FlatList
      data={byMetric}
      renderItem={renderMetric}
      keyExtractor={({ metric }) => metric.id}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={<HelperText text={t('journal.emptyMonth')} />}
    />
  );
}
