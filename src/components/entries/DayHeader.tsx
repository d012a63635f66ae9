import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayIndex } from '../../analytics/day';
import type { DaySection } from '../../analytics/timeline/daySections';
import { useCalendar } from '../../hooks/useCalendar';
import { useFormatter } from '../../hooks/useFormatter';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Typography } from '../Typography';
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
          <Typography role="heading" variant="label" color="textSecondary">
            {title}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {formatDayTotal(section, formatter)}
          </Typography>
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
          <Typography color="textSecondary">{t('entries.emptyDay')}</Typography>
        </Card>
      )}
    </>
  );
}
