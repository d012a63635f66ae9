import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { DayIndex } from '../../analytics/day';
import type { MetricHistory } from '../../analytics/history';
import { listDaySections } from '../../analytics/timeline/daySections';
import { useEntryNavigation } from '../../hooks/useEntryNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import type { Sheet } from '../../hooks/useSheet';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { EntryRow } from './EntryRow';
import { formatDayTotal } from './formatDayTotal';
import { RowFrame } from './RowFrame';
import { useStyles } from './styles/DaySheet.styles';
import { getItemKey, listEntryItems } from './timelineItems';

interface DaySheetProps {
  sheet: Sheet<DayIndex>;
  histories: MetricHistory[];
  showsMetric?: boolean;
  /** Runs after the sheet is hidden. Without it the sheet has no add button. */
  onAddEntry?(day: DayIndex): void;
}

/** Lists the entries of the day passed to sheet.open(). */
export function DaySheet({ sheet, histories, showsMetric, onAddEntry }: DaySheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { editEntry } = useEntryNavigation();
  const day = sheet.value;
  if (day === undefined) {
    return null;
  }

  const [section = { day, entries: [] }] = listDaySections(histories, {
    firstDay: day,
    lastDay: day,
  });
  const subtitle =
    section.entries.length === 0 ? t('entries.emptyDay') : formatDayTotal(section, formatter);
  return (
    <BottomSheet
      sheet={sheet}
      title={formatter.formatDay(day, 'weekdayDayMonthYear')}
      isScrollable={false}
      footer={
        onAddEntry && (
          <Button
            icon="plus"
            label={t('entries.addToThisDay')}
            onPress={() => sheet.closeAndRun(() => onAddEntry(day))}
          />
        )
      }
    >
      {subtitle !== undefined && (
        <AppText color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </AppText>
      )}
      <FlatList
        data={listEntryItems(section)}
        keyExtractor={getItemKey}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        renderItem={({ item: { entry, metric, isFirst, isLast } }) => (
          <RowFrame isFirst={isFirst} isLast={isLast}>
            <EntryRow
              entry={entry}
              metric={metric}
              showsMetric={showsMetric}
              onPress={() => sheet.closeAndRun(() => editEntry(entry))}
            />
          </RowFrame>
        )}
      />
    </BottomSheet>
  );
}
