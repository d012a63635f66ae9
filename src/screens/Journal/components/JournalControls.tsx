import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { SearchField } from '../../../components/SearchField';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import { getMetricIcon } from '../../../models/icons';
import { styles } from '../styles/JournalControls.styles';
import type { JournalProps } from '../viewmodel/useJournalViewModel';
import { WeekStrip } from './WeekStrip';

/** The search field, the active filter and the week strip, which stay above the list. */
export function JournalControls({ viewModel }: JournalProps) {
  const { t } = useTranslation();
  const { size } = useTheme();
  const { formatEntryCount } = useFormatter();
  const { search, filterMetric, isMonthView } = viewModel;
  const resultText =
    search.result &&
    t('journal.matchCount', { entryCount: formatEntryCount(search.result.entryCount) });
  const statusText = search.isPending ? t('journal.searching') : resultText;
  return (
    <>
      {search.isOpen && (
        <SearchField
          autoFocus
          label={t('journal.search')}
          query={search.text}
          onChange={search.setText}
        />
      )}
      {filterMetric && (
        <View style={styles.filter}>
          <Chip
            label={filterMetric.name}
            aria-label={t('journal.removeFilter', { name: filterMetric.name })}
            leading={
              <Icon
                name={getMetricIcon(filterMetric)}
                tint={filterMetric.colour}
                size={size.iconSmall}
              />
            }
            trailing={<Icon name="close" size={size.iconSmall} />}
            onPress={viewModel.clearFilter}
          />
        </View>
      )}
      {statusText !== undefined && (
        <AppText aria-live="polite" variant="caption" color="textSecondary">
          {statusText}
        </AppText>
      )}
      {!search.isOpen && !isMonthView && <WeekStrip viewModel={viewModel} />}
    </>
  );
}
