import orderBy from 'lodash/orderBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Streaks } from '../../../analytics/streaks';
import { AppText } from '../../../components/AppText';
import { HelperText } from '../../../components/HelperText';
import { IconLabel } from '../../../components/IconLabel';
import { ProgressBar } from '../../../components/ProgressBar';
import { Section } from '../../../components/Section';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStyles } from '../styles/LongestRuns.styles';

const MAX_RUN_COUNT = 5;

interface LongestRunsProps {
  streaks: Streaks;
  /** Hex colour of the bars. */
  tint: string;
}

export function LongestRuns({ streaks: { runs, period, currentStreak }, tint }: LongestRunsProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDaySpan, formatPeriodCount } = useFormatter();
  if (runs.length === 0) {
    return <HelperText text={t('metricDetail.streak.noRuns')} />;
  }

  const currentRun = currentStreak > 0 ? runs[runs.length - 1] : undefined;
  const sortedRuns = orderBy(runs, ['periodCount', 'lastDay'], ['desc', 'desc']);
  return (
    <View style={styles.container}>
      <Section title={t('metricDetail.streak.longestRuns')}>
        {sortedRuns.slice(0, MAX_RUN_COUNT).map(run => {
          const length = formatPeriodCount(run.periodCount, period);
          return (
            <View accessible key={run.firstDay} style={styles.run}>
              <View style={styles.labels}>
                <AppText variant="bodySmall" style={styles.dates}>
                  {formatDaySpan(run.firstDay, run.lastDay)}
                </AppText>
                {run === currentRun ? (
                  <IconLabel icon="fire" color="streak" variant="bodySmall" weight="bold">
                    {length}
                  </IconLabel>
                ) : (
                  <AppText variant="bodySmall" weight="bold">
                    {length}
                  </AppText>
                )}
              </View>
              <View aria-hidden>
                <ProgressBar
                  label={length}
                  fraction={run.periodCount / sortedRuns[0].periodCount}
                  tint={tint}
                />
              </View>
            </View>
          );
        })}
      </Section>
    </View>
  );
}
