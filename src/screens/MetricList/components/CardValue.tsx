import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ElapsedTime } from '../../../components/ElapsedTime';
import { Figure } from '../../../components/Figure';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Entry } from '../../../models/entry';
import type { Metric } from '../../../models/metric';
import { useStyles } from '../styles/CardValue.styles';
import { useEntryAge } from '../viewmodel/useEntryAge';

/** A longer figure moves the sparkline to the next line when the two do not fit on one. */
const MAX_SHORT_FIGURE_LENGTH = 9;

interface CardValueProps {
  metric: Metric;
  lastEntry?: Entry;
  timerStart?: string;
}

export function CardValue({ metric, lastEntry, timerStart }: CardValueProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (timerStart) {
    return (
      <View style={[styles.value, styles.besideSparkline]}>
        <ElapsedTime startTimestamp={timerStart} variant="heading" color="primary" />
        <AppText variant="caption" color="textSecondary">
          {t('metricList.timerRunning')}
        </AppText>
      </View>
    );
  }
  if (!lastEntry) {
    return (
      <AppText variant="bodySmall" color="textSecondary" style={styles.hint}>
        {t(metric.goalValue === 0 ? 'metricList.noEntriesForZeroGoal' : 'metricList.noEntries')}
      </AppText>
    );
  }
  return <LastEntryValue metric={metric} entry={lastEntry} />;
}

function LastEntryValue({ metric, entry }: { metric: Metric; entry: Entry }) {
  const styles = useStyles();
  const { figure, unit, secondaryText } = useFormatter().formatEntryParts(entry, metric);
  const age = useEntryAge(entry);
  const isEvent = metric.kind === 'event';
  const isShort = isEvent || figure.length <= MAX_SHORT_FIGURE_LENGTH;
  const details = isEvent ? [secondaryText] : [secondaryText, age];
  return (
    <View style={[styles.value, isShort && styles.besideSparkline]}>
      <Figure figure={isEvent ? age : figure} unit={unit} />
      <AppText variant="caption" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}
