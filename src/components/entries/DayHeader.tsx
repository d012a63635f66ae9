import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayIndex } from '../../analytics/day';
import type { DaySection } from '../../analytics/timeline/daySections';
import { useCalendar } from '../../hooks/useCalendar';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { formatDayTotal } from './formatDayTotal';
import { useStyles } from './styles/DayHeader.styles';

interface DayHeaderProps {
  section: DaySection;
  onAddEntry?(day: DayIndex): void;
}

export function DayHeader({ section, onAddEntry }: DayHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const title = formatter.formatRelativeDay(section.day, useCalendar().today);
  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="label" color="textSecondary">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDayTotal(section, formatter)}
          </AppText>
        </View>
        {onAddEntry && (
          <IconButton
            icon="plus"
            color="primary"
            label={t('entries.addToDay', { day: title })}
            onPress={() => onAddEntry(section.day)}
          />
        )}
      </View>
      {section.entries.length === 0 && (
        <Card>
          <AppText color="textSecondary">{t('entries.emptyDay')}</AppText>
        </Card>
      )}
    </>
  );
}
