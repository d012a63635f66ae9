import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { MetricBadge } from '../../../components/MetricBadge';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useTheme } from '../../../hooks/useTheme';
import type { Metric } from '../../../models/metric';
import type { Headline } from '../services/buildHeadline';
import { useStyles } from '../styles/SummaryCard.styles';

interface SummaryHeadlineProps {
  metric: Metric;
  headline: Headline;
  /** Opens the day of the last entry. Undefined when the metric has no entry. */
  onPress?(): void;
}

export function SummaryHeadline({ metric, headline, onPress }: SummaryHeadlineProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { size } = useTheme();
  const content = (
    <>
      <MetricBadge metric={metric} />
      <View style={styles.texts}>
        <View style={styles.value}>
          <Typography variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.text}>
            {headline.figure}
          </Typography>
          {headline.unit !== undefined && (
            <Typography variant="inlineUnit" color="textSecondary" style={styles.text}>
              {headline.unit}
            </Typography>
          )}
        </View>
        {headline.caption !== undefined && (
          <View style={styles.caption}>
            <Typography variant="caption" color="textSecondary" style={styles.text}>
              {headline.caption}
            </Typography>
            <Icon name="chevron-right" size={size.iconSmall} />
          </View>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable
      accessibilityHint={t('metricDetail.summary.openHint')}
      style={styles.headline}
      onPress={onPress}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.headline}>
      {content}
    </View>
  );
}
