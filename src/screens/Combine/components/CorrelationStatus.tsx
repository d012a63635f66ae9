import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import {
  CORRELATION_DAY_COUNT,
  type CorrelationReport,
} from '../../../analytics/correlations/searchCorrelations';
import { MIN_PAIRED_DAY_COUNT } from '../../../analytics/correlations/significance';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { useTheme } from '../../../hooks/useTheme';
import { useStyles } from '../styles/CorrelationStatus.styles';

/** Says why there is no correlation to list. report is undefined while the search runs. */
export function CorrelationStatus({ report }: { report?: CorrelationReport }) {
  const styles = useStyles();
  const { colors, size } = useTheme();
  const { t } = useTranslation();

  if (!report) {
    return (
      <ListRow
        aria-busy
        leading={<ActivityIndicator aria-hidden size={size.icon} />}
        title={t('combine.patterns.searching')}
      />
    );
  }
  const { missingDayCount } = report;
  if (missingDayCount === 0) {
    return (
      <ListRow
        leading={<IconBadge icon="magnify" tint={colors.accent} />}
        title={t('combine.patterns.none.title')}
        subtitle={t('combine.patterns.none.message', { dayCount: CORRELATION_DAY_COUNT })}
      />
    );
  }
  const title = t('combine.patterns.missingDays.title', { count: missingDayCount });
  return (
    <>
      <ListRow
        leading={<IconBadge icon="calendar-clock-outline" tint={colors.accent} />}
        title={title}
        subtitle={t('combine.patterns.missingDays.message', { dayCount: MIN_PAIRED_DAY_COUNT })}
      />
      <ProgressBar
        label={title}
        fraction={1 - missingDayCount / MIN_PAIRED_DAY_COUNT}
        style={styles.progressBar}
      />
    </>
  );
}
